/** Returns a deterministic generator (Mulberry32) for the integer `seed`. */
export function createRandom(seed) {
  let state = seed;

  /** Returns a number in [0, 1). */
  function getFraction() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  function getInteger(min, max) {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  return {
    getFraction,
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickUniform: (values) => values[getInteger(0, values.length - 1)],
    /** Picks the value at rank `n` with a probability of about 1 / `n`. */
    pickZipf: (values) =>
      values[Math.floor((values.length + 1) ** getFraction()) - 1],
  };
}
