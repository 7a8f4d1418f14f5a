import { SETTING_NAMES, type SettingName, type Settings } from '../protocol/settings';

type Value = Settings[SettingName];

/** Each setting as it was first reported, and as it was last. */
export type SettingsSeen = Readonly<Partial<Record<SettingName, { first: Value; last: Value }>>>;

/** Gives the same object back if nothing has changed. */
export function withSettings(seen: SettingsSeen, reported: Partial<Record<SettingName, Value | null>>): SettingsSeen {
  let next = seen;
  for (const name of SETTING_NAMES) {
    const value = reported[name];
    if (value == null || value === seen[name]?.last) continue;
    next = { ...next, [name]: { first: seen[name]?.first ?? value, last: value } };
  }
  return next;
}
