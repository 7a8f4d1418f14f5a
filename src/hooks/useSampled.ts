import { startTransition, useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../context/services';
import { Alarm } from '../services/clock';
import { useWhileShown } from './useWhileShown';

/**
 * Takes a value at a steady pace while it is running and its screen is shown, and keeps the last one otherwise. A sample
 * that equals the last renders nothing. The update is a transition, so that a tap on Stop can interrupt a chart's redraw.
 */
export function useSampled<T>(take: (nowMs: number) => T, everyMs: number, running = true): T {
  const { clock } = useServices();
  const whileShown = useWhileShown();
  const [value, setValue] = useState(() => take(clock.now()));
  const takenAtMs = useRef(clock.now());
  const renew = useEffectEvent(() => {
    takenAtMs.current = clock.now();
    // React calls the updater while rendering, so an error in it reaches the nearest boundary and does not end the app.
    startTransition(() => setValue(() => take(clock.now())));
  });

  useEffect(() => {
    if (!running) return;
    // Every sampler keeps to the same beat, so that those which are due together render together.
    const untilNextBeat = () => everyMs - (clock.now() % everyMs);
    const alarm = new Alarm(clock, () => {
      renew();
      alarm.set(untilNextBeat());
    });
    return whileShown(() => {
      if (clock.now() - takenAtMs.current >= everyMs) renew();
      alarm.set(untilNextBeat());
      return () => alarm.clear();
    });
  }, [clock, everyMs, running, whileShown]);

  return value;
}
