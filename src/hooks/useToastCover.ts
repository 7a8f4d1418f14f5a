import { useStore } from 'zustand';

import { toastSpace } from '../services/toastSpace';
import { useLayout } from './useWidth';

/** How much of the Dashboard's foot a toast covers now. Beside a side navigation, toasts keep to the other side. */
export function useToastCover(): number {
  const isOverDashboard = useLayout() === 'bottomTabs';
  return useStore(toastSpace, ({ toast }) => (isOverDashboard ? toast : 0));
}
