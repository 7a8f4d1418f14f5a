import type { Channel } from '../../motor/profile';
import type { Clock } from '../clock';

const KEPT_EACH_WAY = 100;
const KEPT_CHARACTERS = 400;

export interface LoggedMessage {
  serial: number;
  atWallMs: number;
  channel: Channel;
  text: string;
}

export interface LinkFacts {
  mtu: number | null;
  lastReply: { atWallMs: number; tookMs: number } | null;
  dropped: number;
  /** Newest first. */
  sent: LoggedMessage[];
  received: LoggedMessage[];
}

const nothing = (): LinkFacts => ({ mtu: null, lastReply: null, dropped: 0, sent: [], received: [] });

/** The installer's view of the link. Written on every message, so it notifies nobody: a viewer takes snapshots. */
export class LinkLog {
  private facts = nothing();
  private serial = 0;

  constructor(private readonly clock: Clock) {}

  snapshot(): LinkFacts {
    return { ...this.facts, sent: [...this.facts.sent], received: [...this.facts.received] };
  }

  clear(): void {
    this.facts = nothing();
  }

  message(way: 'sent' | 'received', channel: Channel, text: string): void {
    const shown = text.length > KEPT_CHARACTERS ? `${text.slice(0, KEPT_CHARACTERS)}…` : text;
    const list = this.facts[way];
    list.unshift({ serial: ++this.serial, atWallMs: this.clock.wallMs(), channel, text: shown });
    list.length = Math.min(list.length, KEPT_EACH_WAY);
  }

  dropped(): void {
    this.facts.dropped++;
  }

  negotiated(mtu: number): void {
    this.facts.mtu = mtu;
  }

  replied(tookMs: number): void {
    this.facts.lastReply = { atWallMs: this.clock.wallMs(), tookMs };
  }
}
