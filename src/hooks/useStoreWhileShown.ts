import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import { subscribeOncePerFrame } from '../context/subscribeOncePerFrame';

/** One for each store, so that all its readers render in the same pass. */
const subscriptions = new WeakMap<object, ReturnType<typeof subscribeOncePerFrame>>();

function onChangeOf<State>(store: StoreApi<State>, listener: () => void): () => void {
  const subscribe = subscriptions.get(store) ?? subscribeOncePerFrame(store);
  subscriptions.set(store, subscribe);
  return subscribe(listener);
}

/**
 * Selects from a store, at most once a frame. A covered screen is not drawn again until it returns, which leaves time
 * for the one in front.
 */
export function useStoreWhileShown<State, T>(store: StoreApi<State>, select: (state: State) => T): T {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const cancels = [
        onChangeOf(store, () => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => cancels.forEach((cancel) => cancel());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
