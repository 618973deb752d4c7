import type { Choices } from '../../types/calculator';
import type { FormulaModel, Quantity, Solver, SolverContext } from '../../types/formula';
import type { DerivedOutputs, QuantityValues, Solution } from '../../types/solution';
import { mapValues } from '../math/collections';
import { roundToSignificant } from '../math/rounding';
import { getVacuumSpeed } from './choices';
import { findShortestCandidate, isSameResult } from './intermediateValues';
import { formatTerm, markIntermediateResult, markResult } from './steps';
import { isTerminatingDecimal } from './valueText';

interface SolverTask {
  model: FormulaModel;
  solve: Solver;
  choices: Choices;
  unknown: Quantity;
  knownValues: QuantityValues;
}

type RoundValue = SolverContext['roundValue'];

function createContext(
  { model, choices, unknown }: SolverTask,
  values: QuantityValues,
  roundValue: RoundValue,
): SolverContext {
  const terms = model.getVariables(choices).flatMap(({ id, symbol, unit }) => {
    const value = values[id];
    return value === undefined ? [] : [[symbol, formatTerm(value, unit)] as const];
  });
  terms.push(['c', formatTerm(roundValue(getVacuumSpeed(choices)), 'm/s')]);
  function markUnknown(value: number): string {
    return model.deriveOutputs === undefined
      ? markResult(value, unknown.unit)
      : markIntermediateResult(roundValue(value), unknown.unit);
  }
  return { choices, unknown, terms: Object.fromEntries(terms), roundValue, markUnknown };
}

/** Solves for the unknown, then derives the model's outputs from it. */
function solveWithRounding(task: SolverTask, roundValue: RoundValue): Solution {
  const { model, solve, unknown } = task;
  const knownValues = mapValues(task.knownValues, value =>
    isTerminatingDecimal(value) ? value : roundValue(value),
  );

  function deriveOutputs(results: QuantityValues = {}): DerivedOutputs | undefined {
    const result = results[unknown.id];
    // An object or an image at infinity has no magnification, height or orientation.
    if (result === undefined || Object.values(knownValues).includes(Infinity)) {
      return undefined;
    }
    const values = { ...knownValues, [unknown.id]: roundValue(result) };
    return model.deriveOutputs?.(values, createContext(task, values, roundValue));
  }

  const solution = solve(knownValues, createContext(task, knownValues, roundValue));
  const outputs = deriveOutputs(solution.results);
  if (solution.kind !== 'solved' || outputs === undefined) {
    return solution;
  }
  const { alternativeResults } = solution;
  return {
    ...solution,
    results: { ...solution.results, ...outputs.results },
    alternativeResults: alternativeResults && {
      ...alternativeResults,
      ...deriveOutputs(alternativeResults)?.results,
    },
    textResults: { ...solution.textResults, ...outputs.textResults },
    steps: [...solution.steps, ...outputs.steps],
    notice: solution.notice ?? outputs.notice,
  };
}

function hasSameResults(first: QuantityValues = {}, second: QuantityValues = {}): boolean {
  return Object.keys({ ...first, ...second }).every(id => isSameResult(first[id], second[id]));
}

function isDisplayedAlike(first: Solution, second: Solution): boolean {
  return (
    first.notice?.title === second.notice?.title &&
    hasSameResults(first.results, second.results) &&
    hasSameResults(first.alternativeResults, second.alternativeResults)
  );
}

/**
 * Returns exact results, with the steps of a run in which every step uses the rounded numbers of
 * the steps before it. That run has the fewest digits that give the same displayed results.
 */
export function runSolver(task: SolverTask): Solution {
  const exactSolution = solveWithRounding(task, value => value);
  function solveWithDigits(significantDigitCount: number): Solution | undefined {
    const roundValue: RoundValue = value => roundToSignificant(value, significantDigitCount);
    const solution = solveWithRounding(task, roundValue);
    // A step can round a result twice: 90.7648 to 90.765, and that to 90.77.
    const reusedSolution = { ...solution, results: mapValues(solution.results, roundValue) };
    return [solution, reusedSolution].every(candidate => isDisplayedAlike(candidate, exactSolution))
      ? solution
      : undefined;
  }
  const roundedSolution = findShortestCandidate(
    solveWithDigits,
    solution => solution !== undefined,
  );
  const { results, alternativeResults, textResults } = exactSolution;
  return { ...(roundedSolution ?? exactSolution), results, alternativeResults, textResults };
}
