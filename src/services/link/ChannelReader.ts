import type { ReadingChannel } from '../../motor/profile';
import { MAX_MESSAGE_BYTES, MAX_PACKET_BYTES, MessageAssembler } from '../../motor/protocol/framing';
import type { Connection } from './Connection';
import { RANK, type Job } from './OperationQueue';

/**
 * background: the app's own idea, which waits while it could hold up a Stop. asked: a person is waiting for it.
 * start: only the first 512 bytes. barrier: shows that a subscription has got through.
 */
export type ReadKind = 'background' | 'asked' | 'start' | 'barrier';

interface Waiter {
  kind: ReadKind;
  resolve(gotReport: boolean): void;
}

/** With Stop's own round trip, that makes three. */
const ROUND_TRIPS_WHILE_MOVING = 2;
/** The newline left from an earlier message is one blank read; more of them mean that there is nothing to read. */
const BLANK_READS_ALLOWED = 1;

const isSame = (a: Uint8Array, b: Uint8Array) => a.length === b.length && a.every((byte, index) => byte === b[index]);

/** Reads one characteristic to the end of a message, a piece at a time. Reads that are waiting merge into one. */
export class ChannelReader implements Job {
  private readonly assembler = new MessageAssembler();
  /** Those who asked before the read under way began, and those who asked since and need a newer one. */
  private served: Waiter[] = [];
  private waiting: Waiter[] = [];
  private read = { startedAtMs: 0, bytes: 0, blanks: 0, isOutdated: false };
  private lastPiece: Uint8Array = new Uint8Array();
  private longestPieceBytes: number | null = null;

  constructor(
    private readonly connection: Connection,
    private readonly channel: ReadingChannel,
  ) {
    connection.life.own(() => [...this.served, ...this.waiting].forEach(({ resolve }) => resolve(false)));
  }

  get isUnderWay(): boolean {
    return this.served.length > 0;
  }

  request(kind: ReadKind): Promise<boolean> {
    return new Promise((resolve) => {
      this.waiting.push({ kind, resolve });
      this.connection.queue.add(this);
    });
  }

  /** Something newer has been notified, so the rest of a message that was read in part is of no use. */
  outdate(): void {
    this.read.isOutdated = this.assembler.isMidMessage;
  }

  rank(): number | null {
    const kinds = [...this.served, ...this.waiting].map(({ kind }) => kind);
    if (kinds.length === 0) return null;
    if (kinds.includes('barrier')) return RANK.barrier;
    if (!this.isUnderWay && this.connection.subscriptionTo(this.channel)?.mustStayOn) return null;
    // Status is what shows whether the motor moves, so it cannot wait for that.
    if (this.channel === 'status') return RANK.status;
    const unsubscribing = !this.isUnderWay && this.connection.subscriptionTo(this.channel) ? 1 : 0;
    const holdsUpStop = this.connection.isMoving && this.roundTrips + unsubscribing > ROUND_TRIPS_WHILE_MOVING;
    return holdsUpStop && kinds.every((kind) => kind === 'background') ? null : RANK.reading;
  }

  async step(): Promise<boolean> {
    const { connection, channel, assembler } = this;
    if (!this.isUnderWay) this.begin();
    const piece = await connection.read(channel, this.roundTrips);
    if (connection.life.ended) return true;

    const gotReport = piece ? this.take(piece) : this.giveUp('a read of it failed');
    const wantsOnlyStart = this.read.bytes >= MAX_PACKET_BYTES && this.served.every(({ kind }) => kind === 'start');
    if (gotReport === null && !this.read.isOutdated) connection.inbox.takePartial(channel, assembler);
    if (gotReport !== null || wantsOnlyStart) {
      connection.subscriptionTo(channel)?.resume();
      this.served.splice(0).forEach(({ resolve }) => resolve(gotReport ?? false));
    }
    // It stays queued, since it has no rank while nobody is waiting.
    return false;
  }

  /** The most that the next piece can take. A fault list can grow at any time, where the others keep their size. */
  private get roundTrips(): number {
    const bytes = this.channel === 'faults' ? null : this.longestPieceBytes;
    return this.connection.roundTripsToRead(bytes ?? MAX_PACKET_BYTES);
  }

  private begin(): void {
    this.served = this.waiting.splice(0);
    // iOS mixes up a read with the notifications of the same characteristic.
    this.connection.subscriptionTo(this.channel)?.suspend();
    if (!this.assembler.isMidMessage) this.restart();
  }

  private restart(): void {
    this.read = { startedAtMs: this.connection.life.now(), bytes: 0, blanks: 0, isOutdated: false };
  }

  /** @returns whether a report came of the read, or null if there is more to read */
  private take(piece: Uint8Array): boolean | null {
    const { assembler, read } = this;
    // A firmware that does not go on where the last read ended gives its first 512 bytes again and again.
    if (assembler.isMidMessage && isSame(piece, this.lastPiece)) {
      return this.giveUp(
        piece.length < MAX_PACKET_BYTES ? 'it is cut short or not JSON' : 'it is too long to be read whole',
      );
    }
    this.lastPiece = piece;
    this.longestPieceBytes = Math.max(this.longestPieceBytes ?? 0, piece.length);
    read.bytes += piece.length;

    const messages = assembler.push(piece);
    if (read.isOutdated) {
      if (!assembler.isMidMessage) this.restart();
    } else {
      const reports = messages.filter((each) => this.connection.inbox.take(this.channel, each, read.startedAtMs));
      if (reports.length > 0) return true;
    }
    // A damaged message is read on to its newline, so that the next read starts afresh.
    if (assembler.isMidMessage) {
      return piece.length > 0 && read.bytes <= 2 * MAX_MESSAGE_BYTES ? null : this.giveUp('it has no end');
    }
    return read.isOutdated || (read.bytes <= 2 && ++read.blanks <= BLANK_READS_ALLOWED) ? null : false;
  }

  private giveUp(cause: string): false {
    this.assembler
      .abandon(cause)
      .forEach((each) => this.connection.inbox.take(this.channel, each, this.read.startedAtMs));
    return false;
  }
}
