/** Returns a number from `min` to `max`. */
export type RandomSource = (min: number, max: number) => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a seeded Lehmer generator, so that sample data is the same on every launch. */
export function createRandomSource(seed: number): RandomSource {
  // Squaring separates the sequences of consecutive seeds.
  let state = (((seed + 1) * 7919) ** 2 % (MODULUS - 1)) + 1;
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (max - min) * (state / MODULUS);
  };
}
