import { COMMAND_WORDS, KEYS, REFUSALS, type Channel } from '../../src/motor/profile';
import type { Findings } from './Findings';
import type { Probe, Stretch } from './Probe';
import { refusalOf, type Json, type Received, type Sent } from './traffic';
import { seconds, WAIT_MS } from './waiting';

const REPLY_MS = { due: 3_000, waitedFor: 10_000 };
const BUSY_MS = { triedFor: 10_000, pause: 250 };

export type CommandName = keyof typeof COMMAND_WORDS;

export const commandOf = (name: CommandName, fields: Json = {}): Json => ({
  [KEYS.command]: COMMAND_WORDS[name],
  ...fields,
});

export const isBusy = (reply?: Received) => refusalOf(reply) === REFUSALS.busy;

export const isRefused = ({ reply, wasRejected }: Sent) => wasRejected || refusalOf(reply) !== null;

/** Pairs replies with messages, which only their order can do, and judges them. */
export class Replies {
  private unsettled: Stretch;
  /** Whether writes to a channel get replies, once its first has shown that. */
  private readonly isAnswered = new Map<Channel, boolean>();

  constructor(
    private readonly probe: Probe,
    private readonly findings: Findings,
  ) {
    this.unsettled = probe.watch();
  }

  /** Sends a message, again for as long as the motor is busy, and waits for its reply if the motor gives any. */
  async ask(channel: Channel, message: Json | (() => Json), packetBytes?: number): Promise<Sent> {
    const { probe } = this;
    await this.settle();
    const endMs = probe.clock.now() + BUSY_MS.triedFor;
    for (;;) {
      const sent = await probe.send(channel, typeof message === 'function' ? message() : message, packetBytes);
      await this.settle();
      if (!isBusy(sent.reply) || probe.clock.now() > endMs) return sent;
      await probe.pause(BUSY_MS.pause);
    }
  }

  /**
   * Sends a command, again whenever the motor is busy. It waits for the effect and not for the reply, which may be
   * slower than a short run. @returns whether the effect came in time
   */
  async tell(name: CommandName, hasEffect: () => boolean, limitMs: number): Promise<boolean> {
    const { probe } = this;
    const endMs = probe.clock.now() + limitMs;
    for (;;) {
      const seen = probe.watch();
      const wasBusy = () => seen.replies().some(isBusy);
      await probe.send('command', commandOf(name));
      await probe.until(() => hasEffect() || wasBusy(), endMs - probe.clock.now());
      if (!wasBusy() || probe.clock.now() >= endMs) return hasEffect();
      if (await probe.until(hasEffect, BUSY_MS.pause)) return true;
    }
  }

  /** Waits for the replies to everything that was sent since the last call, and judges them. */
  async settle(): Promise<void> {
    const { probe, findings, unsettled } = this;
    const sent = unsettled.sent();
    const last = sent.at(-1);
    if (!last) return this.forgetUnsettled();
    if (this.isAnswered.get(last.channel) !== false) {
      await probe.until(
        () => unsettled.replies().length >= sent.length,
        last.atMs + REPLY_MS.waitedFor - probe.clock.now(),
      );
    }
    await probe.pause(WAIT_MS.settle);
    this.forgetUnsettled();

    const replies = unsettled.replies();
    if (!this.isAnswered.has(last.channel)) this.isAnswered.set(last.channel, replies.length > 0);
    const miscount = replies.length === 0 ? 'no reply came' : `${replies.length} came to ${sent.length}`;
    findings.judge(
      'replies',
      replies.length !== sent.length && `on writing to ${last.channel}, ${miscount}`,
      unsettled,
    );
    for (const { channel } of replies) {
      findings.judge('replies-on-command', channel !== 'command' && `one came on ${channel}`, unsettled);
    }
    if (replies.length !== sent.length && sent.length > 1) return;
    sent.forEach((message, index) => {
      message.reply = replies[index];
      const delayMs = (message.reply?.atMs ?? NaN) - message.atMs;
      if (message.reply) {
        findings.judge('reply-time', delayMs > REPLY_MS.due && `one took ${seconds(delayMs)}`, unsettled);
      }
    });
  }

  /** For replies that can no longer be paired, as after a dropped link. */
  forgetUnsettled(): void {
    this.unsettled = this.probe.watch();
  }

  /** To be called for a message whose effect was seen. */
  judgeObeyed(sent: Sent): void {
    const { reply } = sent;
    const refusal = isBusy(reply) ? null : refusalOf(reply);
    const problem = refusal && `the motor obeyed a message, but replied ${refusal}`;
    if (reply) this.findings.judge('replies-agree', problem, { traffic: () => [sent, reply] });
  }
}
