import type { Material } from '../../types/material';
import { COMMON_MATERIAL_IDS } from '../materials/materialGroups';

const NEAREST_MATERIAL_COUNT = 3;

/** Exercises and school measurements give the index of glass or water to about this accuracy. */
const COMMON_MATERIAL_TOLERANCE = 0.015;
/** The index by which exercises mean glass. */
const TEXTBOOK_GLASS_INDEX = 1.5;

/** Returns the materials whose index is closest to `refractiveIndex`. A common one wins a near tie. */
export function findNearestMaterials(
  materials: readonly Material[],
  refractiveIndex: number,
): Material[] {
  function computeRank({ id, nD }: Material): number {
    const tolerance = COMMON_MATERIAL_IDS.includes(id) ? COMMON_MATERIAL_TOLERANCE : 0;
    const indices = id === 'crown-glass' ? [nD, TEXTBOOK_GLASS_INDEX] : [nD];
    return Math.min(...indices.map(index => Math.abs(index - refractiveIndex))) - tolerance;
  }
  return [...materials]
    .sort((first, second) => computeRank(first) - computeRank(second))
    .slice(0, NEAREST_MATERIAL_COUNT);
}
