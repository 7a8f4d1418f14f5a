/** What is known of a motor, and what Auto and the schedule make of it. */
import { RUN_FAULTS } from '../profile';
import type { Fault, MotorState, Schedule, Status } from '../protocol/messages';
import type { ZonedTime } from '../protocol/zonedTime';
import { bandOf, demandAt, type Demand } from './thermostat';

/** The motor's present values. One that is old, unreadable or not reported is null. */
export interface MotorFacts {
  state: MotorState | null;
  positionPct: number | null;
  maxOpenPct: number | null;
  autoMode: boolean | null;
  /** The end that a wired switch is being held at. */
  wiredEnd: End | null;
  ambientC: number | null;
  setpointC: number | null;
  hysteresisC: number | null;
  batteryPct: number | null;
  lowBatteryPct: number | null;
  faults: readonly Fault[] | null;
  schedule: Schedule | null;
  /** The time on the motor's own clock, which its schedule follows. */
  motorTime: ZonedTime | null;
}

export type End = Exclude<Demand, 'hold'>;

export const hasBlockingFault = ({ faults }: Pick<MotorFacts, 'faults'>) =>
  !!faults?.some((fault) => !fault.acknowledged);

export const isRunFault = ({ code }: Fault) => RUN_FAULTS.includes(code);

/** Null if that is not known. */
export const isBatteryLow = ({ batteryPct, lowBatteryPct }: MotorFacts) =>
  batteryPct === null || lowBatteryPct === null ? null : batteryPct < lowBatteryPct;

/** A motor whose limit was lowered while it stood open. Told to open, it closes to that limit. */
export const isBeyondLimit = ({ state, positionPct, maxOpenPct }: MotorFacts) =>
  state !== 'closed' && positionPct !== null && maxOpenPct !== null && Math.round(positionPct) > maxOpenPct;

/** A position is often an estimate, and may be this far out on a healthy motor. */
const NEAR_CLOSED_PCT = 10;

/** A motor that calls itself open this far under its limit may have further to go. */
const SHORT_OF_LIMIT_PCT = 5;

/** "Closed" far from 0 %, or "open" at 0 %. */
export function contradictsState({ state, positionPct }: Status): boolean {
  if (positionPct === null) return false;
  return state === 'closed' ? positionPct > NEAR_CLOSED_PCT : state === 'open' && positionPct === 0;
}

/** Whether the motor is at this end of its travel, or on its way there. Null if that is not known. */
export function isAt(end: End, facts: MotorFacts): boolean | null {
  const { state, positionPct, maxOpenPct, faults } = facts;
  if (isBeyondLimit(facts)) return state === 'closing';
  // A firmware may go on saying "open" after its limit has been raised.
  const isShortOfLimit = positionPct !== null && maxOpenPct !== null && maxOpenPct - positionPct >= SHORT_OF_LIMIT_PCT;
  if (state === 'open' && end === 'open' && isShortOfLimit) return null;
  if (state === 'open' || state === 'opening') return end === 'open';
  if (state === 'closed' || state === 'closing') return end === 'close';

  const endPct = end === 'open' ? maxOpenPct : 0;
  if (positionPct === null || endPct === null) return null;
  if (Math.round(positionPct) !== endPct) return false;
  // Positions are rounded, so a run that was cut short may have a little way to go.
  const wasCutShort = state === 'stopped' || (faults?.some(isRunFault) ?? true);
  return wasCutShort ? null : true;
}

/** What Auto wants at the present temperature. Without a hysteresis, it is what the narrowest band would want. */
export function demandOf({ ambientC, setpointC, hysteresisC }: MotorFacts): Demand | null {
  if (ambientC === null || setpointC === null) return null;
  return demandAt(ambientC, bandOf({ setpointC, hysteresisC: hysteresisC ?? 0 }));
}
