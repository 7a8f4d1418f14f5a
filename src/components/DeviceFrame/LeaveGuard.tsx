import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/services';
import { useDrafts, useDraftState } from '../../hooks/useDrafts';
import { usePendingExit, type Exit } from '../../hooks/useExits';
import { useLive } from '../../hooks/useLive';
import { describeSave } from '../../services/drafts/describeSave';
import { beingSaved, editedIn, leaveQuestions } from '../../services/leaveQuestion';
import { isStopOwed } from '../../services/live/state';
import { AppDialog } from '../common/AppDialog';
import { Button } from '../common/Button';

/**
 * Asks one question, whose words never change. If its reason passes, as when the motor confirms a Stop or a save, the
 * question ends: the person leaves as they asked, or stays if something else would be lost.
 */
function LeaveDialog({ exit, stay }: { exit: Exit; stay(): void }) {
  const { notices } = useServices();
  const drafts = useDrafts();
  const draftsNow = useDraftState((all) => all);
  const questions = leaveQuestions(exit.from, draftsNow, useLive(isStopOwed));
  const [{ question, awaitedSaves }] = useState({ question: questions[0], awaitedSaves: beingSaved(draftsNow) });

  const leave = () => {
    stay();
    editedIn(exit.from, draftsNow).forEach((subject) => drafts.discard(subject));
    // A save that ended behind the question put its result on the screen that is about to go.
    for (const { result } of awaitedSaves.map((subject) => draftsNow[subject])) {
      if (result) notices.emit(describeSave(result));
    }
    exit.proceed();
  };

  const hasPassed = !questions.some(({ title }) => title === question?.title);
  const end = useEffectEvent(questions.length === 0 ? leave : stay);
  useEffect(() => {
    if (hasPassed) end();
  }, [hasPassed]);

  if (!question) return null;
  return (
    <AppDialog title={question.title} detail={question.detail} onDismiss={stay}>
      <Button title={question.leave} onPress={leave} />
      <Button title={question.stay} look="filled" onPress={stay} />
    </AppDialog>
  );
}

/** Meets every way out of the motor's screens, the system's included, and asks if something would be lost. */
export function LeaveGuard() {
  const navigation = useNavigation();
  const pendingExit = usePendingExit();
  const exit = useStore(pendingExit);
  const stopOwed = useLive(isStopOwed);
  const mustAsk = useDraftState((drafts) => leaveQuestions('motor', drafts, stopOwed).length > 0);

  usePreventRemove(mustAsk, ({ data }) =>
    pendingExit.setState({ from: 'motor', proceed: () => navigation.dispatch(data.action) }, true),
  );
  return exit && <LeaveDialog key={exit.from} exit={exit} stay={() => pendingExit.setState(null, true)} />;
}
