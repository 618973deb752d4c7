// A seed holds a sample and a salt. The first samples are the indices from 1.000 to 5.000, and the
// others are the built-in materials.
import type { Material, Medium } from '../../../types/material';
import { INDEX_RANGE } from '../../forms/numberRules';
import { createIndexMedium, createMaterialMedium } from '../../materials/media';
import { snapToRange } from '../../math/rounding';

const INDEX_STEP = 0.001;
const INDEX_SAMPLE_COUNT = (INDEX_RANGE.max - INDEX_RANGE.min) / INDEX_STEP + 1;
const MAX_MATERIAL_COUNT = 250;
/** Each sample has this many codes, so that a class cannot learn a material's code. */
const SALT_COUNT = 32;

export const MYSTERY_SEED_COUNT = (INDEX_SAMPLE_COUNT + MAX_MATERIAL_COUNT) * SALT_COUNT;

/** `randomValue` is in [0, 1). A medium that is not built in keeps three decimals of its index. */
export function createMysterySeed(
  medium: Medium,
  builtInMaterials: readonly Material[],
  randomValue: number,
): number {
  const materialIndex = builtInMaterials.findIndex(({ id }) => id === medium.materialId);
  const sample =
    materialIndex === -1
      ? Math.round((medium.refractiveIndex - INDEX_RANGE.min) / INDEX_STEP)
      : INDEX_SAMPLE_COUNT + materialIndex;
  return sample * SALT_COUNT + Math.floor(randomValue * SALT_COUNT);
}

export function getMysteryMedium(seed: number, builtInMaterials: readonly Material[]): Medium {
  const sample = Math.floor(seed / SALT_COUNT);
  const material = builtInMaterials[sample - INDEX_SAMPLE_COUNT];
  if (material !== undefined) {
    return createMaterialMedium(material);
  }
  const refractiveIndex = INDEX_RANGE.min + sample * INDEX_STEP;
  return createIndexMedium(snapToRange(refractiveIndex, { ...INDEX_RANGE, step: INDEX_STEP }));
}
