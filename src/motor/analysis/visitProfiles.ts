import type { Direction } from '../protocol/messages';
import type { ProfilePoint } from './loadProfile';
import type { Run } from './run';

export type Profiles = Record<Direction, readonly ProfilePoint[]>;

/** One run's line is not mixed with another's between readings this close. */
const SAME_LINE_PCT = 8;

function profileAlong(runs: readonly Run[]): ProfilePoint[] {
  const isDrawn = new Uint8Array(101);
  const points: ProfilePoint[] = [];
  // A run too short to judge only fills in what no longer run has seen.
  for (const { profile } of [
    ...runs.filter((run) => run.judged.length > 0),
    ...runs.filter((run) => run.judged.length === 0),
  ]) {
    points.push(...profile.filter(({ positionPct }) => !isDrawn[positionPct]));
    profile.forEach(({ positionPct }, index) => {
      const nextPct = profile[index + 1]?.positionPct ?? Infinity;
      isDrawn.fill(1, positionPct, nextPct - positionPct <= SAME_LINE_PCT ? nextPct : positionPct + 1);
    });
  }
  return points.sort((a, b) => a.positionPct - b.positionPct);
}

/** For each direction, the latest running current seen at each position. @param runs newest first */
export function profilesOf(runs: readonly Run[]): Profiles {
  const along = (direction: Direction) => profileAlong(runs.filter((run) => run.direction === direction));
  return { opening: along('opening'), closing: along('closing') };
}
