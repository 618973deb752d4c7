import fc from 'fast-check';
import { getBuiltInMedium } from '../../../../src/store/builtInMedia';
import { traceSpectrum } from '../../../../src/utils/optics/prismSpectrum';
import {
  createDeviationData,
  findMinimumDeviationTarget,
} from '../../../../src/utils/simulations/prism/deviationChart';
import { prismSimulation } from '../../../../src/utils/simulations/prism/prismSimulation';
import { traceSimulation } from '../../../../src/utils/simulations/registry/simulations';
import {
  anyApexDeg,
  anyEntryDeg,
  anyIndex,
  anyPrismInputs,
  createIndexPrism,
  traceInputs,
  type PrismParameters,
} from './prismSupport';

describe('traceSpectrum', () => {
  test('acceptance check 6: 1.52, 60°, 50° gives seven rays, violet deviated more than red', () => {
    const { exitedRays, red, violet, spreadDeg } = traceInputs(createIndexPrism(1.52, 60, 50));

    expect(exitedRays).toHaveLength(7);
    expect(red).toMatchObject({ deviationDeg: expect.closeTo(38.62, 2) });
    expect(violet).toMatchObject({ deviationDeg: expect.closeTo(40.18, 2) });
    expect(spreadDeg).toBeGreaterThan(0);
  });

  test('acceptance check 7: an index of 1 deviates no color at any apex or entry', () => {
    fc.assert(
      fc.property(anyApexDeg, anyEntryDeg, (apexDeg, entryDeg) => {
        const { exitedRays } = traceInputs(createIndexPrism(1, apexDeg, entryDeg));

        expect(exitedRays.map(ray => ray.deviationDeg)).toEqual(
          Array(7).fill(expect.closeTo(0, 9)),
        );
      }),
    );
  });

  test('the exit angle is negative for 1.52, 20°, 60°', () => {
    expect(traceInputs(createIndexPrism(1.52, 20, 60)).red).toMatchObject({
      exitDeg: expect.closeTo(-22.83, 2),
      deviationDeg: expect.closeTo(17.17, 2),
    });
  });

  test('the beam enters nearer the apex for 1.52, 75°, 10°', () => {
    const { x, y } = traceInputs(createIndexPrism(1.52, 75, 10)).red.entryPoint;

    // Violet is refracted to 6.50°, and 0.9·cos 68.50° / cos 6.50° = 0.332.
    expect(Math.hypot(x, y)).toBeCloseTo(0.332, 3);
  });

  test('every color reaches the second face', () => {
    fc.assert(
      fc.property(anyPrismInputs, inputs =>
        traceInputs(inputs).rays.every(ray => ray.kind !== 'missesSecondFace'),
      ),
    );
  });

  test('red exits and violet does not for 1.52, 60°, 30°', () => {
    expect(traceInputs(createIndexPrism(1.52, 60, 30))).toMatchObject({
      red: { exitDeg: expect.closeTo(81.83, 2), deviationDeg: expect.closeTo(51.83, 2) },
      violet: { kind: 'totalInternalReflection' },
      spreadDeg: null,
    });
  });

  test('a B of 0 gives no spread', () => {
    expect(traceSpectrum({ refractiveIndex: 1.52, cauchyB: 0 }, 60, 50).spreadDeg).toBe(0);
  });
});

describe('the notes', () => {
  function getMessages({ medium, ...values }: PrismParameters): string[] {
    const simulation = prismSimulation.createSimulation({ values, media: { material: medium } });
    return traceSimulation(simulation).notes.map(note => note.message);
  }

  function createMaterialPrism(materialId: string, apexDeg: number, entryDeg: number) {
    return { medium: getBuiltInMedium(materialId), apexDeg, entryDeg };
  }

  test('say that a typed index has the dispersion of ordinary glass', () => {
    expect(getMessages(createIndexPrism(2.417, 30, 40))).toEqual([
      expect.stringMatching(/ordinary glass’s dispersion/),
    ]);
  });

  test('are absent at the starting index, which is that of ordinary glass', () => {
    expect(getMessages(createIndexPrism(1.52, 60, 50))).toEqual([]);
  });

  test('name the base as the exit of a 45° prism at an entry of 0°', () => {
    expect(getMessages(createIndexPrism(1.52, 45, 0))[0]).toContain('It leaves by the base.');
  });

  test('are absent when every color exits', () => {
    expect(getMessages(createMaterialPrism('crown-glass', 60, 50))).toEqual([]);
  });

  test('say that a vacuum does not bend light', () => {
    expect(getMessages(createMaterialPrism('vacuum', 60, 87))).toEqual([
      'No bending: same index as air',
    ]);
  });

  test('name the reflected colors', () => {
    expect(getMessages(createIndexPrism(1.52, 60, 30))[0]).toContain(
      'Indigo and violet light reflects inside and does not exit through the second face.',
    );
  });

  test('suggest a larger entry angle when one lets light out', () => {
    expect(getMessages(createIndexPrism(1.52, 60, 10))[0]).toContain('Try a larger entry angle');
  });

  test('suggest a smaller apex for diamond at 60°, at any entry', () => {
    fc.assert(
      fc.property(anyEntryDeg, entryDeg => {
        expect(getMessages(createMaterialPrism('diamond', 60, entryDeg))).toEqual([
          expect.stringContaining('Try a smaller apex angle'),
        ]);
      }),
    );
  });

  test('say when the material absorbs blue light', () => {
    const inputs = createMaterialPrism('gallium-phosphide', 20, 50);

    expect(getMessages(inputs)).toEqual([expect.stringContaining('absorbs blue light')]);
  });
});

describe('createDeviationData', () => {
  test('starts where the exit ray grazes the second face', () => {
    expect(createDeviationData(1.5, 60).series[0]?.points[0]).toEqual({
      x: expect.closeTo(27.92, 2),
      y: expect.closeTo(27.92 + 90 - 60, 1),
    });
  });

  test('has no curve when no ray can exit', () => {
    expect(createDeviationData(2.417, 60).series).toEqual([]);
  });

  test('keeps every point within the deviation axis', () => {
    fc.assert(
      fc.property(anyIndex, anyApexDeg, (refractiveIndex, apexDeg) => {
        const chart = createDeviationData(refractiveIndex, apexDeg);
        const points = chart.series.flatMap(series => series.points);

        return points.every(({ y }) => y >= chart.yAxis.min && y <= chart.yAxis.max);
      }),
    );
  });
});

describe('findMinimumDeviationTarget', () => {
  test.each([
    [2.417, 60, 'unless the apex angle is below 48.88°'],
    [1, 60, '0° at every entry angle'],
    [2, 60, 'past the end of the slider'],
  ])('explains why %d at %d° has no entry angle to go to', (refractiveIndex, apexDeg, reason) => {
    expect(findMinimumDeviationTarget(refractiveIndex, apexDeg)).toEqual({
      entryDeg: null,
      explanation: expect.stringContaining(reason),
    });
  });
});
