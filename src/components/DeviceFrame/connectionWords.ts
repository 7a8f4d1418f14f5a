import type { Tone } from '../../constants/theme';
import { isMoving } from '../../motor/protocol/messages';
import { isKnownMoving, isLinkUp, presentStatus, stopDoubtOf, type LiveState } from '../../services/live/state';

const CONDITIONS = {
  connecting: { words: 'Connecting', tone: 'plain' },
  up: { words: 'Connected, loading', tone: 'plain' },
  ready: { words: 'Connected', tone: 'plain' },
  down: { words: 'Not connected', tone: 'plain' },
  paused: { words: 'Reconnecting', tone: 'plain' },
  pairing: { words: 'Waiting for pairing', tone: 'warning' },
  opening: { words: 'Connected, opening', tone: 'plain' },
  closing: { words: 'Connected, closing', tone: 'plain' },
  stale: { words: 'Stale: reports have stopped', tone: 'warning' },
  notAnswering: { words: 'Motor not answering', tone: 'warning' },
  unreadable: { words: 'Reports cannot be read', tone: 'warning' },
  undelivered: { words: 'Stop not yet delivered', tone: 'danger' },
  unconfirmed: { words: 'Stop not confirmed', tone: 'danger' },
} satisfies Record<string, { words: string; tone: Tone }>;

/** The state of the link in a few words. The same state always gives the same object. */
export function conditionOf(state: LiveState) {
  if (isLinkUp(state) && stopDoubtOf(state)) {
    return state.stop.kind === 'sending' ? CONDITIONS.undelivered : CONDITIONS.unconfirmed;
  }
  if (state.waitingForPairing) return CONDITIONS.pairing;
  if (state.isPaused) return CONDITIONS.paused;
  if (!isLinkUp(state)) return CONDITIONS[state.phase];

  const { kind } = state.freshness.status;
  if (kind === 'unreadable') return CONDITIONS.unreadable;
  if (kind === 'overdue' && !state.isPresumedStill)
    return isKnownMoving(state) ? CONDITIONS.stale : CONDITIONS.notAnswering;
  const motion = presentStatus(state)?.state;
  return CONDITIONS[isMoving(motion) && isKnownMoving(state) ? motion : state.phase];
}
