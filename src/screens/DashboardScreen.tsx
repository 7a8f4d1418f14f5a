import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { page } from '../components/common/page';
import { Dashboard } from '../components/Dashboard';
import { Diagnostics } from '../components/Diagnostics';
import type { TabRoutes } from '../constants/routes';
import { colors } from '../constants/theme';
import { useShowFaults } from '../hooks/useDiagnosticsView';
import { useLeaveTab } from '../hooks/useExits';
import { useStopPlace } from '../hooks/useStopPlace';
import { useLayout } from '../hooks/useWidth';

/** On a tablet, Diagnostics stands beside the Dashboard. */
export function DashboardScreen({ navigation }: BottomTabScreenProps<TabRoutes, 'Dashboard'>) {
  const leaveTab = useLeaveTab();
  const scrollToFaults = useShowFaults();
  const stopPlace = useStopPlace();
  const hasTwoPanes = useLayout() === 'twoPanes';

  const showFaults = () => {
    scrollToFaults();
    if (!hasTwoPanes) leaveTab('Dashboard', () => navigation.navigate('Diagnostics'));
  };

  return (
    <View style={styles.panes}>
      <View style={page.fill} testID="dashboard">
        <Dashboard
          onShowFaults={showFaults}
          onButtonsInView={(isInViewOnDashboard) => stopPlace.setState({ isInViewOnDashboard })}
        />
      </View>
      {hasTwoPanes && (
        <View style={styles.second}>
          <Diagnostics besideDashboard />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  second: { flex: 1, backgroundColor: colors.band, borderLeftWidth: 1, borderLeftColor: colors.line },
});
