/** The shapes of the wire's messages, both ways. Their keys and words are in the profile. */
import {
  CHARGING_WORDS,
  COMMAND_WORDS,
  KEYS,
  REFUSALS,
  STATE_WORDS,
  type Channel,
  type ReadingChannel,
} from '../profile';
import type { Config, Counters, Decoded, Environment, Fault, Reply, Reports, Schedule, Status } from './messages';
import type { Request } from './requests';
import { SETTINGS, settingsIn, type SettingGroup, type SettingIn, type SettingName, type Settings } from './settings';
import {
  hasAnyField,
  isJsonObject,
  readFields,
  readValue,
  withWireKeys,
  type Fields,
  type Json,
  type Keyed,
} from './wire/fields';
import { parseJson } from './wire/json';
import {
  dateAndTime,
  numberIn,
  oneOf,
  onOrOff,
  percentage,
  text,
  timeOfDay,
  unsignedCurrent,
  wholeNumberFrom,
} from './wire/values';
import { toWireTime } from './zonedTime';

const duration = numberIn(0, Number.MAX_SAFE_INTEGER, 's');
const count = wholeNumberFrom(0);

/** Where a usual spelling is also the profile's word for something else, the profile wins, since it comes last. */
const wordFrom = <Meaning extends string>(
  words: Record<Meaning, string>,
  alsoRead: [NoInfer<Meaning>, ...string[]][],
  otherwise: string,
) => oneOf([...alsoRead, ...(Object.entries(words) as [Meaning, string][])], otherwise);

const motorState = wordFrom(
  STATE_WORDS,
  [
    ['stopped', 'stop', 'halted'],
    ['open', 'opened'],
    ['closed', 'shut'],
    ['fault', 'faulted', 'error'],
  ],
  'is not a state that this app knows',
);

const charging = wordFrom(
  CHARGING_WORDS,
  [
    ['charging', 'true'],
    ['idle', 'not charging', 'discharging', 'false'],
    ['full', 'charged'],
  ],
  'is not a charging state',
);

function schemaOf(name: SettingName) {
  const setting = SETTINGS[name];
  if (setting.kind === 'number') return numberIn(setting.plausible.min, setting.plausible.max, setting.unit);
  return { text, switch: onOrOff, timeOfDay }[setting.kind];
}

function settingFields<Group extends SettingGroup>(group: Group) {
  const fieldOf = (name: SettingName) => ({
    label: SETTINGS[name].label,
    schema: schemaOf(name),
    isOptional: group !== 'schedule',
  });
  const fields = Object.fromEntries(settingsIn(group).map((name) => [name, fieldOf(name)]));
  return fields as Fields<Pick<Settings, SettingIn<Group>>>;
}

const STATUS: Fields<Omit<Status, 'inputOpen' | 'inputClose'>> = {
  state: { label: 'State', schema: motorState },
  positionPct: { label: 'Position', schema: percentage },
  autoMode: { label: 'Auto', schema: onOrOff },
  currentMa: { label: 'Current', schema: unsignedCurrent },
};
const WIRED_INPUT = { label: 'Wired input', schema: onOrOff };

const ENVIRONMENT: Fields<Environment> = {
  ...settingFields('thermostat'),
  ambientTempC: { label: 'Temperature', schema: numberIn(-60, 100, '°C') },
  batteryPct: { label: 'Battery', schema: percentage },
  charging: { label: 'Charging', schema: charging },
};

const FAULT: Fields<Fault> = {
  code: { label: 'Fault code', schema: wholeNumberFrom(Number.MIN_SAFE_INTEGER) },
  raisedAt: { label: 'Time raised', schema: dateAndTime },
  acknowledged: { label: 'Acknowledged', schema: onOrOff },
};

const COUNTERS: Fields<Counters> = {
  totalCycles: { label: 'Total cycles', schema: count },
  openCycles: { label: 'Open cycles', schema: count },
  closeCycles: { label: 'Close cycles', schema: count },
  lastOpDurationS: { label: 'Last operation', schema: duration },
  totalRunS: { label: 'Total run time', schema: duration },
};

const CONFIG: Fields<Config> = {
  ...settingFields('config'),
  deviceClock: { label: 'Clock', schema: dateAndTime, isOptional: true },
};

const SCHEDULE: Fields<Schedule> = settingFields('schedule');

function readStatus(json: unknown, unread: string[]): Status | null {
  if (!isJsonObject(json) || !(KEYS.state in json && KEYS.positionPct in json)) return null;
  const values = readFields(json, STATUS, unread);
  const wired = json[KEYS.inputs];
  const inputs: unknown[] = Array.isArray(wired) ? wired : [];
  return {
    ...values,
    state: values.state ?? 'unknown',
    inputOpen: readValue(inputs[0], WIRED_INPUT, unread),
    inputClose: readValue(inputs[1], WIRED_INPUT, unread),
  };
}

type FaultEntry = Omit<Fault, 'code'> & { code: number | null };

const hasCode = (entry: FaultEntry): entry is Fault => entry.code !== null;

/** An entry is an object, or only its code. */
function readFault(entry: unknown, unread: string[]): FaultEntry {
  const fault = readFields(isJsonObject(entry) ? entry : { [KEYS.code]: entry }, FAULT, unread);
  return { ...fault, acknowledged: fault.acknowledged ?? false };
}

function readFaults(json: unknown, unread: string[]): Reports['faults'] | null {
  const isLoneEntry = isJsonObject(json) && KEYS.code in json;
  const list = isLoneEntry ? [json] : isJsonObject(json) ? json[KEYS.faults] : json;
  if (!Array.isArray(list)) return null;
  const all = list.map((entry) => readFault(entry, unread));
  const entries = all.filter(hasCode);
  const unreadable = all.filter((entry) => entry.code === null && !entry.acknowledged).length;
  return { entries, complete: !isLoneEntry && entries.length === list.length, ...(unreadable > 0 && { unreadable }) };
}

const readerOf =
  <T extends Keyed<T>>(fields: Fields<T>) =>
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

const ACCEPTED = { label: KEYS.accepted, schema: onOrOff };
const ERROR_WORD = { label: KEYS.error, schema: text };
const refusalReason = wordFrom(REFUSALS, [], 'is unknown');

function readReply(json: unknown): Reply | null {
  if (!isJsonObject(json)) return null;
  const accepted = readValue(json[KEYS.accepted], ACCEPTED, []);
  if (accepted !== false) return accepted && { refusal: null };
  const said = readValue(json[KEYS.error], ERROR_WORD, []);
  return { refusal: { said, reason: readValue(said, { label: KEYS.error, schema: refusalReason }, []) } };
}

/** A reply is a reply on whichever channel it comes. A report with a reply's keys in it is still only a report. */
export function decode<C extends ReadingChannel>(channel: C | 'command', json: unknown): Decoded<Reports[C]> {
  const unread: string[] = [];
  const report = channel === 'command' ? null : READERS[channel](json, unread);
  if (report) return { kind: 'report', report, unread };
  const reply = readReply(json);
  if (reply) return { kind: 'reply', reply };
  const needs = {
    command: `a true or false “${KEYS.accepted}”`,
    status: `“${KEYS.state}” or “${KEYS.positionPct}”`,
    faults: 'a list',
  }[channel as string];
  return { kind: 'damaged', cause: `it lacks ${needs ?? 'every key that it should have'}` };
}

/** The faults that are whole in the start of a list. */
export function decodeFaultsSoFar(start: string): Fault[] {
  const hasObjects = /\[\s*\{/.test(start);
  const entries = start.match(hasObjects ? /\{[^{}]*\}/g : /\d+(?=\s*,)/g) ?? [];
  return entries.map((entry) => readFault(parseJson(entry), [])).filter(hasCode);
}

function toWire(request: Request): [Channel, Json] {
  switch (request.kind) {
    case 'config':
      return ['config', withWireKeys(request.changes)];
    case 'schedule':
      return ['schedule', withWireKeys(request.schedule)];
    case 'thermostat':
      return ['command', withWireKeys({ command: COMMAND_WORDS.thermostat, ...request.changes })];
    case 'acknowledge':
      return ['command', withWireKeys({ command: COMMAND_WORDS.acknowledge, code: request.code })];
    case 'setClock':
      return ['command', withWireKeys({ command: COMMAND_WORDS.setClock, deviceClock: toWireTime(request.time) })];
    default:
      return ['command', withWireKeys({ command: COMMAND_WORDS[request.kind] })];
  }
}

/** A firmware refuses keys that it does not know, so a message holds nothing but its request. */
export function encode(request: Request): { channel: Channel; text: string } {
  const [channel, json] = toWire(request);
  return { channel, text: JSON.stringify(json) };
}
