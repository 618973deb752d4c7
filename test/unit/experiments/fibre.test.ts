import fc from 'fast-check';
import { MIN_TRACED_LENGTH, traceFibre } from '../../../src/utils/simulations/fibre/fibreModel';
import { ANY_MEDIUM, generateValue } from './arbitraries';
import { getReadouts, RADIANS_PER_DEGREE } from './support';

const FIBRE = { core: 1.68, cladding: 1.44 };

const ANY_FIBRE = fc
  .record({
    values: fc.record({ entryDeg: generateValue({ min: 0.1, max: 89.9 }) }),
    media: fc.record({ core: ANY_MEDIUM, cladding: ANY_MEDIUM }),
  })
  .map(traceFibre);

test('a core of 1.68 in a cladding of 1.44 accepts light up to 59.9°', () => {
  expect(getReadouts('fibre', {}, FIBRE)['acceptance-angle']).toBe('59.9°');
});

test.each([
  [0, 'Straight'],
  [59.9, 'Guided'],
  [Math.asin(Math.sqrt(1.68 ** 2 - 1.44 ** 2)) / RADIANS_PER_DEGREE, 'Grazes'],
  [60, 'Leaks'],
])('a ray that enters at %d° reads "%s"', (entryDeg, expectedOutcome) => {
  expect(getReadouts('fibre', { entryDeg }, FIBRE).outcome).toBe(expectedOutcome);
});

test('a numerical aperture above 1 accepts light up to 90°', () => {
  expect(getReadouts('fibre', {}, { core: 1.5, cladding: 1 })['acceptance-angle']).toBe('90.0°');
});

test.each([1.5, 1.6])('a core of 1.5 in a cladding of %d guides nothing', cladding => {
  const readouts = getReadouts('fibre', { entryDeg: 5 }, { core: 1.5, cladding });

  expect(readouts).toMatchObject({
    'acceptance-angle': 'None',
    'critical-angle': 'None',
    outcome: 'Leaks',
  });
});

test('a ray is guided exactly when its sine is below the numerical aperture', () => {
  fc.assert(
    fc.property(ANY_FIBRE, ({ values, media, outcome }) => {
      const squaredAperture = media.core.refractiveIndex ** 2 - media.cladding.refractiveIndex ** 2;
      const squaredSine = Math.sin(values.entryDeg * RADIANS_PER_DEGREE) ** 2;

      expect(outcome).toBe(squaredSine < squaredAperture ? 'guided' : 'leaking');
    }),
  );
});

test('a guided ray is traced to beyond the visible length', () => {
  fc.assert(
    fc.property(ANY_FIBRE, ({ outcome, trace }) => {
      fc.pre(outcome === 'guided');

      expect(trace.finalRay.origin.x).toBeGreaterThan(MIN_TRACED_LENGTH);
    }),
  );
});
