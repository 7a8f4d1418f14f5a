/**
 * Whether a request sets the motor moving. Every control that can start it asks here, and tells the person first.
 * A value that is not known counts as whichever value would start it.
 */
import { FAULT_CODES } from '../profile';
import type { Request } from '../protocol/requests';
import type { ConfigSettings } from '../protocol/settings';
import { demandOf, hasBlockingFault, isAt, isBatteryLow, isBeyondLimit, type End, type MotorFacts } from './motorFacts';
import { endsDue, isScheduleDue, lastScheduledEnd } from './scheduleTiming';

export interface Start {
  cause: 'command' | 'auto' | 'schedule' | 'wiredSwitch';
  /** Null if it could go either way. */
  move: End | { closeToPct: number } | null;
  isCertain: boolean;
  /** What it waits for before it moves; null if it moves at once. */
  heldBy: 'fault' | 'battery' | null;
}

const EITHER_END: End[] = ['open', 'close'];

/** The start that follows from being sent to one of these ends. */
function startTowards(ends: End[], cause: Start['cause'], facts: MotorFacts, isOrderCertain: boolean): Start | null {
  const [end, otherEnd] = EITHER_END.filter((each) => ends.includes(each) && isAt(each, facts) !== true);
  if (!end) return null;
  const { state, maxOpenPct, faults } = facts;
  const move = end === 'open' && maxOpenPct !== null && isBeyondLimit(facts) ? { closeToPct: maxOpenPct } : end;
  const isBlockKnown = faults !== null && isBatteryLow(facts) !== null && state !== 'unknown';
  return {
    cause,
    move: otherEnd ? null : move,
    isCertain: isOrderCertain && isBlockKnown && isAt(end, facts) === false,
    heldBy: hasBlockingFault(facts) ? 'fault' : isBatteryLow(facts) ? 'battery' : null,
  };
}

/** The move that Auto is waiting to make. */
export function autoStart(facts: MotorFacts): Start | null {
  const demand = demandOf(facts);
  if (facts.autoMode === false || demand === 'hold') return null;
  if (demand === null) return startTowards(EITHER_END, 'auto', facts, false);
  const mayScheduleWin = isScheduleDue(facts.schedule, facts.motorTime);
  return startTowards([demand], 'auto', facts, !!facts.autoMode && facts.hysteresisC !== null && !mayScheduleWin);
}

/** A scheduled move is never certain: the motor may have had its turn this minute already. */
const scheduleStart = (facts: MotorFacts, ends = endsDue(facts.schedule, facts.motorTime)) =>
  startTowards(ends, 'schedule', facts, false);

/** What happens once a block has gone. A firmware may then also obey a wired switch that is still held. */
function startWhenFreed(facts: MotorFacts): Start | null {
  const byWire = facts.wiredEnd && startTowards([facts.wiredEnd], 'wiredSwitch', facts, false);
  const [start, rival] = [autoStart(facts), scheduleStart(facts), byWire].filter((each) => !!each);
  return start && rival ? { ...start, move: null, isCertain: false } : (start ?? null);
}

function withAcknowledged(code: number, facts: MotorFacts): MotorFacts {
  const faults = facts.faults?.map((fault) => (fault.code === code ? { ...fault, acknowledged: true } : fault));
  return { ...facts, faults: faults ?? null };
}

/** A schedule can keep Auto waiting, so changing it or its clock can let Auto go. */
function startAfterRetiming(before: MotorFacts, after: MotorFacts, ends?: End[]): Start | null {
  const waiting = before.schedule?.enabled ? autoStart(before) : null;
  const mayFreeAuto = (waiting?.isCertain && !waiting.heldBy) || isScheduleDue(before.schedule, before.motorTime);
  return scheduleStart(after, ends) ?? (mayFreeAuto ? autoStart(after) : null);
}

function startAfterClockChange(before: MotorFacts, after: MotorFacts): Start | null {
  // A firmware may clear this fault by itself once its clock is set.
  if (before.faults?.some(({ code }) => code === FAULT_CODES.clockNotSet)) {
    const start = startWhenFreed(withAcknowledged(FAULT_CODES.clockNotSet, after));
    if (start) return { ...start, isCertain: false };
  }
  // It may also catch up on a scheduled time that its clock was set past.
  const lastEnd = lastScheduledEnd(after.schedule, after.motorTime);
  const isSkipped = lastEnd !== null && lastEnd !== lastScheduledEnd(before.schedule, before.motorTime);
  return startAfterRetiming(before, after, [
    ...endsDue(after.schedule, after.motorTime),
    ...(isSkipped ? [lastEnd] : []),
  ]);
}

/** The limit matters only to a motor that Auto wants open. */
const startAfterNewLimit = (before: MotorFacts, after: MotorFacts) =>
  isAt('close', before) || demandOf(before) === 'close' ? null : autoStart(after);

function startAfterNewThreshold(before: MotorFacts, after: MotorFacts): Start | null {
  const isLowered = (after.lowBatteryPct ?? 0) < (before.lowBatteryPct ?? Infinity);
  const mayLiftBlock = isLowered && isBatteryLow(before) !== false && !isBatteryLow(after);
  return mayLiftBlock ? startWhenFreed(after) : null;
}

/** How each Config setting can start the motor; null if it cannot. A new setting does not compile without a row. */
const CONFIG_STARTS: Record<keyof ConfigSettings, typeof startAfterNewLimit | null> = {
  lowBatteryPct: startAfterNewThreshold,
  maxOpenPct: startAfterNewLimit,
  name: null,
  travelTimeS: null,
  overcurrentMa: null,
  maxRunS: null,
};

function startAfterConfig(changes: Partial<ConfigSettings>, before: MotorFacts): Start | null {
  const after = { ...before, ...changes };
  // "Open" meant at the old limit.
  if (changes.maxOpenPct !== undefined && before.state === 'open') {
    after.state = 'stopped';
    after.positionPct ??= before.maxOpenPct;
  }
  const changed = Object.keys(changes) as (keyof ConfigSettings)[];
  return changed.map((setting) => CONFIG_STARTS[setting]?.(before, after)).find(Boolean) ?? null;
}

/** Null if the request cannot start the motor. A new kind of request does not compile without a case. */
export function startAfter(request: Request, facts: MotorFacts): Start | null {
  switch (request.kind) {
    case 'stop':
    case 'autoOff':
      return null;
    case 'open':
    case 'close':
      return startTowards([request.kind], 'command', facts, true);
    case 'autoOn':
      return autoStart({ ...facts, autoMode: true });
    case 'thermostat':
      return autoStart({ ...facts, ...request.changes });
    case 'acknowledge':
      return startWhenFreed(withAcknowledged(request.code, facts));
    case 'schedule':
      return startAfterRetiming(facts, { ...facts, schedule: request.schedule });
    case 'setClock':
      return startAfterClockChange(facts, { ...facts, motorTime: request.time });
    case 'config':
      return startAfterConfig(request.changes, facts);
  }
}
