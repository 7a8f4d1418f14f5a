import { isMoving, type Status } from '../../motor/protocol/messages';
import { contradictsState } from '../../motor/rules/motorFacts';
import { capitalised, percent } from '../../motor/wording/format';
import { blockOf, isCurrent, isStopOwed, wasLastSeenMoving, type LiveState } from '../live/state';

export interface VisitWords {
  /** moving: it was left before its run had been seen to end. */
  kind: 'closed' | 'open' | 'moving' | 'unknown' | 'trouble';
  words: string;
}

const join = (...parts: (string | null)[]) => capitalised(parts.filter(Boolean).join(', '));

function place(status: Status | null): VisitWords {
  const positionPct = status?.positionPct ?? null;
  if (status && contradictsState(status)) return { kind: 'trouble', words: 'position and state disagree' };
  if (status?.state === 'closed' || status?.state === 'open') return { kind: status.state, words: status.state };
  if (positionPct === null) return { kind: 'unknown', words: 'position not reported' };
  return { kind: 'open', words: `${percent(positionPct)} open` };
}

/** A run that had been asked for, or had not ended. */
function unfinishedRun(state: LiveState): string | null {
  const { status, sentUnreported } = state;
  const tapped = state.tapped ?? (status ? null : sentUnreported);
  const when = isCurrent(state, 'status') ? 'when you left' : 'when last heard';
  const motion = status?.state;
  if (tapped === 'open' && motion !== 'opening' && motion !== 'open') return 'Told to open';
  if (tapped === 'close' && motion !== 'closing' && motion !== 'closed') return 'Told to close';
  if (wasLastSeenMoving(state)) return `${isMoving(motion) ? motion : 'moving'} ${when}`;
  return state.isRunAwaited && !tapped ? 'Told to move' : null;
}

/** A motor in a few words, from the last state of a visit to it. Null if the visit never reached it. */
export function describeVisit(state: LiveState): VisitWords | null {
  const { status, faults, tapped } = state;
  if (isStopOwed(state)) return { kind: 'trouble', words: 'Stop not confirmed' };
  if (!state.hadLink && !status) return null;

  const { kind, words } = place(status);
  const fault = faults?.findLast(({ acknowledged }) => !acknowledged);
  if (fault || state.unreadableFaults > 0 || status?.state === 'fault') {
    return { kind: 'trouble', words: join(fault ? `Fault ${fault.code}` : 'Fault', words) };
  }
  if (blockOf(state)) return { kind: 'trouble', words: join('Battery too low', words) };

  // A command that is still under way may have switched Auto since the last report.
  const isAutoKnown = status?.autoMode != null && (tapped === null || status.autoMode === (tapped === 'autoOn'));
  const auto = isAutoKnown ? `Auto ${status.autoMode ? 'on' : 'off'}` : null;
  const run = unfinishedRun(state);
  return { kind: run ? 'moving' : kind, words: join(run ?? words, auto) };
}
