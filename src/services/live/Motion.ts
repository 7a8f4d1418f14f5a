import { isAtRest, isMoving, type Status } from '../../motor/messages';
import type { MotionCommand } from '../../motor/requests';
import type { Outcome } from '../link/outcome';
import { TIME_LIMITS } from '../timeLimits';
import type { Reports } from './Reports';
import { troubleWith, type Session } from './Session';
import { blockOf, isReady, type LiveState, type MotionButton } from './state';

type Move = Exclude<MotionCommand, 'stop'>;

const SHOWS: Record<MotionCommand, (status: Status) => boolean> = {
  open: ({ state }) => state === 'opening' || state === 'open',
  close: ({ state }) => state === 'closing' || state === 'closed',
  stop: ({ state }) => isAtRest(state),
  autoOn: ({ autoMode }) => autoMode === true,
  autoOff: ({ autoMode }) => autoMode === false,
};

interface Tap {
  cmd: MotionCommand;
  deadlineMs: number;
}

/** The four motion buttons: the second-tap rule, and what to say when a command cannot be counted on. */
export class Motion {
  private latest: Tap | null = null;
  private latestStop: Tap | null = null;
  private stopResult: Promise<boolean> = Promise.resolve(false);
  private openStops = 0;

  constructor(
    private readonly session: Session,
    private readonly reports: Reports,
  ) {}

  /** Whether a Stop has been tapped and its outcome is not in yet. */
  get isStopOpen(): boolean {
    return this.openStops > 0;
  }

  async move(cmd: Move): Promise<boolean> {
    const { session } = this;
    const button = cmd === 'open' || cmd === 'close' ? cmd : 'auto';
    if (!isReady(session.state) || session.state.pending[button]) return false;
    if (button !== 'auto' && blockOf(session.state)) return false;

    const tap = this.begin(cmd, button);
    let outcome = await session.write('command', { cmd });
    if (outcome.result === 'unproven' && !(await this.shownByReport(tap)) && this.latest === tap) {
      outcome = { result: 'timeout', sent: true };
    }
    this.setPending(button, false);
    session.conclude(button, outcome);
    return !troubleWith(outcome) && outcome.result !== 'cancelled';
  }

  /** Resolves true once the motor is reported at rest. */
  stop(): Promise<boolean> {
    const isSecondTap = this.session.state.pending.stop && this.latest?.cmd === 'stop';
    if (!isSecondTap) this.stopResult = this.sendStop();
    return this.stopResult;
  }

  private async sendStop(): Promise<boolean> {
    const { session } = this;
    const before = session.state.status;
    const tap = (this.latestStop = this.begin('stop', 'stop'));
    this.openStops++;
    const outcome = await session.write('command', { cmd: 'stop' });
    if (this.latestStop === tap) this.setPending('stop', false);

    const unsent = outcome.result === 'timeout' && !outcome.sent;
    if (unsent) session.notify({ title: 'Stop timed out', detail: 'The link is slow. Stop is still waiting to go.' });
    else session.conclude('stop', outcome);

    const stopped = !unsent && (await this.cameToRest(tap, outcome, before));
    this.openStops--;
    if (stopped) this.recheckAtDeadline(tap);
    else if (this.latest === tap || troubleWith(outcome)) this.doubtStop();
    return stopped;
  }

  private async cameToRest(tap: Tap, { result }: Outcome, before: Status | null): Promise<boolean> {
    const rests = ({ status }: LiveState) => isAtRest(status?.state);
    if (result === 'unproven') return this.shownByReport(tap);
    if (result === 'ok') return this.session.until(rests, tap.deadlineMs - this.session.life.now());
    return !this.session.life.ended && this.session.state.status !== before && rests(this.session.state);
  }

  /** A report from before the Stop can arrive after it, so a rest that does not last is not believed. */
  private recheckAtDeadline(tap: Tap): void {
    const { life } = this.session;
    life.after(Math.max(0, tap.deadlineMs - life.now()), () => {
      if (this.latest === tap && isMoving(this.session.state.status?.state)) this.doubtStop();
    });
  }

  private doubtStop(): void {
    this.session.set({ stopDoubt: 'unconfirmed' });
    void this.reports.renew('status');
  }

  /** Whether a new report shows the command's effect in time. Gives up when a newer tap takes over. */
  private async shownByReport(tap: Tap): Promise<boolean> {
    const { session } = this;
    const before = session.state.status;
    const shown = ({ status }: LiveState) => status !== null && status !== before && SHOWS[tap.cmd](status);
    const decided = (state: LiveState) => this.latest !== tap || shown(state);
    const leftMs = () => tap.deadlineMs - session.life.now();

    // A motor that is already as asked has no change to report.
    if (!(await session.until(decided, Math.min(leftMs(), TIME_LIMITS.report / 2)))) {
      void this.reports.renew('status');
      await session.until(decided, leftMs());
    }
    return !session.life.ended && shown(session.state);
  }

  private begin(cmd: MotionCommand, button: MotionButton): Tap {
    const tap = (this.latest = { cmd, deadlineMs: this.session.life.now() + TIME_LIMITS.reply });
    if (cmd !== 'autoOn' && this.session.state.status?.autoMode) this.session.set({ autoWasOn: true });
    this.setPending(button, true);
    return tap;
  }

  private setPending(button: MotionButton, isPending: boolean): void {
    this.session.set({ pending: { ...this.session.state.pending, [button]: isPending } });
  }
}
