import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CustomMaterial } from '../../types/material';
import { INITIAL_DATA } from '../../utils/records/collections';
import { upsertRecord } from './upsertRecord';

export const customMaterialsSlice = createSlice({
  name: 'customMaterials',
  initialState: INITIAL_DATA.customMaterials,
  reducers: {
    customMaterialSaved(state, { payload }: PayloadAction<CustomMaterial>) {
      return upsertRecord(state, payload);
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
