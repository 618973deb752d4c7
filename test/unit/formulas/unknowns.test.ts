import { tracePrism } from '../../../src/utils/optics/prism';
import { solveProblem, type Problem } from './problems';

test('a deviation gives the traced ray’s entry and exit angle as its two entry angles', () => {
  const ray = tracePrism(1.5, 60, 35);
  const { deviationDeg = NaN, exitDeg = NaN } = ray.kind === 'exited' ? ray : {};
  const values = { refractiveIndex: 1.5, apexDeg: 60, deviationDeg };

  expect(solveProblem('prism', 'entryDeg', values, { quantity: 'deviationDeg' })).toMatchObject({
    results: { entryDeg: expect.closeTo(35, 6) },
    alternativeResults: { entryDeg: expect.closeTo(exitDeg, 6) },
  });
});

test.each([
  [1.333, true],
  [1, false],
])('in surroundings of index %d, a shift fits a second block: %s', (n1, hasSecondBlock) => {
  const values = { n1, theta1: 30, slabThickness: 10, lateralShift: 1 };

  expect(solveProblem('slab', 'n2', values).alternativeResults !== undefined).toBe(hasSecondBlock);
});

test('an index of √3 with a minimum deviation of 60° needs an apex angle of 60°', () => {
  const values = { refractiveIndex: Math.sqrt(3), deviationDeg: 60 };

  expect(solveProblem('minimumDeviation', 'apexDeg', values).results.apexDeg).toBeCloseTo(60, 9);
});

test('c = 3.00 × 10⁸ m/s gives exactly 2 × 10⁸ m/s in an index of 1.5', () => {
  const { results } = solveProblem(
    'lightSpeed',
    'lightSpeed',
    { refractiveIndex: 1.5 },
    { vacuumSpeed: 'rounded' },
  );

  expect(results.lightSpeed).toBe(2);
});

test.each([
  ['realIsPositive', 15],
  ['cartesian', -15],
])('a projector’s image is the same in the convention %s', (signConvention, objectDistance) => {
  const values = { focalLength: 10, objectDistance, objectHeight: 3 };

  expect(solveProblem('thinLens', 'imageDistance', values, { signConvention })).toMatchObject({
    results: {
      imageDistance: expect.closeTo(30),
      magnification: expect.closeTo(-2),
      imageHeight: expect.closeTo(-6),
    },
    textResults: { nature: 'Real, inverted, magnified' },
  });
});

test.each([
  ['a real first image', { objectDistance: 20, separation: 50 }, 60, 2],
  ['a first image at infinity', { objectDistance: 10, separation: 50 }, 20, -2],
  ['a first image on the second lens', { objectDistance: 20, separation: 20 }, 0, -1],
])('lenses of 10 and 20 cm relay %s', (_name, distances, imageDistance, magnification) => {
  const values = { focalLength1: 10, focalLength2: 20, ...distances };

  expect(solveProblem('lensPair', null, values, { quantity: 'imageDistance' }).results).toEqual({
    imageDistance: expect.closeTo(imageDistance),
    magnification: expect.closeTo(magnification),
  });
});

test('a step shows 4/3 with only the digits that the result needs', () => {
  const { steps } = solveProblem('apparentDepth', 'apparentDepth', {
    refractiveIndex: 4 / 3,
    realDepth: 16,
  });

  expect(steps[1]?.notation).toBe('\\frac{1 · 16 \\text{cm}}{1.333}');
});

test('a shift of 4√3 cm in 12 cm of index √3 needs an incidence of 60°', () => {
  const values = { n2: Math.sqrt(3), slabThickness: 12, lateralShift: 4 * Math.sqrt(3) };

  expect(solveProblem('slab', 'theta1', values).results.theta1).toBeCloseTo(60, 9);
});

test('no incidence shifts a ray by the thickness of a glass block', () => {
  const values = { n2: 1.5, slabThickness: 6, lateralShift: 6 };

  expect(solveProblem('slab', 'theta1', values).kind).toBe('noSolution');
});

test.each<Problem>([
  ['thinPrism', 'ambientIndex', { refractiveIndex: 1.5, apexDeg: 8, deviationDeg: 1 }],
  ['escapeCircle', 'ambientIndex', { refractiveIndex: 5 / 3, depth: 3, radius: 4 }],
  ['fibre', 'ambientIndex', { coreIndex: 26 / 15, claddingIndex: 1.6, acceptanceDeg: 30 }],
])('%s finds that its surroundings are water', (formulaId, solveFor, values) => {
  expect(solveProblem(formulaId, solveFor, values).results.ambientIndex).toBeCloseTo(4 / 3, 9);
});
