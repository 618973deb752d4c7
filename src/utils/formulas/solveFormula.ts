import type { CalculatorInputs, ProblemSetting } from '../../types/calculator';
import type { Medium } from '../../types/material';
import type { QuantityValues, Solution, SolutionNotice } from '../../types/solution';
import { validateIndex } from '../forms/numberRules';
import { createIndexMedium } from '../materials/media';
import { roundResult } from './intermediateValues';
import {
  getKnownVariables,
  getMissingVariables,
  getModel,
  getResultQuantities,
  getVariables,
} from './quantities';
import { runSolver } from './runSolver';
import { createSolutionDiagram } from './solutionDiagram';

const INDEX_RANGE_NOTICE: SolutionNotice = {
  tone: 'warning',
  title: 'Outside the range of known materials',
  message: 'Transparent materials have an index from 1 to 5. Check whether two values are swapped.',
};

/** Returns the unknown's value when it is a refractive index, otherwise undefined. */
export function getSolvedIndex(setting: ProblemSetting, { results }: Solution): number | undefined {
  const unknown = getVariables(setting).find(({ id }) => id === setting.solveFor);
  return unknown?.kind === 'index' ? results[unknown.id] : undefined;
}

/** Completes `inputs.values` with defaults. Returns null when a value is missing or rejected. */
function readKnownValues(inputs: CalculatorInputs): QuantityValues | null {
  const values: Record<string, number> = {};
  for (const { id, defaultValue, validate } of getKnownVariables(inputs)) {
    const value = inputs.values[id] ?? defaultValue;
    if (value !== undefined) {
      if (validate(value) !== null) {
        return null;
      }
      values[id] = value;
    }
  }
  return getMissingVariables({ ...inputs, values }).length === 0 ? values : null;
}

/**
 * Returns null when a known value is missing or rejected, or `solveFor` cannot be solved for.
 * `createMedium` gives the diagram's medium for a known index that is not in `inputs.media`.
 */
export function solveFormula(
  inputs: CalculatorInputs,
  createMedium: (refractiveIndex: number) => Medium = createIndexMedium,
): Solution | null {
  const model = getModel(inputs);
  const solve = 'solve' in model ? model.solve : model.solvers[inputs.solveFor ?? ''];
  const [unknown] = getResultQuantities(inputs);
  const knownValues = readKnownValues(inputs);
  if (solve === undefined || unknown === undefined || knownValues === null) {
    return null;
  }

  const solution = runSolver({ model, solve, choices: inputs.choices, unknown, knownValues });
  if (solution.kind === 'noSolution') {
    return solution;
  }
  const solvedIndex = getSolvedIndex(inputs, solution);
  if (solvedIndex !== undefined && validateIndex(roundResult(solvedIndex)) !== null) {
    return { ...solution, notice: INDEX_RANGE_NOTICE };
  }
  const diagram = createSolutionDiagram({ ...inputs, values: knownValues }, solution, createMedium);
  return { ...solution, diagram };
}
