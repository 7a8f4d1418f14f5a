import { milliamps, seconds } from '../format';
import type { ConfigSettings } from '../requests';
import type { RecordedRun } from './findings';
import { highest } from './statistics';

/** What to say before saving a value that a run already seen would have tripped. */
export function warningsFromRuns(changes: Partial<ConfigSettings>, runs: readonly RecordedRun[]): string[] {
  const { overcurrentMa = Infinity, maxRunS = Infinity } = changes;
  const heaviest = highest(runs, (run) => run.peakMa ?? 0);
  const longest = highest(runs, (run) => run.durationS);
  const warnings: string[] = [];
  if (heaviest?.peakMa && heaviest.peakMa > overcurrentMa) {
    warnings.push(
      `Run ${heaviest.number} drew ${milliamps(heaviest.peakMa)}. A threshold of ${milliamps(overcurrentMa)} would have tripped it.`,
    );
  }
  if (longest && longest.durationS > maxRunS) {
    warnings.push(
      `Run ${longest.number} took ${seconds(longest.durationS)}. A maximum run duration of ${maxRunS} s would have tripped it.`,
    );
  }
  return warnings;
}
