import type { NumericProblem } from '../../../src/types/practice';
import type { Scene } from '../../../src/types/scene';
import { createViewport } from '../../../src/utils/scene/viewport';
import { findViolations, generateNumericProblems } from './practiceSupport';

/** The diagram's size on the smallest phone. */
const VIEWPORT = createViewport({ width: 294, height: 174 }, 'standard');
const problems = generateNumericProblems(2);

function buildScene({ questionDiagram }: NumericProblem): Scene {
  return questionDiagram.buildScene(VIEWPORT);
}

function listLabeledNumbers(problem: NumericProblem): number[] {
  return buildScene(problem)
    .labels.flatMap(({ text }) => text.match(/\d+(\.\d+)?/g) ?? [])
    .map(Number);
}

test('a diagram has exactly one question mark', () => {
  expect(
    findViolations(
      problems,
      problem => buildScene(problem).labels.filter(({ text }) => text.includes('?')).length === 1,
    ),
  ).toEqual([]);
});

test('a diagram labels every known value but the index of air', () => {
  expect(
    findViolations(problems, problem =>
      Object.values(problem.inputs.values).every(
        value => value === 1 || listLabeledNumbers(problem).includes(Math.abs(value)),
      ),
    ),
  ).toEqual([]);
});

test('no label of a diagram has a computed number within 0.5% of the answer', () => {
  expect(
    findViolations(problems, problem => {
      const knownValues = Object.values(problem.inputs.values).map(Math.abs);
      return listLabeledNumbers(problem).every(
        value =>
          knownValues.includes(value) || Math.abs(value / Math.abs(problem.answer) - 1) > 0.005,
      );
    }),
  ).toEqual([]);
});

test.each(['snell', 'criticalAngle', 'brewster', 'minimumDeviation'])(
  'a diagram on %s has a normal',
  topicId => {
    const topicProblems = problems.filter(problem => problem.topicId === topicId);

    expect(
      findViolations(topicProblems, problem =>
        buildScene(problem).guides.some(({ id }) => /normal/i.test(id)),
      ),
    ).toEqual([]);
  },
);

test('a diagram of Brewster’s angle has a ray that leaves upward', () => {
  const brewsterProblems = problems.filter(({ topicId }) => topicId === 'brewster');

  expect(
    findViolations(brewsterProblems, problem =>
      buildScene(problem).rays.some(({ start, end }) => end.y < start.y),
    ),
  ).toEqual([]);
});
