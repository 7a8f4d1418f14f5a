import type { ReadingChannel } from '../../motor/profile';
import type { Config, Environment, FaultList, Reports } from '../../motor/protocol/messages';
import { Alarm } from '../clock';
import type { Outcome } from '../link/outcome';
import { TIME_LIMITS } from '../timeLimits';
import { ChannelWatch } from './ChannelWatch';
import type { History } from './History';
import type { Session } from './Session';
import { ambientOf, isReady, presentStatus, type LiveState } from './state';
import { StatusFollower } from './StatusFollower';

/** A setting that an earlier message offered is still there when a later one leaves it out: it has no reading. */
function keepingOffers<T extends object>(earlier: T | null, later: T): T {
  return { ...Object.fromEntries(Object.keys(earlier ?? {}).map((key) => [key, null])), ...later };
}

/** Brings one connection's reports and reads into the live state, and has them asked for again after any loss. */
export class Readings {
  readonly status: ChannelWatch<'status'>;
  readonly environment: ChannelWatch<'environment'>;
  readonly faults: ChannelWatch<'faults'>;
  readonly config: ChannelWatch<'config'>;
  readonly schedule: ChannelWatch<'schedule'>;
  readonly counters: ChannelWatch<'counters'>;
  private readonly follower: StatusFollower;
  private readonly faultCheck: Alarm;
  /** Some motors do differ for good, so each difference is asked about once. */
  private lastDifference: string | null = null;

  constructor(
    private readonly session: Session,
    private readonly history: History,
  ) {
    this.follower = new StatusFollower(session, this, history);
    this.status = this.watch(
      'status',
      (status) => this.follower.apply(status),
      () => this.verifyAllButStatus(),
    );
    this.environment = this.watch('environment', (environment) => this.applyEnvironment(environment));
    this.faults = this.watch('faults', (list) => this.applyFaults(list));
    this.config = this.watch('config', (config, takenAtMs) => this.applyConfig(config, takenAtMs));
    this.schedule = this.watch('schedule', (schedule) => ({ schedule }));
    this.counters = this.watch('counters', (counters) => ({ counters }));
    this.faultCheck = new Alarm(session.life, () => this.compareFaultsWithStatus());
    session.outcomes.on((outcome) => this.learnFrom(outcome));
  }

  /** When the motor last moved, as far as this connection knows. */
  get stillSinceMs(): number {
    return this.follower.stillSinceMs;
  }

  /**
   * What Open and Close need. A read goes first, because Android gives a refused pairing an error code only on a
   * read, and Faults is the shortest there is on a motor that is able to move.
   */
  async loadForControl(): Promise<void> {
    const { session } = this;
    await session.openLink?.read('faults', 'start');
    session.openLink?.subscribeToReplies();
    await this.subscribeFirst(this.status);
    if (this.status.reports === 0) this.follower.beganListening();
  }

  loadTheRest(): void {
    void this.subscribeFirst(this.environment);
    void this.subscribeFirst(this.faults);
    [this.config, this.schedule, this.counters].forEach((watch) => void watch.ask());
  }

  async refresh(): Promise<void> {
    const { session } = this;
    if (session.state.refreshing || !isReady(session.state)) return;
    session.set({ refreshing: true });
    session.openLink?.subscribeToReplies();
    const asked = this.all.map(
      async (watch) => (await watch.ask({ byPerson: true, resubscribe: true })) || !watch.canAsk,
    );
    const answers = await Promise.all(asked);
    session.set({ refreshing: false });
    if (answers.includes(false)) {
      session.notify({ title: 'Refresh incomplete', detail: 'The motor did not send every reading. Try again.' });
    }
  }

  /** For any sign that the motor has restarted or that its reports have gone unheard. */
  verifyAll(): void {
    if (!isReady(this.session.state)) return;
    this.follower.beganListening();
    this.status.verify();
    this.verifyAllButStatus();
  }

  verifyAllButStatus(): void {
    if (!isReady(this.session.state)) return;
    this.session.openLink?.subscribeToReplies();
    this.all.slice(1).forEach((watch) => watch.verify());
  }

  /** Whether hearing nothing new is all that can be had of a request which changes nothing. */
  silenceMeansNoChange(hasReplied: boolean): boolean {
    return !this.status.canAsk && !this.status.hasHeardPart && (hasReplied || !this.session.traits.motorReplies);
  }

  /** Status and Faults tell of the same thing, so a lasting difference after either changes means a lost report. */
  checkFaultsSoon(): void {
    this.faultCheck.set(TIME_LIMITS.report);
  }

  private get all() {
    return [this.status, this.environment, this.faults, this.config, this.schedule, this.counters];
  }

  private async subscribeFirst(watch: Readings['status' | 'environment' | 'faults']): Promise<void> {
    const { answer } = await watch.subscribe();
    void answer.then((isAnswered) => (isAnswered ? undefined : watch.recoverFirst()));
  }

  private watch<C extends ReadingChannel>(
    channel: C,
    apply: (report: Reports[C], takenAtMs: number) => Partial<LiveState>,
    onBreak?: () => void,
  ) {
    const { session } = this;
    return new ChannelWatch(session, channel, {
      onBreak,
      answersLate: () => this.status.hasAnsweredLate && this.environment.hasAnsweredLate,
      expectsAnswers: () => session.traits.motorReplies || this.all.some((it) => it.answersSubscription === 'yes'),
      apply: (report, takenAtMs) => {
        // While an earlier connection's Status is on show, that is how old the screen is.
        const isStatusOld = channel !== 'status' && session.state.status !== null && this.status.reports === 0;
        return { ...apply(report, takenAtMs), ...(!isStatusOld && { updatedAtWallMs: session.life.wallMs() }) };
      },
    });
  }

  private applyEnvironment(report: Environment): Partial<LiveState> {
    const { state } = this.session;
    const environment = keepingOffers(this.environment.reports > 0 ? state.environment : null, report);
    this.history.recordAmbient(ambientOf({ ...state, environment }));
    const before = this.environment.reports > 0 ? state.environment : environment;
    const isNews = environment.setpointC !== before?.setpointC || environment.hysteresisC !== before?.hysteresisC;
    // A saved value that came only on asking was not notified, and then nothing else may be.
    if (isNews && this.environment.isAnswering) void Promise.resolve().then(() => this.verifyAll());
    return { environment, knownBatteryPct: report.batteryPct ?? state.knownBatteryPct };
  }

  private applyConfig(report: Config, configAtMs: number): Partial<LiveState> {
    const { config, knownLowBatteryPct } = this.session.state;
    return {
      config: keepingOffers(this.config.reports > 0 ? config : null, report),
      configAtMs,
      knownLowBatteryPct: report.lowBatteryPct ?? knownLowBatteryPct,
    };
  }

  private applyFaults({ entries, complete }: FaultList): Partial<LiveState> {
    const { state } = this.session;
    if (!complete && entries.length === 0) return {};
    const listed = new Set(entries.map(({ code }) => code));
    const faults = [...entries, ...(complete ? [] : (state.faults ?? []).filter(({ code }) => !listed.has(code)))];
    if (this.environment.reports > 0) this.history.recordAmbient(ambientOf({ ...state, faults }));
    this.checkFaultsSoon();
    return { faults };
  }

  private compareFaultsWithStatus(): void {
    const { state } = this.session;
    const [status, faults] = [presentStatus(state), state.faults];
    const isInFault = status?.state === 'fault';
    const differ = status !== null && isInFault !== !!faults?.some(({ acknowledged }) => !acknowledged);
    const difference = differ ? `${isInFault} ${faults?.map(({ code }) => code)}` : null;
    if (difference === this.lastDifference) return;
    this.lastDifference = difference;
    if (!differ) return;
    this.faults.verify();
    if (faults?.length === 0) this.status.verify();
    else void this.status.ask();
  }

  private learnFrom(outcome: Outcome): void {
    // A missing reply alone puts no value in doubt, but the motor may have forgotten its subscriptions.
    if (outcome.result === 'timeout') {
      this.session.openLink?.subscribeToReplies();
      this.all.forEach((watch) => void watch.ask({ resubscribe: true }));
    }
    // The app does not send what it knows to be blocked, so such a refusal means that it has missed something.
    const reason = outcome.result === 'rejected' && outcome.refusal.reason;
    if (reason === 'fault') this.faults.verify();
    if (reason === 'lowBattery') [this.environment, this.config].forEach((watch) => void watch.ask());
  }
}
