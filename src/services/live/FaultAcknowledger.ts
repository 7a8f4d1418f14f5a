import { TIME_LIMITS } from '../timeLimits';
import { readBack } from './readBack';
import type { Readings } from './Readings';
import { isUnsupported, troubleWith, type Session } from './Session';
import { including, type LiveState } from './state';

/** Acknowledges faults. One leaves the list only when the motor sends a list without it. */
export class FaultAcknowledger {
  /** One at a time, so that the list that follows an acknowledgement is known to be its own. */
  private turn: Promise<void> = Promise.resolve();

  constructor(
    private readonly session: Session,
    private readonly readings: Readings,
  ) {}

  acknowledge(code: number): Promise<void> {
    const { acknowledging } = this.session.state;
    if (acknowledging.includes(code)) return this.turn;
    this.session.set({ acknowledging: including(acknowledging, code) });
    return (this.turn = this.turn.then(() => this.send(code)));
  }

  private async send(code: number): Promise<void> {
    const { session } = this;
    const { outcome, hasEffect, isKnown } = await readBack(session, {
      sent: session.send({ kind: 'acknowledge', code }),
      watch: this.readings.faults,
      hasEffect: ({ faults }: LiveState) => !faults?.some((fault) => fault.code === code && !fault.acknowledged),
      patienceMs: TIME_LIMITS.effect,
    });

    // A motor that gives no replies can show that it has the acknowledgement only by its radio having taken it.
    const wasHeard = outcome?.result === 'ok' || (!troubleWith(outcome) && !session.traits.motorReplies);
    const isTaken = hasEffect || (isKnown && wasHeard);
    if (!isTaken && isUnsupported(outcome)) session.hide('ackFault');
    else if (!isTaken && troubleWith(outcome)) session.explain('Acknowledge', outcome);
    else if (!isTaken) {
      session.notify({ title: 'Acknowledge not confirmed', detail: `Fault ${code} is still listed. Try again.` });
    }
    const { acknowledging, acknowledged } = session.state;
    session.set({
      acknowledging: including(acknowledging, code, false),
      acknowledged: isTaken ? including(acknowledged, code) : acknowledged,
    });
  }
}
