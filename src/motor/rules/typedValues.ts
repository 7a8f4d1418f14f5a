/** Reads values as people type them: the plain value, or a message that names the cause. */
import { SETTINGS } from '../protocol/settings';

export type Typed<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

const UNIT_SPELLINGS = {
  s: /^(s|secs?|seconds?)\.?$/i,
  '%': /^(%|percent)$/i,
  mA: /^(ma|milliamps?)$/i,
};

/** Arabic, Persian and full-width keypads type their own digits; each block starts on a multiple of 16. */
const westernDigits = (text: string) => text.replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) % 16));

export function readWholeNumber(typed: string, unit: keyof typeof UNIT_SPELLINGS): Typed<number> {
  const text = westernDigits(typed).replace(/\s/g, ' ').replace('−', '-').trim();
  if (text === '') return { error: 'This field is empty. Enter a number.' };

  const [, sign, digits, typedUnit] = /^([+-]?)([\d.,][\d.,'’ ]*?)\s*([a-z%]+\.?)?$/i.exec(text) ?? [];
  const notANumber = { error: `“${text}” is not a number.` };
  if (!digits) return notANumber;
  if (typedUnit && !UNIT_SPELLINGS[unit].test(typedUnit)) {
    return { error: `Enter this in ${unit}, not “${typedUnit}”.` };
  }

  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) {
    const [thousands, decimal] = [digits.replace(/\D/, ''), Number(digits.replace(',', '.'))];
    return { error: `“${digits}” could mean ${thousands} or ${decimal}. Type it without the separator.` };
  }
  const [, whole, , fraction = ''] = /^(\d*|\d{1,3}([ '’.,])\d{3}(?:\2\d{3})*)(?:[.,](\d*))?$/.exec(digits) ?? [];
  if (whole === undefined || whole + fraction === '') return notANumber;
  if (/[1-9]/.test(fraction)) return { error: `“${digits}” has a fraction. Enter a whole number.` };
  return { value: Number(`${sign}0${whole.replace(/\D/g, '')}`) };
}

function nameCharacter(character: string): string {
  if (/[‘’]/.test(character)) return `the curly apostrophe ${character} (use a straight ')`;
  if (/[“”]/.test(character)) return `the curly quote ${character} (use a straight ")`;
  if (!/[\p{C}\p{Z}\p{M}]/u.test(character)) return `“${character}”`;
  return `the invisible character U+${character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}`;
}

export function readName(typed: string): Typed<string> {
  const name = typed.normalize('NFC').trim();
  const unusable = /[^\x20-\x7e]/u.exec(name)?.[0];
  if (unusable) {
    return { error: `The motor cannot store ${nameCharacter(unusable)}. It takes printable ASCII only.` };
  }
  if (name.length < SETTINGS.name.min) return { error: 'This field is empty. Enter a name.' };
  if (name.length > SETTINGS.name.max) {
    return { error: `Use at most ${SETTINGS.name.max} characters. This has ${name.length}.` };
  }
  return { value: name };
}
