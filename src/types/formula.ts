import type { Choices, FormulaId } from './calculator';
import type { DiagramFactory, DerivedOutputs, Solution } from './solution';

export interface ChoiceOption {
  id: string;
  label: string;
  /** Names the selection without the choice's title: "Length in km". */
  summary: string;
}

/** A setting that changes what a formula's numbers mean, such as a unit. */
export interface Choice<Option extends ChoiceOption = ChoiceOption> {
  id: string;
  title: string;
  options: readonly Option[];
  defaultOption: Option;
  /** A property of the user's textbook: the last selection applies to every empty form. */
  isRemembered?: boolean;
  /** Shows all options side by side, and names even the default in a summary. */
  isAlwaysShown?: boolean;
}

export interface Quantity<Id extends string = string> {
  id: Id;
  /** In formula notation. Empty for a quantity whose value is text. */
  symbol: string;
  /** Lower case, to follow the symbol: "first index". */
  name: string;
  /** Empty for a pure number. */
  unit: string;
}

/** A quantity that can be typed. */
export interface Variable<Id extends string = string> extends Quantity<Id> {
  /** An `index` can be filled from a material. A `magnitude` is not negative. */
  kind: 'index' | 'angle' | 'magnitude' | 'signed';
  defaultValue?: number;
  /** The field may stay empty, unless the variable `partnerId` is given or is the unknown. */
  isOptional?: boolean;
  partnerId?: string;
  /** Given for an index that is for one color, not for the tabulated wavelength. */
  wavelengthNm?: number;
  /** Returns the message for a `value` that is rejected, or null for one that is accepted. */
  validate(value: number): string | null;
}

export interface Step {
  label: string;
  notation: string;
}

export type KnownValues<Id extends string, OptionalId extends string = never> = Readonly<
  Record<Exclude<Id, OptionalId>, number> & Partial<Record<OptionalId, number>>
>;

export interface SolverContext {
  choices: Choices;
  /** The main result. */
  unknown: Quantity;
  /** The notation of each known value with its unit, by its symbol. */
  terms: Readonly<Record<string, string>>;
  /**
   * Must be applied to each number that one step shows and a later step uses. It is the identity
   * in the run that gives the results, and rounds in the run that gives the steps.
   */
  roundValue(value: number): number;
  /** Returns the notation of the unknown's highlighted value. */
  markUnknown(value: number): string;
}

export type Solver<KnownId extends string = string, OptionalId extends string = never> = (
  knownValues: KnownValues<KnownId, OptionalId>,
  context: SolverContext,
) => Solution;

interface ModelFields<Id extends string, OptionalId extends Id> {
  /** The relation, in formula notation. */
  equation: string;
  /** An assumption or a convention, shown under the fields. */
  note?: string;
  getVariables(choices: Choices): Variable<Id>[];
  /** Returns the quantities that are always computed. */
  getOutputs?(choices: Choices): Output[];
  /** Computes the outputs once the unknown, too, is in `values`. */
  deriveOutputs?(values: KnownValues<Id, OptionalId>, context: SolverContext): DerivedOutputs;
}

/** A model has either a solver for each possible unknown, or one solver for fixed outputs. */
export type FormulaModel<Id extends string = string, OptionalId extends Id = never> = ModelFields<
  Id,
  OptionalId
> &
  (
    | { solvers: { [Unknown in Id]?: Solver<Exclude<Id, Unknown>, OptionalId> } }
    | { solve: Solver<Id, OptionalId> }
  );

export interface Output extends Quantity {
  /** The optional variable without which the output is not displayed. */
  requiredVariableId?: string;
}

export interface FormulaDefinition {
  id: FormulaId;
  name: string;
  /** Replaces a `name` that is too long for a narrow header. */
  shortName?: string;
  description: string;
  /** Further words by which the picker's search finds the formula. */
  keywords: string;
  /** The relation with the default choices, in formula notation. */
  equation: string;
  choices?: readonly Choice[];
  /** Typical values, with their units, need fields of full width. */
  hasLongValues?: boolean;
  /** A problem with the default choices. Its `solveFor` is also the default unknown. */
  example: { question: string; solveFor: string | null; values: Record<string, number> };
  getModel(choices: Choices): FormulaModel;
  createDiagram: DiagramFactory;
}
