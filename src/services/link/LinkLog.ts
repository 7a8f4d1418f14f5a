import type { Channel } from '../../motor/profile';
import type { Clock } from '../clock';

/** Status and damage each have their own allowance, so that a stream of either pushes no command or reply out. */
const KEPT = { status: 60, damaged: 40, other: 200 };
const KEPT_CHARACTERS = 400;

export interface LoggedMessage {
  serial: number;
  atWallMs: number;
  way: 'sent' | 'received';
  channel: Channel;
  text: string;
  /** Why it could not be read, in words that follow "Damaged:". */
  damage: string | null;
}

export interface LinkFacts {
  mtu: number | null;
  lastReply: { atWallMs: number; tookMs: number } | null;
  dropped: number;
  /** Newest first. */
  messages: LoggedMessage[];
}

const noFacts = (): Omit<LinkFacts, 'messages'> => ({ mtu: null, lastReply: null, dropped: 0 });
const noMessages = (): Record<keyof typeof KEPT, LoggedMessage[]> => ({ status: [], damaged: [], other: [] });

/** The installer's view of the link. Written on every message, so it notifies nobody: a viewer takes snapshots. */
export class LinkLog {
  private facts = noFacts();
  private kept = noMessages();
  private serial = 0;

  constructor(private readonly clock: Clock) {}

  snapshot(): LinkFacts {
    const messages = Object.values(this.kept).flat();
    return { ...this.facts, messages: messages.sort((a, b) => b.serial - a.serial) };
  }

  clear(): void {
    this.facts = noFacts();
    this.kept = noMessages();
  }

  sent(channel: Channel, text: string): void {
    this.add('other', { way: 'sent', channel, text, damage: null });
  }

  received(channel: Channel, text: string, isReply = false): void {
    this.add(channel === 'status' && !isReply ? 'status' : 'other', { way: 'received', channel, text, damage: null });
  }

  damaged(channel: Channel, text: string, damage: string): void {
    this.facts.dropped++;
    this.add('damaged', { way: 'received', channel, text, damage });
  }

  negotiated(mtu: number): void {
    this.facts.mtu = mtu;
  }

  replied(tookMs: number): void {
    this.facts.lastReply = { atWallMs: this.clock.wallMs(), tookMs };
  }

  private add(kind: keyof typeof KEPT, message: Omit<LoggedMessage, 'serial' | 'atWallMs'>): void {
    const text = message.text.length > KEPT_CHARACTERS ? `${message.text.slice(0, KEPT_CHARACTERS)}…` : message.text;
    const list = this.kept[kind];
    if (list.push({ ...message, text, serial: ++this.serial, atWallMs: this.clock.wallMs() }) > KEPT[kind])
      list.shift();
  }
}
