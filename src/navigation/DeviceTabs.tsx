import { BottomTabBar, createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore, type StoreApi } from 'zustand';

import { AppIcon } from '../components/common/AppIcon';
import { ConnectionPanel } from '../components/DeviceFrame/ConnectionPanel';
import { DeviceBanner } from '../components/DeviceFrame/DeviceBanner';
import type { TabName, TabRoutes } from '../constants/routes';
import { colors, fonts } from '../constants/theme';
import { useLeaveTab } from '../hooks/useExits';
import { useIsWide } from '../hooks/useWidth';
import { ConfigScreen } from '../screens/ConfigScreen';
import { DashboardScreen } from '../screens/DashboardScreen';
import { DiagnosticsScreen } from '../screens/DiagnosticsScreen';
import { SideNavigation } from './SideNavigation';
import { TAB_ICONS } from './tabs';

const Tabs = createBottomTabNavigator<TabRoutes>();
const TAB_BAR_HEIGHT = 60;

interface BannerProps {
  name: string;
  tab: string | undefined;
  buttonsInView: StoreApi<boolean>;
}

/** There is always one Stop in view: the Dashboard's own, or failing that the banner's. */
function Banner({ name, tab, buttonsInView }: BannerProps) {
  const inView = useStore(buttonsInView);
  return <DeviceBanner fallbackName={name} showStop={tab !== 'Dashboard' || !inView} />;
}

/** One navigator serves both layouts, so that rotating or resizing unmounts no screen. */
export const DeviceTabs = memo(function DeviceTabs({ name, onLeave }: { name: string; onLeave(): void }) {
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const leaveTab = useLeaveTab();
  // A store, so that scrolling the Dashboard renders only the banner again.
  const [buttonsInView] = useState(() => createStore(() => true));
  const panel = <ConnectionPanel onLeave={onLeave} />;

  const tabBar = (props: BottomTabBarProps) =>
    isWide ? (
      <SideNavigation {...props} />
    ) : (
      <>
        {panel}
        <BottomTabBar {...props} />
      </>
    );

  return (
    <Tabs.Navigator
      // Back always leaves the motor, where the guard on leaving meets it.
      backBehavior="none"
      tabBar={tabBar}
      layout={({ state, children }) => (
        <>
          <Banner name={name} tab={state.routeNames[state.index]} buttonsInView={buttonsInView} />
          {children}
          {isWide && panel}
          {isWide && <View style={{ height: bottom }} />}
        </>
      )}
      screenListeners={({ navigation, route }) => ({
        tabPress(event) {
          const { routeNames, index } = navigation.getState();
          const from = routeNames[index] as TabName;
          if (from === route.name) return;
          event.preventDefault();
          Keyboard.dismiss();
          leaveTab(from, () => navigation.navigate(route.name));
        },
      })}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors.tealText,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        // Three labels cannot grow in a phone's width. Both systems' own tab bars keep theirs fixed too.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarIcon: ({ color }) => <AppIcon name={TAB_ICONS[route.name]} color={color} />,
      })}
    >
      <Tabs.Screen name="Dashboard">{() => <DashboardScreen onButtonsInView={buttonsInView.setState} />}</Tabs.Screen>
      <Tabs.Screen name="Diagnostics" component={DiagnosticsScreen} />
      <Tabs.Screen name="Config" component={ConfigScreen} />
    </Tabs.Navigator>
  );
});

const styles = StyleSheet.create({ label: { fontFamily: fonts.bold, fontWeight: 'normal', fontSize: 13 } });
