import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import type { PracticeProblem } from '../../../src/types/practice';
import { solveFormula } from '../../../src/utils/formulas/solveFormula';
import { generateRoundProblems } from '../../../src/utils/practice/generateProblems';
import {
  diagnoseAnswer,
  formatAnswer,
  isCorrectAnswer,
} from '../../../src/utils/practice/gradeAnswer';
import { PRACTICE_TOPICS } from '../../../src/utils/practice/practiceTopics';
import { createProblemSource } from '../../../src/utils/practice/problemSource';
import { createSeededRandom } from '../../support/testDependencies';

function generateRounds(topicId: string | null, roundCount: number): PracticeProblem[][] {
  const source = createProblemSource(createSeededRandom(589), getBuiltInMedium);
  return Array.from({ length: roundCount }, () => generateRoundProblems(topicId, source));
}

/** Rounds `value` as the problem's instruction asks. */
function roundToRequestedPrecision({ instruction }: PracticeProblem, value: number): number {
  return Number(instruction.includes('1 decimal place') ? value.toFixed(1) : value.toPrecision(3));
}

test('the working for a critical angle does not go on to the angle from the surface', () => {
  const lastLabels = generateRounds('criticalAngle', 4)
    .flat()
    .map(({ steps }) => steps.at(-1)?.label);

  expect(new Set(lastLabels)).toEqual(new Set(['Solve']));
});

describe('1,000 seeded problems', () => {
  const rounds = generateRounds(null, 200);
  const problems = rounds.flat();

  /** Returns the questions of the problems for which `predicate` is false. */
  function findViolations(predicate: (problem: PracticeProblem) => boolean): string[] {
    return problems.filter(problem => !predicate(problem)).map(problem => problem.question);
  }

  test('come in mixed rounds of five different topics', () => {
    const topicCounts = rounds.map(
      round => new Set(round.map(({ inputs }) => inputs.formulaId)).size,
    );

    expect(topicCounts).toEqual(Array(200).fill(5));
  });

  test('cover nine topics', () => {
    expect(new Set(problems.map(({ inputs }) => inputs.formulaId)).size).toBe(9);
  });

  test('are all solved by the Calculator, with a positive answer', () => {
    expect(
      findViolations(
        ({ inputs, unknown, answer }) =>
          answer > 0 && solveFormula(inputs)?.results[unknown.id] === answer,
      ),
    ).toEqual([]);
  });

  test('state every value that the solution uses', () => {
    expect(
      findViolations(({ question, instruction, inputs }) => {
        const statedNumbers = `${question} ${instruction}`.match(/\d+(\.\d+)?/g)?.map(Number);
        return Object.values(inputs.values).every(value => statedNumbers?.includes(value));
      }),
    ).toEqual([]);
  });

  test('accept the answer at the precision that they ask for', () => {
    expect(
      findViolations(problem =>
        isCorrectAnswer(problem, roundToRequestedPrecision(problem, problem.answer)),
      ),
    ).toEqual([]);
  });

  test('accept no mistake’s value, exact or rounded', () => {
    expect(
      findViolations(problem =>
        problem.mistakes
          .flatMap(({ value }) => [value, roundToRequestedPrecision(problem, value)])
          .every(value => !isCorrectAnswer(problem, value)),
      ),
    ).toEqual([]);
  });

  test('recognize every mistake from its rounded value', () => {
    expect(
      findViolations(problem => {
        const titles = problem.mistakes.map(mistake => mistake.title);
        return problem.mistakes.every(({ value }) =>
          titles.includes(diagnoseAnswer(problem, roundToRequestedPrecision(problem, value)).title),
        );
      }),
    ).toEqual([]);
  });

  test('give the answer away in no hint or mistake', () => {
    expect(
      findViolations(problem => {
        const texts = [problem.hint, ...problem.mistakes.map(mistake => mistake.message)];
        return texts.every(text => !text.includes(formatAnswer(problem)));
      }),
    ).toEqual([]);
  });
});

describe.each(PRACTICE_TOPICS.map(topic => topic.id))('a round on %s', topicId => {
  const rounds = generateRounds(topicId, 20);

  test('has five different questions on that topic', () => {
    for (const round of rounds) {
      const questions = round
        .filter(({ inputs }) => inputs.formulaId === topicId)
        .map(({ question }) => question);

      expect(new Set(questions).size).toBe(5);
    }
  });

  test('states no answer in an earlier question', () => {
    for (const round of rounds) {
      const revealedProblems = round.filter((problem, index) =>
        round.slice(0, index).some(({ question }) => question.includes(formatAnswer(problem))),
      );

      expect(revealedProblems).toEqual([]);
    }
  });

  test('asks for more than one unknown', () => {
    for (const round of rounds) {
      expect(new Set(round.map(({ unknown }) => unknown.id)).size).toBeGreaterThan(1);
    }
  });
});
