import moment from 'moment';

/** An instant, with the UTC offset of the clock that showed it. */
export interface ZonedTime {
  epochMs: number;
  offsetMin: number;
  /** The motor gave no offset, so its time was read as the phone's local time. */
  offsetAssumed?: true;
}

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
