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
