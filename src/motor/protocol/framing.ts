import { parseJson } from './wire/json';

export const MAX_MESSAGE_BYTES = 16 * 1024;
export const MAX_PACKET_BYTES = 512;
export const DEFAULT_MTU = 23;

const encoder = new TextEncoder();
const decoder = new TextDecoder();
const bytesOf = (characters: string) => [...encoder.encode(characters)];

const [NUL, NEWLINE, SEMICOLON] = bytesOf('\0\n;');
const OPENERS = bytesOf('{[');
const CLOSERS = bytesOf('}]');
/** After one of these, a brace or bracket may open a nested value instead of a new message. */
const BEFORE_A_VALUE = bytesOf(':[,');
/** An object's first key, or an empty list as a whole short packet. Neither can be the middle of a JSON string. */
const FRESH_START = /^(\[\s*)?\{\s*"[a-z]|^\[\s*\]$/i;
const FRESH_START_BYTES = 20;

/** Around a message, anything else is a terminator or padding. */
const isContent = (byte: number) => byte > 0x20 && byte < 0x7f && byte !== SEMICOLON;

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

export type Assembled = { text: string } & ({ kind: 'json'; json: unknown } | { kind: 'damaged'; cause: string });

/**
 * Turns one characteristic's packets into messages. A short message needs no newline, so a message that lost
 * packets is not always ended by one either: reading starts again at the next packet that can only begin a message.
 */
export class MessageAssembler {
  private pieces: Uint8Array[] = [];
  private size = 0;
  private lastContentByte = 0;
  /** The rest of a message that has been reported as damaged is going by. */
  private skipping = false;
  /** The message is printed over several lines, as by cJSON_Print, so a newline does not end it. */
  private spansLines = false;

  get bufferedBytes(): number {
    return this.size;
  }

  get isMidMessage(): boolean {
    return this.size > 0 || this.skipping;
  }

  get textSoFar(): string {
    const joined = new Uint8Array(this.size);
    this.pieces.reduce((offset, piece) => (joined.set(piece, offset), offset + piece.length), 0);
    return decoder.decode(joined);
  }

  push(packet: Uint8Array): Assembled[] {
    const found: Assembled[] = [];
    let afterTerminator = false;
    for (let start = 0; start < packet.length;) {
      let end = start;
      while (end < packet.length && packet[end] !== NEWLINE && packet[end] !== NUL) end++;
      const piece = packet.subarray(start, end);
      const isNewMessage = (afterTerminator || this.isMidMessage) && this.startsAfresh(packet.subarray(start));
      // After a message and its NUL, a C buffer may hold what is left of an older and longer one.
      if (afterTerminator && piece.some(isContent) && !isNewMessage) break;

      if (isNewMessage) found.push(...this.abandon('it is cut short or not JSON'));
      this.append(piece, found);
      const message = this.takeMessage();
      if (message) found.push(message);
      if (packet[end] === NEWLINE) found.push(...this.endLine());
      if (message) afterTerminator = packet[end] === NUL;
      start = end + 1;
    }
    return found;
  }

  /** Gives up on the message under way. @returns it as damaged, unless there is none or it was reported already */
  abandon(cause: string): Assembled[] {
    const damaged: Assembled[] = this.size > 0 ? [{ kind: 'damaged', cause, text: this.textSoFar }] : [];
    this.reset();
    return damaged;
  }

  private reset(): void {
    this.pieces = [];
    this.size = this.lastContentByte = 0;
    this.skipping = this.spansLines = false;
  }

  private endLine(): Assembled[] {
    // Every printer that breaks lines does so straight after the opening bracket.
    if (this.size > 0 && OPENERS.includes(this.lastContentByte)) this.spansLines = true;
    return this.spansLines ? [] : this.abandon('it is not JSON');
  }

  private startsAfresh(bytes: Uint8Array): boolean {
    const first = bytes.findIndex(isContent);
    if (!OPENERS.includes(bytes[first] ?? 0) || BEFORE_A_VALUE.includes(this.lastContentByte)) return false;
    return FRESH_START.test(decoder.decode(bytes.subarray(first, first + FRESH_START_BYTES)).trim());
  }

  private append(piece: Uint8Array, found: Assembled[]): void {
    const bytes = this.size > 0 ? piece : piece.subarray(piece.findIndex(isContent));
    if (this.size === 0 && !piece.some(isContent)) return;

    const lastContentByte = bytes.findLast(isContent) ?? this.lastContentByte;
    if (!this.skipping) {
      const lacksStart = this.size === 0 && !OPENERS.includes(bytes[0] ?? 0);
      this.pieces.push(bytes);
      this.size += bytes.length;
      if (lacksStart || this.size > MAX_MESSAGE_BYTES) {
        found.push(...this.abandon(lacksStart ? 'it lacks its start or is not JSON' : 'it is longer than 16 KiB'));
        this.skipping = true;
      }
    }
    this.lastContentByte = lastContentByte;
  }

  private takeMessage(): Assembled | null {
    if (this.size === 0 || !CLOSERS.includes(this.lastContentByte)) return null;
    const padded = this.textSoFar;
    const text = padded.slice(0, padded.lastIndexOf(String.fromCharCode(this.lastContentByte)) + 1);
    const json = parseJson(text);
    if (json === undefined) return null;
    this.reset();
    return { kind: 'json', json, text };
  }
}
