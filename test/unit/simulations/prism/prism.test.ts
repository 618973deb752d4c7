import fc from 'fast-check';
import {
  computeMinimumDeviation,
  computeMinimumEntryAngle,
  solveIndexFromMinimumDeviation,
  tracePrism,
} from '../../../../src/utils/optics/prism';
import rayTracerCases from '../../../fixtures/rayTracerCases.json';
import { RADIANS_PER_DEGREE } from '../../../support/angles';
import { anyApexDeg, anyEntryDeg, anyIndex } from './prismSupport';

/** Returns the sine of the exit angle by the textbook formula, which needs no tracing. */
function computeExitSine(refractiveIndex: number, apexDeg: number, entryDeg: number): number {
  const entrySine = Math.sin(entryDeg * RADIANS_PER_DEGREE);
  return (
    Math.sin(apexDeg * RADIANS_PER_DEGREE) * Math.sqrt(refractiveIndex ** 2 - entrySine ** 2) -
    Math.cos(apexDeg * RADIANS_PER_DEGREE) * entrySine
  );
}

describe('tracePrism', () => {
  test.each(rayTracerCases.prism)(
    'agrees with an independent tracer for $refractiveIndex, $apexDeg°, $entryDeg°',
    ({ refractiveIndex, apexDeg, entryDeg, deviationDeg }) => {
      expect(tracePrism(refractiveIndex, apexDeg, entryDeg)).toMatchObject(
        deviationDeg === null
          ? { kind: 'totalInternalReflection' }
          : { kind: 'exited', deviationDeg: expect.closeTo(deviationDeg, 9) },
      );
    },
  );

  test('gives δ = θin + θout − apex over the range of every control', () => {
    fc.assert(
      fc.property(anyIndex, anyApexDeg, anyEntryDeg, (refractiveIndex, apexDeg, entryDeg) => {
        const exitSine = computeExitSine(refractiveIndex, apexDeg, entryDeg);
        fc.pre(exitSine < 1 - 1e-9);
        const exitDeg = Math.asin(exitSine) / RADIANS_PER_DEGREE;

        expect(tracePrism(refractiveIndex, apexDeg, entryDeg)).toMatchObject({
          exitDeg: expect.closeTo(exitDeg, 8),
          deviationDeg: expect.closeTo(entryDeg + exitDeg - apexDeg, 8),
        });
      }),
      { numRuns: 3000 },
    );
  });

  test('reflects at the second face whenever the exit sine exceeds 1', () => {
    fc.assert(
      fc.property(anyIndex, anyApexDeg, anyEntryDeg, (refractiveIndex, apexDeg, entryDeg) => {
        fc.pre(computeExitSine(refractiveIndex, apexDeg, entryDeg) > 1 + 1e-9);

        expect(tracePrism(refractiveIndex, apexDeg, entryDeg).kind).toBe('totalInternalReflection');
      }),
    );
  });

  test('a ray that meets a vertex reflects there once and then leaves', () => {
    const { trace } = tracePrism(1.5, 60, 0, 0.5);

    expect(trace.kind).toBe('escaped');
    expect(trace.hits.map(hit => hit.kind)).toEqual([
      'refracted',
      'totalInternalReflection',
      'refracted',
    ]);
  });

  test('a ray at normal incidence misses the second face of an obtuse prism', () => {
    expect(tracePrism(1.5, 120, 0).kind).toBe('missesSecondFace');
  });
});

describe('computeMinimumDeviation', () => {
  test('1.52 at 60° gives 38.93° at an entry of 49.46°', () => {
    expect(computeMinimumDeviation(1.52, 60)).toEqual({
      kind: 'exited',
      deviationDeg: expect.closeTo(38.93, 2),
      entryDeg: expect.closeTo(49.46, 2),
    });
  });

  test('1.53 at 60° in water of 1.33 gives 10.2°', () => {
    expect(computeMinimumDeviation(1.53 / 1.33, 60)).toMatchObject({
      deviationDeg: expect.closeTo(10.2, 1),
    });
  });

  test('an index of 2 needs an apex below 60°, twice its critical angle', () => {
    expect(computeMinimumDeviation(2, 61)).toEqual({
      kind: 'totalInternalReflection',
      maxApexDeg: expect.closeTo(60, 9),
    });
  });

  test('no traced ray deviates less', () => {
    fc.assert(
      fc.property(anyIndex, anyApexDeg, anyEntryDeg, (refractiveIndex, apexDeg, entryDeg) => {
        const ray = tracePrism(refractiveIndex, apexDeg, entryDeg);
        const minimum = computeMinimumDeviation(refractiveIndex, apexDeg);
        fc.pre(ray.kind === 'exited');

        return minimum.kind === 'exited' && minimum.deviationDeg <= ray.deviationDeg + 1e-9;
      }),
    );
  });
});

describe('solveIndexFromMinimumDeviation', () => {
  test('inverts computeMinimumDeviation', () => {
    fc.assert(
      fc.property(anyIndex, anyApexDeg, (refractiveIndex, apexDeg) => {
        const minimum = computeMinimumDeviation(refractiveIndex, apexDeg);
        fc.pre(minimum.kind === 'exited');

        expect(solveIndexFromMinimumDeviation(minimum.deviationDeg, apexDeg)).toBeCloseTo(
          refractiveIndex,
          9,
        );
      }),
    );
  });

  test('returns null when the entry angle would exceed 90°', () => {
    expect(solveIndexFromMinimumDeviation(121, 60)).toBeNull();
  });
});

describe('computeMinimumEntryAngle', () => {
  test('is 27.92° for 1.5 at 60°', () => {
    expect(computeMinimumEntryAngle(1.5, 60)).toBeCloseTo(27.92, 2);
  });

  test('is 0 for an apex below the critical angle', () => {
    expect(computeMinimumEntryAngle(1.5, 30)).toBe(0);
  });

  test('is null for diamond at 60°', () => {
    expect(computeMinimumEntryAngle(2.417, 60)).toBeNull();
  });
});
