import fc from 'fast-check';
import { MIN_TRACED_LENGTH, traceFibre } from '../../../../src/utils/simulations/fibre/fibreModel';
import { RADIANS_PER_DEGREE } from '../../../support/angles';
import { getSceneElement } from '../../../support/sceneElements';
import { ANY_MEDIUM, generateValue } from '../../../support/simulationArbitraries';
import {
  buildPhoneScene,
  getReadouts,
  getTargetValue,
  PHONE_VIEWPORT,
  traceExperiment,
} from '../../../support/simulationResults';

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

// The acceptance angle is asin √(1.522² − 1.458²) = 25.894°.
describe('a crown glass core', () => {
  const indices = { core: 1.522, cladding: 1.458 };

  test('shows by extra digits why a ray at 25.9° leaks', () => {
    expect(getReadouts('fibre', { entryDeg: 25.9 }, indices)).toMatchObject({
      'acceptance-angle': '25.894°',
      outcome: 'Leaks',
    });
  });

  test('has the extra digits on the canvas too', () => {
    const { labels } = buildPhoneScene('fibre', { entryDeg: 25.9 }, indices);

    expect(getSceneElement(labels, 'cone').text).toBe('accepts 25.894°');
  });

  test('has a grazing ray at the target of its acceptance angle', () => {
    const entryDeg = getTargetValue(traceExperiment('fibre', {}, indices), 'acceptance-angle');

    expect(getReadouts('fibre', { entryDeg }, indices).outcome).toBe('Grazes');
  });
});

test('a leak at 9° from a core of 1.468 into 1.463 crosses half of the cladding in view', () => {
  const { lightPath } = buildPhoneScene('fibre', { entryDeg: 9 }, { core: 1.468, cladding: 1.463 });

  const { start, end } = getSceneElement(lightPath, 'segment2');

  expect((start.x + end.x) / 2).toBeLessThan(PHONE_VIEWPORT.width);
});

test('the banner says when a leak is beyond the view', () => {
  const { labels } = buildPhoneScene('fibre', { entryDeg: 0.5 }, { core: 1.5, cladding: 1.6 });

  expect(getSceneElement(labels, 'banner').text).toBe('Light leaks out further along');
});

test('Question only frames a guided and a leaking ray alike', () => {
  const [guided, leaking] = [1.3, 1.463].map(cladding => {
    const values = { entryDeg: 9, answerMode: 'question' };
    return buildPhoneScene('fibre', values, { core: 1.468, cladding }).outlines;
  });

  expect(guided).toEqual(leaking);
});

// At these angles the core is 2 × 0.075 × 364 = 54.6 pt wide.
test.each([40, 60, 85])('waves at %d° enter within the core', entryDeg => {
  const [incoming] = buildPhoneScene('fibre', { entryDeg, showWaves: true }).waves;

  expect(incoming.beamWidth / Math.cos((entryDeg * Math.PI) / 180)).toBeLessThan(54.61);
});
