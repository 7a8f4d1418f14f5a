import { firmwareTag } from '../../motor/profile';
import type { Advertisement } from '../radio/port';

/** All that has been heard of one motor. */
export interface Sighting {
  id: string;
  localName: string | null;
  cachedName: string | null;
  firmware: string | null;
  /** Smoothed, in dBm. */
  rssi: number | null;
  seenAtMs: number;
  seenAtWallMs: number;
}

/** A sighting as its row shows it. */
export interface NearbyMotor {
  id: string;
  name: string | null;
  firmware: string | null;
  rssi: number | null;
  silent: boolean;
}

/** The weight of a new signal reading. Single readings jump by 10 dB with the phone held still. */
const SMOOTHING = 0.25;

/** The name and tag may come in any packet or none, so each field keeps the last value heard. */
export function merge(known: Sighting | undefined, heard: Advertisement, atMs: number, atWallMs: number): Sighting {
  const smoothed = known?.rssi ?? heard.rssi;
  return {
    id: heard.id,
    localName: heard.localName?.trim() || (known?.localName ?? null),
    cachedName: heard.cachedName?.trim() || (known?.cachedName ?? null),
    firmware: firmwareTag(heard.manufacturerData) ?? known?.firmware ?? null,
    rssi: smoothed === null || heard.rssi === null ? smoothed : smoothed + SMOOTHING * (heard.rssi - smoothed),
    seenAtMs: atMs,
    seenAtWallMs: atWallMs,
  };
}

export const toRow = ({ id, localName, cachedName, firmware, rssi }: Sighting, silent: boolean): NearbyMotor => ({
  id,
  name: localName ?? cachedName,
  firmware,
  rssi: rssi === null ? null : Math.round(rssi),
  silent,
});
