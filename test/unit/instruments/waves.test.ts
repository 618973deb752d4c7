import fc from 'fast-check';
import type { Point } from '../../../src/types/geometry';
import type { WaveTrain } from '../../../src/types/instruments';
import { RADIANS_PER_DEGREE } from '../../support/angles';
import { indexArbitrary } from '../../support/arbitraries';
import { buildTestScene, PHONE_VIEWPORT } from '../../support/boundaryScenes';
import { getSceneElement } from '../../support/sceneElements';
import { traceExperiment } from '../../support/simulationResults';

const anyCase = fc.tuple(indexArbitrary, indexArbitrary, fc.integer({ min: 0, max: 89 }));

function createTrains(values: readonly number[], wavelengthNm = 589): WaveTrain[] {
  return buildTestScene(values, { showWaves: true, wavelengthNm }).waves;
}

/** Returns the number of wavelengths from the first crest of `train` to `point`. */
function countCycles({ start, headingDeg, crestOffset, spacing }: WaveTrain, point: Point): number {
  const heading = headingDeg * RADIANS_PER_DEGREE;
  const distance =
    (point.x - start.x) * Math.cos(heading) + (point.y - start.y) * Math.sin(heading);
  return (distance - crestOffset) / spacing;
}

test('the crests of both beams join all along the boundary', () => {
  fc.assert(
    fc.property(anyCase, fc.integer({ min: 0, max: 334 }), (values, x) => {
      const point = { x, y: PHONE_VIEWPORT.height / 2 };
      const [incoming, outgoing] = createTrains(values).map(train => countCycles(train, point));

      expect(Math.sin(Math.PI * (incoming - outgoing))).toBeCloseTo(0, 6);
    }),
  );
});

test('both beams cover the same length of the boundary', () => {
  const [incoming, outgoing] = createTrains([1, 1.5, 60]).map(
    train => train.beamWidth / Math.sin(train.headingDeg * RADIANS_PER_DEGREE),
  );

  expect(outgoing).toBeCloseTo(incoming, 9);
});

test('the spacing halves in a medium of index 2', () => {
  const [incoming, outgoing] = createTrains([1, 2, 30]);

  expect(outgoing.spacing).toBeCloseTo(incoming.spacing / 2, 9);
});

test('red and violet crests have one speed in a vacuum', () => {
  const [violetSpeed, redSpeed] = [400, 700].map(wavelengthNm => {
    const [{ spacing, periodMs }] = createTrains([1, 2, 30], wavelengthNm);
    return spacing / periodMs;
  });

  expect(violetSpeed).toBeCloseTo(redSpeed, 9);
});

test('a totally reflected beam is clipped to the upper medium', () => {
  const [, reflected] = createTrains([1.5, 1, 60]);

  expect(Math.sin(reflected.startNormalDeg * RADIANS_PER_DEGREE)).toBeCloseTo(-1, 9);
});

test('a beam that grazes the faces of a block ends just outside the canvas', () => {
  const result = traceExperiment('block', { incidenceDeg: 89.9, showWaves: true }, { block: 1 });

  const lengths = result.buildScene(PHONE_VIEWPORT, true).waves.map(train => train.length);

  expect(Math.max(...lengths)).toBeGreaterThan(PHONE_VIEWPORT.width);
  expect(Math.max(...lengths)).toBeLessThan(2 * PHONE_VIEWPORT.width);
});

test('the waves of a lens’s rays arrive at its focus in phase', () => {
  const { waves, guides } = traceExperiment('lens', { showWaves: true }).buildScene(
    PHONE_VIEWPORT,
    true,
  );
  const focus = getSceneElement(guides, 'focus-reading').end;

  const cycleCounts = waves
    .filter(train => train.id === 'segment2')
    .map(train => countCycles(train, focus));

  expect(cycleCounts).toHaveLength(5);
  for (const cycleCount of cycleCounts) {
    expect(Math.cos(2 * Math.PI * (cycleCount - cycleCounts[0]))).toBeGreaterThan(0.9);
  }
});
