const MODULUS = 2 ** 31 - 1;

/** A seeded Lehmer generator. */
export function createRandom(seed) {
  let state = ((seed + 1) * 2_654_435_761) % MODULUS;
  const next = () => (state = (state * 48_271) % MODULUS) / MODULUS;
  const int = (lowest, highest) => lowest + Math.floor(next() * (highest - lowest + 1));
  next();
  return { next, int, chance: (odds) => next() < odds, pick: (items) => items[int(0, items.length - 1)] };
}

export function countingIds(prefix = 'id') {
  let count = 0;
  return () => `${prefix}${++count}`;
}
