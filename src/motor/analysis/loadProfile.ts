/** Current against position for the steady travel of one run. */
import type { Moment, Motion } from './motion';
import { median } from './statistics';
import { joined, lengthPct, type Stretch } from './stretch';

/** The mean running current seen at one whole percent of travel. */
export interface ProfilePoint {
  positionPct: number;
  currentMa: number;
  readings: number;
}

/** A lone reading this far above both neighbours is electrical noise, if they are close enough to have felt a rub. */
const SPIKE = { rise: 1.5, neighboursWithinPct: 6 };
/** A tight spot could hide in a longer gap between readings. */
const LONGEST_GAP_PCT = 8;
const MIN_JUDGED = { pct: 20, shareOfLimit: 0.4, pieceOfPct: 5, points: 5 };
const RAISED_END = { rise: 1.2, maxPct: 20, comparedFromPct: 8, comparedToPct: 25 };

export const pointsWithin = (profile: readonly ProfilePoint[], fromPct: number, toPct: number) =>
  profile.filter(({ positionPct }) => positionPct >= fromPct && positionPct <= toPct);

export const currentsOf = (points: readonly ProfilePoint[]) => points.map((point) => point.currentMa);

function withoutSpike(moment: Moment, before?: Moment, after?: Moment): number {
  if (!before || !after || after.progressPct - before.progressPct > SPIKE.neighboursWithinPct) return moment.meanMa;
  const aroundMa = Math.max(before.meanMa, after.meanMa);
  return moment.meanMa > SPIKE.rise * aroundMa ? aroundMa : moment.meanMa;
}

/** @param travel the moments to draw on, each with a current */
export function profileOf(
  { dwells, stepPct, secondsPerPct, positionAt }: Motion,
  travel: readonly Moment[],
): ProfilePoint[] {
  if (!positionAt) return [];
  const points = new Map<number, ProfilePoint>();
  let dwellIndex = 0;
  travel.forEach((moment, index) => {
    let { progressPct } = moment;
    while ((dwells[dwellIndex]?.progressPct ?? Infinity) < progressPct) dwellIndex++;
    const dwell = dwells[dwellIndex];
    if (stepPct && stepPct > 1 && secondsPerPct && dwell && dwellIndex > 0 && dwell.moments.length > 1) {
      // Within a coarse step, the time since it began tells how far the motor has come.
      progressPct +=
        Math.min(stepPct, ((moment.atS + moment.untilS) / 2 - dwell.arrivedS) / secondsPerPct) - stepPct / 2;
    }
    const positionPct = Math.min(100, Math.max(0, Math.round(positionAt(progressPct))));
    const point = points.get(positionPct) ?? { positionPct, currentMa: 0, readings: 0 };
    const currentMa = withoutSpike(moment, travel[index - 1], travel[index + 1]);
    point.readings += moment.readings;
    point.currentMa += ((currentMa - point.currentMa) * moment.readings) / point.readings;
    points.set(positionPct, point);
  });
  return [...points.values()].sort((a, b) => a.positionPct - b.positionPct);
}

/** How many points at the front stand above those further in. With one side unseen, they might be a tight spot. */
function raisedAtFront(points: readonly ProfilePoint[]): number {
  const distancePct = ({ positionPct }: ProfilePoint) => Math.abs(positionPct - (points[0]?.positionPct ?? 0));
  const inner = points.filter(
    (it) => distancePct(it) >= RAISED_END.comparedFromPct && distancePct(it) <= RAISED_END.comparedToPct,
  );
  const raisedMa = RAISED_END.rise * median(currentsOf(inner));
  return Math.max(
    0,
    points.findIndex((it) => !(it.currentMa > raisedMa) || distancePct(it) > RAISED_END.maxPct),
  );
}

/** The travel in which a tight spot would have shown. A run that could lie wholly inside one has none. */
export function judgedStretches(profile: readonly ProfilePoint[], limitPct: number): Stretch[] {
  const points = profile.slice(raisedAtFront(profile), profile.length - raisedAtFront([...profile].reverse()));
  const places = points.map(({ positionPct }) => ({ fromPct: positionPct, toPct: positionPct }));
  const [whole] = joined(places, 100);
  const neededPct = Math.min(MIN_JUDGED.pct, MIN_JUDGED.shareOfLimit * limitPct);
  if (!whole || lengthPct(whole) < neededPct || points.length < MIN_JUDGED.points) return [];
  return joined(places, LONGEST_GAP_PCT).filter((piece) => lengthPct(piece) >= MIN_JUDGED.pieceOfPct);
}
