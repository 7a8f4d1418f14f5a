export interface TemperaturePoint {
  atMs: number;
  /** Null from the moment the reading or the link was lost. */
  ambientC: number | null;
}

export const MAX_TEMPERATURE_POINTS = 240;

/** Adds a reading. A full log halves its detail, keeping extremes and gaps, so that it still reaches back to the start. */
export function logTemperature(log: readonly TemperaturePoint[], point: TemperaturePoint): readonly TemperaturePoint[] {
  if ((log.at(-1)?.ambientC ?? null) === point.ambientC) return log;
  if (log.length < MAX_TEMPERATURE_POINTS) return [...log, point];

  const halved = log.slice(0, 1);
  for (let start = 1; start < log.length; start += 6) {
    const group = log.slice(start, start + 6);
    const known = group.filter((each) => each.ambientC !== null).sort((a, b) => (a.ambientC ?? 0) - (b.ambientC ?? 0));
    const kept = [known[0], known.at(-1), group.find((each) => each.ambientC === null)];
    halved.push(...group.filter((each) => kept.includes(each)));
  }
  return [...halved, point];
}
