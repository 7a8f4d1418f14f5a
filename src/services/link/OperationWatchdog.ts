import { Alarm } from '../clock';
import type { Lifetime } from '../Lifetime';
import type { Problem } from '../radio/port';
import { TIME_LIMITS } from '../timeLimits';

const ROUND_TRIPS_REMEMBERED = 5;

interface Events {
  overdue(problem: Problem): void;
  waitingForPairing(isWaiting: boolean): void;
}

export interface Operation<T> {
  /** Names the kind and the characteristic. One that has worked before on this connection cannot need pairing. */
  key: string;
  /** The most that it can take. */
  roundTrips: number;
  run(): Promise<T>;
  /** How many it did take, if its time says how fast the link is. */
  took?(result: T): number;
}

/**
 * Times one connection's operations: how fast the link is, when one is stuck, and whether the system's pairing
 * prompt is the likely reason. Neither system tells an app of that prompt.
 */
export class OperationWatchdog {
  /** Whether an operation has got through after a wait that looked like pairing. */
  hasWaitedForPairing = false;
  private readonly proven = new Set<string>();
  private roundTripsMs: number[] = [];
  /** Since the first operation that may have raised the prompt, until any operation gets through. */
  private exposure: { suspectedAtMs: number; keys: string[]; wentToBackground?: true } | null = null;
  private usualLimitAtMs = 0;
  private readonly limit: Alarm;
  private readonly prompt: Alarm;

  constructor(
    private readonly life: Lifetime,
    private readonly events: Events,
  ) {
    this.limit = new Alarm(life, () => events.overdue(this.exposure ? 'pairingTimedOut' : 'stuck'));
    this.prompt = new Alarm(life, () => events.waitingForPairing(true));
  }

  /** The middle of the latest few, so that one operation held up by pairing does not count. */
  get roundTripMs(): number {
    const sorted = [...this.roundTripsMs].sort((a, b) => a - b);
    return sorted[Math.floor((sorted.length - 1) / 2)] ?? TIME_LIMITS.assumedRoundTrip;
  }

  get mayBePairing(): boolean {
    return this.exposure !== null;
  }

  /** By the clock and not by a timer, since Android runs none while its prompt is up. */
  get isPairingLikely(): boolean {
    const { exposure } = this;
    // A refused write has an error code, so a first write that only hangs is more often a phone out of range.
    const isWrite = exposure?.keys.every((key) => key.startsWith('write'));
    return exposure !== null && (exposure.wentToBackground ?? (!isWrite && this.life.now() >= exposure.suspectedAtMs));
  }

  async watch<T>({ key, roundTrips, run, took }: Operation<T>): Promise<T> {
    const startMs = this.life.now();
    const furtherMs = (roundTrips - 1) * Math.max(TIME_LIMITS.furtherRoundTrip, 2 * this.roundTripMs);
    this.begin(key, roundTrips);
    this.usualLimitAtMs = startMs + TIME_LIMITS.operation + furtherMs;
    this.limit.set(this.exposure ? TIME_LIMITS.pairing : this.usualLimitAtMs - startMs);
    try {
      const result = await run();
      if (took) this.timeRoundTrip((this.life.now() - startMs) / took(result));
      this.gotThrough();
      return result;
    } finally {
      this.limit.clear();
    }
  }

  /** For an operation whose end the system does not signal. The time limit falls on the next one. */
  begin(key: string, roundTrips: number): void {
    if (this.proven.has(key)) return;
    if (!this.exposure) {
      const slowestMs = 2 * roundTrips * this.roundTripMs;
      this.exposure = { suspectedAtMs: this.life.now() + slowestMs + TIME_LIMITS.pairingSuspected, keys: [] };
      this.prompt.set(slowestMs + TIME_LIMITS.pairingShown);
    }
    this.exposure.keys.push(key);
  }

  /** The system runs operations in order, so all that were begun before have got through too. */
  gotThrough(): void {
    this.exposure?.keys.forEach((key) => this.proven.add(key));
    this.hasWaitedForPairing ||= this.life.now() >= (this.exposure?.suspectedAtMs ?? Infinity);
    this.endExposure();
  }

  isWaitingOnlyFor(key: string): boolean {
    return this.exposure?.keys.at(-1) === key;
  }

  endExposure(): void {
    if (!this.exposure) return;
    this.exposure = null;
    this.prompt.clear();
    this.events.waitingForPairing(false);
  }

  /** Android's prompt sends the app to the background. */
  wentToBackground(): void {
    if (this.exposure) this.exposure.wentToBackground = true;
  }

  /** Pairing holds up operations, not reports. So a wait that began with those stopping is not for pairing. */
  reportsHaveStopped(): void {
    if (!this.exposure || this.exposure.wentToBackground || !this.limit.isSet) return;
    this.endExposure();
    this.limit.set(Math.max(0, this.usualLimitAtMs - this.life.now()));
  }

  private timeRoundTrip(ms: number): void {
    this.roundTripsMs = [...this.roundTripsMs, Math.min(ms, TIME_LIMITS.longestRoundTrip)].slice(
      -ROUND_TRIPS_REMEMBERED,
    );
  }
}
