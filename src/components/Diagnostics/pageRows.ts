import { FAULTS_ROW_KEY } from '../../hooks/useDiagnosticsView';
import type { RecordedRun } from '../../motor/analysis/findings';
import type { VisitFinding } from '../../motor/analysis/verdict';
import type { Fault } from '../../motor/protocol/messages';

export type PageRow = { key: string } & (
  | { kind: 'verdict' | 'chart' | 'suggestions' | 'trace' | 'runsHeader' }
  | { kind: 'faultsHeader'; isBare: boolean }
  | { kind: 'fault'; fault: Fault }
  | { kind: 'moreFaults'; count: number; showsAll: boolean }
  | { kind: 'recheck'; code: number }
  | { kind: 'finding'; finding: VisitFinding }
  | { kind: 'run'; run: RecordedRun }
);

interface PageContent {
  faults: readonly Fault[];
  showsAllFaults: boolean;
  recheckCodes: readonly number[];
  findings: readonly VisitFinding[];
  hasSuggestions: boolean;
  runs: readonly RecordedRun[];
}

/** More than this many faults are folded, so that they do not bury the chart. */
const FAULTS_WHEN_FOLDED = 3;

export const isFaultKey = (key: string) => key.startsWith('fault-');

const blockingThenNewest = (a: Fault, b: Fault) =>
  Number(a.acknowledged) - Number(b.acknowledged) || (b.raisedAt?.epochMs ?? 0) - (a.raisedAt?.epochMs ?? 0);

function faultRows({ faults, showsAllFaults: showsAll, recheckCodes }: PageContent): PageRow[] {
  // A motor may list one code several times, and every row needs a key of its own.
  const timesListed = new Map<number, number>();
  const rows = [...faults].sort(blockingThenNewest).map((fault): PageRow => {
    const times = (timesListed.get(fault.code) ?? 0) + 1;
    timesListed.set(fault.code, times);
    return { kind: 'fault', key: `fault-${fault.code}-${times}`, fault };
  });
  const more: PageRow[] =
    rows.length > FAULTS_WHEN_FOLDED ? [{ kind: 'moreFaults', key: 'moreFaults', count: rows.length, showsAll }] : [];
  return [
    { kind: 'faultsHeader', key: FAULTS_ROW_KEY, isBare: rows.length + recheckCodes.length === 0 },
    ...recheckCodes.map((code): PageRow => ({ kind: 'recheck', key: `recheck-${code}`, code })),
    // The way to fold a long list is at its head, where it can be reached.
    ...(showsAll ? [...more, ...rows] : [...rows.slice(0, FAULTS_WHEN_FOLDED), ...more]),
  ];
}

/** The page from the top. Faults come straight after the verdict whenever they ask for something to be done. */
export function pageRows(content: PageContent): PageRow[] {
  const { faults, recheckCodes, findings, hasSuggestions, runs } = content;
  const only = (kind: 'verdict' | 'chart' | 'suggestions' | 'trace' | 'runsHeader'): PageRow => ({ kind, key: kind });
  const evidence = [
    only('chart'),
    ...findings.map((finding): PageRow => ({ kind: 'finding', key: `finding-${finding.id}`, finding })),
  ];
  const faultsFirst = faults.length + recheckCodes.length > 0;
  return [
    only('verdict'),
    ...(faultsFirst ? [...faultRows(content), ...evidence] : [...evidence, ...faultRows(content)]),
    ...(hasSuggestions ? [only('suggestions')] : []),
    only('trace'),
    only('runsHeader'),
    ...runs.map((run): PageRow => ({ kind: 'run', key: `run-${run.number}`, run })),
  ];
}
