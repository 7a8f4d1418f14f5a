import type { ProfilePoint } from './loadProfile';

export interface Average {
  count: number;
  atPct: number;
  currentMa: number;
}

/** The means over any stretch of a profile, each in constant time. */
export function averager(profile: readonly ProfilePoint[]): (fromPct: number, toPct: number) => Average {
  const [counts, positions, currents] = [new Float64Array(102), new Float64Array(102), new Float64Array(102)];
  let next = 0;
  for (let pct = 0; pct <= 100; pct++) {
    const point = profile[next]?.positionPct === pct ? profile[next++] : undefined;
    counts[pct + 1] = (counts[pct] ?? 0) + (point ? 1 : 0);
    positions[pct + 1] = (positions[pct] ?? 0) + (point ? pct : 0);
    currents[pct + 1] = (currents[pct] ?? 0) + (point?.currentMa ?? 0);
  }
  return (fromPct, toPct) => {
    const from = fromPct < 0 ? 0 : fromPct > 101 ? 101 : fromPct;
    const to = toPct > 100 ? 101 : toPct < 0 ? 0 : toPct + 1;
    const count = (counts[to] ?? 0) - (counts[from] ?? 0);
    const atPct = ((positions[to] ?? 0) - (positions[from] ?? 0)) / count;
    return { count, atPct, currentMa: ((currents[to] ?? 0) - (currents[from] ?? 0)) / count };
  };
}
