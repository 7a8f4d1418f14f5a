import { Alarm } from '../clock';
import type { Lifetime } from '../Lifetime';
import type { Problem } from '../radio/port';
import { TIME_LIMITS } from '../timeLimits';

interface Events {
  overdue(problem: Problem): void;
  waitingForPairing(isWaiting: boolean): void;
}

/**
 * Limits the time of one connection's operations. The first operation of each name may raise the system's pairing
 * prompt, of which neither system tells an app, so it is given longer and a long wait is put down to that.
 */
export class OperationWatchdog {
  /** The quicker of the last two, since one slow operation does not make a slow link. */
  roundTripMs = 0;
  private lastTimedMs = Infinity;
  private readonly proven = new Set<string>();
  /** The operations that are being done for the first time, and are not known to have got through. */
  private firstTries: { names: string[]; lateAtMs: number; wentToBackground?: true } | null = null;
  private usualLimitAtMs = 0;
  private readonly limit: Alarm;
  private readonly pairingNotice: Alarm;

  constructor(
    private readonly life: Lifetime,
    private readonly events: Events,
  ) {
    this.limit = new Alarm(life, () => events.overdue(this.firstTries ? 'pairingTimedOut' : 'stuck'));
    this.pairingNotice = new Alarm(life, () => events.waitingForPairing(true));
  }

  /** By the clock and not by a timer, since Android runs none while its prompt is up. */
  get isPairingLikely(): boolean {
    if (!this.firstTries) return false;
    const { names, lateAtMs, wentToBackground } = this.firstTries;
    // A refused write has an error code, so a first write that only hangs is more often a phone out of range.
    return wentToBackground ?? (this.life.now() >= lateAtMs && !names.every((name) => name.startsWith('write')));
  }

  timeRoundTrip(ms: number): void {
    this.roundTripMs = Math.min(ms, this.lastTimedMs, TIME_LIMITS.longestRoundTrip);
    this.lastTimedMs = ms;
  }

  /** @param roundTrips the most that it can take */
  async watch<T>(name: string, roundTrips: number, run: () => Promise<T>): Promise<T> {
    const furtherMs = (roundTrips - 1) * Math.max(TIME_LIMITS.furtherRoundTrip, 2 * this.roundTripMs);
    this.begin(name, roundTrips);
    this.usualLimitAtMs = this.life.now() + TIME_LIMITS.operation + furtherMs;
    this.limit.set(this.firstTries ? TIME_LIMITS.pairing : TIME_LIMITS.operation + furtherMs);
    const result = await run().finally(() => this.limit.clear());
    this.proven.add(name);
    this.gotThrough();
    return result;
  }

  /** Call this alone for a subscription, whose end the system does not signal. */
  begin(name: string, roundTrips: number): void {
    const names = [...(this.firstTries?.names ?? []), name].filter((each) => !this.proven.has(each));
    if (names.length === 0) return;
    // Only the end of the latest operation shows that those before it got through, so its time is what counts.
    const usualMs = 2 * roundTrips * this.roundTripMs;
    this.firstTries = { ...this.firstTries, names, lateAtMs: this.life.now() + usualMs + TIME_LIMITS.pairingSuspected };
    this.pairingNotice.set(usualMs + TIME_LIMITS.pairingShown);
  }

  isLatestFirstTry(name: string): boolean {
    return this.firstTries?.names.at(-1) === name;
  }

  /** The system runs operations in order, so all that were begun before have got through too. */
  gotThrough(): void {
    this.firstTries?.names.forEach((name) => this.proven.add(name));
    this.ruleOutPairing();
  }

  ruleOutPairing(): void {
    if (!this.firstTries) return;
    this.firstTries = null;
    this.pairingNotice.clear();
    this.events.waitingForPairing(false);
  }

  /** Android's prompt sends the app to the background. */
  wentToBackground(): void {
    if (this.firstTries) this.firstTries.wentToBackground = true;
  }

  /** Pairing holds up operations and not reports, so a wait during which both have stopped is a failing link. */
  reportsHaveStopped(): void {
    if (!this.firstTries || !this.limit.isSet) return;
    this.ruleOutPairing();
    this.limit.set(Math.max(0, this.usualLimitAtMs - this.life.now()));
  }
}
