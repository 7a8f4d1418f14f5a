import type { Schedule } from '../protocol/messages';
import { formatZoned, type ZonedTime } from '../protocol/zonedTime';

/** The motor's clock is counted on from its last reading, and a request takes a while to arrive. */
const MARGINS_MS = [-60_000, 0, 60_000];

/** Whether a schedule could start the motor about now. With no clock to go by, any that is on could. */
export function isScheduleDue(schedule: Schedule | null, motorTime: ZonedTime | null): boolean {
  if (schedule?.enabled === false) return false;
  if (!schedule || !motorTime) return true;
  const minutes = MARGINS_MS.map((ms) => formatZoned({ ...motorTime, epochMs: motorTime.epochMs + ms }, 'HH:mm'));
  return minutes.some((minute) => minute === schedule.openTime || minute === schedule.closeTime);
}
