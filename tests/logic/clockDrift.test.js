import { clockTrouble, countedOn } from '../../src/motor/rules/clockDrift';
import { longSeconds, printable } from '../../src/motor/wording/format';

const MINUTE_MS = 60_000;
const PHONE = { epochMs: Date.UTC(2027, 0, 6, 9), offsetMin: 330 };
const troubleOf = (byMs, changes) => clockTrouble({ ...countedOn(PHONE, byMs), ...changes }, PHONE);

test.each([
  [60_000, null],
  [-60_000, null],
  [60_200, "The motor's clock is 61 s ahead."],
  [-299_400, "The motor's clock is 5 min behind."],
  [60 * MINUTE_MS, "The motor's clock is 1 h ahead."],
  [-330 * MINUTE_MS, "The motor's clock is 5 h 30 min behind."],
  [-(3 * 1440 + 65) * MINUTE_MS, "The motor's clock is 3 days 1 h 5 min behind."],
  [4 * 1440 * MINUTE_MS - 400, "The motor's clock is 4 days ahead."],
])('a clock that is %d ms out reads: %s', (byMs, words) => {
  expect(troubleOf(byMs)).toBe(words);
});

test('the same instant at another offset moves the schedule by exactly that offset', () => {
  expect(troubleOf(0, { offsetMin: 0 })).toBe(
    'The motor keeps another UTC offset, so its schedule runs 5 h 30 min late.',
  );
});

test('local time that is labelled as UTC is not called hours ahead', () => {
  expect(troubleOf(330 * MINUTE_MS, { offsetMin: 0 })).toBe(
    'The motor shows the right time of day, but keeps another UTC offset.',
  );
});

test('with both drift and another offset, the difference is the one between the two faces', () => {
  expect(troubleOf(10 * MINUTE_MS, { offsetMin: 270 })).toBe(
    "The motor's clock is 50 min behind, and keeps another UTC offset.",
  );
});

test("a clock with no offset is compared with the phone's local time, also after the phone changes zone", () => {
  expect(troubleOf(0, { offsetAssumed: true })).toBeNull();
  expect(troubleOf(0, { offsetAssumed: true, offsetMin: 270 })).toBe("The motor's clock is 1 h behind.");
  expect(troubleOf(60 * MINUTE_MS, { offsetAssumed: true, offsetMin: 270 })).toBeNull();
});

test.each([
  [null, '–'],
  [99, '99 s'],
  [3599, '3599 s (1 h)'],
  [11_747, '11747 s (3 h 16 min)'],
  [3_600_060, '3600060 s (1000 h 1 min)'],
])('a run time of %s s reads %s', (totalS, words) => {
  expect(longSeconds(totalS)).toBe(words);
});

test('control characters from a motor are spelt out, and other text is left alone', () => {
  expect(printable('Tür\n{"a":1}\0')).toBe('Tür\\x0a{"a":1}\\x00');
});
