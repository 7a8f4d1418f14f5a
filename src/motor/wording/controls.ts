/** The names and values of the motor's controls, in the words that every screen and message uses. */
import { SETTING_NAMES, SETTINGS, type SettingName, type Settings } from '../protocol/settings';
import { DASH, exactCelsius } from './format';

const SETTING_LABELS = Object.fromEntries(SETTING_NAMES.map((name) => [name, SETTINGS[name].label])) as Record<
  SettingName,
  string
>;

export const CONTROL_LABELS = {
  open: 'Open',
  close: 'Close',
  stop: 'Stop',
  auto: 'Auto',
  ackFault: 'Acknowledge',
  deviceClock: 'Clock sync',
  schedule: 'Schedule',
  ...SETTING_LABELS,
} as const;

export type Control = keyof typeof CONTROL_LABELS;

export type SettingValue = Settings[keyof Settings] | null | undefined;

export function formatSetting(key: keyof Settings, value: SettingValue): string {
  if (value == null) return DASH;
  if (typeof value === 'boolean') return value ? 'on' : 'off';
  const setting = SETTINGS[key];
  if (setting.kind !== 'number') return setting.kind === 'text' ? `“${value}”` : String(value);
  return setting.unit === '°C' ? exactCelsius(Number(value)) : `${value} ${setting.unit}`;
}
