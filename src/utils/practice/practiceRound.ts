import type { PracticeRound, ProblemResponse, RoundDefinition } from '../../types/practiceRound';
import type { PracticeProgress } from '../../types/records';
import { GENERATOR_VERSION, ROUND_LENGTH, ROUND_SEED_COUNT } from './generateProblems';
import { REVIEW_TOPIC_ID } from './practiceTopics';

const EMPTY_RESPONSE: ProblemResponse = {
  answer: {},
  isChecked: false,
  attemptCount: 0,
  outcome: null,
};

/** `randomValue` is in [0, 1). A review round requires at least one of `missedTemplateIds`. */
export function createRoundDefinition(
  topicId: string,
  randomValue: number,
  missedTemplateIds: readonly string[],
): RoundDefinition {
  const definition = { topicId, seed: Math.floor(randomValue * ROUND_SEED_COUNT) };
  return topicId === REVIEW_TOPIC_ID
    ? { ...definition, reviewTemplateIds: missedTemplateIds.slice(0, ROUND_LENGTH) }
    : definition;
}

export function createRound(definition: RoundDefinition): PracticeRound {
  const responses = Array.from({ length: ROUND_LENGTH }, () => ({ ...EMPTY_RESPONSE }));
  return { definition, generatorVersion: GENERATOR_VERSION, responses, currentIndex: 0 };
}

export function isFinished({ responses, currentIndex }: PracticeRound): boolean {
  return currentIndex === responses.length;
}

export function isInProgress(round: PracticeRound): boolean {
  return (
    !isFinished(round) &&
    round.responses.some(
      ({ answer, outcome }) => outcome !== null || Object.keys(answer).length > 0,
    )
  );
}

export function describePosition(problemIndex: number): string {
  return `Problem ${problemIndex + 1} of ${ROUND_LENGTH}`;
}

export function describeScore({
  correctCount,
  answerCount,
}: Omit<PracticeProgress, 'topicId'>): string {
  return `${correctCount} of ${answerCount} right first time`;
}
