const UINT32_RANGE = 2 ** 32;

/** Returns a SplitMix32 generator of numbers in [0, 1) for the integer `seed`. */
export function createRandom(seed: number): () => number {
  let state = seed | 0;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / UINT32_RANGE;
  };
}

export function generateSeed(): number {
  return Math.floor(Math.random() * UINT32_RANGE);
}
