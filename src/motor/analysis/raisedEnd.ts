/** Finds a tight stretch that reaches an end of the travel seen, and so has only one side to stand above. */
import { currentsOf, pointsWithin, type ProfilePoint } from './loadProfile';
import { highest, mean, median, scatter } from './statistics';
import type { Rise } from './tightSpots';

/** A seal is shorter than this, and a load that lasts for half the way may just be how the mechanism is built. */
const LENGTH = { minPct: 14, maxShare: 0.47 };
const MIN_RISE = { usual: 0.28, anyLength: 0.9, sigmas: 6 };
/** The current must change within this many points of the edge, and be level for this many on both sides. */
const EDGE_PCT = 3;
const SIDE_PCT = 7;
const MAX_SLOPE_SHARE = 0.35;

function stepAt(profile: readonly ProfilePoint[], edgePct: number, outward: 1 | -1) {
  const side = (sign: number, index: number) => {
    const [nearPct, farPct] = [EDGE_PCT + index * SIDE_PCT, EDGE_PCT + (index + 1) * SIDE_PCT].map(
      (pct) => edgePct + sign * pct,
    ) as [number, number];
    return currentsOf(pointsWithin(profile, Math.min(nearPct, farPct), Math.max(nearPct, farPct)));
  };
  const [high, low] = [side(outward, 0), side(-outward, 0)];
  const stepMa = mean(high) - mean(low);
  const slopeMa = Math.max(
    Math.abs(mean(side(outward, 1)) - mean(high)),
    Math.abs(mean(side(-outward, 1)) - mean(low)),
  );
  return {
    stepMa,
    baseMa: mean(low),
    isSharp: slopeMa <= MAX_SLOPE_SHARE * stepMa,
    points: Math.min(high.length, low.length),
  };
}

export function findRaisedEnd(profile: readonly ProfilePoint[], minExtraMa: number): Rise | null {
  const [firstPct, lastPct] = [profile[0]?.positionPct ?? 0, profile.at(-1)?.positionPct ?? 0];
  const reach = Math.max(1, Math.round((profile.length * (EDGE_PCT + SIDE_PCT)) / (lastPct - firstPct + 1)));
  const currents = currentsOf(profile);
  const changeMa = (index: number) =>
    mean(currents.slice(index, index + reach)) - mean(currents.slice(Math.max(0, index - reach), index));
  const inner = profile.flatMap(({ positionPct }, index) =>
    Math.min(positionPct - firstPct, lastPct - positionPct) >= LENGTH.minPct ? [index] : [],
  );
  const edge = highest(inner, (index) => Math.abs(changeMa(index)));
  if (edge === undefined) return null;

  const edgePct = profile[edge]?.positionPct ?? 0;
  const outward = changeMa(edge) > 0 ? 1 : -1;
  const { stepMa, baseMa, isSharp, points } = stepAt(profile, edgePct, outward);
  const stretch = outward > 0 ? { fromPct: edgePct, toPct: lastPct } : { fromPct: firstPct, toPct: edgePct };
  const share = stepMa / Math.max(baseMa, median(currents) / 2);
  const isShort = stretch.toPct - stretch.fromPct <= LENGTH.maxShare * (lastPct - firstPct);
  const isClear = stepMa >= minExtraMa && stepMa >= MIN_RISE.sigmas * scatter(currents) * Math.sqrt(1 / points);
  if (!isSharp || !isClear || share < (isShort ? MIN_RISE.usual : MIN_RISE.anyLength)) return null;
  return { positionPct: Math.round((stretch.fromPct + stretch.toPct) / 2), stretch, share, extraMa: stepMa };
}
