import { FAULT_CODES } from '../profile';
import type { Fault } from '../protocol/messages';
import { percent } from '../wording/format';

interface Conditions {
  faults: readonly Fault[] | null;
  unreadableFaults: number;
  batteryPct: number | null;
  lowBatteryPct: number | null;
}

/** Why Open and Close may not run, or null if nothing that is known stands in the way. */
export function motionBlock({ faults, unreadableFaults, batteryPct, lowBatteryPct }: Conditions): string | null {
  const fault = faults?.find((each) => !each.acknowledged);
  if (fault) return `Fault ${fault.code} needs acknowledging`;
  if (unreadableFaults > 0) return 'The motor lists a fault whose code cannot be read';
  if (batteryPct !== null && lowBatteryPct !== null && batteryPct < lowBatteryPct) {
    return `Battery ${percent(Math.floor(batteryPct))}, needs ${percent(lowBatteryPct)}`;
  }
  return null;
}

/** A dead sensor may go on repeating its last value, so its fault voids the reading, acknowledged or not. */
export function trustedAmbientC(ambientTempC: number | null | undefined, faults: readonly Fault[] | null) {
  return faults?.some(({ code }) => code === FAULT_CODES.sensorFailed) ? null : (ambientTempC ?? null);
}
