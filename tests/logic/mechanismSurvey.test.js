import { DEFECTS, KINDS, PAIRS, survey, windSurvey } from '../support/mechanismSurvey';

/** `npm run soak` gives a seed, and gets the survey in full with its table. */
const isFull = process.env.SEED !== undefined;
const seed = Number(process.env.SEED ?? 1);
const TRIALS = isFull ? { eachKind: 200, eachPair: 50, wind: 2000 } : { eachKind: 5, eachPair: 1, wind: 50 };
const COLUMNS = ['healthy', ...Object.keys(DEFECTS)];

const rowOf = (name, kinds, trials) => ({ name, trials, ...survey(kinds, trials, seed) });
const total = (rows, column) => rows.reduce((sum, row) => sum + row[column], 0);
const sumOf = (name, rows) => ({
  name,
  ...Object.fromEntries(['trials', ...COLUMNS].map((key) => [key, total(rows, key)])),
});
const allowedShare = (column) => (column === 'healthy' ? 0.02 : 0.05);

function print(rows) {
  if (!isFull) return;
  const cell = (row, column) =>
    `${((100 * (column === 'healthy' ? row[column] : row.trials - row[column])) / row.trials).toFixed(1)} %`;
  const lines = rows.map((row) => [row.name, row.trials, ...COLUMNS.map((column) => cell(row, column))]);
  const head = [
    'Motor',
    'Runs a cell',
    'Healthy with a finding',
    ...COLUMNS.slice(1).map((defect) => `Found: ${defect}`),
  ];
  process.stdout.write(
    `\nSeed ${seed}\n${[head, head.map(() => '---'), ...lines].map((line) => `| ${line.join(' | ')} |\n`).join('')}`,
  );
}

/** The columns that miss their target by more than chance explains, which is three standard deviations. */
const missedTargets = (row) =>
  COLUMNS.filter((column) => {
    const expected = allowedShare(column) * row.trials;
    return row[column] > expected + 3 * Math.sqrt(expected);
  }).map((column) => `${row.name}: ${column} wrong in ${row[column]} of ${row.trials}`);

const HOUR_MS = 3_600_000;

test(
  'on every kind of motor, healthy runs pass and defects are found',
  () => {
    const rows = Object.keys(KINDS).map((kind) => rowOf(kind, [kind], TRIALS.eachKind));
    const all = sumOf('every kind', rows);
    print([...rows, all]);
    expect([...(isFull ? rows : []), all].flatMap(missedTargets)).toEqual([]);
  },
  HOUR_MS,
);

test(
  'over every pair of kinds, healthy runs pass and defects are found',
  () => {
    const rows = PAIRS.map((pair) => rowOf(pair.join(' + '), pair, TRIALS.eachPair));
    const all = sumOf(`all ${PAIRS.length} pairs`, rows);
    print([all, ...rows.filter((row) => missedTargets(row).length > 0)]);
    expect(missedTargets(all)).toEqual([]);
  },
  HOUR_MS,
);

test(
  'after four runs in gusts, free mechanisms are cleared and tight spots confirmed',
  () => {
    const { cleared, confirmed } = windSurvey(TRIALS.wind, seed);
    if (isFull)
      process.stdout.write(`\nOf ${TRIALS.wind} visits in gusts: ${cleared} cleared, ${confirmed} confirmed\n`);
    expect(cleared).toBeGreaterThanOrEqual(0.9 * TRIALS.wind);
    expect(confirmed).toBeGreaterThanOrEqual(0.95 * TRIALS.wind);
  },
  HOUR_MS,
);
