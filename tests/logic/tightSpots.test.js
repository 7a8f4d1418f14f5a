import { seededRandom } from '../../src/simulator/random';
import { createRig } from '../support/rig';

const RUNS = 200;
const seed = Number(process.env.SEED ?? 1);

/** Whole runs of the simulated motor, seen through the link, in either direction. */
async function survey(planted) {
  const { next } = seededRandom(seed * 2 + Number(planted));
  const results = [];
  for (let index = 0; index < RUNS; index++) {
    const atPct = 10 + next() * 80;
    const opens = next() < 0.5;
    const rig = await createRig({
      motor: {
        seed: Math.floor(next() * 2 ** 31),
        statusHz: [2, 5, 20][index % 3],
        positionPct: opens ? 0 : 100,
        settings: { travelTimeS: Math.round(20 + next() * 100), maxRunS: 200 },
        mechanics: { noise: 0.05, tightPlace: planted ? { atPct, widthPct: 8, rise: 0.4 } : null },
      },
    }).connect();
    const runs = () => rig.live.history.store.getState().runs;
    void rig.controls.motion.move(opens ? 'open' : 'close');
    await rig.clock.until(() => runs().length > 0, 130_000);
    results.push({ atPct, findings: runs()[0].findings });
  }
  return results;
}

const report = (text) => process.env.SEED && process.stdout.write(`${text} (seed ${seed})\n`);

test('a planted tight spot is placed within 5 points in at least 95 % of 200 runs', async () => {
  const placed = (await survey(true)).filter(
    ({ atPct, findings }) => Math.abs(findings.find(({ kind }) => kind === 'tightSpot')?.positionPct - atPct) <= 5,
  );
  report(`Tight spots placed: ${placed.length} of ${RUNS}`);
  expect(placed.length).toBeGreaterThanOrEqual(0.95 * RUNS);
}, 600_000);

test('at most 2 % of 200 healthy runs get a finding', async () => {
  const flagged = (await survey(false)).filter(({ findings }) => findings.length > 0);
  report(`Healthy runs with a finding: ${flagged.length} of ${RUNS}`);
  expect(flagged.length).toBeLessThanOrEqual(0.02 * RUNS);
}, 600_000);
