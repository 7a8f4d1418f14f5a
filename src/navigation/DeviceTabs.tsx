import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigationHelpers, ParamListBase } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { page } from '../components/common/page';
import { ToastClearance } from '../components/common/ToastClearance';
import { ConnectionPanel } from '../components/DeviceFrame/ConnectionPanel';
import type { TabName, TabRoutes } from '../constants/routes';
import { colors } from '../constants/theme';
import { useLeaveTab } from '../hooks/useExits';
import { useStopPlace } from '../hooks/useStopPlace';
import { useLayout } from '../hooks/useWidth';
import { ConfigScreen } from '../screens/ConfigScreen';
import { DashboardScreen } from '../screens/DashboardScreen';
import { DiagnosticsScreen } from '../screens/DiagnosticsScreen';
import { TabBar } from './TabBar';
import { tabLayout } from './tabLayout';
import { useDiagnosticsPlace } from './useDiagnosticsPlace';

const Tabs = createBottomTabNavigator<TabRoutes>();

/** Hidden tabs stop listening to the stores. Freezing them as well would make each switch three times as slow. */
const SCREEN_OPTIONS = { headerShown: false, lazy: true };
const noTabBar = () => null;

const currentTab = ({ routeNames, index }: { routeNames: string[]; index: number }) => routeNames[index] as TabName;

interface Props {
  /** Goes to the Device list, wherever the motor was opened from. */
  onLeave(): void;
}

interface SurroundProps extends Props {
  tab: TabName;
  navigation: NavigationHelpers<ParamListBase>;
  children: ReactNode;
}

/** The tabs and the connection panel, around the screen in view. */
function Surround({ tab, navigation, onLeave, children }: SurroundProps) {
  const layout = useLayout();
  const { left, right, bottom } = useSafeAreaInsets();
  useDiagnosticsPlace(tab, layout === 'twoPanes', navigation);
  const leaveTab = useLeaveTab();
  const stopPlace = useStopPlace();
  useLayoutEffect(() => stopPlace.setState({ isDashboardShown: tab === 'Dashboard' }), [stopPlace, tab]);
  const choose = (to: TabName) => {
    const from = currentTab(navigation.getState());
    if (from === to) return;
    Keyboard.dismiss();
    leaveTab(from, () => navigation.navigate(to));
  };
  const tabs = <TabBar layout={layout} current={tab} onChoose={choose} />;

  return (
    <View style={[styles.body, { paddingLeft: left, paddingRight: right }]}>
      {layout !== 'bottomTabs' && tabs}
      <View style={page.grey}>
        {children}
        <ToastClearance place="frame" style={styles.foot}>
          <ConnectionPanel onLeave={onLeave} />
          {layout === 'bottomTabs' && tabs}
          <View style={[styles.homeBar, { height: bottom }]} />
        </ToastClearance>
      </View>
    </View>
  );
}

/** One navigator serves every layout, so that rotating or resizing unmounts no screen. */
export function DeviceTabs(props: Props) {
  return (
    <Tabs.Navigator
      // Back always leaves the motor, where the guard on leaving meets it.
      backBehavior="none"
      tabBar={noTabBar}
      screenOptions={SCREEN_OPTIONS}
      screenLayout={tabLayout}
      layout={({ state, navigation, children }) => (
        <Surround {...props} tab={currentTab(state)} navigation={navigation}>
          {children}
        </Surround>
      )}
    >
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Diagnostics" component={DiagnosticsScreen} />
      <Tabs.Screen name="Config" component={ConfigScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', backgroundColor: colors.white },
  foot: { maxHeight: '70%' },
  homeBar: { backgroundColor: colors.white },
});
