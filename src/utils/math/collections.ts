/** Returns the first of `items` with the least measure, or undefined when all exceed `maxMeasure`. */
export function findMinimum<Item>(
  items: readonly Item[],
  measureItem: (item: Item) => number,
  maxMeasure = Infinity,
): Item | undefined {
  const measures = items.map(measureItem);
  return items[measures.indexOf(Math.min(maxMeasure, ...measures))];
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function mapValues<Input, Output>(
  record: Record<string, Input>,
  convertValue: (value: Input, key: string) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, convertValue(value, key)]),
  );
}

/** Returns the lowest positive integer that is not in `usedIds`. */
export function findUnusedId(usedIds: readonly number[]): number {
  let id = 1;
  while (usedIds.includes(id)) {
    id += 1;
  }
  return id;
}
