export const MAX_MESSAGE_BYTES = 16 * 1024;
export const MAX_PACKET_BYTES = 512;
export const DEFAULT_MTU = 23;

const NEWLINE = 0x0a;
const SPACE = 0x20;
const OPEN_BRACE = 0x7b;
const CLOSE_BRACE = 0x7d;
/** After `:`, `[` or `,` a brace may open a nested object. Anywhere else it opens a new message or sits in a string. */
const BEFORE_A_VALUE = [0x3a, 0x5b, 0x2c];
/** A quote followed by a letter cannot close a string, so a brace before it was not inside one. */
const OPENS_WITH_A_KEY = /^\s*\{\s*"[a-z]/i;
/** How many possible fresh starts are tried, so that a stream of junk costs a bounded effort per packet. */
const RESTARTS_TRIED = 3;

const encoder = new TextEncoder();
const strictDecoder = new TextDecoder('utf-8', { fatal: true });

export const packetBytes = (mtu: number) => Math.min(mtu - 3, MAX_PACKET_BYTES);

/**
 * Splits one outgoing message into packets.
 * @param afterFailure starts with a newline, which makes the motor drop the fragment that a failed write left
 */
export function toPackets(json: string, mtu: number, afterFailure = false): Uint8Array[] {
  const bytes = encoder.encode(`${afterFailure ? '\n' : ''}${json}\n`);
  const packets: Uint8Array[] = [];
  for (let start = 0; start < bytes.length;) {
    let end = start + packetBytes(mtu);
    // The newline never travels alone: if it were lost, the next message's leading newline would run this one late.
    if (end === bytes.length - 1) end -= 1;
    packets.push(bytes.subarray(start, end));
    start = end;
  }
  return packets;
}

export type Frame<T> = { kind: 'message'; message: T; text: string } | { kind: 'damaged' };

interface Piece {
  bytes: Uint8Array;
  couldStartMessage: boolean;
}

/**
 * Turns one characteristic's packets into messages. A short message needs no newline, so a torn message is not
 * always ended by one either: the reader finds its feet again at the next packet that can only be a fresh start.
 */
export class FrameReader<T> {
  private pieces: Piece[] = [];
  private size = 0;
  private lastVisibleByte = 0;
  private overflowed = false;

  /** @param interpret gives the message that a JSON object holds, or null if the object is not one */
  constructor(private readonly interpret: (json: object) => T | null) {}

  get bufferedBytes(): number {
    return this.size;
  }

  push(packet: Uint8Array): Frame<T>[] {
    const frames: Frame<T>[] = [];
    for (let start = 0; start < packet.length;) {
      const newline = packet.indexOf(NEWLINE, start);
      const end = newline < 0 ? packet.length : newline;
      this.append(packet.subarray(start, end), frames);
      if (this.size > 0 && this.lastVisibleByte === CLOSE_BRACE) this.takeMessage(frames);
      if (this.size > 0 && newline >= 0) this.discard(frames);
      start = end + 1;
    }
    return frames;
  }

  reset(): void {
    this.pieces = [];
    this.size = 0;
    this.lastVisibleByte = 0;
    this.overflowed = false;
  }

  private append(bytes: Uint8Array, frames: Frame<T>[]): void {
    const first = bytes.find((byte) => byte > SPACE);
    if (bytes.length === 0 || (this.size === 0 && first === undefined)) return;

    this.pieces.push({
      bytes,
      couldStartMessage: first === OPEN_BRACE && !BEFORE_A_VALUE.includes(this.lastVisibleByte),
    });
    this.size += bytes.length;
    this.lastVisibleByte = bytes.findLast((byte) => byte > SPACE) ?? this.lastVisibleByte;

    while (this.size > MAX_MESSAGE_BYTES) {
      this.size -= this.pieces.shift()?.bytes.length ?? 0;
      if (!this.overflowed) frames.push({ kind: 'damaged' });
      this.overflowed = true;
    }
    if (this.size === 0) this.reset();
  }

  private takeMessage(frames: Frame<T>[]): void {
    const whole = this.overflowed ? null : this.parseFrom(0);
    if (whole) {
      this.reset();
      frames.push(this.toFrame(whole));
      return;
    }
    for (let index = this.pieces.length - 1, tried = 0; index >= 0 && tried < RESTARTS_TRIED; index--) {
      if (!this.pieces[index]?.couldStartMessage || (index === 0 && !this.overflowed)) continue;
      tried++;
      const rest = this.parseFrom(index);
      if (rest && OPENS_WITH_A_KEY.test(rest.text)) {
        this.discard(frames);
        frames.push(this.toFrame(rest));
        return;
      }
    }
  }

  private toFrame({ json, text }: { json: object; text: string }): Frame<T> {
    const message = this.interpret(json);
    return message === null ? { kind: 'damaged' } : { kind: 'message', message, text: text.trim() };
  }

  private discard(frames: Frame<T>[]): void {
    if (!this.overflowed) frames.push({ kind: 'damaged' });
    this.reset();
  }

  private parseFrom(index: number): { json: object; text: string } | null {
    if (!this.pieces[index]?.couldStartMessage) return null;
    const pieces = this.pieces.slice(index);
    const joined = new Uint8Array(pieces.reduce((sum, piece) => sum + piece.bytes.length, 0));
    let offset = 0;
    for (const { bytes } of pieces) {
      joined.set(bytes, offset);
      offset += bytes.length;
    }
    try {
      const text = strictDecoder.decode(joined);
      // The text opens with a brace, so whatever parses is an object.
      return { json: JSON.parse(text) as object, text };
    } catch {
      return null;
    }
  }
}
