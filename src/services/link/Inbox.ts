import type { Channel, ReadingChannel } from '../../motor/profile';
import { decode, decodeFaultsSoFar } from '../../motor/protocol/codec';
import type { Assembled, MessageAssembler } from '../../motor/protocol/framing';
import type { Reports } from '../../motor/protocol/messages';
import type { Connection } from './Connection';

/** Takes all that one channel yields, notified or read. */
export interface ChannelHandler<Report> {
  /** @param takenAtMs when the motor took the values, which for a long read is well before it ends */
  report(report: Report, unread: string[], takenAtMs: number): void;
  /** The start of a report that is still arriving. */
  preview(report: Report): void;
  /** A report was lost: it was damaged, or with no cause, the subscription broke. */
  lost(cause: string | null): void;
}

/** About one fault. A list is looked into again each time it has doubled. */
const FIRST_PREVIEW_BYTES = 64;

/** Decodes and logs what arrives on one connection, and hands each message to whoever it is for. */
export class Inbox {
  private readonly handlers: { [C in ReadingChannel]?: ChannelHandler<Reports[C]> } = {};
  private previewedBytes = 0;

  constructor(private readonly connection: Connection) {}

  listen<C extends ReadingChannel>(channel: C, handler: ChannelHandler<Reports[C]>): void {
    Object.assign(this.handlers, { [channel]: handler });
  }

  /**
   * @param readAtMs when the read began; null for a notification
   * @returns whether it was a report
   */
  take(channel: Channel, assembled: Assembled, readAtMs: number | null = null): boolean {
    const { life, log, outbox } = this.connection;
    const handler: ChannelHandler<unknown> | undefined = channel === 'command' ? undefined : this.handlers[channel];
    const decoded = assembled.kind === 'json' ? decode(channel, assembled.json) : assembled;
    if (channel === 'faults') this.previewedBytes = 0;

    if (decoded.kind === 'damaged') {
      log.damaged(channel, assembled.text, decoded.cause);
      if (readAtMs === null) outbox.receiveDamage(channel);
      handler?.lost(decoded.cause);
      return false;
    }
    log.received(channel, assembled.text, decoded.kind === 'reply');
    if (decoded.kind === 'report') handler?.report(decoded.report, decoded.unread, readAtMs ?? life.now());
    // A reply that is read is only the characteristic's last value, from who knows when.
    else if (readAtMs === null) outbox.receive(channel, decoded.reply);
    return decoded.kind === 'report';
  }

  interrupted(channel: Channel): void {
    if (channel !== 'command') this.handlers[channel]?.lost(null);
  }

  /** A long fault list can take many seconds, and its first fault must block the motor at once. */
  takePartial(channel: Channel, assembler: MessageAssembler): void {
    if (channel !== 'faults' || assembler.bufferedBytes < Math.max(FIRST_PREVIEW_BYTES, 2 * this.previewedBytes))
      return;
    this.previewedBytes = assembler.bufferedBytes;
    const entries = decodeFaultsSoFar(assembler.textSoFar);
    if (entries.length > 0) this.handlers.faults?.preview({ entries, complete: false });
  }
}
