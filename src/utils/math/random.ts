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
