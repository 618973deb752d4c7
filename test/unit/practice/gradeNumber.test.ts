import {
  findViolations,
  formatAsInstructed,
  generateNumericProblems,
  listFeedback,
  runTemplate,
} from './practiceSupport';

const RADIANS = 'Your calculator is in radians mode';
const INVERSE_SINE = 'The inverse sine is missing';

describe('air into 1.5 at 30°, which gives 19.47°', () => {
  const problem = runTemplate('snell/refractionFromAir', 1.5, 30);

  test.each(['19.47', '19,5°', '19.38', '19.57', '0.3398 rad'])('%s is accepted', text => {
    expect(listFeedback(problem, { text })).toEqual(['correct']);
  });

  test.each([
    ['48.59', 'The indices are swapped'],
    ['48.5', 'The indices are swapped'],
    ['20.0', 'That is a ratio of angles'],
    ['35.26', 'An angle was taken from the surface'],
    ['70.5', 'An angle was taken from the surface'],
    ['-0.719', RADIANS],
    ['0.7', RADIANS],
    ['0.34', RADIANS],
    ['0.333', INVERSE_SINE],
    ['19', 'That is rounded too far'],
    ['19.36', 'Close, but not close enough'],
    ['19.58', 'Close, but not close enough'],
    ['0.30', 'Not quite'],
    ['-19.47', 'Not quite'],
    ['60', 'Not quite'],
    ['0', 'Not quite'],
  ])('%s is diagnosed only as "%s"', (text, expectedTitle) => {
    expect(listFeedback(problem, { text })).toEqual([expectedTitle]);
  });
});

describe('the speed in an index of 1.5, which is 1.9986 × 10⁸ m/s', () => {
  const problem = runTemplate('lightSpeed/speed', 1.5);

  test.each([
    ['1.989', 'correct'],
    ['2.008', 'correct'],
    ['200000000', 'correct'],
    ['1.988', 'Close, but not close enough'],
    ['2.009', 'Close, but not close enough'],
    ['4.5', 'You multiplied c by n'],
    ['0.200', 'Check the power of ten'],
  ])('%s gives "%s"', (text, expectedFeedback) => {
    expect(listFeedback(problem, { text })).toEqual([expectedFeedback]);
  });
});

test('the numerical aperture given as an acceptance angle lacks the inverse sine', () => {
  const problem = runTemplate('fibre/acceptanceAngle', 1.585, 0.035);

  expect(listFeedback(problem, { text: '0.3312' })).toEqual([INVERSE_SINE]);
});

test('0.4 for air into diamond at 62° names both mistakes that round to it', () => {
  const problem = runTemplate('snell/refractionFromAir', 2.417, 62);

  expect(listFeedback(problem, { text: '0.4' })).toEqual([INVERSE_SINE, RADIANS]);
});

test('0.7 for the critical angle of 1.491 names both mistakes that round to it', () => {
  const problem = runTemplate('criticalAngle/angleInAir', 1.491);

  expect(listFeedback(problem, { text: '0.7' })).toEqual([RADIANS, INVERSE_SINE]);
});

test('the complement of Brewster’s angle names both mistakes that give it exactly', () => {
  expect(listFeedback(runTemplate('brewster/angleInAir', 1.5), { text: '33.69' })).toEqual([
    'The indices are swapped',
    'An angle was taken from the surface',
  ]);
});

test('a diverging lens’s power without its sign is named as such', () => {
  const problem = runTemplate('lensPower/divergingPower', 1.5, 25);

  expect(listFeedback(problem, { text: '4.00' })).toEqual(['The sign is wrong']);
});

test('a problem at 45° is discarded, because the angle from the surface gives the same answer', () => {
  expect(runTemplate('snell/refractionFromAir', 1.5, 45)).toBeNull();
});

test('22 cm of glycerol is discarded, because its steps end on 14.95 and its answer is 14.9', () => {
  expect(runTemplate('apparentDepth/apparentDepth', 1.472, 22)).toBeNull();
});

describe('over 1,200 generated problems, with answers rounded as instructed', () => {
  const problems = generateNumericProblems(20);

  test('the right answer is accepted', () => {
    expect(
      findViolations(problems, problem =>
        listFeedback(problem, { text: formatAsInstructed(problem, problem.answer) }).includes(
          'correct',
        ),
      ),
    ).toEqual([]);
  });

  test('the mistake that was made is always named', () => {
    expect(
      findViolations(problems, problem =>
        problem.mistakes.every(({ value, title }) =>
          listFeedback(problem, { text: formatAsInstructed(problem, value) }).includes(title),
        ),
      ),
    ).toEqual([]);
  });

  test('no mistake is named whose value rounds to other digits', () => {
    expect(
      findViolations(problems, problem =>
        problem.mistakes.every(mistake => {
          const text = formatAsInstructed(problem, mistake.value);
          return listFeedback(problem, { text }).every(namedTitle => {
            const namedValues = problem.mistakes
              .filter(({ title }) => title === namedTitle)
              .map(({ value }) => Number(formatAsInstructed(problem, value)));
            return namedValues.length === 0 || namedValues.includes(Number(text));
          });
        }),
      ),
    ).toEqual([]);
  });
});
