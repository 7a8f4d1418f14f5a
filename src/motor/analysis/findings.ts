/** What the measurements of one finished run support saying. */
import { SETTINGS } from '../protocol/settings';
import { milliamps, percent, seconds } from '../wording/format';
import { findHeavierStretch } from './heavier';
import { headroomPct, type Run, type Thresholds } from './run';
import { describeStretches, lengthPct, overlapPct, type Stretch } from './stretch';
import type { Rise } from './tightSpots';

export interface Finding {
  kind: 'stall' | 'noCurrent' | 'maxRun' | 'fault' | 'tightSpot' | 'heavier' | 'headroom' | 'travelTime';
  /** A few words, for the verdict. */
  title: string;
  text: string;
  advice: string;
  positionPct?: number;
  stretch?: Stretch;
  /** How much more current a tight or heavier stretch draws. */
  rise?: Pick<Rise, 'share' | 'extraMa'>;
}

export interface RecordedRun extends Run, Required<Thresholds> {
  /** Counts from 1 through the visit. */
  number: number;
  endedAtWallMs: number;
  /** What this run showed. The verdict says which of them still stand. */
  findings: Finding[];
  /** The link was down at some time after this run and before the next, so runs may be missing. */
  gapAfter: boolean;
}

export const LITTLE_HEADROOM_PCT = 15;
/** Under this the motor is not being driven; its electronics alone draw a little. */
const NO_CURRENT_MA = 50;
const MIN_MOVE_PCT = 5;
/** A creep lengthens a run without slowing its cruise, so that alone is allowed more. */
const TRAVEL_TOLERANCE = { share: 0.2, shareWithCreep: 0.33, minS: 1.2 };
const NEAR_MAX_RUN_SHARE = 0.9;
const WIDE_PCT = 15;
const SAME_PLACE_PCT = 5;

export const hasFinding = ({ findings }: RecordedRun, ...kinds: Finding['kind'][]) =>
  findings.some(({ kind }) => kinds.includes(kind));

export const movedPct = ({ fromPct, toPct }: Run) =>
  fromPct === null || toPct === null ? 0 : Math.abs(toPct - fromPct);

const at = (positionPct: number | null) => (positionPct === null ? '' : ` at ${percent(positionPct)}`);
const near = (positionPct: number | null) => (positionPct === null ? '' : ` near ${percent(positionPct)} open`);
/** Sampled current does not support a finer figure than 5 %. */
const describeRise = (share: number) => percent(Math.round(share * 20) * 5);

export const tightTitle = (positionPct: number, stretch: Stretch) =>
  lengthPct(stretch) >= WIDE_PCT ? `Tight ${describeStretches([stretch])}` : `Tight at ${percent(positionPct)}`;

function tightSpots({ tightSpots: spots, standstill }: Run): Finding[] {
  return spots
    .filter(({ positionPct }) => !standstill || Math.abs(standstill.atPct - positionPct) > SAME_PLACE_PCT)
    .map(({ positionPct, stretch, share, extraMa }) => ({
      kind: 'tightSpot',
      title: tightTitle(positionPct, stretch),
      text: `Current rises ${describeRise(share)}${lengthPct(stretch) >= WIDE_PCT ? ` ${describeStretches([stretch])} open` : near(positionPct)}`,
      advice: 'Look for rubbing or an obstruction around there.',
      positionPct,
      stretch,
      rise: { share, extraMa },
    }));
}

/** The earlier runs that show what is usual for this one. A heavier run must not become the measure of the next. */
export const baselineRuns = ({ direction }: Run, earlier: readonly RecordedRun[]) =>
  earlier.filter((run) => run.direction === direction && run.isSettled && !hasFinding(run, 'heavier', 'noCurrent'));

function heavier(run: Run, earlier: readonly RecordedRun[]): Finding | null {
  const found = run.isSettled ? findHeavierStretch(run, baselineRuns(run, earlier)) : null;
  if (!found) return null;
  const { positionPct, stretch, share, extraMa, isWholeRun } = found;
  if (run.tightSpots.some((spot) => overlapPct(spot.stretch, stretch) >= lengthPct(stretch) / 2)) return null;
  const where = describeStretches([stretch]);
  return {
    kind: 'heavier',
    title: isWholeRun ? 'Heavier than before' : `Heavier than before ${where}`,
    text: `Current is ${describeRise(share)} higher than in earlier ${run.direction} runs, ${where} open`,
    advice: 'Look for something that drags, or for a new load such as snow or wind.',
    positionPct,
    stretch,
    rise: { share, extraMa },
  };
}

function headroom(run: Run, { overcurrentMa }: Thresholds): Finding | null {
  const tripped = run.ending === 'fault' && run.peakMa !== null && run.peakMa >= (overcurrentMa ?? Infinity);
  const load = tripped ? { currentMa: run.peakMa, atPct: run.peakAtPct } : run.isSettled ? run.sustained : null;
  const left = headroomPct(load?.currentMa ?? null, overcurrentMa);
  if (!load || left === null || left >= LITTLE_HEADROOM_PCT) return null;
  const amount = left <= 0 ? 'No headroom' : 'Little headroom';
  return {
    kind: 'headroom',
    title: `${amount} under the overcurrent threshold`,
    text: `${amount}: ${milliamps(load.currentMa)}${near(load.atPct)}, against a threshold of ${milliamps(overcurrentMa)}`,
    advice: 'Free the mechanism first. Raise the threshold only if this load is normal for it.',
    positionPct: load.atPct ?? undefined,
  };
}

function stall(run: Run): Finding | null {
  if (!run.standstill) return null;
  const { atPct, durationS, peakMa, isFinal } = run.standstill;
  if (peakMa !== null && (run.highestMa ?? peakMa) < NO_CURRENT_MA) {
    return {
      kind: 'noCurrent',
      title: 'No current and no movement',
      text: `The motor said it was ${run.direction}, with no movement and almost no current at ${percent(atPct)} open`,
      advice: "Check the motor's wiring.",
    };
  }
  const faulted = isFinal && run.ending === 'fault';
  // With no repeated report there is no sign of the current, and another fault would look the same.
  const isUnproven = faulted && !run.standstill.isEvident;
  return {
    kind: 'stall',
    title: `${isUnproven ? 'Stopped by a fault' : isFinal ? 'Jammed' : 'Stuck for a while'}${at(atPct)}`,
    text: faulted
      ? `Movement stopped at ${percent(atPct)} open, and the motor raised a fault`
      : `No movement was reported for ${seconds(durationS)} at ${percent(atPct)} open, while the motor was driven`,
    advice: `${isUnproven ? 'See which fault it is. ' : ''}Check for a jam, a slipping linkage or a position sensor fault.`,
    positionPct: atPct,
  };
}

function noCurrent(run: Run): Finding | null {
  if (run.standstill || !run.isSettled || movedPct(run) < MIN_MOVE_PCT || (run.highestMa ?? Infinity) >= NO_CURRENT_MA)
    return null;
  return {
    kind: 'noCurrent',
    title: 'Movement with no current',
    text: `Position moved ${Math.round(movedPct(run))} points with almost no current`,
    advice: "Check that it really moved, then the wiring. Position may be the motor's estimate.",
  };
}

function travelTime({ fullTravel }: Run, { travelTimeS }: Thresholds): Finding | null {
  if (!fullTravel || travelTimeS == null) return null;
  const { cruisingS, overallS, startDelayS, pressingS } = fullTravel;
  const { share, shareWithCreep, minS } = TRAVEL_TOLERANCE;
  const toleranceS = Math.max(minS, share * travelTimeS) + 0.001;
  const isSlow =
    Math.min(cruisingS, overallS) - travelTimeS > toleranceS ||
    overallS - startDelayS - travelTimeS > shareWithCreep * travelTimeS;
  const canBeShorter = travelTimeS > SETTINGS.travelTimeS.min;
  const isFast =
    canBeShorter && travelTimeS - Math.max(cruisingS, overallS + pressingS) > Math.max(2 * minS, toleranceS);
  if (!isSlow && !isFast) return null;
  return {
    kind: 'travelTime',
    title: `${isSlow ? 'Slower' : 'Faster'} than the travel time`,
    text: `At this run's pace the whole travel takes ${seconds(overallS)}, where the travel time is ${travelTimeS} s`,
    advice: `${isSlow ? 'Check the battery and look for drag. ' : ''}If it ran freely, correct the travel time in Config.`,
  };
}

function maxRun(run: Run, { maxRunS }: Thresholds): Finding | null {
  if (maxRunS == null) return null;
  if (run.ranOutOfTime) {
    return {
      kind: 'maxRun',
      title: `Ran out of time${at(run.toPct)}`,
      text: `The run ended in a fault${at(run.toPct)} as it reached the maximum run duration of ${maxRunS} s`,
      advice: 'Check the linkage. If it ran freely, raise the maximum run duration.',
    };
  }
  if (run.standstill || run.ending === 'fault' || run.durationS < NEAR_MAX_RUN_SHARE * maxRunS) return null;
  return {
    kind: 'maxRun',
    title: 'Near the maximum run duration',
    text: `The run took ${seconds(run.durationS)} of the ${maxRunS} s allowed`,
    advice: 'A slower day could trip it. Check the linkage, or raise the maximum run duration.',
  };
}

const unexplainedFault = ({ toPct }: Run): Finding => ({
  kind: 'fault',
  title: `Stopped by a fault${at(toPct)}`,
  text: `The run ended in a fault${at(toPct)}, with no cause in the readings`,
  advice: 'See which fault it is, acknowledge it, and run it again.',
  positionPct: toPct ?? undefined,
});

/**
 * @param thresholds those that the run ran under
 * @param earlier the visit's earlier runs, newest first
 */
export function findingsOf(run: Run, thresholds: Thresholds, earlier: readonly RecordedRun[] = []): Finding[] {
  const causes = [stall(run), noCurrent(run), maxRun(run, thresholds), headroom(run, thresholds)].filter(
    (it) => it !== null,
  );
  if (run.ending === 'fault' && causes.length === 0) causes.push(unexplainedFault(run));
  return [...tightSpots(run), ...causes, heavier(run, earlier), travelTime(run, thresholds)].filter(
    (it) => it !== null,
  );
}
