/**
 * Everything that belongs to one maker's firmware: UUIDs, keys, words and fault codes. The app, the simulator and the
 * firmware check all follow this file. Most values are placeholders until the maker puts in the real ones, as
 * docs/your-motor.md describes.
 */
import { typedUuid } from './protocol/uuid';

/** In either case, and with 16, 32 or 128 bits. */
const UUIDS = {
  service: '7c3e0001-5b1d-4e8a-9f26-d04a6b91c3f5',
  command: '7c3e0002-5b1d-4e8a-9f26-d04a6b91c3f5',
  status: '7c3e0003-5b1d-4e8a-9f26-d04a6b91c3f5',
  environment: '7c3e0004-5b1d-4e8a-9f26-d04a6b91c3f5',
  faults: '7c3e0005-5b1d-4e8a-9f26-d04a6b91c3f5',
  counters: '7c3e0006-5b1d-4e8a-9f26-d04a6b91c3f5',
  config: '7c3e0007-5b1d-4e8a-9f26-d04a6b91c3f5',
  schedule: '7c3e0008-5b1d-4e8a-9f26-d04a6b91c3f5',
};

/** The JSON keys. On the left is the app's name for a value, and on the right the firmware's. */
export const KEYS = {
  // Status
  state: 'st',
  positionPct: 'pos',
  autoMode: 'auto',
  currentMa: 'mA',
  inputs: 'in',
  // Environment
  ambientTempC: 'ambientTempC',
  setpointC: 'setpointC',
  hysteresisC: 'hysteresisC',
  batteryPct: 'batteryPct',
  charging: 'charging',
  // Faults: the list, and each entry in it
  faults: 'faults',
  code: 'code',
  raisedAt: 'raisedAt',
  acknowledged: 'acknowledged',
  // Counters
  totalCycles: 'totalCycles',
  openCycles: 'openCycles',
  closeCycles: 'closeCycles',
  lastOpDurationS: 'lastOpDurationS',
  totalRunS: 'totalRunS',
  // Config
  name: 'name',
  deviceClock: 'deviceClock',
  travelTimeS: 'travelTimeS',
  maxOpenPct: 'maxOpenPct',
  overcurrentMa: 'overcurrentMa',
  maxRunS: 'maxRunS',
  lowBatteryPct: 'lowBatteryPct',
  // Schedule
  enabled: 'enabled',
  openTime: 'openTime',
  closeTime: 'closeTime',
  // A command, and the reply to it
  command: 'cmd',
  accepted: 'ok',
  error: 'err',
} as const;

/** What goes under the command key. */
export const COMMAND_WORDS = {
  open: 'open',
  close: 'close',
  stop: 'stop',
  autoOn: 'autoOn',
  autoOff: 'autoOff',
  acknowledge: 'ackFault',
  setClock: 'setClock',
  thermostat: 'write',
} as const;

export const STATE_WORDS = {
  opening: 'opening',
  closing: 'closing',
  stopped: 'stopped',
  open: 'open',
  closed: 'closed',
  fault: 'fault',
} as const;

export const CHARGING_WORDS = { charging: 'charging', idle: 'idle', full: 'full' } as const;

/** The company id that opens the firmware tag, as sent. */
export const COMPANY_ID = [0xff, 0xff] as const;

export const FAULT_CODES = {
  runTooLong: 10,
  noCurrent: 11,
  overcurrent: 12,
  batteryCritical: 20,
  solarFailed: 21,
  sensorFailed: 30,
  bothInputs: 40,
  clockNotSet: 50,
} as const;

/** Faults that a motor at rest cannot sense, so that only another run shows whether their cause has gone. */
export const RUN_FAULTS: readonly number[] = [FAULT_CODES.runTooLong, FAULT_CODES.noCurrent, FAULT_CODES.overcurrent];

interface FaultText {
  description: string;
  remedy: string;
}

const FAULT_TEXTS: Record<keyof typeof FAULT_CODES, FaultText> = {
  runTooLong: {
    description: 'Run took too long',
    remedy: 'Check the linkage; compare travel time and maximum run duration',
  },
  noCurrent: { description: 'Motor draws no current', remedy: "Check the motor's wiring" },
  overcurrent: { description: 'Overcurrent', remedy: 'Clear any obstruction; check the threshold' },
  batteryCritical: { description: 'Battery critically low', remedy: 'Let it charge; clean the panel' },
  solarFailed: { description: 'Solar charging failed', remedy: 'Check the panel and its cable' },
  sensorFailed: {
    description: 'Temperature sensor failed',
    remedy: 'Check the sensor; Auto cannot follow temperature',
  },
  bothInputs: { description: 'Both wired inputs active', remedy: 'Check the switch wiring' },
  clockNotSet: { description: 'Clock not set', remedy: 'Sync the clock' },
};

export function describeFault(code: number): FaultText {
  const name = (Object.keys(FAULT_CODES) as (keyof typeof FAULT_CODES)[]).find((key) => FAULT_CODES[key] === code);
  return name ? FAULT_TEXTS[name] : { description: `Unknown fault ${code}`, remedy: 'Ask the maker about this code' };
}

export const REFUSALS = {
  lowBattery: 'LOW_BATT',
  unsupported: 'UNSUPPORTED',
  fault: 'FAULT',
  range: 'RANGE',
  busy: 'BUSY',
} as const;

export type RefusalReason = keyof typeof REFUSALS;

export const MOTOR_SERVICE_UUID = typedUuid(UUIDS.service);

export type Ability = 'read' | 'write' | 'notify';

/** Each with what it must be able to do. The link makes use of any more that it finds. */
export const CHARACTERISTICS = {
  command: { uuid: typedUuid(UUIDS.command), abilities: ['write'] },
  status: { uuid: typedUuid(UUIDS.status), abilities: ['notify'] },
  environment: { uuid: typedUuid(UUIDS.environment), abilities: ['notify'] },
  faults: { uuid: typedUuid(UUIDS.faults), abilities: ['read', 'notify'] },
  counters: { uuid: typedUuid(UUIDS.counters), abilities: ['read'] },
  config: { uuid: typedUuid(UUIDS.config), abilities: ['read', 'write'] },
  schedule: { uuid: typedUuid(UUIDS.schedule), abilities: ['read', 'write'] },
} as const satisfies Record<string, { uuid: string; abilities: readonly Ability[] }>;

export type Channel = keyof typeof CHARACTERISTICS;

/** The channels that hold values to show. */
export type ReadingChannel = Exclude<Channel, 'command'>;

/** The version in an advertisement's manufacturer data, or null when that data is something else. */
export function firmwareTag(data: Uint8Array | null): string | null {
  const isTag = data?.length === 5 && COMPANY_ID.every((byte, index) => data[index] === byte);
  return isTag ? data.subarray(2).join('.') : null;
}
