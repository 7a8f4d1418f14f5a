import type { Schedule } from '../protocol/messages';
import type { ZonedTime } from '../protocol/zonedTime';
import type { End } from './motorFacts';

const DAY_MIN = 24 * 60;

const minutesOf = ({ epochMs, offsetMin }: ZonedTime) => epochMs / 60_000 + offsetMin;

/** The shorter way round the clock face, so from -12 h to 12 h. */
const shorterWay = (minutes: number) => minutes - Math.round(minutes / DAY_MIN) * DAY_MIN;

/** How far one clock's time of day is ahead of another's. A schedule knows no dates. */
export const minutesAhead = (one: ZonedTime, other: ZonedTime) => shorterWay(minutesOf(one) - minutesOf(other));

/** How long ago a clock last showed this "HH:mm". */
function minutesSince(time: string, now: ZonedTime): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return (minutesOf(now) - hours * 60 - minutes + 2 * DAY_MIN) % DAY_MIN;
}

/**
 * The ends that a schedule could send the motor to about now: both, if its times or the clock are not known.
 * A time lasts a minute. Another is allowed either side, as the clock is counted on from its last reading.
 */
export function endsDue(schedule: Schedule | null, motorTime: ZonedTime | null): End[] {
  if (schedule?.enabled === false) return [];
  const isDue = (time?: string | null) => {
    if (!time || !motorTime) return true;
    const minutes = shorterWay(minutesSince(time, motorTime));
    return minutes >= -1 && minutes < 2;
  };
  return (['open', 'close'] as const).filter((end) => isDue(schedule?.[`${end}Time`]));
}

export const isScheduleDue = (schedule: Schedule | null, motorTime: ZonedTime | null) =>
  endsDue(schedule, motorTime).length > 0;

/** The end that the schedule last called for; null if it is off or that is not known. */
export function lastScheduledEnd(schedule: Schedule | null, motorTime: ZonedTime | null): End | null {
  if (!schedule?.enabled || !schedule.openTime || !schedule.closeTime || !motorTime) return null;
  return minutesSince(schedule.openTime, motorTime) < minutesSince(schedule.closeTime, motorTime) ? 'open' : 'close';
}
