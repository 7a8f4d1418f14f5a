import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../context/services';
import { Alarm } from '../services/clock';

/**
 * Takes a value now and then at a steady pace, while its screen is shown. Not as a transition: each live reading
 * would start that render over, and it would never leave the thread idle.
 */
export function useSampled<T>(take: (nowMs: number) => T, everyMs: number, running = true): T {
  const { clock } = useServices();
  const [value, setValue] = useState(() => take(clock.now()));
  // Taken as part of the render, where an error reaches the nearest boundary instead of ending the app.
  const sample = useEffectEvent(() => setValue(() => take(clock.now())));
  const isShown = useIsFocused();

  useEffect(() => {
    if (!isShown) return;
    const alarm = new Alarm(clock, () => {
      sample();
      if (running) alarm.set(everyMs);
    });
    alarm.set(0);
    return () => alarm.clear();
  }, [clock, everyMs, isShown, running]);

  return value;
}
