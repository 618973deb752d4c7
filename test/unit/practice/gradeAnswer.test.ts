import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import type { FormulaId } from '../../../src/types/calculator';
import type { PracticeProblem } from '../../../src/types/practice';
import { createIndexMedium } from '../../../src/utils/materials/media';
import { diagnoseAnswer, isCorrectAnswer } from '../../../src/utils/practice/gradeAnswer';
import { findTopic } from '../../../src/utils/practice/practiceTopics';
import { createProblemSource } from '../../../src/utils/practice/problemSource';
import { solveStatement } from '../../../src/utils/practice/solveStatement';

/** Runs the first template of `topicId` for light from air into an index of 1.5. */
function solveGlassStatement(topicId: FormulaId, angleDeg: number): PracticeProblem | null {
  const source = createProblemSource(
    () => 0,
    () => createIndexMedium(1.5),
  );
  const statement = findTopic(topicId)?.templates[0]?.({ ...source, pickNumber: () => angleDeg });
  if (!statement) {
    throw new Error(`No statement for topicId "${topicId}"`);
  }
  return solveStatement(topicId, statement, getBuiltInMedium('air'));
}

function createGlassProblem(topicId: FormulaId): PracticeProblem {
  const problem = solveGlassStatement(topicId, 30);
  if (problem === null) {
    throw new Error(`The problem for topicId "${topicId}" was discarded`);
  }
  return problem;
}

describe('air into 1.5 at 30°, which gives 19.47°', () => {
  const problem = createGlassProblem('snell');

  test.each([19.47, 19.5, 19.38, 19.57])('%d is accepted', value => {
    expect(isCorrectAnswer(problem, value)).toBe(true);
  });

  test.each([19.36, 19.58, -19.47])('%d is refused', value => {
    expect(isCorrectAnswer(problem, value)).toBe(false);
  });

  test.each([
    [48.59, 'The indices are swapped'],
    [20, 'That is a ratio of angles'],
    [35.26, 'An angle was taken from the surface'],
    [70.5, 'An angle was taken from the surface'],
    [-0.719, 'Your calculator is in radians mode'],
    [0.7, 'Your calculator is in radians mode'],
    [0.34, 'Your calculator is in radians mode'],
    [0.333, 'One step is missing'],
    [19, 'Close, but not close enough'],
    [60, 'Not quite'],
  ])('%d is diagnosed as "%s"', (value, expectedTitle) => {
    expect(diagnoseAnswer(problem, value).title).toBe(expectedTitle);
  });
});

test('a problem at 45° is discarded, because the angle from the surface gives the same answer', () => {
  expect(solveGlassStatement('snell', 45)).toBeNull();
});

describe('the speed in an index of 1.5, which is 1.9986 × 10⁸ m/s', () => {
  const problem = createGlassProblem('lightSpeed');

  test.each([
    [1.989, true],
    [2.008, true],
    [1.988, false],
    [2.009, false],
  ])('%d is within 0.5%%: %s', (value, isExpectedCorrect) => {
    expect(isCorrectAnswer(problem, value)).toBe(isExpectedCorrect);
  });

  test.each([
    [4.5, 'You multiplied c by n'],
    [200_000_000, 'Check the power of ten'],
  ])('%d is diagnosed as "%s"', (value, expectedTitle) => {
    expect(diagnoseAnswer(problem, value).title).toBe(expectedTitle);
  });
});

test('41.8° for Brewster’s angle of an index of 1.5 is named as the critical angle', () => {
  expect(diagnoseAnswer(createGlassProblem('brewster'), 41.8).title).toMatch(/critical angle/);
});
