import { useUnsavedDrafts } from '../../hooks/useDrafts';
import type { Exit } from '../../hooks/useExits';
import { useLive } from '../../hooks/useLive';
import { isStopOwed } from '../../services/live/state';
import type { AtStake } from './leaveQuestion';

/** A change of tab keeps the link, so it puts only that tab's edits at stake. */
export function useAtStake(from: Exit['from']): AtStake {
  const endsVisit = from === 'motor';
  const drafts = useUnsavedDrafts().filter(({ tab }) => endsVisit || tab === from);
  return {
    isStopOwed: useLive(isStopOwed) && endsVisit,
    isSaving: drafts.some(({ isSaving }) => isSaving) && endsVisit,
    edited: drafts.filter(({ isSaving }) => !isSaving).map(({ name }) => name),
  };
}
