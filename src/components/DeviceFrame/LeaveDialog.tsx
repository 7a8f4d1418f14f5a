import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../context/services';
import { unsavedDrafts, useDrafts } from '../../hooks/useDrafts';
import { usePendingExit, type Exit } from '../../hooks/useExits';
import { describeSave } from '../../services/drafts/describeSave';
import { AppDialog } from '../common/AppDialog';
import { Button } from '../common/Button';
import { leaveQuestion, reasonsToAsk } from './leaveQuestion';
import { useAtStake } from './useAtStake';

/**
 * Asks one question, whose words never change. If its reason passes, as when the motor confirms a Stop or a save, the
 * question ends: the person leaves as they asked, or stays if something else would be lost.
 */
export function LeaveDialog({ exit }: { exit: Exit }) {
  const { notices } = useServices();
  const drafts = useDrafts();
  const pendingExit = usePendingExit();
  const atStake = useAtStake(exit.from);
  const [question] = useState(() => leaveQuestion(atStake));
  const [awaitedSaves] = useState(() => unsavedDrafts(drafts.store.getState()).filter(({ isSaving }) => isSaving));

  const stay = () => pendingExit.setState(null, true);
  const leave = () => {
    stay();
    for (const { subject, tab } of unsavedDrafts(drafts.store.getState())) {
      if (tab === exit.from) drafts.discard(subject);
    }
    // A save that ended behind the question put its result on the screen that is about to go.
    for (const { subject } of awaitedSaves) {
      const { result } = drafts.store.getState()[subject];
      if (result) notices.emit(describeSave(result));
    }
    exit.proceed();
  };

  const reasons = reasonsToAsk(atStake);
  const hasPassed = !reasons.includes(question.reason);
  const end = useEffectEvent(reasons.length === 0 ? leave : stay);
  useEffect(() => {
    if (hasPassed) end();
  }, [hasPassed]);

  return (
    <AppDialog title={question.title} detail={question.detail} onDismiss={stay}>
      <Button title={question.leave} onPress={leave} />
      <Button title={question.stay} look="filled" onPress={stay} />
    </AppDialog>
  );
}
