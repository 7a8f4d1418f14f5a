import type { Dwell, Motion } from './motion';
import { levelBefore } from './phases';
import type { Outcome } from './runEnd';
import { SURGE_MS } from './RunRecording';
import { sum } from './statistics';

/** A place where the motor was driven and did not move on. */
export interface Standstill {
  atPct: number;
  durationS: number;
  /** The highest current there; null when none was reported. */
  peakMa: number | null;
  /** The run ended there. */
  isFinal: boolean;
  /** The time or the current shows it. Otherwise it is only the likeliest cause of a fault. */
  isEvident: boolean;
}

const MIN_S = 3;
const QUICKEST_TRIP_S = 0.15;
/** How many times longer than usual one position may be shown: on the way, and where a motor may start or creep. */
const ALLOWED = { travelling: 2.5, nearEnds: 6, beforeFault: 1.5 };
const NEAR = { startPct: 10, endPct: 20, pressPct: 3 };
/** A blocked motor draws at least this many times its running current; the second is beyond any tight spot. */
const BLOCKED = { likely: 1.5, certain: 2.2 };

const peakMaOf = ({ moments }: Dwell) => {
  const read = moments.filter((moment) => moment.readings > 0);
  const pastSurge = read.filter((moment) => moment.atS >= SURGE_MS / 1000);
  return read.length > 0 ? Math.max(...(pastSurge.length > 0 ? pastSurge : read).map((it) => it.peakMa)) : null;
};

/** The standstill that ended the run, or else the longest on the way, judged by the motor's own step and pace. */
export function findStandstill(
  motion: Motion,
  outcome: Outcome,
  stepPct: number,
  secondsPerPct: number,
): Standstill | null {
  const { dwells, moments, endS, periodS, repeatsPosition, positionAt } = motion;
  const { reachedEnd, faulted, lastJumpPct, leftPct, stoppedShort } = outcome;
  if (!positionAt) return null;
  const endPct = (dwells.at(-1)?.progressPct ?? 0) + lastJumpPct;
  const usualS = stepPct * secondsPerPct;
  let longest: Standstill | null = null;

  for (const [index, dwell] of dwells.entries()) {
    const { progressPct, arrivedS } = dwell;
    if (reachedEnd && endPct - progressPct <= Math.max(NEAR.pressPct, stepPct)) break;
    const next = dwells[index + 1];
    const spanS = (dwell.moments.at(-1)?.untilS ?? arrivedS) - arrivedS;
    // Two reports with a long gap between them may only have been delayed.
    const reportedS =
      repeatsPosition && next ? Math.min(spanS, 2 * periodS * sum(dwell.moments.map((it) => it.reports))) : spanS;
    // Travel that went unreported took its time too.
    const unseenPct = Math.max(0, (next?.progressPct ?? endPct) - progressPct - stepPct);
    const silentS = (next?.arrivedS ?? endS) - arrivedS - ALLOWED.travelling * unseenPct * secondsPerPct;
    const durationS = repeatsPosition ? reportedS : Math.max(reportedS, silentS);
    const isFinal = !next && !reachedEnd;
    if (!isFinal && durationS < MIN_S) continue;

    const peakMa = peakMaOf(dwell);
    const rise = (peakMa ?? 0) / levelBefore(moments, progressPct);
    const mayCreep = (progressPct <= NEAR.startPct && !isFinal) || endPct - progressPct + leftPct <= NEAR.endPct;
    const allowed = mayCreep && !(rise >= BLOCKED.certain) ? ALLOWED.nearEnds : ALLOWED.travelling;
    const stoodLong = durationS >= Math.max(MIN_S, allowed * usualS + periodS);
    const standstill = { atPct: positionAt(progressPct), durationS, peakMa, isFinal, isEvident: true };

    if (isFinal) {
      const stood = durationS > ALLOWED.beforeFault * usualS + periodS;
      const tripped = faulted && (stood || rise >= BLOCKED.likely);
      const gaveUp = stoppedShort ? rise >= BLOCKED.likely : stood && rise >= BLOCKED.certain && arrivedS > MIN_S;
      if (stoodLong || tripped || gaveUp) return standstill;
      // A motor that never got going, or that was silent for a moment, can jam and trip without another trace.
      const unseenS = endS - (dwell.moments.at(-1)?.untilS ?? 0);
      const couldHideJam = dwells.length === 1 || !repeatsPosition || unseenS >= QUICKEST_TRIP_S;
      if (faulted && couldHideJam) return { ...standstill, isEvident: false };
    } else if (stoodLong && durationS > (longest?.durationS ?? 0)) longest = standstill;
  }
  return longest;
}
