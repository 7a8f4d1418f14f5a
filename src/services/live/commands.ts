/** Every kind of request: whether it moves the motor, what blocks it and what confirms it. Pure. */
import type { ReadingChannel } from '../../motor/profile';
import type { Request } from '../../motor/protocol/requests';
import type { Settings } from '../../motor/protocol/settings';
import { phoneTime } from '../../motor/protocol/zonedTime';
import { clockTrouble } from '../../motor/rules/clockDrift';
import { isScheduleDue } from '../../motor/rules/scheduleTiming';
import { TIME_LIMITS } from '../timeLimits';
import {
  blockOf,
  isKnownMoving,
  motorTimeOf,
  needsAcknowledging,
  presentStatus,
  wasLastSeenMoving,
  type LiveState,
} from './state';

type Kind = Request['kind'];

/** What is known of a request that has been delivered. */
export interface Evidence<R = Request> {
  request: R;
  state: LiveState;
  stateAtTap: LiveState;
  isAccepted: boolean;
  hasNewReport: boolean;
  /** An Open or Close from before it may still start. */
  isEarlierRunAwaited: boolean;
  /** What was asked after it, and has not been refused. */
  laterRequests: readonly Kind[];
  deliveredAtMs: number;
  roundTripMs: number;
  nowMs: number;
  wallMs: number;
}

export interface Command<R = Request> {
  /** A run is awaited from the tap until it is seen to start. */
  isRun: boolean;
  /** Stop withdraws such a request if it has not gone yet. */
  mayStartMotor(request: R, state: LiveState, nowMs: number): boolean;
  blockedBy(state: LiveState): string | null;
  /** The earlier taps that it undoes. */
  replaces: readonly Kind[];
  confirmedOn: ReadingChannel;
  isConfirmed(evidence: Evidence<R>): boolean;
  /** Whether there is no point in waiting any longer. */
  isDefied?(evidence: Evidence<R>): boolean;
}

function isOpening({ state }: Evidence): boolean {
  const { state: motion, positionPct = null } = presentStatus(state) ?? {};
  // Above a lowered limit, Open closes to it.
  const pastLimitPct = (positionPct ?? -1) - (state.config?.maxOpenPct ?? 100);
  if (motion === 'closing') return pastLimitPct > 0;
  return motion === 'opening' || motion === 'open' || (motion === 'stopped' && pastLimitPct === 0);
}

function isClosing({ state }: Evidence): boolean {
  const { state: motion, positionPct } = presentStatus(state) ?? {};
  return motion === 'closing' || motion === 'closed' || (motion === 'stopped' && positionPct === 0);
}

function obeysLaterTap({ state: { status }, laterRequests }: Evidence): boolean {
  return (
    (laterRequests.includes('open') && status?.state === 'opening') ||
    (laterRequests.includes('close') && status?.state === 'closing') ||
    (laterRequests.includes('autoOn') && status?.autoMode === true)
  );
}

/** Without an ok, a rest counts only if the motor would not have reported it anyway, or if it lasts. */
function isStopSettled(evidence: Evidence): boolean {
  const { state, stateAtTap, isAccepted, hasNewReport, isEarlierRunAwaited, deliveredAtMs, nowMs } = evidence;
  const status = presentStatus(state);
  if (wasLastSeenMoving(state) || status?.autoMode) return hasNewReport && obeysLaterTap(evidence);
  if (isAccepted || isEarlierRunAwaited) return isAccepted;
  if (isKnownMoving(stateAtTap) && status?.state === 'stopped') return true;
  return nowMs - Math.max(deliveredAtMs, state.stillSinceMs ?? nowMs) >= TIME_LIMITS.lastingRest;
}

function isStopDefied({ state, deliveredAtMs, roundTripMs, nowMs }: Evidence): boolean {
  const coastedAtMs = deliveredAtMs + TIME_LIMITS.coasting + roundTripMs;
  if (nowMs < coastedAtMs) return false;
  // The latest Status may have been sent while it coasted, with the next one still to come.
  const stillMoves =
    isKnownMoving(state) && (state.statusAtMs >= coastedAtMs || state.freshness.status.kind !== 'current');
  return stillMoves || presentStatus(state)?.autoMode === true;
}

const holds = (report: Partial<Record<keyof Settings, unknown>> | null, changes: Partial<Settings>) =>
  Object.entries(changes).every(([key, value]) => report?.[key as keyof Settings] === value);

/** For a request that moves nothing by itself, and that nothing blocks. */
const PLAIN = { isRun: false, mayStartMotor: () => false, blockedBy: () => null, replaces: [] };

const run = (isUnderWay: (evidence: Evidence) => boolean): Command => ({
  isRun: true,
  mayStartMotor: () => true,
  blockedBy: blockOf,
  replaces: ['open', 'close', 'autoOn', 'autoOff'],
  confirmedOn: 'status',
  isConfirmed(evidence) {
    const { state, hasNewReport, isEarlierRunAwaited } = evidence;
    if (state.isMovingInUnknownState) return true;
    // A motor that is already there may be about to leave, and still has to report that Auto is off.
    const isRestInDoubt = isEarlierRunAwaited || (!hasNewReport && state.status?.autoMode === true);
    return isUnderWay(evidence) && (isKnownMoving(state) || !isRestInDoubt);
  },
});

const auto = (isOn: boolean): Command => ({
  ...PLAIN,
  mayStartMotor: () => isOn,
  replaces: ['autoOn', 'autoOff'],
  confirmedOn: 'status',
  isConfirmed: ({ state }) => presentStatus(state)?.autoMode === isOn,
});

const COMMANDS: { [K in Kind]: Command<Request & { kind: K }> } = {
  open: run(isOpening),
  close: run(isClosing),
  autoOn: auto(true),
  autoOff: auto(false),
  stop: { ...PLAIN, confirmedOn: 'status', isConfirmed: isStopSettled, isDefied: isStopDefied },
  acknowledge: {
    ...PLAIN,
    confirmedOn: 'faults',
    isConfirmed: ({ state, request }) => !needsAcknowledging(state, request.code),
  },
  thermostat: {
    ...PLAIN,
    confirmedOn: 'environment',
    isConfirmed: ({ state, request }) => holds(state.environment, request.changes),
  },
  config: {
    ...PLAIN,
    confirmedOn: 'config',
    isConfirmed: ({ state, request }) => holds(state.config, request.changes),
  },
  schedule: {
    ...PLAIN,
    mayStartMotor: ({ schedule }, state, nowMs) => isScheduleDue(schedule, motorTimeOf(state, nowMs)),
    confirmedOn: 'schedule',
    isConfirmed: ({ state, request }) => holds(state.schedule, request.schedule),
  },
  setClock: {
    ...PLAIN,
    mayStartMotor: ({ time }, state) => isScheduleDue(state.schedule, time),
    confirmedOn: 'config',
    isConfirmed({ state, nowMs, wallMs }) {
      const motorTime = motorTimeOf(state, nowMs);
      return motorTime !== null && !clockTrouble(motorTime, phoneTime(wallMs));
    },
  },
};

export const commandFor = (request: Request): Command => COMMANDS[request.kind];
