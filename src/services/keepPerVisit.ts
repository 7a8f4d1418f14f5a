import type { StoreApi } from 'zustand/vanilla';

import type { LiveState } from './live/state';

/** Gives a function that calls each maker once per visit to a motor, and returns what it made until the visit ends. */
export function keepPerVisit(live: StoreApi<LiveState>) {
  const made = new Map<() => unknown, unknown>();
  live.subscribe((now, before) => {
    if (before.deviceId !== null && now.deviceId !== before.deviceId) made.clear();
  });
  return <T>(make: () => T): T => {
    if (!made.has(make)) made.set(make, make());
    return made.get(make) as T;
  };
}
