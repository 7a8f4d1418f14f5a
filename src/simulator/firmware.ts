/** The simulated motor's side of the wire contract: what it reports, and how it answers. */
import { CONFIG_FIELDS } from '../motor/rules/configRules';
import { LIMITS, runTimeFits, scheduleError, within } from '../motor/rules/limits';
import { REFUSALS, type Channel } from '../motor/profile';
import { readName } from '../motor/rules/typedValues';
import { parseZonedTime, toWireTime } from '../motor/protocol/zonedTime';
import type { MotorController } from './MotorController';

export type WritableChannel = keyof typeof FIELDS;

type Json = Record<string, unknown>;

const FIELDS = {
  command: ['setpointC', 'hysteresisC'],
  config: CONFIG_FIELDS,
  schedule: ['enabled', 'openTime', 'closeTime'],
} as const;

const pick = (motor: MotorController, channel: keyof typeof FIELDS) =>
  Object.fromEntries(FIELDS[channel].map((key) => [key, motor.settings[key]]));

export function reportOf(motor: MotorController, channel: Exclude<Channel, 'command'>): Json {
  const { drive, world } = motor;
  switch (channel) {
    case 'status':
      return {
        st: motor.state,
        pos: drive.reportedPct,
        auto: motor.autoMode,
        mA: drive.currentMa,
        in: [Number(world.inputOpen), Number(world.inputClose)],
      };
    case 'environment':
      return {
        ambientTempC: Math.round(motor.lastAmbientC * 10) / 10,
        ...pick(motor, 'command'),
        batteryPct: Math.round(world.batteryPct),
        charging: world.batteryPct >= 99.5 ? 'full' : world.sunny ? 'charging' : 'idle',
      };
    case 'faults':
      return { faults: [...motor.faults].map(([code, raisedAt]) => ({ code, raisedAt, acknowledged: false })) };
    case 'counters':
      return motor.counters;
    case 'config':
      return { ...pick(motor, 'config'), deviceClock: toWireTime(motor.time) };
    case 'schedule':
      return pick(motor, 'schedule');
  }
}

function isAllowed(key: string, value: unknown): boolean {
  if (key in LIMITS) return typeof value === 'number' && within(value, LIMITS[key as keyof typeof LIMITS]);
  if (key === 'enabled') return typeof value === 'boolean';
  return typeof value === 'string' && (key === 'name' ? !readName(value).error : /^\d\d:\d\d$/.test(value));
}

function writeSettings(motor: MotorController, channel: WritableChannel, fields: Json): string | null {
  const known: readonly string[] = FIELDS[channel];
  if (Object.keys(fields).some((key) => !known.includes(key))) return REFUSALS.unsupported;
  const after = { ...motor.settings, ...fields };
  const valid = Object.entries(fields).every(([key, value]) => isAllowed(key, value));
  if (!valid || !runTimeFits(after) || scheduleError(after.openTime, after.closeTime)) return REFUSALS.range;
  Object.assign(motor.settings, fields);
  return null;
}

/** Carries out a message, whole or not at all. @returns the wire error, or null if it was accepted */
export function obey(motor: MotorController, channel: WritableChannel, message: Json): string | null {
  if (channel !== 'command') return writeSettings(motor, channel, message);
  const { cmd, ...fields } = message;
  if (cmd === 'write') return writeSettings(motor, channel, fields);

  const argument = cmd === 'ackFault' ? 'code' : cmd === 'setClock' ? 'deviceClock' : null;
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
    case 'ackFault':
      motor.acknowledge(Number(fields.code));
      return null;
    case 'setClock': {
      const time = parseZonedTime(String(fields.deviceClock));
      if (time) motor.time = time;
      return time ? null : REFUSALS.range;
    }
    default:
      return REFUSALS.unsupported;
  }
}
