import fc from 'fast-check';
import { BUILT_IN_MATERIALS } from '../../../src/api/builtInMaterials';
import type { MeasurementMethod, Reading } from '../../../src/types/practical';
import { analyzeReadings, type IndexResult } from '../../../src/utils/practical/analyzeReadings';
import { findMatchingMaterials } from '../../../src/utils/practical/materialComparison';
import { DEFAULT_METHOD, swapAngleColumns } from '../../../src/utils/practical/practicals';
import { createResultSteps, formatIndexResult } from '../../../src/utils/practical/resultText';
import { createSineGraph } from '../../../src/utils/practical/sineGraph';
import { WATER } from '../../../src/utils/simulations/definition/defaultMedia';
import {
  createReadings,
  PRECISE_READINGS,
  READINGS_WITH_OUTLIER,
  SCATTERED_READINGS,
} from '../../support/practicalFactories';

const READINGS_WITH_EXCLUSION = READINGS_WITH_OUTLIER.map((reading, index) => ({
  ...reading,
  isExcluded: index === 4,
}));

function computeResult(readings: Reading[], method?: Partial<MeasurementMethod>): IndexResult {
  return analyzeReadings(readings, { ...DEFAULT_METHOD, ...method }).result!;
}

function listOutlierIndices(readings: Reading[]): number[] {
  return analyzeReadings(readings, DEFAULT_METHOD).measurements.flatMap((measurement, index) =>
    measurement?.status === 'outlier' ? index : [],
  );
}

describe.each([
  ['scattered readings', SCATTERED_READINGS, 1.538, 0.0282, '1.538 ± 0.028', []],
  ['precise readings', PRECISE_READINGS, 1.4546, 0.0091, '1.455 ± 0.009', []],
  ['readings with an outlier', READINGS_WITH_OUTLIER, 1.2637, 0.1627, '1.26 ± 0.16', [4]],
  [
    'readings with the outlier excluded',
    READINGS_WITH_EXCLUSION,
    1.4687,
    0.0036,
    '1.469 ± 0.004',
    [],
  ],
])('%s', (_name, readings, expectedIndex, expectedUncertainty, expectedText, expectedOutliers) => {
  test('give the reference index and standard error', () => {
    expect(computeResult(readings)).toMatchObject({
      refractiveIndex: expect.closeTo(expectedIndex, 4),
      uncertainty: expect.closeTo(expectedUncertainty, 4),
    });
  });

  test(`are reported as ${expectedText}`, () => {
    expect(formatIndexResult(computeResult(readings))).toBe(expectedText);
  });

  test(`have outliers at the indices [${expectedOutliers}]`, () => {
    expect(listOutlierIndices(readings)).toEqual(expectedOutliers);
  });
});

test.each([
  ['two outliers do not mask each other', '10:7 20:13 30:42 40:25 50:45 60:35', [2, 4]],
  ['an outlier at the largest angle is found', '10:7 20:13 70:52', [2]],
  ['rounded small angles do not flag a good large one', '10:7 20:14 70:39', []],
  ['neither of two readings is flagged', '30:20 30:42', []],
])('%s', (_title, pairsText, expectedIndices) => {
  expect(listOutlierIndices(createReadings(pairsText))).toEqual(expectedIndices);
});

test('light out of the material gives the same index from exchanged angles', () => {
  const result = computeResult(swapAngleColumns(SCATTERED_READINGS), {
    direction: 'outOfMaterial',
  });

  expect(formatIndexResult(result)).toBe('1.538 ± 0.028');
});

test('angles from the surface are subtracted from 90°', () => {
  const result = computeResult(createReadings('60:70 45:61 15:49 30:54'), {
    angleReference: 'surface',
  });

  expect(formatIndexResult(result)).toBe('1.469 ± 0.004');
});

test('the other medium scales the index and its uncertainty', () => {
  expect(formatIndexResult(computeResult(SCATTERED_READINGS, { otherMedium: WATER }))).toBe(
    '2.05 ± 0.04',
  );
});

test.each(['45:30', '45:30 45:30', '0:0 45:30'])('%p has no uncertainty', pairsText => {
  expect(formatIndexResult(computeResult(createReadings(pairsText)))).toBe('1.414');
});

test.each(['0:0', '95:40', '30:', '30:abc', '-30:-19'])('the row %p does not count', pairText => {
  expect(computeResult([...PRECISE_READINGS, ...createReadings(pairText)])).toEqual(
    computeResult(PRECISE_READINGS),
  );
});

test('the steps show the slope and its error to four decimals', () => {
  const steps = createResultSteps(computeResult(READINGS_WITH_OUTLIER), DEFAULT_METHOD);

  expect(steps.at(-1)?.notation).toContain('(1.2637 ± 0.1627)');
});

test('a common material that fits precedes a nearer rare one', () => {
  const materialsById = new Map(BUILT_IN_MATERIALS.map(material => [material.id, material]));

  const materials = findMatchingMaterials(computeResult(SCATTERED_READINGS), materialsById);

  expect(materials.map(({ id }) => id)).toEqual([
    'crown-glass',
    'acrylic',
    'quartz',
    'polycarbonate',
  ]);
});

test('an error bar spans the resolution on each side of the angle', () => {
  const [point] = createSineGraph(analyzeReadings(createReadings('30:20'), DEFAULT_METHOD)).points;

  // The sines of 29° and 31°.
  expect([point?.min.y, point?.max.y]).toEqual([
    expect.closeTo(0.4848, 4),
    expect.closeTo(0.515, 4),
  ]);
});

test('the best-fit line ends inside the plot for any angles', () => {
  const angle = fc.oneof(fc.constantFrom(0, 90), fc.double({ min: 0, max: 90, noNaN: true }));

  fc.assert(
    fc.property(fc.array(fc.tuple(angle, angle), { minLength: 1 }), pairs => {
      const readings = createReadings(pairs.map(pair => pair.join(':')).join(' '));
      const { lineEnd } = createSineGraph(analyzeReadings(readings, DEFAULT_METHOD));
      return lineEnd === null || (lineEnd.x <= 1 && lineEnd.y <= 1 + 1e-12);
    }),
  );
});
