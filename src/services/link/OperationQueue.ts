import type { Cancel } from '../clock';
import type { Lifetime } from '../Lifetime';

/** Lower goes first; equals go in the order in which they came. */
export const RANK = {
  /** No packet may come between two packets of a message on Stop's characteristic, not even Stop. */
  restOfCommand: 0,
  stop: 1,
  /** The read that shows a new subscription to have got through. */
  barrier: 2,
  request: 3,
  readOrSubscribe: 4,
} as const;

export interface Job {
  /** Asked anew before every operation. Null while the job may not run. */
  rank(): number | null;
  /** Does one radio operation, and resolves true if that was the job's last. Never rejects. */
  step(): Promise<boolean>;
}

/**
 * Keeps one operation in flight. The system's own queue cannot be overtaken, so whatever waits must wait here,
 * where Stop can pass it and cancel it.
 */
export class OperationQueue {
  private readonly jobs = new Set<Job>();
  private readonly holds = new Set<{ fromRank: number }>();
  private isBusy = false;

  constructor(private readonly life: Lifetime) {}

  add(job: Job): void {
    this.jobs.add(job);
    this.wake();
  }

  remove(job: Job): void {
    this.jobs.delete(job);
  }

  /** Does one operation in its turn. Resolves null if the connection ends first. */
  run<T>(rank: Job['rank'], operation: () => Promise<T>): Promise<T | null> {
    return new Promise((resolve) => {
      const finish = this.life.own(() => resolve(null));
      const step = async () => {
        resolve(await operation());
        finish();
        return true;
      };
      this.add({ rank, step });
    });
  }

  /** Keeps this rank and all after it waiting, until the returned function is called. */
  hold(fromRank: number): Cancel {
    const hold = { fromRank };
    this.holds.add(hold);
    return () => {
      this.holds.delete(hold);
      this.wake();
    };
  }

  /** Call when a waiting job may have become able to run. */
  wake(): void {
    const job = this.isBusy || this.life.ended ? null : this.next();
    if (!job) return;
    this.isBusy = true;
    void job.step().then((isFinished) => {
      this.isBusy = false;
      if (isFinished) this.jobs.delete(job);
      this.wake();
    });
  }

  private next(): Job | null {
    let best: Job | null = null;
    let bestRank = Math.min(...[...this.holds].map(({ fromRank }) => fromRank));
    for (const job of this.jobs) {
      const rank = job.rank();
      if (rank !== null && rank < bestRank) [best, bestRank] = [job, rank];
    }
    return best;
  }
}
