import fc from 'fast-check';
import {
  computeRequiredPower,
  computeSharpRange,
  focusEye,
} from '../../../../src/utils/simulations/eye/eyeOptics';
import { generateDecimal } from '../../../support/arbitraries';
import { getReadouts, PHONE_VIEWPORT, traceExperiment } from '../../../support/simulationResults';

const NO_LENS = { powerD: 0, distanceCm: 0 };
const SHORT_SIGHTED = { eyeKind: 'shortSighted', isEyeAdjustable: true };
const LONG_SIGHTED = { eyeKind: 'longSighted', isEyeAdjustable: true };

// The expected values are the published answers in "Physics of the Eye" and "Vision Correction".
describe('the exercises of OpenStax College Physics', () => {
  test.each([
    [Infinity, 50],
    [100, 51],
    [50, 52],
    [25, 54],
    [8, 62.5],
  ])('an object at %d cm needs an eye of %d D', (objectDistanceCm, expectedPowerD) => {
    expect(computeRequiredPower(objectDistanceCm)).toBeCloseTo(expectedPowerD, 1);
  });

  test.each([
    [50.5, 200],
    [57, 14.3],
  ])('a relaxed power of %d D has its far point at %d cm', (relaxedPowerD, expectedCm) => {
    const range = computeSharpRange({ relaxedPowerD, maxPowerD: 61 }, NO_LENS);

    expect(range?.farPointCm).toBeCloseTo(expectedCm, 1);
  });

  test('a normal eye that accommodates by 10% has its near point at 20.0 cm', () => {
    const range = computeSharpRange({ relaxedPowerD: 50, maxPowerD: 55 }, NO_LENS);

    expect(range?.nearPointCm).toBeCloseTo(20, 1);
  });

  test.each([
    [30, -3.51, 1.5],
    [20, -5, 0],
    [25, -4, 0],
    [22.5, -4 - 0.444, 0],
  ])('a far point of %d cm is corrected by %d D at %d cm', (farPointCm, powerD, distanceCm) => {
    const relaxedPowerD = computeRequiredPower(farPointCm);
    const relaxedEye = { relaxedPowerD, maxPowerD: relaxedPowerD };

    expect(focusEye(relaxedEye, { powerD, distanceCm }, Infinity).focusErrorD).toBe(0);
  });

  test.each([
    [100, 3.24, false],
    [30.8, 0.75, true],
    [29, 0.75 - 0.198, true],
  ])(
    'a near point of %d cm is corrected by %d D',
    (longSightedNearPointCm, lensPowerD, isContactLens) => {
      const values = { ...LONG_SIGHTED, longSightedNearPointCm, lensPowerD, isContactLens };

      expect(getReadouts('eye', values)['near-point']).toBe('25.0 cm');
    },
  );
});

describe.each([
  ['normal', 600, 0, 'on'],
  ['normal', 25, 0, 'on'],
  ['normal', 24, 0, 'behind'],
  ['shortSighted', 50, 0, 'on'],
  ['shortSighted', 600, 0, 'in front of'],
  ['shortSighted', 600, -1.75, 'in front of'],
  ['shortSighted', 600, -2, 'on'],
  ['shortSighted', 600, -8, 'behind'],
  ['longSighted', 600, 0, 'on'],
  ['longSighted', 25, 3, 'behind'],
  ['longSighted', 25, 3.25, 'on'],
] as const)('%s at %d cm with %d D', (eyeKind, objectDistanceCm, lensPowerD, position) => {
  const values = { eyeKind, objectDistanceCm, lensPowerD };

  test(`reads "${position} the retina"`, () => {
    expect(getReadouts('eye', values)['image-position']).toBe(`Image ${position} the retina`);
  });

  test(`draws rays that meet ${position} the retina`, () => {
    const { rays } = traceExperiment('eye', values).buildScene(PHONE_VIEWPORT, true);
    const [upper, lower] = rays.filter(({ id }) => id.endsWith('-inner-1'));
    const gap = lower!.end.y - upper!.end.y;

    expect(Math.abs(gap) < 1e-6 ? 0 : Math.sign(gap)).toBe(
      { on: 0, behind: 1, 'in front of': -1 }[position],
    );
  });
});

test('an eye that is too weak for every distance has no near or far point', () => {
  expect(getReadouts('eye', { ...LONG_SIGHTED, lensPowerD: -2 })).toMatchObject({
    'near-point': 'None',
    'far-point': 'None',
  });
});

test('a normal eye sees from 25 cm to infinity', () => {
  expect(getReadouts('eye', { eyeKind: 'normal' })).toMatchObject({
    'near-point': '25.0 cm',
    'far-point': '∞',
  });
});

test('the slider of another kind of eye keeps its default', () => {
  const values = { ...SHORT_SIGHTED, shortSightedFarPointCm: 30, longSightedNearPointCm: 30 };

  expect(traceExperiment('eye', values).inputs.values).toMatchObject({
    shortSightedFarPointCm: 30,
    longSightedNearPointCm: 100,
  });
});

test('every object between the near point and the far point is sharp', () => {
  const anyLens = fc.record({
    powerD: generateDecimal(-8, 8),
    distanceCm: fc.constantFrom(0, 1.5),
  });
  fc.assert(
    fc.property(
      generateDecimal(46, 57),
      anyLens,
      generateDecimal(10, 600),
      (relaxedPowerD, lens, distanceCm) => {
        const eye = { relaxedPowerD, maxPowerD: relaxedPowerD + 4 };
        const range = computeSharpRange(eye, lens);
        fc.pre(range !== null);
        const objectDistanceCm = Math.min(
          range.farPointCm,
          Math.max(range.nearPointCm, distanceCm),
        );

        expect(focusEye(eye, lens, objectDistanceCm).focusErrorD).toBe(0);
      },
    ),
  );
});
