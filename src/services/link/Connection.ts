import { CHARACTERISTICS, type Ability, type Channel, type ReadingChannel } from '../../motor/profile';
import type { Abilities } from '../../motor/protocol/identity';
import type { Request } from '../../motor/protocol/requests';
import { ChannelReader } from './ChannelReader';
import type { Delivery } from './delivery';
import { Inbox, type Listener } from './Inbox';
import type { LinkLog } from './LinkLog';
import { RANK } from './OperationQueue';
import { Outbox, STOP_CHANNEL, type WriteOptions } from './Outbox';
import { Subscription } from './Subscription';
import type { Transport } from './Transport';

/** The channels on which the motor sends reports unasked. */
export const NOTIFIED: readonly ReadingChannel[] = ['status', 'environment', 'faults'];

/** A list of faults is the shortest value to read until it is longer than a schedule. */
const SCHEDULE_BYTES = 60;

/** A link that is up to a checked motor: what can be written, read and subscribed to until it ends. */
export class Connection {
  private readonly outbox: Outbox;
  private readonly inbox: Inbox;
  private readonly subscriptions = {} as Record<Channel, Subscription>;
  private readonly readers = {} as Record<ReadingChannel, ChannelReader>;

  constructor(
    readonly transport: Transport,
    private readonly abilities: Abilities,
    private readonly log: LinkLog,
  ) {
    this.outbox = new Outbox(transport, log, this.can(STOP_CHANNEL, 'notify') ? 'promised' : 'none');
    this.inbox = new Inbox(transport.life, log, (reply) => this.outbox.receive(reply));
    for (const channel of Object.keys(CHARACTERISTICS) as Channel[]) {
      const subscription = new Subscription(channel, transport, this.inbox, () => this.readShortValue());
      this.subscriptions[channel] = subscription;
      if (channel !== 'command')
        this.readers[channel] = new ChannelReader(channel, transport, this.inbox, subscription);
    }
  }

  get roundTripMs(): number {
    return this.transport.watchdog.roundTripMs;
  }

  get lastNotifiedAtMs(): number {
    return Math.max(...Object.values(this.subscriptions).map(({ packetAtMs }) => packetAtMs));
  }

  /** All three must have been answered, since one report just after subscribing may be chance. */
  get answersSubscriptions(): boolean {
    return NOTIFIED.every((channel) => this.subscriptions[channel].wasAnswered);
  }

  can(channel: Channel, ability: Ability): boolean {
    return this.abilities[channel]?.includes(ability) ?? false;
  }

  isMidMessage(channel: Channel): boolean {
    return this.subscriptions[channel].isMidMessage;
  }

  /** What Open and Close need. Stop can go between any two of its steps. */
  async setUp({ negotiatesMtu }: { negotiatesMtu: boolean }): Promise<void> {
    const { transport } = this;
    const negotiate = () => transport.negotiateMtu();
    if (negotiatesMtu) await transport.queue.run(() => RANK.readOrSubscribe, negotiate);
    this.log.negotiated(transport.mtu);
    // A read goes first, because Android gives a refused pairing an error code only on a read or a write.
    await this.readers.faults.readStart();
    await this.subscribe('command');
    await this.subscribe('status');
    transport.isReady = true;
    transport.queue.wake();
  }

  listen(listener: Listener | null): void {
    this.inbox.listener = listener;
  }

  write(makeRequest: () => Request, options: WriteOptions): Delivery {
    return this.outbox.send(makeRequest, options);
  }

  /** What it yields goes to the listener. */
  read(channel: ReadingChannel, mayGo: () => boolean): Promise<void> {
    return this.readers[channel].read(mayGo);
  }

  roundTripsToRead(channel: ReadingChannel): number {
    return this.readers[channel].roundTrips;
  }

  /** Replies are taken from every channel, so one that cannot notify is passed over. */
  async subscribe(channel: Channel, mayRenew?: () => boolean): Promise<void> {
    if (this.can(channel, 'notify')) await this.subscriptions[channel].subscribe(mayRenew);
  }

  /** For good. Requests still go. */
  stopReading(): void {
    this.transport.queue.hold(RANK.readOrSubscribe);
  }

  setMoving(isMoving: boolean): void {
    this.transport.isMotorMoving = isMoving;
  }

  reportsHaveStopped(): void {
    this.transport.watchdog.reportsHaveStopped();
  }

  /** Android runs no timers in the background, so a wait for one would never end. */
  setInBackground(isInBackground: boolean): void {
    this.transport.isInBackground = isInBackground;
    if (isInBackground) Object.values(this.subscriptions).forEach(({ stopWaiting }) => stopWaiting());
  }

  private readShortValue(): Promise<void> {
    const { faults, schedule } = this.readers;
    return ((faults.longestPieceBytes ?? 0) < SCHEDULE_BYTES ? faults : schedule).readStart();
  }
}
