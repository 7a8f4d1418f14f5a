import { startTransition, use, useEffect, useState } from 'react';

import { useServices } from '../context/services';
import { TabShownContext } from '../context/tabShown';
import type { LiveState } from '../services/live/state';
import { useLive } from './useLive';

/** Each step of setting a link up starts when the last has ended, so any other work adds to the wait. */
const isSettingUp = ({ phase, waitingForPairing, hadLink }: LiveState) =>
  phase === 'up' && !waitingForPairing && !hadLink;

/**
 * Counts from 0 up to `total`, a step for each turn in the mount queue. Building a screen by it keeps every task short,
 * so that a tap on Stop is never stuck behind one.
 * @param canPause false for a step that React must render in one go
 * @param waitsForLink true to take no step while the visit's first link is being set up
 */
export function useMountSteps(total: number, { canPause = true, waitsForLink = false } = {}): number {
  const { mountQueue } = useServices();
  const tabShown = use(TabShownContext);
  const [count, setCount] = useState(0);
  const isWanted = useLive((state) => count < total && !(waitsForLink && isSettingUp(state)));
  useEffect(() => {
    if (!isWanted) return;
    const step = () => setCount(count + 1);
    return mountQueue.add({ mount: canPause ? () => startTransition(step) : step, isOnScreen: tabShown.getState });
  }, [canPause, count, isWanted, mountQueue, tabShown]);
  return count;
}
