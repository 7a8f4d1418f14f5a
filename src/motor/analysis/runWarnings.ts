import type { ConfigSettings } from '../protocol/settings';
import { milliamps, seconds } from '../wording/format';
import type { RecordedRun } from './findings';
import { highest } from './statistics';

/** A threshold ought to trip on a jam, so a run with one is no measure for it. */
export const wentThrough = (run: RecordedRun) => !run.standstill?.isEvident;

/** The highest current of a start or an end stop, unless the motor has shown that it overlooks it there. */
export function watchedPeakMa({ highestMa, overcurrentMa, ending }: RecordedRun): number {
  const isOverlooked = ending !== 'fault' && (highestMa ?? 0) > (overcurrentMa ?? Infinity);
  return isOverlooked ? 0 : (highestMa ?? 0);
}

function currentWarning(limitMa: number, runs: readonly RecordedRun[]): string | null {
  const threshold = `A threshold of ${milliamps(limitMa)}`;
  const heaviest = highest(runs, (run) => run.peakMa ?? 0);
  if (heaviest && (heaviest.peakMa ?? 0) > limitMa) {
    return `Run ${heaviest.number} drew ${milliamps(heaviest.peakMa)}. ${threshold} would have tripped it.`;
  }
  const run = highest(runs, watchedPeakMa);
  if (!run || watchedPeakMa(run) <= limitMa) return null;
  const when = run.highestMa === run.pressMa ? 'against its end stop' : 'while starting or stopping';
  return `Run ${run.number} drew ${milliamps(run.highestMa)} ${when}. ${threshold} may trip there.`;
}

function durationWarning(limitS: number, runs: readonly RecordedRun[]): string | null {
  const limit = `A maximum run duration of ${limitS} s`;
  const longest = highest(runs, (run) => run.durationS);
  if (longest && longest.durationS > limitS) {
    return `Run ${longest.number} took ${seconds(longest.durationS)}. ${limit} would have tripped it.`;
  }
  const fullRunS = ({ fullTravel, maxOpenPct }: RecordedRun) =>
    ((fullTravel?.overallS ?? 0) * (maxOpenPct ?? 100)) / 100;
  const slowest = highest(runs, fullRunS);
  if (!slowest || fullRunS(slowest) <= limitS) return null;
  return `At the pace of run ${slowest.number}, a full run takes ${seconds(fullRunS(slowest))}. ${limit} would trip it.`;
}

/** What to say before saving a value that a run already seen would have tripped. */
export function warningsFromRuns(changes: Partial<ConfigSettings>, runs: readonly RecordedRun[]): string[] {
  const { overcurrentMa = Infinity, maxRunS = Infinity } = changes;
  const measured = runs.filter(wentThrough);
  return [currentWarning(overcurrentMa, measured), durationWarning(maxRunS, measured)].filter((it) => it !== null);
}
