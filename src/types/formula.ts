import type { FormulaId } from './calculator';
import type { SceneDrawing } from './lessonFigure';
import type { Medium } from './material';
import type { Simulation } from './simulation';

/** Selected option IDs by choice ID. */
export type Choices = Readonly<Record<string, string>>;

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
}

export interface Quantity<Id extends string = string> {
  id: Id;
  /** In formula notation. */
  symbol: string;
  /** Lower case, to follow the symbol: "first index". */
  name: string;
  /** Empty for a pure number. */
  unit: string;
}

/** A quantity that can be typed. */
export interface Variable<Id extends string = string> extends Quantity<Id> {
  /** An `index` can be filled from a material. A `magnitude` can be a thousand or more. */
  kind: 'index' | 'angle' | 'speed' | 'magnitude';
  defaultValue?: number;
  /** Given for an index that is for one color, not for the tabulated wavelength. */
  wavelengthNm?: number;
  /** Returns the message for a `value` that is rejected, or null for one that is accepted. */
  validate(value: number): string | null;
}

export interface Step {
  label: string;
  notation: string;
}

export interface SolutionNotice {
  tone: 'info' | 'warning' | 'danger';
  title: string;
  message: string;
}

export type Diagram = Simulation | SceneDrawing;

interface SolutionDetails {
  /** The unrounded results by quantity ID, in the selected units. One without a value is absent. */
  results: Readonly<Record<string, number>>;
  steps: readonly Step[];
  diagram?: Diagram;
}

export type Solution =
  | (SolutionDetails & {
      kind: 'solved';
      notice?: SolutionNotice;
      /** Replaces the name of the unknown in a special case: "critical angle". */
      resultName?: string;
    })
  | (SolutionDetails & { kind: 'totalInternalReflection' | 'noSolution'; notice: SolutionNotice });

export interface SolverContext {
  choices: Choices;
  /** Returns the medium that a diagram shows for `refractiveIndex`. */
  createMedium(refractiveIndex: number): Medium;
}

export type Solver<KnownId extends string = string> = (
  knownValues: Readonly<Record<KnownId, number>>,
  context: SolverContext,
) => Solution;

interface FormulaFields<Id extends string> {
  id: FormulaId;
  name: string;
  /** Replaces a `name` that is too long for a narrow header. */
  shortName?: string;
  description: string;
  /** The relation, in formula notation. */
  equation: string;
  /** An assumption or a convention, shown under the fields. */
  note?: string;
  choices?: readonly Choice[];
  /** Typical values, with their units, need fields of full width. */
  hasLongValues?: boolean;
  /** A problem with the default choices. Its `solveFor` is also the default unknown. */
  example: { question: string; solveFor: Id | null; values: Record<string, number> };
  getVariables(choices: Choices): Variable<Id>[];
  /** Returns the quantities that are always computed. */
  getOutputs?(choices: Choices): Quantity[];
}

/** A formula has either a solver for each possible unknown, or one solver for fixed outputs. */
export type FormulaDefinition<Id extends string = string> = FormulaFields<Id> &
  ({ solvers: { [Unknown in Id]?: Solver<Exclude<Id, Unknown>> } } | { solve: Solver<Id> });
