import type { Direction } from '../messages';
import type { Finding, RecordedRun } from './findings';
import { describeStretches, joined, type Stretch } from './stretch';

export interface VisitFinding extends Finding {
  /** Stays the same for as long as the finding is followed. */
  id: string;
  status: 'possible' | 'confirmed' | 'withdrawn';
  /** For example "Tight at 62 %, both directions". */
  headline: string;
  directions: Direction[];
  runNumbers: number[];
}

export interface Verdict {
  /** `partial` is nothing found so far, with more to run. Only `healthy` is an all-clear. */
  level: 'unknown' | 'partial' | 'healthy' | 'possible' | 'confirmed';
  headline: string;
  /** A sentence or two: the evidence, and which stretch has been judged. */
  detail: string;
  next: { action: 'open' | 'close'; text: string } | null;
  judged: Record<Direction, Stretch[]>;
  /** Confirmed first, then possible, then withdrawn. */
  findings: VisitFinding[];
}

/** @param runs newest first */
export function verdictOf(runs: readonly RecordedRun[]): Verdict {
  const along = (direction: Direction) =>
    joined(runs.flatMap((run) => (run.direction === direction ? run.judged : [])));
  const judged = { opening: along('opening'), closing: along('closing') };
  const findings = runs.flatMap(({ findings: own, number, direction }) =>
    own.map((finding, index): VisitFinding => ({
      ...finding,
      id: `${number}.${index}`,
      status: 'possible',
      headline: finding.text,
      directions: [direction],
      runNumbers: [number],
    })),
  );
  const action = runs[0]?.direction === 'opening' ? 'close' : 'open';
  const next = { action, text: `Run it fully ${action === 'open' ? 'open' : 'closed'}.` } as const;
  const seen = joined([...judged.opening, ...judged.closing]);
  const detail = seen.length > 0 ? `Judged ${describeStretches(seen)}.` : 'Run it from end to end, both ways.';
  if (findings[0]) return { level: 'possible', headline: findings[0].headline, detail, next, judged, findings };
  if (seen.length === 0) return { level: 'unknown', headline: 'Not judged yet', detail, next, judged, findings };
  return { level: 'partial', headline: 'Nothing found so far', detail, next, judged, findings };
}
