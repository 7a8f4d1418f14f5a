import { createStore } from 'zustand';

import type { TabName } from '../constants/routes';
import { editedIn, type Place } from '../services/leaveQuestion';
import { useDrafts } from './useDrafts';
import { useVisitStore } from './useVisitStore';

export interface Exit {
  from: Place;
  proceed(): void;
}

const createPendingExit = () => createStore<Exit | null>(() => null);

/** The attempt to leave a tab, or the motor, that is waiting for an answer. */
export const usePendingExit = () => useVisitStore(createPendingExit);

/** Gives a function that leaves a tab, after a question if the tab has unsaved edits. */
export function useLeaveTab() {
  const pendingExit = usePendingExit();
  const drafts = useDrafts();
  return (from: TabName, proceed: () => void) => {
    if (editedIn(from, drafts.store.getState()).length > 0) pendingExit.setState({ from, proceed }, true);
    else proceed();
  };
}
