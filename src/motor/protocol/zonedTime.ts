import moment from 'moment';

import { utcOffsetMinAt } from '../phoneClock';

/** An instant, with the UTC offset of the clock that showed it. */
export interface ZonedTime {
  epochMs: number;
  offsetMin: number;
  /** The motor gave no offset, so its time was read as the phone's local time. */
  offsetAssumed?: true;
}

const DATE_AND_TIME =
  /^(\d{4})[-/](\d\d?)[-/](\d\d?)[T ](\d\d?):(\d\d?)(?::(\d\d?(?:\.\d+)?))? ?(Z|UTC|GMT)?(?:([+-])(\d\d):?(\d\d)?)?$/i;

/**
 * An ISO date and time, also with a space, slashes or no padding. One with no offset is read as the phone's local time.
 * Not by moment, whose parser takes most of the time that a long fault list does.
 */
export function parseZonedTime(text: string): ZonedTime | null {
  const parts = DATE_AND_TIME.exec(text);
  if (!parts) return null;
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0, second = 0] = parts
    .slice(1, 7)
    .map((part) => Number(part ?? 0));
  const [utc, sign, offsetHours = 0, offsetMinutes = 0] = parts.slice(7);
  const shown = new Date(Date.UTC(year, month - 1, day, hour, minute, 0, second * 1000));
  if (shown.getUTCMonth() !== month - 1 || shown.getUTCDate() !== day || shown.getUTCMinutes() !== minute) return null;

  if (!utc && !sign) return { ...whenPhoneShows(shown.getTime()), offsetAssumed: true };
  const offsetMin = (sign === '-' ? -1 : 1) * (Number(offsetHours) * 60 + Number(offsetMinutes)) + 0;
  return { epochMs: shown.getTime() - offsetMin * 60_000, offsetMin };
}

export const phoneTime = (epochMs: number): ZonedTime => ({ epochMs, offsetMin: utcOffsetMinAt(epochMs) });

/** The instant at which the phone's clock shows this date and time, given as if it were UTC. */
function whenPhoneShows(shownMs: number): ZonedTime {
  // Near a change to or from summer time, the first guess can fall on the wrong side of it.
  const guessMs = shownMs - utcOffsetMinAt(shownMs) * 60_000;
  const offsetMin = utcOffsetMinAt(guessMs);
  return { epochMs: shownMs - offsetMin * 60_000, offsetMin };
}

export const formatZoned = ({ epochMs, offsetMin }: ZonedTime, pattern: string) =>
  moment.utc(epochMs).utcOffset(offsetMin).format(pattern);

/** The wire form, to the nearest second. */
export const toWireTime = ({ epochMs, offsetMin }: ZonedTime) =>
  formatZoned({ epochMs: Math.round(epochMs / 1000) * 1000, offsetMin }, 'YYYY-MM-DDTHH:mm:ssZ');
