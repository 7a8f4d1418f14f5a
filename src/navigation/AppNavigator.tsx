import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { use } from 'react';

import { TitleHeader } from '../components/common/Header';
import type { StackRoutes } from '../constants/routes';
import { colors } from '../constants/theme';
import { TapGuardContext } from '../context/TapGuard';
import { DeviceListScreen } from '../screens/DeviceListScreen';
import { NearbyScreen } from '../screens/NearbyScreen';
import { DeviceNavigator } from './DeviceNavigator';

const Pages = createNativeStackNavigator<StackRoutes>();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, primary: colors.teal, background: colors.white } };

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  // From iOS 26 a swipe back can start anywhere, and cancels the press that it starts on. This keeps it to the edge.
  fullScreenGestureEnabled: false,
  header: ({ options, back, navigation }) => (
    <TitleHeader title={options.title ?? ''} onBack={back && (() => navigation.goBack())} />
  ),
};

export function AppNavigator() {
  const tapGuard = use(TapGuardContext);
  return (
    <NavigationContainer
      onReady={SplashScreen.hide}
      theme={theme}
      documentTitle={{ formatter: () => 'Solar Motor Control' }}
    >
      <Pages.Navigator screenListeners={{ blur: () => tapGuard.coverRemoved() }} screenOptions={SCREEN_OPTIONS}>
        <Pages.Screen name="Devices" component={DeviceListScreen} options={{ title: 'Solar Motors' }} />
        <Pages.Screen name="Scan" component={NearbyScreen} options={{ title: 'Scan' }} />
        <Pages.Screen name="Device" getComponent={() => DeviceNavigator} options={{ headerShown: false }} />
      </Pages.Navigator>
    </NavigationContainer>
  );
}
