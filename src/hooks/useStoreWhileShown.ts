import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/** Selects from a store. A covered screen is not drawn again until it returns, which leaves time for the one in front. */
export function useStoreWhileShown<State, T>(store: StoreApi<State>, select: (state: State) => T): T {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const cancels = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => cancels.forEach((cancel) => cancel());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
