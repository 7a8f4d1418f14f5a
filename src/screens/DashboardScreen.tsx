import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { page } from '../components/common/page';
import { Dashboard } from '../components/Dashboard';
import { Diagnostics } from '../components/Diagnostics';
import type { TabRoutes } from '../constants/routes';
import { colors } from '../constants/theme';
import { useLeaveTab } from '../hooks/useExits';
import { useIsWide } from '../hooks/useWidth';

/** With room, Diagnostics stands beside the Dashboard, which keeps its place in the tree and so its drafts. */
export function DashboardScreen({ onButtonsInView }: { onButtonsInView(inView: boolean): void }) {
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  const leaveTab = useLeaveTab();
  const isWide = useIsWide();
  const [faultRequests, setFaultRequests] = useState(0);

  const showFaults = useCallback(() => {
    if (isWide) setFaultRequests((count) => count + 1);
    else leaveTab('Dashboard', () => navigation.navigate('Diagnostics', { showFaults: Date.now() }));
  }, [isWide, leaveTab, navigation]);

  return (
    <View style={styles.panes}>
      <View style={page.fill} testID="dashboard">
        <Dashboard onShowFaults={showFaults} onButtonsInView={onButtonsInView} />
      </View>
      {isWide && (
        <View style={styles.second}>
          <Diagnostics showFaults={faultRequests} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  second: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.line },
});
