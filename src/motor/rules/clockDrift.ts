import type { ZonedTime } from '../protocol/zonedTime';
import { hoursAndMinutes } from '../wording/format';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const DRIFT_ALLOWED_MS = 60_000;

function span(signedMs: number): string {
  const ms = Math.abs(signedMs);
  if (ms < 2 * MINUTE_MS) return `${Math.ceil(ms / 1000)} s`;
  if (ms < 2 * DAY_MS) return hoursAndMinutes(ms / 1000);
  const minutes = Math.round(ms / MINUTE_MS);
  const restMin = minutes % 1440;
  return `${Math.floor(minutes / 1440)} days${restMin > 0 ? ` ${hoursAndMinutes(restMin * 60)}` : ''}`;
}

const isOut = (ms: number) => Math.abs(ms) > DRIFT_ALLOWED_MS;

/** What is wrong with the motor's clock, or null if it agrees with the phone's. */
export function clockTrouble(motor: ZonedTime, phone: ZonedTime): string | null {
  const instantMs = motor.epochMs - phone.epochMs;
  const zoneMs = (motor.offsetMin - phone.offsetMin) * MINUTE_MS;
  // The schedule follows the time of day that the motor shows, so that is the difference to name.
  const shownMs = instantMs + zoneMs;
  const drift = `The motor's clock is ${span(shownMs)} ${shownMs > 0 ? 'ahead' : 'behind'}`;

  if (zoneMs === 0 || motor.offsetAssumed) return isOut(shownMs) ? `${drift}.` : null;
  if (!isOut(instantMs)) {
    return `The motor keeps another UTC offset, so its schedule runs ${span(zoneMs)} ${zoneMs > 0 ? 'early' : 'late'}.`;
  }
  return isOut(shownMs)
    ? `${drift}, and keeps another UTC offset.`
    : 'The motor shows the right time of day, but keeps another UTC offset.';
}

/** What the motor's clock shows now, given what it showed when it was last read. */
export const countedOn = (read: ZonedTime, sinceReadMs: number): ZonedTime => ({
  ...read,
  epochMs: read.epochMs + sinceReadMs,
});
