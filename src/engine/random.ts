import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

/** A seeded pseudorandom generator: equal seeds give equal sequences on every device. */
export interface Random {
  /** Returns an integer from `min` to `max`, both included. */
  getInteger(min: number, max: number): number;
  getBoolean(probability?: number): boolean;
  pickItem<T>(items: readonly T[]): T;
  shuffleItems<T>(items: readonly T[]): T[];
}

const PROBABILITY_RESOLUTION = 1_000_000;

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Without the jump, the first outputs of adjacent seeds are correlated.
  generator.unsafeJump?.();
  const getInteger = (min: number, max: number): number =>
    unsafeUniformIntDistribution(min, max, generator);
  return {
    getInteger,
    getBoolean: (probability = 0.5) =>
      getInteger(1, PROBABILITY_RESOLUTION) <= probability * PROBABILITY_RESOLUTION,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
    shuffleItems(items) {
      const shuffledItems = [...items];
      for (let index = shuffledItems.length - 1; index > 0; index--) {
        const other = getInteger(0, index);
        [shuffledItems[index], shuffledItems[other]] = [shuffledItems[other], shuffledItems[index]];
      }
      return shuffledItems;
    },
  };
}
