import type { Range } from '../protocol/settings';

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
