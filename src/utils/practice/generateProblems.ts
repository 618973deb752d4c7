import type { PracticeProblem } from '../../types/practice';
import { formatAnswer } from './gradeAnswer';
import { findTopic, PRACTICE_TOPICS, type PracticeTopic } from './practiceTopics';
import type { ProblemSource, ProblemTemplate } from './problemSource';
import { solveStatement } from './solveStatement';

const ROUND_LENGTH = 5;

/** Most statements are usable, so only a faulty template reaches this count. */
const MAX_ATTEMPT_COUNT = 200;

function revealsAnswer(earlier: PracticeProblem, problem: PracticeProblem): boolean {
  const answerText = formatAnswer(problem);
  return formatAnswer(earlier) === answerText || earlier.question.includes(answerText);
}

function generateProblem(
  topic: PracticeTopic,
  template: ProblemTemplate,
  source: ProblemSource,
  earlierProblems: readonly PracticeProblem[],
): PracticeProblem {
  const air = source.pickMedium(['air']);
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const statement = template(source);
    const problem = statement && solveStatement(topic.id, statement, air);
    if (problem !== null && !earlierProblems.some(earlier => revealsAnswer(earlier, problem))) {
      return problem;
    }
  }
  throw new Error(`No usable problem for topic "${topic.id}" in ${MAX_ATTEMPT_COUNT} attempts`);
}

/** Picks one of `items` that `history` contains least often, and appends it to `history`. */
function pickLeastUsed<Item>(items: readonly Item[], history: Item[], source: ProblemSource): Item {
  const useCounts = items.map(item => history.filter(used => used === item).length);
  const item = source.pickItem(
    items.filter((_, index) => useCounts[index] === Math.min(...useCounts)),
  );
  history.push(item);
  return item;
}

/** Generates a round that repeats topics and templates as little as possible. */
export function generateRoundProblems(
  topicId: string | null,
  source: ProblemSource,
): PracticeProblem[] {
  const selectedTopic = findTopic(topicId);
  const usedTopics: PracticeTopic[] = [];
  const usedTemplates: ProblemTemplate[] = [];
  const problems: PracticeProblem[] = [];
  while (problems.length < ROUND_LENGTH) {
    const topic = selectedTopic ?? pickLeastUsed(PRACTICE_TOPICS, usedTopics, source);
    const template = pickLeastUsed(topic.templates, usedTemplates, source);
    problems.push(generateProblem(topic, template, source, problems));
  }
  return problems;
}
