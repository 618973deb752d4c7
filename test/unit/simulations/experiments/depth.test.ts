import fc from 'fast-check';
import { traceDepth, VIEWING_RANGE } from '../../../../src/utils/simulations/depth/depthModel';
import { RADIANS_PER_DEGREE } from '../../../support/angles';
import { ANY_MEDIUM, generateValue } from '../../../support/simulationArbitraries';
import { getReadouts, traceExperiment } from '../../../support/simulationResults';

test('a coin 40 cm deep in index 1.33 appears 30.08 cm deep from above', () => {
  const readouts = getReadouts('depth', { viewingDeg: 0, depthCm: 40 }, { liquid: 1.33 });

  expect(readouts['apparent-depth']).toBe('30.08 cm');
});

test('from above, the ratio of the depths is the index', () => {
  expect(getReadouts('depth', { viewingDeg: 0 }, { liquid: 1.473 })['depth-ratio']).toBe('1.473');
});

test('an oblique view gives the tangential image', () => {
  fc.assert(
    fc.property(generateValue(VIEWING_RANGE), ANY_MEDIUM, (viewingDeg, liquid) => {
      const n = liquid.refractiveIndex;
      const airAngle = viewingDeg * RADIANS_PER_DEGREE;
      const liquidAngle = Math.asin(Math.sin(airAngle) / n);

      const { imagePosition } = traceDepth({
        values: { viewingDeg, depthCm: 1 },
        media: { liquid },
      });

      expect(imagePosition.x).toBeCloseTo((n ** 2 - 1) * Math.tan(liquidAngle) ** 3, 4);
      expect(imagePosition.y).toBeCloseTo((Math.cos(airAngle) / Math.cos(liquidAngle)) ** 3 / n, 4);
    }),
  );
});

test('the default view gives 40 cm ÷ 1.333', () => {
  expect(getReadouts('depth', {})['apparent-depth']).toBe('30.01 cm');
});

test('a vertical view has no note', () => {
  expect(traceExperiment('depth', { viewingDeg: 0 }).notes).toEqual([]);
});

test('an oblique view says why it differs from depth ÷ index', () => {
  const [note] = traceExperiment('depth', { viewingDeg: 45 }).notes;

  expect(note?.message).toMatch(/Slanting rays bend more.*30\.01 cm/);
});
