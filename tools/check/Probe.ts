import { CHARACTERISTICS, MOTOR_SERVICE_UUID, type Ability, type Channel } from '../../src/motor/profile';
import type { DiscoveredCharacteristic } from '../../src/motor/protocol/identity';
import type { Cancel, Clock } from '../../src/services/clock';
import type { Gatt, RadioPort } from '../../src/services/radio/port';
import { fieldsOf, isReply, MessageJoiner, type Json, type Received, type Traffic } from './traffic';

export const WAIT_MS = {
  connect: 12_000,
  /** For whatever may raise the system's pairing prompt. */
  pairing: 60_000,
  operation: 5_000,
  /** For a report that is due, and for a written value to read back. */
  report: 3_000,
  latestReply: 6_000,
  /** For anything more that a message may bring. */
  settle: 300,
  poll: 20,
};

const LONGEST_PACKET_BYTES = 512;
const LONGEST_MESSAGE_BYTES = 16 * 1024;

/** The check cannot go on: it was interrupted, the link is gone, or the motor is not safe to move. */
export class CheckEnded extends Error {}

/** One read or write came to nothing, though the link is up. */
export class OperationFailed extends Error {}

/** A connection to the motor under check, which keeps every message in both directions. */
export class Probe {
  readonly traffic: Traffic[] = [];
  readonly received: Received[] = [];
  characteristics: DiscoveredCharacteristic[] = [];
  mtu = 23;
  private gatt: Gatt | null = null;
  private hasRead = false;
  private readonly subscriptions = new Map<Channel, { joiner: MessageJoiner; cancel: Cancel }>();

  /** @param signal ends any wait, and refuses new operations. A message that has begun is still sent to its end. */
  constructor(
    private readonly port: RadioPort,
    readonly clock: Clock,
    private readonly id: string,
    public signal: AbortSignal | null,
  ) {}

  get isConnected(): boolean {
    return this.gatt !== null;
  }

  get isSubscribed(): boolean {
    return this.subscriptions.size > 0;
  }

  async connect(): Promise<void> {
    const gatt = this.port.device(this.id, MOTOR_SERVICE_UUID, () => {
      if (this.gatt === gatt) this.gatt = null;
    });
    this.gatt = gatt;
    this.subscriptions.clear();
    try {
      await this.limited(gatt.connect(WAIT_MS.connect), 'connecting', WAIT_MS.connect, true);
      this.characteristics = await this.limited(gatt.discover(), 'discovery', this.readLimitMs, true);
      this.mtu = await this.limited(gatt.negotiateMtu(), 'the MTU exchange');
    } catch (error) {
      await this.disconnect();
      throw error;
    }
  }

  async disconnect(): Promise<void> {
    const { gatt } = this;
    this.gatt = null;
    if (gatt) await this.limited(gatt.close(), 'disconnecting').catch(() => undefined);
  }

  abilitiesOf(channel: Channel): readonly Ability[] | undefined {
    return this.characteristics.find(({ uuid }) => uuid === CHARACTERISTICS[channel].uuid)?.abilities;
  }

  can(channel: Channel, ability: Ability): boolean {
    return this.abilitiesOf(channel)?.includes(ability) ?? false;
  }

  /** Subscribes, or subscribes again, if the characteristic can notify. */
  subscribe(channel: Channel): void {
    if (!this.can(channel, 'notify')) return;
    const gatt = this.usableGatt();
    this.subscriptions.get(channel)?.cancel();
    const joiner = new MessageJoiner(channel, (message) => this.keep(message));
    const onPacket = (packet: Uint8Array) => joiner.push(packet, this.clock.now());
    // A subscription that fails shows as reports that never come.
    const cancel = gatt.monitor(CHARACTERISTICS[channel].uuid, onPacket, () => undefined);
    this.subscriptions.set(channel, { joiner, cancel });
  }

  /** Whether the packets of some notification are still coming. */
  get isReceiving(): boolean {
    const isRecent = (atMs: number) => this.clock.now() - atMs < WAIT_MS.settle;
    return [...this.subscriptions.values()].some(
      ({ joiner }) => joiner.isMidMessage && isRecent(joiner.lastPacketAtMs),
    );
  }

  /** Counts what was begun and never finished as a message, so that it is judged. */
  flushAbandoned(): void {
    for (const { joiner } of this.subscriptions.values()) {
      if (this.clock.now() - joiner.lastPacketAtMs >= WAIT_MS.settle) joiner.flush();
    }
  }

  /** Reads to the end of one message. `isCutShort` means that the motor would not give the rest of a long one. */
  async read(channel: Channel): Promise<{ message?: Received; isCutShort: boolean }> {
    const messages: Received[] = [];
    const joiner = new MessageJoiner(channel, (message) => messages.push(message));
    const packets: Buffer[] = [];
    let isStuck = false;
    do {
      const reading = this.usableGatt().read(CHARACTERISTICS[channel].uuid);
      const packet = Buffer.from(await this.limited(reading, `reading ${channel}`, this.readLimitMs, !this.hasRead));
      this.hasRead = true;
      const startsOver = packets[0]?.equals(packet) ?? false;
      isStuck = packet.length === 0 || startsOver || Buffer.concat(packets).length > LONGEST_MESSAGE_BYTES;
      if (!isStuck) joiner.push(packet, this.clock.now());
      packets.push(packet);
    } while (!isStuck && joiner.isMidMessage);

    const isCutShort = messages.length === 0 && (packets[0]?.length ?? 0) >= LONGEST_PACKET_BYTES;
    joiner.flush();
    // The start of a long value is evidence, but not a message whose JSON can be judged.
    messages.forEach((message) => (isCutShort ? this.traffic.push(message) : this.keep(message)));
    return { message: messages[0], isCutShort };
  }

  async readFields(channel: Channel): Promise<Json> {
    return fieldsOf((await this.read(channel)).message);
  }

  /** Sends one message with its newline. */
  send(channel: Channel, message: Json): Promise<void> {
    return this.sendText(channel, `${JSON.stringify(message)}\n`);
  }

  async sendText(
    channel: Channel,
    text: string,
    packetBytes = Math.min(this.mtu - 3, LONGEST_PACKET_BYTES),
  ): Promise<void> {
    const gatt = this.usableGatt();
    const bytes = Buffer.from(text);
    this.traffic.push({ direction: 'sent', channel, bytes, atMs: this.clock.now() });
    for (let start = 0; start < bytes.length; start += packetBytes) {
      const writing = gatt.write(CHARACTERISTICS[channel].uuid, bytes.subarray(start, start + packetBytes));
      await this.limited(writing, `writing to ${channel}`);
    }
  }

  lastSent(channel: Channel): Traffic | undefined {
    return this.traffic.findLast((each) => each.direction === 'sent' && each.channel === channel);
  }

  /** Starts a stretch of the traffic, which grows until it is looked at. */
  watch() {
    const from = { traffic: this.traffic.length, received: this.received.length };
    const received = () => this.received.slice(from.received);
    return {
      traffic: () => this.traffic.slice(from.traffic),
      replies: () => received().filter(isReply),
      reports: (channel: Channel) => received().filter((each) => each.channel === channel && !isReply(each)),
    };
  }

  latest(channel: Channel): Received | undefined {
    return this.received.findLast((each) => each.channel === channel && !isReply(each));
  }

  get status(): Json {
    return fieldsOf(this.latest('status'));
  }

  get isMoving(): boolean {
    return this.status.st === 'opening' || this.status.st === 'closing';
  }

  /** @returns whether the condition came true in time */
  async until(
    isTrue: () => boolean | Promise<boolean>,
    limitMs = WAIT_MS.report,
    everyMs = WAIT_MS.poll,
  ): Promise<boolean> {
    const endMs = this.clock.now() + limitMs;
    for (;;) {
      this.usableGatt();
      if (await isTrue()) return true;
      if (this.clock.now() >= endMs) return false;
      await new Promise<void>((resolve) => this.clock.after(everyMs, resolve));
    }
  }

  async pause(ms: number): Promise<void> {
    await this.until(() => false, ms);
  }

  private get readLimitMs(): number {
    return this.hasRead ? WAIT_MS.operation : WAIT_MS.pairing;
  }

  private keep(message: Received): void {
    this.traffic.push(message);
    this.received.push(message);
  }

  private usableGatt(): Gatt {
    if (this.signal?.aborted) throw new CheckEnded('interrupted');
    if (!this.gatt) throw new CheckEnded('the link dropped');
    return this.gatt;
  }

  /** noble never settles a write that the motor answers with a Bluetooth error, so a time limit stands for both. */
  private limited<T>(
    operation: Promise<T>,
    what: string,
    limitMs = WAIT_MS.operation,
    interruptible = false,
  ): Promise<T> {
    const signal = interruptible ? this.signal : null;
    return new Promise((resolve, reject) => {
      const interrupt = () => reject(new CheckEnded('interrupted'));
      const fail = () => reject(this.gatt ? new OperationFailed(`${what} failed`) : new CheckEnded('the link dropped'));
      const cancelLimit = this.clock.after(limitMs, fail);
      signal?.addEventListener('abort', interrupt);
      void operation.then(resolve, fail).finally(() => {
        cancelLimit();
        signal?.removeEventListener('abort', interrupt);
      });
    });
  }
}
