/**
 * Returns the height, as a fraction of a sphere's radius, at which a ray enters to be deviated least
 * after `reflectionCount` internal reflections (Descartes' ray). Returns null when the deviation has
 * no minimum off the axis, so that no rainbow forms.
 */
export function computeRainbowEntryHeight(
  refractiveIndex: number,
  reflectionCount: number,
): number | null {
  const squaredCosine = (refractiveIndex ** 2 - 1) / (reflectionCount * (reflectionCount + 2));
  return squaredCosine > 0 && squaredCosine < 1 ? Math.sqrt(1 - squaredCosine) : null;
}
