/** How a run ended, which the report that ends it does not always say truly. */
import type { Config, Direction, MotorState } from '../protocol/messages';
import type { Motion } from './motion';
import { GAP_MS, type Sample } from './trace';

/** More than the fastest motor covers between two reports: a longer step means that reports were missed. */
export const LONGEST_STEP_PCT = 12;
const OUT_OF_TIME_WITHIN_S = 1.5;

export type RunEnding = Exclude<MotorState, Direction> | 'reversed' | 'linkLost';

export interface RunEnd {
  ending: RunEnding;
  /** The report that ended the run, if one did. */
  report: Sample | null;
}

/** The run's last position on the way, and the step and pace that it moved with. */
interface Approach {
  direction: Direction;
  lastPct: number | null;
  stepPct: number;
  secondsPerPct: number;
}

export interface Outcome {
  toPct: number | null;
  durationS: number;
  /** How far the report that ended the run was beyond the one before. */
  lastJumpPct: number;
  /** How far it still was from its end. */
  leftPct: number;
  reachedEnd: boolean;
  /** It called itself open or closed at a place that is not its end. */
  stoppedShort: boolean;
  /** Its last reports were lost, so its arrival is worked out from its pace. */
  missedEnd: boolean;
  /** It ended in a fault as its maximum run duration ran out. */
  ranOutOfTime: boolean;
  /** It ended in any other fault. */
  faulted: boolean;
}

export function outcomeOf(
  end: RunEnd | null,
  { endS, periodS, moments, dwells }: Motion,
  { direction, lastPct, stepPct, secondsPerPct }: Approach,
  { maxOpenPct, maxRunS }: Pick<Config, 'maxOpenPct' | 'maxRunS'>,
): Outcome {
  const ending = end?.ending;
  const toPct = end?.report?.positionPct ?? lastPct;
  const lastJumpPct = Math.abs((toPct ?? 0) - (lastPct ?? toPct ?? 0));
  const claimsEnd = ending === 'open' || ending === 'closed';
  const targetPct = direction === 'closing' ? 0 : (maxOpenPct ?? (claimsEnd ? toPct : 100));
  const leftPct = toPct === null || targetPct === null ? 0 : Math.abs(targetPct - toPct);

  // A motor that finds its end by pressing may take an obstacle for it, and then even set its position to the end.
  const couldMovePct = (2 * (endS - (dwells.at(-1)?.arrivedS ?? 0))) / secondsPerPct + stepPct;
  const stoppedShort = claimsEnd && Math.max(leftPct, lastJumpPct - couldMovePct) > LONGEST_STEP_PCT;
  const reachedEnd = claimsEnd ? !stoppedShort : ending !== 'fault' && toPct === targetPct;

  const arrivalS = (moments.at(-1)?.untilS ?? 0) + lastJumpPct * secondsPerPct;
  const cameLate = endS - arrivalS > Math.max(GAP_MS / 1000, 2.5 * periodS);
  const missedEnd = reachedEnd && (lastJumpPct > LONGEST_STEP_PCT || cameLate);
  const durationS = missedEnd ? Math.min(endS, arrivalS) : endS;
  const ranOutOfTime =
    ending === 'fault' && durationS >= (maxRunS ?? Infinity) - Math.max(OUT_OF_TIME_WITHIN_S, periodS);
  const faulted = ending === 'fault' && !ranOutOfTime;
  return { toPct, durationS, lastJumpPct, leftPct, reachedEnd, stoppedShort, missedEnd, ranOutOfTime, faulted };
}
