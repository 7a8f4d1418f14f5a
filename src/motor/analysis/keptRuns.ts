import { baselineRuns, type RecordedRun } from './findings';
import { wentThrough } from './runWarnings';
import { highest } from './statistics';
import { coveredPct, joined, lengthPct, type Stretch } from './stretch';
import type { VisitFinding } from './visitFindings';

const LATEST_KEPT = 20;
const OLDER_KEPT = 20;

/** The newest runs that between them judge all the travel that any of these does. */
function covering(runs: readonly RecordedRun[]): RecordedRun[] {
  let covered: Stretch[] = [];
  return runs.filter(({ judged }) => {
    const addsTravel = judged.some((part) => coveredPct(part, covered) < lengthPct(part));
    if (addsTravel) covered = joined([...covered, ...judged]);
    return addsTravel;
  });
}

/**
 * The latest runs, and the older ones that the verdict, the profiles, the suggestions or the warnings still rest on.
 * @param runs newest first
 */
export function runsToKeep(runs: readonly RecordedRun[], findings: readonly VisitFinding[]): readonly RecordedRun[] {
  if (runs.length <= LATEST_KEPT) return runs;
  const numbered = (number: number | null) => runs.find((run) => run.number === number);
  const sightings = ({ runNumbers, directions }: VisitFinding) => [
    ...[...runNumbers.slice(0, 1), ...runNumbers.slice(-2)].map(numbered),
    ...directions.map((way) => runs.find((run) => run.direction === way && runNumbers.includes(run.number))),
  ];
  const eachWay = (['opening', 'closing'] as const).flatMap((direction) => {
    const own = runs.filter((run) => run.direction === direction);
    return [own.find((run) => run.fullTravel), ...covering(own), ...covering(own[0] ? baselineRuns(own[0], own) : [])];
  });
  const records = [
    (run: RecordedRun) => run.peakMa ?? 0,
    (run: RecordedRun) => run.highestMa ?? 0,
    (run: RecordedRun) => run.durationS,
  ].map((measure) => highest(runs.filter(wentThrough), measure));

  const latest = runs.slice(0, LATEST_KEPT);
  const needed = [
    ...findings.filter(({ status }) => status !== 'withdrawn').flatMap(sightings),
    ...records,
    ...eachWay,
  ];
  const older = [...new Set(needed)].filter((run) => run && !latest.includes(run)).slice(0, OLDER_KEPT);
  const kept = new Set([...latest, ...older]);
  // Without the run that withdrew it, a finding would come back.
  const withdrawing = findings
    .filter(({ runNumbers }) => runNumbers.some((number) => kept.has(numbered(number))))
    .map(({ withdrawnByRun }) => withdrawnByRun);
  return runs.filter((run) => kept.has(run) || withdrawing.includes(run.number));
}
