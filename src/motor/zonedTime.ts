import moment from 'moment';

/** An instant, with the UTC offset of the clock that showed it. */
export interface ZonedTime {
  epochMs: number;
  offsetMin: number;
}

const MINUTE_MS = 60_000;
const DRIFT_ALLOWED_MS = 60_000;

/** Null without an offset: such a time could be any of a day's worth of instants. */
export function parseZonedTime(text: string): ZonedTime | null {
  if (!/T.*(Z|[+-]\d\d:?\d\d)$/.test(text)) return null;
  const time = moment.parseZone(text, moment.ISO_8601, true);
  return time.isValid() ? { epochMs: time.valueOf(), offsetMin: time.utcOffset() } : null;
}

export const phoneTime = (epochMs: number): ZonedTime => ({ epochMs, offsetMin: moment(epochMs).utcOffset() });

export const formatZoned = ({ epochMs, offsetMin }: ZonedTime, pattern: string) =>
  moment(epochMs).utcOffset(offsetMin).format(pattern);

/** The wire form, to the nearest second. */
export const toWireTime = ({ epochMs, offsetMin }: ZonedTime) =>
  formatZoned({ epochMs: Math.round(epochMs / 1000) * 1000, offsetMin }, 'YYYY-MM-DDTHH:mm:ssZ');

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
