import type {
  CalculatorInputs,
  Choices,
  FormulaId,
  FormValues,
} from '../../../src/types/calculator';
import type { Variable } from '../../../src/types/formula';
import type { Solution } from '../../../src/types/solution';
import { createEmptyForm } from '../../../src/utils/formulas/form/formValues';
import { getVariables } from '../../../src/utils/formulas/quantities';
import { solveFormula } from '../../../src/utils/formulas/solveFormula';

/** Solves a problem whose values must all be accepted. */
export function solveProblem(
  formulaId: FormulaId,
  solveFor: string | null,
  values: CalculatorInputs['values'],
  choices: Choices = {},
): Solution {
  const solution = solveFormula({ formulaId, solveFor, values, choices });
  if (solution === null) {
    throw new Error(`Formula "${formulaId}" rejected the values ${JSON.stringify(values)}`);
  }
  return solution;
}

export type Problem = Parameters<typeof solveProblem>;

export function createTypedForm(
  formulaId: FormulaId,
  solveFor: string | null,
  texts: FormValues['texts'],
  choices: Choices = {},
): FormValues {
  const form = createEmptyForm({ formulaId, solveFor, choices });
  return { ...form, texts: { ...form.texts, ...texts } };
}

export function getVariable(
  formulaId: FormulaId,
  variableId: string,
  choices: Choices = {},
): Variable {
  const variable = getVariables({ formulaId, choices }).find(({ id }) => id === variableId);
  if (variable === undefined) {
    throw new Error(`Formula "${formulaId}" has no variable "${variableId}"`);
  }
  return variable;
}

export function getNotations({ steps }: Solution): string[] {
  return steps.map(step => step.notation);
}
