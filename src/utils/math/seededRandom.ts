/**
 * Returns a generator of numbers in [0, 1): the Park-Miller generator. `seed` must be positive.
 * Every product is an exact integer, so all JavaScript engines give the same sequence.
 */
export function createSeededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed % modulus;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}
