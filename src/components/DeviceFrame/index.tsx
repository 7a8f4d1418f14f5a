import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createExits, ExitsContext } from '../../context/exits';
import { useLive } from '../../hooks/useLive';
import { isLinkUp } from '../../services/live/state';
import { page } from '../common/page';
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
export function DeviceFrame({ children }: { children: ReactNode }) {
  const [exits] = useState(createExits);
  return (
    <ExitsContext value={exits}>
      <SafeAreaView edges={['left', 'right']} style={page.grey}>
        {children}
      </SafeAreaView>
      <LeaveGuard />
      <Announcer />
      <AwakeWhileConnected />
    </ExitsContext>
  );
}
