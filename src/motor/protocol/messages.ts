/** What the motor says, in the app's words. `null` is "no reading"; `undefined` is a setting that it does not offer. */
import type { RefusalReason } from '../profile';
import type { ConfigSettings, ScheduleSettings, ThermostatSettings } from './settings';
import type { ZonedTime } from './zonedTime';

export const DIRECTIONS = ['opening', 'closing'] as const;

export type Direction = (typeof DIRECTIONS)[number];
export type MotorState = Direction | 'stopped' | 'open' | 'closed' | 'fault' | 'unknown';

export interface Status {
  state: MotorState;
  positionPct: number | null;
  autoMode: boolean | null;
  currentMa: number | null;
  inputOpen: boolean | null;
  inputClose: boolean | null;
}

type AsReported<T> = { [Name in keyof T]?: T[Name] | null };

export interface Environment extends AsReported<ThermostatSettings> {
  ambientTempC: number | null;
  batteryPct: number | null;
  charging: 'charging' | 'idle' | 'full' | null;
}

export interface Fault {
  code: number;
  raisedAt: ZonedTime | null;
  acknowledged: boolean;
}

export interface FaultList {
  entries: Fault[];
  /** False when this is not the whole list, or part of it is unreadable, so that absence from it proves nothing. */
  complete: boolean;
  /** The motor gave only the start of its list. */
  isCut?: boolean;
  /** How many unacknowledged entries have a code that cannot be read. */
  unreadable?: number;
}

export interface Counters {
  totalCycles: number | null;
  openCycles: number | null;
  closeCycles: number | null;
  lastOpDurationS: number | null;
  totalRunS: number | null;
}

export interface Config extends AsReported<ConfigSettings> {
  deviceClock?: ZonedTime | null;
}

/** A schedule is offered whole or not at all. */
export type Schedule = Required<AsReported<ScheduleSettings>>;

export interface Reports {
  status: Status;
  environment: Environment;
  faults: FaultList;
  counters: Counters;
  config: Config;
  schedule: Schedule;
}

export interface Refusal {
  /** Null for a word that the profile does not know, or none. */
  reason: RefusalReason | null;
  said: string | null;
}

export interface Reply {
  /** Null if the motor accepted the request. */
  refusal: Refusal | null;
}

/** What one message turned out to be. */
export type Decoded<Report> =
  | { kind: 'reply'; reply: Reply }
  /** Each value that was sent but became "no reading" has a sentence in `unread` that says why. */
  | { kind: 'report'; report: Report; unread: string[] }
  | { kind: 'damaged'; cause: string };

export const isMoving = (state?: MotorState): state is Direction => state === 'opening' || state === 'closing';

/** An unknown state is neither moving nor at rest. */
export const isAtRest = (state?: MotorState) => state !== undefined && state !== 'unknown' && !isMoving(state);
