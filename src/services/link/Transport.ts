import { CHARACTERISTICS, type Channel } from '../../motor/profile';
import { DEFAULT_MTU } from '../../motor/protocol/framing';
import type { Lifetime } from '../Lifetime';
import { problemOf, type Gatt, type Problem } from '../radio/port';
import { OperationQueue } from './OperationQueue';
import type { OperationWatchdog } from './OperationWatchdog';

/** One connection's timed radio operations, and the queue in which they take turns. Each gives null if it failed. */
export class Transport {
  readonly queue: OperationQueue;
  mtu = DEFAULT_MTU;
  isNegotiatingMtu = false;
  /** Until the set-up is done, only Stop may be sent. */
  isReady = false;
  isMotorMoving = false;
  isInBackground = false;

  constructor(
    readonly life: Lifetime,
    readonly gatt: Gatt,
    readonly watchdog: OperationWatchdog,
    private readonly end: (problem: Problem) => void,
  ) {
    this.queue = new OperationQueue(life);
  }

  async negotiateMtu(): Promise<void> {
    this.isNegotiatingMtu = true;
    const mtu = await this.perform('mtu', 1, () => this.gatt.negotiateMtu());
    this.isNegotiatingMtu = false;
    this.mtu = Math.max(DEFAULT_MTU, mtu ?? 0);
  }

  /** A long value takes a further round trip for every full response. */
  roundTripsToRead(bytes: number): number {
    return Math.floor(bytes / (this.mtu - 1)) + 1;
  }

  /** @param options.isTimed false where a notification may end the read early, as on iOS */
  read(channel: Channel, roundTrips: number, { isTimed = true }): Promise<Uint8Array | null> {
    return this.perform(`read ${channel}`, roundTrips, () => this.gatt.read(CHARACTERISTICS[channel].uuid), isTimed);
  }

  write(channel: Channel, packet: Uint8Array): Promise<void | null> {
    return this.perform(`write ${channel}`, 1, () => this.gatt.write(CHARACTERISTICS[channel].uuid, packet));
  }

  /** Ends the connection if the error is more than one operation's own, or if trying again would prompt again. */
  failed(error: unknown, mayBeRefusedPairing = false): void {
    const problem = problemOf(error);
    if (problem !== 'failed') this.end(problem);
    else if (mayBeRefusedPairing || (this.watchdog.isPairingLikely && !this.isNegotiatingMtu))
      this.end('pairingUnfinished');
    else this.watchdog.ruleOutPairing();
  }

  private async perform<T>(name: string, roundTrips: number, run: () => Promise<T>, isTimed = true): Promise<T | null> {
    const startMs = this.life.now();
    try {
      const result = await this.watchdog.watch(name, roundTrips, run);
      const taken = result instanceof Uint8Array ? this.roundTripsToRead(result.length) : 1;
      if (isTimed) this.watchdog.timeRoundTrip((this.life.now() - startMs) / taken);
      return this.life.ended ? null : result;
    } catch (error) {
      this.failed(error);
      return null;
    }
  }
}
