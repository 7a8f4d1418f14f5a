import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { use, useCallback } from 'react';

import type { StackRoutes } from '../constants/routes';
import { useServices } from '../context/services';
import { TapGuardContext } from '../context/TapGuard';

/** Starts connecting at the tap, so that the radio works while the screens are being built. */
export function useOpenMotor() {
  const { motor } = useServices();
  const navigation = useNavigation<NavigationProp<StackRoutes>>();
  const tapGuard = use(TapGuardContext);
  return useCallback(
    (id: string, name: string) => {
      if (!navigation.isFocused()) return;
      tapGuard.motorOpened();
      void motor.open(id);
      navigation.navigate('Device', { id, name });
    },
    [motor, navigation, tapGuard],
  );
}
