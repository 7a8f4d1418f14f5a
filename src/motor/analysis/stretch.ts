import { TRAVEL } from './tuning';

/** A part of the travel. `fromPct` is the more closed end, whichever way the motor ran. */
export interface Stretch {
  fromPct: number;
  toPct: number;
}

export const stretchBetween = (aPct: number, bPct: number): Stretch => ({
  fromPct: Math.min(aPct, bPct),
  toPct: Math.max(aPct, bPct),
});

/** From the first of some places to the last. */
export const spanOf = (places: readonly { positionPct: number }[]) =>
  stretchBetween(places[0]?.positionPct ?? 0, places.at(-1)?.positionPct ?? 0);

export const lengthPct = ({ fromPct, toPct }: Stretch) => toPct - fromPct;

/** Whether two stretches overlap, or all but touch. */
export const areNear = (a: Stretch, b: Stretch) =>
  Math.max(a.fromPct, b.fromPct) - Math.min(a.toPct, b.toPct) <= TRAVEL.samePlacePct / 2;

export const contains = ({ fromPct, toPct }: Stretch, positionPct: number) =>
  positionPct >= fromPct && positionPct <= toPct;

/** The parts of the others that lie in the stretch. */
export const within = (stretch: Stretch, others: readonly Stretch[]): Stretch[] =>
  others
    .map(({ fromPct, toPct }) => ({
      fromPct: Math.max(fromPct, stretch.fromPct),
      toPct: Math.min(toPct, stretch.toPct),
    }))
    .filter((part) => lengthPct(part) > 0);

/** Whether the stretch lies wholly in one of the others. */
export const isCovered = (stretch: Stretch, others: readonly Stretch[]) =>
  others.some((other) => contains(other, stretch.fromPct) && contains(other, stretch.toPct));

/** The same travel in order, with stretches joined where they are no further apart than the gap. */
export function joined(stretches: readonly Stretch[], gapPct = 0): Stretch[] {
  const result: Stretch[] = [];
  for (const { fromPct, toPct } of [...stretches].sort((a, b) => a.fromPct - b.fromPct)) {
    const last = result.at(-1);
    if (last && fromPct - last.toPct <= gapPct) last.toPct = Math.max(last.toPct, toPct);
    else result.push({ fromPct, toPct });
  }
  return result;
}

/** For example "from 0 to 40 % and from 55 to 100 %". */
export function describeStretches(stretches: readonly Stretch[]): string {
  if (stretches.length > 2) return `${describeStretches(joined(stretches, 100))} with gaps`;
  return stretches.map(({ fromPct, toPct }) => `from ${Math.round(fromPct)} to ${Math.round(toPct)} %`).join(' and ');
}
