import type { Settings } from '../../motor/protocol/settings';
import { CONTROL_LABELS, formatSetting, type SettingValue } from '../../motor/wording/controls';
import { isSettled, type SavedField, type SaveResult } from '../live/saveResult';
import { scheduleTime } from '../../motor/wording/timeOfDay';

/** A setting's value, with a time of day in the phone's habit. */
export function describeValue(key: keyof Settings, value: SettingValue): string {
  const isTime = typeof value === 'string' && (key === 'openTime' || key === 'closeTime');
  return isTime ? scheduleTime(value) : formatSetting(key, value);
}

function describeField({ key, fate, reported }: SavedField): string {
  const value = describeValue(key, reported);
  const words = {
    saved: `the motor now holds ${value}`,
    adjusted: `the motor chose ${value} instead`,
    kept: `not saved, the motor holds ${value}`,
    unconfirmed: `not confirmed, the motor last reported ${value}`,
    unsupported: 'not supported by this motor',
  };
  return `${CONTROL_LABELS[key]}: ${words[fate]}.`;
}

function verdict(fields: SavedField[]): { tone: 'good' | 'warning'; title: string } {
  const fates = new Set(fields.map(({ fate }) => fate));
  const all = (...allowed: SavedField['fate'][]) => [...fates].every((fate) => allowed.includes(fate));
  if (all('saved')) return { tone: 'good', title: 'Saved' };
  if (all('saved', 'adjusted')) return { tone: 'warning', title: 'Adjusted by the motor' };
  if (fates.has('saved') || fates.has('adjusted')) return { tone: 'warning', title: 'Only part was saved' };
  return { tone: 'warning', title: fates.has('unconfirmed') ? 'Not confirmed' : 'Not saved' };
}

/** What the motor made of a save. Trouble on the way is left out if every field got through. */
export function describeSave({ fields, trouble }: SaveResult) {
  const lines = [fields.every(isSettled) ? null : trouble, ...fields.map(describeField)];
  return { ...verdict(fields), detail: lines.filter(Boolean).join('\n') };
}
