import type { ReadingChannel } from '../../motor/profile';
import { Alarm } from '../clock';
import { NOTIFIED } from '../link/Connection';
import { TIME_LIMITS } from '../timeLimits';
import { nextFreshness, type FreshnessEvent } from './freshness';
import type { Session } from './Session';
import { isCurrent, isKnownMoving, type LiveState } from './state';

const RETRY_GROWTH = 3;
/** With Stop's own round trip, that makes three. */
const ROUND_TRIPS_WHILE_MOVING = 2;

/** Keeps one channel's freshness, and has the one procedure that gets its values again. */
export class ChannelWatch {
  takenAtMs = -Infinity;
  /** Until then a request's effect is expected here, and subscribing again could lose its report. */
  private reportDueUntilMs = 0;
  private checksUnderWay = 0;
  /** The checks that have failed or that damage called for, and when the latest of them began. */
  private setbacks = { count: 0, atMs: -Infinity };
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

  /** Keeps the subscription on for this long. */
  expectReport(withinMs: number): void {
    this.reportDueUntilMs = this.session.life.now() + withinMs;
  }

  /** Gives the motor its time to show a request's effect. A channel that cannot notify is read meanwhile. */
  async awaitEffect(isOver: () => boolean): Promise<void> {
    const { session, channel } = this;
    const { connection, life } = session;
    const deadlineMs = life.now() + TIME_LIMITS.effect + connection.roundTripMs;
    // Android runs no timers in the background, so a save that waited there would hold the motor for good.
    const stopsWaiting = () => isOver() || (session.state.isInBackground && channel !== 'status');
    if (!NOTIFIED.includes(channel)) {
      while (life.now() < deadlineMs && !life.ended) {
        await this.check();
        if (await session.until(stopsWaiting, TIME_LIMITS.betweenReadBacks)) break;
      }
      return;
    }
    const comesRarely = channel === 'environment' && !connection.can(channel, 'read');
    this.expectReport(comesRarely ? TIME_LIMITS.environmentReport : TIME_LIMITS.effect);
    await session.until(stopsWaiting, deadlineMs - life.now());
    if (isOver()) this.reportDueUntilMs = 0;
  }

  /**
   * Reads the values, or subscribes again where they cannot be read, since most motors then send them.
   * @param options.subscribes also where a read would do, because the motor may have forgotten the subscription
   * @returns whether a report came. If it could not ask yet, or asked in vain, it tries again later by itself.
   */
  async check({ subscribes = false } = {}): Promise<boolean> {
    const { session, channel } = this;
    const { connection, life } = session;
    const isReadable = connection.can(channel, 'read');
    const askedAtMs = life.now();
    const isAnswered = () => this.takenAtMs >= askedAtMs;
    const wasDamaged = this.damage !== null;
    let isPostponed = false;
    const mayAsk = (isLongRead: boolean) => {
      isPostponed ||= this.isReportDue || (isLongRead && session.isRunUnderWay);
      return !isPostponed;
    };

    this.checksUnderWay++;
    if (subscribes) await connection.subscribe(channel, () => mayAsk(false));
    else if (!isReadable) await connection.subscribe(channel, () => !isAnswered() && mayAsk(false));
    if (isReadable) await connection.read(channel, () => !isAnswered() && mayAsk(this.isLongRead));
    // iOS may deliver even a read's value as a notification.
    if (NOTIFIED.includes(channel) && !isPostponed) {
      await session.until(isAnswered, TIME_LIMITS.report + connection.roundTripMs);
      await session.until(() => isAnswered() || !connection.isMidMessage(channel));
    }
    this.checksUnderWay--;

    const hasFailed = !isAnswered() && mayAsk(false) && this.canBeAsked;
    if (hasFailed || (wasDamaged && !isPostponed)) this.setbacks = { count: this.recentSetbacks + 1, atMs: askedAtMs };
    if (hasFailed) this.markOverdue();
    if (hasFailed || (isPostponed && !isAnswered())) this.checkLater();
    return isAnswered();
  }

  /** Such a read would hold up a Stop. Status is what shows whether the motor moves, so it cannot wait for rest. */
  private get isLongRead(): boolean {
    const { session, channel } = this;
    return channel !== 'status' && session.connection.roundTripsToRead(channel) > ROUND_TRIPS_WHILE_MOVING;
  }

  private get isReportDue(): boolean {
    const { state, life } = this.session;
    const isStreaming = this.channel === 'status' && isKnownMoving(state) && isCurrent(state, 'status');
    return isStreaming || life.now() < this.reportDueUntilMs;
  }

  /** One good report is not enough to forget them, or a motor that garbles every other one would be asked for ever. */
  private get recentSetbacks(): number {
    const { count, atMs } = this.setbacks;
    const isMended = this.takenAtMs >= atMs && this.session.life.now() - atMs > TIME_LIMITS.troubleFree;
    return isMended ? 0 : count;
  }

  private checkLater(): void {
    const pauseMs = TIME_LIMITS.firstRetry * RETRY_GROWTH ** this.recentSetbacks;
    if (!this.retry.isSet) this.retry.set(Math.min(pauseMs, TIME_LIMITS.longestRetry));
  }

  private after(event: FreshnessEvent): Partial<LiveState> {
    const { freshness } = this.session.state;
    const next = nextFreshness(freshness[this.channel], event, this.damage);
    return next === freshness[this.channel] ? {} : { freshness: { ...freshness, [this.channel]: next } };
  }
}
