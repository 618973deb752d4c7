import type { CalculatorInputs, FormValues } from '../../../types/calculator';
import type { Variable } from '../../../types/formula';
import type { Solution } from '../../../types/solution';
import { validateNumberText, type NumberValidation } from '../../forms/numberRules';
import { parseNumber } from '../../text/parseDecimal';
import { convertUnit } from '../../text/units';
import { getKnownVariables, isVariableRequired } from '../quantities';
import { solveFormula } from '../solveFormula';
import { formatResult } from '../valueText';
import { removeHiddenFields } from './formValues';

export function validateFieldText(text: string, { unit, validate }: Variable): NumberValidation {
  return validateNumberText(text, validate, unit);
}

export function hasFieldText(form: FormValues, variableId: string): boolean {
  return (form.texts[variableId] ?? '').trim() !== '';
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
  return { ...removeHiddenFields(form), values };
}

/** Returns the known variables, except the optional ones that are empty. */
export function getValidatedVariables(form: FormValues, inputs = readInputs(form)): Variable[] {
  return getKnownVariables(form).filter(
    variable => hasFieldText(form, variable.id) || isVariableRequired(variable, inputs),
  );
}

/** Returns null while a field is invalid, or a required one is empty. */
export function solveForm(form: FormValues): Solution | null {
  const inputs = readInputs(form);
  // `solveFormula` would ignore a missing optional value, and replace another with its default.
  const isComplete = getValidatedVariables(form, inputs).every(({ id }) => id in inputs.values);
  return isComplete ? solveFormula(inputs) : null;
}

/** Maps the unit of a field to another unit that was typed in it, as "cm" to "m". */
export type TypedUnits = Partial<Record<string, string>>;

export function readTypedUnits(form: FormValues): TypedUnits {
  const typedUnits: TypedUnits = {};
  for (const { id, unit } of getKnownVariables(form).filter(variable => variable.unit !== '')) {
    const parsedNumber = parseNumber(form.texts[id] ?? '', unit);
    if (parsedNumber.kind === 'valid' && parsedNumber.typedUnit !== unit) {
      typedUnits[unit] ??= parsedNumber.typedUnit ?? undefined;
    }
  }
  return typedUnits;
}

/** Repeats a result in the unit that was typed in place of its own: "= 16.00 m". */
export function formatInTypedUnit(
  value: number,
  unit: string,
  typedUnits: TypedUnits,
): string | null {
  const typedUnit = typedUnits[unit];
  if (typedUnit === undefined) {
    return null;
  }
  const convertedValue = convertUnit(value, unit, typedUnit);
  return convertedValue === null ? null : `= ${formatResult(convertedValue, typedUnit)}`;
}
