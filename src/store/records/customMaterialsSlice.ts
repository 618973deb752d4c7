import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CustomMaterial } from '../../types/material';
import { INITIAL_DATA } from '../../utils/records/collections';

export const customMaterialsSlice = createSlice({
  name: 'customMaterials',
  initialState: INITIAL_DATA.customMaterials,
  reducers: {
    /** Replaces the material with the same ID, or adds one. */
    customMaterialSaved(state, { payload }: PayloadAction<CustomMaterial>) {
      const index = state.findIndex(material => material.id === payload.id);
      if (index === -1) {
        state.push(payload);
      } else {
        state[index] = payload;
      }
    },
    customMaterialDeleted(state, { payload: materialId }: PayloadAction<string>) {
      return state.filter(material => material.id !== materialId);
    },
  },
  selectors: {
    selectCustomMaterials: state => state,
  },
});

export const { customMaterialSaved, customMaterialDeleted } = customMaterialsSlice.actions;
export const { selectCustomMaterials } = customMaterialsSlice.selectors;
