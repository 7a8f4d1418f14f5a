import { shallow } from 'zustand/vanilla/shallow';

import { Alarm, type Clock } from '../clock';
import type { Advertisement } from '../radio/port';
import { TIME_LIMITS } from '../timeLimits';
import { advertisesOften, merge, toRow, type NearbyMotor, type Sighting } from './sightings';

/** A new row is published at once, and those that follow it within this time together. */
const BURST_MS = 8;
const SIGNAL_REFRESH_MS = 1_000;

export interface Nearby {
  /** Every motor that has been heard. Those that have gone are silent. */
  nearby: ReadonlyMap<string, NearbyMotor>;
  /** Scan's rows: the motors heard since its search began, in the order first heard, so that none ever moves. */
  foundIds: readonly string[];
}

interface Owner {
  onChange(nearby: Nearby): void;
  /** Whether somebody is comparing signals, so that one that has stopped should show soon. */
  areSignalsWatched(): boolean;
}

/** What has been heard of each motor, and which have gone silent. */
export class NearbyList {
  private readonly sightings = new Map<string, Sighting>();
  private readonly foundIds = new Set<string>();
  private published: Nearby = { nearby: new Map(), foundIds: [] };
  private readonly burst: Alarm;
  private readonly refresh: Alarm;
  private hasUnpublished = false;
  private startedAtMs = 0;

  constructor(
    private readonly clock: Clock,
    private readonly owner: Owner,
  ) {
    this.burst = new Alarm(clock, () => this.hasUnpublished && this.publishSoon());
    this.refresh = new Alarm(clock, () => {
      this.refresh.set(SIGNAL_REFRESH_MS);
      this.countSilence();
      this.publish();
    });
  }

  scanStarted(): void {
    this.startedAtMs = this.clock.now();
    for (const sighting of this.sightings.values()) {
      sighting.silent ||= this.startedAtMs - sighting.seenAtMs >= TIME_LIMITS.rememberedSighting;
    }
    this.refresh.set(SIGNAL_REFRESH_MS);
    this.publish();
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
    const shown = this.foundIds.has(id) && this.published.nearby.get(id);
    this.foundIds.add(id);
    if (!shown || !shallow(shown, { ...toRow(sighting), rssi: shown.rssi })) this.publishSoon();
  }

  /** Removes a motor and gives what was heard of it. */
  take(id: string): Sighting | undefined {
    const sighting = this.sightings.get(id);
    this.foundIds.delete(id);
    if (this.sightings.delete(id)) this.publish();
    return sighting;
  }

  beginSearch(): void {
    this.foundIds.clear();
    this.publish();
  }

  clear(): void {
    this.sightings.clear();
    this.beginSearch();
  }

  forgetSignals(): void {
    for (const sighting of this.sightings.values()) Object.assign(sighting, { rssi: null, rssiWeight: 0 });
    this.publish();
  }

  /** Whether a motor that may still be there has not been heard since this moment. */
  isStillAwaited(id: string, sinceMs: number): boolean {
    const sighting = this.sightings.get(id);
    return sighting !== undefined && sighting.seenAtMs <= sinceMs && !this.isOverdue(sighting);
  }

  /** Many motors advertise often only for a while after a visit, so the short limit must not decide what is in range. */
  private isOverdue(sighting: Sighting): boolean {
    const isQuick = this.owner.areSignalsWatched() && advertisesOften(sighting);
    return sighting.unheardMs >= (isQuick ? TIME_LIMITS.silentRow : TIME_LIMITS.rareAdvertiser);
  }

  /** Silence counts only while a scan runs, and adds up from one scan to the next. */
  private countSilence(): void {
    for (const sighting of this.sightings.values()) {
      sighting.unheardMs += Math.min(SIGNAL_REFRESH_MS, this.clock.now() - sighting.seenAtMs);
      sighting.silent ||= this.isOverdue(sighting);
    }
  }

  private publishSoon(): void {
    this.hasUnpublished = true;
    if (this.burst.isSet) return;
    this.publish();
    this.burst.set(BURST_MS);
  }

  /** What has not changed stays the same object, so that it is not drawn again. */
  publish(): void {
    this.hasUnpublished = false;
    const before = this.published;
    const nearby = new Map<string, NearbyMotor>();
    for (const [id, sighting] of this.sightings) nearby.set(id, unlessChanged(before.nearby.get(id), toRow(sighting)));
    this.published = {
      nearby: unlessChanged(before.nearby, nearby),
      foundIds: unlessChanged(before.foundIds, [...this.foundIds]),
    };
    if (!shallow(before, this.published)) this.owner.onChange(this.published);
  }
}

const unlessChanged = <T>(before: T | undefined, now: T): T => (before && shallow(before, now) ? before : now);
