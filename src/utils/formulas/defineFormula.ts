import type { FormulaDefinition } from '../../types/formula';

/**
 * Type-checks a definition against its own variable IDs, then erases them so that one form serves
 * every formula. `solveFormula` guarantees that a solver receives each of its known values.
 */
export function defineFormula<Id extends string>(
  definition: FormulaDefinition<Id>,
): FormulaDefinition {
  return definition as FormulaDefinition;
}
