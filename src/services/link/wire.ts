import type { Lifetime } from '../Lifetime';
import type { Gatt } from '../radio/port';
import type { LinkLog } from './LinkLog';
import type { OperationQueue } from './OperationQueue';

/** What the parts of one connection share. */
export interface Wire {
  readonly gatt: Gatt;
  readonly life: Lifetime;
  readonly queue: OperationQueue;
  readonly log: LinkLog;
  mtu: number;
  /** True once the first read has settled, which proves pairing done and earlier subscriptions in force. */
  ready: boolean;
  settledRead(): void;
  /** Ends the connection if the error is more than one operation's own. */
  failed(error: unknown): void;
}
