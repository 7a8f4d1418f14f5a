/**
 * The survey of healthy motors. VISITS sets how many, and SEED the first one's seed. STORY=1 prints all that happened
 * in each, so that `SEED=<a failing visit> VISITS=1 STORY=1` shows why it failed.
 */
import { EXCUSES } from './Excuses';
import { Visit } from './Visit';

const SEEDS_SHOWN = 5;
const HOUR_MS = 3_600_000;

const print = (lines) => process.stdout.write(`${lines.join('\n')}\n`);
const median = (numbers) => [...numbers].sort((a, b) => a - b)[Math.floor(numbers.length / 2)];

function figures(visits) {
  const spread = (when) => {
    const counts = visits.map(({ operationsAMinute }) => operationsAMinute[when]);
    return `median ${median(counts).toFixed(1)}, most ${Math.max(...counts).toFixed(1)}`;
  };
  return [
    `${visits.filter(({ complaints }) => complaints.length > 0).length} of ${visits.length} visits had a complaint.`,
    ...EXCUSES.map((excuse) => `In ${visits.filter(({ excuses }) => excuses.includes(excuse)).length}, ${excuse}.`),
    `Radio operations in a visit's busiest minute: ${spread('inUse')}. In a minute of rest: ${spread('atRest')}.`,
  ];
}

/** A line for each kind of complaint, the commonest first. */
function complaintsOf(visits) {
  const kinds = [...new Set(visits.flatMap(({ complaints }) => complaints))];
  return kinds
    .map((kind) => ({
      kind,
      seeds: visits.filter(({ complaints }) => complaints.includes(kind)).map(({ seed }) => seed),
    }))
    .sort((a, b) => b.seeds.length - a.seeds.length)
    .map(({ kind, seeds }) => `${kind}, in ${seeds.length} (seeds ${seeds.slice(0, SEEDS_SHOWN).join(' ')})`);
}

export function surveyHealthyMotors(createRig, { visitsInCi }) {
  const count = Number(process.env.VISITS ?? visitsInCi);
  const firstSeed = Number(process.env.SEED ?? 1);

  test(
    `nothing worries a person in ${count} visits to healthy motors, from seed ${firstSeed}`,
    async () => {
      const visits = [];
      for (let seed = firstSeed; seed < firstSeed + count; seed++) {
        const { complaints, excuses, operationsAMinute, kind, story } = await new Visit(seed, createRig).play();
        if (process.env.STORY) print([`Seed ${seed}: ${JSON.stringify(kind)}`, ...story]);
        visits.push({ seed, excuses: [...excuses.used], operationsAMinute, complaints: [...complaints] });
      }
      if (process.env.VISITS) print([...figures(visits), ...complaintsOf(visits)]);
      expect(complaintsOf(visits)).toEqual([]);
    },
    HOUR_MS,
  );
}
