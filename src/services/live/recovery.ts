import type { Channel } from '../../motor/profile';
import { NOTIFIED } from '../link/Connection';

const STORED = ['config', 'schedule', 'counters'] as const;
/** Command has no values to check. Only its subscription, which carries the replies, is renewed. */
const SUBSCRIBED = ['command', ...NOTIFIED] as const;
const EVERYTHING = [...SUBSCRIBED, ...STORED] as const;

/** What puts which values in doubt, besides a damaged report, which puts its own. ChannelWatch then checks each. */
export const RECOVERY = {
  connected: ['environment', 'faults', ...STORED],
  refresh: EVERYTHING,
  refreshWhileMoving: STORED,
  clockOnShow: ['config'],
  runEnded: ['counters'],
  faultsDisagreeWithStatus: ['faults'],
  noStatusAfterOk: ['status'],
  // These are the signs of a motor that has restarted, kept the link and forgotten its subscriptions.
  noAnswer: SUBSCRIBED,
  silentWhileMoving: SUBSCRIBED,
  silentAtRest: NOTIFIED,
  silentAtRestWithManyFaults: ['status', 'environment'],
  statusWasMissed: STORED,
  notifyingAgain: EVERYTHING,
} as const satisfies Record<string, readonly Channel[]>;

export type Occasion = keyof typeof RECOVERY;
