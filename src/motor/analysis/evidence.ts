/** What the runs of a visit add up to. Each run is taken in once, so old runs can be let go. */
import { DIRECTIONS, type Direction } from '../protocol/messages';
import { baselineRuns, findingsOf, isMechanical, type NumberedRun, type RecordedRun } from './findings';
import type { Rise } from './rises';
import type { ProfilePoint } from './steps';
import { isCovered, joined, stretchBetween, type Stretch } from './stretch';
import { REPORTS, VISIT } from './tuning';
import { changesBetween, followTrails, type Trail } from './visitFindings';

export interface Evidence {
  /** Newest first: the latest, and older ones that later runs are still measured against. */
  runs: readonly RecordedRun[];
  /** Every run of the visit, including those no longer kept. */
  runCount: number;
  trails: readonly Trail[];
  /** Where the load has lately come and gone. */
  changes: readonly (Rise & { runNumber: number })[];
  tested: Record<Direction, readonly Stretch[]>;
  /** The latest running current seen at each position, from closed to open. */
  profiles: Record<Direction, readonly ProfilePoint[]>;
}

export const NO_EVIDENCE: Evidence = {
  runs: [],
  runCount: 0,
  trails: [],
  changes: [],
  tested: { opening: [], closing: [] },
  profiles: { opening: [], closing: [] },
};

/** Nothing was wrong with the mechanism, and the run was long enough to be timed. */
export const isClean = (run: RecordedRun) => run.fullTravel !== null && !run.findings.some(isMechanical);

/** Many short runs must not push out the runs that suggestions and comparisons rest on. */
function runsToKeep(runs: readonly RecordedRun[]): RecordedRun[] {
  const needed = DIRECTIONS.flatMap((direction) => {
    const own = runs.filter((run) => run.direction === direction);
    const whole = own.filter((run) => run.isWhole);
    return [own.find(isClean), whole.find(isClean), own[0] && baselineRuns(own[0], whole)[0]];
  });
  return runs.filter((run, index) => index < VISIT.runsKept || needed.includes(run));
}

/** A run too short to test only fills in what no longer run has seen. */
function withProfile(drawn: readonly ProfilePoint[], run: RecordedRun): ProfilePoint[] {
  const [over, under] = run.untested === 'short' ? [drawn, run.profile] : [run.profile, drawn];
  const placeOf = ({ positionPct }: ProfilePoint) => stretchBetween(positionPct, positionPct);
  const taken = joined(over.map(placeOf), REPORTS.longestGapPct);
  const rest = under.filter((point) => !isCovered(placeOf(point), taken));
  return [...over, ...rest].sort((a, b) => a.positionPct - b.positionPct);
}

export function withRun(before: Evidence, measured: NumberedRun): Evidence {
  const run = { ...measured, findings: findingsOf(measured, before.runs) };
  const { direction, number } = run;
  const sameWay = before.runs.find((it) => it.direction === direction && it.tested.length > 0);
  const changes = [
    ...before.changes.filter(({ runNumber }) => number - runNumber < VISIT.windRuns),
    ...changesBetween(run, sameWay).map((rise) => ({ ...rise, runNumber: number })),
  ];
  const trails = followTrails(before.trails, run, before.runs, changes);

  const tested = { ...before.tested, [direction]: joined([...before.tested[direction], ...run.tested]) };
  // What was seen both ways and has gone one way is still to be tested the other way.
  const other = direction === 'opening' ? 'closing' : 'opening';
  if (trails.some((trail) => trail.endedByRun === number && trail.byDirection[other])) tested[other] = [];

  return {
    runs: runsToKeep([run, ...before.runs]),
    runCount: number,
    trails,
    changes,
    tested,
    profiles: { ...before.profiles, [direction]: withProfile(before.profiles[direction], run) },
  };
}
