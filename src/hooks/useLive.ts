import { useStore } from 'zustand';

import { useServices } from '../context/services';
import type { LiveState } from '../services/live/state';

/** One value of the live state. The component renders again only when that value changes. */
export const useLive = <T>(select: (state: LiveState) => T): T => useStore(useServices().motor.store, select);
