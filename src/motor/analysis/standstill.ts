import { differences, median } from './statistics';
import { levelOf, type Step } from './steps';
import { RISE, STANDSTILL } from './tuning';

/** A place where the motor was driven and did not move on. */
export interface Standstill {
  atPct: number;
  durationS: number;
  /** The run ended there. */
  isFinal: boolean;
}

export interface Course {
  secondsPerPct: number;
  /** The progress at which the run ended, and at which it would have reached its end. */
  endedAtPct: number;
  targetPct: number;
  /** It called itself open or closed. */
  claimsEnd: boolean;
}

/** Until the motor has shown its step, it is the coarsest that its position allows. */
function stepPctOf(steps: readonly Step[]): number {
  const seenPct = median(differences(steps.map((step) => step.progressPct)));
  return seenPct || ([10, 5, 2].find((size) => (steps[0]?.positionPct ?? 0) % size === 0) ?? 1);
}

/** The standstill that ended the run, or else the first on the way, going by the motor's own step and pace. */
export function findStandstill(steps: readonly Step[], course: Course): Standstill | null {
  const { secondsPerPct, endedAtPct, targetPct, claimsEnd } = course;
  const stepPct = stepPctOf(steps);
  // If it repeats a position as a rule, silence means lost reports. Otherwise silence is how it stands still.
  const repeats = steps.filter((step) => step.lastSeenS > step.arrivedS).length > steps.length / 2;

  const standstills = steps.flatMap((step, index): Standstill[] => {
    const next = steps[index + 1];
    const [jumpPct, leftPct] = [(next?.progressPct ?? endedAtPct) - step.progressPct, targetPct - step.progressPct];
    const unseenS = Math.max(0, jumpPct - stepPct) * secondsPerPct;
    const silentS = step.leftS - step.arrivedS - STANDSTILL.timesUsual * unseenS;
    const durationS = Math.max(step.lastSeenS - step.arrivedS, repeats ? 0 : silentS);
    const isFinal = !next && (!claimsEnd || leftPct > STANDSTILL.nearEndPct);
    if (leftPct <= Math.max(stepPct, RISE.sidePct / 2) || (durationS < STANDSTILL.shortestS && !isFinal)) return [];

    const before = steps.slice(Math.max(1, index - 2 * RISE.sidePct), index);
    const isBlocked = step.peakMa > STANDSTILL.blockedTimes * levelOf(before);
    const mayCreep = !isBlocked && Math.min(step.progressPct, leftPct) <= STANDSTILL.nearEndPct;
    const allowedS = Math.max(
      index === 0 ? STANDSTILL.longestStartS : STANDSTILL.shortestS,
      (mayCreep ? STANDSTILL.timesUsualNearEnd : STANDSTILL.timesUsual) * stepPct * secondsPerPct,
    );
    // A motor that finds its end by pressing may take an obstacle for it, and even set its position to the end.
    const gaveUp = isFinal && claimsEnd && isBlocked && step.leftS - step.arrivedS < (leftPct * secondsPerPct) / 2;
    return durationS >= allowedS || gaveUp ? [{ atPct: step.positionPct, durationS, isFinal }] : [];
  });
  return standstills.find((it) => it.isFinal) ?? standstills[0] ?? null;
}
