import { createSelector } from '@reduxjs/toolkit';
import { BUILT_IN_MATERIALS } from '../api/builtInMaterials';
import type { Material } from '../types/material';
import { COMMON_MATERIAL_IDS } from '../utils/materials/materialGroups';
import { createSearchIndex } from '../utils/materials/searchIndex';
import { selectCustomMaterials } from './records/customMaterialsSlice';

export const selectAllMaterials = createSelector(
  [selectCustomMaterials],
  (customMaterials): readonly Material[] => [...BUILT_IN_MATERIALS, ...customMaterials],
);

export const selectMaterialsById = createSelector(
  [selectAllMaterials],
  materials => new Map(materials.map(material => [material.id, material])),
);

export const selectCommonMaterials = createSelector([selectMaterialsById], materialsById =>
  COMMON_MATERIAL_IDS.flatMap(materialId => materialsById.get(materialId) ?? []),
);

export const selectSearchIndex = createSelector([selectAllMaterials], createSearchIndex);
