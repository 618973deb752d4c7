import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PrismInputs } from '../../types/simulation';
import { createIndexMedium } from '../../utils/media';

export const DEFAULT_PRISM_INPUTS: PrismInputs = {
  medium: createIndexMedium(1.52),
  apexDeg: 60,
  entryDeg: 50,
  options: { showColorTable: false, showDeviationChart: false },
};

export const prismSlice = createSlice({
  name: 'prism',
  initialState: DEFAULT_PRISM_INPUTS,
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
