import type { Refusal } from '../../motor/protocol/messages';

/** How a request ended, as far as the link can tell. Only a report or a read shows what came of it. */
export type Outcome =
  /** Accepted, which is not finished. */
  | { result: 'ok' }
  | { result: 'rejected'; refusal: Refusal }
  /** Sent, and the reply that was due did not come in 3 s. */
  | { result: 'timeout' }
  /** Sent to a motor that gives no replies, or while replies were out of step. */
  | { result: 'unanswered' }
  /** The write failed, perhaps after reaching the motor. */
  | { result: 'failed' }
  /** Never sent: it had waited 3 s, or a newer tap took its place. */
  | { result: 'expired' | 'withdrawn' }
  | { result: 'disconnected' };

export interface Progress {
  /** sending: its last packet is with the radio and cannot be called back. delivered: the motor's radio has it. */
  stage: 'queued' | 'sending' | 'delivered';
  /** Whether a reply is worth waiting for. One may come all the same. */
  replyDue: boolean;
  outcome: Outcome | null;
}
