import { firmwareTag } from '../../motor/profile';
import { fullerName, motorName } from '../devices/names';
import type { Advertisement } from '../radio/port';

/** All that has been heard of one motor. */
export interface Sighting {
  id: string;
  localName: string | null;
  cachedName: string | null;
  firmware: string | null;
  /** Smoothed, in dBm. */
  rssi: number | null;
  /** How many readings the smoothed signal rests on, older ones counting for less. */
  rssiWeight: number;
  seenAtMs: number;
  seenAtWallMs: number;
  /** Since when it has been heard with no long gap. */
  steadySinceMs: number;
  /** How long scans have listened since it was last heard. */
  unheardMs: number;
  silent: boolean;
}

/** A sighting as its row shows it. */
export interface NearbyMotor {
  id: string;
  name: string | null;
  firmware: string | null;
  rssi: number | null;
  silent: boolean;
}

/** Single readings jump by 10 dB with the phone held still, so the signal is a mean over about this long. */
const SMOOTHING_MS = 1_500;

/** A longer gap between advertisements ends a steady stream of them. */
const LONG_GAP_MS = 1_500;
/** A single advertisement can arrive as several packets, which span less than this. */
const SHORTEST_STREAM_MS = 500;

export const advertisesOften = ({ seenAtMs, steadySinceMs }: Sighting) =>
  seenAtMs - steadySinceMs >= SHORTEST_STREAM_MS;

/** Readings fade with time, not with their number: motors advertise at any rate, and scans pause. */
function smoothed(known: Sighting | undefined, rssi: number | null, atMs: number) {
  const oldWeight = known ? known.rssiWeight * Math.exp((known.seenAtMs - atMs) / SMOOTHING_MS) : 0;
  if (rssi === null) return { rssi: known?.rssi ?? null, rssiWeight: oldWeight };
  return { rssi: ((known?.rssi ?? 0) * oldWeight + rssi) / (oldWeight + 1), rssiWeight: oldWeight + 1 };
}

/** The name and tag may come in any packet or none, so each field keeps the last value heard. */
export function merge(known: Sighting | undefined, heard: Advertisement, atMs: number, atWallMs: number): Sighting {
  return {
    id: heard.id,
    localName: fullerName(known?.localName ?? null, motorName(heard.localName)),
    cachedName: motorName(heard.cachedName) ?? known?.cachedName ?? null,
    firmware: firmwareTag(heard.manufacturerData) ?? known?.firmware ?? null,
    ...smoothed(known, heard.rssi, atMs),
    seenAtMs: atMs,
    seenAtWallMs: atWallMs,
    steadySinceMs: known && atMs - known.seenAtMs <= LONG_GAP_MS ? known.steadySinceMs : atMs,
    unheardMs: 0,
    silent: false,
  };
}

export const toRow = ({ id, localName, cachedName, firmware, rssi, silent }: Sighting): NearbyMotor => ({
  id,
  name: localName ?? cachedName,
  firmware,
  rssi: rssi === null ? null : Math.round(rssi),
  silent,
});

/** Strongest signal first. Motors with no signal to go by come last, in the order given. */
export function nearestFirst(ids: readonly string[], nearby: ReadonlyMap<string, NearbyMotor>): string[] {
  const signal = (id: string) => {
    const motor = nearby.get(id);
    return motor && !motor.silent ? (motor.rssi ?? -1_000) : -2_000;
  };
  return [...ids].sort((a, b) => signal(b) - signal(a));
}
