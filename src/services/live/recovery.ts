import type { Channel } from '../../motor/profile';
import { NOTIFIED } from '../link/Connection';

const STORED = ['config', 'schedule', 'counters'] as const;
const SUBSCRIBED = ['command', ...NOTIFIED] as const;

/**
 * What puts which values in doubt, besides a damaged report, which puts its own. Each channel is then checked by
 * ChannelWatch. Command has no values: its subscription, which carries the replies, is only renewed.
 */
export const RECOVERY = {
  connected: { channels: ['environment', 'faults', ...STORED], subscribes: true },
  refresh: { channels: [...SUBSCRIBED, ...STORED], subscribes: true },
  /** The stream of Status shows that the subscriptions stand. */
  refreshWhileMoving: { channels: ['faults', ...STORED] },
  clockOnShow: { channels: ['config'] },
  runEnded: { channels: ['counters'] },

  // A motor that restarts may keep the link and forget its subscriptions.
  silentWhileMoving: { channels: SUBSCRIBED, subscribes: true },
  silentAtRest: { channels: NOTIFIED, subscribes: true },
  noAnswer: { channels: SUBSCRIBED, subscribes: true },
  statusWasMissed: { channels: STORED },
  notifyingAgain: { channels: ['faults', 'command', 'environment', ...STORED], subscribes: true },
  faultsDisagreeWithStatus: { channels: ['faults'] },
} as const satisfies Record<string, { channels: readonly Channel[]; subscribes?: true }>;

export type Occasion = keyof typeof RECOVERY;
