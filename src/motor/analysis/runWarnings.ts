import type { ConfigSettings } from '../protocol/settings';
import { milliamps, seconds } from '../wording/format';
import type { RecordedRun } from './findings';
import { reachedEnd } from './run';
import { highest } from './statistics';
import { fullTravelS, ifCounted } from './suggestions';

function currentWarning(limitMa: number, runs: readonly RecordedRun[]): string | null {
  const places = [
    { where: 'on its way', outcome: 'would trip it', of: (run: RecordedRun) => run.load?.currentMa ?? 0 },
    { where: 'while starting', outcome: 'may trip there', of: (run: RecordedRun) => ifCounted(run.startMa, run) },
    {
      where: 'against its end stop',
      outcome: 'may trip there',
      of: (run: RecordedRun) => (reachedEnd(run) ? ifCounted(run.lastMa, run) : 0),
    },
  ];
  for (const { where, outcome, of } of places) {
    const run = highest(runs, of);
    if (run && of(run) > limitMa) {
      return `Run ${run.number} drew ${milliamps(of(run))} ${where}. A threshold of ${milliamps(limitMa)} ${outcome}.`;
    }
  }
  return null;
}

function durationWarning(limitS: number, runs: readonly RecordedRun[]): string | null {
  const fullRunS = (run: RecordedRun) => Math.max(run.durationS, (fullTravelS(run) * (run.maxOpenPct ?? 100)) / 100);
  const run = highest(runs, fullRunS);
  if (!run || fullRunS(run) <= limitS) return null;
  return `By run ${run.number}, a full run takes ${seconds(fullRunS(run))}. A maximum run duration of ${limitS} s would trip it.`;
}

/** What to say before saving a value that a clean run would trip. @param runs those that the suggestions rest on */
export function warningsFromRuns(changes: Partial<ConfigSettings>, runs: readonly RecordedRun[]): string[] {
  const { overcurrentMa = Infinity, maxRunS = Infinity } = changes;
  return [currentWarning(overcurrentMa, runs), durationWarning(maxRunS, runs)].filter((it) => it !== null);
}
