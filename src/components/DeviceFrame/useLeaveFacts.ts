import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../context/services';
import { useUnsavedDrafts } from '../../hooks/useDrafts';
import type { Exit } from '../../hooks/useExits';
import { useShareReport } from '../../hooks/useShareReport';
import {
  isLinkUp,
  isStopOwed,
  mayBeMoving,
  stopDoubtOf,
  turnedAutoOff,
  type LiveState,
} from '../../services/live/state';
import type { LeaveFacts } from './leaveQuestion';

function owedStop(state: LiveState): LeaveFacts['owedStop'] {
  const doubt = stopDoubtOf(state);
  if (doubt) return doubt === 'undelivered' ? doubt : 'unconfirmed';
  return isStopOwed(state) ? 'underWay' : null;
}

const motorFacts = (state: LiveState) => ({
  isLinkUp: isLinkUp(state),
  mayBeMoving: mayBeMoving(state),
  owedStop: owedStop(state),
  isAutoOn: state.status?.autoMode === true,
  turnedAutoOff: turnedAutoOff(state),
});

/** The facts that decide whether to ask. Those that only word the question are left empty. */
export function useLeaveFacts(from: Exit['from']): LeaveFacts {
  // Not useLive, which lags by a frame: Back must know of a Stop that was tapped just before it.
  const motor = useStore(useServices().motor.store, useShallow(motorFacts));
  const drafts = useUnsavedDrafts().filter(({ tab }) => from === 'motor' || tab === from);
  const { hasUnsharedFinding } = useShareReport();
  return {
    ...motor,
    leaving: from === 'motor' ? 'motor' : 'tab',
    edited: drafts.filter(({ isSaving }) => !isSaving).map(({ name }) => name),
    saving: drafts.filter(({ isSaving }) => isSaving).map(({ name }) => name),
    hasUnsharedFinding,
    saveOutcome: null,
    resumeEffect: null,
  };
}
