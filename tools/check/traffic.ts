import { KEYS, STATE_WORDS, type Channel } from '../../src/motor/profile';

const SHOWN_CHARACTERS = 600;

export type Json = Record<string, unknown>;

/** One message, as it crossed the air. */
export interface Traffic {
  direction: 'sent' | 'received';
  /** A channel of the motor's, or whatever else it came from. */
  channel: string;
  bytes: Buffer;
  atMs: number;
}

export interface Sent extends Traffic {
  channel: Channel;
  /** The motor answered the write with a Bluetooth error. */
  wasRejected: boolean;
  /** Filled in once it is certain which reply is this message's. */
  reply?: Received;
}

export interface Received extends Traffic {
  /** Undefined if the bytes are not UTF-8 JSON. */
  value: unknown;
  wasSplit: boolean;
  /** It was split, and no newline has followed. */
  lacksNewline: boolean;
}

export const isObject = (value: unknown): value is Json =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const fieldsOf = (message?: Received): Json => (isObject(message?.value) ? message.value : {});

const REPORT_KEYS = [KEYS.state, KEYS.positionPct, KEYS.ambientTempC, KEYS.batteryPct, KEYS.faults];

export function isReply(message: Received): boolean {
  const fields = fieldsOf(message);
  return message.channel === 'command' || (KEYS.accepted in fields && !REPORT_KEYS.some((key) => key in fields));
}

/** The error word of a reply that refuses. */
export function refusalOf(reply?: Received): string | null {
  const fields = fieldsOf(reply);
  return fields[KEYS.accepted] === false ? String(fields[KEYS.error]) : null;
}

/** The entries of a Faults message, wrapped or bare. */
export function faultsOf(message?: Received): unknown[] | null {
  const list = Array.isArray(message?.value) ? message.value : fieldsOf(message)[KEYS.faults];
  return Array.isArray(list) ? list : null;
}

/** The codes of the faults that are not acknowledged. */
export const activeFaultsOf = (message?: Received) =>
  (faultsOf(message) ?? [])
    .filter((fault) => !isObject(fault) || fault[KEYS.acknowledged] !== true)
    .map((fault) => numberOr(isObject(fault) ? fault[KEYS.code] : fault));

/** NaN, for anything but a number, makes every comparison false. */
export const numberOr = (value: unknown, otherwise = NaN) => (typeof value === 'number' ? value : otherwise);

export type State = keyof typeof STATE_WORDS;

/** What the check steers by. A value that is missing or of another type is undefined, or NaN for a number. */
export interface Status {
  state?: State;
  positionPct: number;
  autoMode?: boolean;
  currentMa: number;
  hasActiveInput: boolean;
  atMs: number;
}

export function statusOf(message?: Received): Status {
  const fields = fieldsOf(message);
  const [autoMode, inputs] = [fields[KEYS.autoMode], fields[KEYS.inputs]];
  return {
    state: (Object.keys(STATE_WORDS) as State[]).find((state) => STATE_WORDS[state] === fields[KEYS.state]),
    positionPct: numberOr(fields[KEYS.positionPct]),
    autoMode: typeof autoMode === 'boolean' ? autoMode : undefined,
    currentMa: numberOr(fields[KEYS.currentMa]),
    hasActiveInput: Array.isArray(inputs) && inputs.includes(1),
    atMs: message?.atMs ?? -Infinity,
  };
}

export const isMoving = ({ state }: Status) => state === 'opening' || state === 'closing';

export const isReadable = ({ state, positionPct }: Status) => state !== undefined && !Number.isNaN(positionPct);

export const describeStatus = (status: Status) =>
  isReadable(status) ? `${status.state} at ${status.positionPct} %` : 'in an unknown state';

/** For printing. A long message is cut short. */
export function shortened(text: string, { bytes }: Traffic): string {
  return text.length > SHOWN_CHARACTERS ? `${text.slice(0, SHOWN_CHARACTERS)}… (${bytes.length} bytes)` : text;
}
