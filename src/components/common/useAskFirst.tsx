import { useState } from 'react';

import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { useFactsAtTap } from '../../hooks/useMotorFacts';
import type { Request } from '../../motor/protocol/requests';
import type { MotorFacts } from '../../motor/rules/motorFacts';
import { startAfter } from '../../motor/rules/startAfter';
import { startQuestion } from '../../motor/wording/startWords';
import { isReady, offers } from '../../services/live/state';
import { AppDialog } from './AppDialog';
import { Button } from './Button';

interface Write {
  request: Request;
  /** The control's own word, such as "Acknowledge". */
  verb: string;
  send(): unknown;
  /** What else to say of the motor's next move, which is reason enough to ask. */
  cautions?: readonly string[];
}

/** Its words are fixed when it is asked, so that it never turns into another question. */
interface Question {
  write: Write;
  title: string;
  detail: readonly string[];
  offersAutoOff?: boolean;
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
  const [asked, setAsked] = useState<Question | null>(null);

  function ask(write: Write, justSet?: Partial<MotorFacts>): void {
    const { request, verb, cautions = [] } = write;
    const start = startAfter(request, { ...factsNow(), ...justSet });
    // A start that waits for a fault is announced when that fault is acknowledged.
    if (start && start.heldBy !== 'fault') {
      const offersAutoOff = start.cause === 'auto' && request.kind === 'acknowledge' && canSwitchAuto;
      setAsked({ write, ...startQuestion(start, cautions), offersAutoOff });
    } else if (cautions.length > 0) setAsked({ write, title: `${verb} these settings?`, detail: cautions });
    else write.send();
  }

  const askFirst = (write: Write) => ask(write);
  if (!asked) return { askFirst, question: null };

  const { write, title, detail, offersAutoOff } = asked;
  const close = () => setAsked(null);
  const sendAnyway = () => {
    close();
    write.send();
  };
  const turnAutoOffFirst = async () => {
    close();
    // The schedule could still start it.
    if (await actions.move('autoOff')) ask(write, { autoMode: false });
  };
  const question = (
    <AppDialog title={title} detail={detail} stacked onDismiss={close}>
      {offersAutoOff && (
        <Button title="Turn Auto off first" look="filled" disabled={!ready} onPress={turnAutoOffFirst} />
      )}
      <Button title={`${write.verb} anyway`} look="tinted" disabled={!ready} onPress={sendAnyway} />
      <Button title="Cancel" onPress={close} />
    </AppDialog>
  );
  return { askFirst, question };
}
