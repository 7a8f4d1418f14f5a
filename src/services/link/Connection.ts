import { DEFAULT_MTU } from '../../motor/framing';
import type { Lifetime } from '../Lifetime';
import { problemOf, type Gatt, type Problem } from '../radio/port';
import { TIME_LIMITS } from '../timeLimits';
import { Feed } from './Feed';
import type { LinkLog } from './LinkLog';
import { OperationQueue, RANK } from './OperationQueue';
import { Outbox } from './Outbox';
import type { Wire } from './wire';

interface Events {
  ready(): void;
  end(problem: Problem): void;
}

/** A link that is up to a checked motor. Stop can go from the first moment; the rest is set up behind it. */
export class Connection implements Wire {
  readonly queue: OperationQueue;
  readonly outbox: Outbox;
  mtu = DEFAULT_MTU;
  ready = false;

  constructor(
    readonly gatt: Gatt,
    readonly life: Lifetime,
    readonly log: LinkLog,
    private readonly events: Events,
  ) {
    // Whichever operation first needs pairing waits for a person to answer the system's prompt.
    const pairedByMs = life.now() + TIME_LIMITS.pairing;
    this.queue = new OperationQueue(
      life,
      () => Math.max(TIME_LIMITS.operation, this.ready ? 0 : pairedByMs - life.now()),
      (job) => events.end(this.ready || job.limitMs ? 'stuck' : 'pairingTimedOut'),
    );
    this.outbox = new Outbox(this);
    this.queue.add({ rank: () => RANK.reading, step: () => this.negotiateMtu(), limitMs: TIME_LIMITS.operation });
    new Feed(
      this,
      'command',
      (reply) => this.outbox.receive(reply),
      () => this.outbox.receiveDamage(),
    );
  }

  settledRead(): void {
    if (this.ready || this.life.ended) return;
    this.ready = true;
    this.events.ready();
  }

  failed(error: unknown): void {
    const problem = problemOf(error);
    if (problem !== 'failed') this.events.end(problem);
  }

  private async negotiateMtu(): Promise<boolean> {
    try {
      this.mtu = Math.max(DEFAULT_MTU, await this.gatt.negotiateMtu());
    } catch (error) {
      this.failed(error);
    }
    if (!this.life.ended) this.log.negotiated(this.mtu);
    return true;
  }
}
