import type { Tone } from '../../constants/theme';
import { isMoving } from '../../motor/messages';
import { isLinkUp, type LiveState } from '../../services/live/state';

const CONDITIONS = {
  connecting: { words: 'Connecting', tone: 'plain' },
  up: { words: 'Connected, loading', tone: 'plain' },
  ready: { words: 'Connected', tone: 'plain' },
  down: { words: 'Not connected', tone: 'plain' },
  opening: { words: 'Connected, opening', tone: 'plain' },
  closing: { words: 'Connected, closing', tone: 'plain' },
  stale: { words: 'Stale: reports have stopped', tone: 'warning' },
  stopDoubt: { words: 'Stop not confirmed', tone: 'danger' },
} satisfies Record<string, { words: string; tone: Tone }>;

/** The state of the link in a few words. The same state always gives the same object. */
export function conditionOf(state: LiveState) {
  if (!isLinkUp(state)) return CONDITIONS[state.phase];
  if (state.stopDoubt) return CONDITIONS.stopDoubt;
  if (state.stale) return CONDITIONS.stale;
  return CONDITIONS[isMoving(state.status?.state) ? state.status.state : state.phase];
}
