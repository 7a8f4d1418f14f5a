import { toPackets } from '../../motor/framing';
import type { Reply } from '../../motor/messages';
import { CHARACTERISTICS } from '../../motor/profile';
import { startsMotion, type Outgoing } from '../../motor/requests';
import { Alarm } from '../clock';
import { TIME_LIMITS } from '../timeLimits';
import { RANK, type Job } from './OperationQueue';
import type { Outcome } from './outcome';
import { ReplyLedger, type Claimant } from './ReplyLedger';
import type { Wire } from './wire';

/** A message, or a function that makes it at the moment of sending. */
export type Message<C extends keyof Outgoing> = Outgoing[C] | (() => Outgoing[C]);

interface Request extends Job {
  channel: keyof Outgoing;
  cmd: string | null;
  make: () => object;
  /** For a tap on a motion button, whose time runs from the tap. Others get theirs from their last packet. */
  expiresAtMs: number | null;
  /** The packets still to write; null until the first goes. */
  packets: Uint8Array[] | null;
  timeout: Alarm;
  claimant: Claimant;
  resolve: ((outcome: Outcome) => void) | null;
}

const toOutcome = (reply: Reply | null): Outcome => {
  if (!reply) return { result: 'unproven' };
  return reply.ok ? { result: 'ok' } : { result: 'rejected', err: reply.err };
};

/** Sends one connection's requests, each at most once, and says how each ended. */
export class Outbox {
  private readonly ledger: ReplyLedger;
  private readonly unsettled = new Set<Request>();
  /** Channels on which the motor may hold the fragment of a failed write. */
  private readonly torn = new Set<keyof Outgoing>();
  private undeliveredStop: Request | null = null;
  private lastSentAtMs = 0;

  constructor(private readonly wire: Wire) {
    this.ledger = new ReplyLedger(wire.life);
    wire.life.own(() => this.unsettled.forEach((request) => this.settle(request, { result: 'disconnected' })));
  }

  /** Whether the latest Stop has yet to be acknowledged by the radio. */
  get owesStop(): boolean {
    return this.undeliveredStop !== null;
  }

  send<C extends keyof Outgoing>(channel: C, message: Message<C>): Promise<Outcome> {
    const make: () => Outgoing[keyof Outgoing] = typeof message === 'function' ? message : () => message;
    const draft = make();
    const cmd = 'cmd' in draft ? draft.cmd : null;
    const isTap = cmd === 'stop' || cmd === 'autoOff' || startsMotion(cmd);

    return new Promise((resolve) => {
      const request: Request = {
        channel,
        cmd,
        make,
        resolve,
        expiresAtMs: isTap ? this.wire.life.now() + TIME_LIMITS.reply : null,
        packets: null,
        timeout: new Alarm(this.wire.life, () => this.expire(request)),
        claimant: (reply) => this.settle(request, toOutcome(reply)),
        rank: () => this.rank(request),
        step: () => this.writeNext(request),
      };
      if (cmd === 'stop') {
        this.cancelWaitingMotion();
        this.undeliveredStop = request;
      }
      if (isTap) request.timeout.set(TIME_LIMITS.reply);
      this.unsettled.add(request);
      this.wire.queue.add(request);
    });
  }

  receive(reply: Reply): void {
    this.wire.log.replied(this.wire.life.now() - this.lastSentAtMs);
    this.ledger.receive(reply);
    this.wire.queue.wake();
  }

  receiveDamage(): void {
    this.ledger.loseStep();
    this.wire.queue.wake();
  }

  private cancelWaitingMotion(): void {
    for (const request of this.unsettled) {
      if (!startsMotion(request.cmd) || request.packets) continue;
      this.wire.queue.remove(request);
      this.settle(request, { result: 'cancelled' });
    }
  }

  private rank(request: Request): number | null {
    if (request.packets && request.channel === 'command') return RANK.restOfCommand;
    if (request.cmd === 'stop') return RANK.stop;
    return this.wire.ready && !this.ledger.isAwaiting ? RANK.request : null;
  }

  private async writeNext(request: Request): Promise<boolean> {
    const { wire, ledger } = this;
    // Timers run late or not at all in the background, so the time limit is also checked at the last moment.
    if (request.cmd !== 'stop' && wire.life.now() >= (request.expiresAtMs ?? Infinity)) {
      this.expire(request);
      return true;
    }
    request.packets ??= this.begin(request);
    const packet = request.packets.shift();
    if (!packet) return true;

    const isLast = request.packets.length === 0;
    if (isLast) {
      // Before the first read, replies may not be subscribed yet.
      ledger.expect(wire.ready && request.resolve ? request.claimant : null);
      this.lastSentAtMs = wire.life.now();
      if (request.expiresAtMs === null) request.timeout.set(TIME_LIMITS.reply);
    }
    try {
      await wire.gatt.write(CHARACTERISTICS[request.channel].uuid, packet);
      if (this.undeliveredStop === request) this.undeliveredStop = null;
      if (isLast && !ledger.awaits(request.claimant)) this.settle(request, { result: 'unproven' });
      return isLast;
    } catch (error) {
      this.torn.add(request.channel);
      wire.failed(error);
      this.giveUp(request, { result: 'failed' });
      return true;
    } finally {
      if (isLast) ledger.written();
    }
  }

  private begin({ channel, make }: Request): Uint8Array[] {
    const json = JSON.stringify(make());
    this.wire.log.sent(channel, json);
    return toPackets(json, this.wire.mtu, this.torn.delete(channel));
  }

  private expire(request: Request): void {
    const sent = request.packets !== null;
    if (!sent && request.cmd !== 'stop') this.wire.queue.remove(request);
    this.giveUp(request, { result: 'timeout', sent });
    this.wire.queue.wake();
  }

  private giveUp(request: Request, outcome: Outcome): void {
    this.settle(request, outcome);
    if (this.ledger.awaits(request.claimant)) this.ledger.loseStep();
  }

  private settle(request: Request, outcome: Outcome): void {
    request.timeout.clear();
    request.resolve?.(outcome);
    request.resolve = null;
    this.unsettled.delete(request);
  }
}
