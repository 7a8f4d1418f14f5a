import { CHARACTERISTICS, type Channel } from '../../motor/profile';
import { MessageAssembler, type Assembled } from '../../motor/protocol/framing';
import { Alarm, type Cancel } from '../clock';
import type { LinkError } from '../radio/port';
import { TIME_LIMITS } from '../timeLimits';
import type { Inbox } from './Inbox';
import { RANK } from './OperationQueue';
import type { Transport } from './Transport';

/** Keeps one characteristic notifying, and turns its packets into messages. */
export class Subscription {
  /** How many reports it has carried, whole or damaged. */
  reports = 0;
  packetAtMs = -Infinity;
  /** Whether a packet came straight after it was first turned on. */
  wasAnswered = false;
  /** Ends the wait for the latest subscribing to take effect. */
  stopWaiting: Cancel = () => {};
  private stopMonitor: Cancel | null = null;
  private subscribedAtMs = 0;
  private isRenewal = false;
  private failuresInARow = 0;
  private readonly assembler = new MessageAssembler();
  private readonly fragmentLimit: Alarm;

  /** @param readShortValue resolves once the system has done all that it was handed before */
  constructor(
    private readonly channel: Channel,
    private readonly transport: Transport,
    private readonly inbox: Inbox,
    private readonly readShortValue: () => Promise<void>,
  ) {
    this.fragmentLimit = new Alarm(transport.life, () => this.dropStaleFragment());
    transport.life.own(() => this.stopMonitor?.());
  }

  get isOn(): boolean {
    return this.stopMonitor !== null;
  }

  get isMidMessage(): boolean {
    return this.assembler.bufferedBytes > 0;
  }

  /** Subscribes, again if it has before. @param mayRenew is asked when its turn has come, if it is on already */
  async subscribe(mayRenew = () => true): Promise<void> {
    let settled: Promise<void> | undefined;
    const rank = () => (this.isMidMessage ? null : RANK.readOrSubscribe);
    await this.transport.queue.run(rank, async () => {
      if (!this.isOn || mayRenew()) settled = this.start();
    });
    await settled;
  }

  /** Nothing signals that notifications are on, so the queue is held until a message comes or the time has passed. */
  private async start(): Promise<void> {
    const { channel, transport } = this;
    const { life, gatt, queue, watchdog, isReady } = transport;
    const name = `subscribe ${channel}`;
    // Turning it off first takes a round trip too, and so does the subscription to replies that leads the set-up.
    const roundTrips = this.isOn || !isReady ? 2 : 1;
    this.isRenewal = this.isOn;
    const lastPacketAtMs = this.packetAtMs;
    // One that is on already has had its chance to raise the pairing prompt.
    if (!this.isOn) watchdog.begin(name, roundTrips);
    this.subscribedAtMs = life.now();
    this.stopMonitor?.();
    this.stopMonitor = gatt.monitor(
      CHARACTERISTICS[channel].uuid,
      (packet) => this.receive(packet),
      (error) => this.fail(error),
    );
    if (channel === 'command' && !isReady) return;

    const release = queue.hold(RANK.request);
    await new Promise<void>((resolve) => {
      this.stopWaiting = life.own(resolve);
      life.after(roundTrips * watchdog.roundTripMs + TIME_LIMITS.subscription, this.stopWaiting);
      if (transport.isInBackground) this.stopWaiting();
    });
    if (watchdog.isLatestFirstTry(name)) {
      // An Open handed over behind a subscription that pairing holds up would run late. A moving motor's Stop matters more.
      if (this.packetAtMs > lastPacketAtMs) watchdog.gotThrough();
      else if (transport.isMotorMoving) watchdog.ruleOutPairing();
      else await this.readShortValue();
    }
    release();
  }

  receive(packet: Uint8Array): void {
    const { channel, inbox, assembler } = this;
    const { life, queue, watchdog } = this.transport;
    if (life.ended) return;
    this.packetAtMs = life.now();
    this.failuresInARow = 0;
    const sinceMs = this.packetAtMs - this.subscribedAtMs;
    this.wasAnswered ||= !this.isRenewal && sinceMs < TIME_LIMITS.report + 2 * watchdog.roundTripMs;

    const messages = assembler.push(packet);
    // A message that follows subscribing again may have been sent before that, and shows nothing.
    if (messages.length > 0 && !this.isRenewal) this.stopWaiting();
    // Only then, because a reply frees the queue, which may at once begin the next subscription and its wait.
    this.takeAll(messages);
    inbox.takeStart(channel, assembler);
    if (assembler.isMidMessage && !this.fragmentLimit.isSet) this.fragmentLimit.set(TIME_LIMITS.report);
    if (messages.length > 0) queue.wake();
  }

  private takeAll(messages: Assembled[]): void {
    for (const message of messages) if (this.inbox.take(this.channel, message) !== 'reply') this.reports++;
  }

  /** Any error ends a monitor. Android gives a refused pairing no code, so a second failure in a row is taken for one. */
  private fail(error: LinkError): void {
    const { channel, transport } = this;
    if (transport.life.ended) return;
    this.stopMonitor?.();
    this.stopMonitor = null;
    transport.failed(error, ++this.failuresInARow > 1);
    this.stopWaiting();
    transport.life.after(TIME_LIMITS.firstRetry, () => void this.subscribe(() => false));
    if (channel !== 'command') this.inbox.listener?.lost(channel, null);
  }

  /** Half a message left lying would spoil the next. */
  private dropStaleFragment(): void {
    const { life, queue, watchdog } = this.transport;
    const leftMs = this.packetAtMs + TIME_LIMITS.report + watchdog.roundTripMs - life.now();
    if (leftMs > 0) return this.fragmentLimit.set(Math.ceil(leftMs));
    this.takeAll(this.assembler.abandon('its end never came'));
    queue.wake();
  }
}
