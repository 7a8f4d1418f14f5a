import { FrameReader } from '../../motor/framing';
import { interpret, type Incoming } from '../../motor/messages';
import { CHARACTERISTICS, type ChannelThatCan } from '../../motor/profile';
import { Alarm, type Cancel } from '../clock';
import { TIME_LIMITS } from '../timeLimits';
import { RANK } from './OperationQueue';
import type { Wire } from './wire';

const CHECK_EVERY_MS = 250;

export interface Subscription {
  /** Asks the motor for this report again. Resolves true once one has been handled, false if none comes. */
  renew(): Promise<boolean>;
}

/**
 * The messages that one characteristic notifies. Reports cannot be read, but subscribing makes the motor send one,
 * so the feed subscribes again whenever one is damaged, left unfinished or overdue.
 */
export class Feed<C extends ChannelThatCan<'notify'>> implements Subscription {
  private readonly reader: FrameReader<Incoming[C]>;
  private readonly check: Alarm;
  /** Command only carries replies: it has no report to ask for. */
  private readonly reports: boolean;
  private stopMonitor: Cancel | null = null;
  private queued = false;
  /** How long a silence to allow before subscribing again; null while nothing is missing. */
  private patienceMs: number | null = null;
  private retries = 0;
  private activeAtMs = 0;
  private askedAtMs = 0;
  private askers: ((answered: boolean) => void)[] = [];

  constructor(
    private readonly wire: Wire,
    private readonly channel: C,
    private readonly onMessage: (message: Incoming[C]) => void,
    private readonly onDamage: () => void = () => {},
  ) {
    this.reports = channel !== 'command';
    this.reader = new FrameReader((json) => interpret(channel, json));
    this.check = new Alarm(wire.life, () => this.review());
    wire.life.own(() => this.answer(false));
    this.enqueue();
  }

  renew(): Promise<boolean> {
    if (this.wire.life.ended) return Promise.resolve(false);
    return new Promise((resolve) => {
      if (this.askers.push(resolve) === 1) this.askedAtMs = this.wire.life.now();
      // A report on its way in is as fresh as a new one, and subscribing again would cut it off.
      if (this.reader.bufferedBytes === 0) this.enqueue();
      this.watch();
    });
  }

  private enqueue(): void {
    if (this.queued) return;
    this.queued = true;
    this.wire.queue.add({
      rank: () => RANK.reading,
      step: async () => {
        this.queued = false;
        if (!this.stopMonitor || this.patienceMs !== null || this.askers.length > 0) this.subscribe();
        return true;
      },
    });
  }

  private subscribe(): void {
    const { wire } = this;
    this.stopMonitor?.();
    this.dropFragment();

    // The first packet is the only sign that the system has finished subscribing.
    const subscribed = this.reports ? wire.queue.hold(TIME_LIMITS.report) : () => {};
    const stop = wire.gatt.monitor(
      CHARACTERISTICS[this.channel].uuid,
      (packet) => {
        this.receive(packet);
        subscribed();
      },
      (error) => {
        wire.failed(error);
        this.dropFragment();
        this.onDamage();
        this.patienceMs = TIME_LIMITS.report;
        this.watch();
        subscribed();
      },
    );
    this.stopMonitor = wire.life.own(stop);
    this.activeAtMs = this.askedAtMs = wire.life.now();
    this.patienceMs = this.reports ? TIME_LIMITS.answer : null;
    this.watch();
  }

  private receive(packet: Uint8Array): void {
    if (this.wire.life.ended) return;
    this.activeAtMs = this.wire.life.now();
    let missing = this.patienceMs !== null;
    for (const frame of this.reader.push(packet)) {
      missing = frame.kind === 'damaged';
      if (frame.kind === 'damaged') this.damaged();
      else {
        this.wire.log.received(this.channel, frame.text);
        this.retries = 0;
        this.onMessage(frame.message);
        this.answer(true);
      }
    }
    this.patienceMs = (this.reports && missing) || this.reader.bufferedBytes > 0 ? TIME_LIMITS.report : null;
    this.watch();
  }

  private watch(): void {
    if (!this.check.isSet && (this.patienceMs !== null || this.askers.length > 0)) this.check.set(CHECK_EVERY_MS);
  }

  private review(): void {
    if (!this.queued) {
      const now = this.wire.life.now();
      const [silentMs, waitedMs] = [now - this.activeAtMs, now - this.askedAtMs];
      const limitMs = silentMs < TIME_LIMITS.report ? TIME_LIMITS.longAnswer : TIME_LIMITS.answer;
      if (waitedMs >= limitMs) this.answer(false);

      const pauseMs = Math.min((this.patienceMs ?? 0) * 2 ** this.retries, TIME_LIMITS.longestRetryPause);
      if (this.patienceMs !== null && silentMs >= pauseMs) this.repair();
    }
    this.watch();
  }

  private repair(): void {
    if (this.reports || this.reader.bufferedBytes === 0) {
      this.retries++;
      this.enqueue();
    } else {
      // Half a reply cannot be asked for again, and left lying it would spoil the next.
      this.patienceMs = null;
      this.dropFragment();
    }
  }

  private dropFragment(): void {
    if (this.reader.bufferedBytes === 0) return;
    this.reader.reset();
    this.damaged();
  }

  private damaged(): void {
    this.wire.log.damaged(this.channel, '', 'not a whole message');
    this.onDamage();
  }

  private answer(answered: boolean): void {
    const { askers } = this;
    this.askers = [];
    askers.forEach((resolve) => resolve(answered));
  }
}
