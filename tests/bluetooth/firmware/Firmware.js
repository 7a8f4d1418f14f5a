/**
 * A motor's firmware as a maker might write it from the spec and docs/protocol.md. It imports nothing of the app's or
 * the simulator's, so that it cannot share their mistakes. A variant changes its options or wraps its methods.
 */
import { Mechanism } from './Mechanism';
import { Wire } from './Wire';

export const RANGES = {
  travelTimeS: [5, 300, 1],
  maxOpenPct: [10, 100, 1],
  overcurrentMa: [500, 10_000, 1],
  maxRunS: [5, 600, 1],
  lowBatteryPct: [5, 50, 1],
  setpointC: [-10, 50, 0.5],
  hysteresisC: [0.5, 10, 0.5],
};
const FIELDS = {
  config: ['name', 'travelTimeS', 'maxOpenPct', 'overcurrentMa', 'maxRunS', 'lowBatteryPct'],
  thermostat: ['setpointC', 'hysteresisC'],
  schedule: ['enabled', 'openTime', 'closeTime'],
};
const SETTINGS = {
  ...{ name: 'Barn door', travelTimeS: 10, maxOpenPct: 100, overcurrentMa: 3_500, maxRunS: 590, lowBatteryPct: 15 },
  ...{ setpointC: 21, hysteresisC: 3, enabled: false, openTime: '06:30', closeTime: '21:15' },
};
const OPTIONS = {
  startPct: 0,
  auto: false,
  ambientC: 21.3,
  batteryPct: 40,
  runningMa: 1_800,
  statusMs: 400,
  /** How often it looks at the temperature and the clock. */
  loopMs: 1_000,
  startMs: 0,
  reverseMs: 500,
  coastMs: 0,
  /** How many times its travel time a full run really takes. */
  slowness: 1,
  replyMs: 0,
  storeMs: 0,
  /** A channel, or null for no replies. */
  repliesOn: 'command',
  reportsOnSubscription: true,
  refusesWithAttError: false,
};

const pick = (values, keys) => Object.fromEntries(keys.filter((key) => key in values).map((key) => [key, values[key]]));

export class Firmware extends Wire {
  counts = { totalCycles: 80, openCycles: 40, closeCycles: 40, lastOpDurationS: 77.7, totalRunS: 900 };
  faultList = [];
  inputs = [0, 0];
  offsetMin = 60;
  clockErrorMs = 0;
  lastMinute = null;
  /** The schedule wins over the temperature for the run that it starts. */
  isScheduledRun = false;

  constructor(clock, { settings, ...options } = {}) {
    super();
    Object.assign(this, OPTIONS, options, { clock, settings: { ...SETTINGS, ...settings } });
    this.mechanism = new Mechanism(this);
    const loop = () => {
      clock.after(this.loopMs, loop);
      this.followSchedule();
      this.followTemperature();
    };
    clock.after(this.loopMs, loop);
  }

  get limitPct() {
    return this.settings.maxOpenPct ?? 100;
  }

  status() {
    const { direction, positionPct } = this.mechanism;
    const pos = Math.round(positionPct);
    const atRest = positionPct === 0 ? 'closed' : positionPct >= this.limitPct ? 'open' : 'stopped';
    const st = direction ?? (this.hasFault() ? 'fault' : atRest);
    return { st, pos, auto: this.auto, mA: direction ? this.runningMa : 0, in: this.inputs };
  }

  environment() {
    const { ambientC, batteryPct, settings } = this;
    return { ambientTempC: ambientC, ...pick(settings, FIELDS.thermostat), batteryPct, charging: 'idle' };
  }

  faults() {
    return { faults: this.faultList };
  }

  counters() {
    return this.counts;
  }

  config() {
    return { ...pick(this.settings, FIELDS.config), deviceClock: this.time() };
  }

  schedule() {
    return pick(this.settings, FIELDS.schedule);
  }

  time() {
    const local = new Date(this.clock.wallMs() + this.clockErrorMs + this.offsetMin * 60_000).toISOString();
    const offset = new Date(Math.abs(this.offsetMin) * 60_000).toISOString().slice(11, 16);
    return `${local.slice(0, 19)}${this.offsetMin < 0 ? '-' : '+'}${offset}`;
  }

  /** @returns an error word, or nothing if the message is accepted */
  obey(channel, { cmd, ...fields }) {
    if (channel !== 'command') return this.save(channel, fields);
    if (cmd === 'open' || cmd === 'close' || cmd === 'stop') return this.manual(cmd);
    if (cmd === 'autoOn' || cmd === 'autoOff') return this.setAuto(cmd === 'autoOn');
    if (cmd === 'write') return this.save('thermostat', fields);
    if (cmd === 'setClock') return this.setClock(fields.deviceClock);
    return cmd === 'ackFault' ? this.acknowledge(fields.code) : 'UNSUPPORTED';
  }

  manual(cmd) {
    this.endAuto(cmd);
    this.isScheduledRun = false;
    return cmd === 'stop' ? this.stop() : this.go(cmd);
  }

  endAuto() {
    this.auto = false;
  }

  setAuto(isOn) {
    this.auto = isOn;
  }

  stop() {
    this.mechanism.stop();
  }

  go(end) {
    return this.block() ?? this.mechanism.runTo(this.targetOf(end));
  }

  targetOf(end) {
    return end === 'open' ? this.limitPct : 0;
  }

  block() {
    if (this.hasFault()) return 'FAULT';
    return this.batteryPct < this.settings.lowBatteryPct ? 'LOW_BATT' : null;
  }

  save(group, fields) {
    const err = this.validate(group, fields);
    if (err) return err;
    if (this.storeMs === 0) return this.store(fields);
    this.clock.after(this.storeMs, () => {
      this.store(fields);
      this.reportChanges();
    });
    return undefined;
  }

  validate(group, fields) {
    if (!Object.keys(fields).every((key) => FIELDS[group].includes(key) && key in this.settings)) return 'UNSUPPORTED';
    const { travelTimeS, maxRunS, openTime, closeTime } = { ...this.settings, ...fields };
    const areValid = Object.entries(fields).every(([key, value]) => this.isValid(key, value));
    return areValid && !(maxRunS < travelTimeS) && openTime !== closeTime ? null : 'RANGE';
  }

  isValid(key, value) {
    if (key === 'name') return /^[ -~]{1,20}$/.test(value);
    if (key === 'enabled') return typeof value === 'boolean';
    if (key === 'openTime' || key === 'closeTime') return /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
    const [min, max, step] = RANGES[key];
    return value >= min && value <= max && value % step === 0;
  }

  store(fields) {
    Object.assign(this.settings, fields);
  }

  setClock(text) {
    const [, sign, hours, minutes] = text.match(/([+-])(\d\d):(\d\d)$/);
    this.offsetMin = Number(`${sign}1`) * (hours * 60 + Number(minutes));
    this.clockErrorMs = Date.parse(text) - this.clock.wallMs();
  }

  hasFault() {
    return this.faultList.some(({ acknowledged }) => !acknowledged);
  }

  raise(code) {
    this.mechanism.halt();
    this.faultList = [...this.faultList, { code, raisedAt: this.time(), acknowledged: false }];
    this.reportChanges();
  }

  acknowledge(code) {
    this.faultList = this.faultList.filter((fault) => fault.code !== code);
    this.report('faults');
  }

  /** Called at each step of a run. */
  watchCurrent(runMs) {
    if (runMs > 500 && this.runningMa > this.settings.overcurrentMa) this.raise(12);
  }

  count(direction, runMs) {
    const { counts } = this;
    counts.totalCycles++;
    counts[direction === 'opening' ? 'openCycles' : 'closeCycles']++;
    counts.lastOpDurationS = Math.round(runMs / 100) / 10;
    counts.totalRunS += Math.round(runMs / 1000);
  }

  demand({ setpointC, hysteresisC = 2 }) {
    if (this.ambientC >= setpointC + hysteresisC / 2) return 'open';
    return this.ambientC <= setpointC - hysteresisC / 2 ? 'close' : null;
  }

  followTemperature() {
    this.isScheduledRun &&= this.mechanism.isUnderWay;
    const end = this.auto && !this.isScheduledRun && this.demand(this.settings);
    if (end) this.go(end);
  }

  /** The end that the schedule asks for in this minute. */
  scheduled(minute, { enabled, openTime, closeTime }) {
    if (!enabled) return null;
    return minute === openTime ? 'open' : minute === closeTime ? 'close' : null;
  }

  followSchedule() {
    const minute = this.time().slice(11, 16);
    const end = minute !== this.lastMinute && this.scheduled(minute, this.settings);
    this.lastMinute = minute;
    if (!end) return;
    this.isScheduledRun = true;
    this.go(end);
  }
}
