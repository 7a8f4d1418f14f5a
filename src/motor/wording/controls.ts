/** The names and values of the motor's controls, in the words that every screen and message uses. */
import { DASH, exactCelsius } from './format';
import { LIMITS } from '../rules/limits';
import type { Settings } from '../protocol/requests';

export const CONTROL_LABELS = {
  open: 'Open',
  close: 'Close',
  stop: 'Stop',
  auto: 'Auto',
  ackFault: 'Acknowledge',
  deviceClock: 'Clock sync',
  schedule: 'Schedule',
  enabled: 'Schedule switch',
  openTime: 'Opening time',
  closeTime: 'Closing time',
  setpointC: 'Setpoint',
  hysteresisC: 'Hysteresis',
  name: 'Device name',
  travelTimeS: 'Travel time',
  maxOpenPct: 'Maximum opening',
  overcurrentMa: 'Overcurrent threshold',
  maxRunS: 'Maximum run duration',
  lowBatteryPct: 'Low-battery threshold',
} as const;

export type Control = keyof typeof CONTROL_LABELS;

export type SettingValue = Settings[keyof Settings] | null | undefined;

export function formatSetting(key: keyof Settings, value: SettingValue): string {
  if (value == null) return DASH;
  if (typeof value === 'boolean') return value ? 'on' : 'off';
  if (typeof value === 'string') return key === 'name' ? `“${value}”` : value;
  const { unit } = LIMITS[key as keyof typeof LIMITS];
  return unit === '°C' ? exactCelsius(value) : `${value} ${unit}`;
}
