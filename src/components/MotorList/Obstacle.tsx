import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useServices } from '../../context/services';
import { useHasLasted } from '../../hooks/useHasLasted';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import type { ScanKind } from '../../services/scan/Scanner';
import { TIME_LIMITS } from '../../services/timeLimits';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { page } from '../common/page';
import { PROBLEMS } from '../common/problems';

function StillStarting() {
  return (
    <Callout
      role="alert"
      tone="plain"
      title="Bluetooth is still starting"
      detail="If the phone asks for permission, answer it. Otherwise turn Bluetooth off and on."
      style={page.gutter}
    />
  );
}

function Notice({ kind }: { kind: ScanKind }) {
  const { scanner } = useServices();
  const phase = useStore(scanner.store, (state) => state.phase);
  const openSettings = useOpenSettings();

  // Starting usually takes a moment, which needs no words.
  if (useHasLasted(phase.kind === 'starting', TIME_LIMITS.slowRadioStart)) return <StillStarting />;
  if (phase.kind === 'explainLocation') {
    return (
      <Callout
        role="alert"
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
  // Nobody is waiting for the Device list's next scan.
  const isDelayed = phase.kind === 'delayed' && kind === 'search';
  if (phase.kind !== 'blocked' && !isDelayed) return null;

  const problem = phase.kind === 'blocked' ? phase.problem : 'throttled';
  const { title, remedy, settings } = PROBLEMS[problem];
  return (
    <Callout role="alert" tone="warning" title={title} detail={remedy} style={page.gutter}>
      {settings && (
        <>
          {problem === 'denied' && <Button title="Try again" onPress={() => scanner.askPermission()} />}
          <Button title="Open settings" onPress={() => openSettings(settings)} />
        </>
      )}
    </Callout>
  );
}

/** Why no scan is running, and the way out. The Device list stays mounted under Scan, and must not speak as well. */
export function Obstacle({ kind }: { kind: ScanKind }) {
  return useIsFocused() ? <Notice kind={kind} /> : null;
}
