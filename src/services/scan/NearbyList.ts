import { shallow } from 'zustand/vanilla/shallow';

import { Alarm, type Clock } from '../clock';
import type { Advertisement } from '../radio/port';
import { TIME_LIMITS } from '../timeLimits';
import { merge, toRow, type NearbyMotor, type Sighting } from './sightings';

/** New rows show at once, but a burst of them shares a frame or two. */
const BURST_MS = 25;
const SIGNAL_REFRESH_MS = 1_000;
/** Long enough to span the Device list's pause between looks. */
const REMEMBERED_MS = TIME_LIMITS.presenceScan + TIME_LIMITS.betweenPresenceScans + TIME_LIMITS.silentRow;

/** One row a motor, in the order first heard, so that no row ever moves under a finger. */
export class NearbyList {
  private readonly sightings = new Map<string, Sighting>();
  private rows = new Map<string, NearbyMotor>();
  private readonly burst: Alarm;
  private readonly refresh: Alarm;
  private unpublished = false;
  private startedAtMs = 0;

  constructor(
    private readonly clock: Clock,
    private readonly onRows: (rows: ReadonlyMap<string, NearbyMotor>) => void,
  ) {
    this.burst = new Alarm(clock, () => this.unpublished && this.publishSoon());
    this.refresh = new Alarm(clock, () => {
      this.refresh.set(SIGNAL_REFRESH_MS);
      this.publish();
    });
  }

  scanStarted(): void {
    this.startedAtMs = this.clock.now();
    this.refresh.set(SIGNAL_REFRESH_MS);
  }

  /** @returns the motors heard since the scan started */
  scanEnded(): Sighting[] {
    this.publish();
    this.burst.clear();
    this.refresh.clear();
    return [...this.sightings.values()].filter(({ seenAtMs }) => seenAtMs >= this.startedAtMs);
  }

  hear(advertisement: Advertisement): void {
    const { id } = advertisement;
    const sighting = merge(this.sightings.get(id), advertisement, this.clock.now(), this.clock.wallMs());
    this.sightings.set(id, sighting);
    const shown = this.rows.get(id);
    if (!shown || !shallow(shown, { ...toRow(sighting, false), rssi: shown.rssi })) this.publishSoon();
  }

  /** Removes a motor and gives what was heard of it. */
  take(id: string): Sighting | undefined {
    const sighting = this.sightings.get(id);
    if (this.sightings.delete(id)) this.publish();
    return sighting;
  }

  /** Rows only ever leave here, between scans. */
  prune({ all = false } = {}): void {
    for (const { id, seenAtMs } of this.sightings.values()) {
      if (all || this.rows.get(id)?.silent || this.clock.now() - seenAtMs > REMEMBERED_MS) this.sightings.delete(id);
    }
    this.publish();
  }

  private publishSoon(): void {
    this.unpublished = true;
    if (this.burst.isSet) return;
    this.publish();
    this.burst.set(BURST_MS);
  }

  private publish(): void {
    this.unpublished = false;
    const now = this.clock.now();
    const rows = new Map<string, NearbyMotor>();
    for (const sighting of this.sightings.values()) {
      const shown = this.rows.get(sighting.id);
      // Silence counts only while somebody is listening.
      const unheard = now - Math.max(sighting.seenAtMs, this.startedAtMs) >= TIME_LIMITS.silentRow;
      const listening = this.refresh.isSet;
      const stillSilent = shown?.silent === true && (!listening || sighting.seenAtMs < this.startedAtMs);
      const row = toRow(sighting, stillSilent || (listening && unheard));
      rows.set(sighting.id, shown && shallow(shown, row) ? shown : row);
    }
    if (!shallow(rows, this.rows)) this.onRows((this.rows = rows));
  }
}
