import type { Channel } from '../motor/profile';
import { Alarm, type Clock } from '../services/clock';
import { reportOf } from './firmware';
import type { MotorController } from './MotorController';
import type { Quirks } from './quirks';

const NOTIFIED = ['status', 'environment', 'faults'] as const;

export type NotifiedChannel = (typeof NOTIFIED)[number];

export const isNotified = (channel: Channel): channel is NotifiedChannel => NOTIFIED.some((each) => each === channel);

/** Stands for the last report where one is due whatever it says. */
const OWED = 'owed';
/** Keeps a moment that is on a beat from being rounded down into the beat before. */
const ROUNDING_MS = 0.001;

/** Decides when a motor notifies Status, Environment and Faults. */
export class Reporter {
  /** For each subscribed channel, the fingerprint of what it last sent. */
  private readonly lastSent = new Map<NotifiedChannel, string>();
  private readonly statusTick: Alarm;
  private readonly environmentTick: Alarm;
  private readonly heartbeat: Alarm;

  constructor(
    private readonly clock: Clock,
    private readonly controller: MotorController,
    private readonly quirks: Quirks,
    private readonly notify: (channel: NotifiedChannel) => void,
  ) {
    this.statusTick = new Alarm(clock, () =>
      controller.drive.direction ? this.repeat('status') : this.sendIfChanged('status'),
    );
    this.environmentTick = new Alarm(clock, () => this.repeat('environment'));
    this.heartbeat = new Alarm(clock, () => this.repeat('status'));
  }

  subscribe(channel: NotifiedChannel, { reportsAtOnce }: { reportsAtOnce: boolean }): void {
    this.lastSent.set(channel, reportsAtOnce ? OWED : this.fingerprint(channel));
    this.reportChanges();
  }

  unsubscribe(channel: NotifiedChannel): void {
    this.lastSent.delete(channel);
  }

  unsubscribeAll(): void {
    this.lastSent.clear();
  }

  /** Sends a report whether or not anything in it has changed. */
  repeat(channel: NotifiedChannel): void {
    if (this.lastSent.has(channel)) this.lastSent.set(channel, OWED);
    this.reportChanges();
  }

  reportChanges(): void {
    const { statusOnTick, environmentEveryMs, heartbeatMs } = this.quirks;
    for (const channel of NOTIFIED) {
      const last = this.lastSent.get(channel);
      if (last === undefined) continue;
      if (last === OWED) this.send(channel);

      if (channel === 'status' && heartbeatMs && !this.heartbeat.isSet) this.heartbeat.set(heartbeatMs);
      if (channel === 'status' && statusOnTick) this.awaitTick(this.statusTick, 1000 / this.controller.statusHz);
      else if (channel === 'environment' && environmentEveryMs)
        this.awaitTick(this.environmentTick, environmentEveryMs);
      else this.sendIfChanged(channel);
    }
  }

  /** Ticks come from the motor's own timer, so they keep no step with what the phone does. */
  private awaitTick(tick: Alarm, periodMs: number): void {
    if (!tick.isSet) tick.set(periodMs - ((this.clock.now() + ROUNDING_MS) % periodMs) + ROUNDING_MS);
  }

  private sendIfChanged(channel: NotifiedChannel): void {
    const last = this.lastSent.get(channel);
    if (channel === 'status' && !this.controller.drive.isStepReported) return;
    if (last !== undefined && last !== this.fingerprint(channel)) this.send(channel);
  }

  private send(channel: NotifiedChannel): void {
    if (this.quirks.silent) return;
    this.lastSent.set(channel, this.fingerprint(channel));
    if (channel === 'status' && this.quirks.heartbeatMs) this.heartbeat.set(this.quirks.heartbeatMs);
    this.notify(channel);
  }

  /** Differs whenever a report is due. While moving, position and current are due once a beat, changed or not. */
  private fingerprint(channel: NotifiedChannel): string {
    const { drive, statusHz, autoMode, world } = this.controller;
    if (channel !== 'status' || !drive.direction) return JSON.stringify(reportOf(this.controller, channel));
    const beat = Math.floor(((drive.runMs + ROUNDING_MS) * statusHz) / 1000);
    return [drive.direction, beat, autoMode, world.inputOpen, world.inputClose].join();
  }
}
