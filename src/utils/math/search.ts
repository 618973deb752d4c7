/** Returns the first of `items` with the least measure, or undefined when all exceed `maxMeasure`. */
export function findMinimum<Item>(
  items: readonly Item[],
  measureItem: (item: Item) => number,
  maxMeasure = Infinity,
): Item | undefined {
  const measures = items.map(measureItem);
  return items[measures.indexOf(Math.min(maxMeasure, ...measures))];
}
