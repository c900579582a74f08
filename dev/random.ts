/** Returns uniform values in [0, 1). */
export type RandomGenerator = () => number;

/** Mulberry32: the same `seed` gives the same sequence on every JavaScript engine. */
export function createSeededRandom(seed: number): RandomGenerator {
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return ((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Draws from the standard normal distribution with the Box–Muller transform. */
export function drawNormalValue(getRandom: RandomGenerator): number {
  return Math.sqrt(-2 * Math.log(1 - getRandom())) * Math.cos(2 * Math.PI * getRandom());
}

export function pickRandom<Value>(values: readonly Value[], getRandom: RandomGenerator): Value {
  return values[Math.floor(getRandom() * values.length)];
}
