import type { Channel, ReadingChannel } from '../../motor/profile';
import { decode, decodeFaultsSoFar } from '../../motor/protocol/codec';
import { MAX_PACKET_BYTES, type Assembled, type MessageAssembler } from '../../motor/protocol/framing';
import type { Decoded, Fault, Reply, Reports } from '../../motor/protocol/messages';
import type { Clock } from '../clock';
import type { LinkLog } from './LinkLog';

/** Takes all that the motor's channels yield, notified or read. */
export interface Listener {
  /** @param takenAtMs when the motor took the values, which for a long read is well before it ends */
  report<C extends ReadingChannel>(channel: C, report: Reports[C], unread: string[], takenAtMs: number): void;
  /** The start of a list that is still arriving. */
  firstFaults(faults: Fault[]): void;
  /** A report was damaged or, with no cause, the subscription broke. */
  lost(channel: ReadingChannel, cause: string | null): void;
}

/** Decodes and logs what arrives on one connection, and hands each message to whoever it is for. */
export class Inbox {
  listener: Listener | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly log: LinkLog,
    private readonly onReply: (reply: Reply) => void,
  ) {}

  /**
   * @param readAtMs when the read began; null for a notification
   * @returns what it turned out to be
   */
  take(channel: Channel, assembled: Assembled, readAtMs: number | null = null): Decoded<unknown>['kind'] {
    const decoded = assembled.kind === 'json' ? decode(channel, assembled.json) : assembled;
    if (decoded.kind === 'damaged') this.log.damaged(channel, assembled.text, decoded.cause);
    else this.log.received(channel, assembled.text, decoded.kind === 'reply');

    // A reply that is read is only the characteristic's last value, from who knows when.
    if (decoded.kind === 'reply' && readAtMs === null) this.onReply(decoded.reply);
    if (channel === 'command') return decoded.kind;
    if (decoded.kind === 'damaged') this.listener?.lost(channel, decoded.cause);
    if (decoded.kind === 'report')
      this.listener?.report(channel, decoded.report, decoded.unread, readAtMs ?? this.clock.now());
    return decoded.kind;
  }

  /** A long fault list can take many seconds, so as much of it as one read gives blocks the motor at once. */
  takeStart(channel: Channel, assembler: MessageAssembler): void {
    if (channel !== 'faults' || assembler.bufferedBytes > MAX_PACKET_BYTES) return;
    this.listener?.firstFaults(decodeFaultsSoFar(assembler.textSoFar));
  }

  /** For a value of which no read gives more than the start. That is of use only in a list of faults. */
  takeCutValue(channel: ReadingChannel, text: string, readAtMs: number): void {
    const entries = channel === 'faults' ? decodeFaultsSoFar(text) : [];
    if (entries.length === 0) {
      this.take(channel, { kind: 'damaged', cause: 'it is cut short or not JSON', text });
      return;
    }
    this.log.received(channel, text);
    this.listener?.report('faults', { entries, complete: false, isCut: true }, [], readAtMs);
  }
}
