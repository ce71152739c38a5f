/** Returns a function like Math.random whose numbers follow from the seed alone (xorshift). */
export const seededRandom = (seed) => {
  let state = Math.imul(seed, 0x9e3779b1) || 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
};
