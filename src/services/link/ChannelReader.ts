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

interface Read {
  startedAtMs: number;
  reportsNotifiedBefore: number;
  assembler: MessageAssembler;
  pieces: string[];
  lastMessage: Assembled | undefined;
  hasStartedAgain: boolean;
}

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

  /** The most that the next piece can take. A fault list can grow at any time, where the others keep their size. */
  get roundTrips(): number {
    const bytes = this.channel === 'faults' ? MAX_PACKET_BYTES : (this.longestPieceBytes ?? ASSUMED_BYTES);
    return this.transport.roundTripsToRead(bytes);
  }

  /** @param mayGo is asked when each piece's turn has come */
  async read(mayGo: () => boolean, rank: number = RANK.readOrSubscribe): Promise<void> {
    const { channel, transport, subscription } = this;
    let read: Read | null = null;
    // While a message is arriving, iOS would hand its next packet to the read.
    const rankNow = () => (this.underWay === read && !subscription.isMidMessage ? rank : null);
    const readPiece = async () => {
      if (!mayGo()) return false;
      read ??= this.begin();
      this.underWay = read;
      const piece = await transport.read(channel, this.roundTrips, { isTimed: !subscription.isOn });
      return piece !== null && this.take(piece, read);
    };
    while (await transport.queue.run(rankNow, readPiece));
    if (this.underWay === read) this.underWay = null;
    transport.queue.wake();
  }

  /** Only the first 512 bytes, ahead of all but Stop. */
  async readStart(): Promise<void> {
    let pieces = 0;
    await this.read(() => pieces++ === 0, RANK.barrier);
  }

  private begin(): Read {
    return {
      startedAtMs: this.transport.life.now(),
      reportsNotifiedBefore: this.subscription.reports,
      assembler: new MessageAssembler(),
      pieces: [],
      lastMessage: undefined,
      hasStartedAgain: false,
    };
  }

  /** @returns whether there is more to read */
  private take(piece: Uint8Array, read: Read): boolean {
    const { channel, inbox } = this;
    const { assembler, pieces, startedAtMs } = read;
    this.longestPieceBytes = Math.max(this.longestPieceBytes ?? 0, piece.length);
    // What has been notified meanwhile is at least as new.
    if (this.subscription.reports > read.reportsNotifiedBefore) return false;

    // Most servers cannot go on where the last read ended, and give the same first 512 bytes again.
    const text = new TextDecoder().decode(piece);
    if (assembler.isMidMessage && (text === pieces.at(-1) || pieces.length > MOST_PIECES)) {
      inbox.takeCutValue(channel, text, startedAtMs);
      return false;
    }
    pieces.push(text);
    const messages = assembler.push(piece);
    const whole = messages.findLast(({ kind }) => kind === 'json');
    read.lastMessage = whole ?? messages.at(-1) ?? read.lastMessage;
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
    if (!whole && !read.hasStartedAgain) {
      read.hasStartedAgain = true;
      return true;
    }
    if (read.lastMessage) inbox.take(channel, read.lastMessage, startedAtMs);
    return false;
  }
}
