import { useCallback } from 'react';
import { createStore } from 'zustand';

import type { TabName } from '../constants/routes';
import { unsavedDrafts, useDrafts } from './useDrafts';
import { useVisitStore } from './useVisitStore';

export interface Exit {
  from: TabName | 'motor';
  proceed(): void;
}

const createPendingExit = () => createStore<Exit | null>(() => null);

/** The attempt to leave a tab, or the motor, that is waiting for an answer. */
export const usePendingExit = () => useVisitStore(createPendingExit);

/** Gives a function that leaves a tab, after a question if the tab has unsaved edits. */
export function useLeaveTab() {
  const pendingExit = usePendingExit();
  const drafts = useDrafts();
  return useCallback(
    (from: TabName, proceed: () => void) => {
      const hasEdits = unsavedDrafts(drafts.store.getState()).some(({ tab, isSaving }) => tab === from && !isSaving);
      if (hasEdits) pendingExit.setState({ from, proceed }, true);
      else proceed();
    },
    [drafts, pendingExit],
  );
}
