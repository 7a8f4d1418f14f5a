import { use, useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../context/services';
import { TabShownContext } from '../context/tabShown';
import type { HistoryState } from '../services/live/History';
import { afterNextPaint } from './afterNextPaint';

/**
 * One value of what the visit has seen and concluded. The component renders again only when that value changes.
 * At the end of a run, a hidden tab lets the tab on screen say so first.
 */
export function useHistory<T>(select: (history: HistoryState) => T): T {
  const { store } = useServices().motor.history;
  const tabShown = use(TabShownContext);
  const subscribe = useCallback(
    (onChange: () => void) => store.subscribe(() => (tabShown.getState() ? onChange() : afterNextPaint(onChange))),
    [store, tabShown],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
