/** Runs and findings in the words that the screen and the report share. */
import type { RecordedRun } from '../analysis/findings';
import type { RunEnding, Untested } from '../analysis/run';
import { describeStretches } from '../analysis/stretch';
import type { VisitFinding } from '../analysis/visitFindings';
import { capitalised, milliamps, percent, seconds } from './format';

const ENDINGS: Partial<Record<RunEnding, string>> = {
  stopped: 'Stopped on the way.',
  reversed: 'Reversed.',
  fault: 'Ended in a fault.',
  unknown: 'Ended in an unknown state.',
  linkLost: 'Link lost during the run.',
};

export const UNTESTED_WORDS: Record<Untested, string> = {
  noPosition: 'The motor reported no position.',
  noCurrent: 'The motor reported no current.',
  short: 'The run was too short to test.',
  fewReports: 'Too few reports came on the way.',
  uneven: 'The current scatters too much to show a tight spot.',
};

export const RUNS_MAY_BE_MISSING = 'The link was down here, so runs may be missing.';

export const runTitle = ({ direction, fromPct, toPct }: RecordedRun) =>
  `${capitalised(direction)}, ${percent(fromPct)} to ${percent(toPct)}`;

/** What a run showed. Where it found nothing, it names the stretch that it tested unless that is all of it. */
export function runOutcome(run: RecordedRun): string {
  const { findings, tested, untested, ending, partial } = run;
  const where = run.isWhole && !partial ? '' : ` ${describeStretches(tested)}`;
  const result = untested ? UNTESTED_WORDS[untested] : `Nothing found${where}.`;
  const sentences = findings.length > 0 ? findings.map(({ title }) => `${title}.`) : [ENDINGS[ending], result];
  return [...sentences, partial && 'Seen only in part.'].filter(Boolean).join(' ');
}

export function runFigures(run: RecordedRun): [label: string, value: string][] {
  return Object.entries({
    Duration: seconds(run.durationS),
    'Start-up surge': milliamps(run.surgeMa),
    'Running mean': milliamps(run.meanMa),
    'Running peak': milliamps(run.load?.currentMa),
    'Peak at': percent(run.load?.positionPct),
    'As it stopped': milliamps(run.lastMa),
  });
}

/** For example "Tight at 62 %, both directions". */
export function findingHeadline({ kind, title, status, directions }: VisitFinding): string {
  if (kind === 'positionReversed') return title;
  const seen = `${title}, ${directions.length > 1 ? 'both directions' : directions[0]}`;
  return status === 'possible' ? `Possible: ${seen.charAt(0).toLowerCase()}${seen.slice(1)}` : seen;
}

/** For example "Seen in runs 1, 2" or "No longer seen, since run 5". */
export const findingStanding = ({ runNumbers, endedByRun }: VisitFinding) =>
  endedByRun === null
    ? `Seen in ${runNumbers.length === 1 ? 'run' : 'runs'} ${runNumbers.join(', ')}`
    : `No longer seen, since run ${endedByRun}`;
