import type { Channel } from '../../motor/profile';
import { MessageAssembler } from '../../motor/protocol/framing';
import { Alarm, type Cancel } from '../clock';
import type { LinkError } from '../radio/port';
import { TIME_LIMITS } from '../timeLimits';
import type { Connection } from './Connection';
import { RANK, type Job } from './OperationQueue';

/**
 * answered: something was notified as soon as it was subscribed. silent: nothing was. failed: the system refused.
 * alive: something was notified while it waited its turn, so subscribing again would only have cut that off.
 */
export type Renewal = 'answered' | 'silent' | 'failed' | 'alive';

type SubscriptionState =
  /** suspended: off for the length of a read. */
  | { kind: 'off' | 'suspended' | 'resuming' }
  | { kind: 'settling'; stop: Cancel; settle(renewal: Renewal): void }
  | { kind: 'on'; stop: Cancel };

/** Round trips vary, and the first packet may come just after the last of them. */
const SETTLING_MARGIN = 1.25;

/** Keeps one characteristic notifying, and turns its packets into messages. */
export class Subscription implements Job {
  private state: SubscriptionState = { kind: 'off' };
  private readonly assembler = new MessageAssembler();
  private readonly fragmentLimit: Alarm;
  private readonly waiters: ((renewal: Renewal) => void)[] = [];
  private packets = 0;
  /** Messages of the kind that this channel is subscribed for. A reply on Status is none. */
  private reports = 0;
  private reportsWhenAsked = 0;
  private packetAtMs = 0;
  private failures = 0;

  constructor(
    private readonly connection: Connection,
    private readonly channel: Channel,
  ) {
    this.fragmentLimit = new Alarm(connection.life, () => this.checkFragment());
    connection.life.own(() => {
      this.stop('off', 'failed');
      this.waiters.splice(0).forEach((resolve) => resolve('failed'));
    });
  }

  get isMidMessage(): boolean {
    return this.assembler.bufferedBytes > 0;
  }

  /** Turning it off now would cut off a message or lose a reply. */
  get mustStayOn(): boolean {
    return this.isMidMessage || this.connection.outbox.awaitsReplyOn(this.channel);
  }

  /** Subscribes, again if need be. Renewals that are waiting merge into one. */
  renew(): Promise<Renewal> {
    return new Promise((resolve) => {
      this.waiters.push(resolve);
      this.reportsWhenAsked = this.reports;
      this.connection.queue.add(this);
    });
  }

  suspend(): void {
    if (this.state.kind !== 'off') this.stop('suspended', 'silent');
  }

  resume(): void {
    if (this.state.kind !== 'suspended') return;
    this.state = { kind: 'resuming' };
    void this.renew();
  }

  rank(): number | null {
    const { connection, channel, state } = this;
    if (this.waiters.length === 0 || connection.isReading(channel)) return null;
    if (state.kind === 'resuming') return RANK.resubscribe;
    if (state.kind === 'on' && connection.outbox.awaitsReplyOn(channel)) return null;
    return channel === 'status' && connection.isReady ? RANK.status : RANK.reading;
  }

  async step(): Promise<boolean> {
    const waiters = this.waiters.splice(0);
    const resolve = (renewal: Renewal) => waiters.forEach((each) => each(renewal));
    if (this.state.kind === 'on' && (this.isMidMessage || this.reports > this.reportsWhenAsked)) resolve('alive');
    else this.subscribe(resolve);
    // It stays queued, since it has no rank while nobody is waiting.
    return false;
  }

  private subscribe(resolve: (renewal: Renewal) => void): void {
    const { connection, channel } = this;
    const { life, queue, watchdog } = connection;
    // Turning it off first is one more, and so is the replies' subscription just ahead of it while setting up.
    const roundTrips = 'stop' in this.state || !connection.isReady ? 2 : 1;
    this.stop('off', 'silent');
    const key = `subscribe ${channel}`;
    watchdog.begin(key, roundTrips);
    const stop = connection.monitor(
      channel,
      (packet) => this.receive(packet),
      (error) => this.fail(error),
    );

    // Replies have no first packet to wait for. While setting up, Status is subscribed next and vouches for both.
    if (channel === 'command' && !connection.isReady) {
      this.state = { kind: 'on', stop };
      return resolve('silent');
    }
    const release = queue.hold();
    const packetsBefore = this.packets;
    const settling = {
      kind: 'settling' as const,
      stop,
      settle: (renewal: Renewal) => {
        cancelWait();
        if (this.state === settling) this.state = { kind: 'on', stop };
        if (this.packets > packetsBefore && watchdog.isWaitingOnlyFor(key)) watchdog.gotThrough();
        resolve(renewal);
        release();
      },
    };
    this.state = settling;
    const cancelWait = life.after(
      SETTLING_MARGIN * roundTrips * watchdog.roundTripMs + TIME_LIMITS.subscription,
      async () => {
        if (this.packets === packetsBefore && watchdog.isWaitingOnlyFor(key)) await connection.barrier();
        if (this.state === settling) settling.settle(this.isMidMessage ? 'answered' : 'silent');
      },
    );
  }

  private stop(kind: 'off' | 'suspended', renewal: Renewal): void {
    const { state } = this;
    this.state = { kind };
    this.dropFragment();
    if ('stop' in state) state.stop();
    if (state.kind === 'settling') state.settle(renewal);
  }

  private receive(packet: Uint8Array): void {
    const { connection, channel, assembler } = this;
    this.packets++;
    this.packetAtMs = connection.life.now();
    this.failures = 0;
    connection.outdateRead(channel);

    const messages = assembler.push(packet);
    const reports = messages.filter((message) => connection.inbox.take(channel, message) || channel === 'command');
    this.reports += reports.length;
    connection.inbox.takePartial(channel, assembler);
    if (assembler.isMidMessage && !this.fragmentLimit.isSet) this.fragmentLimit.set(TIME_LIMITS.report);
    // Only now, so that the next operation is chosen knowing whether the motor is moving.
    if (reports.length > 0 && this.state.kind === 'settling') this.state.settle('answered');
    if (messages.length > 0) connection.queue.wake();
  }

  /** Any error ends a monitor. Android gives a refused pairing no code, so a second failure in a row is taken for one. */
  private fail(error: LinkError): void {
    const { connection } = this;
    connection.failed(error, { wasRefused: ++this.failures > 1 });
    this.stop('off', 'failed');
    connection.outbox.receiveDamage(this.channel);
    connection.inbox.interrupted(this.channel);
    connection.life.after(TIME_LIMITS.report, () => this.state.kind === 'off' && void this.renew());
  }

  /** Half a message left lying would spoil the next. */
  private checkFragment(): void {
    const limitMs = TIME_LIMITS.report + this.connection.watchdog.roundTripMs;
    const leftMs = this.packetAtMs + limitMs - this.connection.life.now();
    if (leftMs > 0) this.fragmentLimit.set(Math.ceil(leftMs));
    else this.dropFragment();
    this.connection.queue.wake();
  }

  private dropFragment(): void {
    const { connection, channel } = this;
    const damaged = this.assembler.abandon('its end never came');
    if (!connection.life.ended) damaged.forEach((each) => connection.inbox.take(channel, each));
  }
}
