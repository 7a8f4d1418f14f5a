/** The system's zone changes while the JavaScript engine keeps the one that it started in, as Hermes does. */
import { getCalendars } from 'expo-localization';

import { parseZonedTime, phoneTime } from '../../src/motor/protocol/zonedTime';
import { timeWithDay } from '../../src/motor/wording/timeOfDay';
import { launchConnected, openTab, reading, tap } from '../support/phoneApp';

const moveTo = (timeZone) => getCalendars.mockReturnValue([{ timeZone, uses24hourClock: true }]);

test("Sync clock sends the phone's present local time", async () => {
  moveTo('Europe/London');
  const { controller } = await launchConnected();
  moveTo('Europe/Berlin');
  await openTab('Config');
  expect(reading('phone-time')).toHaveTextContent(/^13:00/);
  expect(reading('clock-trouble')).toHaveTextContent(/schedule runs 1\sh late/);
  await tap('Sync clock to phone', 2000);
  expect(controller.time.offsetMin).toBe(60);
  expect(reading('motor-time')).toHaveTextContent(/^13:00/);
});

test.each([
  ['UTC', '2027-01-06T00:00:59.900Z', 0],
  ['UTC', '2027-01-06T12:30:00Z', 0],
  ['Europe/Berlin', '2027-03-28T00:59:59Z', 60],
  ['Europe/Berlin', '2027-03-28T01:00:00Z', 120],
  ['Asia/Kathmandu', '2026-12-31T18:15:00Z', 345],
  ['America/St_Johns', '2027-01-01T01:00:00Z', -210],
  ['Pacific/Kiritimati', '2027-01-06T22:10:00Z', 840],
  ['GMT+05:30', '2027-01-06T12:00:00Z', 330],
  ['GMT+0800', '2027-01-06T12:00:00Z', 480],
  ['GMT-3', '2027-01-06T12:00:00Z', -180],
])('in %s at %s the offset is %i minutes', (zone, instant, offsetMin) => {
  moveTo(zone);
  expect(phoneTime(Date.parse(instant)).offsetMin).toBe(offsetMin);
});

test.each([
  ['2027-03-14 01:30', '2027-03-14T01:30-05:00'],
  ['2027-03-14 03:30', '2027-03-14T03:30-04:00'],
])("a motor's time of %s, with no offset, is read in the present zone", (text, instant) => {
  moveTo('America/New_York');
  expect(parseZonedTime(text).epochMs).toBe(Date.parse(instant));
});

test('today and yesterday are those of the present zone', () => {
  const [then, now] = [Date.parse('2027-01-06T14:00Z'), Date.parse('2027-01-06T16:00Z')];
  moveTo('Europe/London');
  expect(timeWithDay(then, now)).toBe('14:00');
  moveTo('Asia/Tokyo');
  expect(timeWithDay(then, now)).toBe('yesterday at 23:00');
});
