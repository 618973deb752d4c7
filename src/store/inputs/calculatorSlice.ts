import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CalculatorInputs } from '../../types/calculator';

interface CalculatorState {
  /** The inputs with which the form starts. What the user then types stays in Formik. */
  loadedInputs: CalculatorInputs;
  /** Increases with every load, so that loading equal inputs again also resets the form. */
  loadCount: number;
  /** Increases with every `inputsReset`, which discards the typed text of all formulas. */
  resetCount: number;
}

const initialState: CalculatorState = {
  loadedInputs: { formulaId: 'snell', solveFor: 'theta2', values: {}, choices: {} },
  loadCount: 0,
  resetCount: 0,
};

export const calculatorSlice = createSlice({
  name: 'calculator',
  initialState,
  reducers: {
    calculatorLoaded(state, { payload }: PayloadAction<CalculatorInputs>) {
      state.loadedInputs = payload;
      state.loadCount += 1;
    },
  },
  selectors: {
    selectCalculatorState: state => state,
    selectCalculatorResetCount: state => state.resetCount,
  },
});

export const { calculatorLoaded } = calculatorSlice.actions;
export const { selectCalculatorState, selectCalculatorResetCount } = calculatorSlice.selectors;
