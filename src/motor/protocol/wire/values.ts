/** Values as firmware writes them. What can mean only one thing is read; anything else fails with words that follow "which". */
import * as v from 'valibot';

import { parseZonedTime, phoneTime } from '../zonedTime';

const UNITS = {
  '': /^$/,
  '%': /^%?$/,
  '°C': /^((°|deg)? ?c|°|℃)?$/i,
  mA: /^(ma)?$/i,
  s: /^(s|secs?|seconds?)?$/i,
};

const NUMBER_TEXT = /^(0x[\da-f]+|[+-]?(?:\d+[.,]?\d*|\.\d+)(?:e[+-]?\d+)?)\s*(.*)$/i;
const THOUSANDS_OR_DECIMAL = /^\s*[+-]?[1-9]\d{0,2},\d{3}(?!\d)/;

function toNumber(raw: unknown, unit: keyof typeof UNITS): unknown {
  if (typeof raw !== 'string') return raw;
  const [, digits, suffix = ''] = NUMBER_TEXT.exec(raw.trim()) ?? [];
  return digits && UNITS[unit].test(suffix) ? Number(digits.replace(',', '.')) : raw;
}

const anyNumber = (unit: keyof typeof UNITS) =>
  v.pipe(
    v.unknown(),
    v.check((raw) => typeof raw !== 'string' || !THOUSANDS_OR_DECIMAL.test(raw), 'could be either of two numbers'),
    v.transform((raw) => toNumber(raw, unit)),
    v.number(unit ? `is not a number of ${unit}` : 'is not a number'),
  );

export function numberIn(min: number, max: number, unit: keyof typeof UNITS = '') {
  const outside = max === Number.MAX_SAFE_INTEGER ? 'is out of range' : `is outside ${min} to ${max} ${unit}`.trim();
  return v.pipe(anyNumber(unit), v.minValue(min, outside), v.maxValue(max, outside));
}

/** How far a position or a charge may overshoot 0 or 100 %. Further out is a code for "unknown", such as 255. */
const OVERSHOOT_PCT = 5;

export const percentage = v.pipe(
  anyNumber('%'),
  v.check((pct) => pct >= -OVERSHOOT_PCT && pct <= 100 + OVERSHOOT_PCT, 'is outside 0 to 100 %'),
  v.toMinValue(0),
  v.toMaxValue(100),
);

/** Some current sensors give the direction as a sign, which the state already tells. */
export const unsignedCurrent = v.pipe(numberIn(-100_000, 100_000, 'mA'), v.transform(Math.abs));

export const wholeNumberFrom = (min: number) =>
  v.pipe(numberIn(min, Number.MAX_SAFE_INTEGER), v.integer('is not a whole number'));

/** A schema from a function that gives null for what it cannot read. */
const readWith = <T>(read: (raw: unknown) => T | null, otherwise: string) =>
  v.pipe(
    v.unknown(),
    v.transform(read),
    v.custom<T>((value) => value !== null, otherwise),
  ) as v.GenericSchema<unknown, T>;

const bare = (word: string) => word.toLowerCase().replace(/[\s\0_-]/g, '');

/** One of a few meanings, each with its spellings. Case, spaces, hyphens and underscores make no difference. */
export function oneOf<const T>(meanings: readonly (readonly [T, ...string[]])[], otherwise: string) {
  const bySpelling = new Map(meanings.flatMap(([meaning, ...words]) => words.map((word) => [bare(word), meaning])));
  return readWith((raw) => (typeof raw === 'object' ? null : (bySpelling.get(bare(String(raw))) ?? null)), otherwise);
}

export const onOrOff = oneOf(
  [
    [true, 'true', '1', 'on', 'yes', 'enabled', 'active'],
    [false, 'false', '0', 'off', 'no', 'disabled', 'inactive'],
  ],
  'is neither on nor off',
);

/** Text from a C buffer ends at its first NUL. A name made of digits may come as a number. */
export const text = readWith(
  (raw) => (typeof raw === 'string' || typeof raw === 'number' ? String(raw).replace(/\0[^]*/, '') : null),
  'is not text',
);

const TIME_TEXT = /^(\d\d?)(?:[:.h](\d\d)(?::[0-5]\d(?:\.\d+)?)?)? ?(?:([ap])\.?m\.?)?$/i;

function toTimeOfDay(raw: unknown): string | null {
  // A bare number could count minutes or be a time without its colon; four digits as text can only be the latter.
  if (typeof raw !== 'string') return null;
  const [, hours, minutes, half] =
    TIME_TEXT.exec(
      raw
        .trim()
        .replace(/:(\d)(?!\d)/g, ':0$1')
        .replace(/^([012]\d)(\d\d)$/, '$1:$2'),
    ) ?? [];
  const [hour, minute] = [Number(hours), Number(minutes ?? 0)];
  const exists = half ? hour >= 1 && hour <= 12 : minutes !== undefined && hour * 60 + minute <= 24 * 60;
  if (!exists || minute > 59) return null;
  const hourOfDay = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour % 24;
  return [hourOfDay, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

/** As "HH:mm". */
export const timeOfDay = readWith(toTimeOfDay, 'is not a time of day');

/** Ten digits can only be seconds since 1970 and thirteen milliseconds. Fewer may be the time since switching on. */
export const dateAndTime = readWith((raw) => {
  if (typeof raw !== 'string' && typeof raw !== 'number') return null;
  const written = String(raw).trim();
  if (!/^\d{10}(\d{3})?$/.test(written)) return parseZonedTime(written);
  return { ...phoneTime(Number(written.padEnd(13, '0'))), offsetAssumed: true as const };
}, 'is not a date and time');
