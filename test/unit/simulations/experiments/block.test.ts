import fc from 'fast-check';
import { traceBlock } from '../../../../src/utils/simulations/block/blockModel';
import { AIR } from '../../../../src/utils/simulations/definition/defaultMedia';
import { RADIANS_PER_DEGREE } from '../../../support/angles';
import { ANY_MEDIUM, generateValue } from '../../../support/simulationArbitraries';
import { buildPhoneScene, getReadouts, traceExperiment } from '../../../support/simulationResults';

test('a 10 cm block of index 1.5 shifts a ray at 45° by 3.29 cm', () => {
  const readouts = getReadouts('block', { incidenceDeg: 45, thicknessCm: 10 }, { block: 1.5 });

  expect(readouts.shift).toBe('3.29 cm');
});

test('a ray at 40° crosses index 1.52 at 25.0° and enters water at 28.8°', () => {
  const readouts = getReadouts('block', { incidenceDeg: 40 }, { block: 1.52, below: 1.333 });

  expect(readouts).toMatchObject({
    'inside-angle': '25.0°',
    'exit-angle': '28.8°',
    deviation: '11.2°',
  });
});

test('the shift in air equals t sin(θ1 − θ2) / cos θ2', () => {
  fc.assert(
    fc.property(generateValue({ min: 0, max: 89.9 }), ANY_MEDIUM, (incidenceDeg, block) => {
      const theta1 = incidenceDeg * RADIANS_PER_DEGREE;
      const theta2 = Math.asin(Math.sin(theta1) / block.refractiveIndex);
      const expectedShiftCm = (7 * Math.sin(theta1 - theta2)) / Math.cos(theta2);

      const { exit } = traceBlock({
        values: { incidenceDeg, thicknessCm: 7 },
        media: { block, below: AIR },
      });

      expect(exit).toMatchObject({ kind: 'parallel', shiftCm: expect.closeTo(expectedShiftCm, 6) });
    }),
  );
});

test('a thickness beyond the slider’s range is limited to 15 cm', () => {
  expect(traceExperiment('block', { thicknessCm: 1e12 }).inputs.values.thicknessCm).toBe(15);
});

test('a shift under 0.1 cm keeps two significant figures', () => {
  const readouts = getReadouts('block', { incidenceDeg: 1, thicknessCm: 2 }, { block: 1.5 });

  expect(readouts.shift).toBe('0.012 cm');
});

test('the reflection from the bottom face leaves the top face at the angle of incidence', () => {
  const { rays } = buildPhoneScene('block', { incidenceDeg: 30, showPartialReflection: true });

  const { start, end } = rays.filter(ray => ray.id.startsWith('reflection1')).at(-1)!;

  expect(Math.atan2(end.x - start.x, start.y - end.y) / RADIANS_PER_DEGREE).toBeCloseTo(30, 6);
});
