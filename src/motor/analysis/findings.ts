import { milliamps, percent, seconds } from '../format';
import { LIMITS } from '../limits';
import type { Config } from '../messages';
import { headroomPct, NO_CURRENT_MA, type Run } from './run';
import type { Stretch } from './stretch';
import { findTightSpots } from './tightSpots';

export interface Finding {
  kind: 'tightSpot' | 'heavier' | 'fault' | 'headroom' | 'stall' | 'noCurrent' | 'travelTime' | 'maxRun';
  text: string;
  advice: string;
  positionPct?: number;
  stretch?: Stretch;
}

export interface RecordedRun extends Run {
  /** Counts from 1 through the visit. */
  number: number;
  endedAtWallMs: number;
  overcurrentMa: number | null;
  /** What this run showed. The verdict says which of them still stand. */
  findings: Finding[];
  /** The link was down at some time after this run and before the next, so runs may be missing. */
  gapAfter: boolean;
}

export type Thresholds = Pick<Config, 'travelTimeS' | 'maxOpenPct' | 'overcurrentMa' | 'maxRunS'>;

const MIN_READINGS = 10;
export const LITTLE_HEADROOM_PCT = 15;
const STALL = { minS: 3, pointsOfTravel: 4 };
const MIN_MOVE_PCT = 5;
const FULL_RUN_SHARE = 0.9;
const TRAVEL_TOLERANCE = { share: 0.2, minS: 1.5 };
const NEAR_MAX_RUN_SHARE = 0.9;

export const hasEnoughReadings = (run: Run) => run.readings >= MIN_READINGS;

const spanPct = ({ fromPct, toPct }: Run) => (fromPct === null || toPct === null ? 0 : Math.abs(toPct - fromPct));

function tightSpots(run: Run): Finding[] {
  if (!hasEnoughReadings(run)) return [];
  return findTightSpots(run.profile).map(({ positionPct, risePct }) => ({
    kind: 'tightSpot',
    text: `Current rises ${percent(risePct)} near ${percent(positionPct)} open`,
    advice: 'Look for rubbing or an obstruction around there.',
    positionPct,
  }));
}

function headroom(run: Run, { overcurrentMa }: Thresholds): Finding | null {
  const left = headroomPct(run.peakMa, overcurrentMa);
  if (left === null || left >= LITTLE_HEADROOM_PCT) return null;
  const where = run.peakAtPct === null ? '' : ` near ${percent(run.peakAtPct)} open`;
  const verdict = left <= 0 ? 'No headroom' : 'Little headroom';
  return {
    kind: 'headroom',
    text: `${verdict}: ${milliamps(run.peakMa)}${where}, against a threshold of ${milliamps(overcurrentMa)}`,
    advice: 'Free the mechanism first. Raise the threshold only if this load is normal for it.',
  };
}

function stall(run: Run, { travelTimeS }: Thresholds): Finding | null {
  // Position comes in whole points, so a slow motor rightly shows the same one for a while.
  const secondsPerPoint = (travelTimeS ?? LIMITS.travelTimeS.max) / 100;
  if (!run.stall || run.stall.durationS < Math.max(STALL.minS, STALL.pointsOfTravel * secondsPerPoint)) return null;
  return {
    kind: 'stall',
    text: `Current flowed for ${seconds(run.stall.durationS)} with no movement reported at ${percent(run.stall.atPct)} open`,
    advice: 'Check for a jam, a slipping linkage or a position sensor fault.',
    positionPct: run.stall.atPct,
  };
}

function noCurrent(run: Run): Finding | null {
  if (!hasEnoughReadings(run) || spanPct(run) < MIN_MOVE_PCT || (run.peakMa ?? 0) >= NO_CURRENT_MA) return null;
  return {
    kind: 'noCurrent',
    text: `Position moved ${Math.round(spanPct(run))} points with almost no current`,
    advice: "Check that it really moved, then the wiring. Position may be the motor's estimate.",
  };
}

function travelTime(run: Run, { travelTimeS, maxOpenPct }: Thresholds): Finding | null {
  const reachedEnd = run.ending === 'open' || run.ending === 'closed';
  const isFull = reachedEnd && !run.partial && spanPct(run) >= FULL_RUN_SHARE * (maxOpenPct ?? 100);
  if (!isFull || travelTimeS == null) return null;
  const expectedS = (travelTimeS * spanPct(run)) / 100;
  const toleranceS = Math.max(TRAVEL_TOLERANCE.minS, TRAVEL_TOLERANCE.share * expectedS);
  if (Math.abs(run.durationS - expectedS) <= toleranceS) return null;
  return {
    kind: 'travelTime',
    text: `The run took ${seconds(run.durationS)}, where the travel time predicts ${seconds(expectedS)}`,
    advice: 'If it ran freely, correct the travel time in Config.',
  };
}

function maxRun(run: Run, { maxRunS }: Thresholds): Finding | null {
  if (run.partial || maxRunS == null || run.durationS < NEAR_MAX_RUN_SHARE * maxRunS) return null;
  return {
    kind: 'maxRun',
    text: `The run took ${seconds(run.durationS)} of the ${maxRunS} s allowed`,
    advice: 'A slower day could trip it. Check the linkage, or raise the maximum run duration.',
  };
}

/** What the data of a finished run supports saying, against the thresholds that it ran under. */
export function findingsOf(run: Run, thresholds: Thresholds): Finding[] {
  const others = [headroom, stall, noCurrent, travelTime, maxRun].map((check) => check(run, thresholds));
  return [...tightSpots(run), ...others.filter((finding) => finding !== null)];
}
