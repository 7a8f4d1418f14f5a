import { createStore } from 'zustand/vanilla';

import { MOTOR_SERVICE_UUID } from '../../motor/profile';
import { Alarm, type Cancel, type Clock } from '../clock';
import { Emitter } from '../Emitter';
import { Lifetime } from '../Lifetime';
import type { MotorLink, Scan } from '../link/MotorLink';
import { RADIO_PROBLEMS, type Problem, type RadioState } from '../radio/port';
import { TIME_LIMITS } from '../timeLimits';
import { NearbyList, type Nearby } from './NearbyList';
import { ScanRateLimiter, STARTS_ALLOWED } from './ScanRateLimiter';
import type { Sighting } from './sightings';

export type ScanPhase =
  | { kind: 'idle' | 'starting' | 'explainLocation' | 'done' }
  | { kind: 'scanning' | 'delayed'; untilMs: number }
  | { kind: 'blocked'; problem: Problem };

interface ScanState extends Nearby {
  phase: ScanPhase;
}

/** search: the Scan screen's full scan. presence: the Device list's scans, back to back, which never prompt. */
export type ScanKind = 'search' | 'presence';

/** Presence scans leave some of Android's starts for scans that a person asks for. */
const PRESENCE_STARTS_ALLOWED = 3;
const RENEWAL_CHECK_MS = 250;

export const isObstructed = ({ phase }: ScanState) => phase.kind === 'blocked' || phase.kind === 'explainLocation';

/** Runs the one system scan on behalf of whichever screen wants it, and starts it again when an obstacle clears. */
export class Scanner {
  readonly store = createStore<ScanState>(() => ({ phase: { kind: 'idle' }, nearby: new Map(), foundIds: [] }));
  /** The motors heard by a scan that has just ended. */
  readonly finished = new Emitter<Sighting[]>();
  private readonly list: NearbyList;
  private readonly rateLimiter: ScanRateLimiter;
  private readonly retry: Alarm;
  private readonly windDown: Alarm;
  private wanted: { kind: ScanKind } | null = null;
  private foreground = true;
  private radio: RadioState = 'starting';
  private stopWatching: Cancel | null = null;
  private scan: Scan | null = null;
  private cancelProof: Cancel | null = null;
  /** Lasts while a sort is listening. */
  private renewal: Lifetime | null = null;

  constructor(
    private readonly link: MotorLink,
    private readonly clock: Clock,
  ) {
    this.list = new NearbyList(clock, {
      onChange: (nearby) => this.store.setState(nearby),
      areSignalsWatched: () => this.wanted?.kind === 'search' || this.renewal?.ended === false,
    });
    this.rateLimiter = new ScanRateLimiter(clock);
    this.retry = new Alarm(clock, () => this.start({ isRetry: true }));
    this.windDown = new Alarm(clock, () => this.rest());
  }

  /** Scans until the returned function is called or another screen takes over. */
  want(kind: ScanKind): Cancel {
    const wanted = (this.wanted = { kind });
    this.windDown.clear();
    void this.rescan();
    return () => {
      if (this.wanted !== wanted) return;
      this.wanted = null;
      this.stopRenewing();
      // One screen lets go just before the next takes hold, and the running scan is kept for it.
      this.windDown.set(0);
    };
  }

  async rescan(): Promise<void> {
    this.retry.clear();
    this.list.beginSearch();
    this.show({ kind: 'starting' });
    const { wanted } = this;
    const granted = await this.link.permissions.isGranted('scan');
    if (!wanted || wanted !== this.wanted) return;
    if (granted) this.proceed();
    else if (this.link.permissions.scanNeedsLocation) this.show({ kind: 'explainLocation' });
    else if (wanted.kind === 'presence') this.block('denied');
    else await this.askPermission();
  }

  async askPermission(): Promise<void> {
    const { wanted } = this;
    this.show({ kind: 'starting' });
    const answer = await this.link.permissions.request('scan');
    if (!wanted || wanted !== this.wanted) return;
    if (answer === 'granted') this.proceed();
    else this.show({ kind: 'blocked', problem: answer });
  }

  async setForeground(foreground: boolean): Promise<void> {
    this.foreground = foreground;
    const { wanted } = this;
    if (!wanted) return;
    if (!foreground) {
      this.retry.clear();
      if (this.phase.kind === 'scanning') this.show({ kind: 'starting' });
      return this.stopScan();
    }
    const granted = await this.link.permissions.isGranted('scan');
    if (!granted || wanted !== this.wanted || this.scan) return;
    // A suspended app may have missed a change of Bluetooth's state, and a new watch reports the present one.
    this.watchRadio();
    if (wanted.kind === 'search' && this.phase.kind === 'done') return;
    this.list.beginSearch();
    this.start();
  }

  /**
   * Forgets every signal and listens, until each of these motors has been heard again or has gone silent. A motor that
   * advertises rarely makes that a long wait.
   */
  async renewSignals(ids: readonly string[]): Promise<void> {
    this.stopRenewing();
    const renewal = (this.renewal = new Lifetime(this.clock));
    const sinceMs = this.clock.now();
    this.list.forgetSignals();
    if (this.phase.kind !== 'starting') this.start({ startsAllowed: STARTS_ALLOWED });

    await renewal.pause(TIME_LIMITS.freshSignal);
    const isWaiting = () => this.phase.kind === 'delayed' || ids.some((id) => this.list.isStillAwaited(id, sinceMs));
    while (!renewal.ended && this.phase.kind !== 'done' && isWaiting()) await renewal.pause(RENEWAL_CHECK_MS);
    renewal.end();
    this.list.publish();
  }

  /** Ends the wait of renewSignals early. */
  stopRenewing(): void {
    this.renewal?.end();
  }

  /** A motor that was connected a moment ago is in range, though its next advertisement may be far off. */
  noteInRange(id: string): void {
    this.list.hear({ id, serviceUuids: [], localName: null, cachedName: null, manufacturerData: null, rssi: null });
  }

  /** Gives what was heard of a motor and drops its row: once connected, it no longer advertises. */
  take(id: string): Sighting | undefined {
    return this.list.take(id);
  }

  private get phase(): ScanPhase {
    return this.store.getState().phase;
  }

  private show(phase: ScanPhase): void {
    this.store.setState({ phase });
  }

  private watchRadio(): void {
    this.stopWatching?.();
    this.stopWatching = this.link.watchRadio((radio) => {
      if (radio === this.radio) return;
      this.radio = radio;
      this.start();
    });
  }

  private proceed(): void {
    if (!this.stopWatching) this.watchRadio();
    this.start();
  }

  private start({ isRetry = false, startsAllowed = this.usualStartsAllowed } = {}): void {
    const { wanted, radio } = this;
    this.retry.clear();
    this.cancelProof?.();
    if (!wanted) return;
    if (radio !== 'on') {
      this.stopScan();
      if (radio === 'starting') this.show({ kind: 'starting' });
      else this.block(RADIO_PROBLEMS[radio]);
      return;
    }
    if (!this.foreground) return;

    const waitMs = this.link.limitsScanRate ? this.rateLimiter.waitMs(startsAllowed) : 0;
    if (!this.scan && waitMs > 0) return this.delay(waitMs);

    const durationMs = wanted.kind === 'search' ? TIME_LIMITS.scan : TIME_LIMITS.presenceScan;
    const scanning = { kind: 'scanning', untilMs: this.clock.now() + durationMs } as const;
    // A retry may fail at once. Its obstacle stays up meanwhile, or it would blink and be spoken again each time.
    const keepsObstacle = isRetry && this.phase.kind === 'blocked';
    if (keepsObstacle) this.cancelProof = this.clock.after(TIME_LIMITS.scanProof, () => this.show(scanning));
    else this.show(scanning);

    if (this.scan) return this.scan.runFor(durationMs);
    this.rateLimiter.count();
    this.list.scanStarted();
    this.scan = this.link.scan(MOTOR_SERVICE_UUID, durationMs, {
      found: (advertisement) => this.list.hear(advertisement),
      ended: (problem) => this.ended(problem),
    });
  }

  private get usualStartsAllowed(): number {
    return this.wanted?.kind === 'presence' ? PRESENCE_STARTS_ALLOWED : STARTS_ALLOWED;
  }

  private ended(problem: Problem | null): void {
    this.stopScan();
    if (problem === 'throttled')
      return this.delay(Math.max(TIME_LIMITS.scanRetry, this.rateLimiter.waitMs(STARTS_ALLOWED)));
    // Any pause could fall on the one advertisement of a motor that sends few.
    if (!problem && this.wanted?.kind === 'presence') return this.start();
    if (problem) this.block(problem);
    else this.show({ kind: 'done' });

    // Nothing announces that location is on again, so the scan is tried anew.
    if (this.wanted?.kind === 'presence') this.retry.set(TIME_LIMITS.presenceScan);
    else if (problem === 'locationOff' || problem === 'radioOff') this.retry.set(TIME_LIMITS.scanRetry);
  }

  private delay(ms: number): void {
    this.show({ kind: 'delayed', untilMs: this.clock.now() + ms });
    this.retry.set(ms);
  }

  private block(problem: Problem): void {
    this.list.clear();
    this.show({ kind: 'blocked', problem });
  }

  private stopScan(): void {
    if (!this.scan) return;
    this.cancelProof?.();
    this.scan.stop();
    this.scan = null;
    this.finished.emit(this.list.scanEnded());
  }

  private rest(): void {
    this.stopScan();
    this.retry.clear();
    this.stopWatching?.();
    this.stopWatching = null;
    this.radio = 'starting';
    this.show({ kind: 'idle' });
  }
}
