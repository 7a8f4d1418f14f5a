import { milliamps, seconds } from '../format';
import { clamp, LIMITS } from '../limits';
import type { RecordedRun } from './findings';
import { highest } from './statistics';

export interface Suggestion {
  field: 'travelTimeS' | 'maxRunS' | 'overcurrentMa';
  value: number;
  reason: string;
}

/** Settings that fit the measured runs. @param runs newest first */
export function suggestionsFrom(runs: readonly RecordedRun[]): Suggestion[] {
  const full = runs.filter((run) => !run.partial && Math.abs((run.toPct ?? 0) - (run.fromPct ?? 0)) >= 90);
  const longest = highest(full, (run) => run.durationS);
  const peakMa = highest(full, (run) => run.peakMa ?? 0)?.peakMa;
  if (!longest || !peakMa) return [];
  const took = `Run ${longest.number} took ${seconds(longest.durationS)}.`;
  return [
    { field: 'travelTimeS', value: clamp(Math.round(longest.durationS), LIMITS.travelTimeS), reason: took },
    { field: 'maxRunS', value: clamp(Math.ceil(longest.durationS * 1.5), LIMITS.maxRunS), reason: took },
    {
      field: 'overcurrentMa',
      value: clamp(Math.ceil(peakMa * 0.014) * 100, LIMITS.overcurrentMa),
      reason: `The running peak was ${milliamps(peakMa)}.`,
    },
  ];
}
