import { warningsFromRuns } from '../../src/motor/analysis/runWarnings';
import { seededRandom } from '../../src/simulator/random';
import { drawMotor, KINDS } from '../support/mechanismSurvey';
import { createVisit } from '../support/mechanismVisit';

const valuesOf = ({ state }) => Object.fromEntries(state.suggestions.map(({ field, value }) => [field, value]));
const warningsOf = (visit, changes) => warningsFromRuns(changes, visit.state.cleanRuns);

function bothWays(visit) {
  visit.open();
  visit.close();
  return visit;
}

describe('suggested settings', () => {
  test('fit the measured runs, and raise no warning themselves', () => {
    const visit = bothWays(createVisit());
    expect(valuesOf(visit)).toEqual({ travelTimeS: 20, maxRunS: 30, overcurrentMa: 2700 });
    expect(warningsOf(visit, valuesOf(visit))).toEqual([]);
  });

  test('have no threshold until the whole travel is measured both ways', () => {
    const visit = createVisit({ positionPct: 90 });
    visit.open({ stopAfterMs: 900 });
    expect(valuesOf(visit)).toEqual({});
    visit.close();
    expect(Object.keys(valuesOf(visit))).toEqual(['travelTimeS', 'maxRunS']);
  });

  test('have no threshold while any finding stands, and nothing while the mechanism has one', () => {
    const visit = bothWays(createVisit({ mechanics: { slowness: 1.4 } }));
    expect(valuesOf(visit)).toEqual({ travelTimeS: 28, maxRunS: 42 });
    visit.open({ jamAtPct: 40 });
    expect(valuesOf(visit)).toEqual({});
  });

  test.each([
    [12, 700],
    [12, 5_000],
    [12, 11_000],
    [120, 50_000],
  ])('take no measure from a jam of 0.6 s on a travel of %i s, %i ms into it', (travelTimeS, atMs) => {
    const visit = createVisit({ settings: { travelTimeS, overcurrentMa: 8000 } });
    visit.open({ jam: [atMs, atMs + 600] });
    visit.close();
    expect(valuesOf(visit).overcurrentMa ?? 0).toBeLessThanOrEqual(2800);
    bothWays(visit);
    expect(valuesOf(visit).overcurrentMa).toBe(2700);
  });

  test.each([
    ['a short stall near the end', { mechanics: { positionStepPct: 5 } }, { jam: [18_700, 20_700] }],
    ['a tight spot just after the start', { mechanics: { tightPlace: { atPct: 6, widthPct: 12, rise: 1.4 } } }, {}],
    ['a motor too light for the lowest threshold', { mechanics: { runningMa: 120 } }, {}],
  ])('have no threshold that a jam would stay under, after %s', (_, motor, firstRun) => {
    const visit = createVisit({ ...motor, settings: { overcurrentMa: 10_000 } });
    visit.open(firstRun);
    visit.close();
    expect(valuesOf(visit).overcurrentMa ?? 0).toBeLessThan(2.5 * visit.mechanics.runningMa);
  });

  test('have no threshold from a run whose heaviest stretch went unseen', () => {
    const visit = createVisit({ mechanics: { tightPlace: { atPct: 50, widthPct: 20, rise: 0.6 } } });
    visit.open({ gap: [7_000, 13_000] });
    visit.close({ gap: [7_000, 13_000] });
    expect(Object.keys(valuesOf(visit))).toEqual(['travelTimeS', 'maxRunS']);
  });

  test('forget a tight spot once it is repaired', () => {
    const visit = bothWays(createVisit({ mechanics: { tightPlace: { atPct: 62, widthPct: 8, rise: 0.55 } } }));
    expect(valuesOf(visit)).toEqual({});
    visit.mechanics.tightPlace = null;
    bothWays(visit);
    expect(valuesOf(visit).overcurrentMa).toBe(2700);
    expect(warningsOf(visit, { overcurrentMa: 2700 })).toEqual([]);
  });

  test('follow a new travel time', () => {
    const visit = bothWays(createVisit({ settings: { travelTimeS: 40 } }));
    visit.save({ travelTimeS: 20 });
    expect(valuesOf(visit)).toEqual({});
    visit.open();
    expect(valuesOf(visit)).toEqual({ travelTimeS: 20, maxRunS: 30 });
  });

  test('never clear the current at an end stop, which a jam draws too, and Config says that it may trip there', () => {
    const pressing = (overcurrentMa) =>
      bothWays(createVisit({ settings: { overcurrentMa }, mechanics: { pressMs: 600 } }));
    expect(valuesOf(pressing(8000)).overcurrentMa).toBe(2700);
    expect(warningsOf(pressing(8000), { overcurrentMa: 2700 })).toEqual([expect.stringContaining('its end stop')]);
    // This motor has shown that it overlooks the current there.
    expect(warningsOf(pressing(4000), { overcurrentMa: 2700 })).toEqual([]);
  });

  test.each(Object.keys(KINDS))('once saved, let a motor run both ways and trip on a jam: %s', (kind) => {
    const random = seededRandom(7);
    const motors = Array.from({ length: 3 }, () => drawMotor([kind], null, random));
    for (const { visit, run } of motors) {
      // From a threshold that is far too high, so that the suggestion has to bring the protection.
      visit.save({ overcurrentMa: 10_000 });
      run();
      run();
      const suggested = valuesOf(visit);
      if (!suggested.overcurrentMa) continue;
      visit.save(suggested);
      expect([run().ending, run().ending].sort()).toEqual(['closed', 'open']);
      const jammed = run({ jamAtPct: visit.settings.maxOpenPct / 2 });
      expect(jammed.ending).toBe('fault');
      expect(jammed.durationS).toBeLessThan(0.8 * suggested.maxRunS);
    }
    // Only in wind is a threshold held back.
    const saved = motors.filter(({ visit }) => visit.settings.overcurrentMa < 10_000);
    expect(kind === 'gusts' || saved.length === motors.length).toBe(true);
  });
});

describe('warnings in Config', () => {
  test('name a value that a clean run would trip', () => {
    const visit = createVisit({ mechanics: { noise: 0 } });
    visit.open();
    expect(warningsOf(visit, { overcurrentMa: 1500, maxRunS: 15, name: 'Vent' })).toEqual([
      expect.stringMatching(/^Run 1 drew 19\d\d mA on its way. A threshold of 1500 mA would trip it.$/),
      expect.stringMatching(/a full run takes 20.\d s. A maximum run duration of 15 s would trip it.$/),
    ]);
  });

  test('go by the pace of a part run', () => {
    const visit = createVisit();
    visit.open({ stopAtPct: 75 });
    expect(warningsOf(visit, { maxRunS: 15 })).toEqual([expect.stringMatching(/a full run takes (19.9|20.\d) s/)]);
  });
});
