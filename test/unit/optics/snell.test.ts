import fc from 'fast-check';
import { computeCriticalAngle, refractRay, solveIndex } from '../../../src/utils/optics/snell';
import { boundary as referenceCases } from '../../fixtures/rayTracerCases.json';
import { incidenceArbitrary, indexArbitrary } from '../../support/arbitraries';

function createRefraction(refractionDeg: number, decimalCount: number) {
  return { kind: 'refracted', refractionDeg: expect.closeTo(refractionDeg, decimalCount) };
}

describe('refractRay', () => {
  test('acceptance check 1: air to water at 30° gives 22.0°', () => {
    expect(refractRay(1, 1.333, 30)).toEqual(createRefraction(22.0, 1));
  });

  test('acceptance check 2: water to air at 50° is past the critical angle of 48.6°', () => {
    expect(refractRay(1.333, 1, 50)).toEqual({
      kind: 'totalInternalReflection',
      criticalAngleDeg: expect.closeTo(48.6, 1),
    });
  });

  test.each(referenceCases)(
    'agrees with the reference tracer for $n1 to $n2 at $incidenceDeg°',
    reference => {
      const expectedRefraction =
        reference.refractionDeg === null
          ? { kind: 'totalInternalReflection' }
          : createRefraction(reference.refractionDeg, 9);

      expect(refractRay(reference.n1, reference.n2, reference.incidenceDeg)).toMatchObject(
        expectedRefraction,
      );
    },
  );

  test.each([
    [1.66, 1],
    [1.08, 1.02],
  ])('returns exactly 90° at the critical angle from %d to %d', (n1, n2) => {
    const criticalAngleDeg = (Math.asin(n2 / n1) * 180) / Math.PI;

    expect(refractRay(n1, n2, criticalAngleDeg)).toEqual({ kind: 'refracted', refractionDeg: 90 });
  });

  test('returns total internal reflection 1e-9° above a critical angle of 30°', () => {
    expect(refractRay(2, 1, 30.000000001).kind).toBe('totalInternalReflection');
  });

  test('is reversible', () => {
    fc.assert(
      fc.property(indexArbitrary, indexArbitrary, incidenceArbitrary, (n1, n2, incidenceDeg) => {
        const forward = refractRay(n1, n2, incidenceDeg);
        fc.pre(forward.kind === 'refracted');

        expect(refractRay(n2, n1, forward.refractionDeg)).toEqual(
          createRefraction(incidenceDeg, 8),
        );
      }),
    );
  });
});

test.each([
  [1, 1.5],
  [1.5, 1.5],
])('computeCriticalAngle returns null from %d to %d', (n1, n2) => {
  expect(computeCriticalAngle(n1, n2)).toBeNull();
});

describe('solveIndex', () => {
  test('returns √2 for 45° in air and 30° in the medium', () => {
    expect(solveIndex(1, 45, 30)).toEqual({
      kind: 'solved',
      refractiveIndex: expect.closeTo(Math.SQRT2, 12),
    });
  });

  test.each([
    [0, 30, 'zeroAngle'],
    [30, 0, 'zeroAngle'],
    [0, 0, 'anyIndex'],
  ])('angles of %d° and %d° give %s', (knownSideDeg, unknownSideDeg, expectedKind) => {
    expect(solveIndex(1, knownSideDeg, unknownSideDeg).kind).toBe(expectedKind);
  });
});
