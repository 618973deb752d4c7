import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Calculation } from '../../types/records';
import { INITIAL_DATA } from '../../utils/collections';
import { MAX_CALCULATION_COUNT } from '../../utils/recordLimits';

/** The Calculator's history, newest first. */
export const calculationsSlice = createSlice({
  name: 'calculations',
  initialState: INITIAL_DATA.calculations,
  reducers: {
    /** Puts the calculation first and removes any other with the same ID. */
    calculationSaved(state, { payload }: PayloadAction<Calculation>) {
      const others = state.filter(calculation => calculation.id !== payload.id);
      return [payload, ...others].slice(0, MAX_CALCULATION_COUNT);
    },
    calculationDeleted(state, { payload: calculationId }: PayloadAction<string>) {
      return state.filter(calculation => calculation.id !== calculationId);
    },
  },
  selectors: {
    selectCalculations: state => state,
  },
});

export const { calculationSaved, calculationDeleted } = calculationsSlice.actions;
export const { selectCalculations } = calculationsSlice.selectors;
