import type { Channel } from '../../motor/profile';
import { encode } from '../../motor/protocol/codec';
import { toPackets } from '../../motor/protocol/framing';
import type { Reply } from '../../motor/protocol/messages';
import type { Request } from '../../motor/protocol/requests';
import { Alarm, type Cancel } from '../clock';
import { TIME_LIMITS } from '../timeLimits';
import type { Delivery, Outcome } from './delivery';
import type { LinkLog } from './LinkLog';
import { RANK, type Job } from './OperationQueue';
import { ReplyLedger } from './ReplyLedger';
import type { Transport } from './Transport';

export interface WriteOptions {
  /** It is not sent once it has waited 3 s. */
  expires: boolean;
  onChange(delivery: Delivery): void;
}

interface Outgoing extends Delivery, Job, WriteOptions {
  makeRequest(): Request;
  channel: Channel;
  isStop: boolean;
  queuedAtMs: number;
  /** The packets still to write; null until the first goes. */
  packets: Uint8Array[] | null;
  timer: Alarm;
}

export const STOP_CHANNEL = encode({ kind: 'stop' }).channel;

/** Sends one connection's requests, each at most once, and says how far each has got. */
export class Outbox {
  private readonly ledger: ReplyLedger;
  private readonly withoutOutcome = new Set<Outgoing>();
  /** Channels on which the motor may hold the start of a message that was never finished. */
  private readonly leftMidMessage = new Set<Channel>();
  /** While a reply is due the queue is held, and only Stop goes. */
  private replyWait: { outgoing: Outgoing; release: Cancel } | null = null;
  private lastSentAtMs = 0;
  private lastReplyAtMs = -Infinity;

  /** @param replies promised: Command can notify. That holds until a first reply fails to come. */
  constructor(
    private readonly transport: Transport,
    private readonly log: LinkLog,
    private replies: 'promised' | 'heard' | 'none',
  ) {
    this.ledger = new ReplyLedger(transport.life);
    transport.life.own(() => this.withoutOutcome.forEach((each) => this.conclude(each, { result: 'disconnected' })));
  }

  /** @param makeRequest is called again at the moment of sending, so that a time in it is the present one */
  send(makeRequest: () => Request, options: WriteOptions): Delivery {
    const { life, queue } = this.transport;
    const request = makeRequest();
    const outgoing: Outgoing = {
      ...options,
      sentAtMs: null,
      deliveredAtMs: null,
      outcome: null,
      isFinished: false,
      packets: null,
      lacksReply: false,
      makeRequest,
      channel: encode(request).channel,
      isStop: request.kind === 'stop',
      queuedAtMs: life.now(),
      timer: new Alarm(life, () => this.timeUp(outgoing)),
      withdraw: () => this.withdraw(outgoing, 'withdrawn'),
      rank: () => this.rank(outgoing),
      step: () => this.writeNextPacket(outgoing),
    };
    if (options.expires) outgoing.timer.set(TIME_LIMITS.reply);
    this.withoutOutcome.add(outgoing);
    if (life.ended) this.conclude(outgoing, { result: 'disconnected' });
    else queue.add(outgoing);
    return outgoing;
  }

  receive(reply: Reply): void {
    this.replies = 'heard';
    this.lastReplyAtMs = this.transport.life.now();
    this.withoutOutcome.forEach((each) => (each.lacksReply = false));
    this.log.replied(this.transport.life.now() - this.lastSentAtMs);
    this.ledger.receive(reply);
  }

  private rank({ packets, channel, isStop }: Outgoing): number | null {
    if (packets && channel === STOP_CHANNEL) return RANK.restOfCommand;
    if (isStop) return RANK.stop;
    return this.transport.isReady ? RANK.request : null;
  }

  private async writeNextPacket(outgoing: Outgoing): Promise<boolean> {
    const { transport } = this;
    const { channel } = outgoing;
    // Timers run late or not at all in the background, so the time limit is also checked at the last moment.
    if (outgoing.expires && transport.life.now() - outgoing.queuedAtMs >= TIME_LIMITS.reply) {
      this.withdraw(outgoing, 'expired');
      return true;
    }
    if (!outgoing.packets) {
      const { text } = encode(outgoing.makeRequest());
      this.log.sent(channel, text);
      outgoing.packets = toPackets(text, transport.mtu, this.leftMidMessage.delete(channel));
    }
    const packet = outgoing.packets.shift() ?? new Uint8Array();
    const isLast = outgoing.packets.length === 0;
    if (isLast) this.expectReply(outgoing);
    const isReplyExpected = outgoing.lacksReply;

    const [handedAtMs, { roundTripMs }] = [transport.life.now(), transport.watchdog];
    const isWritten = (await transport.write(channel, packet)) !== null;
    if (isLast) this.ledger.written();
    if (!isWritten) {
      this.leftMidMessage.add(channel);
      this.conclude(outgoing, { result: 'failed' });
    } else if (isLast) {
      outgoing.deliveredAtMs = transport.life.now();
      // The time that it waited in the system's own queue is not the motor's.
      if (!outgoing.outcome)
        outgoing.timer.set(TIME_LIMITS.reply - Math.min(roundTripMs, outgoing.deliveredAtMs - handedAtMs));
      // A reply from well before it arrived was another's.
      if (!outgoing.outcome && this.lastReplyAtMs < outgoing.deliveredAtMs - roundTripMs)
        outgoing.lacksReply = isReplyExpected;
      outgoing.isFinished = this.replyWait?.outgoing !== outgoing;
      outgoing.onChange(outgoing);
    }
    return isLast || !isWritten;
  }

  private expectReply(outgoing: Outgoing): void {
    const { life, queue, isReady } = this.transport;
    // Only Stop can go while a reply is due, and from then on that reply cannot be told from Stop's.
    if (this.replyWait) this.conclude(this.replyWait.outgoing, { result: 'unanswered' });
    const isNextReply = this.ledger.expect(({ refusal }) =>
      this.conclude(outgoing, refusal ? { result: 'rejected', refusal } : { result: 'ok' }),
    );
    // Until the link is ready, replies may not be subscribed yet.
    outgoing.lacksReply = isReady && this.replies !== 'none';
    if (outgoing.lacksReply && isNextReply) this.replyWait = { outgoing, release: queue.hold(RANK.request) };
    outgoing.sentAtMs = this.lastSentAtMs = life.now();
    outgoing.timer.set(TIME_LIMITS.reply);
  }

  private timeUp(outgoing: Outgoing): void {
    if (outgoing.sentAtMs === null) return this.withdraw(outgoing, 'expired');
    const isDelivered = outgoing.deliveredAtMs !== null;
    // A Stop is never given up while the radio has it.
    if (outgoing.isStop && !isDelivered) return;
    if (isDelivered && this.replies === 'promised' && outgoing.lacksReply) this.replies = 'none';
    this.conclude(outgoing, { result: outgoing.lacksReply || !isDelivered ? 'timeout' : 'unanswered' });
  }

  private withdraw(outgoing: Outgoing, result: 'expired' | 'withdrawn'): void {
    if (outgoing.sentAtMs !== null || outgoing.outcome) return;
    if (outgoing.packets) this.leftMidMessage.add(outgoing.channel);
    this.transport.queue.remove(outgoing);
    this.conclude(outgoing, { result });
  }

  private conclude(outgoing: Outgoing, outcome: Outcome): void {
    if (!this.withoutOutcome.delete(outgoing)) return;
    outgoing.timer.clear();
    outgoing.outcome = outcome;
    outgoing.isFinished = true;
    outgoing.onChange(outgoing);
    if (this.replyWait?.outgoing !== outgoing) return;
    const { release } = this.replyWait;
    this.replyWait = null;
    release();
  }
}
