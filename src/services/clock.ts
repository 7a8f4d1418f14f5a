export type Cancel = () => void;

export interface Clock {
  /** Milliseconds that ignore changes to the phone's date, and go on counting while it sleeps. */
  now(): number;
  /** The date, in epoch milliseconds. */
  wallMs(): number;
  after(ms: number, action: () => void): Cancel;
  /** A phone sleeps only while the app is in the background. */
  setForeground?(isForeground: boolean): void;
}

/** Less than this between the two clocks is their rounding. */
const SHORTEST_SLEEP_MS = 50;

/**
 * Counts with performance.now(), because the date can be changed at any time. That count can stand still in deep sleep,
 * which would let a command outlive its time limit. So in the background, whatever the date gains on it is added.
 */
export function createSystemClock(): Clock {
  const leadMs = () => Date.now() - performance.now();
  let sleptMs = 0;
  let backgroundLeadMs: number | null = null;

  function now(): number {
    if (backgroundLeadMs !== null) {
      const gainedMs = leadMs() - backgroundLeadMs;
      if (Math.abs(gainedMs) >= SHORTEST_SLEEP_MS) {
        sleptMs += Math.max(0, gainedMs);
        backgroundLeadMs += gainedMs;
      }
    }
    return Math.round(performance.now() + sleptMs);
  }
  return {
    now,
    wallMs: () => Date.now(),
    after(ms, action) {
      const timer = setTimeout(action, ms);
      return () => clearTimeout(timer);
    },
    setForeground(isForeground) {
      now();
      backgroundLeadMs = isForeground ? null : leadMs();
    },
  };
}

/** One timer that can be set again and again. */
export class Alarm {
  private cancel: Cancel | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly action: () => void,
  ) {}

  get isSet(): boolean {
    return this.cancel !== null;
  }

  set(ms: number): void {
    this.clear();
    this.cancel = this.clock.after(ms, () => {
      this.cancel = null;
      this.action();
    });
  }

  clear(): void {
    this.cancel?.();
    this.cancel = null;
  }
}
