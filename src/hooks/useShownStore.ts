import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import { useWhileShown } from './useWhileShown';

/**
 * As zustand's useStore, but a hidden screen stops listening, and catches up when it is shown.
 */
export function useShownStore<State, T>(store: StoreApi<State>, select: (state: State) => T): T {
  const whileShown = useWhileShown();
  const subscribe = useCallback(
    (onChange: () => void) =>
      whileShown(() => {
        onChange();
        return store.subscribe(onChange);
      }),
    [store, whileShown],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
