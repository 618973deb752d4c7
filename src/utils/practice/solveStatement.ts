import type { CalculatorInputs, FormulaId } from '../../types/calculator';
import type { Step } from '../../types/formula';
import type { Medium } from '../../types/material';
import type { PracticeProblem } from '../../types/practice';
import { findUnknownId, getResultQuantities } from '../formulas/quantities';
import { solveFormula } from '../formulas/solveFormula';
import { markResult } from '../formulas/steps';
import { createIndexMedium } from '../materials/media';
import { formatIndex, formatSpeed, SPEED_UNIT } from '../text/formatting';
import { AIR_INDEX } from '../optics/snell';
import { SPEED_OF_LIGHT } from '../optics/waves';
import { describePrecision, hasAcceptableMistake } from './gradeAnswer';
import type { ProblemStatement } from './problemSource';

/** Returns a sentence for each constant that the solution uses and the question leaves out. */
function listConstants({ formulaId, values }: CalculatorInputs): string[] {
  if (formulaId === 'lightSpeed' || formulaId === 'travelTime') {
    return [`Take c as ${formatSpeed(SPEED_OF_LIGHT)} ${SPEED_UNIT}.`];
  }
  const usesAir = Object.values(values).includes(AIR_INDEX);
  return usesAir ? [`Air has an index of ${formatIndex(AIR_INDEX)}.`] : [];
}

/** A later step would end the working on a highlighted number that is not the answer. */
function removeStepsAfter(answerNotation: string, steps: readonly Step[]): Step[] {
  const answerIndex = steps.findIndex(({ notation }) => notation.includes(answerNotation));
  return answerIndex === -1 ? [...steps] : steps.slice(0, answerIndex + 1);
}

/** Returns null when `statement` has no plain solution, or a mistake would be accepted. */
export function solveStatement(
  formulaId: FormulaId,
  { question, hint, unknownId, values, choices = {}, media, mistakes }: ProblemStatement,
  air: Medium,
): PracticeProblem | null {
  function getMedium(refractiveIndex: number): Medium {
    const named = [...media, air].find(medium => medium.refractiveIndex === refractiveIndex);
    return named ?? createIndexMedium(refractiveIndex);
  }

  const solveFor = findUnknownId({ formulaId, values, choices });
  const inputs: CalculatorInputs = { formulaId, solveFor, values, choices };
  const solution = solveFormula(inputs, getMedium);
  const quantity = getResultQuantities(inputs).find(({ id }) => id === unknownId);
  const answer = solution?.results[unknownId];
  if (solution?.kind !== 'solved' || solution.notice || !quantity || answer === undefined) {
    return null;
  }
  const { id, symbol, name, unit } = quantity;
  const { steps } = solution;
  const problem: PracticeProblem = {
    question,
    instruction: [...listConstants(inputs), describePrecision(quantity)].join(' '),
    hint,
    inputs,
    unknown: { id, symbol, name, unit },
    answer,
    // A mistake can lead to the inverse sine of more than 1, which gives no answer to type.
    mistakes: mistakes.filter(mistake => Number.isFinite(mistake.value)),
    steps: removeStepsAfter(markResult(answer, unit), steps),
    // The store holds the problem, and a drawing that builds its own scene is not serializable.
    diagram: null,
  };
  return hasAcceptableMistake(problem) ? null : problem;
}
