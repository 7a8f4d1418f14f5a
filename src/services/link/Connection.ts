import { CHARACTERISTICS, type Ability, type Channel, type ReadingChannel } from '../../motor/profile';
import { DEFAULT_MTU } from '../../motor/protocol/framing';
import type { Abilities } from '../../motor/protocol/identity';
import type { Cancel } from '../clock';
import type { Lifetime } from '../Lifetime';
import { problemOf, type Gatt, type LinkError, type Problem } from '../radio/port';
import { ChannelReader, type ReadKind } from './ChannelReader';
import { Inbox } from './Inbox';
import type { LinkLog } from './LinkLog';
import { OperationQueue, RANK } from './OperationQueue';
import type { Operation, OperationWatchdog } from './OperationWatchdog';
import { Outbox } from './Outbox';
import { Subscription } from './Subscription';

export interface ConnectionParts {
  gatt: Gatt;
  abilities: Abilities;
  life: Lifetime;
  watchdog: OperationWatchdog;
  log: LinkLog;
  isReady(): boolean;
  end(problem: Problem): void;
}

/** A link that is up to a checked motor: its queue, and the timed operations that the queue's jobs are made of. */
export class Connection {
  readonly life: Lifetime;
  readonly watchdog: OperationWatchdog;
  readonly log: LinkLog;
  readonly queue: OperationQueue;
  readonly outbox: Outbox;
  readonly inbox: Inbox;
  mtu = DEFAULT_MTU;
  isMoving = false;
  isNegotiatingMtu = false;
  private readonly readers = new Map<Channel, ChannelReader>();
  private readonly subscriptions = new Map<Channel, Subscription>();

  constructor(private readonly parts: ConnectionParts) {
    ({ life: this.life, watchdog: this.watchdog, log: this.log } = parts);
    this.queue = new OperationQueue(this.life);
    this.outbox = new Outbox(this);
    this.inbox = new Inbox(this);
    this.log.negotiated(this.mtu);
  }

  get isReady(): boolean {
    return this.parts.isReady();
  }

  can(channel: Channel, ability: Ability): boolean {
    return this.parts.abilities[channel]?.includes(ability) ?? false;
  }

  negotiateMtu(): void {
    const step = async () => {
      this.isNegotiatingMtu = true;
      const mtu = await this.perform({ key: 'mtu', roundTrips: 1, run: () => this.parts.gatt.negotiateMtu() });
      this.isNegotiatingMtu = false;
      if (mtu !== null) this.log.negotiated((this.mtu = Math.max(DEFAULT_MTU, mtu)));
      return true;
    };
    this.queue.add({ rank: () => RANK.reading, step });
  }

  requestRead(channel: ReadingChannel, kind: ReadKind): Promise<boolean> {
    const reader = this.readers.get(channel) ?? new ChannelReader(this, channel);
    this.readers.set(channel, reader);
    return reader.request(kind);
  }

  renewSubscription(channel: Channel) {
    const subscription = this.subscriptions.get(channel) ?? new Subscription(this, channel);
    this.subscriptions.set(channel, subscription);
    return subscription.renew();
  }

  subscriptionTo(channel: Channel): Subscription | undefined {
    return this.subscriptions.get(channel);
  }

  isReading(channel: Channel): boolean {
    return this.readers.get(channel)?.isUnderWay ?? false;
  }

  outdateRead(channel: Channel): void {
    this.readers.get(channel)?.outdate();
  }

  /**
   * Waits until the system has finished what it was handed, by reading the shortest value. A new subscription may be
   * held up by pairing, and an Open handed over behind it would run late. A moving motor's Stop matters more.
   */
  async barrier(): Promise<void> {
    if (this.isMoving) this.watchdog.endExposure();
    else await this.requestRead('schedule', 'barrier');
  }

  /** A long value takes a further round trip for every full response. */
  roundTripsToRead(bytes: number): number {
    return Math.floor(bytes / (this.mtu - 1)) + 1;
  }

  /** Null if it failed. */
  read(channel: Channel, roundTrips: number): Promise<Uint8Array | null> {
    const run = () => this.parts.gatt.read(CHARACTERISTICS[channel].uuid);
    return this.perform({
      key: `read ${channel}`,
      roundTrips,
      run,
      took: ({ length }) => this.roundTripsToRead(length),
    });
  }

  async write(channel: Channel, packet: Uint8Array): Promise<boolean> {
    const run = () => this.parts.gatt.write(CHARACTERISTICS[channel].uuid, packet);
    return (await this.perform({ key: `write ${channel}`, roundTrips: 1, run, took: () => 1 })) !== null;
  }

  monitor(channel: Channel, onPacket: (packet: Uint8Array) => void, onError: (error: LinkError) => void): Cancel {
    return this.parts.gatt.monitor(
      CHARACTERISTICS[channel].uuid,
      (packet) => this.life.ended || onPacket(packet),
      (error) => this.life.ended || onError(error),
    );
  }

  /** Ends the connection if the error is more than one operation's own, or if trying again would prompt again. */
  failed(error: unknown, { wasRefused = false } = {}): void {
    const problem = problemOf(error);
    const mayHaveBeenRefused = wasRefused || (this.watchdog.isPairingLikely && !this.isNegotiatingMtu);
    if (problem !== 'failed') this.parts.end(problem);
    else if (mayHaveBeenRefused) this.parts.end('pairingUnfinished');
    else this.watchdog.endExposure();
  }

  private async perform<T>(operation: Operation<T>): Promise<T | null> {
    try {
      const result = await this.watchdog.watch(operation);
      return this.life.ended ? null : result;
    } catch (error) {
      this.failed(error);
      return null;
    }
  }
}
