import type { ReadingChannel } from '../../motor/profile';
import {
  isMoving,
  type Config,
  type Counters,
  type Environment,
  type Fault,
  type Schedule,
  type Status,
} from '../../motor/protocol/messages';
import type { MotionCommand, MoveCommand } from '../../motor/protocol/requests';
import { isSetting, SETTINGS, type SettingGroup } from '../../motor/protocol/settings';
import { countedOn } from '../../motor/rules/clockDrift';
import { motionBlock, trustedAmbientC } from '../../motor/rules/interlocks';
import type { Control } from '../../motor/wording/controls';
import type { ConnectionState } from '../link/connectionState';
import type { Problem } from '../radio/port';
import type { Freshness } from './freshness';
import { NO_STOP, type StopState } from './stopMachine';

export type MotionButton = 'open' | 'close' | 'stop' | 'auto';

/** What the visit has learnt. It stays on show across a reconnect, until newer values come. */
interface Values {
  status: Status | null;
  statusAtMs: number;
  /** Null while it moves, or until this connection knows that it does not. */
  stillSinceMs: number | null;
  environment: Environment | null;
  faults: readonly Fault[] | null;
  /** How many more faults the motor lists, unacknowledged, with a code that cannot be read. */
  unreadableFaults: number;
  /** The motor has more faults than have reached the app. */
  isFaultListCut: boolean;
  counters: Counters | null;
  config: Config | null;
  /** When the motor's clock showed config.deviceClock. */
  configAtMs: number;
  schedule: Schedule | null;
  freshness: Readonly<Record<ReadingChannel, Freshness>>;
  /** The channels that have given a report on this connection. The others show an earlier one's values, if any. */
  heardOn: readonly ReadingChannel[];
  /** Why values in a channel's latest report are "no reading", a line each. */
  unreadValues: Readonly<Partial<Record<ReadingChannel, string>>>;
  updatedAtWallMs: number | null;
  /** The last good readings, which a later "no reading" does not lift a block from. */
  knownBatteryPct: number | null;
  knownLowBatteryPct: number | null;
  /** Its state is a word that the app does not know, and its position is changing. */
  isMovingInUnknownState: boolean;
  /** This connection has heard no Status in the time within which a moving motor would have sent one. */
  isPresumedStill: boolean;
  /** The latest write of each group, if it was refused. Some stacks give it back as the characteristic's value. */
  refusedWrites: Readonly<Partial<Record<SettingGroup, object>>>;
  /** Controls that the firmware refused as unsupported. */
  unsupported: readonly Control[];
  /** Fault codes that the motor has taken an acknowledgement for since its last run began. */
  acknowledged: readonly number[];
}

/** What is under way, none of which survives the link. */
interface Activity {
  /** The latest tap, while its effect is awaited. */
  tapped: MoveCommand | null;
  acknowledging: readonly number[];
  refreshing: boolean;
}

export interface LiveState extends Values, Activity {
  deviceId: string | null;
  /** These four mirror the link. */
  phase: ConnectionState['phase'];
  problem: Problem | null;
  lacks: string | null;
  waitingForPairing: boolean;
  /** Attempts to connect that have failed in a row. */
  failures: number;
  /** Whether this visit to the motor has had a working link. */
  hadLink: boolean;
  /** The link was let go in the background, and is being made again with no overlay. */
  isPaused: boolean;
  stop: StopState;
  /** The last command that reached a motor which has sent no Status yet, so that nothing shows what came of it. */
  sentUnreported: MotionCommand | null;
  /** An Open or Close has gone out, and its run has not been seen to start. */
  isRunAwaited: boolean;
  isInBackground: boolean;
}

const WAITING: Freshness = { kind: 'waiting' };

export const ALL_WAITING: LiveState['freshness'] = {
  status: WAITING,
  environment: WAITING,
  faults: WAITING,
  counters: WAITING,
  config: WAITING,
  schedule: WAITING,
};

export const NO_ACTIVITY: Activity = { tapped: null, acknowledging: [], refreshing: false };

export const IDLE: LiveState = {
  ...NO_ACTIVITY,
  status: null,
  statusAtMs: 0,
  stillSinceMs: null,
  environment: null,
  faults: null,
  unreadableFaults: 0,
  isFaultListCut: false,
  counters: null,
  config: null,
  configAtMs: 0,
  schedule: null,
  freshness: ALL_WAITING,
  heardOn: [],
  unreadValues: {},
  updatedAtWallMs: null,
  knownBatteryPct: null,
  knownLowBatteryPct: null,
  isMovingInUnknownState: false,
  isPresumedStill: false,
  refusedWrites: {},
  unsupported: [],
  acknowledged: [],
  deviceId: null,
  phase: 'down',
  problem: null,
  lacks: null,
  waitingForPairing: false,
  failures: 0,
  hadLink: false,
  isPaused: false,
  stop: NO_STOP,
  sentUnreported: null,
  isRunAwaited: false,
  isInBackground: false,
};

export const isLinkUp = ({ phase }: LiveState) => phase === 'up' || phase === 'ready';

/** Neither connected nor connecting. */
export const isDown = ({ phase }: LiveState) => phase === 'down';

export const isReady = ({ phase }: LiveState) => phase === 'ready';

/** Whether the values from this channel can be shown as the motor's present ones. Otherwise they go grey. */
export const isCurrent = (state: LiveState, channel: ReadingChannel) =>
  isLinkUp(state) && state.freshness[channel].kind === 'current';

/** The latest Status, unless it is from an earlier connection. */
export const presentStatus = (state: LiveState) => (state.heardOn.includes('status') ? state.status : null);

/** By the latest Status, however old. */
export const wasLastSeenMoving = (state: LiveState) =>
  !state.isPresumedStill && (isMoving(state.status?.state) || state.isMovingInUnknownState);

export const isKnownMoving = (state: LiveState) => presentStatus(state) !== null && wasLastSeenMoving(state);

/** Moving, or perhaps about to or still: whenever Stop has to be within reach. */
export const mayBeMoving = (state: LiveState) =>
  wasLastSeenMoving(state) || state.isRunAwaited || stopDoubtOf(state) !== null;

export const buttonOf = (command: MoveCommand) => (command === 'open' || command === 'close' ? command : 'auto');

export function isPending({ tapped, stop }: LiveState, button: MotionButton): boolean {
  if (button === 'stop') return stop.kind === 'sending' || stop.kind === 'awaitingReply';
  return tapped !== null && buttonOf(tapped) === button;
}

/** A Stop has been tapped, and the motor has not yet shown that it took it. This outlasts the link. */
export const isStopOwed = ({ stop }: LiveState) => stop.kind !== 'none';

/** What to say of an owed Stop once it is overdue, refused or cut off. */
export function stopDoubtOf({ stop }: LiveState): 'undelivered' | 'unconfirmed' | null {
  if (stop.kind === 'doubted') return stop.why;
  return stop.kind === 'sending' && stop.isLate ? 'undelivered' : null;
}

export const isAcknowledging = ({ acknowledging }: LiveState, code: number) => acknowledging.includes(code);

export const needsAcknowledging = ({ faults }: LiveState, code: number) =>
  !!faults?.some((fault) => fault.code === code && !fault.acknowledged);

/** The fault stayed or came back after the motor took its acknowledgement, with no run since. */
export const isStillPresent = (state: LiveState, code: number) =>
  state.acknowledged.includes(code) && needsAcknowledging(state, code);

/** Whether ReadProblemNotice has something to say of this channel. */
export function hasReadProblem(state: LiveState, channel: ReadingChannel): boolean {
  const { kind } = state.freshness[channel];
  const awaitsFirstReport = kind === 'waiting' && (channel === 'status' || channel === 'environment');
  return (
    isReady(state) &&
    (kind === 'overdue' || kind === 'unreadable' || awaitsFirstReport || !!state.unreadValues[channel])
  );
}

export function blockOf(state: LiveState) {
  // A battery may have charged since an earlier connection, and a motor that reports only changes may never say so.
  const isBatteryOld = isReady(state) && !state.heardOn.includes('environment');
  const batteryPct = isBatteryOld ? null : state.knownBatteryPct;
  const { faults, unreadableFaults, knownLowBatteryPct: lowBatteryPct } = state;
  return motionBlock({ faults, unreadableFaults, batteryPct, lowBatteryPct });
}

export const ambientOf = (state: LiveState) => trustedAmbientC(state.environment?.ambientTempC, state.faults);

/** False for a control that the firmware refused, or whose setting its reports leave out. */
export function offers({ unsupported, environment, config }: LiveState, control: Control): boolean {
  if (unsupported.includes(control)) return false;
  if (control === 'deviceClock') return !config || config.deviceClock !== undefined;
  if (!isSetting(control)) return true;
  const report = { config, thermostat: environment, schedule: null }[SETTINGS[control].group];
  return !report || control in report;
}

/** The motor's clock, counted on from its last reading. */
export const motorTimeOf = ({ config, configAtMs }: LiveState, nowMs: number) =>
  config?.deviceClock ? countedOn(config.deviceClock, nowMs - configAtMs) : null;
