/** Returns, within `tolerance`, the value at which `isTooLow` turns from true to false. */
export function bisectRange(
  { min, max }: { min: number; max: number },
  tolerance: number,
  isTooLow: (value: number) => boolean,
): number {
  let [low, high] = [min, max];
  for (let width = max - min; width > tolerance; width /= 2) {
    const middle = (low + high) / 2;
    [low, high] = isTooLow(middle) ? [middle, high] : [low, middle];
  }
  return (low + high) / 2;
}
