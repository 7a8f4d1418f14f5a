import { createStore, useStore } from 'zustand';

import { useLayout } from './useWidth';

/** Heights, in points, of what is at the foot of the screen. Like the toast itself, there is one for the whole app. */
export const toastSpace = createStore(() => ({
  /** The tabs, the connection panel and the home bar. Null away from a motor. */
  frame: null as number | null,
  /** A bar pinned to the foot of the pane in view. */
  pane: null as number | null,
  toast: 0,
}));

/** How much of the Dashboard's foot a toast covers now. Beside a side navigation, toasts keep to the other side. */
export function useToastCover(): number {
  const isOverDashboard = useLayout() === 'bottomTabs';
  return useStore(toastSpace, ({ toast }) => (isOverDashboard ? toast : 0));
}
