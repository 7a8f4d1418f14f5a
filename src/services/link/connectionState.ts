import type { Problem } from '../radio/port';
import type { Connection } from './Connection';

export type ConnectionState =
  /** With no problem when we asked for it. `lacks` says what a device that is not a motor is missing. */
  | { phase: 'down'; problem: Problem | null; lacks: string | null }
  | { phase: 'connecting' }
  /** The device is one of the maker's motors, and Stop can reach it. */
  | { phase: 'up'; connection: Connection }
  /** Every request may go. */
  | { phase: 'ready' };

/** A refused pairing may show only as a dropped link, and one left unanswered as the system's own time limit. */
export function blameFor(problem: Problem, { wasUp = false, isPairingLikely = false }): Problem {
  if (problem !== 'dropped' && problem !== 'failed' && problem !== 'stuck') return problem;
  if (isPairingLikely) return problem === 'stuck' ? 'pairingTimedOut' : 'pairingUnfinished';
  return wasUp ? problem : 'unreachable';
}
