import type { Received } from './traffic';

const NEWLINE = 0x0a;
const strictDecoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });

/** NULs around a message mean nothing. */
const visibleText = (bytes: Buffer) => bytes.toString().replaceAll('\0', '').trim();

function parse(bytes: Buffer): unknown {
  try {
    return JSON.parse(strictDecoder.decode(bytes).replace(/^[\0\s]+|[\0\s]+$/g, ''));
  } catch {
    return undefined;
  }
}

/** Joins one characteristic's packets into messages. Unlike the app's reader it repairs nothing and keeps every byte. */
export class MessageJoiner {
  private pieces: Buffer[] = [];
  private last: Received | null = null;
  lastPacketAtMs = 0;

  constructor(
    private readonly channel: string,
    private readonly onMessage: (message: Received) => void,
  ) {}

  /** Whether the rest of a message, or its newline, is still to come. */
  get isMidMessage(): boolean {
    return this.pieces.length > 0 || this.last?.lacksNewline === true;
  }

  push(packet: Uint8Array, atMs: number): void {
    this.lastPacketAtMs = atMs;
    for (let rest = Buffer.from(packet); rest.length > 0;) {
      const end = rest.indexOf(NEWLINE) + 1 || rest.length;
      this.add(rest.subarray(0, end));
      rest = rest.subarray(end);
    }
  }

  /** Ends the message under way, whole or not. */
  flush(): void {
    if (this.pieces.length === 0) return;
    const bytes = Buffer.concat(this.pieces);
    const { channel, lastPacketAtMs: atMs } = this;
    const wasSplit = this.pieces.length > 1;
    const lacksNewline = wasSplit && bytes.at(-1) !== NEWLINE;
    this.pieces = [];
    this.last = { direction: 'received', channel, bytes, atMs, value: parse(bytes), wasSplit, lacksNewline };
    this.onMessage(this.last);
  }

  private add(piece: Buffer): void {
    const endsLine = piece.at(-1) === NEWLINE;
    const text = visibleText(piece);
    if (this.pieces.length === 0 && text === '') {
      // A terminator that comes alone belongs to the message before it.
      if (this.last) this.last.bytes = Buffer.concat([this.last.bytes, piece]);
      if (this.last && endsLine) this.last.lacksNewline = false;
      return;
    }
    // JSON has no `}{` in it, so a broken message that came without a newline ends there.
    if (text.startsWith('{"') && visibleText(Buffer.concat(this.pieces)).endsWith('}')) this.flush();
    this.pieces.push(piece);
    if (endsLine || (/[}\]]$/.test(text) && parse(Buffer.concat(this.pieces)) !== undefined)) this.flush();
  }
}
