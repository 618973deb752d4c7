import type { CalculatorInputs, FormValues } from '../../../types/calculator';
import type { Variable } from '../../../types/formula';
import type { Solution } from '../../../types/solution';
import { isInfinite } from '../infinity';
import { getKnownVariables, isVariableRequired } from '../quantities';
import { solveFormula } from '../solveFormula';
import { removeHiddenFields } from './formValues';
import { parseFields, selectTypedUnits } from './typedUnits';

export function hasFieldText(form: FormValues, variableId: string): boolean {
  return (form.texts[variableId] ?? '').trim() !== '';
}

/** Returns the values of the valid fields, in the units of `selectTypedUnits`. */
export function readInputs(typedForm: FormValues): CalculatorInputs {
  const form = selectTypedUnits(typedForm);
  const values: CalculatorInputs['values'] = {};
  for (const { variable, parsedNumber } of parseFields(form)) {
    if (parsedNumber.kind === 'valid' && variable.validate(parsedNumber.value) === null) {
      values[variable.id] = parsedNumber.value;
    } else if (isInfinite(variable, form.texts)) {
      values[variable.id] = Infinity;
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

/** Solves in the units of `selectTypedUnits`. Returns null while a value is invalid or missing. */
export function solveForm(form: FormValues): Solution | null {
  const inputs = readInputs(form);
  // `solveFormula` would ignore a missing optional value, and replace another with its default.
  const isComplete = getValidatedVariables(form, inputs).every(({ id }) => id in inputs.values);
  return isComplete ? solveFormula(inputs) : null;
}
