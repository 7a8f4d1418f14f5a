import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../context/services';
import type { LiveState } from '../services/live/state';

/** One value of the live state. The component renders again only when that value changes. */
export function useLive<T>(select: (state: LiveState) => T): T {
  return useStore(useServices().motor.store, select);
}

const ignoreChanges = () => () => {};

/** As useLive, for values that change with every report: a hidden tab catches up when it is shown. */
export function useLiveWhileShown<T>(select: (state: LiveState) => T): T {
  const { store } = useServices().motor;
  return useSyncExternalStore(useIsFocused() ? store.subscribe : ignoreChanges, () => select(store.getState()));
}
