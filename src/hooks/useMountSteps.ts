import { startTransition, use, useEffect, useState } from 'react';

import { useServices } from '../context/services';
import { TabShownContext } from '../context/tabShown';

/**
 * Counts from 0 up to `total`, a step for each turn in the mount queue. Building a screen by it keeps every task short,
 * so that a tap on Stop is never stuck behind one.
 * @param canPause false for a step that React must render in one go
 */
export function useMountSteps(total: number, { canPause = true } = {}): number {
  const { mountQueue } = useServices();
  const tabShown = use(TabShownContext);
  const [count, setCount] = useState(0);
  const isDone = count >= total;
  useEffect(() => {
    if (isDone) return;
    const step = () => setCount(count + 1);
    return mountQueue.add({ mount: canPause ? () => startTransition(step) : step, isOnScreen: tabShown.getState });
  }, [canPause, count, isDone, mountQueue, tabShown]);
  return count;
}
