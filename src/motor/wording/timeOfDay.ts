import moment from 'moment';

import { uses24HourClock } from '../phoneClock';
import { formatZoned, phoneTime, type ZonedTime } from '../protocol/zonedTime';

/** The moment pattern for a time of day, in the phone's 12 or 24 hour habit. */
export function timePattern({ seconds = false } = {}): string {
  const rest = seconds ? 'mm:ss' : 'mm';
  return uses24HourClock() ? `HH:${rest}` : `h:${rest} A`;
}

export const timeOfDay = (wallMs: number, options?: { seconds: boolean }) =>
  formatZoned(phoneTime(wallMs), timePattern(options));

/** A schedule's "HH:mm" in the phone's habit. In UTC, where no time of day is ever skipped. */
export const scheduleTime = (time: string) => moment.utc(time, 'HH:mm').format(timePattern());

const dayNumber = ({ epochMs, offsetMin }: ZonedTime) => Math.floor((epochMs + offsetMin * 60_000) / 86_400_000);

/** A past moment, with its day unless that is today: "09:40", "yesterday at 09:40", "4 Jan at 09:40". */
export function timeWithDay(wallMs: number, nowWallMs: number): string {
  const then = phoneTime(wallMs);
  const today = phoneTime(Math.max(wallMs, nowWallMs));
  const time = formatZoned(then, timePattern());
  const daysAgo = dayNumber(today) - dayNumber(then);
  if (daysAgo === 0) return time;
  if (daysAgo === 1) return `yesterday at ${time}`;
  const isThisYear = formatZoned(then, 'YYYY') === formatZoned(today, 'YYYY');
  return `${formatZoned(then, isThisYear ? 'D MMM' : 'D MMM YYYY')} at ${time}`;
}
