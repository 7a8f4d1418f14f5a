import { FAULTS_ROW_KEY } from '../../constants/routes';
import type { FoldedList } from '../../hooks/useDiagnosticsView';
import type { RecordedRun } from '../../motor/analysis/findings';
import type { Fault } from '../../motor/protocol/messages';

type SingleRow = 'controls' | 'verdict' | 'suggestions' | 'trace' | 'runsHeader';

export type PageRow = { key: string } & (
  | { kind: SingleRow | 'faultsHeader' }
  | { kind: 'fault'; fault: Fault }
  | { kind: 'recheck'; code: number }
  | { kind: 'run'; run: RecordedRun }
  | { kind: 'showAll'; list: FoldedList; count: number }
);

interface PageContent {
  faults: readonly Fault[];
  hasUnreadableFault: boolean;
  recheckCodes: readonly number[];
  hasSuggestions: boolean;
  runs: readonly RecordedRun[];
  showsAll: Record<FoldedList, boolean>;
}

const ROWS_WHEN_FOLDED = { faults: 3, runs: 2 };

const single = (kind: SingleRow): PageRow => ({ kind, key: kind });

/** The way to fold a long list is at its head, where it can be reached. */
function folded(list: FoldedList, rows: PageRow[], { showsAll }: PageContent): PageRow[] {
  if (rows.length <= ROWS_WHEN_FOLDED[list]) return rows;
  const button: PageRow = { kind: 'showAll', key: `all-${list}`, list, count: rows.length };
  return showsAll[list] ? [button, ...rows] : [...rows.slice(0, ROWS_WHEN_FOLDED[list]), button];
}

const blockingThenNewest = (a: Fault, b: Fault) =>
  Number(a.acknowledged) - Number(b.acknowledged) || (b.raisedAt?.epochMs ?? 0) - (a.raisedAt?.epochMs ?? 0);

function faultRows(content: PageContent): PageRow[] {
  // A motor may list one code several times, and every row needs a key of its own.
  const timesListed = new Map<number, number>();
  const rows = [...content.faults].sort(blockingThenNewest).map((fault): PageRow => {
    const times = (timesListed.get(fault.code) ?? 0) + 1;
    timesListed.set(fault.code, times);
    return { kind: 'fault', key: `fault-${fault.code}-${times}`, fault };
  });
  return [
    { kind: 'faultsHeader', key: FAULTS_ROW_KEY },
    ...content.recheckCodes.map((code): PageRow => ({ kind: 'recheck', key: `recheck-${code}`, code })),
    ...folded('faults', rows, content),
  ];
}

/** The page from the top. Faults come straight under the buttons that they block, and otherwise after the verdict. */
export function pageRows(content: PageContent): PageRow[] {
  const { faults, hasUnreadableFault, recheckCodes, hasSuggestions, runs } = content;
  const verdict = [single('verdict'), ...(hasSuggestions ? [single('suggestions')] : [])];
  const faultsFirst = hasUnreadableFault || faults.length + recheckCodes.length > 0;
  const runRows = runs.map((run): PageRow => ({ kind: 'run', key: `run-${run.number}`, run }));
  return [
    single('controls'),
    ...(faultsFirst ? [...faultRows(content), ...verdict] : [...verdict, ...faultRows(content)]),
    single('trace'),
    ...(runs.length > 0 ? [single('runsHeader'), ...folded('runs', runRows, content)] : []),
  ];
}
