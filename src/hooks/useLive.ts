import { useServices } from '../context/services';
import type { LiveState } from '../services/live/state';
import { useShownStore } from './useShownStore';

/** One value of the live state. The component renders again only when that value changes. */
export const useLive = <T>(select: (state: LiveState) => T): T => useShownStore(useServices().motor.store, select);
