import type { CalculatorInputs } from '../../types/calculator';
import type {
  Quantity,
  SolutionNotice,
  Solution,
  Solver,
  SolverContext,
  Variable,
} from '../../types/formula';
import type { Medium } from '../../types/material';
import { validateIndex } from '../forms/numberRules';
import { createIndexMedium } from '../materials/media';
import { formatSignificant } from '../text/formatting';
import { roundResult } from './intermediateValues';
import { FORMULAS } from './formulas';

/** The part of the inputs that decides which quantities are given and which are computed. */
export type ProblemSetting = Omit<CalculatorInputs, 'values'>;

const INDEX_RANGE_NOTICE: SolutionNotice = {
  tone: 'warning',
  title: 'Outside the range of known materials',
  message: 'Transparent materials have an index from 1 to 5. Check whether two values are swapped.',
};

export function getVariables({ formulaId, choices }: ProblemSetting): Variable[] {
  return FORMULAS[formulaId].getVariables(choices);
}

export function getKnownVariables(setting: ProblemSetting): Variable[] {
  return getVariables(setting).filter(({ id }) => id !== setting.solveFor);
}

export function getMissingVariables(inputs: CalculatorInputs): Variable[] {
  return getKnownVariables(inputs).filter(({ id }) => !(id in inputs.values));
}

/** Returns the variables that "Solve for" offers: none for a formula with fixed outputs. */
export function getSolvableVariables(setting: ProblemSetting): Variable[] {
  const formula = FORMULAS[setting.formulaId];
  return getVariables(setting).filter(({ id }) => 'solvers' in formula && id in formula.solvers);
}

export function getOutputs({ formulaId, choices }: ProblemSetting): Quantity[] {
  return FORMULAS[formulaId].getOutputs?.(choices) ?? [];
}

/** Returns the computed quantities. The first is the main result. */
export function getResultQuantities(setting: ProblemSetting): Quantity[] {
  const unknowns = getVariables(setting).filter(({ id }) => id === setting.solveFor);
  return [...unknowns, ...getOutputs(setting)];
}

/** Returns the unknown's value when it is a refractive index, otherwise undefined. */
export function getSolvedIndex(setting: ProblemSetting, { results }: Solution): number | undefined {
  const unknown = getVariables(setting).find(({ id }) => id === setting.solveFor);
  return unknown?.kind === 'index' ? results[unknown.id] : undefined;
}

/** Names the medium by the rounded result, while a diagram traces the exact one. */
export function createSolvedMedium(refractiveIndex: number): Medium {
  return {
    ...createIndexMedium(refractiveIndex),
    name: `n = ${formatSignificant(refractiveIndex)}`,
  };
}

function findSolver({ formulaId, solveFor }: ProblemSetting): Solver | undefined {
  const formula = FORMULAS[formulaId];
  return 'solve' in formula ? formula.solve : formula.solvers[solveFor ?? ''];
}

/** Returns null when a known value is missing or rejected, or `solveFor` cannot be solved for. */
export function solveFormula(
  inputs: CalculatorInputs,
  createKnownMedium: SolverContext['createMedium'] = createIndexMedium,
): Solution | null {
  const knownValues: Record<string, number> = {};
  for (const { id, defaultValue, validate } of getKnownVariables(inputs)) {
    const value = inputs.values[id] ?? defaultValue;
    if (value === undefined || validate(value) !== null) {
      return null;
    }
    knownValues[id] = value;
  }

  function createMedium(refractiveIndex: number): Medium {
    const isKnown = Object.values(knownValues).includes(refractiveIndex);
    return isKnown ? createKnownMedium(refractiveIndex) : createSolvedMedium(refractiveIndex);
  }

  const solution = findSolver(inputs)?.(knownValues, { choices: inputs.choices, createMedium });
  if (solution === undefined) {
    return null;
  }
  const solvedIndex = getSolvedIndex(inputs, solution);
  const isOutOfRange =
    solvedIndex !== undefined && validateIndex(roundResult(solvedIndex)) !== null;
  return isOutOfRange ? { ...solution, notice: INDEX_RANGE_NOTICE } : solution;
}
