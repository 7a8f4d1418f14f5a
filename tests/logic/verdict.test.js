import { RunRecording } from '../../src/motor/analysis/RunRecording';
import { warningsFromRuns } from '../../src/motor/analysis/runWarnings';
import { createVisit } from '../support/mechanismVisit';

const TIGHT = { atPct: 62, widthPct: 8, rise: 0.5 };
const tightVisit = (options) => createVisit({ mechanics: { tightPlace: TIGHT }, ...options });
const kindsOf = (run) => run.findings.map(({ kind }) => kind);

function bothWays(visit) {
  visit.open();
  visit.close();
  return visit;
}

function nudge(visit, times) {
  for (let count = 0; count < times; count++) visit.run(count % 2 ? 'closing' : 'opening', { stopAfterMs: 900 });
}

describe('an all-clear', () => {
  test('comes after a run each way, and until then the verdict says what to run', () => {
    const visit = createVisit();
    expect(visit.verdict).toMatchObject({ level: 'unknown', next: { action: 'open' } });
    visit.open();
    expect(visit.verdict).toMatchObject({
      level: 'partial',
      detail: 'Judged opening from 0 to 100 %.',
      next: { action: 'close' },
    });
    visit.close();
    expect(visit.verdict).toMatchObject({ level: 'healthy', headline: 'Healthy from 0 to 100 %', next: null });
  });

  test('starts with Close on a motor that stands open', () => {
    expect(createVisit({ positionPct: 100 }).verdict.next.action).toBe('close');
  });

  test('ends at the opening limit', () => {
    const visit = bothWays(createVisit({ settings: { maxOpenPct: 30, travelTimeS: 60 } }));
    expect(visit.verdict.headline).toBe('Healthy from 0 to 30 %');
  });

  test('is not given for a short run wholly inside a tight spot', () => {
    const visit = tightVisit({ positionPct: 59, settings: { travelTimeS: 120 } });
    expect(visit.open({ stopAtPct: 65 }).judged).toEqual([]);
    expect(visit.verdict).toMatchObject({ level: 'unknown', detail: 'The runs so far were too short to judge.' });
  });

  test('leaves out a rise that the run stopped in', () => {
    const [judged] = tightVisit().open({ stopAtPct: 64 }).judged;
    expect(judged.toPct).toBeLessThanOrEqual(58);
  });

  test('leaves out a stretch whose reports were lost', () => {
    const visit = tightVisit();
    visit.open({ gap: [10_000, 15_000] });
    expect(visit.verdict.detail).toBe('Judged opening from 0 to 50 % and from 75 to 100 %.');
  });

  test('is not given for half the travel', () => {
    const visit = createVisit();
    visit.open({ stopAtPct: 50 });
    visit.close();
    expect(visit.verdict).toMatchObject({ level: 'partial', next: { action: 'open' } });
  });
});

describe('a rise', () => {
  test('is possible when seen once, and confirmed by the run back', () => {
    const visit = tightVisit();
    visit.open();
    expect(visit.verdict).toMatchObject({
      level: 'possible',
      headline: 'Possible: tight at 62 %, opening',
      next: { action: 'close', text: 'Run it again to confirm: close it fully.' },
    });
    visit.close();
    expect(visit.verdict).toMatchObject({ level: 'confirmed', headline: 'Tight at 62 %, both directions', next: null });
  });

  test('in one direction only stands through a clean run back, and is confirmed the same way', () => {
    const visit = tightVisit();
    visit.open();
    visit.mechanics.tightPlace = null;
    visit.close();
    expect(visit.verdict).toMatchObject({ level: 'possible', next: { action: 'open' } });
    visit.mechanics.tightPlace = TIGHT;
    visit.open();
    expect(visit.verdict.headline).toBe('Tight at 62 %, opening');
  });

  test('is withdrawn by a later run the same way without it', () => {
    const visit = tightVisit();
    visit.open();
    visit.mechanics.tightPlace = null;
    visit.close();
    visit.open();
    expect(visit.verdict).toMatchObject({ level: 'healthy', findings: [{ status: 'withdrawn', withdrawnByRun: 3 }] });
  });

  test('that was freed needs a new run each way for an all-clear', () => {
    const visit = bothWays(tightVisit());
    visit.mechanics.tightPlace = null;
    visit.open();
    expect(visit.verdict).toMatchObject({ level: 'partial', next: { action: 'close' } });
    visit.close();
    expect(visit.verdict.level).toBe('healthy');
  });

  test.each([
    ['stops short of it', { stopAtPct: 50 }],
    ['loses its reports there', { gap: [11_000, 14_000] }],
  ])('is not withdrawn by a run that %s', (_, options) => {
    const visit = bothWays(tightVisit());
    visit.open(options);
    expect(visit.verdict.level).toBe('confirmed');
  });

  test('at another place each time is not confirmed', () => {
    const visit = tightVisit();
    visit.open();
    visit.mechanics.tightPlace = { ...TIGHT, atPct: 30 };
    visit.close();
    expect(visit.verdict.findings.map(({ status }) => status)).toEqual(['possible', 'possible']);
  });

  test('needs a third sighting where other rises come and go', () => {
    const visit = tightVisit();
    [25, 40].forEach((atPct, index) => {
      visit.mechanics.secondTightPlace = { atPct, widthPct: 5, rise: 0.4 };
      visit.run(index === 0 ? 'opening' : 'closing');
    });
    expect(visit.verdict.level).toBe('possible');
    visit.mechanics.secondTightPlace = null;
    visit.open();
    expect(visit.verdict.headline).toBe('Tight at 62 %, both directions');
  });

  test('over a wide stretch is named by its ends', () => {
    const visit = bothWays(createVisit({ mechanics: { tightPlace: { atPct: 50, widthPct: 30, rise: 0.4 } } }));
    expect(visit.verdict.headline).toMatch(/^Tight from 3[56] to 6[45] %, both directions$/);
  });
});

describe('a heavier run', () => {
  test('is possible, then confirmed against the earlier light runs, then withdrawn', () => {
    const visit = bothWays(createVisit());
    visit.mechanics.runningMa *= 1.4;
    visit.open();
    expect(visit.verdict.headline).toBe('Possible: heavier than before, opening');
    visit.close();
    expect(kindsOf(visit.open())).toEqual(['heavier']);
    expect(visit.verdict.headline).toBe('Heavier than before, both directions');
    visit.mechanics.runningMa /= 1.4;
    visit.close();
    visit.open();
    expect(visit.verdict.level).toBe('healthy');
  });

  test('is found on a quick door whose drag has no bump', () => {
    const mechanics = { runningMa: 300, softStartMs: 600, brakingPct: 20, pressMs: 400 };
    const visit = bothWays(createVisit({ statusHz: 20, settings: { travelTimeS: 5, overcurrentMa: 1000 }, mechanics }));
    expect(visit.verdict.level).toBe('healthy');
    visit.mechanics.tightPlace = { atPct: 25, widthPct: 60, rise: 1 };
    expect(visit.open().findings).toEqual([
      expect.objectContaining({ stretch: expect.objectContaining({ toPct: expect.closeTo(55, -1) }) }),
    ]);
  });

  test('is not made of a tenth more current', () => {
    const visit = bothWays(createVisit());
    visit.mechanics.runningMa *= 1.1;
    expect(visit.open().findings).toEqual([]);
  });
});

describe('a jam', () => {
  test('is confirmed at once, and withdrawn by a run through the place', () => {
    const visit = createVisit();
    visit.open({ jamAtPct: 40 });
    expect(visit.verdict).toMatchObject({
      level: 'confirmed',
      headline: 'Jammed at 40 %, opening',
      next: { action: 'open' },
    });
    visit.close();
    expect(visit.verdict.level).toBe('confirmed');
    bothWays(visit);
    expect(visit.verdict.level).toBe('healthy');
  });

  test('is withdrawn, with its overcurrent, by running on from where it was', () => {
    const visit = createVisit();
    visit.open({ jamAtPct: 40 });
    visit.open();
    expect(visit.verdict.findings.map(({ status }) => status)).toEqual(['withdrawn', 'withdrawn']);
  });

  test.each([
    ['ends in a fault', {}, {}],
    ['is ended by Stop', { overcurrentMa: 10_000 }, { stopAfterMs: 13_000 }],
    ['lasts until the time runs out', { overcurrentMa: 10_000, maxRunS: 30 }, {}],
  ])('is found in the silence of a motor that reports only changes, when it %s', (_, settings, options) => {
    const visit = createVisit({ settings, mechanics: { reportsOnChange: true } });
    visit.open({ jamAtPct: 40, ...options });
    expect(visit.verdict.headline).toBe('Jammed at 40 %, opening');
  });

  test('is found when the motor never gets going', () => {
    expect(kindsOf(createVisit().open({ jamAtPct: 0 }))).toContain('stall');
  });

  test('is not blamed for a threshold under the running current', () => {
    expect(kindsOf(createVisit({ settings: { overcurrentMa: 1500 } }).open())).toEqual(['headroom']);
  });
});

describe('times', () => {
  test('a travel time saved during a run is not held against that run', () => {
    const visit = createVisit({ settings: { travelTimeS: 20 } });
    const run = visit.open({ each: (runMs) => runMs === 15_000 && (visit.settings.travelTimeS = 60) });
    expect(run.findings).toEqual([]);
  });

  test('a run that ran out of time says so, and suggests a time that is enough', () => {
    const visit = createVisit({ settings: { travelTimeS: 20, maxRunS: 22 }, mechanics: { slowness: 1.15 } });
    expect(visit.open().findings.map(({ text }) => text)).toEqual([
      'The run ended in a fault at 96 % as it reached the maximum run duration of 22 s',
    ]);
    expect(visit.state.suggestions).toMatchObject([
      { field: 'travelTimeS', value: 23 },
      { field: 'maxRunS', value: 35 },
    ]);
  });

  test.each([
    ['its start', [0, 3_000]],
    ['its middle', [2_000, 6_000]],
    ['its end', [7_000, 14_000]],
  ])('a run keeps its duration when the app is busy through %s', (_, busy) => {
    const run = createVisit({ settings: { travelTimeS: 10 } }).open({ busy });
    expect(run).toMatchObject({ durationS: expect.closeTo(10, 0), partial: false, findings: [] });
  });
});

describe('many runs', () => {
  test('nudges push out neither the verdict, the profiles nor the suggestions', () => {
    const visit = bothWays(tightVisit());
    const { verdict, profiles, suggestions } = visit.state;
    nudge(visit, 60);
    expect(visit.verdict.headline).toBe(verdict.headline);
    expect(visit.state.profiles.opening).toEqual(expect.arrayContaining([...profiles.opening]));
    expect(visit.state.profiles.closing).toEqual(expect.arrayContaining([...profiles.closing]));
    expect(visit.state.suggestions).toEqual(suggestions);
    expect(visit.state.runCount).toBe(62);
    expect(visit.state.runs).toHaveLength(22);
  });

  test('nudges do not bring a withdrawn finding back', () => {
    const visit = bothWays(tightVisit());
    visit.mechanics.tightPlace = null;
    bothWays(bothWays(visit));
    nudge(visit, 40);
    expect(visit.verdict.level).toBe('healthy');
  });

  test('a heavier load does not become the measure by lasting', () => {
    const visit = bothWays(createVisit());
    visit.mechanics.runningMa *= 1.4;
    for (let count = 0; count < 15; count++) bothWays(visit);
    expect(visit.verdict.headline).toBe('Heavier than before, both directions');
  });

  test('a profile is pieced together from part runs', () => {
    const visit = createVisit();
    visit.open({ stopAtPct: 50 });
    visit.open();
    const positions = visit.state.profiles.opening.map(({ positionPct }) => positionPct);
    expect(positions).toEqual(expect.arrayContaining([5, 45, 55, 95]));
  });

  test('a windy day of runs stays bounded', () => {
    const visit = createVisit({ statusHz: 5, mechanics: { gusts: 0.6 } });
    for (let count = 0; count < 100; count++) bothWays(visit);
    expect(visit.state.runs.length).toBeLessThanOrEqual(45);
  });

  test.each([
    ['stands still', () => 50],
    ['flickers', (index) => 50 + (index % 2)],
  ])('a run that never ends stays bounded while its position %s', (_, positionAt) => {
    const recording = new RunRecording('opening', null);
    for (let index = 0; index < 8 * 3600 * 20; index++)
      recording.add({ atMs: index * 50, currentMa: 900, positionPct: positionAt(index) });
    expect(recording.slices.length).toBeLessThanOrEqual(320);
  });
});

describe('suggestions and warnings', () => {
  const valuesOf = ({ state }) => Object.fromEntries(state.suggestions.map(({ field, value }) => [field, value]));

  test('fit the measured runs, and raise no warning themselves', () => {
    const visit = bothWays(createVisit({ mechanics: { slowness: 1.4, noise: 0 } }));
    expect(valuesOf(visit)).toEqual({ travelTimeS: 28, maxRunS: 42, overcurrentMa: 2700 });
    expect(visit.state.suggestions[0].reason).toMatch(/takes 2[78]\.\d s opening and 2[78]\.\d s closing/);
    expect(warningsFromRuns(valuesOf(visit), visit.state.runs)).toEqual([]);
  });

  test('give no threshold until both directions are measured, and nothing for nudges', () => {
    const visit = createVisit({ positionPct: 90 });
    nudge(visit, 2);
    expect(valuesOf(visit)).toEqual({});
    visit.close();
    expect(Object.keys(valuesOf(visit))).toEqual(['travelTimeS', 'maxRunS']);
  });

  test('keep the threshold above an end stop, unless the motor has shown that it overlooks it', () => {
    const pressing = (overcurrentMa) =>
      valuesOf(bothWays(createVisit({ settings: { overcurrentMa }, mechanics: { pressMs: 600, noise: 0 } })));
    expect(pressing(8000).overcurrentMa).toBe(6400);
    expect(pressing(4000).overcurrentMa).toBe(2700);
  });

  test('take no measure from a jam', () => {
    const visit = bothWays(createVisit());
    const before = valuesOf(visit);
    visit.open({ jamAtPct: 40 });
    expect(valuesOf(visit)).toEqual(before);
    expect(warningsFromRuns({ overcurrentMa: 3000 }, visit.state.runs)).toEqual([]);
  });

  test('warn of a value that a run would have tripped', () => {
    const visit = createVisit({ mechanics: { noise: 0 } });
    visit.open();
    expect(warningsFromRuns({ overcurrentMa: 1500, maxRunS: 15, name: 'Vent' }, visit.state.runs)).toEqual([
      expect.stringMatching(/^Run 1 drew 20\d\d mA. A threshold of 1500 mA would have tripped it.$/),
      'Run 1 took 20.0 s. A maximum run duration of 15 s would have tripped it.',
    ]);
  });

  test('warn from the pace of a part run', () => {
    const visit = createVisit();
    visit.open({ stopAtPct: 60 });
    expect(warningsFromRuns({ maxRunS: 15 }, visit.state.runs)).toEqual([
      expect.stringMatching(/a full run takes (19.9|20.0) s/),
    ]);
  });
});
