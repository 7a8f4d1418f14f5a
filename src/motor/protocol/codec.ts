/** Every key, word and shape of the wire, both ways. With profile.ts, it is all that another firmware changes. */
import type { Config, Counters, Decoded, Environment, Fault, Reply, Reports, Schedule, Status } from './messages';
import { REFUSALS, type Channel, type ReadingChannel, type RefusalReason } from '../profile';
import type { MotionCommand, Request } from './requests';
import { hasAnyField, isJsonObject, readFields, readValue, writeFields, type Fields, type Json } from './wire/fields';
import { parseJson } from './wire/json';
import { dateAndTime, numberIn, oneOf, onOrOff, text, timeOfDay, wholeNumberFrom } from './wire/values';
import { toWireTime } from './zonedTime';

const percent = numberIn(0, 100, '%');
const temperature = numberIn(-60, 100, '°C');
const duration = numberIn(0, Number.MAX_SAFE_INTEGER, 's');
const runTime = numberIn(1, 86_400, 's');
const count = wholeNumberFrom(0);

const motorState = oneOf(
  [
    ['opening', 'opening'],
    ['closing', 'closing'],
    ['stopped', 'stopped', 'stop', 'halted'],
    ['open', 'open', 'opened'],
    ['closed', 'closed', 'shut'],
    ['fault', 'fault', 'faulted', 'error'],
  ],
  'is not a state that this app knows',
);

const charging = oneOf(
  [
    ['charging', 'charging', 'true'],
    ['idle', 'idle', 'not charging', 'discharging', 'false'],
    ['full', 'full', 'charged'],
  ],
  'is not a charging state',
);

const STATUS: Fields<Omit<Status, 'inputOpen' | 'inputClose'>> = {
  state: { key: 'st', label: 'State', schema: motorState },
  positionPct: { key: 'pos', label: 'Position', schema: percent },
  autoMode: { key: 'auto', label: 'Auto', schema: onOrOff },
  currentMa: { key: 'mA', label: 'Current', schema: numberIn(0, 100_000, 'mA') },
};
const WIRED_INPUT = { label: 'Wired input', schema: onOrOff };

const ENVIRONMENT: Fields<Environment> = {
  ambientTempC: { key: 'ambientTempC', label: 'Temperature', schema: temperature },
  setpointC: { key: 'setpointC', label: 'Setpoint', schema: temperature, isSetting: true },
  hysteresisC: { key: 'hysteresisC', label: 'Hysteresis', schema: numberIn(0.01, 50, '°C'), isSetting: true },
  batteryPct: { key: 'batteryPct', label: 'Battery', schema: percent },
  charging: { key: 'charging', label: 'Charging', schema: charging },
};

const FAULT: Fields<Fault> = {
  code: { key: 'code', label: 'Fault code', schema: wholeNumberFrom(Number.MIN_SAFE_INTEGER) },
  raisedAt: { key: 'raisedAt', label: 'Time raised', schema: dateAndTime },
  acknowledged: { key: 'acknowledged', label: 'Acknowledged', schema: onOrOff },
};

const COUNTERS: Fields<Counters> = {
  totalCycles: { key: 'totalCycles', label: 'Total cycles', schema: count },
  openCycles: { key: 'openCycles', label: 'Open cycles', schema: count },
  closeCycles: { key: 'closeCycles', label: 'Close cycles', schema: count },
  lastOpDurationS: { key: 'lastOpDurationS', label: 'Last operation', schema: duration },
  totalRunS: { key: 'totalRunS', label: 'Total run time', schema: duration },
};

const CONFIG: Fields<Config> = {
  name: { key: 'name', label: 'Device name', schema: text, isSetting: true },
  deviceClock: { key: 'deviceClock', label: 'Clock', schema: dateAndTime, isSetting: true },
  travelTimeS: { key: 'travelTimeS', label: 'Travel time', schema: runTime, isSetting: true },
  maxOpenPct: { key: 'maxOpenPct', label: 'Maximum opening', schema: numberIn(1, 100, '%'), isSetting: true },
  overcurrentMa: { key: 'overcurrentMa', label: 'Overcurrent', schema: numberIn(1, 100_000, 'mA'), isSetting: true },
  maxRunS: { key: 'maxRunS', label: 'Maximum run duration', schema: runTime, isSetting: true },
  lowBatteryPct: { key: 'lowBatteryPct', label: 'Low-battery threshold', schema: percent, isSetting: true },
};

const SCHEDULE: Fields<Schedule> = {
  enabled: { key: 'enabled', label: 'Schedule switch', schema: onOrOff },
  openTime: { key: 'openTime', label: 'Opening time', schema: timeOfDay },
  closeTime: { key: 'closeTime', label: 'Closing time', schema: timeOfDay },
};

function readStatus(json: unknown, unread: string[]): Status | null {
  if (!isJsonObject(json) || !(STATUS.state.key in json && STATUS.positionPct.key in json)) return null;
  const values = readFields(json, STATUS, unread);
  const inputs: unknown[] = Array.isArray(json.in) ? json.in : [];
  return {
    ...values,
    state: values.state ?? 'unknown',
    inputOpen: readValue(inputs[0], WIRED_INPUT, unread),
    inputClose: readValue(inputs[1], WIRED_INPUT, unread),
  };
}

/** An entry is an object, or only its code. */
function readFault(entry: unknown, unread: string[]): Fault | null {
  const fault = readFields(isJsonObject(entry) ? entry : { [FAULT.code.key]: entry }, FAULT, unread);
  return fault.code === null ? null : { ...fault, acknowledged: fault.acknowledged ?? false };
}

function readFaults(json: unknown, unread: string[]): Reports['faults'] | null {
  const isLoneEntry = isJsonObject(json) && FAULT.code.key in json;
  const list = isLoneEntry ? [json] : isJsonObject(json) ? json.faults : json;
  if (!Array.isArray(list)) return null;
  const entries = list.flatMap((entry) => readFault(entry, unread) ?? []);
  return { entries, complete: !isLoneEntry && entries.length === list.length };
}

const readerOf =
  <T>(fields: Fields<T>) =>
  (json: unknown, unread: string[]) =>
    isJsonObject(json) && hasAnyField(json, fields) ? readFields(json, fields, unread) : null;

const READERS: { [C in ReadingChannel]: (json: unknown, unread: string[]) => Reports[C] | null } = {
  status: readStatus,
  environment: readerOf(ENVIRONMENT),
  faults: readFaults,
  counters: readerOf(COUNTERS),
  config: readerOf(CONFIG),
  schedule: readerOf(SCHEDULE),
};

const ACCEPTED = { label: 'ok', schema: onOrOff };
const ERROR_WORD = { label: 'err', schema: text };
const refusalReason = oneOf(Object.entries(REFUSALS) as [RefusalReason, string][], 'is unknown');

function readReply(json: unknown): Reply | null {
  if (!isJsonObject(json)) return null;
  const accepted = readValue(json.ok, ACCEPTED, []);
  if (accepted !== false) return accepted && { refusal: null };
  const said = readValue(json.err, ERROR_WORD, []);
  return { refusal: { said, reason: readValue(said, { label: 'err', schema: refusalReason }, []) } };
}

/** A reply is a reply on whichever channel it comes. A report with a reply's keys in it is still only a report. */
export function decode<C extends ReadingChannel>(channel: C | 'command', json: unknown): Decoded<Reports[C]> {
  const unread: string[] = [];
  const report = channel === 'command' ? null : READERS[channel](json, unread);
  if (report) return { kind: 'report', report, unread };
  const reply = readReply(json);
  if (reply) return { kind: 'reply', reply };
  const needs = { command: 'a true or false “ok”', status: '“st” or “pos”', faults: 'a list' }[channel as string];
  return { kind: 'damaged', cause: `it lacks ${needs ?? 'every key that it should have'}` };
}

/** The faults that are whole in the start of a list. */
export function decodeFaultsSoFar(start: string): Fault[] {
  const hasObjects = /\[\s*\{/.test(start);
  const entries = start.match(hasObjects ? /\{[^{}]*\}/g : /\d+(?=\s*,)/g) ?? [];
  return entries.flatMap((entry) => readFault(parseJson(entry), []) ?? []);
}

const COMMAND_WORDS: Record<MotionCommand, string> = {
  open: 'open',
  close: 'close',
  stop: 'stop',
  autoOn: 'autoOn',
  autoOff: 'autoOff',
};

function toWire(request: Request): [Channel, Json] {
  switch (request.kind) {
    case 'acknowledge':
      return ['command', { cmd: 'ackFault', [FAULT.code.key]: request.code }];
    case 'setClock':
      return ['command', { cmd: 'setClock', [CONFIG.deviceClock.key]: toWireTime(request.time) }];
    case 'thermostat':
      return ['command', { cmd: 'write', ...writeFields<Environment>(request.changes, ENVIRONMENT) }];
    case 'config':
      return ['config', writeFields<Config>(request.changes, CONFIG)];
    case 'schedule':
      return ['schedule', writeFields<Schedule>(request.schedule, SCHEDULE)];
    default:
      return ['command', { cmd: COMMAND_WORDS[request.kind] }];
  }
}

/** A firmware refuses keys that it does not know, so a message holds nothing but its request. */
export function encode(request: Request): { channel: Channel; text: string } {
  const [channel, json] = toWire(request);
  return { channel, text: JSON.stringify(json) };
}
