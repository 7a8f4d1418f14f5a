import { Alarm, type Cancel } from '../clock';
import type { Lifetime } from '../Lifetime';

/** Lower goes first; equals go in the order they came. */
export const RANK = {
  /** No packet may come between two packets of a message on the same characteristic, not even Stop. */
  restOfCommand: 0,
  stop: 1,
  request: 2,
  reading: 3,
} as const;

export interface Job {
  /** Asked anew before every operation. Null while the job may not run. */
  rank(): number | null;
  /** Does one radio operation, and resolves true if that was the job's last. Never rejects. */
  step(): Promise<boolean>;
  /** For an operation whose time limit is not the usual one. */
  limitMs?: number;
}

/**
 * Keeps one operation in flight. The system's own queue cannot be overtaken, so whatever waits must wait here,
 * where Stop can pass it and cancel it.
 */
export class OperationQueue {
  private jobs: Job[] = [];
  private inFlight: Job | null = null;
  private held = false;
  private readonly watchdog: Alarm;

  constructor(
    private readonly life: Lifetime,
    private readonly usualLimitMs: () => number,
    onStuck: (job: Job) => void,
  ) {
    this.watchdog = new Alarm(life, () => this.inFlight && onStuck(this.inFlight));
  }

  add(job: Job): void {
    this.jobs.push(job);
    this.wake();
  }

  remove(job: Job): void {
    this.jobs = this.jobs.filter((each) => each !== job);
  }

  /**
   * Keeps all but Stop waiting behind an operation whose end the system does not signal.
   * @returns ends the hold early
   */
  hold(atMostMs: number): Cancel {
    this.held = true;
    const release = this.life.own(() => {
      cancelTimer();
      this.held = false;
      this.wake();
    });
    const cancelTimer = this.life.after(atMostMs, release);
    return release;
  }

  /** Call when a waiting job may have become able to run. */
  wake(): void {
    const job = this.inFlight || this.life.ended ? null : this.next();
    if (!job) return;
    this.inFlight = job;
    this.watchdog.set(job.limitMs ?? this.usualLimitMs());
    void job.step().then((finished) => {
      this.watchdog.clear();
      this.inFlight = null;
      if (finished) this.remove(job);
      this.wake();
    });
  }

  private next(): Job | null {
    let best: Job | null = null;
    let bestRank: number = this.held ? RANK.request : Infinity;
    for (const job of this.jobs) {
      const rank = job.rank();
      if (rank !== null && rank < bestRank) [best, bestRank] = [job, rank];
    }
    return best;
  }
}
