import type { Cancel } from '../clock';
import type { Lifetime } from '../Lifetime';

/** Lower goes first; equals take turns. */
export const RANK = {
  /** No packet may come between two packets of a message on Stop's characteristic, not even Stop. */
  restOfCommand: 0,
  stop: 1,
  /** The read that shows a new subscription to have got through. */
  barrier: 2,
  /** Subscribing again after a read, so that no request's reply or report is missed. */
  resubscribe: 3,
  request: 4,
  /** It may be what confirms a Stop. */
  status: 5,
  reading: 6,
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
  private isBusy = false;
  private holds = 0;

  constructor(private readonly life: Lifetime) {}

  /** Adding a job that is there already only wakes the queue. */
  add(job: Job): void {
    this.jobs.add(job);
    this.wake();
  }

  remove(job: Job): void {
    this.jobs.delete(job);
  }

  /** Keeps all but Stop and a barrier waiting behind an operation whose end the system does not signal. */
  hold(): Cancel {
    this.holds++;
    return this.life.own(() => {
      this.holds--;
      this.wake();
    });
  }

  /** Call when a waiting job may have become able to run. */
  wake(): void {
    const job = this.isBusy || this.life.ended ? null : this.next();
    if (!job) return;
    this.isBusy = true;
    const isReading = job.rank() === RANK.reading;
    void job.step().then((finished) => {
      this.isBusy = false;
      // A long read goes to the back after each piece. Requests keep their order.
      const isQueued = finished || isReading ? this.jobs.delete(job) : false;
      if (isQueued && !finished) this.jobs.add(job);
      this.wake();
    });
  }

  private next(): Job | null {
    let best: Job | null = null;
    let bestRank: number = this.holds > 0 ? RANK.barrier + 1 : Infinity;
    for (const job of this.jobs) {
      const rank = job.rank();
      if (rank !== null && rank < bestRank) [best, bestRank] = [job, rank];
    }
    return best;
  }
}
