import type { Control } from '../../motor/controls';
import { motionBlock, trustedAmbientC } from '../../motor/interlocks';
import {
  isMoving,
  type Config,
  type Counters,
  type Environment,
  type Fault,
  type Schedule,
  type Status,
} from '../../motor/messages';
import { RUN_FAULTS, type Channel, type ReadingChannel } from '../../motor/profile';
import type { ConnectionState } from '../link/MotorLink';
import type { Problem } from '../radio/port';

export type MotionButton = 'open' | 'close' | 'stop' | 'auto';

/** What one connection has learnt. It stays on show after the link drops, and is cleared when the next is up. */
export interface Readings {
  status: Status | null;
  environment: Environment | null;
  faults: readonly Fault[] | null;
  counters: Counters | null;
  config: Config | null;
  /** When the motor's clock showed config.deviceClock. */
  configAtMs: number;
  schedule: Schedule | null;
  /** The last good readings, which a later "no reading" does not lift a block from. */
  knownBatteryPct: number | null;
  knownLowBatteryPct: number | null;
  /** Readings whose latest load failed. */
  unloaded: readonly Channel[];
  /** The motor is said to be moving, but has gone quiet. */
  stale: boolean;
  /** Controls that the firmware refused as unsupported. */
  unsupported: readonly Control[];
  /** Fault codes that the motor has taken an acknowledgement for. */
  acknowledged: readonly number[];
}

/** What is under way, none of which survives the link. */
export interface Activity {
  pending: Readonly<Record<MotionButton, boolean>>;
  acknowledging: readonly number[];
  refreshing: boolean;
}

export interface LiveState extends Readings, Activity {
  deviceId: string | null;
  phase: ConnectionState['phase'];
  problem: Problem | null;
  /** Attempts to connect that have failed in a row. */
  failures: number;
  /** Whether this visit to the motor has had a working link. */
  hadLink: boolean;
  updatedAtWallMs: number | null;
  /** Stands, also across a reconnect, until the motor reports rest. */
  stopDoubt: 'unconfirmed' | 'undelivered' | null;
  /** Auto was on when this visit sent a command that turns it off. */
  autoWasOn: boolean;
}

export const NO_READINGS: Readings = {
  status: null,
  environment: null,
  faults: null,
  counters: null,
  config: null,
  configAtMs: 0,
  schedule: null,
  knownBatteryPct: null,
  knownLowBatteryPct: null,
  unloaded: [],
  stale: false,
  unsupported: [],
  acknowledged: [],
};

export const NO_ACTIVITY: Activity = {
  pending: { open: false, close: false, stop: false, auto: false },
  acknowledging: [],
  refreshing: false,
};

export const IDLE: LiveState = {
  ...NO_READINGS,
  ...NO_ACTIVITY,
  deviceId: null,
  phase: 'down',
  problem: null,
  failures: 0,
  hadLink: false,
  updatedAtWallMs: null,
  stopDoubt: null,
  autoWasOn: false,
};

export const isLinkUp = ({ phase }: LiveState) => phase === 'up' || phase === 'ready';

/** Neither connected nor connecting. */
export const isDown = ({ phase }: LiveState) => phase === 'down';

export const isReady = ({ phase }: LiveState) => phase === 'ready';

/** Moving, or perhaps about to or still: whenever Stop has to be within reach. */
export const mayBeMoving = ({ status, pending, stopDoubt }: LiveState) =>
  isMoving(status?.state) || pending.open || pending.close || stopDoubt !== null;

/** Whether the values from this channel can be shown as the motor's present ones. Otherwise they go grey. */
export const isCurrent = (state: LiveState, channel: ReadingChannel) =>
  isLinkUp(state) && !(channel === 'status' && state.stale);

export const isPending = ({ pending }: LiveState, button: MotionButton) => pending[button];

/** A Stop has been tapped, and the motor has not yet shown that it took it. This outlasts the link. */
export const isStopOwed = ({ pending, stopDoubt }: LiveState) => pending.stop || stopDoubt !== null;

/** What to say of an owed Stop once it is overdue, refused or cut off. */
export const stopDoubtOf = ({ stopDoubt }: LiveState) => stopDoubt;

/** Auto is off because of something that was tapped during this visit. */
export const turnedAutoOff = ({ autoWasOn, status }: LiveState) => autoWasOn && status?.autoMode === false;

export const isAcknowledging = ({ acknowledging }: LiveState, code: number) => acknowledging.includes(code);

/** The fault stayed or came back after the motor took its acknowledgement, with no healthy run since. */
export const isStillPresent = ({ acknowledged, faults }: LiveState, code: number) =>
  acknowledged.includes(code) && !!faults?.some((fault) => fault.code === code && !fault.acknowledged);

/** Acknowledged faults that a motor can sense only while it runs, with no healthy run since. */
export const faultsToRecheck = (state: LiveState) =>
  state.acknowledged.filter((code) => RUN_FAULTS.includes(code) && !isStillPresent(state, code));

/** Whether the channel's latest value could not be had, which ReadProblemNotice explains. */
export const hasReadProblem = (state: LiveState, channel: Channel) =>
  isReady(state) && state.unloaded.includes(channel);

export const blockOf = (state: LiveState) =>
  motionBlock({ faults: state.faults, batteryPct: state.knownBatteryPct, lowBatteryPct: state.knownLowBatteryPct });

export const ambientOf = (state: LiveState) => trustedAmbientC(state.environment?.ambientTempC, state.faults);

/** False for a control that the firmware refused, or whose setting its reports leave out. */
export function offers({ unsupported, environment, config }: LiveState, control: Control): boolean {
  if (unsupported.includes(control)) return false;
  switch (control) {
    case 'setpointC':
    case 'hysteresisC':
      return !environment || environment[control] !== undefined;
    case 'name':
    case 'deviceClock':
    case 'travelTimeS':
    case 'maxOpenPct':
    case 'overcurrentMa':
    case 'maxRunS':
    case 'lowBatteryPct':
      return !config || config[control] !== undefined;
    default:
      return true;
  }
}

/** The list with the item in it or out of it; the same list if it already is. */
export function including<T>(list: readonly T[], item: T, wanted = true): readonly T[] {
  if (list.includes(item) === wanted) return list;
  return wanted ? [...list, item] : list.filter((each) => each !== item);
}
