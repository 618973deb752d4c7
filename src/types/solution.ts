import type { Choices } from './calculator';
import type { Step } from './formula';
import type { SceneDrawing } from './lessonFigure';
import type { Medium } from './material';
import type { LabelContent } from './scene';

export interface SolutionNotice {
  tone: 'info' | 'warning' | 'danger';
  title: string;
  message: string;
}

/** Unrounded values by quantity ID, in the selected units. A quantity without a value is absent. */
export type QuantityValues = Readonly<Record<string, number>>;

export interface DerivedOutputs {
  results: QuantityValues;
  /** The results that are words, by quantity ID: "At infinity". */
  textResults?: Readonly<Record<string, string>>;
  steps: readonly Step[];
  notice?: SolutionNotice;
}

interface SolutionDetails extends DerivedOutputs {
  /** The second solution, where there are two. */
  alternativeResults?: QuantityValues;
  diagram?: SceneDrawing;
}

export type Solution =
  | (SolutionDetails & {
      kind: 'solved';
      /** Replaces the name of the unknown in a special case: "critical angle". */
      resultName?: string;
    })
  | (SolutionDetails & { kind: 'totalInternalReflection' | 'noSolution'; notice: SolutionNotice });

export interface DiagramContext {
  choices: Choices;
  /** Every known and computed value. */
  values: QuantityValues;
  /** Returns a value that every solution with a diagram has. */
  getValue(quantityId: string): number;
  /** Returns the medium of the index `variableId`, or air when the formula has no such index. */
  getMedium(variableId: string): Medium;
  /** Labels a quantity in the form's unit and precision. `name` replaces its symbol. */
  createAnnotation(quantityId: string, name?: string): LabelContent;
}

/** Returns undefined when there is nothing to draw, as for a ray that does not exist. */
export type DiagramFactory = (context: DiagramContext) => SceneDrawing | undefined;
