import type { Settings } from '../../motor/protocol/settings';
import { CONTROL_LABELS, formatSetting, type SettingValue } from '../../motor/wording/controls';
import { scheduleTime } from '../../motor/wording/timeOfDay';
import { isSettled, type SavedField, type SaveResult } from '../live/saveResult';

/** A setting's value, with a time of day in the phone's habit. */
export function describeValue(key: keyof Settings, value: SettingValue): string {
  const isTime = typeof value === 'string' && (key === 'openTime' || key === 'closeTime');
  return isTime ? scheduleTime(value) : formatSetting(key, value);
}

function describeField({ key, fate, reported }: SavedField): string {
  const label = key === 'enabled' ? CONTROL_LABELS.schedule : CONTROL_LABELS[key];
  const value = describeValue(key, reported);
  const words = {
    saved: `${label} ${value}`,
    accepted: `${label} is sent, but not yet reported`,
    adjusted: `${label}: the motor chose ${value}`,
    kept: `${label} is still ${value}`,
    unconfirmed: reported == null ? `${label} may not have changed` : `${label} may still be ${value}`,
    unsupported: `${label} cannot be changed on this motor`,
  };
  return `${words[fate]}.`;
}

function verdict(fields: SavedField[]): { tone: 'good' | 'warning'; title: string } {
  const fates = new Set(fields.map(({ fate }) => fate));
  const all = (...allowed: SavedField['fate'][]) => [...fates].every((fate) => allowed.includes(fate));
  if (all('saved')) return { tone: 'good', title: 'Saved' };
  if (all('saved', 'accepted')) return { tone: 'good', title: 'Sent to the motor' };
  if (all('saved', 'accepted', 'adjusted')) return { tone: 'warning', title: 'Adjusted by the motor' };
  if (!all('kept', 'unconfirmed', 'unsupported')) return { tone: 'warning', title: 'Only part was saved' };
  return { tone: 'warning', title: fates.has('unconfirmed') ? 'Not confirmed' : 'Not saved' };
}

/** What the motor made of a save. Trouble on the way is left out if every field got through. */
export function describeSave({ fields, trouble }: SaveResult) {
  const sentences = [fields.every(isSettled) ? null : trouble, ...fields.map(describeField)];
  return { ...verdict(fields), detail: sentences.filter(Boolean).join(' ') };
}
