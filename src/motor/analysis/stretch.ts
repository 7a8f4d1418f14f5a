/** A part of the travel. `fromPct` is the more closed end, whichever way the motor ran. */
export interface Stretch {
  fromPct: number;
  toPct: number;
}

export const stretchBetween = (aPct: number, bPct: number): Stretch => ({
  fromPct: Math.min(aPct, bPct),
  toPct: Math.max(aPct, bPct),
});

export const lengthPct = ({ fromPct, toPct }: Stretch) => toPct - fromPct;

/** Negative when the two are apart. */
export const overlapPct = (a: Stretch, b: Stretch) => Math.min(a.toPct, b.toPct) - Math.max(a.fromPct, b.fromPct);

export const contains = ({ fromPct, toPct }: Stretch, positionPct: number) =>
  positionPct >= fromPct && positionPct <= toPct;

/** How many points of the stretch lie in any of the others, which must not overlap each other. */
export const coveredPct = (stretch: Stretch, others: readonly Stretch[]) =>
  others.reduce((sum, other) => sum + Math.max(0, overlapPct(stretch, other)), 0);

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
