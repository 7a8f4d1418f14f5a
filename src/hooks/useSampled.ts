import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../context/services';
import { Alarm } from '../services/clock';

/**
 * Takes a value at a steady pace while it is running and its screen is shown, and keeps the last one otherwise.
 * The update is not a transition, because each live reading would start such a render over and it would never end.
 */
export function useSampled<T>(take: (nowMs: number) => T, everyMs: number, running = true): T {
  const { clock } = useServices();
  const takeNow = () => ({ atMs: clock.now(), value: take(clock.now()) });
  const [sample, setSample] = useState(takeNow);
  // React calls the updater while rendering, so an error in it reaches the nearest boundary instead of ending the app.
  const renew = useEffectEvent(() => setSample(takeNow));
  const ageMs = useEffectEvent(() => clock.now() - sample.atMs);
  const isShown = useIsFocused();

  useEffect(() => {
    if (!isShown || !running) return;
    const alarm = new Alarm(clock, () => {
      renew();
      alarm.set(everyMs);
    });
    alarm.set(Math.max(0, everyMs - ageMs()));
    return () => alarm.clear();
  }, [clock, everyMs, isShown, running]);

  return sample.value;
}
