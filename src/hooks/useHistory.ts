import { useServices } from '../context/services';
import type { HistoryState } from '../services/live/History';
import { useShownStore } from './useShownStore';

/** One value of what the visit has seen and concluded. The component renders again only when that value changes. */
export const useHistory = <T>(select: (history: HistoryState) => T): T =>
  useShownStore(useServices().motor.history.store, select);
