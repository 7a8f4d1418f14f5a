/** The value that this share of the values lies under; NaN when there are none. */
export function quantile(values: readonly number[], share: number): number {
  // A typed array sorts natively, with no call for each comparison.
  const sorted = new Float64Array(values).sort();
  const at = (sorted.length - 1) * share;
  const below = sorted[Math.floor(at)] ?? NaN;
  return below + ((sorted[Math.ceil(at)] ?? NaN) - below) * (at % 1);
}

export const median = (values: readonly number[]) => quantile(values, 0.5);

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

export const mean = (values: readonly number[]) => sum(values) / values.length;

/** The standard deviation of a series' noise, from neighbours' differences, which slopes and bumps barely move. */
export function scatter(series: readonly number[]): number {
  const steps = series.slice(1).map((value, index) => Math.abs(value - (series[index] ?? value)));
  // For normal noise, two thirds of such differences are under 1.37 deviations.
  return steps.length > 0 ? quantile(steps, 2 / 3) / 1.37 : 0;
}

/** The usual slope of a series: the median over short spans, which a bump or a step barely moves. */
export function trendOf<T>(series: readonly T[], x: (item: T) => number, y: (item: T) => number, spans = 5): number {
  const lag = Math.ceil(series.length / spans);
  const slopes = series.slice(lag).map((later, index) => {
    const earlier = series[index] ?? later;
    return (y(later) - y(earlier)) / (x(later) - x(earlier));
  });
  return median(slopes.filter(Number.isFinite)) || 0;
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
