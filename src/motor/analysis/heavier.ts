/** Compares a run with earlier runs the same way, which shows a drag that has no bump or lies in the start. */
import { meanMaOf, type Run } from './run';
import { sum } from './statistics';
import type { Step } from './steps';
import { contains, lengthPct, spanOf, type Stretch } from './stretch';
import { HEAVIER, REPORTS, TRAVEL } from './tuning';

const isSamePlace = (a: number | null, b: number | null) => Math.abs((a ?? NaN) - (b ?? NaN)) <= TRAVEL.samePlacePct;

/** The mean currents of two runs over the part of a stretch that both saw; null if that is too little of it. */
function meansOver(stretch: Stretch, run: Run, other: Run): { nowMa: number; usualMa: number } | null {
  // A start can be compared only with a start at the same place.
  const areAlike = isSamePlace(run.fromPct, other.fromPct) && !run.partial && !other.partial;
  const stepsIn = (it: Run) => (areAlike ? it.stroke : it.profile);
  const spans = [stretch, spanOf(stepsIn(run)), spanOf(stepsIn(other))];
  const [now = [], usual = []] = [run, other].map((it) =>
    stepsIn(it).filter((step) => spans.every((span) => contains(span, step.positionPct))),
  );
  const isEnough = (steps: Step[]) =>
    sum(steps.map((step) => step.readings)) >= HEAVIER.fewestReadings &&
    lengthPct(spanOf(steps)) >= lengthPct(stretch) / 2;
  return isEnough(now) && isEnough(usual) ? { nowMa: meanMaOf(now), usualMa: meanMaOf(usual) } : null;
}

/** The share by which a run draws more than earlier ones over a stretch; NaN if none of them can say. */
export function extraShareOver(stretch: Stretch, run: Run, earlier: readonly Run[]): number {
  const shares = earlier
    .slice(0, HEAVIER.runsCompared)
    .flatMap((other) => {
      const means = meansOver(stretch, run, other);
      // Where the load is very light, as in braking, a small change would be a large share of it.
      return means ? (means.nowMa - means.usualMa) / Math.max(means.usualMa, other.meanMa ?? 0, REPORTS.idleMa) : [];
    })
    .sort((a, b) => b - a);
  // Of two, the smaller counts, since a helping wind may have made one run light.
  return shares[Math.floor(shares.length / 2)] ?? NaN;
}
