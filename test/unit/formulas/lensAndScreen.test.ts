import { solveProblem } from './problems';

test('a lens of 20 cm has two positions between an object and a screen 90 cm apart', () => {
  const values = { screenDistance: 90, focalLength: 20 };

  expect(solveProblem('lensAndScreen', 'objectDistance', values)).toMatchObject({
    results: { objectDistance: expect.closeTo(30), imageDistance: expect.closeTo(60) },
    alternativeResults: { objectDistance: expect.closeTo(60), imageDistance: expect.closeTo(30) },
  });
});

test('a screen at four focal lengths gives one position', () => {
  const values = { screenDistance: 80, focalLength: 20 };

  expect(solveProblem('lensAndScreen', 'objectDistance', values)).toMatchObject({
    results: { objectDistance: 40 },
    alternativeResults: undefined,
  });
});

test('the steps for a single position offer no alternative', () => {
  const values = { screenDistance: 80, focalLength: 20 };

  const { steps } = solveProblem('lensAndScreen', 'objectDistance', values);

  expect(steps.map(step => step.label)).toEqual([
    'Shift',
    'Substitute',
    'Formula',
    'Solve',
    'Image',
  ]);
});

test('a screen within four focal lengths gives no position', () => {
  const values = { screenDistance: 79, focalLength: 20 };

  expect(solveProblem('lensAndScreen', 'objectDistance', values).notice?.title).toBe(
    'The screen is too near',
  );
});
