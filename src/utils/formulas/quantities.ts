// Which quantities a problem gives, and which it computes.
import type { CalculatorInputs, Choices, FormulaId, ProblemSetting } from '../../types/calculator';
import type { FormulaModel, Output, Quantity, Variable } from '../../types/formula';
import { memoizePerObject } from '../math/memoize';
import { convertToPlainSymbol } from '../text/notation/scriptGlyphs';
import { getFormula } from './formulas';

type FormulaSetting = Omit<ProblemSetting, 'solveFor'>;

/** One keystroke reads these many times, and React compares the variables by identity. */
const createModelParts = memoizePerObject((choices: Choices, formulaId: FormulaId) => {
  const model = getFormula(formulaId).getModel(choices);
  return { model, variables: model.getVariables(choices), outputs: model.getOutputs?.(choices) };
});

export function getModel({ formulaId, choices }: FormulaSetting): FormulaModel {
  return createModelParts(choices, formulaId).model;
}

export function getVariables({ formulaId, choices }: FormulaSetting): readonly Variable[] {
  return createModelParts(choices, formulaId).variables;
}

export function getOutputs({ formulaId, choices }: FormulaSetting): readonly Output[] {
  return createModelParts(choices, formulaId).outputs ?? [];
}

export function getKnownVariables(setting: ProblemSetting): Variable[] {
  return getVariables(setting).filter(({ id }) => id !== setting.solveFor);
}

export function isVariableRequired(
  { isOptional, partnerId }: Variable,
  { solveFor, values }: CalculatorInputs,
): boolean {
  return (
    !isOptional || (partnerId !== undefined && (partnerId === solveFor || partnerId in values))
  );
}

export function getMissingVariables(inputs: CalculatorInputs): Variable[] {
  return getKnownVariables(inputs).filter(
    variable => !(variable.id in inputs.values) && isVariableRequired(variable, inputs),
  );
}

/** Returns the variables that "Solve for" offers: none for a formula with fixed outputs. */
export function getSolvableVariables(setting: FormulaSetting): Variable[] {
  const model = getModel(setting);
  return getVariables(setting).filter(({ id }) => 'solvers' in model && id in model.solvers);
}

/** Returns the `solveFor` of a problem that gives `values`. */
export function findUnknownId(inputs: Omit<CalculatorInputs, 'solveFor'>): string | null {
  const unknown = getSolvableVariables(inputs).find(
    ({ id, defaultValue, isOptional }) =>
      !(id in inputs.values) && defaultValue === undefined && !isOptional,
  );
  return unknown?.id ?? null;
}

/** Returns the computed quantities. The first is the main result. */
export function getResultQuantities(setting: ProblemSetting): Quantity[] {
  const unknowns = getVariables(setting).filter(({ id }) => id === setting.solveFor);
  return [...unknowns, ...getOutputs(setting)];
}

/** Returns the symbol where plain text can show it, otherwise the name: "θ₁", "real depth". */
export function getPlainLabel({ symbol, name }: Quantity): string {
  return convertToPlainSymbol(symbol) ?? name;
}
