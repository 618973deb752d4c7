import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import { generateRoundProblems } from '../../../src/utils/practice/generateProblems';
import { PRACTICE_TOPICS, TEMPLATES } from '../../../src/utils/practice/practiceTopics';
import {
  findViolations,
  formatAsInstructed,
  generateNumericProblems,
  generateRounds,
  runTemplate,
} from './practiceSupport';

function listNumbers(text: string): number[] {
  return (text.match(/\d+(\.\d+)?/g) ?? []).map(Number);
}

describe('600 numeric problems', () => {
  const problems = generateNumericProblems(10);

  test('state every value that the solution uses', () => {
    expect(
      findViolations(problems, ({ question, instruction, inputs }) =>
        Object.values(inputs.values).every(value =>
          listNumbers(`${question} ${instruction}`).includes(Math.abs(value)),
        ),
      ),
    ).toEqual([]);
  });

  test('end their steps on a result that rounds to the stated answer', () => {
    expect(
      findViolations(problems, problem => {
        const resultNotation = problem.steps.at(-1)?.notation.split('\\result').at(-1) ?? '';
        const [result = NaN] = listNumbers(resultNotation);
        // The offset makes a final 5 round up, as a reader rounds it.
        return (
          Number(formatAsInstructed(problem, result + 1e-9)) === listNumbers(problem.answerText)[0]
        );
      }),
    ).toEqual([]);
  });

  test('reveal the answer in no hint or mistake', () => {
    expect(
      findViolations(problems, ({ hint, mistakes, answerText }) =>
        [hint, ...mistakes.map(mistake => mistake.message)].every(
          text => !text.includes(answerText),
        ),
      ),
    ).toEqual([]);
  });
});

test.each([
  ['thinLens/diverging', 20, '−10.0 cm'],
  ['thinLens/focalLength', 30, '15.0 cm'],
  ['magnification/diverging', 20, '0.500'],
  ['lensPower/convergingPower', 25, '4.00 D'],
  ['lensPower/shortSight', 4.5, '−22.2 cm'],
])('%s with every number %d has the answer %s', (templateId, pickedNumber, expectedText) => {
  expect(runTemplate(templateId, 1.5, pickedNumber)?.answerText).toBe(expectedText);
});

describe('a mixed round', () => {
  const rounds = generateRounds('mixed', 100);

  test('has five different topics', () => {
    const topicCounts = rounds.map(round => new Set(round.map(({ topicId }) => topicId)).size);

    expect(topicCounts).toEqual(Array(100).fill(5));
  });

  test('can have any topic', () => {
    expect(new Set(rounds.flat().map(({ topicId }) => topicId)).size).toBe(18);
  });
});

describe.each(PRACTICE_TOPICS.map(topic => topic.id))('a round on %s', topicId => {
  const rounds = generateRounds(topicId, 20);

  test('has five different questions', () => {
    const questionCounts = rounds.map(round => new Set(round.map(({ question }) => question)).size);

    expect(questionCounts).toEqual(Array(20).fill(5));
  });

  test('states no calculated answer in an earlier question', () => {
    const revealedProblems = rounds.flatMap(round =>
      round.filter(
        ({ kind, answerText }, index) =>
          kind !== 'concept' &&
          round.slice(0, index).some(({ question }) => question.includes(answerText)),
      ),
    );

    expect(revealedProblems).toEqual([]);
  });
});

describe('a review round', () => {
  function generateReview(reviewTemplateIds: string[]) {
    return generateRoundProblems(
      { topicId: 'review', seed: 7, reviewTemplateIds },
      getBuiltInMedium,
    );
  }

  test('starts with the missed kinds of problem', () => {
    const templateIds = ['fibre/numericalAperture', 'lensConcepts/cornea', 'drawRay/intoAir'];

    expect(
      generateReview(templateIds)
        .slice(0, 3)
        .map(({ templateId }) => templateId),
    ).toEqual(templateIds);
  });

  test('is completed from the same topics', () => {
    expect(generateReview(['snell/index']).map(({ topicId }) => topicId)).toEqual(
      Array(5).fill('snell'),
    );
  });

  test('has five different questions after any single mistake', () => {
    const questionCounts = TEMPLATES.map(
      ({ id }) => new Set(generateReview([id]).map(({ question }) => question)).size,
    );

    expect(new Set(questionCounts)).toEqual(new Set([5]));
  });
});
