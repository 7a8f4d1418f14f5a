import type { ReadingChannel } from '../../motor/profile';
import { Alarm } from '../clock';
import { TIME_LIMITS } from '../timeLimits';
import { nextFreshness, type FreshnessEvent } from './freshness';
import type { Session } from './Session';
import { isCurrent, isKnownMoving, type LiveState } from './state';

const RETRY_GROWTH = 3;

/** Keeps one channel's freshness, and has the one procedure that gets its values again. */
export class ChannelWatch {
  takenAtMs = -Infinity;
  /** Until then a request's effect is expected here, and subscribing again could lose its report. */
  reportDueUntilMs = 0;
  private checksUnderWay = 0;
  private failedChecks = 0;
  private damage: string | null = null;
  private readonly greyOut: Alarm;
  private readonly retry: Alarm;

  constructor(
    private readonly session: Session,
    private readonly channel: ReadingChannel,
  ) {
    this.greyOut = new Alarm(session.life, () => session.set(this.after('doubtLasted')));
    this.retry = new Alarm(session.life, () => void this.check());
  }

  /** Silence proves nothing of a motor that reports only changes. */
  get canBeAsked(): boolean {
    const { connection } = this.session;
    return connection.can(this.channel, 'read') || connection.answersSubscriptions;
  }

  get isBeingChecked(): boolean {
    return this.checksUnderWay > 0;
  }

  /** @returns the change to the state, so that it can be made together with the report's values */
  reported(takenAtMs: number): Partial<LiveState> {
    this.takenAtMs = takenAtMs;
    this.failedChecks = 0;
    this.damage = null;
    this.greyOut.clear();
    this.retry.clear();
    return this.after('reported');
  }

  lost(damage: string | null): void {
    this.damage = damage;
    this.reportDueUntilMs = 0;
    this.doubt();
    if (!this.isBeingChecked) this.checkLater();
  }

  /** The values go grey unless a report comes soon. */
  doubt(): void {
    if (!this.greyOut.isSet) this.greyOut.set(TIME_LIMITS.doubtedValue);
  }

  markOverdue(): void {
    this.reportDueUntilMs = 0;
    this.session.set(this.after('reportMissing'));
  }

  /**
   * Reads the values, or subscribes again where they cannot be read, since most motors then send them.
   * @param options.subscribes also where a read would do, because the motor may have forgotten the subscription
   * @returns whether a report came. If one should have, the values go grey and it tries again later.
   */
  async check({ subscribes = false } = {}): Promise<boolean> {
    const { session, channel } = this;
    const { connection, life } = session;
    const askedAtMs = life.now();
    const isAnswered = () => this.takenAtMs >= askedAtMs;
    const isNeeded = () => !isAnswered() && !this.isReportDue;
    const isReadable = connection.can(channel, 'read');
    if (this.isReportDue) return false;

    this.checksUnderWay++;
    if (subscribes || !isReadable) await connection.subscribe(channel, () => this.isReportDue);
    if (isReadable) await connection.read(channel, 'whole', isNeeded);
    // iOS may deliver even a read's value as a notification.
    if (connection.can(channel, 'notify')) await session.until(isAnswered, TIME_LIMITS.report + connection.roundTripMs);
    await session.until(() => isAnswered() || !connection.isMidMessage(channel));
    this.checksUnderWay--;

    if (isNeeded() && this.canBeAsked) {
      this.failedChecks++;
      this.markOverdue();
      this.checkLater();
    }
    return isAnswered();
  }

  private get isReportDue(): boolean {
    const { state, life } = this.session;
    const isStreaming = this.channel === 'status' && isKnownMoving(state) && isCurrent(state, 'status');
    return isStreaming || life.now() < this.reportDueUntilMs;
  }

  private checkLater(): void {
    const pauseMs = TIME_LIMITS.firstRetry * RETRY_GROWTH ** this.failedChecks;
    if (!this.retry.isSet) this.retry.set(Math.min(pauseMs, TIME_LIMITS.longestRetry));
  }

  private after(event: FreshnessEvent): Partial<LiveState> {
    const { freshness } = this.session.state;
    const next = nextFreshness(freshness[this.channel], event, this.damage);
    return next === freshness[this.channel] ? {} : { freshness: { ...freshness, [this.channel]: next } };
  }
}
