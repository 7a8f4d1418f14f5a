import { isAtRest, isMoving, type Environment, type Incoming, type Status } from '../../motor/messages';
import type { Channel } from '../../motor/profile';
import { Alarm } from '../clock';
import type { Subscription } from '../link/Feed';
import type { ReportChannel } from '../link/MotorLink';
import { TIME_LIMITS } from '../timeLimits';
import type { History } from './History';
import type { Session } from './Session';
import { ambientOf, including, type LiveState } from './state';

/** A setting that an earlier message offered is still there when a later one leaves it out: it has no reading. */
function keepingOffers<T extends object>(earlier: T | null, later: T): T {
  const offered = Object.entries(earlier ?? {}).filter(([, value]) => value !== undefined);
  return { ...Object.fromEntries(offered.map(([key]) => [key, null])), ...later };
}

/** Brings one connection's reports and readings into the live state, and asks again for what is missing. */
export class Reports {
  private readonly feeds: Partial<Record<ReportChannel, Subscription | null>> = {};
  private readonly staleCheck: Alarm;
  private statusAtMs = 0;

  constructor(
    private readonly session: Session,
    private readonly history: History,
  ) {
    this.staleCheck = new Alarm(session.life, () => this.checkStale());
  }

  /** What control needs comes first. The first read gates it, and Faults is the shortest there is. */
  async load(): Promise<void> {
    const { session, feeds } = this;
    feeds.status = session.subscribe('status', (status) => this.takeStatus(status));
    const faults = await session.read('faults');
    if (faults) this.takeFaults(faults.message);
    else this.markUnloaded('faults');

    feeds.environment = session.subscribe('environment', (environment) => this.takeEnvironment(environment));
    const config = this.readConfig();
    feeds.faults = session.subscribe('faults', (list) => this.takeFaults(list));
    await Promise.all([config, this.read('schedule'), this.read('counters')]);
  }

  async refresh(): Promise<void> {
    if (this.session.state.refreshing) return;
    this.session.set({ refreshing: true });
    const answers = await Promise.all([
      this.read('counters'),
      this.renew('status'),
      this.renew('faults'),
      this.renew('environment'),
      this.readConfig(),
      this.read('schedule'),
    ]);
    this.session.set({ refreshing: false });
    if (answers.includes(false)) {
      this.session.notify({ title: 'Refresh incomplete', detail: 'The motor did not send every reading. Try again.' });
    }
  }

  async renew(channel: ReportChannel): Promise<boolean> {
    return (await this.feeds[channel]?.renew()) ?? false;
  }

  /**
   * Waits a moment for a report that passes the test, and failing that asks for one.
   * @returns whether the state now rests on a report that is new or passes
   */
  async awaitReport(channel: ReportChannel, test: (state: LiveState) => boolean): Promise<boolean> {
    return (await this.session.until(test, TIME_LIMITS.report)) || this.renew(channel);
  }

  async read(channel: 'counters' | 'schedule'): Promise<boolean> {
    const read = await this.session.read(channel);
    if (read) this.take(channel, { [channel]: read.message });
    else this.markUnloaded(channel);
    return read !== null;
  }

  async readConfig(): Promise<boolean> {
    const read = await this.session.read('config');
    const { config, knownLowBatteryPct } = this.session.state;
    if (read) {
      this.take('config', {
        config: keepingOffers(config, read.message),
        configAtMs: read.askedAtMs,
        knownLowBatteryPct: read.message.lowBatteryPct ?? knownLowBatteryPct,
      });
    } else this.markUnloaded('config');
    return read !== null;
  }

  private take(channel: Channel, changes: Partial<LiveState>): void {
    const { session } = this;
    const unloaded = including(session.state.unloaded, channel, false);
    session.set({ ...changes, unloaded, updatedAtWallMs: session.life.wallMs() });
  }

  private markUnloaded(channel: Channel): void {
    this.session.set({ unloaded: including(this.session.state.unloaded, channel) });
  }

  private takeStatus(status: Status): void {
    const { status: before, stopDoubt, config } = this.session.state;
    this.statusAtMs = this.session.life.now();
    this.history.recordStatus(status, config);
    this.take('status', { status, stale: false, stopDoubt: isAtRest(status.state) ? null : stopDoubt });

    if (isMoving(status.state) && !this.staleCheck.isSet) this.staleCheck.set(TIME_LIMITS.stale);
    if (isMoving(before?.state) && status.state !== before.state) void this.read('counters');
  }

  /** Silence is a fault only while the motor is said to be moving. */
  private checkStale(): void {
    if (!isMoving(this.session.state.status?.state)) return;
    const leftMs = this.statusAtMs + TIME_LIMITS.stale - this.session.life.now();
    this.staleCheck.set(leftMs > 0 ? leftMs : TIME_LIMITS.stale);
    if (leftMs > 0) return;
    this.session.set({ stale: true });
    void this.renew('status');
  }

  private takeEnvironment(message: Environment): void {
    const { environment, knownBatteryPct } = this.session.state;
    this.take('environment', {
      environment: keepingOffers(environment, message),
      knownBatteryPct: message.batteryPct ?? knownBatteryPct,
    });
    this.history.recordAmbient(ambientOf(this.session.state));
  }

  private takeFaults({ entries, complete }: Incoming['faults']): void {
    if (this.session.life.ended) return;
    const { faults } = this.session.state;
    const notRuledOut = complete ? [] : (faults ?? []).filter(({ code }) => !entries.some((it) => it.code === code));
    if (complete || entries.length > 0) this.take('faults', { faults: [...entries, ...notRuledOut] });
    if (!complete) this.markUnloaded('faults');
    this.history.recordAmbient(ambientOf(this.session.state));
  }
}
