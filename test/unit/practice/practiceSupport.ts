import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import type { NumericProblem, PracticeProblem, ProblemContent } from '../../../src/types/practice';
import type { Answer } from '../../../src/types/practiceRound';
import { createIndexMedium } from '../../../src/utils/materials/media';
import { generateRoundProblems } from '../../../src/utils/practice/generateProblems';
import { gradeAnswer } from '../../../src/utils/practice/gradeAnswer';
import { TEMPLATES, TOPIC_GROUPS } from '../../../src/utils/practice/practiceTopics';
import { createProblemSource } from '../../../src/utils/practice/problemSource';

export function generateRounds(topicId: string, roundCount: number): PracticeProblem[][] {
  return Array.from({ length: roundCount }, (_, seed) =>
    generateRoundProblems({ topicId, seed }, getBuiltInMedium),
  );
}

/** Generates `roundCount` rounds on each calculation topic. */
export function generateNumericProblems(roundCount: number): (PracticeProblem & NumericProblem)[] {
  return TOPIC_GROUPS.calculation.topics
    .flatMap(({ id }) => generateRounds(id, roundCount).flat())
    .filter(problem => problem.kind === 'numeric');
}

/** Runs a template with `refractiveIndex` for its material and `pickedNumber` for its number. */
export function runTemplate(
  templateId: string,
  refractiveIndex: number,
  pickedNumber = 0,
): ProblemContent | null {
  const template = TEMPLATES.find(({ id }) => id === templateId);
  if (template === undefined) {
    throw new Error(`Unknown templateId "${templateId}"`);
  }
  return template.createProblem({
    ...createProblemSource(0, getBuiltInMedium),
    pickMedium: () => createIndexMedium(refractiveIndex),
    pickNumber: () => pickedNumber,
  });
}

/** Returns the titles of a wrong answer's diagnoses, or else the kind of the result. */
export function listFeedback(problem: ProblemContent | null, answer: Answer): string[] {
  if (problem === null) {
    throw new Error('The template discarded its problem');
  }
  const result = gradeAnswer(problem, answer);
  return result.kind === 'wrong' ? result.diagnoses.map(({ title }) => title) : [result.kind];
}

/** Rounds `value` as the problem's instruction asks. */
export function formatAsInstructed({ instruction }: NumericProblem, value: number): string {
  return instruction.includes('1 decimal place') ? value.toFixed(1) : value.toPrecision(3);
}

/** Returns the questions of the problems for which `predicate` is false. */
export function findViolations<Problem extends ProblemContent>(
  problems: readonly Problem[],
  predicate: (problem: Problem) => boolean,
): string[] {
  return problems.filter(problem => !predicate(problem)).map(problem => problem.question);
}
