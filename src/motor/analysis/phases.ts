/** Tells the steady travel of a run from its start, its braking and creep, and its pressing against the end stop. */
import { highest, median, quantile } from './statistics';
import { levelOf, type Step } from './steps';
import { PHASES, RISE, STANDSTILL } from './tuning';

export interface Phases {
  start: Step[];
  travel: Step[];
  creep: Step[];
  press: Step[];
}

/** The usual current over the travel that comes next in the list. */
function levelAfter(steps: readonly Step[], index: number): number {
  const fromPct = steps[index]?.progressPct ?? 0;
  const isNear = (step: Step, rank: number) => rank < 2 || Math.abs(step.progressPct - fromPct) <= RISE.sidePct;
  return levelOf(steps.slice(index + 1, index + 1 + RISE.sidePct).filter(isNear));
}

/** Walks down from a peak, and gives the first index at which the current is no higher than what follows it. */
function footOf(steps: readonly Step[], peakIndex: number, isInReach: (step: Step) => boolean): number {
  const foot = steps.findIndex(
    (step, index) =>
      index >= peakIndex && !(isInReach(step) && step.currentMa > PHASES.raisedTimes * levelAfter(steps, index)),
  );
  return foot < 0 ? steps.length : foot;
}

function startLength(steps: readonly Step[]): number {
  const movedAtS = steps[1]?.arrivedS ?? 0;
  const early = steps.filter(
    (step) => step.arrivedS - movedAtS <= PHASES.startPeakS && step.progressPct <= PHASES.startPeakPct,
  );
  const peak = highest(early, (step) => step.currentMa);
  const isHump = peak && peak.currentMa > PHASES.raisedTimes * levelAfter(steps, early.length - 1);
  const surge = steps.filter((step, index) => index === 0 || step.arrivedS < PHASES.surgeS);
  const peakIndex = Math.max(surge.length, isHump ? steps.indexOf(peak) : 0);
  return footOf(steps, peakIndex, (step) => step.arrivedS - movedAtS <= PHASES.longestStartS);
}

/** The last position always counts, because that is where a motor stands while it presses. */
function pressLength(steps: readonly Step[]): number {
  const endPct = steps.at(-1)?.progressPct ?? 0;
  return footOf([...steps].reverse(), 1, (step) => endPct - step.progressPct <= PHASES.longestPressPct);
}

/** Where the motor began to slow down for its end: by its speed, or by the fall in current as it brakes. */
function brakingIndex(steps: readonly Step[], secondsPerPct: number | null): number {
  const lateFromPct = (1 - PHASES.brakingShare) * (steps.at(-1)?.progressPct ?? 0);
  const late = steps.filter((step) => step.progressPct >= lateFromPct);
  const currents = steps.map((step) => step.currentMa);
  const lightMaBefore = (index: number) => quantile(currents.slice(0, index), PHASES.lightShare);
  const lastMaBefore = (index: number) => median(currents.slice(Math.max(0, index - RISE.sidePct), index));
  // Against both, so that neither the end of a tight spot nor a load that falls by itself is taken for a dip.
  const dip = currents.findIndex(
    (currentMa, index) =>
      index >= steps.length - late.length &&
      currentMa < PHASES.brakingTimes * lastMaBefore(index) &&
      currentMa < PHASES.brakingTimes * lightMaBefore(index),
  );
  if (dip >= 0) {
    const lightMa = lightMaBefore(dip);
    return currents.slice(0, dip).findLastIndex((currentMa) => currentMa >= lightMa) + 1;
  }
  if (!secondsPerPct) return steps.length;

  // Its lead over a motor that creeps all the way is greatest just where it begins to creep itself.
  const knee = highest(late, (step) => step.progressPct - (PHASES.brakingTimes * step.arrivedS) / secondsPerPct);
  const index = knee ? steps.indexOf(knee) : steps.length;
  const isDragging = levelOf(steps.slice(index)) > STANDSTILL.blockedTimes * levelOf(steps.slice(0, index));
  return isDragging || index === steps.length - 1 ? steps.length : index;
}

/** Until when the current may still swing after a hard start, as the drive finds its speed. */
export function swingsUntilS({ start, travel }: Phases): number {
  const hardMa = PHASES.hardStartTimes * levelOf(travel);
  return PHASES.hardStartTimes * (start.findLast((step) => step.currentMa > hardMa)?.leftS ?? 0);
}

/** @param steps those with a current */
export function phasesOf(steps: readonly Step[], secondsPerPct: number | null): Phases {
  const start = steps.slice(0, startLength(steps));
  const rest = steps.slice(start.length);
  const moving = rest.slice(0, rest.length - pressLength(rest));
  const travel = moving.slice(0, brakingIndex(moving, secondsPerPct));
  return { start, travel, creep: moving.slice(travel.length), press: rest.slice(moving.length) };
}
