import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore } from 'zustand';

import { usePendingExit } from '../../hooks/useExits';
import { LeaveDialog } from './LeaveDialog';
import { reasonsToAsk } from './leaveQuestion';
import { useAtStake } from './useAtStake';

/** Meets every way out of the motor's screens, the system's included, and asks if something would be lost. */
export function LeaveGuard() {
  const navigation = useNavigation();
  const pendingExit = usePendingExit();
  const exit = useStore(pendingExit);

  usePreventRemove(reasonsToAsk(useAtStake('motor')).length > 0, ({ data }) =>
    pendingExit.setState({ from: 'motor', proceed: () => navigation.dispatch(data.action) }, true),
  );
  return exit && <LeaveDialog key={exit.from} exit={exit} />;
}
