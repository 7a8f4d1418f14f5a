import { NO_CURRENT_MA, type ProfilePoint } from './run';

export interface TightSpot {
  positionPct: number;
  risePct: number;
}

/** All distances are in points of travel. */
const WINDOW = 2.5;
const FLANK = { from: 6, to: 20 };
/** Pressing into a seal or an end stop raises the current of a healthy motor. */
const END_ZONE = 4;
const MIN_RISE = 0.2;
/** How many standard errors a rise must clear, given the run's own scatter. */
const MIN_SIGMAS = 4;
const MIN_WINDOW_READINGS = 2;
const MIN_FLANK_POINTS = 2;
const MAX_SPOTS = 3;

function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
}

const total = (points: ProfilePoint[], of: (point: ProfilePoint) => number) =>
  points.reduce((sum, point) => sum + of(point), 0);

const between = (profile: ProfilePoint[], from: number, to: number) =>
  profile.filter(({ positionPct }) => positionPct >= from && positionPct <= to);

/** The standard deviation of one profile point, from neighbours' differences, which slopes and bumps barely move. */
function scatterMa(profile: ProfilePoint[]): number {
  const steps = profile.slice(1).map((point, index) => Math.abs(point.currentMa - (profile[index]?.currentMa ?? 0)));
  return median(steps) / (0.6745 * Math.SQRT2);
}

/** The higher of the two sides, so that a load that simply grows along the travel is not taken for a bump. */
function surroundingMa(profile: ProfilePoint[], centre: number): number | null {
  const sides = [
    between(profile, centre - FLANK.to, centre - FLANK.from),
    between(profile, centre + FLANK.from, centre + FLANK.to),
  ].filter((side) => side.length >= MIN_FLANK_POINTS);
  return sides.length > 0 ? Math.max(...sides.map((side) => median(side.map((point) => point.currentMa)))) : null;
}

function bumpAt(profile: ProfilePoint[], centre: number, scatter: number) {
  const window = between(profile, centre - WINDOW, centre + WINDOW);
  const readings = total(window, (point) => point.readings);
  const baseMa = surroundingMa(profile, centre);
  if (readings < MIN_WINDOW_READINGS || baseMa === null || baseMa < NO_CURRENT_MA) return null;

  const excessMa = total(window, (point) => point.currentMa * point.readings) / readings - baseMa;
  const stands = excessMa >= MIN_RISE * baseMa && excessMa >= (MIN_SIGMAS * scatter) / Math.sqrt(window.length);
  // One wild reading is a spike, not a place.
  const raised = window.filter((point) => point.currentMa - baseMa >= (MIN_RISE / 2) * baseMa);
  return stands && total(raised, (point) => point.readings) >= MIN_WINDOW_READINGS
    ? { centre, baseMa, excessMa }
    : null;
}

/** Places where the current stands well above that on either side of them, the worst first. */
export function findTightSpots(whole: ProfilePoint[]): TightSpot[] {
  const profile = between(whole, END_ZONE, 100 - END_ZONE);
  const scatter = scatterMa(profile);
  const bumps = Array.from({ length: 201 }, (_, half) => bumpAt(profile, half / 2, scatter))
    .filter((bump) => bump !== null)
    .sort((a, b) => b.excessMa - a.excessMa);

  const spots: TightSpot[] = [];
  for (const { centre, baseMa, excessMa } of bumps) {
    if (spots.some((spot) => Math.abs(spot.positionPct - centre) <= FLANK.from * 2)) continue;
    const crest = between(profile, centre - FLANK.from * 1.5, centre + FLANK.from * 1.5).filter(
      (point) => point.currentMa - baseMa >= excessMa / 2,
    );
    const weight = (point: ProfilePoint) => point.currentMa - baseMa;
    spots.push({
      positionPct: Math.round(total(crest, (point) => point.positionPct * weight(point)) / total(crest, weight)),
      // Sampled current does not support a finer figure than this.
      risePct: Math.round((excessMa / baseMa) * 20) * 5,
    });
  }
  return spots.slice(0, MAX_SPOTS);
}
