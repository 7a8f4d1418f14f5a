/* eslint-disable @typescript-eslint/no-require-imports -- an import would load these before the first screen. */
import type { MountQueue } from '../context/MountQueue';
import type { Cancel } from '../services/clock';

type DeviceNavigatorModule = typeof import('./DeviceNavigator');

/** Loads whatever is still missing, so a tap that comes before the preloading has ended still works. */
export const loadDeviceNavigator = () => (require('./DeviceNavigator') as DeviceNavigatorModule).DeviceNavigator;

/** Each is small enough not to hold up a tap or a scroll. Naming a library's export is what loads its code. */
const SLICES: (() => unknown)[] = [
  () => require('../hooks/timeOfDay'),
  () => require('react-native-reanimated').default,
  () => require('../components/Dashboard'),
  () => require('../components/DeviceFrame'),
  () => require('react-native-chart-kit/v2').LineChart,
  () => require('../components/Diagnostics'),
  () => require('react-native-keyboard-controller').KeyboardAwareScrollView,
  () => require('../components/Config'),
  () => require('react-native-screens').ScreenContainer,
  () => require('@react-navigation/bottom-tabs').BottomTabView,
  loadDeviceNavigator,
];

/** Safari has no idle callback. */
function whenIdle(action: () => void): Cancel {
  if (typeof requestIdleCallback === 'undefined') {
    const timer = setTimeout(action, 50);
    return () => clearTimeout(timer);
  }
  const request = requestIdleCallback(action);
  return () => cancelIdleCallback(request);
}

/** The first screen needs none of the motor's, so their code is loaded afterwards, while nothing else is going on. */
export function preloadMotorScreens(mountQueue: MountQueue): Cancel {
  function loadFrom(index: number): void {
    cancel = whenIdle(() => {
      SLICES[index]?.();
      if (index + 1 < SLICES.length) loadFrom(index + 1);
    });
  }
  // The queue's turn comes once the Device list has all its rows.
  let cancel = mountQueue.add({
    isOnScreen: () => false,
    mount() {
      cancel();
      loadFrom(0);
    },
  });
  return () => cancel();
}
