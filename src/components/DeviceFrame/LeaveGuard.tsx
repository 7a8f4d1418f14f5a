import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { use, useState } from 'react';
import { useStore } from 'zustand';

import { ExitsContext } from '../../context/exits';
import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { isLinkUp, mayBeMoving, stopDoubtOf } from '../../services/live/state';
import { Button } from '../common/Button';
import { AppDialog } from '../common/AppDialog';

/** Asks before unsaved edits, or a moving motor, are left behind by any way out. */
export function LeaveGuard() {
  const actions = useMotorActions();
  const navigation = useNavigation();
  const exits = use(ExitsContext);
  const { unsaved, leaving } = useStore(exits);
  const moving = useLive((state) => isLinkUp(state) && mayBeMoving(state));
  const stopDoubted = useLive((state) => stopDoubtOf(state) !== null);
  const linkUp = useLive(isLinkUp);
  const [stopping, setStopping] = useState(false);

  usePreventRemove(unsaved.length > 0 || moving, ({ data }) =>
    exits.setState({ leaving: { from: 'motor', proceed: () => navigation.dispatch(data.action) } }),
  );
  if (!leaving) return null;

  const stay = () => exits.setState({ leaving: null });
  const leave = () => {
    // The person may have chosen to stay while a Stop was being confirmed.
    if (exits.getState().leaving !== leaving) return;
    stay();
    leaving.proceed();
  };

  const edits = unsaved.filter(({ tab }) => leaving.from === 'motor' || tab === leaving.from);
  if (edits.length > 0 || leaving.from !== 'motor') {
    const discard = () => {
      edits.forEach((edit) => edit.discard());
      if (leaving.from !== 'motor' || !moving) leave();
    };
    const subjects = edits.map(({ subject }) => subject).join(' and ');
    return (
      <AppDialog
        title={subjects ? 'Unsaved changes' : 'Nothing is left to save'}
        detail={subjects && `Your changes to the ${subjects} have not been saved to the motor.`}
        onDismiss={stay}
      >
        <Button title="Keep editing" onPress={stay} />
        <Button title={subjects ? 'Discard changes' : 'Leave'} look="filled" onPress={discard} />
      </AppDialog>
    );
  }

  const stopAndLeave = async () => {
    setStopping(true);
    const stopped = await actions.stop();
    setStopping(false);
    if (stopped) leave();
  };
  const atRest = linkUp ? 'The motor is at rest' : 'Connection lost';
  return (
    <AppDialog
      title={stopDoubted ? 'Stop not confirmed' : moving ? 'The motor is moving' : atRest}
      detail={moving ? 'Leaving disconnects, and the motor will carry on by itself.' : undefined}
      onDismiss={stay}
    >
      <Button title="Stay" onPress={stay} />
      <Button title={moving ? 'Leave it moving' : 'Leave'} onPress={leave} />
      {moving && <Button title="Stop and leave" look="filled" busy={stopping} onPress={stopAndLeave} />}
    </AppDialog>
  );
}
