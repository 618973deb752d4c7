import { createSlice, lruMemoize, type PayloadAction } from '@reduxjs/toolkit';
import type {
  CalculatorInputs,
  CalculatorState,
  Choices,
  FormulaId,
  FormValues,
  ProblemSetting,
} from '../../types/calculator';
import {
  createEmptyForm,
  createExampleInputs,
  createFormValues,
  filterChoices,
  hasTypedText,
} from '../../utils/formulas/form/formValues';

const initialState: CalculatorState = {
  formulaId: 'snell',
  forms: {},
  rememberedChoices: {},
  loadCount: 0,
};

const getInitialForm = lruMemoize((formulaId: FormulaId) =>
  createEmptyForm(createExampleInputs(formulaId)),
);

function getForm({ forms, formulaId }: CalculatorState): FormValues {
  return forms[formulaId] ?? getInitialForm(formulaId);
}

function loadForm(state: CalculatorState, form: FormValues): void {
  state.formulaId = form.formulaId;
  state.forms[form.formulaId] = form;
  state.loadCount += 1;
}

function loadEmptyForm(state: CalculatorState, setting: ProblemSetting): void {
  const rememberedChoices = filterChoices(setting.formulaId, state.rememberedChoices);
  const choices = { ...setting.choices, ...rememberedChoices };
  loadForm(state, createEmptyForm({ ...setting, choices }));
}

/** Formik runs the displayed form. This copy survives a change of formula and a restart. */
export const calculatorSlice = createSlice({
  name: 'calculator',
  initialState,
  reducers: {
    calculatorLoaded(state, { payload }: PayloadAction<CalculatorInputs>) {
      loadForm(state, createFormValues(payload));
    },
    exampleLoaded(state) {
      const inputs = createExampleInputs(state.formulaId, state.rememberedChoices);
      loadForm(state, createFormValues(inputs));
    },
    formulaSelected(state, { payload: formulaId }: PayloadAction<FormulaId>) {
      const form = state.forms[formulaId];
      // Typed numbers keep the choices that give them their meaning.
      if (form !== undefined && hasTypedText(form)) {
        loadForm(state, form);
      } else {
        loadEmptyForm(state, form ?? createExampleInputs(formulaId));
      }
    },
    formCleared(state) {
      loadEmptyForm(state, getForm(state));
    },
    formEdited(state, { payload }: PayloadAction<FormValues>) {
      state.forms[payload.formulaId] = payload;
    },
    choicesRemembered(state, { payload }: PayloadAction<Choices>) {
      Object.assign(state.rememberedChoices, payload);
    },
  },
  selectors: {
    selectCalculatorForm: getForm,
    selectCalculatorLoadCount: state => state.loadCount,
  },
});

export const {
  calculatorLoaded,
  exampleLoaded,
  formulaSelected,
  formCleared,
  formEdited,
  choicesRemembered,
} = calculatorSlice.actions;
export const { selectCalculatorForm, selectCalculatorLoadCount } = calculatorSlice.selectors;
