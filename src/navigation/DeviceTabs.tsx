import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useCallback } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ToastClearance } from '../components/common/ToastClearance';
import { ConnectionPanel } from '../components/DeviceFrame/ConnectionPanel';
import { MotorHeader } from '../components/DeviceFrame/MotorHeader';
import type { TabName, TabRoutes } from '../constants/routes';
import { colors } from '../constants/theme';
import { useLeaveTab } from '../hooks/useExits';
import { useLayout, type Layout } from '../hooks/useWidth';
import { ConfigScreen } from '../screens/ConfigScreen';
import { DashboardScreen, useDashboardStopInView } from '../screens/DashboardScreen';
import { DiagnosticsScreen } from '../screens/DiagnosticsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const currentTab = ({ routeNames, index }: { routeNames: string[]; index: number }) => routeNames[index] as TabName;

function GuardedTabBar({ state, navigation, layout }: BottomTabBarProps & { layout: Layout }) {
  const leaveTab = useLeaveTab();
  const choose = useCallback(
    (tab: TabName) => {
      const from = currentTab(navigation.getState());
      if (from === tab) return;
      Keyboard.dismiss();
      leaveTab(from, () => navigation.navigate(tab));
    },
    [leaveTab, navigation],
  );
  return <TabBar layout={layout} current={currentTab(state)} onChoose={choose} />;
}

interface Props {
  name: string;
  onBack(): void;
  /** Goes to the Device list, wherever the motor was opened from. */
  onLeave(): void;
}

/** There is always one Stop in view: the Dashboard's own, or failing that the header's. */
function HeaderOver({ tab, name, onBack }: Omit<Props, 'onLeave'> & { tab: TabName }) {
  const isStopInView = useStore(useDashboardStopInView());
  return <MotorHeader fallbackName={name} showsStop={tab !== 'Dashboard' || !isStopInView} onBack={onBack} />;
}

/** One navigator serves every layout, so that rotating or resizing unmounts no screen. */
export const DeviceTabs = memo(function DeviceTabs({ name, onBack, onLeave }: Props) {
  const layout = useLayout();
  const { left, right, bottom } = useSafeAreaInsets();
  const hasSideTabs = layout !== 'bottomTabs';
  const panel = <ConnectionPanel onLeave={onLeave} />;
  const homeBar = <View style={[styles.homeBar, { height: bottom }]} />;

  const tabBar = (props: BottomTabBarProps) => {
    const tabs = <GuardedTabBar {...props} layout={layout} />;
    return hasSideTabs ? (
      tabs
    ) : (
      <ToastClearance place="frame" style={styles.foot}>
        {panel}
        {tabs}
        {homeBar}
      </ToastClearance>
    );
  };

  return (
    <Tabs.Navigator
      // Back always leaves the motor, where the guard on leaving meets it.
      backBehavior="none"
      tabBar={tabBar}
      screenOptions={{ headerShown: false, tabBarPosition: hasSideTabs ? 'left' : 'bottom' }}
      layout={({ state, children }) => (
        <>
          <HeaderOver tab={currentTab(state)} name={name} onBack={onBack} />
          <View style={[styles.body, { paddingLeft: left, paddingRight: right }]}>
            {children}
            {hasSideTabs && (
              <ToastClearance place="frame" style={styles.foot}>
                {panel}
                {homeBar}
              </ToastClearance>
            )}
          </View>
        </>
      )}
    >
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Diagnostics" component={DiagnosticsScreen} />
      <Tabs.Screen name="Config" component={ConfigScreen} />
    </Tabs.Navigator>
  );
});

const styles = StyleSheet.create({
  body: { flex: 1, backgroundColor: colors.white },
  foot: { maxHeight: '70%', backgroundColor: colors.band },
  homeBar: { backgroundColor: colors.white },
});
