import type { Choices, FormulaId } from '../../../src/types/calculator';
import { getResultQuantities } from '../../../src/utils/formulas/quantities';
import { readInputs, solveForm } from '../../../src/utils/formulas/form/readForm';
import { convertUnit } from '../../../src/utils/text/units';
import printedProblems from '../../fixtures/printedProblems.json';
import { createTypedForm } from './problems';

interface PrintedProblem {
  source: string;
  formulaId: FormulaId;
  solveFor: string | null;
  choices?: Choices;
  typedText: Record<string, string>;
  resultId?: string;
  expected: number;
  unit: string;
  tolerance: number;
}

const PRINTED_PROBLEMS = printedProblems.cases as unknown as PrintedProblem[];

test.each(PRINTED_PROBLEMS)('$source gives the published answer as typed', problem => {
  const { formulaId, solveFor, typedText, choices, resultId = solveFor, expected, unit } = problem;
  const form = createTypedForm(formulaId, solveFor, typedText, choices);
  const resultUnit =
    getResultQuantities(readInputs(form)).find(({ id }) => id === resultId)?.unit ?? '';

  const result = solveForm(form)?.results[resultId ?? ''] ?? NaN;

  const convertedResult =
    resultUnit === unit ? result : (convertUnit(result, resultUnit, unit) ?? NaN);
  expect(Math.abs(convertedResult - expected)).toBeLessThanOrEqual(problem.tolerance);
});
