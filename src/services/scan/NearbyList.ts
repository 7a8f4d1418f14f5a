import { shallow } from 'zustand/vanilla/shallow';

import { Alarm, type Clock } from '../clock';
import type { Advertisement } from '../radio/port';
import { TIME_LIMITS } from '../timeLimits';
import { merge, toRow, type NearbyMotor, type Sighting } from './sightings';

/** A new row is published at once, and those that follow it within this time together. */
const BURST_MS = 8;
const SIGNAL_REFRESH_MS = 1_000;
/** Long enough to span the Device list's pause between looks. */
const REMEMBERED_MS = TIME_LIMITS.presenceScan + TIME_LIMITS.betweenPresenceScans + TIME_LIMITS.silentRow;

export interface Nearby {
  /** It may still hold motors from an earlier scan. */
  nearby: ReadonlyMap<string, NearbyMotor>;
  /** How many of them this scan has heard. */
  heardCount: number;
}

/** One row a motor, in the order first heard, so that no row ever moves under a finger. */
export class NearbyList {
  private readonly sightings = new Map<string, Sighting>();
  private readonly heardIds = new Set<string>();
  private rows: Nearby['nearby'] = new Map();
  private heardCount = 0;
  private readonly burst: Alarm;
  private readonly refresh: Alarm;
  private unpublished = false;
  private startedAtMs = 0;

  constructor(
    private readonly clock: Clock,
    private readonly onChange: (nearby: Nearby) => void,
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
    // A change of signal alone waits for the next refresh.
    const shown = this.heardIds.has(id) && this.rows.get(id);
    this.heardIds.add(id);
    if (!shown || !shallow(shown, { ...toRow(sighting, false), rssi: shown.rssi })) this.publishSoon();
  }

  /** Removes a motor and gives what was heard of it. */
  take(id: string): Sighting | undefined {
    const sighting = this.sightings.get(id);
    this.heardIds.delete(id);
    if (this.sightings.delete(id)) this.publish();
    return sighting;
  }

  /** Starts the count again, and drops motors that are silent or were last heard too long ago. Only here do rows move. */
  startOver(keptForMs = REMEMBERED_MS): void {
    this.heardIds.clear();
    for (const { id, seenAtMs } of this.sightings.values()) {
      if (this.rows.get(id)?.silent || this.clock.now() - seenAtMs >= keptForMs) this.sightings.delete(id);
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
    if (shallow(rows, this.rows) && this.heardIds.size === this.heardCount) return;
    this.rows = rows;
    this.heardCount = this.heardIds.size;
    this.onChange({ nearby: rows, heardCount: this.heardCount });
  }
}
