const modulus = 2 ** 31 - 1;
const multiplier = 48_271;

/** A Park-Miller generator of numbers in (0, 1). One `seed` gives one sequence on every engine. */
export function createRandom(seed: number) {
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  return () => {
    state = (state * multiplier) % modulus;
    return state / modulus;
  };
}

export function shuffleItems<Item>(items: readonly Item[], random: () => number) {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ item }) => item);
}
