import type {
  CalculatorInputs,
  Choices,
  FormulaId,
  FormValues,
  ProblemSetting,
} from '../../../types/calculator';
import type { Variable } from '../../../types/formula';
import type { Medium } from '../../../types/material';
import { computeShownIndex } from '../../materials/media';
import { REFERENCE_WAVELENGTH_NM } from '../../optics/dispersion';
import { formatIndex } from '../../text/formatting';
import { getFormula } from '../formulas';
import { getKnownVariables } from '../quantities';
import { applySignConvention } from '../signConvention';
import { formatInputValue, isTerminatingDecimal } from '../valueText';

/** Keeps every digit, because a rounded critical angle would give a different result. */
function formatLoadedValue(value: number): string {
  return isTerminatingDecimal(value) ? formatInputValue(value) : String(value);
}

export function createFormValues(inputs: CalculatorInputs): FormValues {
  const { formulaId, solveFor, choices, values, media = {} } = inputs;
  const texts: FormValues['texts'] = {};
  for (const { id, defaultValue } of getKnownVariables(inputs)) {
    const value = values[id] ?? defaultValue;
    if (value !== undefined) {
      texts[id] = inputs.texts?.[id] ?? formatLoadedValue(value);
    }
  }
  return { formulaId, solveFor, choices, texts, media };
}

/** Returns those of `rememberedChoices` that the formula has. */
export function filterChoices(formulaId: FormulaId, rememberedChoices: Choices): Choices {
  const choiceIds = (getFormula(formulaId).choices ?? []).map(({ id }) => id);
  return filterEntries(rememberedChoices, id => choiceIds.includes(id));
}

export function createExampleInputs(
  formulaId: FormulaId,
  rememberedChoices: Choices = {},
): CalculatorInputs {
  const { solveFor, values } = getFormula(formulaId).example;
  const choices = filterChoices(formulaId, rememberedChoices);
  return { formulaId, solveFor, values: applySignConvention(values, choices), choices };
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

function filterEntries<Value>(
  record: Readonly<Record<string, Value>>,
  isKept: (key: string) => boolean,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => isKept(key)));
}

export function filterFields(
  form: FormValues,
  isKept: (variableId: string) => boolean,
): FormValues {
  return {
    ...form,
    texts: filterEntries(form.texts, isKept),
    media: filterEntries(form.media, isKept),
  };
}

/** Called for every edit, after which the text of a hidden field no longer fits the others. */
export function removeHiddenFields(form: FormValues): FormValues {
  const knownIds = getKnownVariables(form).map(({ id }) => id);
  return filterFields(form, id => knownIds.includes(id));
}

export function setFieldText(form: FormValues, variableId: string, text: string): FormValues {
  const otherFields = filterFields(removeHiddenFields(form), id => id !== variableId);
  return { ...otherFields, texts: { ...otherFields.texts, [variableId]: text } };
}

export function fillFromMaterial(form: FormValues, variable: Variable, medium: Medium): FormValues {
  const { id, wavelengthNm = REFERENCE_WAVELENGTH_NM } = variable;
  const filledForm = setFieldText(form, id, formatIndex(computeShownIndex(medium, wavelengthNm)));
  return { ...filledForm, media: { ...filledForm.media, [id]: medium } };
}
