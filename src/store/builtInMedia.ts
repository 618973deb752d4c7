import { BUILT_IN_MATERIALS, findBuiltInMaterial } from '../api/builtInMaterials';
import type { Material, Medium } from '../types/material';
import { createMaterialMedium } from '../utils/materials/media';

/** Returns the medium for a `materialId` that the app's own code or bundled data names. */
export function getBuiltInMedium(materialId: string): Medium {
  const material = findBuiltInMaterial(materialId);
  if (material === undefined) {
    throw new Error(`Unknown built-in materialId "${materialId}"`);
  }
  return createMaterialMedium(material);
}

export function getBuiltInMaterials(): readonly Material[] {
  return BUILT_IN_MATERIALS;
}
