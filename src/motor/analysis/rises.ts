/**
 * Finds places where the current of one run stands above the load on both sides of them, and further than it swings
 * elsewhere. It works on the logarithm of the current, so that a rise is the same share on a light and a heavy load.
 */
import { differences, highest, mean, median, quantile, slopesOf } from './statistics';
import { levelOf, type Step } from './steps';
import { areNear, contains, lengthPct, spanOf, type Stretch } from './stretch';
import { REPORTS, RISE } from './tuning';

export interface Rise {
  positionPct: number;
  stretch: Stretch;
  /** 0.4 is 40 % more current. */
  share: number;
}

interface Point {
  positionPct: number;
  /** The logarithm of the current, less the run's own slope. */
  level: number;
  readings: number;
}

/** Some points in a row, measured against the points beside them. */
interface Window {
  from: number;
  count: number;
  /** Above the higher of its two sides, so that a dip is not taken for the load. */
  height: number;
  /** Above the middle of its two sides, which no slope changes. */
  bend: number;
}

function pointsOf(travel: readonly Step[]): Point[] {
  // Where the load is very light, a small rise would be a large share of it.
  const lowestMa = Math.max(REPORTS.idleMa, levelOf(travel) / 2);
  const logOf = (step: Step) => Math.log(Math.max(lowestMa, step.currentMa));
  const slopes = slopesOf(travel, (step) => step.positionPct, logOf);
  // Only a slope that most of the travel agrees on, so that the climb out of a dip does not tilt the rest.
  const isSloped = quantile(slopes, 1 - RISE.slopeAgreed) * quantile(slopes, RISE.slopeAgreed) > 0;
  const slope = isSloped ? median(slopes) : 0;
  return travel
    .map((step) => ({
      positionPct: step.positionPct,
      level: logOf(step) - slope * step.positionPct,
      readings: step.readings,
    }))
    .sort((a, b) => a.positionPct - b.positionPct);
}

/** Gives the mean of any of the values in a row, in constant time. */
function averager(values: readonly number[]): (from: number, until: number) => number {
  const totals = [0];
  values.forEach((value, index) => totals.push((totals[index] ?? 0) + value));
  return (from, until) => ((totals[until] ?? NaN) - (totals[from] ?? NaN)) / (until - from);
}

/** Measures windows of the points. One that lacks a side has a height of NaN. */
function measurer(points: readonly Point[], sideCount: number): (from: number, count: number) => Window {
  const level = averager(points.map((point) => point.level));
  return (from, count) => {
    // A rise fades out, so the sides keep clear of its edges as far as there is room.
    const skirt = Math.round(count * RISE.skirtShare);
    const leftEnd = Math.min(from, Math.max(2, from - skirt));
    const rightStart = Math.max(from + count, Math.min(points.length - 2, from + count + skirt));
    const leftStart = Math.max(0, leftEnd - sideCount);
    const rightEnd = Math.min(points.length, rightStart + sideCount);

    const inside = level(from, from + count);
    const left = level(leftStart, leftEnd);
    const right = level(rightStart, rightEnd);
    return { from, count, height: inside - Math.max(left, right), bend: inside - (left + right) / 2 };
  };
}

const meanLevel = (points: readonly Point[]) => mean(points.map((point) => point.level));

const spacingPctOf = (points: readonly Point[]) => median(differences(points.map((point) => point.positionPct)));

const sideCountOf = (points: readonly Point[]) =>
  Math.max(2, Math.round(Math.min(RISE.sidePct / spacingPctOf(points), points.length * RISE.sideShare)));

/** Tries windows of every width along the travel, and gives the one that stands out most surely. */
function strongestRise(points: readonly Point[], sideCount: number, spacingPct: number) {
  const measure = measurer(points, sideCount);
  const readings = averager(points.map((point) => point.readings));
  const fewestReadings = spacingPct >= REPORTS.sparsePct ? 1 : 2;
  let best: (Window & { strength: number }) | null = null;
  for (let count = 1; count * spacingPct <= RISE.widestPct; count = Math.ceil(count * 1.25)) {
    // More points make its height surer, but only as far as its sides are sure.
    const sureness = 1 / Math.sqrt(1 / count + RISE.sideDoubt / sideCount);
    for (let from = 1; from + count < points.length; from++) {
      const window = measure(from, count);
      const { height } = window;
      if (height * sureness <= (best?.strength ?? 0) || height < Math.log1p(RISE.swell)) continue;
      if (readings(from, from + count) * count < fewestReadings) continue;
      best = { ...window, strength: height * sureness };
    }
  }
  return best;
}

/** The points of a window, and those next to it that are still above half its height. */
function grown(points: readonly Point[], { from, count, height }: Window): Point[] {
  const halfway = meanLevel(points.slice(from, from + count)) - height / 2;
  const first = points.findLastIndex((point, index) => index === 0 || (index < from && point.level < halfway)) + 1;
  const until = points.findIndex((point, index) => index >= from + count && point.level < halfway);
  return points.slice(first, until);
}

/** How far windows of this width swing about their sides. Noise, gear ripple and a rough drive all show in it. */
function swingOf(points: readonly Point[], count: number, sideCount: number): number {
  const measure = measurer(points, sideCount);
  const heights = points.map((_, from) => Math.abs(measure(from, Math.min(count, sideCount)).bend));
  return quantile(heights.filter(Number.isFinite), RISE.swingShare) || 0;
}

/** Its place is its centre of gravity, so that half-raised points at its edges count for half. */
function riseOf(inside: readonly Point[], height: number): Rise {
  const base = meanLevel(inside) - height;
  const positionPct = mean(inside.map((point) => point.positionPct * (point.level - base))) / height;
  return { positionPct: Math.round(positionPct), stretch: spanOf(inside), share: Math.expm1(height) };
}

/** A sharp step up to a load that lasts until an end of the travel seen, and is the shorter part of it. */
function raisedEnd(points: readonly Point[], sideCount: number): Rise | null {
  const level = averager(points.map((point) => point.level));
  const stepAt = (edge: number) => level(edge, edge + sideCount) - level(edge - sideCount, edge);
  const edge = highest([...points.keys()], (index) => Math.abs(stepAt(index))) ?? 0;
  const height = Math.abs(stepAt(edge));
  const raised = stepAt(edge) > 0 ? points.slice(edge) : points.slice(0, edge);
  const isSharp =
    Math.max(Math.abs(stepAt(edge - sideCount)), Math.abs(stepAt(edge + sideCount))) < height / RISE.atEndTimesSteeper;
  const isTight = height >= Math.log1p(RISE.atEnd) && lengthPct(spanOf(raised)) >= RISE.atEndPct;
  return isSharp && isTight && raised.length < points.length / 2 ? riseOf(raised, height) : null;
}

/** The swells and tight spots of a steady travel, and whether its current is too uneven for a tight spot to show. */
export function findRises(travel: readonly Step[]): { rises: Rise[]; isUneven: boolean } {
  const points = pointsOf(travel);
  const [sideCount, spacingPct] = [sideCountOf(points), spacingPctOf(points)];
  const found: { inside: Point[]; height: number; strength: number }[] = [];
  const without = (some: typeof found) => points.filter((point) => !some.some((it) => it.inside.includes(point)));

  // Each rise is cut out in turn, so that one beside it gets a true side to be measured against.
  while (found.length < RISE.mostPerRun) {
    const rest = without(found);
    const window = strongestRise(rest, sideCount, spacingPct);
    if (!window) break;
    found.push({ inside: grown(rest, window), ...window });
  }

  const isFew = (count: number) => without(found.slice(0, count)).length >= (1 - RISE.leftOutOfSwing) * points.length;
  const calm = without(found.filter((_, index) => index === 0 || isFew(index + 1)));
  const smallestShown = (count: number) =>
    (RISE.timesSwing + RISE.timesSwingIfNarrow / count) * swingOf(calm, count, sideCount);
  // An uneven load dips as far as it rises. A tight spot only rises.
  const upsideDown = calm.map((point) => ({ ...point, level: -point.level }));
  const dip = strongestRise(upsideDown, sideCount, spacingPct)?.strength ?? 0;
  const rises = found
    .filter(({ inside, height, strength }) => height >= smallestShown(inside.length) && strength >= RISE.timesDip * dip)
    .map(({ inside, height }) => riseOf(inside, height))
    // What is found around a rise that was cut out is only its foot.
    .filter((rise, index, all) => all.slice(0, index).every((it) => !areNear(it.stretch, rise.stretch)));
  const atEnd = rises.length === 0 ? raisedEnd(points, sideCount) : null;
  return {
    rises: atEnd ? [atEnd] : rises,
    isUneven: smallestShown(Math.ceil(sideCount / 2)) > Math.log1p(RISE.mustShow),
  };
}

/** Whether a travel went over the place of another run's rise, and clearly did not rise there. */
export function lacksRise(travel: readonly Step[], { stretch, share }: Rise): boolean {
  const points = pointsOf(travel);
  const sideCount = sideCountOf(points);
  const reachPct = spacingPctOf(points) / 2;
  const place = { fromPct: stretch.fromPct - reachPct, toPct: stretch.toPct + reachPct };
  const inside = points.filter((point) => contains(place, point.positionPct));
  const left = points.filter((point) => point.positionPct < place.fromPct).slice(-sideCount);
  const right = points.filter((point) => point.positionPct > place.toPct).slice(0, sideCount);
  // Against the lower side, so that a gust on the other cannot hide it.
  const base = Math.min(...[left, right].map(meanLevel).filter(Number.isFinite));
  return meanLevel(inside) - base < RISE.goneBelow * Math.log1p(share);
}
