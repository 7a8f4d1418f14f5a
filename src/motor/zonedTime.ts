import moment from 'moment';

/** An instant, with the UTC offset of the clock that showed it. */
export interface ZonedTime {
  epochMs: number;
  offsetMin: number;
  /** The motor gave no offset, so its time was read as the phone's local time. */
  offsetAssumed?: true;
}

/** An ISO date and time, also with a space or slashes. One with no offset is read as the phone's local time. */
export function parseZonedTime(text: string): ZonedTime | null {
  const iso = text
    .toUpperCase()
    .replace(/\//g, '-')
    .replace(/ (?=\d)/, 'T')
    .replace(/ ?(UTC|GMT)$/, 'Z')
    .replace(/ (UTC|GMT)?/, '');
  if (!/^\d{4}.*T\d\d:?\d\d/.test(iso)) return null;
  const hasOffset = /T.*(Z|[+-]\d\d(:?\d\d)?)$/.test(iso);
  const time = hasOffset ? moment.parseZone(iso, moment.ISO_8601, true) : moment(iso, moment.ISO_8601, true);
  if (!time.isValid()) return null;
  return { epochMs: time.valueOf(), offsetMin: time.utcOffset(), ...(!hasOffset && { offsetAssumed: true }) };
}

export const phoneTime = (epochMs: number): ZonedTime => ({ epochMs, offsetMin: moment(epochMs).utcOffset() });

export const formatZoned = ({ epochMs, offsetMin }: ZonedTime, pattern: string) =>
  moment(epochMs).utcOffset(offsetMin).format(pattern);

/** The wire form, to the nearest second. */
export const toWireTime = ({ epochMs, offsetMin }: ZonedTime) =>
  formatZoned({ epochMs: Math.round(epochMs / 1000) * 1000, offsetMin }, 'YYYY-MM-DDTHH:mm:ssZ');
