import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../context/services';
import { describeSave } from '../../hooks/describeSave';
import { unsavedDrafts, useDrafts, useDraftState } from '../../hooks/useDrafts';
import { usePendingExit, type Exit } from '../../hooks/useExits';
import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { useResumeAutoEffect } from '../../hooks/useResumeAutoEffect';
import { useShareReport } from '../../hooks/useShareReport';
import { isReady, offers } from '../../services/live/state';
import { AppDialog } from '../common/AppDialog';
import { Button } from '../common/Button';
import { leaveQuestion, NOTHING_LEFT_TO_ASK, type LeaveAction } from './leaveQuestion';
import { useLeaveFacts } from './useLeaveFacts';

/** What became of the saves that were under way when the question opened. */
function useSaveOutcome() {
  const drafts = useDrafts();
  const [watched] = useState(() => unsavedDrafts(drafts.store.getState()).filter(({ isSaving }) => isSaving));
  const state = useDraftState((all) => all);
  const results = watched.flatMap(({ subject }) => state[subject].result ?? []);
  if (results.length === 0) return null;
  const trouble = results.find((result) => result.trouble)?.trouble ?? null;
  return describeSave({ fields: results.flatMap(({ fields }) => fields), trouble });
}

/** Asks the question on the way out, keeps it true as things change, and carries out the answer. */
export function LeaveDialog({ exit }: { exit: Exit }) {
  const { notices } = useServices();
  const actions = useMotorActions();
  const drafts = useDrafts();
  const pendingExit = usePendingExit();
  const { share } = useShareReport();
  const facts = useLeaveFacts(exit.from);
  const saveOutcome = useSaveOutcome();
  const resumeEffect = useResumeAutoEffect();
  const canResume = useLive((state) => isReady(state) && offers(state, 'auto'));
  const question = leaveQuestion({ ...facts, saveOutcome, resumeEffect: canResume ? resumeEffect : null });

  // Whoever is only waiting for a Stop, a save or the share sheet is not asked again when that ends well.
  const [isWaiting, setIsWaiting] = useState(facts.owedStop === 'underWay' || facts.saving.length > 0);
  const [running, setRunning] = useState<LeaveAction | null>(null);
  const [resumeFailed, setResumeFailed] = useState(false);

  const stay = () => pendingExit.setState(null, true);
  const leave = () => {
    // The person may have chosen to stay while a command was being confirmed.
    if (pendingExit.getState() !== exit) return;
    stay();
    for (const { subject, tab } of unsavedDrafts(drafts.store.getState())) {
      if (tab === exit.from) drafts.discard(subject);
    }
    exit.proceed();
  };

  const isWaitOver = isWaiting && question === null;
  const leaveAfterWaiting = useEffectEvent(() => {
    if (saveOutcome) notices.emit(saveOutcome);
    leave();
  });
  useEffect(() => {
    if (isWaitOver) leaveAfterWaiting();
  }, [isWaitOver]);
  if (isWaitOver) return null;

  const answer = async (action: LeaveAction) => {
    if (action === 'stay') return stay();
    if (action === 'leave') return leave();
    if (action === running) return;
    setRunning(action);
    const remedies = { stop: () => actions.stop(), resumeAuto: () => actions.move('autoOn'), share };
    const succeeded = await remedies[action]();
    setRunning((latest) => (latest === action ? null : latest));
    setResumeFailed(action === 'resumeAuto' && !succeeded);
    if (succeeded && action === 'share') setIsWaiting(true);
    else if (succeeded) leave();
  };

  const { title, paragraphs, answers } = question ?? NOTHING_LEFT_TO_ASK;
  return (
    <AppDialog
      title={resumeFailed && facts.turnedAutoOff && !facts.owedStop ? 'Auto did not come back on' : title}
      detail={paragraphs}
      stacked
      onDismiss={stay}
    >
      {answers.map(({ action, title: words }, index) => (
        <Button
          key={action}
          title={words}
          look={action === 'stay' ? 'text' : index === 0 && words !== 'Leave anyway' ? 'filled' : 'tinted'}
          busy={action === running || (action === 'stop' && facts.owedStop === 'underWay')}
          onPress={() => answer(action)}
        />
      ))}
    </AppDialog>
  );
}
