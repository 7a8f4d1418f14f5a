/**
 * Every setting, once. The codec, the limits, the labels, the Config form and the report are all made from this table.
 * A new setting needs a row here and its key in profile.ts.
 */

export interface Range {
  min: number;
  max: number;
}

/** The settings that are saved together. Each group is reported on one characteristic. */
export const GROUP_CHANNELS = { config: 'config', thermostat: 'environment', schedule: 'schedule' } as const;

export type SettingGroup = keyof typeof GROUP_CHANNELS;

/** `min` and `max` bound what may be saved. A motor may hold any value in `plausible`, and the app shows it. */
interface NumberRow extends Range {
  kind: 'number';
  unit: 's' | '%' | 'mA' | '°C';
  plausible: Range;
}

/** `min` and `max` count characters. */
interface TextRow extends Range {
  kind: 'text';
}

type Row = { label: string } & (
  | ({ group: 'config'; purpose: string } & (NumberRow | TextRow))
  | ({ group: 'thermostat'; step: number } & NumberRow)
  | { group: 'schedule'; kind: 'switch' | 'timeOfDay' }
);

const UP_TO_A_DAY_S = { min: 1, max: 86_400 };

export const SETTINGS = {
  name: {
    group: 'config',
    label: 'Device name',
    purpose: 'Its name in a scan.',
    kind: 'text',
    min: 1,
    max: 20,
  },
  travelTimeS: {
    group: 'config',
    label: 'Travel time',
    purpose: 'How long a full run takes.',
    kind: 'number',
    unit: 's',
    min: 5,
    max: 300,
    plausible: UP_TO_A_DAY_S,
  },
  maxOpenPct: {
    group: 'config',
    label: 'Maximum opening',
    purpose: 'It opens no further than this.',
    kind: 'number',
    unit: '%',
    min: 10,
    max: 100,
    plausible: { min: 1, max: 100 },
  },
  overcurrentMa: {
    group: 'config',
    label: 'Overcurrent threshold',
    purpose: 'It stops above this current.',
    kind: 'number',
    unit: 'mA',
    min: 500,
    max: 10_000,
    plausible: { min: 1, max: 100_000 },
  },
  maxRunS: {
    group: 'config',
    label: 'Maximum run duration',
    purpose: 'It stops a run that takes longer.',
    kind: 'number',
    unit: 's',
    // Never under the travel time either: see runTimeFits.
    min: 5,
    max: 600,
    plausible: UP_TO_A_DAY_S,
  },
  lowBatteryPct: {
    group: 'config',
    label: 'Low-battery threshold',
    purpose: 'It will not start below this charge.',
    kind: 'number',
    unit: '%',
    min: 5,
    max: 50,
    plausible: { min: 0, max: 100 },
  },
  setpointC: {
    group: 'thermostat',
    label: 'Setpoint',
    kind: 'number',
    unit: '°C',
    min: -10,
    max: 50,
    step: 0.5,
    plausible: { min: -60, max: 100 },
  },
  hysteresisC: {
    group: 'thermostat',
    label: 'Hysteresis',
    kind: 'number',
    unit: '°C',
    min: 0.5,
    max: 10,
    step: 0.5,
    plausible: { min: 0.01, max: 50 },
  },
  enabled: { group: 'schedule', label: 'Schedule switch', kind: 'switch' },
  openTime: { group: 'schedule', label: 'Opening time', kind: 'timeOfDay' },
  closeTime: { group: 'schedule', label: 'Closing time', kind: 'timeOfDay' },
} as const satisfies Record<string, Row>;

export type SettingName = keyof typeof SETTINGS;

type NamesWhere<Match> = { [Name in SettingName]: (typeof SETTINGS)[Name] extends Match ? Name : never }[SettingName];

export type SettingIn<Group extends SettingGroup> = NamesWhere<{ group: Group }>;

interface ValueOfKind {
  number: number;
  text: string;
  switch: boolean;
  /** As "HH:mm". */
  timeOfDay: string;
}

export type Settings = { [Name in SettingName]: ValueOfKind[(typeof SETTINGS)[Name]['kind']] };

export type ConfigSettings = Pick<Settings, SettingIn<'config'>>;
export type ThermostatSettings = Pick<Settings, SettingIn<'thermostat'>>;
export type ScheduleSettings = Pick<Settings, SettingIn<'schedule'>>;

/** In the order in which they are shown. */
export const SETTING_NAMES = Object.keys(SETTINGS) as SettingName[];

export const isSetting = (name: string): name is SettingName => Object.hasOwn(SETTINGS, name);

export const settingsIn = <Group extends SettingGroup>(group: Group) =>
  SETTING_NAMES.filter((name): name is SettingIn<Group> => SETTINGS[name].group === group);
