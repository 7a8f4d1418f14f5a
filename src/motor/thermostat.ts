import { clamp, LIMITS, THERMOSTAT_STEP_C } from './limits';
import type { ThermostatSettings } from './requests';

/** The first 0.1 °C readings at which Auto opens and closes. */
export interface TemperatureBand {
  opensAtC: number;
  closesAtC: number;
}

export type Demand = 'open' | 'close' | 'hold';

/** At or under this width a passing cloud is enough to run the motor. */
export const NARROW_HYSTERESIS_C = 1;

const hundredths = (celsius: number) => Math.round(celsius * 100);
const tenths = (celsius: number) => Math.round(celsius * 10);

/** The rule: setpoint ± hysteresis/2, both ends included. Whole hundredths keep binary fractions out of it. */
export function bandOf({ setpointC, hysteresisC }: ThermostatSettings): TemperatureBand {
  const centre = hundredths(setpointC);
  const half = hundredths(hysteresisC) / 2;
  // Adding zero turns -0 into 0.
  return { opensAtC: Math.ceil((centre + half) / 10) / 10 + 0, closesAtC: Math.floor((centre - half) / 10) / 10 };
}

export function demandAt(ambientC: number, { opensAtC, closesAtC }: TemperatureBand): Demand {
  if (tenths(ambientC) >= tenths(opensAtC)) return 'open';
  return tenths(ambientC) <= tenths(closesAtC) ? 'close' : 'hold';
}

export const distanceC = (a: number, b: number) => Math.abs(tenths(a) - tenths(b)) / 10;

/** The next value on the grid. One that is off the grid, or outside the range, lands on it in one step. */
export function stepSetting(key: keyof ThermostatSettings, value: number, direction: 1 | -1): number {
  const steps = hundredths(value) / hundredths(THERMOSTAT_STEP_C);
  const next = direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1;
  return clamp(next * THERMOSTAT_STEP_C, LIMITS[key]) + 0;
}
