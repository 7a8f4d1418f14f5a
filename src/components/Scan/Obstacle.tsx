import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/services';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { page } from '../common/page';
import { PROBLEMS } from '../common/problems';

/** Starting usually takes a moment, which needs no words. */
const SLOW_START_MS = 2_000;

function StillStarting() {
  const { clock } = useServices();
  const [slow, setSlow] = useState(false);
  useEffect(() => clock.after(SLOW_START_MS, () => setSlow(true)), [clock]);
  if (!slow) return null;
  return (
    <Callout
      tone="plain"
      title="Bluetooth is still starting"
      detail="If the phone asks for permission, answer it. Otherwise turn Bluetooth off and on."
      style={page.gutter}
    />
  );
}

/** Why no scan is running, and the way out. */
export function Obstacle() {
  const { scanner } = useServices();
  const phase = useStore(scanner.store, (state) => state.phase);
  const openSettings = useOpenSettings();

  if (phase.kind === 'starting') return <StillStarting />;
  if (phase.kind === 'explainLocation') {
    return (
      <Callout
        tone="plain"
        icon="map-marker-outline"
        title="Android asks for Location first"
        detail="Android 11 and older allow Bluetooth scans only with the Location permission. The app never reads or stores where you are."
        style={page.gutter}
      >
        <Button title="Continue" onPress={() => scanner.askPermission()} />
      </Callout>
    );
  }
  if (phase.kind !== 'blocked' && phase.kind !== 'delayed') return null;

  const problem = phase.kind === 'blocked' ? phase.problem : 'throttled';
  const { title, remedy, settings } = PROBLEMS[problem];
  return (
    <Callout role="alert" tone="warning" title={title} detail={remedy} style={page.gutter}>
      {settings && (
        <>
          {problem === 'denied' && <Button title="Try again" onPress={() => scanner.rescan()} />}
          <Button title="Open settings" onPress={() => openSettings(settings)} />
        </>
      )}
    </Callout>
  );
}
