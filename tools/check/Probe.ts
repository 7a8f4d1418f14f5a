import { CHARACTERISTICS, MOTOR_SERVICE_UUID, type Ability, type Channel } from '../../src/motor/profile';
import { abilitiesOf } from '../../src/motor/protocol/identity';
import type { Cancel, Clock } from '../../src/services/clock';
import type { Gatt } from '../../src/services/radio/port';
import type { NoblePort } from '../bluetooth/NoblePort';
import { MessageJoiner } from './MessageJoiner';
import { isReply, statusOf, type Json, type Received, type Sent, type Status, type Traffic } from './traffic';
import { CheckEnded, explain, limited, NeedsPairing, Rejected, Stuck, WAIT_MS } from './waiting';

const LONGEST_PACKET_BYTES = 512;
const LONGEST_MESSAGE_BYTES = 16 * 1024;
/** A wait looks at its condition when a message comes, and at least this often. */
const LOOK_EVERY_MS = 1_000;

export const NOTIFYING_CHANNELS = ['command', 'status', 'environment', 'faults'] as const;

/** A connection to the motor under check, which keeps every message in both directions. */
export class Probe {
  readonly traffic: Traffic[] = [];
  readonly sent: Sent[] = [];
  readonly received: Received[] = [];
  readonly statuses: Status[] = [];
  abilities = abilitiesOf([]);
  mtu = 23;
  /** Called throughout every wait. It throws to end the check. */
  guard: (() => void) | null = null;
  /** The channels that have shown that they answer a subscription with a report. */
  readonly reportsOnSubscription = new Set<Channel>();
  private gatt: Gatt | null = null;
  private subscriptionError: Error | null = null;
  private wake: (() => void) | null = null;
  private readonly latestReports = new Map<string, Received>();
  private readonly subscriptions = new Map<Channel, { joiner: MessageJoiner; cancel: Cancel }>();
  /** Each operation that has worked once, and so will raise no pairing prompt. */
  private readonly proven = new Set<string>();

  /** @param signal ends any wait, and refuses new operations. A message that has begun is still sent to its end. */
  constructor(
    private readonly port: NoblePort,
    readonly clock: Clock,
    private readonly id: string,
    public signal: AbortSignal | null,
  ) {
    signal?.addEventListener('abort', () => this.wake?.());
  }

  get isConnected(): boolean {
    return this.gatt !== null;
  }

  /** Ends any earlier connection first. */
  async connect(wantedMtu?: number): Promise<void> {
    await this.disconnect();
    const onDrop = () => {
      if (this.gatt === gatt) this.gatt = null;
      this.wake?.();
    };
    const gatt = this.port.device(this.id, MOTOR_SERVICE_UUID, onDrop, wantedMtu);
    this.gatt = gatt;
    this.subscriptionError = null;
    this.subscriptions.clear();
    try {
      await this.operate('connecting', () => gatt.connect(WAIT_MS.connect), this.signal, WAIT_MS.pairing);
      this.abilities = abilitiesOf(await this.operate('discovery', () => gatt.discover()));
      this.mtu = await this.operate('the MTU exchange', () => gatt.negotiateMtu());
    } catch (error) {
      await this.disconnect();
      throw error;
    }
  }

  async disconnect(): Promise<void> {
    const { gatt, clock } = this;
    this.gatt = null;
    if (gatt) await limited(gatt.close(), 'disconnecting', { clock, limitMs: WAIT_MS.operation }).catch(() => {});
  }

  can(channel: Channel, ability: Ability): boolean {
    return this.abilities[channel]?.includes(ability) ?? false;
  }

  /** Does nothing if the characteristic cannot notify. */
  subscribe(channel: Channel): void {
    if (!this.can(channel, 'notify')) return;
    const joiner = new MessageJoiner(channel, (message) => this.keep(message));
    // Subscribing again can fall in the middle of a report, whose remainder is no fault of the motor's.
    let awaitsStart = this.subscriptions.has(channel);
    const onPacket = (packet: Uint8Array) => {
      awaitsStart &&= !/^\s*(\{|\[\s*[{\]])/.test(Buffer.from(packet).toString());
      if (!awaitsStart) joiner.push(packet, this.clock.now());
    };
    const cancel = this.usableGatt().monitor(CHARACTERISTICS[channel].uuid, onPacket, (error) => {
      this.subscriptionError ??= explain(error, `subscribing to ${channel}`);
      this.wake?.();
    });
    this.subscriptions.set(channel, { joiner, cancel });
  }

  /** @returns whether that brought a report */
  async subscribeAgain(channel: Channel): Promise<boolean> {
    const seen = this.watch();
    await this.unsubscribe(channel);
    this.subscribe(channel);
    return this.until(() => seen.reports(channel).length > 0);
  }

  /** Asks for a fresh report, by subscribing again or else by a read. @returns whether one came */
  async refresh(channel: 'status' | 'environment' | 'faults'): Promise<boolean> {
    if (this.reportsOnSubscription.has(channel) && (await this.subscribeAgain(channel))) return true;
    if (!this.can(channel, 'read')) return false;
    const seen = this.watch();
    // A characteristic is not read while subscribed to, because macOS cannot tell the result from a notification.
    await this.unsubscribe(channel);
    await this.read(channel);
    this.subscribe(channel);
    return seen.reports(channel).length > 0;
  }

  /** Whether the packets of some notification are still coming. */
  get isReceiving(): boolean {
    return this.joiners.some((joiner) => joiner.isMidMessage && !this.hasGoneQuiet(joiner));
  }

  /** Counts what was begun and never finished as a message, so that it is judged. */
  flushAbandoned(): void {
    this.joiners.filter((joiner) => this.hasGoneQuiet(joiner)).forEach((joiner) => joiner.flush());
  }

  /** Reads one message. `isCut` means that it is longer than one read, and that the motor gives only its start. */
  async read(channel: Channel): Promise<{ message?: Received; isCut: boolean }> {
    let result = await this.readOnce(channel);
    // A value is fetched in pieces, and can change between them.
    if (!result.isCut && result.message?.value === undefined) result = await this.readOnce(channel);
    if (result.message && !result.isCut) this.keep(result.message);
    return result;
  }

  /** Sends one message with its newline. */
  send(channel: Channel, message: Json, packetBytes?: number): Promise<Sent> {
    const last = this.sent.findLast((each) => each.channel === channel);
    const leftFragment = last && (last.wasRejected ? last.bytes.length > this.packetBytes : last.bytes.at(-1) !== 0x0a);
    return this.sendText(channel, `${leftFragment ? '\n' : ''}${JSON.stringify(message)}\n`, packetBytes);
  }

  async sendText(channel: Channel, text: string, packetBytes = this.packetBytes): Promise<Sent> {
    const gatt = this.usableGatt();
    const bytes = Buffer.from(text);
    const sent: Sent = { direction: 'sent', channel, bytes, atMs: this.clock.now(), wasRejected: false };
    this.traffic.push(sent);
    this.sent.push(sent);
    try {
      for (let start = 0; start < bytes.length; start += packetBytes) {
        sent.atMs = this.clock.now();
        const write = () => gatt.write(CHARACTERISTICS[channel].uuid, bytes.subarray(start, start + packetBytes));
        await this.operate(`writing to ${channel}`, write, null);
      }
    } catch (error) {
      sent.wasRejected = error instanceof Rejected || error instanceof NeedsPairing;
      if (!(error instanceof Rejected)) throw error;
    }
    return sent;
  }

  /** Gives access to all that is sent and received from this moment on. */
  watch() {
    const [traffic, sent, received, statuses] = [this.traffic, this.sent, this.received, this.statuses].map(
      ({ length }) => length,
    );
    return {
      fromMs: this.clock.now(),
      traffic: () => this.traffic.slice(traffic),
      sent: () => this.sent.slice(sent),
      statuses: () => this.statuses.slice(statuses),
      replies: () => this.received.slice(received).filter(isReply),
      reports: (channel: Channel) =>
        this.received.slice(received).filter((each) => each.channel === channel && !isReply(each)),
    };
  }

  /** The last report that was JSON. */
  latest(channel: Channel): Received | undefined {
    return this.latestReports.get(channel);
  }

  get status(): Status {
    return this.statuses.at(-1) ?? statusOf();
  }

  /** @returns whether the condition came true in time */
  async until(isTrue: () => boolean, limitMs = WAIT_MS.report): Promise<boolean> {
    const endMs = this.clock.now() + limitMs;
    for (;;) {
      this.usableGatt();
      this.guard?.();
      if (isTrue()) return true;
      const leftMs = endMs - this.clock.now();
      if (leftMs <= 0) return false;
      let cancel: Cancel | undefined;
      await new Promise<void>((resolve) => {
        this.wake = resolve;
        cancel = this.clock.after(Math.min(leftMs, LOOK_EVERY_MS), resolve);
      });
      cancel?.();
    }
  }

  async pause(ms: number): Promise<void> {
    await this.until(() => false, ms);
  }

  private get packetBytes(): number {
    return Math.min(this.mtu - 3, LONGEST_PACKET_BYTES);
  }

  private get joiners(): MessageJoiner[] {
    return [...this.subscriptions.values()].map(({ joiner }) => joiner);
  }

  private async unsubscribe(channel: Channel): Promise<void> {
    await this.until(() => !this.subscriptions.get(channel)?.joiner.isMidMessage, WAIT_MS.settle);
    this.subscriptions.get(channel)?.cancel();
  }

  private hasGoneQuiet({ lastPacketAtMs }: MessageJoiner): boolean {
    return this.clock.now() - lastPacketAtMs >= 1_000;
  }

  private async readOnce(channel: Channel): Promise<{ message?: Received; isCut: boolean }> {
    const messages: Received[] = [];
    const joiner = new MessageJoiner(channel, (message) => messages.push(message));
    const packets: Buffer[] = [];
    let isStuck = false;
    do {
      const gatt = this.usableGatt();
      const packet = Buffer.from(
        await this.operate(`reading ${channel}`, () => gatt.read(CHARACTERISTICS[channel].uuid)),
      );
      const startsOver = packets[0]?.equals(packet) ?? false;
      isStuck = packet.length === 0 || startsOver || Buffer.concat(packets).length > LONGEST_MESSAGE_BYTES;
      if (!isStuck) joiner.push(packet, this.clock.now());
      packets.push(packet);
    } while (!isStuck && joiner.isMidMessage);

    const isCut = messages.length === 0 && (packets[0]?.length ?? 0) >= LONGEST_PACKET_BYTES;
    joiner.flush();
    return { message: messages[0], isCut };
  }

  private keep(message: Received): void {
    this.traffic.push(message);
    this.received.push(message);
    if (message.value !== undefined && !isReply(message)) {
      this.latestReports.set(message.channel, message);
      if (message.channel === 'status') this.statuses.push(statusOf(message));
    }
    this.wake?.();
  }

  private usableGatt(): Gatt {
    if (this.signal?.aborted) throw new CheckEnded('interrupted');
    if (this.subscriptionError) throw new CheckEnded(this.subscriptionError.message);
    if (!this.gatt) throw new CheckEnded('the link dropped');
    return this.gatt;
  }

  private async operate<T>(what: string, start: () => Promise<T>, signal = this.signal, limit?: number): Promise<T> {
    const limitMs = limit ?? (this.proven.has(what) ? WAIT_MS.operation : WAIT_MS.pairing);
    try {
      const result = await limited(start(), what, { clock: this.clock, limitMs, signal });
      this.proven.add(what);
      return result;
    } catch (error) {
      if (error instanceof Stuck) await this.disconnect();
      throw error;
    }
  }
}

export type Stretch = ReturnType<Probe['watch']>;
