import { RunRecording } from '../../src/motor/analysis/RunRecording';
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
      detail: 'Tested opening from 0 to 100 %.',
      next: { action: 'close' },
    });
    visit.close();
    expect(visit.verdict).toMatchObject({ level: 'healthy', headline: 'Runs freely', next: null });
  });

  test('starts with Close on a motor that stands open', () => {
    expect(createVisit({ positionPct: 100 }).verdict.next.action).toBe('close');
  });

  test('ends at the opening limit', () => {
    const visit = bothWays(createVisit({ settings: { maxOpenPct: 30, travelTimeS: 60 } }));
    expect(visit.verdict.detail).toBe('Tested both ways from 0 to 30 %. Current cannot show wear.');
  });

  test('is not given for a short run wholly inside a tight spot', () => {
    const visit = tightVisit({ positionPct: 59, settings: { travelTimeS: 120 } });
    expect(visit.open({ stopAtPct: 65 }).tested).toEqual([]);
    expect(visit.verdict).toMatchObject({ level: 'unknown', detail: 'The run was too short to test.' });
  });

  test('leaves out a rise that the run stopped in', () => {
    const [tested] = tightVisit().open({ stopAtPct: 64 }).tested;
    expect(tested.toPct).toBeLessThanOrEqual(60);
  });

  test('leaves out a stretch whose reports were lost', () => {
    const visit = tightVisit();
    visit.open({ gap: [10_000, 15_000] });
    expect(visit.verdict.detail).toBe('Tested opening from 0 to 50 % and from 75 to 100 %.');
  });

  test('is not given while every run stops at the same place, where a tight spot could hide', () => {
    const visit = tightVisit();
    for (const direction of ['opening', 'closing']) {
      visit.run(direction, { stopAtPct: 62 });
      visit.run(direction);
    }
    expect(visit.verdict).toMatchObject({ level: 'partial', next: { text: 'Open it fully, then close it.' } });
  });

  test('lapses when the opening limit is raised', () => {
    const visit = bothWays(createVisit({ settings: { maxOpenPct: 50 } }));
    expect(visit.verdict.level).toBe('healthy');
    visit.save({ maxOpenPct: 100 });
    expect(visit.verdict).toMatchObject({ level: 'partial', detail: 'Tested both ways from 0 to 50 %.' });
    expect(visit.state.suggestions).toEqual([]);
  });

  test('is held back while a fault is active', () => {
    const visit = bothWays(createVisit());
    visit.listFaults(21);
    expect(visit.verdict).toMatchObject({ level: 'fault', headline: 'A fault is active' });
    visit.listFaults();
    expect(visit.verdict.level).toBe('healthy');
  });

  test('is held back after a trip that went unseen, until the motor has run again', () => {
    const visit = bothWays(createVisit());
    visit.listFaults(12);
    visit.listFaults();
    expect(visit.verdict).toMatchObject({ headline: 'Not tested since the fault', next: { action: 'open' } });
    visit.open();
    expect(visit.verdict.level).toBe('healthy');
  });

  test('names the ends that were only seen while starting or stopping', () => {
    const mechanics = { softStartMs: 2000, brakingPct: 15 };
    const visit = bothWays(createVisit({ statusHz: 20, settings: { travelTimeS: 8 }, mechanics }));
    expect(visit.verdict.detail).toMatch(
      /^Tested both ways from 1\d to 8\d %\. Beyond that it is starting or stopping/,
    );
  });

  test.each([
    ['scatters too much', { mechanics: { noise: 0.4 }, statusHz: 5, settings: { overcurrentMa: 9000 } }, /scatters/],
    ['is reported too seldom', { statusHz: 0.5, settings: { travelTimeS: 10 } }, /Too few reports/],
  ])('is not given, and no more runs are asked for, where the current %s', (_, options, why) => {
    expect(bothWays(createVisit(options)).verdict).toMatchObject({
      headline: 'Cannot be tested',
      detail: expect.stringMatching(why),
      next: null,
    });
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
      next: { action: 'close', text: 'To confirm it, close it fully.' },
    });
    visit.close();
    expect(visit.verdict).toMatchObject({ level: 'confirmed', headline: 'Tight at 62 %, both directions' });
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

  test('is ended by a later run the same way without it', () => {
    const visit = tightVisit();
    visit.open();
    visit.mechanics.tightPlace = null;
    visit.close();
    visit.open();
    expect(visit.verdict).toMatchObject({ level: 'healthy', findings: [{ status: 'noLongerSeen', endedByRun: 3 }] });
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
  ])('is not ended by a run that %s', (_, options) => {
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
    const visit = createVisit({ mechanics: { tightPlace: { ...TIGHT, atPct: 25 } } });
    visit.open();
    visit.mechanics.tightPlace = null;
    visit.close();
    visit.mechanics.tightPlace = TIGHT;
    bothWays(visit);
    expect(visit.verdict.level).toBe('possible');
    visit.open();
    expect(visit.verdict.headline).toBe('Tight at 62 %, both directions');
  });

  test('is taken for a gust when it is seen once, at a place that was free, while others come and go', () => {
    const visit = createVisit();
    [25, null, null, 70].forEach((atPct, index) => {
      visit.mechanics.tightPlace = atPct && { ...TIGHT, atPct };
      visit.run(index % 2 ? 'closing' : 'opening');
    });
    expect(visit.verdict).toMatchObject({ level: 'healthy', detail: expect.stringContaining('as in gusts') });
    expect(visit.state.suggestions.map(({ field }) => field)).not.toContain('overcurrentMa');
  });

  test('that is new on a calm day is not taken for a gust', () => {
    const visit = bothWays(createVisit());
    visit.mechanics.tightPlace = TIGHT;
    visit.open();
    expect(visit.verdict.level).toBe('possible');
  });

  test('keeps its curves after a repair', () => {
    const visit = bothWays(tightVisit());
    visit.mechanics.tightPlace = null;
    bothWays(visit);
    const at62 = (curve) => curve.find(({ positionPct }) => positionPct === 62).currentMa;
    const [{ curves }] = visit.verdict.findings;
    expect(at62(curves[0]) / at62(visit.state.profiles.opening)).toBeCloseTo(1.5, 0);
    expect(curves).toHaveLength(2);
  });

  test('beyond a lowered limit asks for no run that cannot reach it', () => {
    const visit = bothWays(tightVisit());
    visit.save({ maxOpenPct: 50 });
    expect(visit.verdict).toMatchObject({ detail: expect.stringContaining('Raise the opening limit'), next: null });
  });

  test('over a wide stretch is named by its ends', () => {
    const visit = bothWays(createVisit({ mechanics: { tightPlace: { atPct: 50, widthPct: 30, rise: 0.4 } } }));
    expect(visit.verdict.headline).toMatch(/^Tight from 3[56] to 6[45] %, both directions$/);
  });
});

describe('a heavier run', () => {
  test('is possible, then confirmed against the earlier light runs, then no longer seen', () => {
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
    expect(kindsOf(visit.open())).toEqual(['heavier']);
  });

  test('is found where the drag lies in the start', () => {
    const mechanics = { softStartMs: 2000, runningMa: 800 };
    const visit = bothWays(createVisit({ statusHz: 20, settings: { travelTimeS: 6 }, mechanics }));
    visit.mechanics.tightPlace = { atPct: 0, widthPct: 36, rise: 1 };
    expect(kindsOf(visit.open())).toEqual(['heavier']);
  });

  test('is not made of a battery that has begun to sag', () => {
    const visit = bothWays(createVisit());
    visit.mechanics.batterySag = 0.25;
    expect(kindsOf(visit.open())).not.toContain('heavier');
  });

  test('is not made of a tenth more current', () => {
    const visit = bothWays(createVisit());
    visit.mechanics.runningMa *= 1.1;
    expect(visit.open().findings).toEqual([]);
  });
});

describe('a jam', () => {
  test('is confirmed at once, and ended by a run through the place', () => {
    const visit = createVisit();
    visit.open({ jamAtPct: 40 });
    expect(visit.verdict).toMatchObject({
      level: 'confirmed',
      headline: 'Tripped at 40 %, opening',
      detail: expect.stringMatching(/^It drew \d+ mA, over the threshold of 4000 mA\.$/),
      findings: [{ climb: [{ positionPct: 39 }, { positionPct: 40 }] }],
      next: { action: 'open' },
    });
    visit.close();
    expect(visit.verdict.level).toBe('confirmed');
    bothWays(visit);
    expect(visit.verdict.level).toBe('healthy');
  });

  test('is ended by running on from where it was', () => {
    const visit = createVisit();
    visit.open({ jamAtPct: 40 });
    visit.open();
    expect(visit.verdict.findings.map(({ status }) => status)).toEqual(['noLongerSeen']);
  });

  test.each([
    ['is ended by Stop', { overcurrentMa: 10_000 }, { stopAfterMs: 13_000 }],
    ['lasts until the time runs out', { overcurrentMa: 10_000, maxRunS: 30 }, {}],
  ])('is found in the silence of a motor that reports only changes, when it %s', (_, settings, options) => {
    const visit = createVisit({ settings, mechanics: { reportsOnChange: true } });
    visit.open({ jamAtPct: 40, ...options });
    expect(visit.verdict.headline).toBe('Jammed at 40 %, opening');
  });

  test('that trips between two reports is named by the fault that the motor then lists', () => {
    const visit = createVisit({ mechanics: { reportsOnChange: true } });
    visit.open({ jamAtPct: 40 });
    expect(visit.verdict.headline).toBe('Stopped by a fault at 40 %, opening');
    visit.listFaults(12);
    expect(visit.verdict.findings).toMatchObject([{ title: 'Tripped at 40 %' }]);
    expect(visit.state.runCount).toBe(1);
  });

  test('is the same fault until a run has passed its place', () => {
    const visit = createVisit();
    const trip = () => {
      visit.open({ jamAtPct: 60 });
      visit.listFaults(12);
      visit.listFaults();
      return visit.state.faultLog[0];
    };
    expect(trip()).toMatchObject({ awaitsRun: true, cameBack: false });
    visit.close();
    expect(trip()).toMatchObject({ times: 2, cameBack: true });
    visit.open();
    expect(visit.state.faultLog[0].awaitsRun).toBe(false);
    visit.close();
    expect(trip().cameBack).toBe(false);
  });

  test('is found when the motor never gets going', () => {
    expect(kindsOf(createVisit().open({ jamAtPct: 0 }))).toContain('stall');
  });

  test('is not blamed for a threshold under the running current', () => {
    expect(createVisit({ settings: { overcurrentMa: 1500 } }).open().findings).toMatchObject([
      { title: expect.stringMatching(/^Tripped/), advice: expect.stringContaining('threshold') },
    ]);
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
    expect(visit.open().findings).toMatchObject([{ title: 'Ran out of time at 96 %' }]);
    expect(visit.state.suggestions).toMatchObject([
      { field: 'travelTimeS', value: 23 },
      { field: 'maxRunS', value: expect.closeTo(35, -0.5) },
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

  test('nudges do not bring a repaired finding back', () => {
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
    for (let count = 0; count < 25; count++) bothWays(visit);
    expect(visit.state.runs.length).toBeLessThanOrEqual(26);
  });

  test.each([
    ['stands still', () => 50],
    ['flickers', (index) => 50 + (index % 2)],
  ])('a run that never ends stays bounded while its position %s', (_, positionAt) => {
    const recording = new RunRecording('opening', null);
    for (let index = 0; index < 3600 * 20; index++)
      recording.add({ atMs: index * 50, currentMa: 900, positionPct: positionAt(index) });
    expect(recording.samples.length).toBeLessThanOrEqual(3000);
  });
});

describe('going back to a motor', () => {
  function visited(...deviceIds) {
    const visit = tightVisit();
    for (const deviceId of deviceIds) {
      visit.history.open(deviceId);
      bothWays(visit);
    }
    visit.history.close();
    return visit;
  }

  test('finds its own runs and no others, until it is forgotten', () => {
    const visit = visited('a');
    visit.history.open('b');
    expect(visit.state.runCount).toBe(0);
    visit.history.open('a');
    expect(visit.state).toMatchObject({ runCount: 2, verdict: { level: 'confirmed' } });
    visit.history.close();
    visit.history.forget('a');
    visit.history.open('a');
    expect(visit.state.runCount).toBe(0);
  });

  test('finds nothing after twelve others', () => {
    const visit = visited(...'abcdefghijklm');
    visit.history.open('a');
    expect(visit.state.runCount).toBe(0);
    visit.history.open('b');
    expect(visit.state.runCount).toBe(2);
  });
});
