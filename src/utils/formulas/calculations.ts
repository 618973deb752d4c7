// Conversions between the Calculator's inputs and the records of its history.
import type { CalculatorInputs, SnellVariableId } from '../../types/calculator';
import type { Solution } from '../../types/solution';
import type { Calculation, RecordIdentity } from '../../types/records';
import { getSelectedOption } from './choices';
import { getAngleReference } from './definitions/refraction/snell';
import { getFormula } from './formulas';
import { isInfinite } from './infinity';
import { getKnownVariables } from './quantities';

const SNELL_VARIABLE_IDS: readonly SnellVariableId[] = ['n1', 'theta1', 'n2', 'theta2'];

export function createCalculation(
  inputs: CalculatorInputs,
  solution: Solution,
  identity: RecordIdentity,
): Calculation {
  const { formulaId, values, texts, media } = inputs;
  if (formulaId !== 'snell') {
    // JSON has no `Infinity`, so `getCalculationInputs` restores it from `texts`.
    const finiteEntries = Object.entries(values).filter(([, value]) => Number.isFinite(value));
    return { ...identity, ...inputs, formulaId, values: Object.fromEntries(finiteEntries) };
  }
  const solveFor = SNELL_VARIABLE_IDS.find(id => id === inputs.solveFor);
  if (solveFor === undefined) {
    throw new Error(`Unsupported solveFor "${inputs.solveFor}" for formulaId "snell"`);
  }
  return {
    ...identity,
    formulaId,
    n1: values.n1 ?? null,
    theta1: values.theta1 ?? null,
    n2: values.n2 ?? null,
    theta2: values.theta2 ?? null,
    solveFor,
    angleReference: getAngleReference(inputs.choices),
    result: solution.results[solveFor] ?? null,
    tir: solution.kind === 'totalInternalReflection',
    texts,
    media,
  };
}

export function getCalculationInputs(calculation: Calculation): CalculatorInputs {
  const { formulaId, solveFor, texts, media } = calculation;
  if (calculation.formulaId !== 'snell') {
    const infiniteEntries = getKnownVariables(calculation)
      .filter(variable => isInfinite(variable, texts))
      .map(({ id }) => [id, Infinity] as const);
    const values = { ...calculation.values, ...Object.fromEntries(infiniteEntries) };
    return { formulaId, solveFor, values, choices: calculation.choices, texts, media };
  }
  const values: CalculatorInputs['values'] = {};
  for (const id of SNELL_VARIABLE_IDS) {
    const value = calculation[id];
    if (value !== null) {
      values[id] = value;
    }
  }
  const choices = { angleReference: calculation.angleReference };
  return { formulaId, solveFor, values, choices, texts, media };
}

export function isSameProblem(first: CalculatorInputs, second: CalculatorInputs): boolean {
  const { choices = [] } = getFormula(first.formulaId);
  return (
    first.formulaId === second.formulaId &&
    first.solveFor === second.solveFor &&
    getKnownVariables(first).every(({ id }) => first.values[id] === second.values[id]) &&
    choices.every(
      choice =>
        getSelectedOption(choice, first.choices) === getSelectedOption(choice, second.choices),
    )
  );
}
