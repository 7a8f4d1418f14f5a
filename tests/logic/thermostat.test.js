import { logTemperature, MAX_TEMPERATURE_POINTS } from '../../src/motor/analysis/temperatureLog';
import { celsius, exactCelsius } from '../../src/motor/format';
import { describeBand, outlook } from '../../src/motor/outlook';
import { bandOf, demandAt, stepSetting } from '../../src/motor/thermostat';

test('all 2,420 pairs show the first readings that trigger', () => {
  // Worked out by search in twentieths of a degree, and spelt digit by digit.
  const spell = (tenths) => `${tenths < 0 ? '-' : ''}${Math.trunc(Math.abs(tenths) / 10)}.${Math.abs(tenths) % 10} °C`;
  const wrong = [];
  let pairs = 0;
  for (let setpointHalves = -20; setpointHalves <= 100; setpointHalves++) {
    for (let hysteresisHalves = 1; hysteresisHalves <= 20; hysteresisHalves++, pairs++) {
      let [opens, closes] = [-200, 600];
      while (opens * 2 < setpointHalves * 10 + hysteresisHalves * 5) opens++;
      while (closes * 2 > setpointHalves * 10 - hysteresisHalves * 5) closes--;

      const band = bandOf({ setpointC: setpointHalves / 2, hysteresisC: hysteresisHalves / 2 });
      const demands = [opens, opens - 1, closes + 1, closes].map((tenths) => demandAt(tenths / 10, band));
      const got = `${describeBand(band)} ${demands}`;
      if (got !== `Opens at ${spell(opens)}, closes at ${spell(closes)} open,hold,hold,close`) wrong.push(got);
    }
  }
  expect([pairs, wrong]).toEqual([2420, []]);
  expect(describeBand(bandOf({ setpointC: 24, hysteresisC: 0.5 }))).toBe('Opens at 24.3 °C, closes at 23.7 °C');
});

test('no temperature is spelt with a minus before zero', () => {
  expect([-0, -0.04, -0.06].map(celsius)).toEqual(['0.0 °C', '0.0 °C', '-0.1 °C']);
});

test('a value off the grid is shown as it is and snaps on the first step', () => {
  expect([24.25, 24.3].map(exactCelsius)).toEqual(['24.25 °C', '24.3 °C']);
  const steps = (key, value) => [stepSetting(key, value, -1), stepSetting(key, value, 1)];
  expect(steps('setpointC', 24.3)).toEqual([24, 24.5]);
  expect(steps('setpointC', -0.2)).toEqual([-0.5, 0]);
  expect(steps('setpointC', -10)).toEqual([-10, -9.5]);
  expect(steps('setpointC', 50)).toEqual([49.5, 50]);
  expect(steps('hysteresisC', 0.5)).toEqual([0.5, 1]);
  expect(steps('hysteresisC', 12)).toEqual([10, 10]);
});

test.each([
  [{}, 'Holding. Opens after another 1.6 °C'],
  [{ ambientC: 20 }, 'Opens after another 5.0 °C'],
  [{ state: 'open', positionPct: 100 }, 'Holding. Closes after a drop of 0.4 °C'],
  [{ state: 'stopped', positionPct: 40 }, 'Holding. Opens after another 1.6 °C. Closes after a drop of 0.4 °C'],
  [{ ambientC: 25, isDraft: true }, 'Saving will open it now'],
  [{ ambientC: 25, isDraft: true, autoMode: false }, 'Auto would open it now'],
  [{ ambientC: 23, state: 'open', positionPct: 100, autoMode: false }, 'Auto would close it now'],
  [{ autoMode: false }, 'Auto would not move it now'],
  [{ ambientC: 25, state: 'opening', positionPct: 3 }, 'Opening now'],
  [{ ambientC: 30, block: 'Battery 8 %, needs 10 %' }, 'Cannot move: Battery 8 %, needs 10 %'],
  [{ ambientC: null }, 'Cannot follow temperature without a reading'],
  [{ state: 'unknown' }, "Waiting for the motor's state"],
])('the outlook with %j', (changes, expected) => {
  const usual = {
    isDraft: false,
    ambientC: 23.4,
    autoMode: true,
    state: 'closed',
    positionPct: 0,
    maxOpenPct: 100,
    block: null,
  };
  expect(outlook({ band: bandOf({ setpointC: 24, hysteresisC: 2 }), ...usual, ...changes })).toBe(expected);
});

test('the temperature log stays bounded and keeps its start and its extremes', () => {
  let log = [];
  for (let atMs = 0; atMs < 20_000; atMs++) {
    log = logTemperature(log, { atMs, ambientC: { 777: 45, 9000: -5 }[atMs] ?? 20 + (atMs % 7) / 10 });
  }
  const readings = log.map(({ ambientC }) => ambientC);
  expect(log.length).toBeLessThanOrEqual(MAX_TEMPERATURE_POINTS);
  expect([log[0].atMs, log.at(-1).atMs, Math.min(...readings), Math.max(...readings)]).toEqual([0, 19_999, -5, 45]);
});
