import type { Channel } from '../../motor/profile';
import { encode } from '../../motor/protocol/codec';
import { toPackets } from '../../motor/protocol/framing';
import type { Reply } from '../../motor/protocol/messages';
import type { Request } from '../../motor/protocol/requests';
import { Alarm, type Cancel } from '../clock';
import { TIME_LIMITS } from '../timeLimits';
import type { Connection } from './Connection';
import { RANK, type Job } from './OperationQueue';
import type { Outcome, Progress } from './outcome';
import { ReplyLedger } from './ReplyLedger';

export interface WriteOptions {
  /** For a tap that moves the motor: it is not sent once it has waited 3 s. */
  expires?: boolean;
  onProgress(progress: Progress): void;
}

interface Outgoing extends Job, WriteOptions {
  make: () => Request;
  channel: Channel;
  isStop: boolean;
  queuedAtMs: number;
  /** The packets still to write; null until the first goes. */
  packets: Uint8Array[] | null;
  progress: Progress;
  timer: Alarm;
}

/** Sends one connection's requests, each at most once, and says how far each has got. */
export class Outbox {
  private readonly ledger: ReplyLedger;
  private readonly unfinished = new Set<Outgoing>();
  /** Channels on which the motor may hold the start of a message that was never finished. */
  private readonly torn = new Set<Channel>();
  private readonly stopChannel = encode({ kind: 'stop' }).channel;
  /** Where replies have come; 'none' once a command has gone without; null until either. */
  private replyChannel: Channel | 'none' | null = null;
  /** Whether writes to a channel get replies, once one has or has not. A firmware may answer only its commands. */
  private readonly getsReplies = new Map<Channel, boolean>();
  private readonly replyWindow: Alarm;
  private lastSentAtMs = 0;

  constructor(private readonly connection: Connection) {
    this.ledger = new ReplyLedger(connection.life, () => connection.watchdog.roundTripMs);
    this.replyWindow = new Alarm(connection.life, () => connection.queue.wake());
    connection.life.own(() => this.unfinished.forEach((each) => this.finish(each, { result: 'disconnected' })));
  }

  /** Until it shows otherwise, a motor is taken to reply if the characteristic that takes Stop can notify. */
  get motorReplies(): boolean {
    return this.replyChannel === null ? this.connection.can(this.stopChannel, 'notify') : this.replyChannel !== 'none';
  }

  /** While true, only Stop may be sent. */
  get isAwaitingReply(): boolean {
    return [...this.unfinished].some(({ progress }) => progress.replyDue);
  }

  /** A report's own channel is spared only briefly, since the report may be all that comes. */
  awaitsReplyOn(channel: Channel): boolean {
    const likeliest = this.motorReplies ? this.stopChannel : 'status';
    if (channel !== (this.replyChannel ?? likeliest)) return false;
    if (channel === this.stopChannel) return this.isAwaitingReply;
    return this.replyWindow.isSet && [...this.unfinished].some(({ progress }) => progress.stage !== 'queued');
  }

  /**
   * @param request or a function that makes it at the moment of sending
   * @returns withdraws the request, unless its last packet has gone
   */
  send(request: Request | (() => Request), options: WriteOptions): Cancel {
    const { life, queue } = this.connection;
    const make = typeof request === 'function' ? request : () => request;
    const draft = make();
    const outgoing: Outgoing = {
      ...options,
      make,
      channel: encode(draft).channel,
      isStop: draft.kind === 'stop',
      queuedAtMs: life.now(),
      packets: null,
      progress: { stage: 'queued', replyDue: false, outcome: null },
      timer: new Alarm(life, () => this.timeUp(outgoing)),
      rank: () => this.rank(outgoing),
      step: () => this.writeNext(outgoing),
    };
    if (options.expires) outgoing.timer.set(TIME_LIMITS.reply);
    this.unfinished.add(outgoing);
    queue.add(outgoing);
    return () => this.withdraw(outgoing, 'withdrawn');
  }

  receive(channel: Channel, reply: Reply): void {
    this.replyChannel = channel;
    this.connection.log.replied(this.connection.life.now() - this.lastSentAtMs);
    this.ledger.receive(reply);
  }

  /** Something was lost on this channel, which may have been a reply. */
  receiveDamage(channel: Channel): void {
    if (channel === (this.replyChannel ?? this.stopChannel)) this.ledger.loseStep();
  }

  private rank({ packets, channel, isStop }: Outgoing): number | null {
    if (packets && channel === this.stopChannel) return RANK.restOfCommand;
    if (isStop) return RANK.stop;
    return this.connection.isReady && !this.isAwaitingReply ? RANK.request : null;
  }

  private async writeNext(outgoing: Outgoing): Promise<boolean> {
    const { connection } = this;
    // Timers run late or not at all in the background, so the time limit is also checked at the last moment.
    if (outgoing.expires && connection.life.now() - outgoing.queuedAtMs >= TIME_LIMITS.reply) {
      this.withdraw(outgoing, 'expired');
      return true;
    }
    outgoing.packets ??= this.begin(outgoing);
    const packet = outgoing.packets.shift() ?? new Uint8Array();
    const isLast = outgoing.packets.length === 0;
    if (isLast) this.expectReply(outgoing);

    const isWritten = await connection.write(outgoing.channel, packet);
    if (isLast) this.ledger.written();
    if (!isWritten) {
      this.torn.add(outgoing.channel);
      this.finish(outgoing, { result: 'failed' });
    } else if (isLast) this.update(outgoing, { stage: 'delivered' });
    return isLast || !isWritten;
  }

  private begin({ channel, make }: Outgoing): Uint8Array[] {
    const { text } = encode(make());
    this.connection.log.sent(channel, text);
    return toPackets(text, this.connection.mtu, this.torn.delete(channel));
  }

  private expectReply(outgoing: Outgoing): void {
    const isInStep = this.ledger.expect({
      replied: ({ refusal }) => {
        this.getsReplies.set(outgoing.channel, true);
        this.finish(outgoing, refusal ? { result: 'rejected', refusal } : { result: 'ok' });
      },
      lostStep: () => outgoing.progress.replyDue && this.update(outgoing, { replyDue: false }),
    });
    this.lastSentAtMs = this.connection.life.now();
    outgoing.timer.set(TIME_LIMITS.reply);
    this.replyWindow.set(TIME_LIMITS.promptReply);
    const isExpected = this.motorReplies && this.getsReplies.get(outgoing.channel) !== false;
    // Until the link is ready, replies may not be subscribed yet.
    this.update(outgoing, { stage: 'sending', replyDue: isInStep && isExpected && this.connection.isReady });
  }

  private timeUp(outgoing: Outgoing): void {
    const { stage, replyDue } = outgoing.progress;
    if (stage === 'queued') return this.withdraw(outgoing, 'expired');
    if (stage === 'delivered' && (replyDue || !this.motorReplies)) {
      const { channel } = outgoing;
      if (channel === this.stopChannel) this.replyChannel ??= 'none';
      else if (!this.getsReplies.has(channel)) this.getsReplies.set(channel, false);
    }
    this.finish(outgoing, { result: replyDue || stage === 'sending' ? 'timeout' : 'unanswered' });
  }

  private withdraw(outgoing: Outgoing, result: 'expired' | 'withdrawn'): void {
    if (outgoing.progress.stage !== 'queued' || outgoing.progress.outcome) return;
    if (outgoing.packets) this.torn.add(outgoing.channel);
    this.connection.queue.remove(outgoing);
    this.finish(outgoing, { result });
  }

  private finish(outgoing: Outgoing, outcome: Outcome): void {
    if (!this.unfinished.delete(outgoing)) return;
    outgoing.timer.clear();
    this.update(outgoing, { outcome, replyDue: false });
  }

  private update(outgoing: Outgoing, changes: Partial<Progress>): void {
    outgoing.progress = { ...outgoing.progress, ...changes };
    outgoing.onProgress(outgoing.progress);
    // Later, so that a Stop which withdraws several requests is queued before any other can take their place.
    void Promise.resolve().then(() => this.connection.queue.wake());
  }
}
