import { useState } from 'react';

import { useServices } from '../../context/services';
import { useShownStore } from '../../hooks/useShownStore';
import { AppDialog } from '../common/AppDialog';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { page } from '../common/page';

/** Says so when the saved list, or part of it, cannot be read. */
export function StorageTrouble() {
  const { devices } = useServices();
  const { condition, skipped } = useShownStore(devices.store, (state) => state);
  const [asking, setAsking] = useState(false);
  const cancel = () => setAsking(false);

  if (condition === 'fine' || condition === 'loading') {
    if (skipped === 0) return null;
    const title = `${skipped} saved ${skipped === 1 ? 'entry' : 'entries'} could not be read`;
    return <Callout tone="warning" title={title} detail="If a motor is missing, add it again." style={page.gutter} />;
  }
  const reset = () => {
    cancel();
    void devices.startAfresh();
  };
  return (
    <>
      <Callout
        role="alert"
        tone="warning"
        title="The saved motors could not be read"
        detail="Nothing has been overwritten. You can still find a motor and control it."
        style={page.gutter}
      >
        <Button title="Try again" onPress={() => devices.load()} />
        {condition === 'corrupt' && <Button title="Start a new list" onPress={() => setAsking(true)} />}
      </Callout>
      {asking && (
        <AppDialog
          title="Start a new list?"
          detail="The damaged list and its nicknames will be lost."
          onDismiss={cancel}
        >
          <Button title="Cancel" onPress={cancel} />
          <Button title="Replace the list" look="danger" onPress={reset} />
        </AppDialog>
      )}
    </>
  );
}
