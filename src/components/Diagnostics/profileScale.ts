import type { ProfilePoint } from '../../motor/analysis/steps';

const STEPS_MA = [100, 250, 500, 1_000, 2_000, 5_000, 10_000];
const LARGEST_STEP_MA = 25_000;
const MOST_STEPS = 5;
const EMPTY_SCALE_MA = 1_500;
/** A threshold further above the current than this is left off the scale, where it would flatten the lines. */
const THRESHOLD_REACH = 1.35;

/** A current axis from zero, in round steps, with a little room above the highest point. */
export function currentAxis(profiles: readonly (readonly ProfilePoint[])[], thresholdMa: number | null) {
  const highestMa = Math.max(0, ...profiles.flat().map(({ currentMa }) => currentMa)) || EMPTY_SCALE_MA;
  const isNear = thresholdMa !== null && thresholdMa <= highestMa * THRESHOLD_REACH;
  const neededMa = Math.max(highestMa, isNear ? thresholdMa : 0) * 1.08;
  const stepMa = STEPS_MA.find((step) => neededMa <= step * MOST_STEPS) ?? LARGEST_STEP_MA;
  return { stepMa, topMa: Math.ceil(neededMa / stepMa) * stepMa };
}
