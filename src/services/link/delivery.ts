import type { Refusal } from '../../motor/protocol/messages';

/** How a request ended, as far as the link can tell. Only a report or a read shows what came of it. */
export type Outcome =
  /** Accepted, which is not finished. */
  | { result: 'ok' }
  | { result: 'rejected'; refusal: Refusal }
  /** Sent, and the reply that was due did not come in 3 s. */
  | { result: 'timeout' }
  /** Sent to a motor that gives no replies, or while an earlier reply was still owed. */
  | { result: 'unanswered' }
  /** The write failed, perhaps after reaching the motor. */
  | { result: 'failed' }
  /** Never sent: it had waited 3 s, or a newer tap took its place. */
  | { result: 'expired' | 'withdrawn' }
  | { result: 'disconnected' };

/** A request on its way. The outbox keeps these fields up to date. */
export interface Delivery {
  /** When its last packet went to the radio, after which it cannot be called back. */
  sentAtMs: number | null;
  /** When the motor's radio acknowledged that packet. */
  deliveredAtMs: number | null;
  outcome: Outcome | null;
  /** It has an outcome, or has been delivered with no reply worth waiting for. One may come all the same. */
  isFinished: boolean;
  /** A reply was expected, and none has come since it was sent. */
  lacksReply: boolean;
  /** Does nothing once it has been sent. */
  withdraw(): void;
}
