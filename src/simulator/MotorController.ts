import { FAULT_CODES, REFUSALS } from '../motor/profile';
import type { Direction } from '../motor/protocol/messages';
import type { Settings } from '../motor/protocol/settings';
import { formatZoned, phoneTime, toWireTime, type ZonedTime } from '../motor/protocol/zonedTime';
import { bandOf, demandAt } from '../motor/rules/thermostat';
import { Alarm, type Clock } from '../services/clock';
import { Drive } from './Drive';
import type { Mechanics } from './mechanics';
import { seededRandom } from './random';

export interface World {
  /** Null is a dead sensor, whose last value lingers in the reports. */
  ambientC: number | null;
  batteryPct: number;
  sunny: boolean;
  inputOpen: boolean;
  inputClose: boolean;
}

export interface Delays {
  /** How long it stands, reporting rest, before it starts. */
  startMs: number;
  /** How long it stands before it reverses. */
  reverseMs: number;
  /** How long it runs on, reporting motion, after it is told to stop or reverse. */
  coastMs: number;
}

export interface ControllerOptions {
  seed?: number;
  statusHz?: number;
  delays?: Partial<Delays>;
  positionPct?: number;
  settings?: Partial<Settings>;
  world?: Partial<World>;
  mechanics?: Partial<Mechanics>;
}

const HOUSEKEEPING_MS = 1_000;
/** However rarely a motor reports, it checks its position and current at least this often. */
const LEAST_STEP_HZ = 2;
const OVERCURRENT_GRACE_MS = 300;
const CRITICAL_BATTERY_PCT = 3;
const BATTERY_PCT_PER_S = { charging: 0.002, running: -0.01 };

/** What a motor's firmware decides: when to move, when to trip, and what to count. */
export class MotorController {
  readonly settings: Settings;
  readonly world: World;
  readonly drive: Drive;
  readonly counters = { totalCycles: 412, openCycles: 206, closeCycles: 206, lastOpDurationS: 28.4, totalRunS: 11_700 };
  /** Active faults by code, with when each was raised. */
  readonly faults = new Map<number, string>();
  /** Faults that come straight back when acknowledged. */
  readonly persistentFaults = new Set<number>();
  autoMode = false;
  lastAmbientC: number;
  statusHz: number;
  readonly delays: Delays;
  private clockSkew: { ms: number; offsetMin: number };
  private targetPct = 0;
  private overcurrentMs = 0;
  private steppedAtMs = 0;
  private scheduledMinute = '';
  private scheduleMoving = false;
  private startingTo: 'open' | 'close' | null = null;
  private readonly stepper: Alarm;
  private readonly starter: Alarm;
  private readonly coaster: Alarm;
  private readonly housekeeper: Alarm;

  /** @param changed called whenever a report may have changed */
  constructor(
    private readonly clock: Clock,
    options: ControllerOptions,
    private readonly changed: () => void,
  ) {
    this.settings = {
      name: 'Roof vent',
      travelTimeS: 30,
      maxOpenPct: 100,
      overcurrentMa: 4000,
      maxRunS: 60,
      lowBatteryPct: 10,
      setpointC: 24,
      hysteresisC: 2,
      enabled: false,
      openTime: '07:00',
      closeTime: '20:30',
      ...options.settings,
    };
    this.world = { ambientC: 23.4, batteryPct: 87, sunny: true, inputOpen: false, inputClose: false, ...options.world };

    this.drive = new Drive(options.positionPct ?? 0, options.mechanics ?? {}, seededRandom(options.seed ?? 1));
    this.statusHz = options.statusHz ?? 10;
    this.delays = { startMs: 0, reverseMs: 400, coastMs: 0, ...options.delays };
    this.lastAmbientC = this.world.ambientC ?? 20;
    this.clockSkew = { ms: 0, offsetMin: phoneTime(clock.wallMs()).offsetMin };
    this.stepper = new Alarm(clock, () => this.step());
    this.starter = new Alarm(clock, () => this.startingTo && this.go(this.startingTo, true));
    this.coaster = new Alarm(clock, () => this.endCoasting());
    this.housekeeper = new Alarm(clock, () => this.keepHouse());
    this.housekeeper.set(HOUSEKEEPING_MS);
  }

  get state(): Direction | 'stopped' | 'open' | 'closed' | 'fault' {
    const { direction, positionPct } = this.drive;
    if (direction) return direction;
    if (this.faults.size > 0) return 'fault';
    if (positionPct === 0) return 'closed';
    return positionPct === this.settings.maxOpenPct ? 'open' : 'stopped';
  }

  /** Moving, or waiting to start. */
  get isUnderWay(): boolean {
    return this.drive.direction !== null || this.startingTo !== null;
  }

  get time(): ZonedTime {
    return { epochMs: this.clock.wallMs() + this.clockSkew.ms, offsetMin: this.clockSkew.offsetMin };
  }

  set time({ epochMs, offsetMin }: ZonedTime) {
    this.clockSkew = { ms: epochMs - this.clock.wallMs(), offsetMin };
  }

  /** Why it will not move now, as a wire error. */
  get refusal(): string | null {
    if (this.faults.size > 0) return REFUSALS.fault;
    return Math.round(this.world.batteryPct) < this.settings.lowBatteryPct ? REFUSALS.lowBattery : null;
  }

  /** A person's Open, Close or Stop, which switches Auto off. */
  command(action: 'open' | 'close' | 'stop'): void {
    this.autoMode = this.scheduleMoving = false;
    if (action === 'stop') this.coastToRest();
    else this.go(action);
    this.changed();
  }

  restart(): void {
    this.autoMode = this.scheduleMoving = false;
    this.halt();
    this.changed();
  }

  changeWorld(changes: Partial<World>): void {
    Object.assign(this.world, changes);
    const { inputOpen, inputClose } = this.world;
    if (inputOpen !== inputClose && (changes.inputOpen || changes.inputClose)) this.go(inputOpen ? 'open' : 'close');
    this.review();
  }

  raiseFault(code: number, { persistent = false } = {}): void {
    if (persistent) this.persistentFaults.add(code);
    if (this.faults.has(code)) return;
    this.faults.set(code, toWireTime(this.time));
    this.halt();
    this.changed();
  }

  acknowledge(code: number): void {
    if (!this.faults.has(code) || this.persistentFaults.has(code) || this.causes().includes(code)) return;
    this.faults.delete(code);
  }

  /** Acts on the present settings and surroundings. */
  review(): void {
    const { settings, world } = this;
    this.lastAmbientC = world.ambientC ?? this.lastAmbientC;
    this.causes().forEach((code) => this.raiseFault(code));

    // The schedule wins for its minute and for the move that it starts.
    const minute = settings.enabled ? formatZoned(this.time, 'HH:mm') : '';
    const scheduled = minute === settings.openTime ? 'open' : minute === settings.closeTime ? 'close' : null;
    if (scheduled && minute !== this.scheduledMinute) {
      this.scheduleMoving = true;
      this.go(scheduled);
    }
    this.scheduledMinute = minute;
    this.scheduleMoving &&= this.isUnderWay;

    if (this.autoMode && !scheduled && !this.scheduleMoving && world.ambientC !== null) {
      const demand = demandAt(world.ambientC, bandOf(settings));
      if (demand !== 'hold') this.go(demand);
    }
    this.changed();
  }

  private causes(): number[] {
    const { ambientC, batteryPct, inputOpen, inputClose } = this.world;
    return [
      ambientC === null && FAULT_CODES.sensorFailed,
      batteryPct <= CRITICAL_BATTERY_PCT && FAULT_CODES.batteryCritical,
      inputOpen && inputClose && FAULT_CODES.bothInputs,
    ].filter((code) => code !== false);
  }

  private go(end: 'open' | 'close', hasWaited = false): void {
    const { drive } = this;
    const waiting = this.starter.isSet;
    this.startingTo = waiting ? end : null;
    if (this.refusal || waiting) return;

    const targetPct = end === 'open' ? this.settings.maxOpenPct : 0;
    const direction = targetPct > drive.positionPct ? 'opening' : 'closing';
    const { startMs, reverseMs, coastMs } = this.delays;
    const mustStopFirst = drive.direction !== null && (drive.direction !== direction || this.coaster.isSet);
    const mustWait = drive.direction === null && !hasWaited && startMs > 0;
    if (!mustStopFirst) this.targetPct = targetPct;

    if (targetPct === drive.positionPct) this.halt();
    else if (mustStopFirst || mustWait) {
      const delayMs = mustStopFirst ? coastMs + reverseMs : startMs;
      this.coastToRest();
      this.startingTo = end;
      this.starter.set(delayMs);
    } else if (!drive.direction) {
      this.overcurrentMs = 0;
      this.steppedAtMs = this.clock.now();
      drive.start(direction);
      this.stepper.set(this.stepMs);
    }
    this.changed();
  }

  private get stepMs(): number {
    return 1000 / (this.statusHz * Math.ceil(LEAST_STEP_HZ / this.statusHz));
  }

  private step(): void {
    this.advance();
    this.changed();
  }

  private advance(): void {
    const { drive, settings } = this;
    const ms = this.clock.now() - this.steppedAtMs;
    this.steppedAtMs += ms;
    // Aiming at a fixed beat keeps the rate true when timers fire late.
    this.stepper.set(this.stepMs - ((drive.runMs + ms + 0.001) % this.stepMs) + 0.001);

    const limitPct = Math.max(settings.maxOpenPct, drive.positionPct);
    const arrived = drive.advance(ms, settings.travelTimeS, Math.min(this.targetPct, limitPct));
    const over = drive.watchesCurrent && drive.currentMa > settings.overcurrentMa;
    const tripped = over && this.overcurrentMs >= OVERCURRENT_GRACE_MS;
    this.overcurrentMs = over ? this.overcurrentMs + ms : 0;

    if (arrived) this.endRun();
    else if (tripped) this.raiseFault(FAULT_CODES.overcurrent);
    else if (drive.runMs > settings.maxRunS * 1000) this.raiseFault(FAULT_CODES.runTooLong);
  }

  private coastToRest(): void {
    const { drive, delays, coaster } = this;
    this.cancelStart();
    if (!drive.direction || delays.coastMs === 0) this.endRun();
    else if (!coaster.isSet) {
      drive.coast(drive.runMs + this.clock.now() - this.steppedAtMs, delays.coastMs);
      coaster.set(delays.coastMs);
    }
  }

  private endCoasting(): void {
    this.advance();
    this.endRun();
    this.changed();
  }

  private halt(): void {
    this.cancelStart();
    this.endRun();
  }

  private cancelStart(): void {
    this.starter.clear();
    this.startingTo = null;
  }

  private endRun(): void {
    const { drive, counters } = this;
    this.stepper.clear();
    this.coaster.clear();
    if (!drive.direction) return;
    counters.totalCycles++;
    counters[drive.direction === 'opening' ? 'openCycles' : 'closeCycles']++;
    counters.lastOpDurationS = Math.round(drive.runMs / 100) / 10;
    counters.totalRunS += Math.round(drive.runMs / 1000);
    drive.halt();
  }

  private keepHouse(): void {
    const { world, drive } = this;
    const rate = (world.sunny ? BATTERY_PCT_PER_S.charging : 0) + (drive.direction ? BATTERY_PCT_PER_S.running : 0);
    world.batteryPct = Math.min(100, Math.max(0, world.batteryPct + (rate * HOUSEKEEPING_MS) / 1000));
    this.housekeeper.set(HOUSEKEEPING_MS);
    this.review();
  }
}
