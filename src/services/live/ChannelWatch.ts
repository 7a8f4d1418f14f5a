import type { ReadingChannel } from '../../motor/profile';
import type { Reports } from '../../motor/protocol/messages';
import { Alarm } from '../clock';
import type { Renewal } from '../link/Subscription';
import { TIME_LIMITS } from '../timeLimits';
import type { Session } from './Session';
import { including, isCurrent, isKnownMoving, type Freshness, type LiveState } from './state';

interface Owner<Report> {
  /** What a report changes in the state. */
  apply(report: Report, takenAtMs: number): Partial<LiveState>;
  /** Whether there is reason to think that a channel which has not answered a subscription yet will. */
  expectsAnswers(): boolean;
  /** Whether reports have followed subscriptions too regularly for that to be chance, although not at once. */
  answersLate(): boolean;
  /** The channel has stopped answering, or started again. */
  onBreak?(): void;
}

const TRIES_WITH_NO_ANSWER_YET = 3;
const QUICK_RETRIES = 20;
const NOTIFIED: readonly ReadingChannel[] = ['status', 'environment', 'faults'];

/** The only writer of one channel's freshness. It asks for the value whenever that is in doubt, until it comes. */
export class ChannelWatch<C extends ReadingChannel> {
  reports = 0;
  /** Whether subscribing makes the motor send a report. The spec does not promise that. */
  private answers: 'unknown' | 'yes' | 'no' = 'unknown';
  /** A report has come within a second of a subscription, with no other reason for it known. */
  hasAnsweredLate = false;
  private asksUnderWay = 0;
  private takenAtMs = -Infinity;
  private losses = 0;
  private failedAsks = 0;
  /** Set from a noticed loss until the next report. */
  private doubt: { cause: string | null; sinceMs: number } | null = null;
  private readonly retry: Alarm;
  private readonly greyOut: Alarm;

  constructor(
    private readonly session: Session,
    private readonly channel: C,
    private readonly owner: Owner<Reports[C]>,
  ) {
    this.retry = new Alarm(session.life, () => void this.ask());
    this.greyOut = new Alarm(session.life, () => this.markDoubt('checking'));
    session.openLink?.listen(channel, {
      report: (report, unread, takenAtMs) => this.take(report, unread.join('\n'), takenAtMs),
      preview: (report) => this.preview(report),
      lost: (cause) => this.lose(cause),
    });
  }

  get answersSubscription() {
    return this.hasAnsweredLate && this.owner.answersLate() ? 'yes' : this.answers;
  }

  get notifies(): boolean {
    return NOTIFIED.includes(this.channel);
  }

  /** Something has arrived since the last report, but not whole. */
  get hasHeardPart(): boolean {
    return this.doubt?.cause != null || this.session.traits.isMidMessage(this.channel);
  }

  get isAsking(): boolean {
    return this.asksUnderWay > 0;
  }

  /** Whether a report that comes now is probably one that was asked for. */
  get isAnswering(): boolean {
    return this.isAsking && this.canAsk;
  }

  get canAsk(): boolean {
    return this.isReadable || this.answersSubscription === 'yes';
  }

  /**
   * Asks for the value once. If none comes, it is marked and asked for again by itself.
   * @param resubscribe also on a motor that answers no subscription, in case it has forgotten this one
   */
  async ask({ byPerson = false, resubscribe = false } = {}): Promise<boolean> {
    const before = this.reports;
    // A report that is on its way is as fresh as any, and a read would cut it off and hold up Stop.
    if (this.answersSubscription === 'no' && this.isReportComing) {
      if (await this.nextReport(before, this.losses)) return true;
      if (this.isReportComing) return false;
    }
    const worthSubscribing = this.answersSubscription !== 'no' || (resubscribe && !this.isReadable);
    let isAnswered = this.notifies && worthSubscribing && (await (await this.subscribe()).answer);
    if (!isAnswered && this.isReadable) {
      this.asksUnderWay++;
      isAnswered = (await this.session.openLink?.read(this.channel, byPerson ? 'asked' : 'background')) ?? false;
      this.asksUnderWay--;
    }
    if (!isAnswered && this.reports === before) this.unanswered();
    this.session.changed.emit();
    return isAnswered;
  }

  /** Gives a test of whether there is a report yet that the motor took after this moment. */
  newReportTest(): () => boolean {
    const [reports, nowMs] = [this.reports, this.session.life.now()];
    return () => this.reports > reports && this.takenAtMs >= nowMs;
  }

  /** For a value that may have changed unseen: it goes grey unless the motor confirms it soon. */
  distrust(cause: string | null = null): void {
    if (!this.doubt) this.greyOut.set(TIME_LIMITS.doubtedValue);
    this.doubt = { cause: cause ?? this.doubt?.cause ?? null, sinceMs: this.session.life.now() };
  }

  verify(): void {
    this.distrust();
    void this.ask({ resubscribe: true });
  }

  /** For a report that the motor should have sent by now. */
  markOverdue(): void {
    this.distrust();
    this.markDoubt('overdue');
  }

  /** Resolves once the subscription has got through, with whether a report then answers it. */
  async subscribe(): Promise<{ answer: Promise<boolean> }> {
    const { reports, losses, session } = this;
    this.asksUnderWay++;
    const renewal = (await session.openLink?.subscribe(this.channel)) ?? 'failed';
    // A moving motor would have sent a Status anyway.
    if (renewal === 'answered' && !this.isStreaming) this.answers = 'yes';
    return { answer: this.awaitAnswer(renewal, reports, losses).finally(() => this.asksUnderWay--) };
  }

  /** For the connection's first subscription, if no report has answered it. */
  async recoverFirst(): Promise<void> {
    if (!this.isReadable) return this.unanswered();
    // What was read before may have changed between that read and the subscription.
    if (this.reports > 0) this.distrust();
    await this.ask();
  }

  private get isReadable(): boolean {
    return this.session.traits.can(this.channel, 'read');
  }

  private get isStreaming(): boolean {
    return this.channel === 'status' && isKnownMoving(this.session.state);
  }

  private get isReportComing(): boolean {
    const { session, channel } = this;
    return (this.isStreaming && isCurrent(session.state, channel)) || session.traits.isMidMessage(channel);
  }

  private async awaitAnswer(renewal: Renewal, reportsBefore: number, lossesBefore: number): Promise<boolean> {
    if (renewal === 'failed') return false;
    if (renewal !== 'silent') return this.nextReport(reportsBefore, lossesBefore);

    // Reading serves as well as a late answer, except for a fault list, which may be long.
    const isFaults = this.channel === 'faults';
    const isWorthWaiting = !this.isReadable || (isFaults && this.owner.expectsAnswers());
    const { requestsSent } = this.session;
    const isAnswered = isWorthWaiting
      ? await this.nextReport(reportsBefore, lossesBefore)
      : this.reports > reportsBefore;
    this.hasAnsweredLate ||= isAnswered && !this.isStreaming && requestsSent === this.session.requestsSent;
    if (!isAnswered && this.isReadable && !(isFaults && this.answers === 'yes')) this.answers = 'no';
    return isAnswered;
  }

  private async nextReport(reportsBefore: number, lossesBefore: number): Promise<boolean> {
    const { session } = this;
    const hasHeard = () => this.reports > reportsBefore || this.losses > lossesBefore;
    do await session.until(hasHeard, TIME_LIMITS.report + session.traits.roundTripMs);
    while (!hasHeard() && session.openLink?.traits.isMidMessage(this.channel));
    return this.reports > reportsBefore;
  }

  private take(report: Reports[C], unread: string, takenAtMs: number): void {
    const { session, channel } = this;
    const wasNotAnswering = this.failedAsks > 0 && this.reports > 0 && this.canAsk;
    const changes = this.owner.apply(report, takenAtMs);
    this.reports++;
    this.takenAtMs = takenAtMs;
    this.failedAsks = 0;
    // A long read can end after a loss that it began before.
    if (takenAtMs >= (this.doubt?.sinceMs ?? 0)) {
      this.doubt = null;
      this.retry.clear();
      this.greyOut.clear();
    } else this.retry.set(TIME_LIMITS.effect);

    const { freshness, unreadValues, heardOn } = session.state;
    changes.heardOn = including(heardOn, channel);
    const kind = this.doubt && !this.greyOut.isSet ? 'checking' : 'current';
    if (freshness[channel].kind !== kind) changes.freshness = { ...freshness, [channel]: { kind } };
    if ((unreadValues[channel] ?? '') !== unread) changes.unreadValues = { ...unreadValues, [channel]: unread };
    session.set(changes);
    if (wasNotAnswering) this.owner.onBreak?.();
  }

  /** What is on show is only part of the truth until the rest comes, whenever that was taken. */
  private preview(report: Reports[C]): void {
    this.doubt ??= { cause: null, sinceMs: -Infinity };
    this.markDoubt('checking');
    this.session.set(this.owner.apply(report, this.session.life.now()));
  }

  private lose(cause: string | null): void {
    this.losses++;
    this.distrust(cause);
    // A stream makes good its own loss.
    if (!this.retry.isSet) this.retry.set(TIME_LIMITS.effect);
    this.session.changed.emit();
  }

  private unanswered(): void {
    if (this.doubt || this.canAsk) this.markDoubt(this.canAsk ? 'overdue' : 'checking');
    const tries = ++this.failedAsks;
    if (tries === 1 && this.reports > 0 && this.canAsk) this.owner.onBreak?.();

    const mayAnswer = this.answersSubscription === 'unknown' && this.owner.expectsAnswers();
    if (this.canAsk || (mayAnswer && tries < TRIES_WITH_NO_ANSWER_YET)) {
      const longestMs = tries < QUICK_RETRIES ? TIME_LIMITS.retryPause : TIME_LIMITS.longRetryPause;
      if (!this.retry.isSet) this.retry.set(Math.min(TIME_LIMITS.report * 2 ** (tries - 1), longestMs));
    } else this.answers = 'no';
  }

  private markDoubt(kind: 'checking' | 'overdue'): void {
    const { freshness } = this.session.state;
    const now = freshness[this.channel];
    const cause = this.doubt?.cause;
    const next: Freshness = cause ? { kind: 'unreadable', cause } : { kind };
    // Waiting for a first report that cannot be read for is no failure, and overdue says more than checking.
    const isNews = cause
      ? now.kind !== 'unreadable' || now.cause !== cause
      : now.kind === 'current' || (kind === 'overdue' && now.kind !== kind && (this.reports > 0 || this.isReadable));
    if (isNews) this.session.set({ freshness: { ...freshness, [this.channel]: next } });
  }
}
