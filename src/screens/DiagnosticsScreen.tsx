import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

import { Diagnostics } from '../components/Diagnostics';
import type { TabRoutes } from '../constants/routes';
import { useIsWide } from '../hooks/useWidth';

/** A tab of its own only on a narrow screen. On a wide one it is beside the Dashboard. */
export function DiagnosticsScreen({ navigation, route }: BottomTabScreenProps<TabRoutes, 'Diagnostics'>) {
  const isWide = useIsWide();
  useEffect(() => {
    if (isWide && navigation.isFocused()) navigation.navigate('Dashboard');
  }, [isWide, navigation]);

  return isWide ? null : <Diagnostics showFaults={route.params?.showFaults} />;
}
