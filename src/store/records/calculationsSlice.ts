import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Calculation } from '../../types/records';
import { INITIAL_DATA } from '../../utils/records/collections';
import { MAX_CALCULATION_COUNT } from '../../utils/records/recordLimits';

export interface HistoryEntry {
  calculation: Calculation;
  index: number;
}

/** Returns `calculations` with `calculation` at `index`, and without any other of the same ID. */
export function insertCalculation(
  calculations: readonly Calculation[],
  { calculation, index }: HistoryEntry,
): Calculation[] {
  const result = calculations.filter(({ id }) => id !== calculation.id);
  result.splice(index, 0, calculation);
  return result.slice(0, MAX_CALCULATION_COUNT);
}

/** The Calculator's history, newest first. */
export const calculationsSlice = createSlice({
  name: 'calculations',
  initialState: INITIAL_DATA.calculations,
  reducers: {
    calculationSaved(state, { payload }: PayloadAction<Calculation>) {
      return insertCalculation(state, { calculation: payload, index: 0 });
    },
    calculationDeleted(state, { payload: calculationId }: PayloadAction<string>) {
      return state.filter(calculation => calculation.id !== calculationId);
    },
    calculationRestored(state, { payload }: PayloadAction<HistoryEntry>) {
      return insertCalculation(state, payload);
    },
  },
  selectors: {
    selectCalculations: state => state,
  },
});

export const { calculationSaved, calculationDeleted, calculationRestored } =
  calculationsSlice.actions;
export const { selectCalculations } = calculationsSlice.selectors;
