import type { Reply } from '../../motor/protocol/messages';
import { Alarm, type Clock } from '../clock';
import { TIME_LIMITS } from '../timeLimits';

export interface ReplyOwner {
  replied(reply: Reply): void;
  /** No reply can be counted on any more, though one may still be handed over. */
  lostStep(): void;
}

/**
 * Replies carry no id and come in order, so the only one whose owner is certain is the one that leaves none owed:
 * it answers the latest message. After a lost reply none does, until the motor has been quiet for a while.
 */
export class ReplyLedger {
  private owed = 0;
  private latest: ReplyOwner | null = null;
  private isWriting = false;
  private quietAtMs = 0;
  private lastRefusal: { said: string | null; atMs: number } | null = null;
  private suspectedRepeat: Reply | null = null;
  private readonly quiet: Alarm;
  private readonly repeatCheck: Alarm;

  constructor(
    private readonly clock: Clock,
    private readonly roundTripMs: () => number,
  ) {
    this.quiet = new Alarm(clock, () => this.isWriting || this.regainStep());
    this.repeatCheck = new Alarm(clock, () => this.suspectedRepeat && this.count(this.suspectedRepeat));
  }

  /**
   * Call just before a message's last packet is written, because the reply can outrun the write's own result.
   * @returns whether the next reply will be this message's
   */
  expect(owner: ReplyOwner): boolean {
    this.loseStep();
    this.repeatCheck.clear();
    this.latest = owner;
    this.isWriting = true;
    return ++this.owed === 1;
  }

  /** Call when that write has settled, either way. */
  written(): void {
    this.isWriting = false;
    // Quiet counts only from when this message's own reply is overdue.
    this.awaitQuiet(TIME_LIMITS.reply + TIME_LIMITS.quiet);
  }

  receive(reply: Reply): void {
    const { refusal } = reply;
    const [last, nowMs] = [this.lastRefusal, this.clock.now()];
    const repeatsLast =
      refusal && last?.said === refusal.said && nowMs - last.atMs < TIME_LIMITS.reply + TIME_LIMITS.quiet;
    if (refusal) this.lastRefusal = { said: refusal.said, atMs: nowMs };
    if (!repeatsLast || this.owed !== 1) return this.count(reply);

    // If this is the last refusal sent twice, the true reply is just behind it.
    this.suspectedRepeat = reply;
    this.repeatCheck.set(TIME_LIMITS.repeatedReply + 2 * this.roundTripMs());
  }

  loseStep(): void {
    this.latest?.lostStep();
  }

  private count(reply: Reply): void {
    const { latest } = this;
    this.repeatCheck.clear();
    if (--this.owed > 0) return this.awaitQuiet(TIME_LIMITS.quiet);
    this.regainStep();
    latest?.replied(reply);
  }

  private awaitQuiet(ms: number): void {
    this.quietAtMs = Math.max(this.quietAtMs, this.clock.now() + ms);
    if (this.owed > 0) this.quiet.set(this.quietAtMs - this.clock.now());
  }

  private regainStep(): void {
    this.owed = 0;
    this.latest = null;
    this.quiet.clear();
  }
}
