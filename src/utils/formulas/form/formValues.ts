import type { CalculatorInputs, FormulaId } from '../../../types/calculator';
import type { Solution, Variable } from '../../../types/formula';
import type { Medium } from '../../../types/material';
import { computeShownIndex, createIndexMedium } from '../../materials/media';
import { formatIndex } from '../../text/formatting';
import { REFERENCE_WAVELENGTH_NM } from '../../optics/dispersion';
import { FORMULAS } from '../formulas';
import {
  getKnownVariables,
  getMissingVariables,
  solveFormula,
  type ProblemSetting,
} from '../solveFormula';
import { formatInputValue } from '../valueText';
import { validateFieldText } from './fieldValidation';

export interface FormValues extends ProblemSetting {
  /** The text of each field by variable ID. An untouched field is absent. */
  texts: Record<string, string>;
  /** The material that each index field was filled from, by variable ID. */
  media: Record<string, Medium | undefined>;
}

/** Keeps every figure, because a rounded critical angle would give a different result. */
function formatLoadedValue(value: number): string {
  const text = String(value);
  return text.includes('e') ? formatInputValue(value) : text;
}

export function createFormValues({ values, ...setting }: CalculatorInputs): FormValues {
  const texts: FormValues['texts'] = {};
  for (const { id, defaultValue } of getKnownVariables(setting)) {
    const value = values[id] ?? defaultValue;
    if (value !== undefined) {
      texts[id] = formatLoadedValue(value);
    }
  }
  return { ...setting, texts, media: {} };
}

export function createExampleInputs(formulaId: FormulaId): CalculatorInputs {
  const { solveFor, values } = FORMULAS[formulaId].example;
  return { formulaId, solveFor, values, choices: {} };
}

/** Creates a form with untouched fields. */
export function createEmptyForm({ formulaId, solveFor, choices }: ProblemSetting): FormValues {
  return createFormValues({ formulaId, solveFor, choices, values: {} });
}

/** Returns whether any visible field differs from that of an empty form. */
export function hasTypedText(form: FormValues): boolean {
  const emptyTexts = createEmptyForm(form).texts;
  return getKnownVariables(form).some(
    ({ id }) => (form.texts[id] ?? '') !== (emptyTexts[id] ?? ''),
  );
}

export function setFieldText(form: FormValues, variableId: string, text: string): FormValues {
  return {
    ...form,
    texts: { ...form.texts, [variableId]: text },
    media: { ...form.media, [variableId]: undefined },
  };
}

/** Returns `form` with the field `variableId` empty and untouched. */
export function resetField(form: FormValues, variableId: string): FormValues {
  const texts = { ...form.texts };
  delete texts[variableId];
  return { ...form, texts, media: { ...form.media, [variableId]: undefined } };
}

export function fillFromMaterial(form: FormValues, variable: Variable, medium: Medium): FormValues {
  const { id, wavelengthNm = REFERENCE_WAVELENGTH_NM } = variable;
  const text = formatIndex(computeShownIndex(medium, wavelengthNm));
  return { ...setFieldText(form, id, text), media: { ...form.media, [id]: medium } };
}

/** Returns the inputs of `form`, without the values of empty or invalid fields. */
export function readInputs(form: FormValues): CalculatorInputs {
  const values: CalculatorInputs['values'] = {};
  for (const variable of getKnownVariables(form)) {
    const validation = validateFieldText(form.texts[variable.id] ?? '', variable);
    if (validation.kind === 'valid') {
      values[variable.id] = validation.value;
    }
  }
  return { formulaId: form.formulaId, solveFor: form.solveFor, choices: form.choices, values };
}

/** Returns null while a field is empty or invalid. */
export function solveForm(form: FormValues): Solution | null {
  const inputs = readInputs(form);
  // `solveFormula` would replace a missing value with its variable's `defaultValue`.
  if (getMissingVariables(inputs).length > 0) {
    return null;
  }
  const media = Object.values(form.media);
  return solveFormula(
    inputs,
    refractiveIndex =>
      media.find(medium => medium?.refractiveIndex === refractiveIndex) ??
      createIndexMedium(refractiveIndex),
  );
}
