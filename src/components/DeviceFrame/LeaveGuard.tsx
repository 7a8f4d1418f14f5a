import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore } from 'zustand';

import { usePendingExit } from '../../hooks/useExits';
import { LeaveDialog } from './LeaveDialog';
import { leaveQuestion } from './leaveQuestion';
import { useLeaveFacts } from './useLeaveFacts';

/** Meets every way out of the motor's screens, the system's included, and asks if something would be left behind. */
export function LeaveGuard() {
  const navigation = useNavigation();
  const pendingExit = usePendingExit();
  const exit = useStore(pendingExit);

  usePreventRemove(leaveQuestion(useLeaveFacts('motor')) !== null, ({ data }) =>
    pendingExit.setState({ from: 'motor', proceed: () => navigation.dispatch(data.action) }, true),
  );
  return exit && <LeaveDialog key={exit.from} exit={exit} />;
}
