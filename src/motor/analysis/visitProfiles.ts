import type { Direction } from '../messages';
import type { ProfilePoint, Run } from './run';

export type Profiles = Record<Direction, readonly ProfilePoint[]>;

/** For each direction, the latest running current seen at each position. @param runs newest first */
export function profilesOf(runs: readonly Run[]): Profiles {
  const along = (direction: Direction) => {
    const points = runs.filter((run) => run.direction === direction).flatMap((run) => run.profile);
    const latest = new Map(points.reverse().map((point) => [point.positionPct, point]));
    return [...latest.values()].sort((a, b) => a.positionPct - b.positionPct);
  };
  return { opening: along('opening'), closing: along('closing') };
}
