export interface Random {
  /** Uniform in [min, max). */
  getUniform(min: number, max: number): number;
  getNormal(mean: number, standardDeviation: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A seeded generator (Mulberry32), so that a simulation can be repeated. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return ((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32;
  }

  return {
    getUniform: (min, max) => min + getFraction() * (max - min),
    // Box-Muller transform.
    getNormal: (mean, standardDeviation) =>
      mean + standardDeviation * Math.sqrt(-2 * Math.log(1 - getFraction())) * Math.cos(2 * Math.PI * getFraction()),
    pickItem: (items) => items[Math.floor(getFraction() * items.length)]!,
  };
}
