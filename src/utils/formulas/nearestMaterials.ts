import type { Material } from '../../types/material';

const NEAREST_MATERIAL_COUNT = 3;

/** Returns the materials whose index is closest to `refractiveIndex`, the closest first. */
export function findNearestMaterials(
  materials: readonly Material[],
  refractiveIndex: number,
): Material[] {
  return [...materials]
    .sort(
      (first, second) =>
        Math.abs(first.nD - refractiveIndex) - Math.abs(second.nD - refractiveIndex),
    )
    .slice(0, NEAREST_MATERIAL_COUNT);
}
