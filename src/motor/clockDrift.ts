import moment from 'moment';

import type { ZonedTime } from './zonedTime';

const MINUTE_MS = 60_000;
const DRIFT_ALLOWED_MS = 60_000;

const span = (ms: number) => {
  const seconds = Math.round(Math.abs(ms) / 1000);
  if (seconds < 120) return `${seconds} s`;
  return seconds < 7200 ? `${Math.round(seconds / 60)} min` : moment.duration(seconds, 'seconds').humanize();
};

/** What is wrong with the motor's clock, or null if it agrees with the phone's. */
export function clockTrouble(motor: ZonedTime, phone: ZonedTime): string | null {
  const driftMs = motor.epochMs - phone.epochMs;
  if (Math.abs(driftMs) > DRIFT_ALLOWED_MS) {
    return `The motor's clock is ${span(driftMs)} ${driftMs > 0 ? 'ahead' : 'behind'}.`;
  }
  const zoneMs = (motor.offsetMin - phone.offsetMin) * MINUTE_MS;
  if (zoneMs === 0) return null;
  return `The motor keeps another UTC offset, so its schedule runs ${span(zoneMs)} ${zoneMs > 0 ? 'early' : 'late'}.`;
}

/** The motor's clock is read now and then, and counted on from there. */
export const countedOn = (read: ZonedTime, sinceReadMs: number): ZonedTime => ({
  ...read,
  epochMs: read.epochMs + sinceReadMs,
});
