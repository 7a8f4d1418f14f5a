/** The simulated motor's side of the wire contract: what it reports, and how it answers. */
import { CHARGING_WORDS, COMMAND_WORDS, KEYS, REFUSALS, STATE_WORDS, type ReadingChannel } from '../motor/profile';
import { SETTINGS, settingsIn, type SettingName } from '../motor/protocol/settings';
import { withWireKeys, type Json } from '../motor/protocol/wire/fields';
import { parseZonedTime, toWireTime } from '../motor/protocol/zonedTime';
import { runTimeFits, scheduleError, within } from '../motor/rules/limits';
import { readName } from '../motor/rules/typedValues';
import type { MotorController } from './MotorController';

export type WritableChannel = keyof typeof FIELDS;

const FIELDS = { command: settingsIn('thermostat'), config: settingsIn('config'), schedule: settingsIn('schedule') };

const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d$/;

const pick = (motor: MotorController, channel: keyof typeof FIELDS) =>
  Object.fromEntries(FIELDS[channel].map((key) => [key, motor.settings[key]]));

const nameFor = (words: Record<string, string>, word: unknown) =>
  Object.keys(words).find((name) => words[name] === word);

export const reportOf = (motor: MotorController, channel: ReadingChannel) => withWireKeys(valuesOf(motor, channel));

function valuesOf(motor: MotorController, channel: ReadingChannel): Json {
  const { drive, world } = motor;
  switch (channel) {
    case 'status':
      return {
        state: STATE_WORDS[motor.state],
        positionPct: drive.reportedPct,
        autoMode: motor.autoMode,
        currentMa: drive.currentMa,
        inputs: [Number(world.inputOpen), Number(world.inputClose)],
      };
    case 'environment':
      return {
        ambientTempC: Math.round(motor.lastAmbientC * 10) / 10,
        ...pick(motor, 'command'),
        batteryPct: Math.round(world.batteryPct),
        charging: CHARGING_WORDS[world.batteryPct >= 99.5 ? 'full' : world.sunny ? 'charging' : 'idle'],
      };
    case 'faults':
      return {
        faults: [...motor.faults].map(([code, raisedAt]) => withWireKeys({ code, raisedAt, acknowledged: false })),
      };
    case 'counters':
      return motor.counters;
    case 'config':
      return { ...pick(motor, 'config'), deviceClock: toWireTime(motor.time) };
    case 'schedule':
      return pick(motor, 'schedule');
  }
}

function isAllowed(name: SettingName, value: unknown): boolean {
  const setting = SETTINGS[name];
  if (setting.kind === 'number') return typeof value === 'number' && within(value, setting);
  if (setting.kind === 'switch') return typeof value === 'boolean';
  return typeof value === 'string' && (setting.kind === 'text' ? !readName(value).error : TIME_OF_DAY.test(value));
}

function writeSettings(motor: MotorController, channel: WritableChannel, message: Json): string | null {
  const names = FIELDS[channel].filter((name) => KEYS[name] in message);
  if (names.length < Object.keys(message).length) return REFUSALS.unsupported;
  const fields = Object.fromEntries(names.map((name) => [name, message[KEYS[name]]]));
  const after = { ...motor.settings, ...fields };
  const valid = names.every((name) => isAllowed(name, fields[name]));
  if (!valid || !runTimeFits(after) || scheduleError(after.openTime, after.closeTime)) return REFUSALS.range;
  Object.assign(motor.settings, fields);
  return null;
}

/** Carries out a message, whole or not at all. @returns the wire error, or null if it was accepted */
export function obey(motor: MotorController, channel: WritableChannel, message: Json): string | null {
  if (channel !== 'command') return writeSettings(motor, channel, message);
  const { [KEYS.command]: word, ...fields } = message;
  const cmd = nameFor(COMMAND_WORDS, word);
  if (cmd === 'thermostat') return writeSettings(motor, channel, fields);

  const argument = cmd === 'acknowledge' ? KEYS.code : cmd === 'setClock' ? KEYS.deviceClock : null;
  if (Object.keys(fields).some((key) => key !== argument)) return REFUSALS.unsupported;
  switch (cmd) {
    case 'open':
    case 'close':
    case 'stop':
      if (cmd !== 'stop' && motor.refusal) return motor.refusal;
      motor.command(cmd);
      return null;
    case 'autoOn':
    case 'autoOff':
      motor.autoMode = cmd === 'autoOn';
      return null;
    case 'acknowledge':
      motor.acknowledge(Number(fields[KEYS.code]));
      return null;
    case 'setClock': {
      const time = parseZonedTime(String(fields[KEYS.deviceClock]));
      if (time) motor.time = time;
      return time ? null : REFUSALS.range;
    }
    default:
      return REFUSALS.unsupported;
  }
}
