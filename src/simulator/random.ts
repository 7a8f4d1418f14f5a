export interface Random {
  /** Uniform in [0, 1). */
  next(): number;
  /** Normal, with mean 0 and deviation 1. */
  gaussian(): number;
}

/** A linear congruential generator: good enough for noise, and the same everywhere for the same seed. */
export function seededRandom(seed: number): Random {
  let state = Math.imul(seed ^ (seed >>> 15), 0x9e3779b1) >>> 0;
  const next = () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
  return { next, gaussian: () => Math.sqrt(-2 * Math.log(1 - next())) * Math.cos(2 * Math.PI * next()) };
}
