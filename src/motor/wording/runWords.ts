/** A run in the words that the screen and the report share. */
import type { RecordedRun } from '../analysis/findings';
import { headroomPct, type RunEnding } from '../analysis/run';
import { describeStretches } from '../analysis/stretch';
import type { VisitFinding } from '../analysis/verdict';
import { capitalised, milliamps, percent, seconds } from './format';

const ENDINGS: Record<RunEnding, string> = {
  open: 'Reached open',
  closed: 'Reached closed',
  stopped: 'Stopped on the way',
  reversed: 'Reversed',
  fault: 'Ended in a fault',
  unknown: 'Ended in an unknown state',
  linkLost: 'Link lost during the run',
};

export const RUNS_MAY_BE_MISSING = 'The link was down here, so runs may be missing.';

export const runTitle = ({ direction, fromPct, toPct }: RecordedRun) =>
  `${capitalised(direction)}, ${percent(fromPct)} to ${percent(toPct)}`;

function whatItShowed({ findings, judged, ending }: RecordedRun): string[] {
  if (findings.length > 0) return findings.map(({ text }) => text);
  if (judged.length === 0) return ['Too little seen to judge'];
  return [ending === 'fault' ? 'No cause in the readings' : `Nothing unusual ${describeStretches(judged)}`];
}

/** How the run ended and what it showed. An all-clear always names the stretch that it covers. */
export const runOutcome = (run: RecordedRun) =>
  [...(run.ending ? [ENDINGS[run.ending]] : []), ...whatItShowed(run)]
    .map((sentence) => (sentence.endsWith('.') ? sentence : `${sentence}.`))
    .join(' ');

export function runFigures(run: RecordedRun): [label: string, value: string][] {
  const figures = {
    Duration: seconds(run.durationS),
    'Start-up surge': milliamps(run.surgeMa),
    'Running mean': milliamps(run.meanMa),
    'Running peak': milliamps(run.peakMa),
    'Peak at': percent(run.peakAtPct),
    Headroom: percent(headroomPct(run.peakMa, run.overcurrentMa)),
    ...(run.pressMa !== null && { 'Against the end stop': milliamps(run.pressMa) }),
  };
  return Object.entries(figures);
}

/** For example "Confirmed. Seen in runs 1, 2." */
export const findingStanding = ({ status, runNumbers }: VisitFinding) =>
  `${capitalised(status)}. Seen in ${runNumbers.length === 1 ? 'run' : 'runs'} ${runNumbers.join(', ')}.`;
