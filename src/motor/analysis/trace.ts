/** The last minute of current and position, and how it is thinned for drawing. */

export const TRACE_WINDOW_MS = 60_000;
/** Most motors report at least twice a second while moving, so the trace shows a longer silence as a gap. */
const GAP_MS = 1_250;

const BUCKET_MS = 1_000;
/** Twice what a minute at the fastest promised rate holds. */
const ENTRIES_KEPT = 6_000;

export type Sample = {
  atMs: number;
  currentMa: number | null;
  positionPct: number | null;
};

interface Entry extends Sample {
  /** A motor at rest reports only changes, so its values stand until the next report. */
  holds: boolean;
}

const blank = (atMs: number): Sample => ({ atMs, currentMa: null, positionPct: null });

export class Trace {
  private entries: Entry[] = [];

  add(sample: Sample, holds: boolean): void {
    this.entries.push({ ...sample, holds });
    // The newest entry before the window stays, because its values may stand into it.
    const startMs = sample.atMs - TRACE_WINDOW_MS;
    while ((this.entries[1]?.atMs ?? Infinity) <= startMs || this.entries.length > ENTRIES_KEPT) this.entries.shift();
  }

  /** Nothing is known from here until the next report. */
  interrupt(atMs: number): void {
    this.add(blank(atMs), true);
  }

  /** Points that span exactly the window ending now, with blanks for whatever is not known. */
  window(nowMs: number): Sample[] {
    const startMs = nowMs - TRACE_WINDOW_MS;
    const points: Sample[] = [];
    this.entries.forEach(({ holds, ...sample }, index) => {
      const untilMs = this.entries[index + 1]?.atMs ?? nowMs;
      if (untilMs < startMs) return;
      if (sample.atMs >= startMs) points.push(sample);
      else if (holds) points.push({ ...sample, atMs: startMs });
      if (holds && untilMs > sample.atMs) points.push({ ...sample, atMs: untilMs });
      else if (untilMs - sample.atMs > GAP_MS) points.push(blank(Math.max(startMs, sample.atMs + 1)));
    });
    if (points[0]?.atMs !== startMs) points.unshift(blank(startMs));
    if (points.at(-1)?.atMs !== nowMs) points.push(blank(nowMs));
    return thin(points);
  }
}

const isWhole = (point: Sample) => point.currentMa !== null && point.positionPct !== null;
const shape = (point?: Sample) => point && `${point.currentMa === null}${point.positionPct === null}`;

/**
 * Keeps the highest and lowest current of each second, both ends, and both sides of every gap. Buckets are
 * fixed in time, so a point that was drawn once stays as the window slides.
 */
export function thin(points: readonly Sample[]): Sample[] {
  const kept = new Set<Sample>();
  let bucket = NaN;
  let high: Sample | undefined;
  let low: Sample | undefined;
  const closeBucket = () => [high, low].forEach((point) => point && kept.add(point));

  points.forEach((point, index) => {
    const [before, after] = [points[index - 1], points[index + 1]];
    const inside = before && after && isWhole(before) && isWhole(point) && isWhole(after);
    const atEdge = !inside && (shape(before) !== shape(point) || shape(after) !== shape(point));
    const endsHold = before && point.atMs - before.atMs > BUCKET_MS;
    const startsHold = after && after.atMs - point.atMs > BUCKET_MS;
    if (atEdge || endsHold || startsHold) kept.add(point);

    if (Math.floor(point.atMs / BUCKET_MS) !== bucket) {
      closeBucket();
      bucket = Math.floor(point.atMs / BUCKET_MS);
      high = low = point;
    }
    if ((point.currentMa ?? -1) > (high?.currentMa ?? -1)) high = point;
    if ((point.currentMa ?? Infinity) < (low?.currentMa ?? Infinity)) low = point;
  });
  closeBucket();
  return points.filter((point) => kept.has(point));
}

/** A finger covers about this much of the time axis. */
const TOUCH_REACH_MS = 1_000;

/** What a touch at this time means: the highest reading within a finger's reach, else whatever stood then. */
export function valueAt(points: readonly Sample[], atMs: number): Sample {
  const distance = (point: Sample) => Math.abs(point.atMs - atMs);
  const [best] = points
    .filter((point) => distance(point) <= TOUCH_REACH_MS && point.currentMa !== null)
    .sort((a, b) => (b.currentMa ?? 0) - (a.currentMa ?? 0) || distance(a) - distance(b));
  return best ?? { ...(points.findLast((point) => point.atMs <= atMs) ?? blank(atMs)), atMs };
}
