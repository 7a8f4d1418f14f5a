import { createSystemClock } from '../../src/services/clock';

const HOUR_MS = 3_600_000;
const setDateOn = (ms) => jest.setSystemTime(Date.now() + ms);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** How long the clock makes an 8 s wait with this in the middle of it. */
function timed(meanwhile) {
  const clock = createSystemClock();
  const startMs = clock.now();
  jest.advanceTimersByTime(4000);
  meanwhile(clock);
  jest.advanceTimersByTime(4000);
  return clock.now() - startMs;
}

test.each([HOUR_MS, -HOUR_MS])("a jump of %i ms in the phone's date is no time at all", (jumpMs) => {
  expect(timed(() => setDateOn(jumpMs))).toBe(8000);
});

test('sleep counts, although only the date moves in it, and already before the app hears that it is back', () => {
  const sleep = (clock) => {
    clock.setForeground(false);
    setDateOn(30_000);
  };
  expect(timed(sleep)).toBe(38_000);
});

test('a date set back in the background takes no time away, and a jump after returning adds none', () => {
  const away = (clock) => {
    clock.setForeground(false);
    setDateOn(-HOUR_MS);
    clock.setForeground(true);
    setDateOn(HOUR_MS);
  };
  expect(timed(away)).toBe(8000);
});
