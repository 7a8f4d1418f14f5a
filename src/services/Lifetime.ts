import type { Cancel, Clock } from './clock';

/** A clock and a set of clean-ups that all end together, so that nothing outlives the thing that started it. */
export class Lifetime implements Clock {
  private cleanUps: Set<Cancel> | null = new Set();

  constructor(private readonly clock: Clock) {}

  get ended(): boolean {
    return this.cleanUps === null;
  }

  now = () => this.clock.now();

  wallMs = () => this.clock.wallMs();

  after(ms: number, action: () => void): Cancel {
    if (this.ended) return () => {};
    const cancel: Cancel = this.own(
      this.clock.after(ms, () => {
        cancel();
        action();
      }),
    );
    return cancel;
  }

  /** Resolves after the time, or early at the end. */
  pause(ms: number): Promise<void> {
    return new Promise((resolve) => this.after(ms, this.own(resolve)));
  }

  /** Runs a clean-up once: at the end, or earlier if the returned function is called. */
  own(cleanUp: Cancel): Cancel {
    let done = false;
    const once = () => {
      if (done) return;
      done = true;
      this.cleanUps?.delete(once);
      cleanUp();
    };
    if (this.cleanUps) this.cleanUps.add(once);
    else once();
    return once;
  }

  end(): void {
    const { cleanUps } = this;
    this.cleanUps = null;
    cleanUps?.forEach((cleanUp) => cleanUp());
  }
}
