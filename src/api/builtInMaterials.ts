import type { BuiltInMaterial } from '../types/material';
import materials from './data/materials.json';

// TypeScript widens the string literals of imported JSON, so the unions need an assertion.
export const BUILT_IN_MATERIALS = materials as readonly BuiltInMaterial[];

const MATERIALS_BY_ID = new Map(BUILT_IN_MATERIALS.map(material => [material.id, material]));

export function findBuiltInMaterial(materialId: string): BuiltInMaterial | undefined {
  return MATERIALS_BY_ID.get(materialId);
}
