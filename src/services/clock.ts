export type Cancel = () => void;

export interface Clock {
  /** Milliseconds that never run backwards and go on counting while the phone sleeps. */
  now(): number;
  /** The date, in epoch milliseconds. */
  wallMs(): number;
  after(ms: number, action: () => void): Cancel;
}

export function createSystemClock(): Clock {
  // performance.now() can stand still in deep sleep, which would let a command outlive its time limit.
  let lastWallMs = Date.now();
  let elapsedMs = 0;
  return {
    now() {
      const wallMs = Date.now();
      elapsedMs += Math.max(0, wallMs - lastWallMs);
      lastWallMs = wallMs;
      return elapsedMs;
    },
    wallMs: () => Date.now(),
    after(ms, action) {
      const timer = setTimeout(action, ms);
      return () => clearTimeout(timer);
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
