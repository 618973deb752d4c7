import { formatResult } from '../../../src/utils/formulas/valueText';
import { getNotations, solveProblem, type Problem } from './problems';

test.each<[string, Problem]>([
  ['No critical angle', ['criticalAngle', 'criticalAngleDeg', { n1: 1, n2: 1.5 }]],
  ['No critical angle', ['criticalAngle', 'criticalAngleDeg', { n1: 1.5, n2: 1.5 }]],
  ['Faster than light in a vacuum', ['lightSpeed', 'refractiveIndex', { lightSpeed: 3.1 }]],
  [
    'Faster than light in a vacuum',
    ['travelTime', 'refractiveIndex', { pathLength: 1, travelTime: 3 }],
  ],
  ['No Brewster’s angle', ['brewster', 'brewsterAngleDeg', { n1: 1.5, n2: 1.5 }]],
  [
    'No prism bends light this far',
    ['minimumDeviation', 'refractiveIndex', { apexDeg: 60, deviationDeg: 130 }],
  ],
  [
    'Total internal reflection',
    ['minimumDeviation', 'deviationDeg', { apexDeg: 60, refractiveIndex: 2.417 }],
  ],
  [
    'Total internal reflection',
    ['prism', 'exitDeg', { refractiveIndex: 1.5, apexDeg: 60, entryDeg: 0 }],
  ],
  [
    'The ray misses the second face',
    ['prism', 'exitDeg', { refractiveIndex: 1.5, apexDeg: 120, entryDeg: 10 }],
  ],
  [
    'Total internal reflection',
    ['slab', 'lateralShift', { n1: 1.5, n2: 1, theta1: 60, slabThickness: 1 }],
  ],
  [
    'The ray does not cross the block',
    ['slab', 'lateralShift', { n1: 2, n2: 1, theta1: 30, slabThickness: 1 }],
  ],
  [
    'The fibre does not guide light',
    ['fibre', 'acceptanceDeg', { coreIndex: 1.4, claddingIndex: 1.5 }],
  ],
])('"%s" is the reason for no result of %j', (expectedTitle, problem) => {
  const { results, notice } = solveProblem(...problem);

  expect([results, notice?.title]).toEqual([{}, expectedTitle]);
});

test.each<Problem>([
  ['lightSpeed', 'refractiveIndex', { lightSpeed: 3 }],
  ['travelTime', 'refractiveIndex', { pathLength: 1, travelTime: 3.33 }],
])('%s treats a speed that rounds to 3.00 × 10⁸ m/s as c', (...problem) => {
  expect(solveProblem(...problem)).toMatchObject({
    results: { refractiveIndex: 1 },
    notice: { title: 'Taken as light in a vacuum' },
  });
});

test('the speed of light rounded to 2.998 gives an index of 1.000', () => {
  const { results } = solveProblem('lightSpeed', 'refractiveIndex', { lightSpeed: 2.998 });

  expect(results.refractiveIndex).toBeCloseTo(1, 4);
});

test('sodium light in water has the frequency that it has in a vacuum', () => {
  const values = { n1: 1, n2: 1.333, wavelength2Nm: 441.86 };

  expect(
    solveProblem('wavelength', 'wavelength1Nm', values, { frequencyUnit: 'THz' }).results.frequency,
  ).toBeCloseTo(509, 1);
});

test('a fibre with a numerical aperture above 1 accepts light up to 90°', () => {
  const { results } = solveProblem('fibre', 'acceptanceDeg', { coreIndex: 1.68, claddingIndex: 1 });

  expect(results.acceptanceDeg).toBe(90);
});

test('a prism of index 1 has a deviation of exactly 0', () => {
  const { results } = solveProblem('prism', 'exitDeg', {
    refractiveIndex: 1,
    apexDeg: 60,
    entryDeg: 37,
  });

  expect(results.deviationDeg).toBe(0);
});

test('a ray that leaves a prism toward the apex has a negative exit angle', () => {
  const { results } = solveProblem('prism', 'exitDeg', {
    refractiveIndex: 1.5,
    apexDeg: 20,
    entryDeg: 60,
  });

  expect(results.exitDeg).toBeCloseTo(-23.26, 2);
});

test('red keeps its angle when only violet is totally reflected', () => {
  const values = { theta1: 41, redIndex: 1.5, violetIndex: 1.55 };
  const { results } = solveProblem('twoWavelengthRefraction', null, values, { direction: 'outOf' });

  expect(results).toEqual({ redAngleDeg: expect.closeTo(79.77, 1) });
});

test('a length in km is converted in a step', () => {
  const values = { refractiveIndex: 1, pathLength: 384000 };
  const solution = solveProblem('travelTime', 'travelTime', values, { lengthUnit: 'km' });

  expect(getNotations(solution)[0]).toBe('384000 \\text{km} = 3.84 × 10^{8} \\text{m}');
});

test.each([
  [1.3335, '', '1.334'],
  [42970.4, 'm', '42970 m'],
  [-0, '°', '0.000°'],
  [0.04312, '°', '0.04312°'],
  [1280886126, 'ns', '1.281 × 10⁹ ns'],
  [999960, 'm', '1.000 × 10⁶ m'],
  [3.3356e-9, 's', '3.336 × 10⁻⁹ s'],
])('the result %d with the unit "%s" reads %s', (value, unit, expectedText) => {
  expect(formatResult(value, unit)).toBe(expectedText);
});

test('an exact focal length is exact in the step that uses it', () => {
  const { steps } = solveProblem('lensPair', 'focalLength', {
    focalLength1: 20,
    focalLength2: -30,
  });

  expect(steps.at(-1)?.notation).toContain('{60 \\text{cm}}');
});
