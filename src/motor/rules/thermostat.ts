import { SETTINGS, settingsIn, type ThermostatSettings } from '../protocol/settings';
import { celsius } from '../wording/format';
import { clamp } from './limits';

/** The first 0.1 °C readings at which Auto opens and closes. */
export interface TemperatureBand {
  opensAtC: number;
  closesAtC: number;
}

export type Demand = 'open' | 'close' | 'hold';

export const THERMOSTAT_KEYS = settingsIn('thermostat');

/** At or under this width a passing cloud is enough to run the motor. */
export const NARROW_HYSTERESIS_C = 1;

const hundredths = (tempC: number) => Math.round(tempC * 100);
const tenths = (tempC: number) => Math.round(tempC * 10);

/** The rule: setpoint ± hysteresis/2, both ends included. Whole hundredths keep binary fractions out of it. */
export function bandOf({ setpointC, hysteresisC }: ThermostatSettings): TemperatureBand {
  const centre = hundredths(setpointC);
  const half = hundredths(hysteresisC) / 2;
  // Adding zero turns -0 into 0.
  return { opensAtC: Math.ceil((centre + half) / 10) / 10 + 0, closesAtC: Math.floor((centre - half) / 10) / 10 };
}

export const describeBand = ({ opensAtC, closesAtC }: TemperatureBand) =>
  `Opens at ${celsius(opensAtC)}, closes at ${celsius(closesAtC)}`;

type KnownSettings = Record<keyof ThermostatSettings, number | null>;

export const bandFrom = ({ setpointC, hysteresisC }: KnownSettings): TemperatureBand | null =>
  setpointC === null || hysteresisC === null ? null : bandOf({ setpointC, hysteresisC });

/** As describeBand, for a motor that may report only a setpoint, or nothing. */
export function describeThermostat({ setpointC, hysteresisC }: KnownSettings): string {
  if (setpointC === null) return 'The motor has not said what it is set to';
  if (hysteresisC === null) return `Opens somewhat above ${celsius(setpointC)}, closes somewhat below`;
  return describeBand(bandOf({ setpointC, hysteresisC }));
}

export function demandAt(ambientC: number, { opensAtC, closesAtC }: TemperatureBand): Demand {
  if (tenths(ambientC) >= tenths(opensAtC)) return 'open';
  return tenths(ambientC) <= tenths(closesAtC) ? 'close' : 'hold';
}

/** Where a stepper starts while the motor has not reported its value. */
const FIRST_VALUES: ThermostatSettings = { setpointC: 20, hysteresisC: 2 };

/** The next value on the grid. One that is off the grid, or outside the range, lands on it in one step. */
export function stepSetting(key: keyof ThermostatSettings, value: number | null, direction: 1 | -1): number {
  if (value === null) return FIRST_VALUES[key];
  const steps = hundredths(value) / hundredths(SETTINGS[key].step);
  const next = direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1;
  return clamp(next * SETTINGS[key].step, SETTINGS[key]) + 0;
}
