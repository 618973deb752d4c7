import type { MediumLookup } from '../../types/lessonFigure';
import type { PracticeProblem, ProblemContent, ProblemSource } from '../../types/practice';
import type { RoundDefinition } from '../../types/practiceRound';
import { MIXED_TOPIC_ID, TEMPLATES, TOPIC_GROUPS, type Template } from './practiceTopics';
import { createProblemSource } from './problemSource';

/**
 * Increment this when any seed gives different problems or a different Mystery material. Class
 * codes and stored rounds of another version are rejected.
 */
export const GENERATOR_VERSION = 1;

/** A round's seed is an integer in [0, `ROUND_SEED_COUNT`), which fits in a class code. */
export const ROUND_SEED_COUNT = 5000;

const MIXED_GROUPS = ['calculation', 'concept', 'calculation', 'drawing', 'calculation'] as const;
export const ROUND_LENGTH = MIXED_GROUPS.length;

/** Most random choices are usable, so only a faulty template reaches this count. */
const MAX_ATTEMPT_COUNT = 200;
/** Later attempts accept a revealed answer: earlier problems can reveal all of a small template's. */
const STRICT_ATTEMPT_COUNT = 100;

function listTemplates(topicId: string): Template[] {
  return TEMPLATES.filter(template => template.topicId === topicId);
}

/** Truncates or repeats `templates` to `ROUND_LENGTH`. */
function fillRound(templates: Template[]): Template[] {
  return Array<Template[]>(ROUND_LENGTH).fill(templates).flat().slice(0, ROUND_LENGTH);
}

function pickMixedTemplates({ pickItem }: ProblemSource): Template[] {
  const templates: Template[] = [];
  for (const group of MIXED_GROUPS) {
    const unusedTopics = TOPIC_GROUPS[group].topics.filter(
      topic => !templates.some(({ topicId }) => topicId === topic.id),
    );
    templates.push(pickItem(listTemplates(pickItem(unusedTopics).id)));
  }
  return templates;
}

/** Fewer than `ROUND_LENGTH` missed templates are followed by others of the same topics. */
function pickReviewTemplates(templateIds: readonly string[], source: ProblemSource): Template[] {
  const missedTemplates = templateIds.flatMap(id =>
    TEMPLATES.filter(template => template.id === id),
  );
  const relatedTemplates = TEMPLATES.filter(
    ({ id, topicId }) =>
      !templateIds.includes(id) && missedTemplates.some(missed => missed.topicId === topicId),
  );
  return fillRound([...missedTemplates, ...source.shuffleItems(relatedTemplates)]);
}

function pickTemplates(
  { topicId, reviewTemplateIds }: RoundDefinition,
  source: ProblemSource,
): Template[] {
  if (reviewTemplateIds !== undefined) {
    return pickReviewTemplates(reviewTemplateIds, source);
  }
  return topicId === MIXED_TOPIC_ID
    ? pickMixedTemplates(source)
    : fillRound(source.shuffleItems(listTemplates(topicId)));
}

function revealsAnswer(earlier: ProblemContent, { kind, answerText }: ProblemContent): boolean {
  // A concept question has no other variant, and its answer means nothing without it.
  return (
    kind !== 'concept' &&
    (earlier.answerText === answerText || earlier.question.includes(answerText))
  );
}

function generateProblem(
  { id, topicId, createProblem }: Template,
  source: ProblemSource,
  earlierProblems: readonly ProblemContent[],
): PracticeProblem {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const problem = createProblem(source);
    const comparedProblems = attemptIndex < STRICT_ATTEMPT_COUNT ? earlierProblems : [];
    if (problem !== null && !comparedProblems.some(earlier => revealsAnswer(earlier, problem))) {
      return { ...problem, topicId, templateId: id };
    }
  }
  throw new Error(`No usable problem for template "${id}" in ${MAX_ATTEMPT_COUNT} attempts`);
}

/** A pure function of `definition`, which is therefore all that storage or a class code holds. */
export function generateRoundProblems(
  definition: RoundDefinition,
  getMedium: MediumLookup,
): PracticeProblem[] {
  const source = createProblemSource(definition.seed, getMedium);
  const problems: PracticeProblem[] = [];
  for (const template of pickTemplates(definition, source)) {
    problems.push(generateProblem(template, source, problems));
  }
  return problems;
}
