import type { StoreApi } from 'zustand/vanilla';

import { Emitter } from '../services/Emitter';

/** A subscription to a store that tells of its changes once a frame, however many reports that frame has seen. */
export function subscribeOncePerFrame<T>(store: StoreApi<T>): (listener: () => void) => () => void {
  const changed = new Emitter<void>();
  let waiting = false;
  store.subscribe(() => {
    if (waiting) return;
    waiting = true;
    requestAnimationFrame(() => {
      waiting = false;
      changed.emit();
    });
  });
  return (listener) => changed.on(listener);
}
