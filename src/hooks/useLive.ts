import { use, useEffect, useState, useSyncExternalStore } from 'react';

import { useServices } from '../context/services';
import { TabShownContext } from '../context/tabShown';
import type { LiveState } from '../services/live/state';

/** One value of the live state. The component renders again only when that value changes. */
export function useLive<T>(select: (state: LiveState) => T): T {
  const { motor, onLiveChange } = useServices();
  return useSyncExternalStore(onLiveChange, () => select(motor.store.getState()));
}

/**
 * As useLive, for a value that changes with every report. A hidden tab catches up when it is shown.
 * It is plain state, because a store's update would make React start a chart or a hidden tab over at each report.
 * @param select should be the same function at every render
 */
export function useLiveWhileShown<T extends string | number | null>(select: (state: LiveState) => T): T {
  const { store } = useServices().motor;
  const tabShown = use(TabShownContext);
  const [value, setValue] = useState(() => select(store.getState()));

  useEffect(() => {
    let latest: T | undefined;
    const follow = () => {
      if (!tabShown.getState()) return;
      const next = select(store.getState());
      if (next !== latest) setValue(next);
      latest = next;
    };
    follow();
    const cancels = [store.subscribe(follow), tabShown.subscribe(follow)];
    return () => cancels.forEach((cancel) => cancel());
  }, [select, store, tabShown]);
  return value;
}
