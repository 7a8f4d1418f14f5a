import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../context/services';
import { Alarm } from '../services/clock';

/**
 * Takes a value at a steady pace while it is running and its screen is shown, and keeps the last one otherwise.
 * The update is a transition, so that a tap on Stop can come between the parts of a chart's redraw.
 */
export function useSampled<T>(take: (nowMs: number) => T, everyMs: number, running = true): T {
  const { clock } = useServices();
  const navigation = useNavigation();
  const takeNow = () => ({ atMs: clock.now(), value: take(clock.now()) });
  const [sample, setSample] = useState(takeNow);
  // React calls the updater while rendering, so an error in it reaches the nearest boundary instead of ending the app.
  const renew = useEffectEvent(() => startTransition(() => setSample(takeNow)));
  const ageMs = useEffectEvent(() => clock.now() - sample.atMs);

  useEffect(() => {
    if (!running) return;
    const alarm = new Alarm(clock, () => {
      renew();
      alarm.set(everyMs);
    });
    const start = () => alarm.set(Math.max(0, everyMs - ageMs()));
    if (navigation.isFocused()) start();
    // Listeners, so that a tab switch renders nothing here.
    const ends = [navigation.addListener('focus', start), navigation.addListener('blur', () => alarm.clear())];
    return () => {
      alarm.clear();
      ends.forEach((end) => end());
    };
  }, [clock, everyMs, navigation, running]);

  return sample.value;
}
