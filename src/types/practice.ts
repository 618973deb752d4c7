import type { CalculatorInputs } from './calculator';
import type { Quantity, Step } from './formula';
import type { Artwork } from './lesson';
import type { SceneDrawing } from './lessonFigure';
import type { Medium } from './material';

/** Feedback for a wrong answer. It never contains the value of the right answer. */
export interface Diagnosis {
  title: string;
  message: string;
}

export interface KnownMistake extends Diagnosis {
  /** The answer to which the mistake leads. */
  value: number;
}

interface ProblemText {
  question: string;
  /** How to answer: the constants to use, the precision to give or the gesture to make. */
  instruction: string;
  /** The right answer in a few words. */
  answerText: string;
  /** Shown once the problem is solved or revealed. */
  explanation: string;
}

/** A problem that the Calculator can solve. */
export interface CalculatedProblem extends ProblemText {
  hint: string;
  inputs: CalculatorInputs;
  steps: readonly Step[];
  solutionDiagram: SceneDrawing;
}

export interface NumericProblem extends CalculatedProblem {
  kind: 'numeric';
  unknown: Quantity;
  /** Unrounded, in the unit of `unknown`. */
  answer: number;
  mistakes: KnownMistake[];
  /** Shows the known values, and "?" at the unknown. */
  questionDiagram: SceneDrawing;
}

export interface ConceptOption {
  text: string;
  /** Why the option is wrong. Null for the right one. */
  objection: string | null;
}

export interface ConceptProblem extends ProblemText {
  kind: 'concept';
  options: ConceptOption[];
}

/** A ray that arrives at a horizontal boundary from the top left. */
export interface RaySetup {
  topMedium: Medium;
  bottomMedium: Medium;
  incidenceDeg: number;
}

export interface RayProblem extends CalculatedProblem, RaySetup {
  kind: 'ray';
  /** As `Answer.rayDeg`. */
  expectedRayDeg: number;
}

/** An object to the left of a thin lens. */
export interface LensSetup {
  /** Negative for a diverging lens. */
  focalLengthCm: number;
  objectDistanceCm: number;
  objectHeightCm: number;
}

export interface ImageProblem extends CalculatedProblem, LensSetup {
  kind: 'image';
  expectedImage: ImagePlacement;
}

export type ProblemContent = NumericProblem | ConceptProblem | RayProblem | ImageProblem;

export type PracticeProblem = ProblemContent & {
  topicId: string;
  /** Identifies the kind of problem across topics: "snell/index". */
  templateId: string;
};

export interface ImagePlacement {
  /** Positive beyond the lens, negative on the side of the object. */
  distanceCm: number;
  /** Positive for an upright image. */
  heightCm: number;
}

/** The random choices from which problems are made. */
export interface ProblemSource {
  pickItem<Item>(items: readonly Item[]): Item;
  shuffleItems<Item>(items: readonly Item[]): Item[];
  /** Returns a multiple of `step` in [`min`, `max`]. */
  pickNumber(min: number, max: number, step?: number): number;
  pickMedium(materialIds: readonly string[]): Medium;
}

/** Templates by name. A template returns null when its random choices give no usable problem. */
export type ProblemTemplates = Record<string, (source: ProblemSource) => ProblemContent | null>;

export interface PracticeTopic {
  id: string;
  name: string;
  summary: string;
  templates: ProblemTemplates;
  artwork: Artwork;
}
