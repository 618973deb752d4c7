import type { FormulaDefinition, FormulaModel } from '../../types/formula';

/**
 * Type-checks a model against its own variable IDs, then erases them so that one form serves every
 * formula. `solveFormula` guarantees that a solver receives each known value but `OptionalId`.
 */
export function defineModel<Id extends string, OptionalId extends Id = never>(
  model: FormulaModel<Id, OptionalId>,
): FormulaModel {
  return model as unknown as FormulaModel;
}

export function defineFormula(definition: Omit<FormulaDefinition, 'equation'>): FormulaDefinition {
  return { ...definition, equation: definition.getModel({}).equation };
}
