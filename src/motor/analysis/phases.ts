/** Tells the steady travel of a run from its start, its braking and creep, and its pressing against the end stop. */
import type { Dwell, Moment, Motion } from './motion';
import { SURGE_MS } from './RunRecording';
import { highest, mean, median, scatter, trendOf } from './statistics';

export interface Phases {
  /** The steady travel lies between these two times. */
  travelFromS: number;
  travelUntilS: number;
  /** Null unless the current rose as the run reached its end. */
  pressFromS: number | null;
  /** How much later than at full speed the start left the motor. */
  startDelayS: number;
  /** The longest that a start of this motor can be; Infinity until one has been seen. */
  longestStartS: number;
  /** Switched straight on: one spike at once, and over by the end of the surge. */
  isPlainStart: boolean;
}

/** Under this share of its usual speed the motor is starting or creeping; a tight spot slows it less. */
const SLOW_SPEED = 0.55;
const START = {
  maxS: 4,
  maxPct: 15,
  steadyS: 0.6,
  referenceFromS: 2.5,
  referenceUntilS: 6,
  over: 1.15,
  drift: 0.08,
  steepestFall: 1.7,
  plainSpike: 1.5,
  plainWithin: 0.2,
};
const BRAKING = { lastShare: 0.4, dip: 0.5, taper: 0.9, dragging: 1.5 };
const PRESS = { rise: 1.2, minPct: 4, maxPct: 8, maxShare: 0.15, maxS: 1.2, maxGrowth: 0.3 };
/** The current is compared with its level over this much travel before. */
const LEVEL_OVER_PCT = 20;

const currents = (moments: readonly Moment[]) => moments.map((moment) => moment.meanMa);

const leadingUpTo = (moments: readonly Moment[], progressPct: number) =>
  moments.filter(
    (it) => it.readings > 0 && it.progressPct < progressPct && it.progressPct >= progressPct - LEVEL_OVER_PCT,
  );

/** The usual current over the travel that leads up to a place; NaN when there is none. */
export const levelBefore = (moments: readonly Moment[], progressPct: number) =>
  median(currents(leadingUpTo(moments, progressPct)));

/** How far a dwell is ahead of a motor that runs at the slow speed. It falls while starting and creeping. */
const leadPct = (dwell: Dwell, secondsPerPct: number) =>
  dwell.progressPct - (SLOW_SPEED * dwell.arrivedS) / secondsPerPct;

function startDelay({ dwells, secondsPerPct }: Motion): { untilS: number; delayS: number } {
  const early = dwells.filter((dwell) => dwell.arrivedS <= START.maxS || dwell.progressPct <= START.maxPct);
  const knee = secondsPerPct && highest(early, (dwell) => -leadPct(dwell, secondsPerPct));
  if (!knee) return { untilS: 0, delayS: 0 };
  return { untilS: knee.arrivedS, delayS: Math.max(0, knee.arrivedS - knee.progressPct * secondsPerPct) };
}

function isPlainStart(moments: readonly Moment[]): boolean {
  const after = moments.findIndex(({ atS }) => atS >= SURGE_MS / 1000);
  const [firstMa = 0, ...surge] = currents(moments.slice(0, after + 1));
  const usualMa = median(currents(moments.filter(({ atS }) => atS <= START.referenceUntilS)));
  const lastMa = surge.at(-1) ?? Infinity;
  const isOver = Math.abs(lastMa - usualMa) <= START.plainWithin * usualMa;
  return isOver && firstMa >= START.plainSpike * usualMa && surge.every((currentMa) => currentMa < firstMa);
}

/** The first time from which the current is level, and no higher than it is a little later. */
function settledS(moments: readonly Moment[], earliestS: number): number {
  const lengthS = moments.at(-1)?.atS ?? 0;
  const laterFromS = Math.min(START.referenceFromS, 0.55 * lengthS);
  const later = moments.filter(({ atS }) => atS >= laterFromS);
  const reference = later.filter(({ atS }, index) => index < 5 || atS <= START.referenceUntilS);
  const laterMa = median(currents(reference));
  const noiseMa = Math.min(scatter(currents(later)), 0.15 * laterMa);
  // A lid's load may fall steeply by itself, so the later level is traced back along its own trend.
  const fallMaPerS = Math.max(
    0,
    -trendOf(
      reference,
      (it) => it.atS,
      (it) => it.meanMa,
    ),
  );
  const laterS = median(reference.map((it) => it.atS));
  const steadyS = Math.min(START.steadyS, lengthS / 5);

  for (const [index, { atS, meanMa }] of moments.entries()) {
    if (atS < earliestS) continue;
    if (atS >= Math.min(START.maxS, 0.65 * lengthS)) return atS;
    let until = index + 2;
    while ((moments[until]?.atS ?? Infinity) <= atS + steadyS) until++;
    const ahead = currents(moments.slice(index, until));
    const half = Math.floor(ahead.length / 2);
    const driftMa = Math.abs(mean(ahead.slice(0, half)) - mean(ahead.slice(-half)));
    const usualMa = Math.min(START.steepestFall * laterMa, laterMa + fallMaPerS * Math.max(0, laterS - atS));
    const isLevel = driftMa <= START.drift * usualMa + (2 * noiseMa) / Math.sqrt(half);
    if (isLevel && meanMa <= START.over * usualMa + 2 * noiseMa && mean(ahead) <= START.over * usualMa) return atS;
  }
  return earliestS;
}

/** When the motor began to slow down for its end: by its speed, or by the fall in current as it brakes. */
function brakingFromS({ dwells, secondsPerPct }: Motion, moments: readonly Moment[]): number {
  const endPct = dwells.at(-1)?.progressPct ?? 0;
  const fromPct = (1 - BRAKING.lastShare) * endPct;
  const late = dwells.filter((dwell) => dwell.progressPct >= fromPct);
  const knee = secondsPerPct ? highest(late, (dwell) => leadPct(dwell, secondsPerPct)) : undefined;
  const kneePct = knee?.progressPct ?? endPct;
  const slowMa = median(
    late.filter((dwell) => dwell.progressPct >= kneePct).map((dwell) => mean(currents(dwell.moments))),
  );
  // A motor that slows while it draws far more is dragging, not creeping.
  const isDragging = slowMa > BRAKING.dragging * levelBefore(moments, kneePct) && endPct - kneePct > PRESS.maxPct;
  const slowS = knee && knee !== dwells.at(-1) && !isDragging ? knee.arrivedS : Infinity;

  // The level is the lower of two, so that neither a falling load nor the end of a tight spot looks like braking.
  const usualMa = median(currents(moments));
  const lastFast = moments.findLastIndex(({ atS }) => atS <= slowS);
  let from = moments.findIndex(
    ({ progressPct, meanMa }, index) =>
      progressPct >= fromPct &&
      meanMa < BRAKING.dip * usualMa &&
      Math.min(moments[index - 1]?.meanMa ?? 0, moments[index + 1]?.meanMa ?? 0) < BRAKING.taper * usualMa &&
      meanMa < BRAKING.dip * levelBefore(moments, progressPct),
  );
  if (from < 0 && slowS === Infinity) return Infinity;
  if (from < 0 || from > lastFast) from = lastFast;
  const taperMa = BRAKING.taper * Math.min(usualMa, levelBefore(moments, moments[from]?.progressPct ?? 0));
  while ((moments[from - 1]?.meanMa ?? Infinity) < taperMa) from--;
  return moments[from]?.atS ?? Infinity;
}

/** When the last rise in current began, as the motor met its end stop or whatever else stopped it. */
function lastRiseFromS(moments: readonly Moment[], stepPct: number): number | null {
  const { progressPct: endPct = 0, atS: endS = 0 } = moments.at(-1) ?? {};
  const zonePct = endPct - Math.max(Math.min(PRESS.maxPct, PRESS.maxShare * endPct), PRESS.minPct, stepPct);
  const before = leadingUpTo(moments, zonePct);
  const usualMa = median(currents(before)) || levelBefore(moments, endPct);
  // A load that grows along the travel is higher at the end without any pressing.
  const growthMa =
    trendOf(
      before,
      (it) => it.progressPct,
      (it) => it.meanMa,
    ) *
    (LEVEL_OVER_PCT / 2 + PRESS.maxPct);
  const raisedMa = PRESS.rise * (usualMa + Math.min(Math.max(0, growthMa), PRESS.maxGrowth * usualMa));

  // The current may already have been cut in the last report or two.
  let from = moments.findLastIndex(({ progressPct, meanMa }) => progressPct >= endPct - 1 && meanMa > raisedMa);
  // A position that is only estimated runs on while the motor presses, so the zone is also one of time.
  const isRaised = (it?: Moment) =>
    it && it.meanMa > raisedMa && (it.progressPct >= zonePct || it.atS >= endS - PRESS.maxS);
  while (from > 0 && isRaised(moments[from - 1])) from--;
  return moments[from]?.atS ?? null;
}

export function phasesOf(
  motion: Motion,
  ending: { reachedEnd: boolean; blocked: boolean },
  longestStartS: number,
): Phases {
  const moments = motion.moments.filter((moment) => moment.readings > 0);
  const start = startDelay(motion);
  const earliestS = Math.max(SURGE_MS / 1000, start.untilS);
  const running = moments.filter(({ atS }) => atS >= earliestS);

  const riseS = ending.reachedEnd || ending.blocked ? lastRiseFromS(running, motion.stepPct ?? 1) : null;
  const brakingS = ending.reachedEnd ? brakingFromS(motion, running) : Infinity;
  const stillS = ending.blocked ? motion.dwells.at(-1)?.arrivedS : null;
  const travelUntilS = Math.min(riseS ?? Infinity, brakingS, stillS ?? Infinity);
  const isPlain = start.untilS === 0 && isPlainStart(moments);
  const beforeEnd = moments.filter(({ atS }) => atS < travelUntilS);
  return {
    travelFromS: isPlain ? earliestS : Math.min(settledS(beforeEnd, earliestS), longestStartS),
    travelUntilS,
    pressFromS: ending.reachedEnd ? riseS : null,
    startDelayS: start.delayS,
    longestStartS,
    isPlainStart: isPlain,
  };
}
