import * as fc from 'fast-check';

import { thin, Trace, valueAt } from '../../src/motor/analysis/trace';
import { History } from '../../src/services/live/History';
import { VirtualClock } from '../support/VirtualClock';

const THRESHOLDS = { travelTimeS: 20, maxOpenPct: 100, overcurrentMa: 4000, maxRunS: 60 };

/** The runs in a list of [ms, state, position, current], oldest first. */
function runsOf(reports, thresholds = THRESHOLDS) {
  const clock = new VirtualClock();
  const history = new History(clock);
  for (const [ms, state, positionPct, currentMa] of reports) {
    clock.ms = ms;
    if (state === 'lost') history.recordLinkLost();
    else history.recordStatus({ state, positionPct, currentMa }, thresholds);
  }
  return [...history.store.getState().runs].reverse();
}

/** A full opening with a report at every point of travel. */
function fullRun({ durationS = 20, current = () => 1500, position = (pct) => pct } = {}, thresholds) {
  const moving = Array.from({ length: 100 }, (_, pct) => [
    pct * durationS * 10,
    'opening',
    position(pct),
    current(pct),
  ]);
  return runsOf(
    [[0, 'closed', position(0), 0], ...moving, [durationS * 1000, 'open', position(100), 0]],
    thresholds,
  )[0];
}

const titles = (run) => run.findings.map(({ title }) => title);

describe('summaries', () => {
  test('the surge stands apart from the running mean and peak', () => {
    const [run] = runsOf([
      [0, 'stopped', 10, 0],
      [1000, 'opening', 10, 3000],
      [1499, 'opening', 12, 3600],
      [1500, 'opening', 12, 1400],
      [2000, 'opening', 15, 1600],
      [2500, 'opening', 17, 1500],
      [3000, 'stopped', 20, 0],
    ]);
    expect(run).toMatchObject({
      direction: 'opening',
      fromPct: 10,
      toPct: 20,
      durationS: 2,
      surgeMa: 3600,
      meanMa: 1500,
      ending: 'stopped',
      partial: false,
    });
    expect(run.tested).toEqual([]);
  });

  test('a reversal is two runs', () => {
    const runs = runsOf([
      [0, 'closed', 0, 0],
      [100, 'opening', 0, 900],
      [1100, 'closing', 5, 900],
      [2100, 'fault', 1, 0],
    ]);
    expect(runs.map(({ direction, fromPct, toPct, ending }) => [direction, fromPct, toPct, ending])).toEqual([
      ['opening', 0, 5, 'reversed'],
      ['closing', 5, 1, 'fault'],
    ]);
  });

  test.each([
    ['open', 100, 'closing', 87],
    ['closed', 0, 'opening', 13],
  ])('a motor that is %s again by its next report has reversed, and is not wired wrongly', (end, endPct, way, pct) => {
    const runs = runsOf([
      [0, end, endPct, 0],
      [2000, way, pct, 900],
      [4000, end, endPct, 0],
    ]);
    expect(runs).toMatchObject([{ ending: 'reversed', findings: [] }]);
  });

  test.each([
    [
      'joined late',
      [
        [0, 'opening', 40, 900],
        [600, 'open', 42, 0],
      ],
      { surgeMa: null },
    ],
    [
      'whose first reports were lost',
      [
        [0, 'closed', 0, 0],
        [9000, 'opening', 45, 900],
        [9500, 'open', 47, 0],
      ],
      { surgeMa: null },
    ],
    [
      'with a hole',
      [
        [0, 'closed', 0, 0],
        [1, 'opening', 0, 900],
        [3000, 'opening', 15, 900],
        [3100, 'stopped', 16, 0],
      ],
      {},
    ],
    [
      'cut off',
      [
        [0, 'closed', 0, 0],
        [1, 'opening', 0, 900],
        [500, 'lost'],
      ],
      { ending: 'linkLost', gapAfter: true },
    ],
  ])('a run %s is seen only in part', (_, reports, more) => {
    expect(runsOf(reports)).toMatchObject([{ partial: true, ...more }]);
  });

  test('a missing current is not a zero', () => {
    const run = fullRun({ current: (pct) => (pct % 2 ? null : 1500) });
    expect(run.meanMa).toBeCloseTo(1500);
    expect(run.findings).toEqual([]);
  });

  test('one wild position is not taken for travel', () => {
    expect(fullRun({ position: (pct) => (pct === 30 ? 95 : pct) })).toMatchObject({
      findings: [],
      tested: [{ fromPct: 0, toPct: 100 }],
    });
  });

  test('a motor that gives no position is timed, and not tested', () => {
    expect(fullRun({ position: () => null })).toMatchObject({ durationS: 20, untested: 'noPosition', findings: [] });
  });
});

describe('findings', () => {
  const bump = (centre, rise) => (pct) => (Math.abs(pct - centre) <= 4 ? rise : 0);

  test.each([
    ['a steady run', {}, []],
    ['a load that doubles along the travel', { current: (pct) => 1000 + pct * 10 }, []],
    ['a load that steps up and stays', { current: (pct) => (pct > 50 ? 2000 : 1500) }, []],
    ['a dip after the surge', { current: (pct) => (pct < 4 ? 1900 : Math.min(1500, 700 + 35 * pct)) }, []],
    [
      'a swing after a hard start',
      { durationS: 18, current: (pct) => (pct < 6 ? 3900 : pct > 11 && pct < 17 ? 1100 : 800) },
      [],
    ],
    [
      'a smooth bump',
      { current: (pct) => 1500 + 600 * Math.cos(Math.min(1, Math.abs(pct - 50) / 15) * (Math.PI / 2)) ** 2 },
      [expect.stringMatching(/^Tight/)],
    ],
    ['a ripple', { current: (pct) => 1500 + 300 * Math.sin(pct / 2) }, []],
    ['a position that runs against the state', { position: (pct) => 100 - pct }, ['Position and state disagree']],
    ['one wild reading', { current: (pct) => (pct === 50 ? 3300 : 1000) }, []],
    ['a tight stretch up to the end', { current: (pct) => (pct >= 70 ? 2100 : 1500) }, ['Tight from 70 to 98 %']],
    ['a seal at the end', { current: (pct) => (pct > 96 ? 2500 : 1500) }, []],
    ['a tight spot', { current: (pct) => 1500 + bump(42, 900)(pct) }, ['Tight at 42 %']],
    [
      'two tight spots',
      { current: (pct) => 1500 + bump(25, 600)(pct) + bump(70, 1200)(pct) },
      ['Tight at 70 %', 'Tight at 25 %'],
    ],
    ['15 % under the threshold', { current: () => 3400 }, []],
    ['10 % under the threshold', { current: () => 3600 }, ['Near the overcurrent threshold']],
    ['a stall', { position: (pct) => (pct >= 30 && pct <= 50 ? 30 : pct) }, ['Stuck for a while at 30 %']],
    ['no current', { current: () => 0 }, ['Movement with no current']],
    ['18 % slow', { durationS: 23.6 }, []],
    ['25 % slow', { durationS: 25 }, ['Slower than the travel time']],
    ['25 % fast', { durationS: 15 }, ['Faster than the travel time']],
  ])('%s', (_, shape, expected) => expect(titles(fullRun(shape))).toEqual(expected));

  test('a run near the maximum duration is named, and unknown thresholds support nothing', () => {
    const kinds = (thresholds) =>
      fullRun({ durationS: 55, current: () => 3900 }, thresholds).findings.map(({ kind }) => kind);
    expect(kinds({ travelTimeS: 55, maxRunS: 60 })).toEqual(['maxRun']);
    expect(kinds({})).toEqual([]);
  });

  test.each([
    ['where it is', 40],
    ['and sets its position to the end', 100],
  ])('a motor that takes an obstacle for its end, and calls itself open %s, is jammed', (_, endPct) => {
    const moving = Array.from({ length: 44 }, (_, n) => [n * 200, 'opening', Math.min(n, 40), n > 40 ? 3300 : 1200]);
    const [run] = runsOf([[0, 'closed', 0, 0], ...moving, [8_800, 'open', endPct, 0]]);
    expect(run.findings).toMatchObject([{ title: 'Jammed at 40 %' }]);
  });

  test('a motor that coasts the old way after a reversal does not disagree with its state', () => {
    const coast = [60, 56, 53, 51, 49, 48].map((pct, n) => [n * 250, 'opening', pct, 900]);
    expect(runsOf([[0, 'closing', 62, 900], ...coast, [1500, 'stopped', 48, 0]])[1].findings).toEqual([]);
  });

  test('a motor that reports seldom and coasts after a Stop is not slow', () => {
    const moving = [0, 22, 44, 59].map((pct, n) => [n * 2000, 'opening', pct, 900]);
    const reports = [[0, 'closed', 0, 0], ...moving, [6200, 'stopped', 60, 0]];
    expect(runsOf(reports, { travelTimeS: 9 })[0].findings).toEqual([]);
  });

  test('a motor whose reports come in pairs keeps its pace, wherever its run is joined', () => {
    const wrong = [];
    for (let travelTimeS = 5; travelTimeS <= 30; travelTimeS++) {
      const moving = Array.from({ length: 2 * travelTimeS }, (_, n) => [
        Math.ceil(n / 2) * 1000,
        'opening',
        Math.round((50 * n) / travelTimeS),
        900,
      ]);
      for (let missed = 0; missed <= travelTimeS; missed++) {
        const [run] = runsOf([...moving.slice(missed), [travelTimeS * 1000, 'open', 100, 0]], { travelTimeS });
        wrong.push(...run.findings.map(({ text }) => `From ${run.fromPct} %: ${text}`));
      }
    }
    expect(wrong).toEqual([]);
  });

  test('the current that dies away after a Stop does not make the load before it a tight spot', () => {
    const currents = [2600, 1469, 1334, 1269, 1457, 1394, 1446, 1385, 984, 400];
    const positions = [100, 96, 92, 88, 85, 81, 77, 73, 70, 69];
    const moving = currents.map((currentMa, n) => [n * 500, 'closing', positions[n], currentMa]);
    expect(runsOf([[0, 'open', 100, 0], ...moving, [5000, 'stopped', 69, 0]], {})[0].findings).toEqual([]);
  });

  test('pressing home over several positions is not taken for the running load', () => {
    expect(fullRun({ current: (pct) => (pct > 94 ? 3900 : 1500) })).toMatchObject({
      load: { currentMa: 1500 },
      findings: [],
    });
  });

  test('a motor that says it runs 4 s before it moves is neither stuck nor slow', () => {
    const moving = Array.from({ length: 60 }, (_, n) => [
      n * 200,
      'opening',
      Math.max(0, (n - 20) * 2.5),
      n < 20 ? 0 : 900,
    ]);
    expect(runsOf([[0, 'closed', 0, 0], ...moving, [12_000, 'open', 100, 0]], { travelTimeS: 8 })[0].findings).toEqual(
      [],
    );
  });

  test('a slow motor that shows each position for 3 s is not stalled', () => {
    const reports = Array.from({ length: 120 }, (_, n) => [n * 500, 'opening', Math.floor(n / 7), 1500]);
    expect(runsOf([...reports, [60_000, 'stopped', 17, 0]], { travelTimeS: 300 })[0].findings).toEqual([]);
  });
});

test('no stream of reports breaks the analysis or its words', () => {
  const maybe = (values) => fc.option(values, { freq: 12 });
  const stretchOfReports = fc.record({
    state: fc.constantFrom(
      'opening',
      'opening',
      'closing',
      'closing',
      'stopped',
      'open',
      'closed',
      'fault',
      'unknown',
      'lost',
    ),
    count: fc.integer({ min: 1, max: 60 }),
    everyMs: fc.constantFrom(0, 1, 50, 500, 20_000),
    stepPct: maybe(fc.constantFrom(0, 0.3, 1, 5, -1, -7, 40)),
    currentMa: maybe(fc.constantFrom(0, 20, 900, 1500, 100_000)),
  });
  fc.assert(
    fc.property(
      fc.array(stretchOfReports, { minLength: 5, maxLength: 30 }),
      maybe(fc.constant(THRESHOLDS)),
      (stretches, thresholds) => {
        const clock = new VirtualClock();
        const history = new History(clock);
        let positionPct = 50;
        for (const { state, count, everyMs, stepPct, currentMa } of stretches) {
          if (state === 'lost') history.recordLinkLost();
          for (let index = 0; index < count && state !== 'lost'; index++) {
            clock.ms += everyMs;
            positionPct = Math.min(100, Math.max(0, positionPct + (stepPct ?? 0)));
            history.recordStatus({ state, positionPct: stepPct === null ? null : positionPct, currentMa }, thresholds);
          }
          const shown = { ...history.store.getState(), underWay: history.profileUnderWay() };
          const text = JSON.stringify(shown, (_, value) => (typeof value === 'number' ? String(value) : value));
          expect(text.match(/.{0,60}(NaN|Infinity|undefined|–)/)?.[0]).toBeUndefined();
        }
      },
    ),
    { numRuns: process.env.SEED ? 2000 : 60, seed: Number(process.env.SEED ?? 1) },
  );
});

describe('the trace', () => {
  const sample = (atMs, currentMa, positionPct = 50) => ({ atMs, currentMa, positionPct });
  const pairs = (points) => points.map(({ atMs, currentMa }) => [atMs, currentMa]);

  test('a one-sample spike and a one-sample dip survive thinning, wherever they fall', () => {
    for (let at = 1000; at < 1030; at++) {
      const points = Array.from({ length: 3000 }, (_, n) =>
        sample(n * 20, n === at ? 3900 : n === at + 1 ? 5 : 1500 + (n % 9)),
      );
      const thinned = thin(points);
      expect(thinned).toEqual(expect.arrayContaining([points[at], points[at + 1]]));
      expect(thinned.length).toBeLessThanOrEqual(122);
    }
  });

  test('an empty trace spans the minute with nothing in it', () => {
    expect(pairs(new Trace().window(70_000))).toEqual([
      [10_000, null],
      [70_000, null],
    ]);
  });

  test('a motor at rest holds its values, even from before the window', () => {
    const trace = new Trace();
    trace.add(sample(0, 0), true);
    expect(pairs(trace.window(3_600_000))).toEqual([
      [3_540_000, 0],
      [3_600_000, 0],
    ]);
  });

  test('silence while moving and a lost link are gaps', () => {
    const trace = new Trace();
    trace.add(sample(10_000, 1500), false);
    trace.add(sample(20_000, 0), true);
    trace.interrupt(30_000);
    const points = trace.window(60_000);
    expect([15_000, 25_000, 45_000].map((atMs) => valueAt(points, atMs).currentMa)).toEqual([null, 0, null]);
    expect(valueAt(points, 10_400)).toEqual(sample(10_000, 1500));
  });
});
