import type { CalculatorInputs, FormulaId } from '../../../src/types/calculator';
import type { Solution } from '../../../src/types/formula';
import { solveFormula } from '../../../src/utils/formulas/solveFormula';

/** Solves a problem whose values must all be accepted. */
export function solveProblem(
  formulaId: FormulaId,
  solveFor: string | null,
  values: CalculatorInputs['values'],
  choices: CalculatorInputs['choices'] = {},
): Solution {
  const solution = solveFormula({ formulaId, solveFor, values, choices });
  if (solution === null) {
    throw new Error(`Formula "${formulaId}" rejected the values ${JSON.stringify(values)}`);
  }
  return solution;
}

export function getNotations({ steps }: Solution): string[] {
  return steps.map(step => step.notation);
}
