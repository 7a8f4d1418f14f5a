import type { Clock } from '../clock';
import { TIME_LIMITS } from '../timeLimits';

/** Android allows five starts in 30 s. */
export const STARTS_ALLOWED = 5;

/** Counts scan starts, to wait out Android's limit instead of running into it. */
export class ScanRateLimiter {
  private startsMs: number[] = [];

  constructor(private readonly clock: Clock) {}

  count(): void {
    this.startsMs = [...this.startsMs, this.clock.now()].slice(-STARTS_ALLOWED);
  }

  /** How long until a start would be among at most this many in the window. */
  waitMs(allowed: number): number {
    return Math.max(0, (this.startsMs.at(-allowed) ?? -Infinity) + TIME_LIMITS.scanRateWindow - this.clock.now());
  }
}
