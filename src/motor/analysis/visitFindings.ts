/** Follows each finding through the runs of a visit. A fault stays in its place, and a gust does not. */
import { DIRECTIONS, type Direction } from '../protocol/messages';
import { baselineRuns, KINDS, type Finding, type RecordedRun } from './findings';
import { extraShareOver } from './heavier';
import { lacksRise, type Rise } from './rises';
import { movedPct, reachedEnd, type Run } from './run';
import type { ProfilePoint } from './steps';
import { areNear, contains, isCovered, lengthPct, stretchBetween, type Stretch } from './stretch';
import { RISE, TRAVEL, VISIT } from './tuning';

interface Sighting {
  finding: Finding;
  run: RecordedRun;
}

/** One thing that has been seen, in one run or in several. */
export interface Trail {
  id: string;
  latest: Sighting;
  /** The latest sighting in each direction. */
  byDirection: Partial<Record<Direction, Sighting>>;
  runNumbers: number[];
  isConfirmed: boolean;
  /** It is taken for a gust, and is followed only in case it shows again. */
  isGust: boolean;
  /** The later run that went the same way without it. */
  endedByRun: number | null;
}

export interface VisitFinding extends Finding {
  /** Stays the same for as long as the finding is followed. */
  id: string;
  status: 'confirmed' | 'possible' | 'noLongerSeen';
  directions: Direction[];
  runNumbers: number[];
  endedByRun: number | null;
  /** The current in the latest run each way that showed it. */
  curves: ProfilePoint[][];
}

const isRise = (finding: Finding): finding is Finding & Rise => finding.share !== undefined;
const widened = ({ fromPct, toPct }: Stretch, byPct: number) => ({ fromPct: fromPct - byPct, toPct: toPct + byPct });
const placeOf = ({ stretch, positionPct = NaN }: Finding) => stretch ?? stretchBetween(positionPct, positionPct);
const times = (a: number, b: number) => Math.max(a / b, b / a);

function isSameThing(a: Finding, b: Finding): boolean {
  if (a.kind !== b.kind) return false;
  if (isRise(a) && isRise(b)) return areNear(a.stretch, b.stretch);
  return Math.abs((a.positionPct ?? 0) - (b.positionPct ?? 0)) <= TRAVEL.samePlacePct;
}

/** Two gusts may meet at one place by chance, but seldom with the same middle and width. */
function areAlike(a: Finding, b: Finding): boolean {
  if (a.kind !== 'tightSpot' || !isRise(a) || !isRise(b)) return true;
  const [aPct, bPct] = [lengthPct(a.stretch), lengthPct(b.stretch)];
  return (
    Math.abs(a.positionPct - b.positionPct) <=
      Math.min(TRAVEL.samePlacePct, 1 + Math.max(aPct, bPct) / 2) + Math.min(aPct, bPct) / 10 &&
    times(aPct + TRAVEL.samePlacePct, bPct + TRAVEL.samePlacePct) <= TRAVEL.alikeTimes &&
    times(a.share, b.share) <= TRAVEL.alikeTimes
  );
}

const isFreeAt = (run: Run, rise: Rise) => isCovered(rise.stretch, run.tested) && lacksRise(run.profile, rise);

/** Whether a run went through a place and well beyond it, or on to its end, without being stopped there. */
export function passes(run: Run, positionPct: number | null): boolean {
  if (positionPct === null) return reachedEnd(run);
  const went = widened(stretchBetween(run.fromPct ?? NaN, run.toPct ?? NaN), TRAVEL.samePlacePct / 2);
  const isBeyond = Math.abs((run.toPct ?? NaN) - positionPct) > TRAVEL.samePlacePct;
  return contains(went, positionPct) && (isBeyond || (reachedEnd(run) && !run.standstill));
}

/** Whether a later run the same way went where the finding would have shown, and clearly did not show it. */
function rulesOut(run: RecordedRun, { finding, run: seenIn }: Sighting, earlier: readonly RecordedRun[]): boolean {
  switch (finding.kind) {
    case 'tightSpot':
      return isRise(finding) && isFreeAt(run, finding);
    case 'heavier': {
      if (!isRise(finding) || !isCovered(widened(finding.stretch, -TRAVEL.samePlacePct), run.tested)) return false;
      // With nothing left to compare it with, as under a new travel time, it cannot be said to stand.
      return !(extraShareOver(finding.stretch, run, baselineRuns(run, earlier)) >= RISE.goneBelow * finding.share);
    }
    case 'stall':
      return passes(run, finding.positionPct ?? null);
    case 'nearThreshold':
      return run.overcurrentMa !== null && !!finding.stretch && isCovered(finding.stretch, run.tested);
    case 'noCurrent':
    case 'positionReversed':
      return run.untested !== 'short' && run.stroke.length > 0;
    case 'travelTime':
      return run.fullTravel !== null && run.travelTimeS !== null;
    case 'maxRun':
      // Only a run as long as the one that was cut short, or nearly was, shows that the time is enough.
      return reachedEnd(run) && movedPct(run) >= movedPct(seenIn) - TRAVEL.samePlacePct;
  }
}

/** The places where one of two runs the same way has a swell and the other has none. */
export function changesBetween(run: Run, before: Run | undefined): Rise[] {
  if (!before) return [];
  const onlyIn = (one: Run, other: Run) => one.rises.filter((rise) => isFreeAt(other, rise));
  return [...onlyIn(run, before), ...onlyIn(before, run)];
}

/** Whether the load has lately come and gone anywhere but at the places of these trails. */
const isWindy = (changes: readonly Rise[], explained: readonly Trail[]) =>
  changes.some((change) => !explained.some(({ latest: { finding } }) => areNear(placeOf(finding), change.stretch)));

/** The trails that are findings. */
export const withoutGusts = (trails: readonly Trail[]) => trails.filter((trail) => !trail.isGust);

/** Whether anything as high as a tight spot has lately come and gone, other than a finding that was put right. */
export const hasGusts = (changes: readonly Rise[], trails: readonly Trail[]) =>
  isWindy(
    changes.filter((change) => change.share >= RISE.tight),
    withoutGusts(trails),
  );

function withSightings(trails: readonly Trail[], run: RecordedRun): Trail[] {
  let result = [...trails];
  run.findings.forEach((finding, index) => {
    const latest = { finding, run };
    const same = result.filter((it) => it.latest.run !== run && isSameThing(it.latest.finding, finding));
    const trail = same.find((it) => it.endedByRun === null);
    // Until it is confirmed, an unlike rise at its place takes over from it and adds no weight.
    const followed = trail && (trail.isConfirmed || areAlike(trail.latest.finding, finding)) ? trail : undefined;
    result = result.filter((it) => it !== trail && !(same.includes(it) && it.endedByRun !== null));
    result.push({
      id: trail?.id ?? `${run.number}.${index}`,
      latest,
      byDirection: { ...trail?.byDirection, [run.direction]: latest },
      runNumbers: [...(followed?.runNumbers ?? []).slice(-VISIT.runsKept), run.number],
      isConfirmed: followed?.isConfirmed ?? false,
      isGust: false,
      endedByRun: null,
    });
  });
  return result;
}

/**
 * The trails after one more run.
 * @param earlier the runs before it, newest first
 * @param changes where the load has lately come and gone
 */
export function followTrails(
  before: readonly Trail[],
  run: RecordedRun,
  earlier: readonly RecordedRun[],
  changes: readonly Rise[],
): Trail[] {
  const trails = withSightings(before, run).flatMap((trail, _, all): Trail[] => {
    if (trail.endedByRun !== null) return [trail];
    const { finding, run: seenIn } = trail.latest;
    const count = trail.runNumbers.length;
    const mayBeGust =
      isRise(finding) && !trail.isConfirmed && isWindy(changes, [trail, ...all.filter((it) => it.isConfirmed)]);

    const sameWay = trail.byDirection[run.direction];
    if (seenIn !== run && sameWay && rulesOut(run, sameWay, earlier)) {
      return mayBeGust || trail.isGust ? [] : [{ ...trail, endedByRun: run.number }];
    }
    // In wind, a rise seen once where another run was free is a gust. A fault would show again.
    const wasFree = (it: Run) => isRise(finding) && isFreeAt(it, finding);
    const isGust = count === 1 && (trail.isGust || (mayBeGust && [run, ...earlier].some(wasFree)));
    return [{ ...trail, isGust, isConfirmed: trail.isConfirmed || !!finding.isFact || count >= (mayBeGust ? 3 : 2) }];
  });
  const ended = trails.filter((trail) => trail.endedByRun !== null).slice(-VISIT.endedFindingsKept);
  return [...ended, ...trails.filter((trail) => trail.endedByRun === null)];
}

const STATUSES = ['confirmed', 'possible', 'noLongerSeen'];

/** Confirmed findings first, then possible ones, then those no longer seen, each the gravest first. */
export function visitFindingsOf(trails: readonly Trail[]): VisitFinding[] {
  return withoutGusts(trails)
    .map(({ id, latest, byDirection, runNumbers, isConfirmed, endedByRun }): VisitFinding => ({
      ...latest.finding,
      id,
      status: endedByRun !== null ? 'noLongerSeen' : isConfirmed ? 'confirmed' : 'possible',
      directions: DIRECTIONS.filter((direction) => byDirection[direction]),
      runNumbers,
      endedByRun,
      curves: Object.values(byDirection).map(({ run, finding }) => [...run.profile, ...(finding.climb ?? [])]),
    }))
    .sort(
      (a, b) =>
        STATUSES.indexOf(a.status) - STATUSES.indexOf(b.status) ||
        KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind) ||
        (b.share ?? 0) - (a.share ?? 0),
    );
}
