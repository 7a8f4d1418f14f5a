import type { Reply } from '../../motor/protocol/messages';
import type { Clock } from '../clock';
import { TIME_LIMITS } from '../timeLimits';

/**
 * Replies carry no id and come in order, so the only one whose owner is certain is the one that leaves none owed:
 * it answers the latest message. Replies that are still owed long after that message are taken as lost.
 */
export class ReplyLedger {
  private owed = 0;
  private lostAtMs = 0;
  private tellLatest: ((reply: Reply) => void) | null = null;

  constructor(private readonly clock: Clock) {}

  /**
   * Call just before a message's last packet is written, because the reply can outrun the write's own result.
   * @returns whether the next reply will be this message's
   */
  expect(onReply: (reply: Reply) => void): boolean {
    if (this.clock.now() >= this.lostAtMs) this.owed = 0;
    this.lostAtMs = Infinity;
    this.tellLatest = onReply;
    return ++this.owed === 1;
  }

  /** Call when that write has settled, either way. */
  written(): void {
    this.lostAtMs = this.clock.now() + TIME_LIMITS.latestReply;
  }

  receive(reply: Reply): void {
    if (this.owed > 0 && --this.owed === 0) this.tellLatest?.(reply);
  }
}
