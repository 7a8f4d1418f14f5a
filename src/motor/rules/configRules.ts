import type { Config } from '../protocol/messages';
import { SETTINGS, settingsIn, type ConfigSettings } from '../protocol/settings';
import { percent } from '../wording/format';
import { runTimeFits, within } from './limits';
import { readName, readWholeNumber, type Typed } from './typedValues';

export type ConfigField = keyof ConfigSettings;
export type ConfigTexts = Record<ConfigField, string>;

export const CONFIG_FIELDS = settingsIn('config');

const textOf = (config: Config | null, field: ConfigField) => String(config?.[field] ?? '');

export const textsOf = (config: Config | null) =>
  Object.fromEntries(CONFIG_FIELDS.map((field) => [field, textOf(config, field)])) as ConfigTexts;

export function describeRange(field: Exclude<ConfigField, 'name'>): string {
  const { min, max, unit } = SETTINGS[field];
  return `${min}–${max} ${unit}`;
}

function readField(field: ConfigField, text: string): Typed<string | number> {
  if (field === 'name') return readName(text);
  const typed = readWholeNumber(text, SETTINGS[field].unit);
  if (typed.error !== undefined || within(typed.value, SETTINGS[field])) return typed;
  return { error: `Must be ${describeRange(field)}.` };
}

/** Whether the text is the motor's value, however it is spelt. */
export function matchesConfig(config: Config | null, field: ConfigField, text: string): boolean {
  if (text === textOf(config, field)) return true;
  const { value } = readField(field, text);
  return value !== undefined && value === config?.[field];
}

export interface ConfigReview {
  changes: Partial<ConfigSettings>;
  errors: Partial<Record<ConfigField, string>>;
}

/** Compares typed texts with what the motor holds. An untouched field is neither checked nor sent. */
export function reviewConfig(texts: Partial<ConfigTexts>, config: Config | null): ConfigReview {
  const { changes, errors }: ConfigReview = { changes: {}, errors: {} };
  for (const field of CONFIG_FIELDS) {
    const text = texts[field];
    if (text === undefined || matchesConfig(config, field, text)) continue;
    const { value, error } = readField(field, text);
    if (error !== undefined) errors[field] = error;
    else Object.assign(changes, { [field]: value });
  }

  const after = { ...config, ...changes };
  if (!errors.travelTimeS && !errors.maxRunS && !runTimeFits(after)) {
    if ('travelTimeS' in changes) errors.travelTimeS = `Must not exceed the maximum run duration, ${after.maxRunS} s.`;
    if ('maxRunS' in changes) errors.maxRunS = `Must be at least the travel time, ${after.travelTimeS} s.`;
  }
  return { changes, errors };
}

/** What to say before saving a maximum opening that the motor is already past. */
export function limitWarning(maxOpenPct: number | undefined, positionPct: number | null | undefined): string | null {
  if (maxOpenPct === undefined || positionPct == null || maxOpenPct >= positionPct) return null;
  return `The next move closes it to ${percent(maxOpenPct)}.`;
}

/** What to say of a low-battery threshold that would block the motor at once. */
export function batteryWarning(lowBatteryPct: number | undefined, batteryPct: number | null): string | null {
  if (lowBatteryPct === undefined || batteryPct === null || lowBatteryPct <= batteryPct) return null;
  return `The battery is at ${percent(batteryPct)}. The motor will not open or close until it charges to ${percent(lowBatteryPct)}.`;
}
