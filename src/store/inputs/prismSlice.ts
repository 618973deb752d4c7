import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PrismInputs } from '../../types/simulation';
import { createIndexMedium } from '../../utils/materials/media';
import { createPrismInputs } from '../../utils/simulations/prism/prismInputs';

export const prismSlice = createSlice({
  name: 'prism',
  initialState: createPrismInputs(createIndexMedium(1.52), 60, 50),
  reducers: {
    prismChanged(state, { payload }: PayloadAction<Partial<PrismInputs>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectPrismInputs: state => state,
  },
});

export const { prismChanged } = prismSlice.actions;
export const { selectPrismInputs } = prismSlice.selectors;
