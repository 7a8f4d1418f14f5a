/** Settings as a motor gives them, and whether they are within what the spec allows. */
import { KEYS } from '../../../src/motor/profile';
import { GROUP_CHANNELS, SETTING_NAMES, SETTINGS, type SettingName } from '../../../src/motor/protocol/settings';
import { fieldsOf, numberOr, type Json, type Received } from '../traffic';

/** By the app's names. The values are the motor's, and may be of any type. */
export type Values = Partial<Record<SettingName, unknown>>;

export const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d$/;

export const namesIn = (values: Values) => Object.keys(values) as SettingName[];

export const only = (values: Values, names: readonly SettingName[]): Values =>
  Object.fromEntries(names.filter((name) => name in values).map((name) => [name, values[name]]));

export const onTheWire = (values: Values): Json =>
  Object.fromEntries(namesIn(values).map((name) => [KEYS[name], values[name]]));

export const describeValues = (values: Values) => JSON.stringify(onTheWire(values));

export function settingsOf(message?: Received): Values {
  const fields = fieldsOf(message);
  const isHere = (name: SettingName) =>
    GROUP_CHANNELS[SETTINGS[name].group] === message?.channel && KEYS[name] in fields;
  return Object.fromEntries(SETTING_NAMES.filter(isHere).map((name) => [name, fields[KEYS[name]]]));
}

export function stepOf(name: SettingName): number {
  const setting = SETTINGS[name];
  return 'step' in setting ? setting.step : 1;
}

export function isAllowed(name: SettingName, value: unknown): boolean {
  const setting = SETTINGS[name];
  switch (setting.kind) {
    case 'switch':
      return typeof value === 'boolean';
    case 'timeOfDay':
      return typeof value === 'string' && TIME_OF_DAY.test(value);
    case 'text':
      return typeof value === 'string' && new RegExp(`^[ -~]{${setting.min},${setting.max}}$`).test(value);
    case 'number':
      return numberOr(value) >= setting.min && numberOr(value) <= setting.max && numberOr(value) % stepOf(name) === 0;
  }
}

export function pairProblem({ travelTimeS, maxRunS, openTime, closeTime }: Values): string | false {
  if (numberOr(maxRunS) < numberOr(travelTimeS)) return `${KEYS.maxRunS} is under ${KEYS.travelTimeS}`;
  return openTime !== undefined && openTime === closeTime && `${KEYS.openTime} and ${KEYS.closeTime} are the same`;
}

/** A value of the wrong type or form is left to the rules on fields. */
export function rangeProblem(values: Values): string | false {
  const outside = namesIn(values).filter((name) => {
    const { kind } = SETTINGS[name];
    const type = kind === 'text' ? 'string' : kind;
    return typeof values[name] === type && !isAllowed(name, values[name]);
  });
  return outside.length > 0 ? `${describeValues(only(values, outside))} is outside its range` : pairProblem(values);
}
