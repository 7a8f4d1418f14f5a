/** Measures one run from its recording. What the figures mean is for findings.ts to say. */
import { isMoving, type Config, type Direction, type MotorState } from '../protocol/messages';
import { SETTINGS } from '../protocol/settings';
import { phasesOf, swingsUntilS, type Phases } from './phases';
import { findRises, type Rise } from './rises';
import type { RunRecording } from './RunRecording';
import { findStandstill, type Standstill } from './standstill';
import { highest, middleOf, sum } from './statistics';
import {
  finerPositions,
  hasCurrent,
  levelOf,
  positionsOf,
  secondsPerPctOf,
  sentTimesS,
  stepsOf,
  type ProfilePoint,
  type Step,
} from './steps';
import { contains, joined, lengthPct, spanOf, stretchBetween, within, type Stretch } from './stretch';
import type { Sample } from './trace';
import { PHASES, REPORTS, TRAVEL } from './tuning';

export type Thresholds = Pick<Config, 'travelTimeS' | 'maxOpenPct' | 'overcurrentMa' | 'maxRunS'>;

export type RunEnding = Exclude<MotorState, Direction> | 'reversed' | 'linkLost';

export interface RunEnd {
  ending: RunEnding;
  /** The report that ended the run, if one did. */
  report: Sample | null;
}

/** Why a run could not have shown a tight spot. */
export type Untested = 'noPosition' | 'noCurrent' | 'short' | 'fewReports' | 'uneven';

export interface Run {
  direction: Direction;
  ending: RunEnding;
  fromPct: number | null;
  toPct: number | null;
  durationS: number;
  /** It went from one end of the travel to the other. */
  isWhole: boolean;
  /** Its start, its end or a stretch in between went unseen. */
  partial: boolean;
  /** The steady travel. */
  profile: Step[];
  /** All of its movement: the start, the steady travel and the creep. */
  stroke: Step[];
  /** The travel in which a tight spot would have shown, with the start and the stop at an end of the travel. */
  tested: Stretch[];
  untested: Untested | null;
  rises: Rise[];
  standstill: Standstill | null;
  /** What 0 to 100 % would take: at its usual speed throughout, and with its start and creep. Null for a short run. */
  fullTravel: { cruisingS: number; overallS: number } | null;
  /** The highest current of the start, and the highest after its first spike. Null when the start was not seen. */
  surgeMa: number | null;
  startMa: number | null;
  meanMa: number | null;
  /** The highest running current that lasted, which leaves out a knock. */
  load: ProfilePoint | null;
  /** The highest current at its last positions, where it may have pressed against something. */
  lastMa: number | null;
  /** The highest current of all. */
  highestMa: number | null;
}

export const movedPct = ({ fromPct, toPct }: Pick<Run, 'fromPct' | 'toPct'>) =>
  fromPct === null || toPct === null ? 0 : Math.abs(toPct - fromPct);

export const reachedEnd = ({ ending }: Pick<Run, 'ending'>) => ending === 'open' || ending === 'closed';

/** A motor that is back at the end that it was leaving has turned round between two reports. */
export function endingOf(direction: Direction, next: MotorState): RunEnding {
  const endBehind = direction === 'opening' ? 'closed' : 'open';
  return isMoving(next) || next === endBehind ? 'reversed' : next;
}

const highestOf = (currents: readonly (number | null)[]) => highest(currents, (ma) => ma ?? -Infinity) ?? null;

/** Current times time over some steps, divided by that time: so a battery that only slows the run does not raise it. */
export const meanMaOf = (steps: readonly Step[]) =>
  sum(steps.map((step) => step.currentMa * (step.leftS - step.arrivedS))) /
  sum(steps.map((step) => step.leftS - step.arrivedS));

function loadOf(steps: readonly Step[]): ProfilePoint | null {
  const lasting = steps.slice(1, -1).map(({ positionPct, currentMa }, index) => ({
    positionPct,
    currentMa: middleOf(steps[index]?.currentMa ?? 0, currentMa, steps[index + 2]?.currentMa ?? 0),
  }));
  return highest(lasting, (point) => point.currentMa) ?? null;
}

/** A motor that is told to stop may coast from this time into its run, which shows neither its pace nor its load. */
const coastsFromS = (steps: readonly Step[], ending: RunEnding) =>
  (steps.at(-1)?.leftS ?? 0) - (ending === 'stopped' || ending === 'reversed' ? TRAVEL.longestCoastS : 0);

/** Leaves out the current as it dies away, beside which the load just before would look like a rise. */
function withoutCoast(phases: Phases, fromS: number): Phases {
  const lowMa = levelOf(phases.travel) / PHASES.raisedTimes;
  const lastDriven = phases.travel.findLastIndex((step) => step.arrivedS <= fromS || step.currentMa >= lowMa);
  return { ...phases, travel: phases.travel.slice(0, lastDriven + 1) };
}

function fullTravelOf(steps: readonly Step[], ending: RunEnding, limitPct: number): Run['fullTravel'] {
  const fromS = coastsFromS(steps, ending);
  const driven = steps.filter((step) => step.arrivedS <= fromS);
  const secondsPerPct = secondsPerPctOf(driven);
  // From its first movement, because a motor may say that it runs well before it does.
  const [first, last] = [driven[1], driven.at(-1)];
  if (!first || !last || !secondsPerPct || last.progressPct < TRAVEL.shortestTimed * limitPct) return null;
  const unseenPct = 100 - (last.progressPct - first.progressPct);
  return { cruisingS: 100 * secondsPerPct, overallS: last.arrivedS - first.arrivedS + unseenPct * secondsPerPct };
}

/** The stretches over which these positions lie close enough together. */
const seenOver = (positions: readonly number[]) =>
  joined(
    positions.map((pct) => stretchBetween(pct, pct)),
    REPORTS.longestGapPct,
  );

/** Where a run began or stopped on the way, a tight spot would lack a side, so a margin is left out there. */
function searchedStretch(travel: readonly Step[], run: Pick<Run, 'fromPct' | 'toPct'>, limitPct: number): Stretch {
  const steady = spanOf(travel);
  const went = stretchBetween(run.fromPct ?? 0, run.toPct ?? 0);
  const marginPct = TRAVEL.samePlacePct;
  return {
    fromPct: went.fromPct <= marginPct ? 0 : steady.fromPct + marginPct,
    toPct: went.toPct >= limitPct - marginPct ? Math.max(limitPct, went.toPct) : steady.toPct - marginPct,
  };
}

/** The steady travel so far, for drawing a run that is under way. */
export function profileSoFar(recording: RunRecording): Step[] {
  const steps = stepsOf(recording, sentTimesS(recording.samples), positionsOf(recording.samples));
  const { travel, creep } = phasesOf(steps.filter(hasCurrent), null);
  return [...travel, ...creep];
}

function currentsOf({ samples, origin }: RunRecording, timesS: readonly number[], phases: Phases) {
  const { start, travel, creep, press } = phases;
  const highestBetween = (fromS: number, untilS: number) =>
    highestOf(
      samples.map(({ currentMa }, i) => ((timesS[i] ?? 0) >= fromS && (timesS[i] ?? 0) < untilS ? currentMa : null)),
    );
  const startEndS = start.at(-1)?.leftS ?? PHASES.surgeS;
  return {
    surgeMa: origin && highestBetween(0, startEndS),
    startMa: origin && highestBetween(PHASES.surgeS, startEndS),
    meanMa: meanMaOf(travel) || null,
    load: loadOf([...travel, ...creep]),
    lastMa: highestBetween(Math.max(PHASES.surgeS, press[0]?.arrivedS ?? 0), Infinity),
    highestMa: highestBetween(0, Infinity),
  };
}

export function measureRun(recording: RunRecording, { ending, report }: RunEnd, thresholds: Thresholds): Run {
  const { direction, origin, samples } = recording;
  const timesS = sentTimesS(report ? [...samples, report] : samples);
  const positions = positionsOf(samples);
  const steps = stepsOf(recording, timesS, positions);
  const read = stepsOf(recording, timesS, finerPositions(positions)).filter(hasCurrent);
  const secondsPerPct = secondsPerPctOf(steps);
  const phases = withoutCoast(phasesOf(read, secondsPerPct), coastsFromS(steps, ending));
  const { start, travel, creep } = phases;

  const firstPct = steps[0]?.positionPct ?? 0;
  const fromPct = origin?.positionPct ?? samples.find((it) => it.positionPct !== null)?.positionPct ?? null;
  const toPct = report?.positionPct ?? steps.at(-1)?.positionPct ?? null;
  const limitPct = thresholds.maxOpenPct ?? (ending === 'open' && toPct ? toPct : 100);
  const standstill = findStandstill(steps, {
    secondsPerPct: secondsPerPct ?? (thresholds.travelTimeS ?? SETTINGS.travelTimeS.max) / 100,
    endedAtPct: Math.abs((toPct ?? 0) - firstPct),
    targetPct: direction === 'opening' ? limitPct - firstPct : firstPct,
    claimsEnd: reachedEnd({ ending }),
  });

  const { rises, isUneven } = findRises(travel);
  const settledS = swingsUntilS(phases);
  const swinging = travel.filter((step) => step.arrivedS < settledS);
  const searched = searchedStretch(travel, { fromPct, toPct }, limitPct);
  const ends = [searched.fromPct, searched.toPct];
  const seen = within(searched, seenOver([...ends, ...read.map((step) => step.positionPct)]));
  const steadyPct = lengthPct(spanOf(travel));
  const wentPct = movedPct({ fromPct, toPct });
  const reasons: [Untested, boolean][] = [
    ['noPosition', steps.length === 0],
    ['noCurrent', read.length === 0],
    ['short', wentPct < TRAVEL.shortestTimed * limitPct && steadyPct < TRAVEL.shortestTested * limitPct],
    ['fewReports', travel.length < REPORTS.fewestPositions || sum(seen.map(lengthPct)) < lengthPct(searched) / 2],
    ['uneven', isUneven],
  ];
  const untested = reasons.find(([, applies]) => applies)?.[0] ?? null;
  const hasHole = seenOver([fromPct ?? 0, toPct ?? 0, ...steps.map((step) => step.positionPct)]).length > 1;

  return {
    direction,
    ending,
    fromPct,
    toPct,
    durationS: timesS.at(-1) ?? 0,
    isWhole: wentPct >= limitPct - 2 * TRAVEL.samePlacePct && !standstill?.isFinal,
    partial: origin === null || ending === 'linkLost' || ending === 'unknown' || hasHole,
    profile: travel,
    stroke: [...start.slice(1), ...travel, ...creep],
    tested: untested ? [] : seen,
    untested,
    rises: untested ? [] : rises.filter((rise) => !swinging.some((step) => contains(rise.stretch, step.positionPct))),
    standstill,
    fullTravel: standstill ? null : fullTravelOf(steps, ending, limitPct),
    ...currentsOf(recording, timesS, phases),
  };
}
