/**
 * How the phone tells the time. Hermes keeps the time zone that it first saw, so the local time of Date and moment is
 * wrong once the phone has changed zone. The system is asked instead, each time.
 */
import { getCalendars } from 'expo-localization';
import moment from 'moment';

export const uses24HourClock = () => getCalendars()[0].uses24hourClock ?? true;

/** A phone may name a zone by its offset alone, as in "GMT+05:30" or "GMT-3", which Intl refuses. */
const FIXED_ZONE = /^GMT([+-])(\d\d?):?(\d\d)?$/;

/** Making a formatter is slow on a phone, so there is one for each zone. */
const formatters = new Map<string | undefined, Intl.DateTimeFormat>();

function formatterFor(timeZone: string | undefined): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

export function utcOffsetMinAt(epochMs: number): number {
  const timeZone = getCalendars()[0].timeZone ?? undefined;
  const [, sign, hours, minutes = 0] = FIXED_ZONE.exec(timeZone ?? '') ?? [];
  if (sign) return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));

  const shown = moment.utc(formatterFor(timeZone).format(epochMs), 'M/D/YYYY h:mm A');
  return shown.diff(moment.utc(epochMs).startOf('minute'), 'minutes');
}
