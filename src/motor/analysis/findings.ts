/** What the measurements of one finished run support saying. */
import { FAULT_CODES, RUN_FAULTS } from '../profile';
import { SETTINGS } from '../protocol/settings';
import { milliamps, percent, seconds } from '../wording/format';
import { extraShareOver } from './heavier';
import type { Rise } from './rises';
import { movedPct, reachedEnd, type Run, type Thresholds } from './run';
import type { ProfilePoint } from './steps';
import { describeStretches, lengthPct, spanOf, stretchBetween, type Stretch } from './stretch';
import { HEAVIER, REPORTS, RISE, SETTING, TRAVEL } from './tuning';

/** The gravest first. A `stall` is any stop on the way that nobody asked for: a jam, a trip or another fault. */
export const KINDS = [
  'positionReversed',
  'stall',
  'noCurrent',
  'tightSpot',
  'heavier',
  'maxRun',
  'nearThreshold',
  'travelTime',
] as const;

export interface Finding {
  kind: (typeof KINDS)[number];
  /** A few words, for the verdict. */
  title: string;
  text: string;
  advice: string;
  /** Seen once, it is certain. Wind or a low battery can cause the others for one run. */
  isFact?: boolean;
  positionPct?: number;
  stretch?: Stretch;
  /** How much more current a tight or heavier stretch draws. */
  share?: number;
  /** From the last steady current to the one at which the motor tripped, where a report showed it. */
  climb?: ProfilePoint[];
}

/** A run, with the settings that it ran under. One that changed during the run is null. */
export interface NumberedRun extends Run, Required<Thresholds> {
  /** Counts from 1 through the visit. */
  number: number;
  endedAtWallMs: number;
  /** The faults that the motor listed as the run ended. Empty until it has said. */
  faultCodes: readonly number[];
  /** The link was down at some time after this run and before the next, so runs may be missing. */
  gapAfter: boolean;
}

export interface RecordedRun extends NumberedRun {
  /** What this run showed. The verdict says which of them still stand. */
  findings: Finding[];
}

/** Whether a finding is about the mechanism, and not about a setting that fits it badly. */
export const isMechanical = ({ kind }: Finding) => KINDS.indexOf(kind) < KINDS.indexOf('maxRun');

const at = (positionPct: number | null) => (positionPct === null ? '' : ` at ${percent(positionPct)}`);
/** Sampled current does not support a finer figure than 5 %. */
const describeShare = (share: number) => percent(Math.round(share * 20) * 5);

function tightSpot(rise: Rise): Finding {
  const where =
    lengthPct(rise.stretch) >= 2 * RISE.sidePct ? ` ${describeStretches([rise.stretch])}` : at(rise.positionPct);
  return {
    kind: 'tightSpot',
    title: `Tight${where}`,
    text: `Current rises ${describeShare(rise.share)} there`,
    advice: 'Look for rubbing or an obstruction.',
    ...rise,
  };
}

/** The earlier runs that show what is usual for this one. A heavier run must not become the measure of the next. */
export const baselineRuns = (run: NumberedRun, earlier: readonly RecordedRun[]) =>
  earlier.filter(
    ({ direction, travelTimeS, tested, findings }) =>
      direction === run.direction &&
      travelTimeS === run.travelTimeS &&
      tested.length > 0 &&
      findings.every(({ kind }) => kind !== 'heavier' && kind !== 'noCurrent'),
  );

function heavier(run: NumberedRun, earlier: readonly RecordedRun[]): Finding | null {
  if (run.untested === 'short' || run.standstill) return null;
  const stretch = spanOf(run.stroke);
  const share = extraShareOver(stretch, run, baselineRuns(run, earlier));
  if (!(share >= HEAVIER.stroke)) return null;
  return {
    kind: 'heavier',
    title: 'Heavier than before',
    text: `Current is ${describeShare(share)} higher than in earlier runs`,
    advice: 'Look for something that drags, or for a new load such as snow or wind.',
    positionPct: Math.round((stretch.fromPct + stretch.toPct) / 2),
    stretch,
    share,
  };
}

function positionReversed(run: NumberedRun): Finding | null {
  const { direction, fromPct, toPct, durationS, stroke, maxOpenPct } = run;
  if (fromPct === null || toPct === null) return null;
  const wentBackPct = direction === 'opening' ? fromPct - toPct : toPct - fromPct;
  if (wentBackPct < REPORTS.longestGapPct || lengthPct(spanOf(stroke)) > TRAVEL.samePlacePct) return null;
  const mayHaveCoasted = durationS < TRAVEL.longestCoastS && !reachedEnd(run);
  // Told to open from beyond a lowered limit, a motor comes back to that limit.
  const cameBackToLimit = direction === 'opening' && toPct >= (maxOpenPct ?? 100) - TRAVEL.samePlacePct;
  if (mayHaveCoasted || cameBackToLimit) return null;
  return {
    kind: 'positionReversed',
    title: 'Position and state disagree',
    text: `It said it was ${direction} while its position went from ${fromPct} to ${percent(toPct)}`,
    advice: 'Watch which way it moves. The motor or its position sensor may be wired in reverse.',
    isFact: true,
  };
}

function noCurrent(run: NumberedRun): Finding | null {
  const isIdle = (run.highestMa ?? Infinity) < REPORTS.idleMa && (run.standstill || run.tested.length > 0);
  if (!isIdle && !run.faultCodes.includes(FAULT_CODES.noCurrent)) return null;
  const hasMoved = run.stroke.length > 0;
  return {
    kind: 'noCurrent',
    title: hasMoved ? 'Movement with no current' : 'No current and no movement',
    text: `It said it was ${run.direction}, and drew almost no current`,
    advice: `Check the motor's wiring.${hasMoved ? " Its position may be the motor's estimate." : ''}`,
    isFact: true,
  };
}

function trip({ ending, toPct, profile, lastMa, overcurrentMa, faultCodes }: NumberedRun): Finding | null {
  const tripMa = ending === 'fault' && lastMa !== null && lastMa >= (overcurrentMa ?? Infinity) ? lastMa : undefined;
  if (tripMa === undefined && !faultCodes.includes(FAULT_CODES.overcurrent)) return null;
  const threshold = overcurrentMa === null ? 'its threshold' : `the threshold of ${milliamps(overcurrentMa)}`;
  return {
    kind: 'stall',
    title: `Tripped${at(toPct)}`,
    text: tripMa ? `It drew ${milliamps(tripMa)}, over ${threshold}` : `It went over ${threshold} between two reports`,
    advice: 'Look for an obstruction there. Raise the threshold only if it moves freely.',
    isFact: true,
    positionPct: toPct ?? undefined,
    climb: tripMa && toPct !== null ? [...profile.slice(-1), { positionPct: toPct, currentMa: tripMa }] : undefined,
  };
}

function standstill({ standstill: found }: Run): Finding | null {
  if (!found) return null;
  return {
    kind: 'stall',
    title: `${found.isFinal ? 'Jammed' : 'Stuck for a while'}${at(found.atPct)}`,
    text: `It was driven for ${seconds(found.durationS)} without moving`,
    advice: 'Check for a jam, a slipping linkage or a position sensor fault.',
    isFact: true,
    positionPct: found.atPct,
  };
}

function outOfTime({ ending, durationS, maxRunS, toPct, faultCodes }: NumberedRun): Finding | null {
  const isLate = ending === 'fault' && durationS >= (maxRunS ?? Infinity) - SETTING.timedWithinS;
  if (!isLate && !faultCodes.includes(FAULT_CODES.runTooLong)) return null;
  return {
    kind: 'maxRun',
    title: `Ran out of time${at(toPct)}`,
    text: `It reached the maximum run duration after ${seconds(durationS)}`,
    advice: 'Check the linkage. If it ran freely, raise the maximum run duration.',
    isFact: true,
  };
}

/** A fault such as a flat battery says nothing about the place where it stopped the motor. */
function otherFault({ ending, toPct, faultCodes }: NumberedRun): Finding | null {
  if (ending !== 'fault' || (faultCodes.length > 0 && !faultCodes.some((code) => RUN_FAULTS.includes(code))))
    return null;
  return {
    kind: 'stall',
    title: `Stopped by a fault${at(toPct)}`,
    text: 'The readings show no cause',
    advice: 'See which fault it is.',
    isFact: true,
    positionPct: toPct ?? undefined,
  };
}

function nearThreshold({ load, overcurrentMa, tested }: NumberedRun): Finding | null {
  if (!load || tested.length === 0 || load.currentMa < (1 - SETTING.nearLimit) * (overcurrentMa ?? Infinity))
    return null;
  return {
    kind: 'nearThreshold',
    title: 'Near the overcurrent threshold',
    text: `It drew ${milliamps(load.currentMa)}${at(load.positionPct)}, against a threshold of ${milliamps(overcurrentMa)}`,
    advice: 'Raise the threshold only if it moves freely.',
    stretch: stretchBetween(load.positionPct, load.positionPct),
  };
}

function nearMaxRun({ durationS, maxRunS, partial }: NumberedRun): Finding | null {
  if (partial || durationS < (1 - SETTING.nearLimit) * (maxRunS ?? Infinity)) return null;
  return {
    kind: 'maxRun',
    title: 'Near the maximum run duration',
    text: `It took ${seconds(durationS)} of the ${maxRunS} s allowed`,
    advice: 'A slower day could trip it. Check the linkage, or raise the maximum run duration.',
  };
}

function travelTime(run: NumberedRun): Finding | null {
  const { fullTravel, travelTimeS, durationS } = run;
  if (!fullTravel || travelTimeS === null) return null;
  const { cruisingS, overallS } = fullTravel;
  const toleranceS = Math.max(SETTING.timedWithinS, SETTING.travelTime * travelTimeS);
  const isSlow =
    Math.min(cruisingS, overallS) > travelTimeS + toleranceS ||
    overallS > (1 + SETTING.travelTimeWithCreep) * travelTimeS + SETTING.timedWithinS;
  // The travel time may have been set by a stopwatch, which takes in the start and the pressing home.
  const longestS = Math.max(cruisingS, overallS, (100 * durationS) / movedPct(run));
  const isFast = travelTimeS > SETTINGS.travelTimeS.min && longestS < travelTimeS - toleranceS;
  if (!isSlow && !isFast) return null;
  return {
    kind: 'travelTime',
    title: `${isSlow ? 'Slower' : 'Faster'} than the travel time`,
    text: `At this pace the whole travel takes ${seconds(overallS)}, where the travel time is ${travelTimeS} s`,
    advice: `${isSlow ? 'Check the battery and look for drag. ' : ''}If it ran freely, correct the travel time in Config.`,
  };
}

/** @param earlier the visit's earlier runs, newest first */
export function findingsOf(run: NumberedRun, earlier: readonly RecordedRun[]): Finding[] {
  const reversed = positionReversed(run);
  if (reversed) return [reversed];
  // One cause is named for a stop, the most telling first.
  const stop = trip(run) ?? noCurrent(run) ?? standstill(run) ?? outOfTime(run) ?? otherFault(run);
  const isAtStop = (rise: Rise) => Math.abs(rise.positionPct - (stop?.positionPct ?? NaN)) <= RISE.sidePct;
  const spots = run.rises.filter((rise) => rise.share >= RISE.tight && !isAtStop(rise));
  const limits = stop ? [] : [nearMaxRun(run), nearThreshold(run)];
  // A tight spot is the better answer, since it names the place.
  const drag = spots.length > 0 ? spots.map(tightSpot) : [heavier(run, earlier)];
  return [stop, ...drag, ...limits, travelTime(run)].filter((finding) => finding !== null);
}
