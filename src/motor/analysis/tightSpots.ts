/** Finds places where one run's current stands above the load on both sides of them. Distances are in points. */
import { averager, type Average } from './averager';
import { currentsOf, pointsWithin, type ProfilePoint } from './loadProfile';
import { findRaisedEnd } from './raisedEnd';
import { withoutRipple } from './ripple';
import { mean, median, quantile, scatter, sum, trendOf } from './statistics';
import { lengthPct, overlapPct, type Stretch } from './stretch';

export interface Rise {
  positionPct: number;
  stretch: Stretch;
  /** 0.4 is 40 % more current. */
  share: number;
  extraMa: number;
}

const WIDTHS_PCT = [3, 5, 8, 12, 18, 26, 36];
const WIDE_PCT = 18;
/** The sides of a wide spot are themselves a little raised, so it measures lower. */
const MIN_RISE = { narrow: 0.2, wide: 0.17, overEachSide: 0.08, ma: 40 };
/** How many standard errors a rise must clear, given the run's own scatter. */
const MIN_SIGMAS = { overall: 4.2, overEachSide: 2.2 };
const SIDE_PCT = 9;
/** With readings this far apart, a tight spot may get only one of them. */
const SPARSE_PCT = 4;
/** An uneven load dips as far as it rises. A tight spot only rises. */
const RIPPLE = { timesDip: 1.7, dipQuantile: 0.1, aroundPct: 12 };
const MAX_CANDIDATES = 6;
const MAX_SPOTS = 4;

/** What a rise is measured against, learnt from the run itself. */
interface Background {
  noiseMa: number;
  slopeMaPerPct: number;
  /** Where the load is very light, a small rise would be a large share of it. */
  lowestBaseMa: number;
  minExtraMa: number;
  spacingPct: number;
}

function backgroundOf(profile: readonly ProfilePoint[], currentStepMa: number): Background {
  const currents = currentsOf(profile);
  const gaps = profile.slice(1).map((point, index) => point.positionPct - (profile[index]?.positionPct ?? 0));
  return {
    noiseMa: scatter(currents),
    slopeMaPerPct: trendOf(
      profile,
      (it) => it.positionPct,
      (it) => it.currentMa,
      12,
    ),
    lowestBaseMa: median(currents) / 2,
    minExtraMa: Math.max(MIN_RISE.ma, 1.05 * currentStepMa),
    spacingPct: median(gaps),
  };
}

interface Bump {
  window: Stretch;
  left: Average;
  right: Average;
  strength: number;
}

const lineAt = ({ left, right }: Pick<Bump, 'left' | 'right'>, pct: number) =>
  left.currentMa + ((right.currentMa - left.currentMa) * (pct - left.atPct)) / (right.atPct - left.atPct);

/** A load that steps up and stays is above only one side. A slope is allowed for. */
function isAboveSide(inside: Average, side: Average, { slopeMaPerPct, noiseMa }: Background): boolean {
  const overMa = inside.currentMa - side.currentMa + Math.max(0, slopeMaPerPct * (side.atPct - inside.atPct));
  const errorMa = noiseMa * Math.sqrt(1 / inside.count + 1 / side.count);
  return overMa >= MIN_RISE.overEachSide * inside.currentMa && overMa >= MIN_SIGMAS.overEachSide * errorMa;
}

/** Tries windows of every width along the profile against the line between their two sides. */
function strongestBump(profile: readonly ProfilePoint[], background: Background): Bump | null {
  const { noiseMa, lowestBaseMa, minExtraMa, spacingPct } = background;
  const average = averager(profile);
  const [firstPct, lastPct] = [profile[0]?.positionPct ?? 0, profile.at(-1)?.positionPct ?? 0];
  const sidePct = Math.ceil(Math.max(Math.min(SIDE_PCT, (lastPct - firstPct) / 6), 3 * spacingPct));
  let best: Bump | null = null;

  for (const widthPct of WIDTHS_PCT) {
    const skirtPct = Math.min(6, Math.ceil(widthPct / 4) + 1);
    const minShare = widthPct >= WIDE_PCT ? MIN_RISE.wide : MIN_RISE.narrow;
    for (let fromPct = firstPct + 1; fromPct + widthPct <= lastPct; fromPct += Math.ceil(widthPct / 10)) {
      const toPct = fromPct + widthPct - 1;
      const inside = average(fromPct, toPct);
      if (inside.count < (spacingPct >= SPARSE_PCT ? 1 : 2)) continue;
      // Near an end of the profile, the skirt gives way so that a side is left.
      const leftPct = Math.max(fromPct - 1 - skirtPct, Math.min(fromPct - 1, firstPct + 1));
      const rightPct = Math.min(toPct + 1 + skirtPct, Math.max(toPct + 1, lastPct - 1));
      const left = average(leftPct - sidePct + 1, leftPct);
      const right = average(rightPct, rightPct + sidePct - 1);
      const baseMa = lineAt({ left, right }, inside.atPct);
      const extraMa = inside.currentMa - baseMa;
      if (!(extraMa >= minExtraMa && extraMa >= minShare * Math.max(baseMa, lowestBaseMa))) continue;

      const strength = extraMa / Math.sqrt(1 / inside.count + 0.25 / left.count + 0.25 / right.count);
      if (strength < MIN_SIGMAS.overall * noiseMa || strength <= (best?.strength ?? 0)) continue;
      if (isAboveSide(inside, left, background) && isAboveSide(inside, right, background)) {
        best = { window: { fromPct, toPct }, left, right, strength };
      }
    }
  }
  return best;
}

/** The crests within a bump, each as wide as it is at half its height. A wide window may hold two spots. */
function crestsOf(
  profile: readonly ProfilePoint[],
  bump: Bump,
  { lowestBaseMa, spacingPct, noiseMa }: Background,
): Rise[] {
  const near = pointsWithin(profile, bump.left.atPct + 0.5, bump.right.atPct - 0.5).map(
    ({ positionPct, currentMa }) => ({
      positionPct,
      currentMa: currentMa - lineAt(bump, positionPct),
    }),
  );
  const inWindow = near.filter(
    ({ positionPct }) => positionPct >= bump.window.fromPct && positionPct <= bump.window.toPct,
  );
  const heightMa = quantile(
    inWindow.map((point) => point.currentMa),
    0.7,
  );
  const groups: (typeof near)[] = [];
  let lowPoints: number[] = [];
  for (const point of near) {
    if (point.currentMa < heightMa / 2) {
      lowPoints.push(point.currentMa);
      continue;
    }
    const isValley =
      lowPoints.length * spacingPct >= 4 && mean(lowPoints) + noiseMa / Math.sqrt(lowPoints.length) < 0.42 * heightMa;
    const isOutside =
      lowPoints.length > 0 && (point.positionPct <= bump.window.fromPct || point.positionPct > bump.window.toPct);
    if (isValley || isOutside || groups.length === 0) groups.push([]);
    groups.at(-1)?.push(point);
    lowPoints = [];
  }

  const area = (group: typeof near) => sum(group.map((point) => point.currentMa));
  const largest = Math.max(...groups.map(area));
  return groups
    .filter((group) => area(group) === largest || (area(group) >= largest / 3 && group.length >= 2))
    .map((group) => {
      const centrePct = sum(group.map((point) => point.positionPct * point.currentMa)) / area(group);
      const extraMa = area(group) / group.length;
      return {
        positionPct: Math.round(centrePct),
        stretch: { fromPct: group[0]?.positionPct ?? 0, toPct: group.at(-1)?.positionPct ?? 0 },
        share: extraMa / Math.max(lineAt(bump, centrePct), lowestBaseMa),
        extraMa,
      };
    });
}

/**
 * Whether a crest stands further above the level around it than the current elsewhere dips below its own.
 * @param leftOut the crest and any partner, since the valley between a pair of tight spots is no dip
 */
function standsOutOfRipple(
  profile: readonly ProfilePoint[],
  { stretch, share }: Rise,
  leftOut: readonly Rise[],
  background: Background,
): boolean {
  const { fromPct, toPct } = stretch;
  const outside = profile.filter(({ positionPct }) =>
    leftOut.every((it) => positionPct < it.stretch.fromPct - 1 || positionPct > it.stretch.toPct + 1),
  );
  const average = averager(profile);
  const averageOutside = averager(outside);
  const heightOf = (here: Average, aroundPct: number) => {
    const around = pointsWithin(outside, here.atPct - aroundPct, here.atPct + aroundPct);
    const levelMa = median(around.map((it) => it.currentMa - background.slopeMaPerPct * (it.positionPct - here.atPct)));
    return (here.currentMa - levelMa) / Math.max(levelMa, background.lowestBaseMa);
  };
  const reachPct = Math.max(1, Math.min(4, Math.floor(lengthPct(stretch) / 2)));
  const heights = outside
    .filter((_, index) => outside.length < 40 || index % 2 === 0)
    .map(({ positionPct }) =>
      heightOf(averageOutside(positionPct - reachPct, positionPct + reachPct), RIPPLE.aroundPct),
    );
  const dip = -quantile(heights, RIPPLE.dipQuantile);
  const height = heightOf(average(fromPct, toPct), lengthPct(stretch) / 2 + 2 * RIPPLE.aroundPct);
  return Math.min(share, height) >= RIPPLE.timesDip * dip;
}

/** The tight spots of one run, the worst first. */
export function findTightSpots(measured: readonly ProfilePoint[], currentStepMa: number): Rise[] {
  if (measured.length < 5) return [];
  const profile = withoutRipple(measured);
  const background = backgroundOf(profile, currentStepMa);
  const crests: Rise[] = [];
  let rest = profile;
  while (crests.length < MAX_CANDIDATES) {
    const bump = strongestBump(rest, background);
    const found = bump ? crestsOf(rest, bump, background) : [];
    if (!bump || found.length === 0) break;
    crests.push(...found);
    // With this bump levelled, one beside it gets a true side to be measured against.
    const fromPct = Math.min(bump.window.fromPct, ...found.map(({ stretch }) => stretch.fromPct)) - 1;
    const toPct = Math.max(bump.window.toPct, ...found.map(({ stretch }) => stretch.toPct)) + 1;
    rest = rest.map((point) =>
      point.positionPct < fromPct || point.positionPct > toPct
        ? point
        : { ...point, currentMa: lineAt(bump, point.positionPct) },
    );
  }

  const raisedEnd = findRaisedEnd(rest, background.minExtraMa);
  const weight = ({ share, stretch }: Rise) => share * Math.sqrt(lengthPct(stretch) + 1);
  const spots = crests
    .filter(({ stretch }) => lengthPct(stretch) > 0 || background.spacingPct >= SPARSE_PCT)
    .sort((a, b) => weight(b) - weight(a))
    .slice(0, MAX_SPOTS)
    .filter((crest) => standsOutOfRipple(profile, crest, crests.length === 2 ? crests : [crest], background));
  const isApart = raisedEnd && spots.every(({ stretch }) => overlapPct(stretch, raisedEnd.stretch) < 0);
  return isApart ? [...spots, raisedEnd] : spots;
}

/** How far the current over a stretch stands above its sides, as a share; null unless both sides were seen. */
export function riseOver(profile: readonly ProfilePoint[], { fromPct, toPct }: Stretch): number | null {
  const average = averager(profile);
  const inside = average(fromPct, toPct);
  const left = average(fromPct - 2 - SIDE_PCT, fromPct - 2);
  const right = average(toPct + 2, toPct + 2 + SIDE_PCT);
  const share = inside.currentMa / lineAt({ left, right }, inside.atPct) - 1;
  return Number.isFinite(share) ? share : null;
}
