import moment from 'moment';

import { uses24HourClock } from '../phoneClock';

/** The moment pattern for a time of day, in the phone's 12 or 24 hour habit. */
export function timePattern({ seconds = false } = {}): string {
  const rest = seconds ? 'mm:ss' : 'mm';
  return uses24HourClock() ? `HH:${rest}` : `h:${rest} A`;
}

export const timeOfDay = (wallMs: number, options?: { seconds: boolean }) =>
  moment(wallMs).format(timePattern(options));

/** A schedule's "HH:mm" in the phone's habit. In UTC, where no time of day is ever skipped. */
export const scheduleTime = (time: string) => moment.utc(time, 'HH:mm').format(timePattern());

/** A past moment, with its day unless that is today: "09:40", "yesterday at 09:40", "4 Jan at 09:40". */
export function timeWithDay(wallMs: number, nowWallMs: number): string {
  const then = moment(wallMs);
  const today = moment(Math.max(wallMs, nowWallMs));
  if (then.isSame(today, 'day')) return timeOfDay(wallMs);
  const date = then.format(then.isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY');
  return `${then.isSame(today.subtract(1, 'day'), 'day') ? 'yesterday' : date} at ${timeOfDay(wallMs)}`;
}
