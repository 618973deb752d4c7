import type { CalculatorInputs } from '../../types/calculator';
import type { Medium } from '../../types/material';
import type { PracticeProblem } from '../../types/practice';
import type { Simulation } from '../../types/simulation';
import { createBoundaryInputs } from '../boundary/boundaryInputs';
import { FORMULAS } from '../formulas/formulas';
import { getResultQuantities, solveFormula } from '../formulas/solveFormula';
import { createIndexMedium } from '../media';
import { formatSignificant } from '../numbers/formatting';
import { describePrecision, hasAcceptableMistake } from './gradeAnswer';
import { findTopic, PRACTICE_TOPICS, type PracticeTopic } from './practiceTopics';
import type { ProblemSource, ProblemStatement, ProblemTemplate } from './problemSource';

const ROUND_LENGTH = 5;

/** Most statements are usable, so only a faulty template reaches this count. */
const MAX_ATTEMPT_COUNT = 200;
const ILLUSTRATION_INCIDENCE_DEG = 55;

/** Shows a ray that enters the last of `media`, for a formula that has no diagram. */
function createIllustration(media: readonly Medium[], air: Medium, unnamed: Medium): Simulation {
  const inputs = createBoundaryInputs(
    media.at(-2) ?? air,
    media.at(-1) ?? unnamed,
    ILLUSTRATION_INCIDENCE_DEG,
  );
  return { kind: 'boundary', inputs };
}

/** Returns null when `statement` has no plain solution, or a mistake would be accepted. */
export function solveStatement(
  topic: PracticeTopic,
  { question, hint, unknownId, values, choices = {}, media, mistakes }: ProblemStatement,
  air: Medium,
): PracticeProblem | null {
  function getMedium(refractiveIndex: number): Medium {
    const named = [...media, air].find(medium => medium.refractiveIndex === refractiveIndex);
    return (
      named ?? {
        ...createIndexMedium(refractiveIndex),
        name: `n = ${formatSignificant(refractiveIndex)}`,
      }
    );
  }

  const solveFor = 'solvers' in FORMULAS[topic.id] ? unknownId : null;
  const inputs: CalculatorInputs = { formulaId: topic.id, solveFor, values, choices };
  const solution = solveFormula(inputs, getMedium);
  const quantity = getResultQuantities(inputs).find(({ id }) => id === unknownId);
  const answer = solution?.results[unknownId];
  if (solution?.kind !== 'solved' || solution.remark || !quantity || answer === undefined) {
    return null;
  }
  const { id, symbol, name, unit } = quantity;
  const problem: PracticeProblem = {
    question,
    instruction: `${topic.constant} ${describePrecision(quantity)}`,
    hint,
    inputs,
    unknown: { id, symbol, name, unit },
    answer,
    // A mistake can lead to the inverse sine of more than 1, which gives no answer to type.
    mistakes: mistakes.filter(mistake => Number.isFinite(mistake.value)),
    steps: [...solution.steps],
    diagram: solution.diagram ?? null,
    // A problem that names no material asks for an index.
    illustration: solution.diagram ?? createIllustration(media, air, getMedium(answer)),
  };
  return hasAcceptableMistake(problem) ? null : problem;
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
    const problem = statement && solveStatement(topic, statement, air);
    if (problem !== null && earlierProblems.every(({ answer }) => answer !== problem.answer)) {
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
