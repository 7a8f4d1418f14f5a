import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback } from 'react';

import type { StackRoutes } from '../constants/routes';
import { useServices } from '../context/services';

/** Starts connecting at the tap, so that the radio works while the screens are being built. */
export function useOpenMotor() {
  const { motor } = useServices();
  const navigation = useNavigation<NavigationProp<StackRoutes>>();
  return useCallback(
    (id: string, name: string) => {
      if (!navigation.isFocused()) return;
      void motor.open(id);
      navigation.navigate('Device', { id, name });
    },
    [motor, navigation],
  );
}
