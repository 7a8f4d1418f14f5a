import { logTemperature, MAX_TEMPERATURE_POINTS } from '../../src/motor/analysis/temperatureLog';
import { bandOf, demandAt, describeBand, stepSetting } from '../../src/motor/rules/thermostat';
import { celsius, exactCelsius } from '../../src/motor/wording/format';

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
  expect(pairs).toBe(2420);
  expect(wrong).toEqual([]);
  expect(describeBand(bandOf({ setpointC: 24, hysteresisC: 0.5 }))).toBe('Opens at 24.3 °C, closes at 23.7 °C');
});

test('no temperature is spelt with a minus before zero', () => {
  expect(celsius(-0)).toBe('0.0 °C');
  expect(celsius(-0.04)).toBe('0.0 °C');
  expect(celsius(-0.06)).toBe('-0.1 °C');
});

test('a value off the grid is shown as it is and snaps on the first step', () => {
  expect(exactCelsius(24.25)).toBe('24.25 °C');
  expect(exactCelsius(24.3)).toBe('24.3 °C');
  const steps = (key, value) => ({ down: stepSetting(key, value, -1), up: stepSetting(key, value, 1) });
  expect(steps('setpointC', 24.3)).toEqual({ down: 24, up: 24.5 });
  expect(steps('setpointC', -0.2)).toEqual({ down: -0.5, up: 0 });
  expect(steps('setpointC', -10)).toEqual({ down: -10, up: -9.5 });
  expect(steps('setpointC', 50)).toEqual({ down: 49.5, up: 50 });
  expect(steps('hysteresisC', 0.5)).toEqual({ down: 0.5, up: 1 });
  expect(steps('hysteresisC', 12)).toEqual({ down: 10, up: 10 });
});

test('the temperature log stays bounded and keeps its start and its extremes', () => {
  let log = [];
  for (let atMs = 0; atMs < 20_000; atMs++) {
    log = logTemperature(log, { atMs, ambientC: { 777: 45, 9000: -5 }[atMs] ?? 20 + (atMs % 7) / 10 });
  }
  const readings = log.map(({ ambientC }) => ambientC);
  expect(log.length).toBeLessThanOrEqual(MAX_TEMPERATURE_POINTS);
  expect(log[0].atMs).toBe(0);
  expect(log.at(-1).atMs).toBe(19_999);
  expect(Math.min(...readings)).toBe(-5);
  expect(Math.max(...readings)).toBe(45);
});
