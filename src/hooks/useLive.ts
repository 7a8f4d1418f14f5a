import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useServices } from '../context/services';
import type { LiveState } from '../services/live/state';

const ignoreChanges = () => () => {};

/** One value of the live state. The component renders again only when that value changes. */
export function useLive<T>(select: (state: LiveState) => T, following = true): T {
  const { motor, onLiveChange } = useServices();
  return useSyncExternalStore(following ? onLiveChange : ignoreChanges, () => select(motor.store.getState()));
}

/** As useLive, for values that change with every report: a hidden tab catches up when it is shown. */
export function useLiveWhileShown<T>(select: (state: LiveState) => T): T {
  return useLive(select, useIsFocused());
}
