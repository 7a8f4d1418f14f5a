/** Measures one run from its recording. What the figures mean is for findings.ts to say. */
import type { Config, Direction } from '../protocol/messages';
import { SETTINGS } from '../protocol/settings';
import { judgedStretches, profileOf, type ProfilePoint } from './loadProfile';
import { motionOf, type Moment, type Motion } from './motion';
import { phasesOf, type Phases } from './phases';
import { LONGEST_STEP_PCT, outcomeOf, type Outcome, type RunEnd, type RunEnding } from './runEnd';
import { SURGE_MS, type RunRecording } from './RunRecording';
import { findStandstill, type Standstill } from './standstill';
import { highest, median, sum } from './statistics';
import { contains, type Stretch } from './stretch';
import { findTightSpots, type Rise } from './tightSpots';
import { GAP_MS } from './trace';

export { LONGEST_STEP_PCT, type ProfilePoint, type RunEnding };

export type Thresholds = Pick<Config, 'travelTimeS' | 'maxOpenPct' | 'overcurrentMa' | 'maxRunS'>;

/** What a whole travel, from 0 to 100 %, would take by this run. */
export interface FullTravel {
  /** At its usual speed throughout. */
  cruisingS: number;
  /** With its slow start and its creep, but without pressing. */
  overallS: number;
  startDelayS: number;
  /** From reaching the end until stopping. */
  pressingS: number;
}

export interface Run {
  direction: Direction;
  fromPct: number | null;
  toPct: number | null;
  durationS: number;
  /** The highest current of the start; null when the start was not seen. */
  surgeMa: number | null;
  /** Mean, peak and readings are of the steady travel. The peak takes in a jam. */
  meanMa: number | null;
  peakMa: number | null;
  peakAtPct: number | null;
  readings: number;
  /** The highest running current that two readings in a row reached. */
  sustained: { currentMa: number; atPct: number | null } | null;
  /** The highest current while pressing against the end stop; null if it did not press. */
  pressMa: number | null;
  /** The highest current after the first 500 ms, in any phase. */
  highestMa: number | null;
  profile: ProfilePoint[];
  /** The travel that was seen well enough to find a tight spot in. Empty for a nudge. */
  judged: Stretch[];
  /** How long its start lasted; null unless the start was seen and the run was judged. */
  startS: number | null;
  /** The run was long enough to be sure that its start was over. */
  isSettled: boolean;
  tightSpots: Rise[];
  standstill: Standstill | null;
  /** Null unless it covered half the way or more without a standstill. */
  fullTravel: FullTravel | null;
  /** The smallest changes that the motor reports; null while the position's is not known. */
  positionStepPct: number | null;
  currentStepMa: number;
  reachedEnd: boolean;
  /** It ended in a fault as its maximum run duration ran out. */
  ranOutOfTime: boolean;
  /** Null while the run goes on. */
  ending: RunEnding | null;
  /** Its start, its end or a stretch in between went unseen. */
  partial: boolean;
}

/**
 * A bump that begins this soon is the drive finding its speed. A ramp lasts twice the delay that it causes, and
 * after a start at several times the running current, the speed swings for a while longer.
 */
const START_BUMP = { withinS: 0.9, timesDelay: 2.4, hardRise: 3, timesHardStart: 3 };
/** A soft start may last nearly this long, so a shorter run that did not get far may be nothing but start. */
const SETTLED_S = 4;
const START_VARIES_S = 0.4;
const TIMED_SHARE = 0.5;

const peakOf = (moments: readonly Moment[]) => highest(moments, (moment) => moment.peakMa);

/** Until the motor has shown its step, it is the coarsest that its position allows. */
const coarsestStepPct = (positionPct: number) => [10, 5, 2].find((step) => positionPct % step === 0) ?? 1;

/** A start that seems to last longer than this motor's earlier ones has run into a heavy stretch. */
function longestStartS(earlier: readonly Run[], direction: Direction): number {
  const starts = earlier.flatMap((run) => (run.direction === direction && run.startS !== null ? [run.startS] : []));
  return starts.length > 0 ? Math.max(...starts) + START_VARIES_S : Infinity;
}

function hasHole({ moments, periodS, stepPct }: Motion): boolean {
  return moments.some((moment, index) => {
    const before = moments[index - 1] ?? moment;
    const [silentS, jumpPct] = [moment.atS - before.untilS, moment.progressPct - before.progressPct];
    return (
      silentS > GAP_MS / 1000 && (jumpPct > LONGEST_STEP_PCT || (silentS > 2.5 * periodS && jumpPct > (stepPct ?? 1)))
    );
  });
}

function fullTravelOf(motion: Motion, { startDelayS }: Phases, neededPct: number, outcome: Outcome): FullTravel | null {
  const { dwells, secondsPerPct, stepPct } = motion;
  const [before, last] = dwells.slice(-2);
  if (!before || !last || !secondsPerPct || last.progressPct < neededPct) return null;
  const sawEnd = outcome.reachedEnd && outcome.lastJumpPct <= (stepPct ?? 1);
  const lastDwellS = sawEnd ? Math.max(0, outcome.durationS - last.arrivedS) : 0;
  // With a coarse position, up to a step of the travel falls in the last dwell.
  const lastStepS = Math.min(
    lastDwellS,
    (last.arrivedS - before.arrivedS) * (outcome.lastJumpPct > 0 ? 1 : 1 - 1 / (stepPct ?? 1)),
  );
  const seenPct = last.progressPct + (sawEnd ? outcome.lastJumpPct : 0);
  const overallS = last.arrivedS + lastStepS + (100 - seenPct) * secondsPerPct;
  return { cruisingS: 100 * secondsPerPct, overallS, startDelayS, pressingS: lastDwellS - lastStepS };
}

function sustainedOf(moments: readonly Moment[], { positionAt }: Motion): Run['sustained'] {
  const pairs = moments
    .slice(1)
    .map((moment, index) => ({ moment, currentMa: Math.min(moment.meanMa, moments[index]?.meanMa ?? 0) }));
  const top = highest(pairs, (pair) => pair.currentMa);
  return top ? { currentMa: Math.round(top.currentMa), atPct: positionAt?.(top.moment.progressPct) ?? null } : null;
}

/** The steady travel with its profile and tight spots, less any bump that still belongs to the start. */
function steadyTravel(motion: Motion, phases: Phases, findSpots: (profile: ProfilePoint[]) => Rise[]) {
  const describe = (moments: Moment[]) => {
    const profile = profileOf(motion, moments);
    return { moments, profile, tightSpots: findSpots(profile) };
  };
  const travel = describe(
    motion.moments.filter((it) => it.readings > 0 && it.atS >= phases.travelFromS && it.atS < phases.travelUntilS),
  );
  const hardMa = START_BUMP.hardRise * median(travel.moments.map((moment) => moment.meanMa));
  const hard = motion.moments.findLast((it) => it.atS < phases.travelFromS && it.meanMa > hardMa);
  const hardUntilS = hard ? hard.atS + Math.min(motion.periodS, SURGE_MS / 2000) : 0;
  const startS = Math.max(
    phases.isPlainStart ? 0 : START_BUMP.withinS,
    START_BUMP.timesDelay * phases.startDelayS,
    START_BUMP.timesHardStart * hardUntilS,
  );
  const latestEndS = Math.min(Math.max(SETTLED_S, 2 * startS), phases.longestStartS + START_BUMP.withinS);
  const isIn = ({ stretch }: Rise, moment: Moment) => contains(stretch, motion.positionAt?.(moment.progressPct) ?? NaN);
  const early = travel.tightSpots.find((spot) => {
    const within = travel.moments.filter((moment) => isIn(spot, moment));
    return (within[0]?.atS ?? Infinity) < startS && (within.at(-1)?.atS ?? 0) < latestEndS;
  });
  if (!early) return travel;
  return describe(travel.moments.slice(travel.moments.findLastIndex((moment) => isIn(early, moment)) + 2));
}

/**
 * @param end null while the run goes on
 * @param earlier the visit's earlier runs, newest first, which show the motor's step and how long it takes to start
 */
export function measureRun(
  recording: RunRecording,
  end: RunEnd | null,
  thresholds: Thresholds,
  earlier: readonly Run[],
): Run {
  const { direction, origin, slices, currentStepMa } = recording;
  const ending = end?.ending ?? null;
  const motion = motionOf(slices, direction, end?.report?.atMs ?? null);
  const { positionAt } = motion;
  const knownStepPct = earlier[0]?.positionStepPct ?? null;
  const limitPct = thresholds.maxOpenPct ?? 100;

  const lastPct = slices.at(-1)?.positionPct ?? null;
  const stepPct = motion.stepPct ?? knownStepPct ?? coarsestStepPct(lastPct ?? 0);
  const secondsPerPct = motion.secondsPerPct ?? (thresholds.travelTimeS ?? SETTINGS.travelTimeS.max) / 100;
  const outcome = outcomeOf(end, motion, { direction, lastPct, stepPct, secondsPerPct }, thresholds);
  const { toPct, durationS, lastJumpPct, reachedEnd, missedEnd, ranOutOfTime, faulted } = outcome;

  const standstill = findStandstill(motion, outcome, stepPct, secondsPerPct);
  const blocked = faulted || standstill?.isFinal === true;
  const phases = phasesOf(motion, { reachedEnd, blocked }, longestStartS(earlier, direction));
  // A run under way is measured again for each redraw, and is judged only when it has ended.
  const travel = steadyTravel(motion, phases, (profile) => (end ? findTightSpots(profile, currentStepMa) : []));
  const crossedHalf = reachedEnd && (motion.dwells.at(-1)?.progressPct ?? 0) >= TIMED_SHARE * limitPct;
  const isSettled = durationS >= SETTLED_S || crossedHalf;
  const judged = isSettled ? judgedStretches(travel.profile, limitPct) : [];

  const read = motion.moments.filter((moment) => moment.readings > 0);
  const pastSurge = read.filter(({ atS }) => atS >= SURGE_MS / 1000);
  const travelFromS = Math.min(travel.moments[0]?.atS ?? phases.travelFromS, phases.travelUntilS);
  const loaded = blocked ? pastSurge.filter(({ atS }) => atS >= travelFromS || judged.length === 0) : travel.moments;
  const peak = peakOf(loaded);
  // A run whose last reports were lost still went the whole way, and less of it shows its pace.
  const timedPct = TIMED_SHARE * Math.max(limitPct / 2, limitPct - lastJumpPct);
  const readings = sum(travel.moments.map((moment) => moment.readings));
  return {
    direction,
    fromPct: origin?.positionPct ?? positionAt?.(0) ?? null,
    toPct,
    durationS,
    surgeMa: origin && (peakOf(read.filter(({ atS }) => atS < travelFromS))?.peakMa ?? null),
    meanMa: readings > 0 ? sum(travel.moments.map((moment) => moment.meanMa * moment.readings)) / readings : null,
    peakMa: peak?.peakMa ?? null,
    peakAtPct: (peak && positionAt?.(peak.progressPct)) ?? null,
    readings,
    sustained: sustainedOf(loaded, motion),
    pressMa: peakOf(read.filter(({ atS }) => atS >= (phases.pressFromS ?? Infinity)))?.peakMa ?? null,
    highestMa: peakOf(pastSurge)?.peakMa ?? null,
    profile: travel.profile,
    judged,
    startS: origin && judged.length > 0 ? travelFromS : null,
    isSettled,
    tightSpots: isSettled ? travel.tightSpots : [],
    standstill,
    fullTravel: standstill ? null : fullTravelOf(motion, phases, timedPct, outcome),
    positionStepPct: motion.stepPct ?? knownStepPct,
    currentStepMa,
    reachedEnd,
    ranOutOfTime,
    ending,
    partial: origin === null || ending === 'linkLost' || ending === 'unknown' || missedEnd || hasHole(motion),
  };
}

/** The share of the overcurrent threshold that a current leaves unused; negative if it is over. */
export function headroomPct(peakMa: number | null, overcurrentMa: number | null | undefined): number | null {
  return peakMa === null || overcurrentMa == null ? null : ((overcurrentMa - peakMa) / overcurrentMa) * 100;
}
