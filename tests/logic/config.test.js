import { batteryWarning, limitWarning, reviewConfig } from '../../src/motor/rules/configRules';
import { scheduleError } from '../../src/motor/rules/limits';
import { readName, readWholeNumber } from '../../src/motor/rules/typedValues';

const ON_MOTOR = {
  name: 'Roof vent',
  travelTimeS: 30,
  maxOpenPct: 80,
  overcurrentMa: 4000,
  maxRunS: 400,
  lowBatteryPct: 10,
};

test.each([
  ...[' 30 ', '030', '30.0', '30,0', '30.', '30,00', '+30', '30 s', '30s', '30 Seconds', '３０', '٣٠', '30\u00a0s'].map(
    (text) => [text, 's', 30],
  ),
  ['80 %', '%', 80],
  ...['4 000', '4\u202f000', "4'000", '4000 mA', '4,000.0', '4.000,0'].map((text) => [text, 'mA', 4000]),
])('%j in %s is %i', (text, unit, value) => expect(readWholeNumber(text, unit)).toEqual({ value }));

test.each([
  ['30.5', 'has a fraction'],
  ['30,5', 'has a fraction'],
  ['', 'empty'],
  ['  ', 'empty'],
  ['4,000', 'could mean 4000 or 4.'],
  ['4.500', 'could mean 4500 or 4.5.'],
  ['2 min', 'Enter this in s, not “min”'],
  ...['3 0', '1e2', '0x1E', '1:30', '30-40', '.', 'thirty', '1.2.3', '3²'].map((text) => [text, 'is not a number']),
])('%j gets a message with its cause', (text, cause) => {
  expect(readWholeNumber(text, 's')).toEqual({ error: expect.stringContaining(cause) });
});

test.each([
  ['Ann’s vent', 'the curly apostrophe ’'],
  ['Café', '“é”'],
  ['Cafe\u0301', '“é”'],
  ['Vent 🌞', '“🌞”'],
  ['a\u200bb', 'U+200B'],
  [' ', 'empty'],
  ['x'.repeat(21), 'at most 20 characters'],
])('the name %j gets a message with its cause', (text, cause) => {
  expect(readName(text)).toEqual({ error: expect.stringContaining(cause) });
});

test.each(['x', 'x'.repeat(20), 'Ann\'s "vent" \\ <b>'])('the name %j is kept as typed', (name) => {
  expect(readName(` ${name} `)).toEqual({ value: name });
});

test.each([
  ['travelTimeS', 5, 300],
  ['maxOpenPct', 10, 100],
  ['overcurrentMa', 500, 10_000],
  ['maxRunS', 30, 600],
  ['lowBatteryPct', 5, 50],
])('%s takes %i to %i and not a step more', (field, min, max) => {
  const review = (value) => reviewConfig({ [field]: String(value) }, ON_MOTOR);
  for (const value of [min, max]) expect(review(value)).toEqual({ changes: { [field]: value }, errors: {} });
  for (const value of [min - 1, max + 1, -min])
    expect(review(value).errors).toEqual({ [field]: expect.stringMatching(/^Must/) });
});

test('travel time and maximum duration are checked against each other, whichever changes', () => {
  const errors = (texts) => reviewConfig(texts, { ...ON_MOTOR, maxRunS: 60 }).errors;
  expect(errors({ travelTimeS: '61' })).toEqual({ travelTimeS: 'Must not exceed the maximum run duration, 60 s.' });
  expect(errors({ maxRunS: '29' })).toEqual({ maxRunS: 'Must be at least the travel time, 30 s.' });
  expect(errors({ travelTimeS: '90', maxRunS: '90' })).toEqual({});
});

test('only real changes are sent, and an odd value on the motor blocks nothing', () => {
  const texts = { name: 'Serre été', travelTimeS: '030', maxOpenPct: '60 %' };
  expect(reviewConfig(texts, { ...ON_MOTOR, name: 'Serre été' })).toEqual({ changes: { maxOpenPct: 60 }, errors: {} });
});

test('warnings start just past the present position and charge', () => {
  expect([limitWarning(60, 60), batteryWarning(30, 30)]).toEqual([null, null]);
  expect(limitWarning(59, 60)).toContain('closes it to 59 %');
  expect(batteryWarning(31, 30)).toContain('until it charges to 31 %');
});

test('a schedule may run overnight, but not open and close at once', () => {
  expect(scheduleError('22:00', '06:00')).toBeNull();
  expect(scheduleError('07:00', '07:00')).toContain('must differ');
});
