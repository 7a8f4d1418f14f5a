import type { Reply } from '../../motor/messages';
import { Alarm, type Clock } from '../clock';
import { TIME_LIMITS } from '../timeLimits';

/** Gets the request's reply, or null once no reply can be told to be its own. */
export type Claimant = (reply: Reply | null) => void;

/**
 * Replies carry no id, so one belongs to a request only while that request is the only one owed a reply. After an
 * overlap, a timeout or damage, the ledger is out of step until every reply has come or Command has gone quiet.
 */
export class ReplyLedger {
  private owed = 0;
  private inStep = true;
  private writing = false;
  private claimant: Claimant | null = null;
  private quietAtMs = 0;
  private readonly quiet: Alarm;

  constructor(private readonly clock: Clock) {
    this.quiet = new Alarm(clock, () => this.writing || this.regainStep());
  }

  /** While true, only Stop may be sent. */
  get isAwaiting(): boolean {
    return this.claimant !== null;
  }

  awaits(claimant: Claimant): boolean {
    return this.claimant === claimant;
  }

  /**
   * Call just before a message's last packet is written, because the reply can outrun the write's own result.
   * @param claimant null if nobody can use the reply
   */
  expect(claimant: Claimant | null): void {
    this.writing = true;
    if (++this.owed === 1 && this.inStep && claimant) this.claimant = claimant;
    else this.loseStep();
  }

  /** Call when that write has settled, either way. */
  written(): void {
    this.writing = false;
    // Quiet counts only from when this message's own reply is overdue.
    this.awaitQuiet(TIME_LIMITS.reply + TIME_LIMITS.quiet);
  }

  receive(reply: Reply): void {
    this.owed = Math.max(0, this.owed - 1);
    if (this.owed === 0) this.regainStep();
    else this.awaitQuiet(TIME_LIMITS.quiet);
    this.release(reply);
  }

  loseStep(): void {
    if (this.owed === 0) return;
    this.inStep = false;
    this.awaitQuiet(TIME_LIMITS.quiet);
    this.release(null);
  }

  private release(reply: Reply | null): void {
    const { claimant } = this;
    this.claimant = null;
    claimant?.(reply);
  }

  private awaitQuiet(ms: number): void {
    this.quietAtMs = Math.max(this.quietAtMs, this.clock.now() + ms);
    if (!this.inStep) this.quiet.set(this.quietAtMs - this.clock.now());
  }

  private regainStep(): void {
    this.owed = 0;
    this.inStep = true;
    this.quiet.clear();
  }
}
