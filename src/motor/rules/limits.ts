export interface Range {
  min: number;
  max: number;
}

export const NAME_LENGTH: Range = { min: 1, max: 20 };
export const THERMOSTAT_STEP_C = 0.5;

const TRAVEL_TIME_S = { min: 5, max: 300 };

export const LIMITS = {
  travelTimeS: { ...TRAVEL_TIME_S, unit: 's' },
  maxOpenPct: { min: 10, max: 100, unit: '%' },
  overcurrentMa: { min: 500, max: 10_000, unit: 'mA' },
  // Never under the travel time either: see runTimeFits.
  maxRunS: { min: TRAVEL_TIME_S.min, max: 600, unit: 's' },
  lowBatteryPct: { min: 5, max: 50, unit: '%' },
  setpointC: { min: -10, max: 50, unit: '°C' },
  hysteresisC: { min: 0.5, max: 10, unit: '°C' },
} as const;

export const within = (value: number, { min, max }: Range) => value >= min && value <= max;

export const clamp = (value: number, { min, max }: Range) => Math.min(max, Math.max(min, value));

/** Whether the longest run allowed covers a full travel. A value that is not known cannot break the rule. */
export const runTimeFits = ({ travelTimeS, maxRunS }: { travelTimeS?: number | null; maxRunS?: number | null }) =>
  travelTimeS == null || maxRunS == null || maxRunS >= travelTimeS;

/** Why a schedule cannot be saved, or null. An overnight pair is fine. */
export function scheduleError(openTime: string | null, closeTime: string | null): string | null {
  if (openTime === null || closeTime === null) return 'Choose both times.';
  return openTime === closeTime ? 'The opening and closing times must differ.' : null;
}
