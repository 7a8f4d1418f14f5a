export const DASH = '–';

/** A value with its unit, or a dash for one that was not reported. */
export function withUnit(value: number | null | undefined, unit: string, decimals = 0): string {
  if (value == null) return DASH;
  const scale = 10 ** decimals;
  // Rounding first turns -0.04 into -0, which prints without a sign.
  return `${(Math.round(value * scale) / scale).toFixed(decimals)} ${unit}`.trim();
}

export const celsius = (value: number | null | undefined) => withUnit(value, '°C', 1);

/** A temperature setting just as the motor holds it, even if that is finer than a tenth. */
export const exactCelsius = (value: number | null | undefined) =>
  withUnit(value, '°C', value != null && Math.round(value * 100) % 10 !== 0 ? 2 : 1);

export const percent = (value: number | null | undefined) => withUnit(value, '%');
export const milliamps = (value: number | null | undefined) => withUnit(value, 'mA');
export const seconds = (value: number | null | undefined) => withUnit(value, 's', 1);

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** A long time to the nearest minute, as in "5 h 30 min". */
export function hoursAndMinutes(totalS: number): string {
  const minutes = Math.round(totalS / 60);
  const parts = [
    [Math.floor(minutes / 60), 'h'],
    [minutes % 60, 'min'],
  ] as const;
  return parts.flatMap(([count, unit]) => (count > 0 ? `${count} ${unit}` : [])).join(' ') || '0 min';
}

/** A count of seconds, with hours and minutes beside it once it is too long to take in. */
export function longSeconds(totalS: number | null | undefined): string {
  const exact = withUnit(totalS, 's');
  return totalS != null && totalS >= 120 ? `${exact} (${hoursAndMinutes(totalS)})` : exact;
}

/** Control characters, line and paragraph separators, and the marks that change the direction of the text after them. */
const UNPRINTABLE = /[\u0000-\u001f\u007f-\u009f\u061c\u200e\u200f\u2028-\u202e\u2066-\u2069]/g;

function spellOut(character: string): string {
  const hex = character.charCodeAt(0).toString(16);
  return hex.length <= 2 ? `\\x${hex.padStart(2, '0')}` : `\\u${hex.padStart(4, '0')}`;
}

/** Text from a motor on one line, with whatever could break or reorder that line spelt out, such as a NUL as \x00. */
export const printable = (text: string) => text.replace(UNPRINTABLE, spellOut);
