/** The value that this share of the values lies under; NaN when there are none. */
export function quantile(values: readonly number[], share: number): number {
  // A typed array sorts natively, with no call for each comparison.
  const sorted = new Float64Array(values).sort();
  const at = (sorted.length - 1) * share;
  const below = sorted[Math.floor(at)] ?? NaN;
  return below + ((sorted[Math.ceil(at)] ?? NaN) - below) * (at % 1);
}

export const median = (values: readonly number[]) => quantile(values, 0.5);

export const middleOf = (a: number, b: number, c: number) => Math.max(Math.min(a, b), Math.min(Math.max(a, b), c));

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

export const mean = (values: readonly number[]) => sum(values) / values.length;

/** How much each value exceeds the one before it. */
export const differences = (values: readonly number[]) =>
  values.slice(1).map((value, index) => value - (values[index] ?? value));

/** The slopes of a series over spans of an eighth of it. A bump or a step changes only a few of them. */
export function slopesOf<T>(series: readonly T[], x: (item: T) => number, y: (item: T) => number): number[] {
  // A late report makes one gap long and the next one short, so a span takes in both.
  const span = Math.max(2, Math.ceil(series.length / 8));
  const slopes = series.slice(span).map((later, index) => {
    const earlier = series[index] ?? later;
    return (y(later) - y(earlier)) / (x(later) - x(earlier));
  });
  return slopes.filter(Number.isFinite);
}

/** The first item with the highest score. */
export function highest<T>(items: readonly T[], score: (item: T) => number): T | undefined {
  let best: T | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const value = score(item);
    if (value > bestScore) {
      best = item;
      bestScore = value;
    }
  }
  return best;
}
