import type { Reports } from './Reports';
import { troubleWith, type Session } from './Session';
import { including, type LiveState } from './state';

/** Acknowledges faults. One leaves the list only when the motor sends a list without it. */
export class FaultAcknowledger {
  /** One at a time, so that the list that follows an acknowledgement is known to be its own. */
  private turn: Promise<void> = Promise.resolve();

  constructor(
    private readonly session: Session,
    private readonly reports: Reports,
  ) {}

  acknowledge(code: number): Promise<void> {
    const { acknowledging } = this.session.state;
    if (acknowledging.includes(code)) return this.turn;
    this.session.set({ acknowledging: including(acknowledging, code) });
    return (this.turn = this.turn.then(() => this.send(code)));
  }

  private async send(code: number): Promise<void> {
    const { session } = this;
    const cleared = ({ faults }: LiveState) => !faults?.some((fault) => fault.code === code && !fault.acknowledged);
    const outcome = await session.write('command', { cmd: 'ackFault', code });
    session.conclude('ackFault', outcome);

    const listed = outcome.result !== 'rejected' && (await this.reports.awaitReport('faults', cleared));
    const taken = cleared(session.state) || (listed && outcome.result === 'ok');
    if (!taken && !troubleWith(outcome)) {
      session.notify({ title: 'Acknowledge not confirmed', detail: `Fault ${code} is still listed. Try again.` });
    }
    const { acknowledging, acknowledged } = session.state;
    session.set({
      acknowledging: including(acknowledging, code, false),
      acknowledged: taken ? including(acknowledged, code) : acknowledged,
    });
  }
}
