import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { setUpApp } from './src/appSetup';
import { BehindDialogs } from './src/components/common/BehindDialogs';
import { Toasts } from './src/components/common/Toasts';
import { paperTheme } from './src/constants/theme';
import { ServicesProvider } from './src/context/services';
import { TapGuardContext } from './src/context/TapGuard';
import { useShippedFonts } from './src/hooks/useShippedFonts';
import { AppNavigator } from './src/navigation/AppNavigator';
import { TapGuard } from './src/services/TapGuard';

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

export default function App() {
  const hasFonts = useShippedFonts();
  return (
    <Providers>
      {hasFonts && (
        <>
          <BehindDialogs>
            <AppNavigator />
          </BehindDialogs>
          <Toasts />
        </>
      )}
    </Providers>
  );
}
