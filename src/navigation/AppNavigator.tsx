import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { use, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '../components/common/AppIcon';
import { Touchable } from '../components/common/Touchable';
import type { StackRoutes } from '../constants/routes';
import { colors, fonts } from '../constants/theme';
import { TapGuardContext } from '../context/TapGuard';
import { DeviceListScreen } from '../screens/DeviceListScreen';
import { NearbyScreen } from '../screens/NearbyScreen';
import { DeviceNavigator } from './DeviceNavigator';

const Pages = createNativeStackNavigator<StackRoutes>();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, primary: colors.teal, background: colors.white } };

export function AppNavigator() {
  const tapGuard = use(TapGuardContext);
  // The first screen is built at low priority, in short slices, behind the splash screen.
  if (!useDeferredValue(true, false)) return null;
  return (
    <NavigationContainer
      onReady={SplashScreen.hide}
      theme={theme}
      documentTitle={{ formatter: () => 'Solar Motor Control' }}
    >
      <Pages.Navigator
        screenListeners={{ blur: () => tapGuard.coverRemoved() }}
        screenOptions={({ navigation }) => ({
          headerStyle: { backgroundColor: colors.red },
          headerTintColor: colors.white,
          headerTitleStyle: { fontFamily: fonts.bold, fontWeight: 'normal', fontSize: 20 },
          headerTitleAlign: 'center',
          headerShadowVisible: false,
          headerBackVisible: false,
          headerLeft: () => (
            <Touchable label="Back" onPress={() => navigation.goBack()} style={styles.back}>
              <AppIcon name="chevron-left" color={colors.white} size={32} />
            </Touchable>
          ),
        })}
      >
        <Pages.Screen
          name="Devices"
          component={DeviceListScreen}
          options={{ title: 'Solar Motors', headerTitleAlign: 'left', headerLeft: undefined }}
        />
        <Pages.Screen name="Scan" component={NearbyScreen} options={{ title: 'Scan' }} />
        <Pages.Screen name="Device" component={DeviceNavigator} options={{ title: 'Motor' }} />
      </Pages.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ back: { alignItems: 'center', justifyContent: 'center' } });
