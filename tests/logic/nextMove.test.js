import { resumeEffect, scheduleSaveEffect, summarise, thermostatSaveEffect } from '../../src/motor/rules/nextMove';
import { placeOf } from '../../src/motor/rules/situation';

const USUAL = {
  state: 'closed',
  place: 'closed',
  maxOpenPct: 100,
  autoMode: true,
  hasEnvironment: true,
  ambientC: 23.4,
  setpointC: 24,
  hysteresisC: 2,
  enabled: false,
  openTime: '07:00',
  closeTime: '20:30',
  block: null,
};
const NOON = { time: '12:00', trouble: null };
const HOUR_OUT = { time: '13:00', trouble: "The motor's clock is 1 h ahead." };
const LOW_BATTERY = 'Battery 8 %, needs 10 %';
const OPEN = { state: 'open', place: 'open' };
const OPENING = { state: 'opening', place: 'open' };
const asGiven = (time) => time;

function said(changes, clock = NOON) {
  const { auto, schedule, warnings } = summarise({ ...USUAL, ...changes }, clock, asGiven);
  return [...warnings.map(({ text }) => `! ${text}`), auto, schedule].filter(Boolean).join(' ');
}

test.each([
  [{ enabled: true }, 'Auto: opens at 25.0 °C, 1.6 °C from now. Schedule: closes at 20:30.'],
  [OPEN, 'Auto: closes at 23.0 °C, 0.4 °C from now.'],
  [{ state: 'stopped', place: 'between' }, 'Auto: opens at 25.0 °C, or closes at 23.0 °C.'],
  [{ state: 'unknown', place: null, ambientC: 30 }, 'Auto: opens at 25.0 °C, or closes at 23.0 °C.'],
  [{ ...OPENING, ambientC: 25 }, 'Auto: opening now.'],
  [{ ambientC: 25 }, 'Auto: warm enough to open now.'],
  [{ hysteresisC: null }, 'Auto: opens somewhat above 24.0 °C and closes somewhat below.'],
  [{ autoMode: null }, 'Auto: not reported.'],
  [{ autoMode: false }, '! Nothing will move the motor: Auto and the schedule are both off.'],
  [
    { ...OPENING, autoMode: false },
    '! After this run nothing will move the motor: Auto and the schedule are both off.',
  ],
  [{ autoMode: false, enabled: null }, '! Auto is off, so temperature is ignored.'],
  [{ autoMode: false, enabled: true }, 'Auto is off, so temperature is ignored. Schedule: opens at 07:00.'],
  [{ block: LOW_BATTERY, enabled: true }, '! Cannot move'],
  [{ ...OPENING, block: LOW_BATTERY }, '! It will not start again after this run'],
  [{ ambientC: null }, '! Auto cannot follow temperature without a reading.'],
  [{ ambientC: null, hasEnvironment: false }, 'Auto is on. The temperature is not known yet.'],
  [{ state: 'fault' }, '! The motor reports a fault, so it may not move. Auto: opens at 25.0 °C, 1.6 °C from now.'],
])('with %j the summary says: %s', (changes, expected) => expect(said(changes)).toBe(expected));

test.each([
  ['06:59', '07:00', '20:30', 'opens at 07:00'],
  ['07:00', '07:00', '20:30', 'closes at 20:30'],
  ['23:59', '07:00', '20:30', 'opens at 07:00'],
  ['23:00', '22:00', '06:00', 'closes at 06:00'],
  ['12:00', '22:00', '06:00', 'opens at 22:00'],
  [null, '07:00', '20:30', 'opens at 07:00, closes at 20:30'],
])('at %s a schedule of %s and %s next %s', (time, openTime, closeTime, expected) => {
  expect(said({ enabled: true, openTime, closeTime }, { time, trouble: null })).toContain(`Schedule: ${expected}.`);
});

test('a wrong clock matters only while the schedule is on, or about to be', () => {
  expect(said({}, HOUR_OUT)).not.toContain('clock');
  expect(said({ enabled: true }, HOUR_OUT)).toContain("! The motor's clock is 1 h ahead.");
  expect(scheduleSaveEffect(USUAL, { enabled: true }, HOUR_OUT, asGiven)).toEqual({
    text: expect.stringMatching(/^After saving: opens at 07:00.*1 h ahead/),
    isWarning: true,
  });
});

test('every way into Auto undoing the schedule is warned of first', () => {
  const warning = 'Auto may undo the schedule: at 17.0 °C it may close again just after the 07:00 opening.';
  const cold = { ...USUAL, ambientC: 17, enabled: true };
  expect(resumeEffect({ ...cold, autoMode: false }, asGiven)).toContain(warning);
  expect(scheduleSaveEffect({ ...cold, enabled: false }, { enabled: true }, NOON, asGiven).text).toContain(warning);
  expect(thermostatSaveEffect({ ...cold, setpointC: 17 }, { setpointC: 24 }, asGiven).text).toContain(warning);
});

test('a schedule saved in its own minute may move the motor at once', () => {
  const { text } = scheduleSaveEffect(USUAL, { enabled: true, openTime: '12:00' }, NOON, asGiven);
  expect(text).toContain('Saving may open it now.');
});

test('switching off the only automation that is on is a warning', () => {
  const effect = scheduleSaveEffect({ ...USUAL, enabled: true, autoMode: false }, { enabled: false }, NOON, asGiven);
  expect(effect).toEqual({ text: expect.stringContaining('nothing will move the motor'), isWarning: true });
});

test('a motor that calls itself open while beyond its limit is beyond its limit', () => {
  expect(placeOf('open', 100, 60)).toBe('beyondLimit');
  expect(placeOf('open', 60.3, 60)).toBe('open');
});
