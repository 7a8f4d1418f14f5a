import { createStore } from 'zustand/vanilla';

/** Heights, in points, of what is at the foot of the screen. Like the toast itself, there is one for the whole app. */
export const toastSpace = createStore(() => ({
  /** The tabs, the connection panel and the home bar. Null away from a motor. */
  frame: null as number | null,
  /** A bar pinned to the foot of the pane in view. */
  pane: null as number | null,
  toast: 0,
}));
