import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { setUpApp } from './src/appSetup';
import { Toasts } from './src/components/common/Toasts';
import { paperTheme } from './src/constants/theme';
import { ServicesProvider } from './src/context/services';
import { TapGuard, TapGuardContext } from './src/context/TapGuard';
import { useShippedFonts } from './src/hooks/useShippedFonts';
import { AppNavigator } from './src/navigation/AppNavigator';

function Providers({ children }: { children: ReactNode }) {
  const [{ services, Wrapper }] = useState(setUpApp);
  const [tapGuard] = useState(() => new TapGuard());
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesProvider services={services}>
          <TapGuardContext value={tapGuard}>
            <Wrapper>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <PaperProvider theme={paperTheme}>{children}</PaperProvider>
              </SafeAreaProvider>
            </Wrapper>
          </TapGuardContext>
        </ServicesProvider>
      </KeyboardProvider>
      <StatusBar style="light" />
    </GestureHandlerRootView>
  );
}

function Screens() {
  // Built at low priority, in short slices, behind the splash screen.
  if (!useDeferredValue(true, false)) return null;
  return (
    <>
      <AppNavigator />
      <Toasts />
    </>
  );
}

export default function App() {
  const hasFonts = useShippedFonts();
  // The fonts are asked for first, and the providers are built while they load.
  if (!useDeferredValue(true, false)) return null;
  return <Providers>{hasFonts && <Screens />}</Providers>;
}
