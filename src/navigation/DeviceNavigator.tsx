import { CommonActions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { DeviceFrame } from '../components/DeviceFrame';
import { MotorHeader } from '../components/DeviceFrame/MotorHeader';
import type { StackRoutes } from '../constants/routes';
import { useServices } from '../context/services';
import { useLive } from '../hooks/useLive';
import { DeviceTabs } from './DeviceTabs';

/** The device screens. The visit to the motor lasts exactly as long as they do. */
export function DeviceNavigator({ navigation, route }: NativeStackScreenProps<StackRoutes, 'Device'>) {
  const { motor } = useServices();
  const { id, name } = route.params;
  const hadLink = useLive((state) => state.hadLink);

  useEffect(() => {
    void motor.open(id);
    return () => motor.close();
  }, [motor, id]);

  // Back from a failed attempt leads to Scan again; from a motor that was added, to the Device list.
  useEffect(() => {
    if (!hadLink) return;
    const state = navigation.getState();
    const routes = state.routes.filter((each) => each.name !== 'Scan');
    if (!navigation.isFocused() || routes.length === state.routes.length) return;
    navigation.dispatch({
      ...CommonActions.reset({ ...state, routes, index: routes.length - 1 }),
      target: state.key,
    });
  }, [hadLink, navigation]);

  const goBack = () => navigation.goBack();
  const leave = () => navigation.popToTop();
  return (
    <>
      <MotorHeader fallbackName={name} onBack={goBack} />
      <DeviceTabs onLeave={leave} />
      <DeviceFrame />
    </>
  );
}
