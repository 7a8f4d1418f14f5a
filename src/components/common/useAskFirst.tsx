import { useState } from 'react';

import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { useFactsAtTap } from '../../hooks/useMotorFacts';
import type { Request } from '../../motor/protocol/requests';
import type { MotorFacts } from '../../motor/rules/motorFacts';
import { questionBefore } from '../../motor/wording/startWords';
import { isReady, offers } from '../../services/live/state';
import { AppDialog } from './AppDialog';
import { Button } from './Button';

interface Write {
  request: Request;
  /** The control's own word, such as "Acknowledge". */
  verb: string;
  send(): unknown;
  caution?: string | null;
}

/**
 * For a control whose write could start the motor. `askFirst` sends at once if it cannot, and otherwise asks.
 * Render `question` beside the control.
 */
export function useAskFirst() {
  const actions = useMotorActions();
  const factsNow = useFactsAtTap();
  const canSwitchAuto = useLive((state) => offers(state, 'auto'));
  const ready = useLive(isReady);
  // Its words are fixed when it is asked, so that it never turns into another question.
  const [asked, setAsked] = useState<(Write & ReturnType<typeof questionBefore>) | null>(null);

  function askFirst(write: Write, justSet?: Partial<MotorFacts>): void {
    const words = questionBefore(write.request, { ...factsNow(), ...justSet }, write.caution);
    if (words) setAsked({ ...write, ...words });
    else write.send();
  }
  if (!asked) return { askFirst, question: null };

  const close = () => setAsked(null);
  const sendAnyway = () => {
    close();
    asked.send();
  };
  const turnAutoOffFirst = async () => {
    close();
    // The schedule could still start it.
    if (await actions.move('autoOff')) askFirst(asked, { autoMode: false });
  };
  const question = (
    <AppDialog title={asked.title} detail={asked.detail} stacked onDismiss={close}>
      {asked.offersAutoOff && canSwitchAuto && (
        <Button title="Turn Auto off first" look="filled" disabled={!ready} onPress={turnAutoOffFirst} />
      )}
      <Button title={`${asked.verb} anyway`} look="tinted" disabled={!ready} onPress={sendAnyway} />
      <Button title="Cancel" onPress={close} />
    </AppDialog>
  );
  return { askFirst, question };
}
