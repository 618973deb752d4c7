import type { Diagnosis, ImagePlacement } from './practice';

/** What the student has entered. Each kind of problem has one field, absent until it is set. */
export interface Answer {
  text?: string;
  optionIndex?: number;
  /** Counterclockwise on the screen from the normal below the boundary, in [-180, 180]. */
  rayDeg?: number;
  image?: ImagePlacement;
}

export type AnswerResult =
  | { kind: 'correct' }
  /** More than one diagnosis means that each of them fits the answer. */
  | { kind: 'wrong'; diagnoses: Diagnosis[] }
  /** The answer is missing or unreadable, and does not count as an attempt. */
  | { kind: 'invalid'; message: string };

/** `correct` is right at the first attempt, and `corrected` at a later one. */
export type ProblemOutcome = 'correct' | 'corrected' | 'revealed';

export interface ProblemResponse {
  answer: Answer;
  /** True from a check of `answer` until its next change. */
  isChecked: boolean;
  attemptCount: number;
  /** Null while the problem is open. */
  outcome: ProblemOutcome | null;
}

/** Everything from which the problems of a round are generated. */
export interface RoundDefinition {
  /** The ID of a topic, `MIXED_TOPIC_ID` or `REVIEW_TOPIC_ID`. */
  topicId: string;
  seed: number;
  /** The templates of a review round. Absent from any other round. */
  reviewTemplateIds?: string[];
}

export interface PracticeRound {
  definition: RoundDefinition;
  /** The `GENERATOR_VERSION` whose problems `responses` belong to. */
  generatorVersion: number;
  responses: ProblemResponse[];
  /** Equals the number of responses once the round is finished. */
  currentIndex: number;
}

export interface PracticeState {
  /** The last opened first. */
  rounds: PracticeRound[];
  /** The templates whose latest first attempt failed, the most recent first. */
  missedTemplateIds: string[];
}
