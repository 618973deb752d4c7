import type { MediumLookup } from '../../types/lessonFigure';
import type { ProblemSource } from '../../types/practice';
import { snapToRange } from '../math/rounding';
import { createSeededRandom } from '../math/seededRandom';

/** Spreads consecutive seeds over the generator's states. Small states start with small numbers. */
const SEED_MULTIPLIER = 1_327_217_885;

export function createProblemSource(seed: number, getMedium: MediumLookup): ProblemSource {
  const generateRandom = createSeededRandom((seed + 1) * SEED_MULTIPLIER);

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(generateRandom() * items.length)];
    if (item === undefined) {
      throw new RangeError('pickItem requires at least one item');
    }
    return item;
  }

  return {
    pickItem,
    shuffleItems: items =>
      items
        .map(item => ({ item, sortKey: generateRandom() }))
        .sort((first, second) => first.sortKey - second.sortKey)
        .map(({ item }) => item),
    pickNumber: (min, max, step = 1) =>
      snapToRange(min + generateRandom() * (max - min), { min, max, step }),
    pickMedium: materialIds => getMedium(pickItem(materialIds)),
  };
}
