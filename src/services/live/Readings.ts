import type { ReadingChannel } from '../../motor/profile';
import type { Reports } from '../../motor/protocol/messages';
import { hasBlockingFault } from '../../motor/rules/motorFacts';
import { Alarm } from '../clock';
import { TIME_LIMITS } from '../timeLimits';
import { APPLY, applyFirstFaults } from './applyReport';
import { ChannelWatch } from './ChannelWatch';
import type { History } from './History';
import { RECOVERY, type Occasion } from './recovery';
import type { Session } from './Session';
import { ambientOf, isKnownMoving, isReady, presentStatus, type LiveState } from './state';

const FAULTS_IN_ONE_READ = 6;

/** Brings one connection's reports into the live state, and notices when they stop or disagree. */
export class Readings {
  readonly watches = {} as Record<ReadingChannel, ChannelWatch>;
  private longestMovingGapMs = 0;
  private smallestStepPct: number | null = null;
  private lastSilenceAtMs = -Infinity;
  private readonly movingSilence: Alarm;

  constructor(
    private readonly session: Session,
    readonly history: History,
  ) {
    for (const channel of Object.keys(APPLY) as ReadingChannel[])
      this.watches[channel] = new ChannelWatch(session, channel);
    this.movingSilence = new Alarm(session.life, () => this.checkMovingSilence());
    session.connection.listen({
      report: (channel, report, unread, takenAtMs) => this.take(channel, report, unread.join('\n'), takenAtMs),
      firstFaults: (faults) => session.set(applyFirstFaults(session.state, faults)),
      lost: (channel, damage) => this.watches[channel].lost(damage),
    });
    session.life.own(() => session.connection.listen(null));
  }

  /** Call once Status has been subscribed. */
  async loadTheRest(): Promise<void> {
    const { session } = this;
    if (!presentStatus(session.state) && session.connection.can('status', 'read')) void this.watches.status.check();
    void this.recover('connected');
    this.checkRestingSilence(session.life.now());
    // A moving motor reports, so one that has sent no Status by then is at rest.
    const stillSinceMs = session.life.now();
    const isHeard = await session.until((state) => !!presentStatus(state), this.silenceLimitMs(0));
    if (!isHeard) session.set({ isPresumedStill: true, stillSinceMs });
  }

  async recover(occasion: Occasion): Promise<void> {
    const { connection, state } = this.session;
    if (!isReady(state)) return;
    await Promise.all(
      RECOVERY[occasion].map((channel) =>
        channel === 'command' ? connection.subscribe(channel) : this.watches[channel].check({ subscribes: true }),
      ),
    );
  }

  async refresh(): Promise<void> {
    const { session } = this;
    if (session.state.refreshing) return;
    session.set({ refreshing: true });
    await this.recover(session.isRunUnderWay ? 'refreshWhileMoving' : 'refresh');
    session.set({ refreshing: false });
    if (Object.values(session.state.freshness).some(({ kind }) => kind === 'overdue')) {
      session.notify({ title: 'Refresh incomplete', detail: 'The motor did not send every reading. Try again.' });
    }
  }

  private take<C extends ReadingChannel>(channel: C, report: Reports[C], unread: string, takenAtMs: number): void {
    const { session } = this;
    const before = session.state;
    const { heardOn, unreadValues } = before;
    // While an earlier connection's Status is on show, that is how old the screen is.
    const isStatusOld = channel !== 'status' && before.status !== null && !presentStatus(before);
    session.set({
      ...this.watches[channel].reported(takenAtMs),
      ...APPLY[channel](before, report, takenAtMs),
      ...(!heardOn.includes(channel) && { heardOn: [...heardOn, channel] }),
      ...((unreadValues[channel] ?? '') !== unread && { unreadValues: { ...unreadValues, [channel]: unread } }),
      ...(!isStatusOld && { updatedAtWallMs: session.life.wallMs() }),
    });
    if (channel === 'status') this.followStatus(before, session.state);
    else if (channel === 'environment' || (channel === 'faults' && heardOn.includes('environment')))
      this.history.recordAmbient(ambientOf(session.state));
  }

  private followStatus(before: LiveState, now: LiveState): void {
    const { life, connection } = this.session;
    const [last, status] = [presentStatus(before), now.status];
    const [wasMoving, moves] = [isKnownMoving(before), isKnownMoving(now)];
    if (!status) return;
    const gapMs = wasMoving ? now.statusAtMs - before.statusAtMs : 0;
    const stepPct = Math.abs((status.positionPct ?? 0) - (last?.positionPct ?? 0));
    if (wasMoving && moves && stepPct > 0) this.smallestStepPct = Math.min(this.smallestStepPct ?? stepPct, stepPct);
    // Nothing is known of a run during so long a gap, least of all that it stood still.
    if (gapMs > TIME_LIMITS.restingSilence) this.history.recordLinkLost();
    this.history.recordStatus(status, now.config);

    this.longestMovingGapMs = Math.max(this.longestMovingGapMs, gapMs);
    if (moves && !this.movingSilence.isSet) this.movingSilence.set(TIME_LIMITS.movingSilence);
    // On a slow tick, a short run shows only as another state of rest, in another place.
    const mayHaveRun = last === null || (status.state !== last.state && stepPct > 0);
    if (!moves && (wasMoving || mayHaveRun)) void this.recover('runEnded');
    const hasChanged = last !== null && (status.state !== last.state || status.autoMode !== last.autoMode);
    if (hasChanged && this.watches.status.isBeingChecked) void this.recover('statusWasMissed');
    const wasNotified = connection.lastNotifiedAtMs >= now.statusAtMs;
    if (before.freshness.status.kind === 'overdue' && wasNotified) void this.recover('notifyingAgain');
    if ((status.state === 'fault') !== (last?.state === 'fault'))
      life.after(TIME_LIMITS.report + connection.roundTripMs, () => this.compareFaultsWithStatus());
  }

  private compareFaultsWithStatus(): void {
    const { state } = this.session;
    if (hasBlockingFault(state) !== (state.status?.state === 'fault')) void this.recover('faultsDisagreeWithStatus');
  }

  private silenceLimitMs(rhythmMs: number): number {
    return Math.max(TIME_LIMITS.movingSilence, 2 * rhythmMs) + this.session.connection.roundTripMs;
  }

  private checkMovingSilence(): void {
    const { state, life, connection } = this.session;
    if (!isKnownMoving(state)) return;
    // A motor may report only each new step of its position.
    const travelTimeS = state.config?.travelTimeS;
    const stepMs = travelTimeS ? (travelTimeS * 1000 * (this.smallestStepPct ?? 1)) / 100 : TIME_LIMITS.slowestTick;
    const tickMs = Math.min(this.longestMovingGapMs, TIME_LIMITS.slowestTick);
    const leftMs = state.statusAtMs + this.silenceLimitMs(Math.max(tickMs, stepMs)) - life.now();
    if (leftMs > 0) return this.movingSilence.set(Math.ceil(leftMs));
    this.watches.status.markOverdue();
    connection.reportsHaveStopped();
    // If subscribing again has not helped since the last silence, reading is all that is left.
    const hasNotifiedSince = connection.lastNotifiedAtMs >= this.lastSilenceAtMs;
    this.lastSilenceAtMs = life.now();
    if (hasNotifiedSince) void this.recover('silentWhileMoving');
    else void this.watches.status.check();
  }

  /** Any notification shows that the motor is alive and has its subscriptions. */
  private checkRestingSilence(sinceMs: number): void {
    const { life, connection } = this.session;
    life.after(sinceMs + TIME_LIMITS.restingSilence - life.now(), () => {
      if (connection.lastNotifiedAtMs > sinceMs) return this.checkRestingSilence(connection.lastNotifiedAtMs);
      // A list that takes several reads would keep a slow link busy for good.
      const hasManyFaults = (this.session.state.faults?.length ?? 0) > FAULTS_IN_ONE_READ;
      void this.recover(hasManyFaults ? 'silentAtRestWithManyFaults' : 'silentAtRest');
      this.checkRestingSilence(life.now() + TIME_LIMITS.report);
    });
  }
}
