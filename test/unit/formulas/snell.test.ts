import { formatResult } from '../../../src/utils/formulas/valueText';
import { getNotations, solveProblem } from './problems';

describe('acceptance check 3: 1.5, 30° and 1', () => {
  const solution = solveProblem('snell', 'theta2', { n1: 1.5, theta1: 30, n2: 1 });

  test('θ2 is 48.59°', () => {
    expect(solution.results.theta2).toBeCloseTo(48.59, 2);
  });

  test('the steps are the formula, the substitution and the value', () => {
    expect(getNotations(solution)).toEqual([
      '\\sin θ_2 = \\frac{n_1 · \\sin θ_1}{n_2}',
      '1.5 · \\sin 30° / 1 = 0.75',
      'θ_2 = \\sin^{-1}(0.75) = \\result{48.59°}',
    ]);
  });
});

test('acceptance check 4: 1.5, 45° and 1 are totally reflected, with no θ2', () => {
  const { kind, results } = solveProblem('snell', 'theta2', { n1: 1.5, theta1: 45, n2: 1 });

  expect({ kind, results }).toEqual({ kind: 'totalInternalReflection', results: {} });
});

describe('at the critical angle', () => {
  test.each([
    [1.66, 1],
    [1.08, 1.02],
  ])('the computed angle for %d to %d refracts to 90°', (n1, n2) => {
    const theta1 = (Math.asin(n2 / n1) * 180) / Math.PI;

    expect(solveProblem('snell', 'theta2', { n1, theta1, n2 }).results.theta2).toBe(90);
  });

  test('the alert adds digits until the two angles differ', () => {
    const { notice } = solveProblem('snell', 'theta2', { n1: 1.333, theta1: 48.61, n2: 1 });

    expect(notice?.message).toContain('48.61° is past the critical angle of 48.607°');
  });

  test('the sine gets digits until it is visibly above 1', () => {
    const solution = solveProblem('snell', 'theta2', { n1: 1.333, theta1: 48.61, n2: 1 });

    expect(getNotations(solution)[1]).toContain('= 1.0001 > 1');
  });

  test('θ1 for θ2 = 90° is labeled as the critical angle', () => {
    expect(solveProblem('snell', 'theta1', { n1: 1.5, n2: 1, theta2: 90 })).toMatchObject({
      resultName: 'critical angle',
      results: { theta1: expect.closeTo(41.81, 2) },
    });
  });
});

test('a θ2 that no incident ray gives has its own heading, and names the limit', () => {
  expect(solveProblem('snell', 'theta1', { n1: 1, n2: 1.5, theta2: 60 }).notice).toEqual({
    tone: 'danger',
    title: 'No ray gives this angle',
    message:
      'θ₂ is at most 41.81°, and light sent back along this path meets total internal reflection.',
  });
});

describe.each(['n1', 'n2'])('solving for %s', solveFor => {
  test.each([
    [0, 30, 'Angle must be above 0° to solve for an index'],
    [30, 0, 'Angle must be above 0° to solve for an index'],
    [0, 0, 'Any index fits'],
  ])('θ1 = %d and θ2 = %d give "%s"', (theta1, theta2, title) => {
    const solution = solveProblem('snell', solveFor, { n1: 1.5, n2: 1.5, theta1, theta2 });

    expect(solution).toMatchObject({ kind: 'noSolution', notice: { title } });
  });
});

describe('the range warning', () => {
  test('is absent for an index that rounds to 1.000', () => {
    const { results, notice } = solveProblem('snell', 'n2', { n1: 2, theta1: 30, theta2: 90 });

    expect([formatResult(results.n2 ?? NaN, ''), notice]).toEqual(['1.000', undefined]);
  });

  test.each([
    [10, 14.9],
    [80, 10],
  ])('accompanies the index for θ1 = %d and θ2 = %d', (theta1, theta2) => {
    expect(solveProblem('snell', 'n2', { n1: 1.33, theta1, theta2 })).toMatchObject({
      kind: 'solved',
      notice: { title: 'Outside the range of known materials' },
    });
  });
});

describe('with angles from the surface', () => {
  const values = { n1: 1.5, theta1: 60, n2: 1 };
  const solution = solveProblem('snell', 'theta2', values, { angleReference: 'surface' });

  test('the first step converts the given angle', () => {
    expect(getNotations(solution)[0]).toBe('θ_1 = 90° − 60° = 30°');
  });

  test('the last step uses the digits that the step before it gives', () => {
    const grazingSolution = solveProblem(
      'snell',
      'theta2',
      { n1: 1.33, theta1: 42, n2: 1 },
      { angleReference: 'surface' },
    );

    expect(getNotations(grazingSolution).slice(-2)).toEqual([
      'θ_2 = \\sin^{-1}(0.988383) = 81.2581° ≈ \\result{81.26°}',
      'α_2 = 90° − 81.2581° = \\result{8.742°}',
    ]);
  });

  test('the result is given from both the surface and the normal', () => {
    expect(solution.results).toMatchObject({
      theta2: expect.closeTo(41.41, 2),
      theta2FromNormal: expect.closeTo(48.59, 2),
    });
  });

  test('the complement of the critical angle is not named the critical angle', () => {
    const grazingValues = { n1: 1.5, n2: 1, theta2: 0 };

    const grazingSolution = solveProblem('snell', 'theta1', grazingValues, {
      angleReference: 'surface',
    });

    expect(grazingSolution).toMatchObject({ kind: 'solved', resultName: undefined });
  });

  test.each([
    ['total internal reflection', 'theta2', { n1: 1.5, theta1: 30, n2: 1 }],
    ['a ray along the normal', 'n2', { n1: 1.5, theta1: 90, theta2: 45 }],
  ])(
    'the notice on %s states that its angles are from the normal',
    (_name, solveFor, knownValues) => {
      const { notice } = solveProblem('snell', solveFor, knownValues, {
        angleReference: 'surface',
      });

      expect(notice?.message).toContain('These angles are from the normal.');
    },
  );
});
