import { useKeepAwake } from 'expo-keep-awake';

import { useLive } from '../../hooks/useLive';
import { isLinkUp } from '../../services/live/state';
import { Announcer } from './Announcer';
import { LeaveGuard } from './LeaveGuard';

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function AwakeWhileConnected() {
  return useLive(isLinkUp) ? <KeepAwake /> : null;
}

/** What all device screens share that is not drawn in a fixed place: the guard on leaving, announcements, wakefulness. */
export function DeviceFrame() {
  return (
    <>
      <LeaveGuard />
      <Announcer />
      <AwakeWhileConnected />
    </>
  );
}
