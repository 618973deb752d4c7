import type { CalculatorInputs } from './calculator';
import type { Quantity, Step } from './formula';
import type { Simulation } from './simulation';

/** Feedback for a wrong answer. It never contains the right answer. */
export interface Diagnosis {
  title: string;
  message: string;
}

export interface KnownMistake extends Diagnosis {
  /** The answer to which the mistake leads. */
  value: number;
}

export interface PracticeProblem {
  question: string;
  /** The constants to use and the precision to give. */
  instruction: string;
  hint: string;
  /** `inputs.formulaId` is also the ID of the problem's topic. */
  inputs: CalculatorInputs;
  unknown: Quantity;
  /** Unrounded, in the unit of `unknown`. */
  answer: number;
  mistakes: KnownMistake[];
  steps: Step[];
  /** The solved situation, where a canvas can draw it. */
  diagram: Simulation | null;
}

/** `correct` is right at the first try, and `corrected` at a later one. */
export type ProblemOutcome = 'correct' | 'corrected' | 'revealed';

export interface RoundEntry {
  problem: PracticeProblem;
  answerText: string;
  /** Null until an answer is wrong. */
  lastWrongAnswer: number | null;
  /** Null while the problem is open. */
  outcome: ProblemOutcome | null;
}

export interface PracticeRound {
  /** Null for a round of mixed topics. */
  topicId: string | null;
  entries: RoundEntry[];
  /** Equals the number of entries once the round is finished. */
  currentIndex: number;
}
