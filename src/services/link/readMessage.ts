import { FrameReader, MAX_MESSAGE_BYTES } from '../../motor/framing';
import { interpret, type Incoming } from '../../motor/messages';
import { CHARACTERISTICS, type ChannelThatCan } from '../../motor/profile';
import { RANK } from './OperationQueue';
import type { Wire } from './wire';

export interface Read<T> {
  message: T;
  /** When the motor was asked, which is when it took the values. A long read ends much later. */
  askedAtMs: number;
}

/** The newline left from an earlier message is one blank read; more of them mean that there is nothing to read. */
const BLANK_READS_ALLOWED = 1;

/** Reads a characteristic to the end of one message, letting other operations go between reads. Null if it fails. */
export function readMessage<C extends ChannelThatCan<'read'>>(
  wire: Wire,
  channel: C,
): Promise<Read<Incoming[C]> | null> {
  return new Promise((resolve) => {
    const reader = new FrameReader((json) => interpret(channel, json));
    let result: Read<Incoming[C]> | null = null;
    let askedAtMs = 0;
    let bytesRead = 0;
    let blankReads = 0;
    const finish = wire.life.own(() => resolve(result));

    /** Resolves true at the end of the message, whole or not. */
    async function readMore(): Promise<boolean> {
      if (reader.bufferedBytes === 0) askedAtMs = wire.life.now();
      const bytes = await wire.gatt.read(CHARACTERISTICS[channel].uuid);
      if (wire.life.ended) return true;
      bytesRead += bytes.length;

      const frames = reader.push(bytes);
      for (const frame of frames) {
        if (frame.kind === 'damaged') wire.log.damaged(channel, '', 'not a whole message');
        else {
          wire.log.received(channel, frame.text);
          result = { message: frame.message, askedAtMs };
        }
      }
      // An oversized message is read on to its newline, so that the next read starts afresh.
      if (reader.bufferedBytes > 0 && bytes.length > 0) return result !== null || bytesRead > 2 * MAX_MESSAGE_BYTES;
      return frames.length > 0 || bytesRead > MAX_MESSAGE_BYTES || ++blankReads > BLANK_READS_ALLOWED;
    }

    wire.queue.add({
      rank: () => RANK.reading,
      async step() {
        const done = await readMore().catch((error: unknown) => {
          wire.failed(error);
          return true;
        });
        wire.settledRead();
        if (done) finish();
        return done;
      },
    });
  });
}
