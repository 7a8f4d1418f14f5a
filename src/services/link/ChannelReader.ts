import type { ReadingChannel } from '../../motor/profile';
import {
  MAX_MESSAGE_BYTES,
  MAX_PACKET_BYTES,
  MessageAssembler,
  packetBytes,
  type Assembled,
} from '../../motor/protocol/framing';
import type { Inbox } from './Inbox';
import { RANK } from './OperationQueue';
import type { Subscription } from './Subscription';
import type { Transport } from './Transport';

/** start: only the first 512 bytes, ahead of all but Stop. */
export type ReadKind = 'whole' | 'start';

interface Read {
  startedAtMs: number;
  packetsNotifiedBefore: number;
  assembler: MessageAssembler;
  pieces: string[];
  damage: Assembled[];
  hasStartedAgain: boolean;
}

/** With Stop's own round trip, that makes three. */
const ROUND_TRIPS_WHILE_MOVING = 2;
/** What a value other than a fault list is taken to need until it has been read. */
const ASSUMED_BYTES = 256;
/** Enough for the rest of one longest message and the whole of the next. */
const MOST_PIECES = (2 * MAX_MESSAGE_BYTES) / MAX_PACKET_BYTES;

/** Reads one characteristic to the end of a message, a piece at a time. Its subscription stays on. */
export class ChannelReader {
  longestPieceBytes: number | null = null;
  private underWay: Read | null = null;

  constructor(
    private readonly channel: ReadingChannel,
    private readonly transport: Transport,
    private readonly inbox: Inbox,
    private readonly subscription: Subscription,
  ) {}

  /** @param isNeeded is asked when its turn has come */
  async read(kind: ReadKind, isNeeded = () => true): Promise<void> {
    let read: Read | null = null;
    const rank = () => (this.underWay === read ? this.rank(kind) : null);
    const readPiece = async () => {
      if (!read && !isNeeded()) return false;
      this.underWay = read ??= this.begin();
      const piece = await this.transport.read(this.channel, this.roundTrips, !this.subscription.isOn);
      const hasMore = piece !== null && this.take(piece, read) && kind !== 'start';
      if (!hasMore) this.underWay = null;
      return hasMore;
    };
    while (await this.transport.queue.run(rank, readPiece));
  }

  /** The most that the next piece can take. A fault list can grow at any time, where the others keep their size. */
  private get roundTrips(): number {
    const bytes = this.channel === 'faults' ? MAX_PACKET_BYTES : (this.longestPieceBytes ?? ASSUMED_BYTES);
    return this.transport.roundTripsToRead(bytes);
  }

  private rank(kind: ReadKind): number | null {
    // iOS would hand the next packet to the read, in place of its result.
    if (this.subscription.isMidMessage) return null;
    if (kind === 'start') return RANK.barrier;
    const wouldHoldUpStop = this.transport.isMotorMoving && this.roundTrips > ROUND_TRIPS_WHILE_MOVING;
    // Status is what shows whether the motor moves, so it cannot wait for that.
    return wouldHoldUpStop && this.channel !== 'status' ? null : RANK.readOrSubscribe;
  }

  private begin(): Read {
    return {
      startedAtMs: this.transport.life.now(),
      packetsNotifiedBefore: this.subscription.packets,
      assembler: new MessageAssembler(),
      pieces: [],
      damage: [],
      hasStartedAgain: false,
    };
  }

  /** @returns whether there is more to read */
  private take(piece: Uint8Array, read: Read): boolean {
    const { channel, inbox } = this;
    const { assembler, pieces, startedAtMs } = read;
    this.longestPieceBytes = Math.max(this.longestPieceBytes ?? 0, piece.length);
    // What has been notified meanwhile is at least as new.
    if (this.subscription.packets > read.packetsNotifiedBefore) return false;

    // Most servers cannot go on where the last read ended, and give the same first 512 bytes again.
    const text = new TextDecoder().decode(piece);
    if (assembler.isMidMessage && (text === pieces.at(-1) || pieces.length > MOST_PIECES)) {
      inbox.takeCutValue(channel, text, startedAtMs);
      return false;
    }
    pieces.push(text);
    const messages = assembler.push(piece);
    const whole = messages.findLast(({ kind }) => kind === 'json');
    read.damage.push(...messages);
    // iOS gives a read the first packet of a notification that comes meanwhile, and notifies the read's own value.
    const isOnePacket = piece.length === packetBytes(this.transport.mtu) && piece.length < MAX_PACKET_BYTES;
    if (this.subscription.isOn && isOnePacket && messages.length === 0) {
      this.subscription.receive(piece);
      return false;
    }
    if (!whole && assembler.isMidMessage) {
      inbox.takeStart(channel, assembler);
      return true;
    }
    // What has ended may have been only the rest of a message that an earlier read began.
    if (!whole && !read.hasStartedAgain) return (read.hasStartedAgain = true);
    const message = whole ?? read.damage.at(-1);
    if (message) inbox.take(channel, message, startedAtMs);
    return false;
  }
}
