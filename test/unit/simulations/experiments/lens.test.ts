import fc from 'fast-check';
import { RADIUS_RANGE, traceLens } from '../../../../src/utils/simulations/lens/lensModel';
import { getSceneElement } from '../../../support/sceneElements';
import { ANY_MEDIUM, generateValue } from '../../../support/simulationArbitraries';
import {
  buildPhoneScene,
  getReadouts,
  PHONE_VIEWPORT,
  restoreVersion1Values,
} from '../../../support/simulationResults';

const ANY_LENS = fc
  .record({
    values: fc.record({
      faces: fc.constantFrom('convex', 'flat', 'concave'),
      radiusCm: generateValue(RADIUS_RANGE),
    }),
    media: fc.record({ lens: ANY_MEDIUM, surroundings: ANY_MEDIUM }),
  })
  .map(traceLens);

test('rays near the axis meet at the thick-lens focus', () => {
  fc.assert(
    fc.property(ANY_LENS, ({ values, media, shape, focus }) => {
      const n = media.lens.refractiveIndex / media.surroundings.refractiveIndex;
      const radiusCm = values.radiusCm * { convex: 1, flat: Infinity, concave: -1 }[values.faces];
      const thicknessCm = 2 * shape.centerHalfThicknessCm;
      const thicknessTerm = ((n - 1) * thicknessCm) / (n * radiusCm);
      const expectedFocalLengthCm = radiusCm / ((n - 1) * (2 - thicknessTerm));
      const expectedX = thicknessCm / 2 + expectedFocalLengthCm * (1 - thicknessTerm);
      fc.pre(Math.abs(expectedFocalLengthCm) < 1e6);

      expect(Number(focus?.focalLengthCm) / expectedFocalLengthCm).toBeCloseTo(1, 4);
      expect((Number(focus?.position.x) - expectedX) / expectedFocalLengthCm).toBeCloseTo(0, 4);
    }),
  );
});

test.each([
  { name: 'convex glass in air', faces: 'convex', lens: 1.5, surroundings: 1, focus: 'Real' },
  { name: 'concave glass in air', faces: 'concave', lens: 1.5, surroundings: 1, focus: 'Virtual' },
  { name: 'convex air in water', faces: 'convex', lens: 1, surroundings: 1.333, focus: 'Virtual' },
  { name: 'concave air in water', faces: 'concave', lens: 1, surroundings: 1.333, focus: 'Real' },
  { name: 'equal media', faces: 'convex', lens: 1.5, surroundings: 1.5, focus: 'None' },
])('the focus of $name reads "$focus"', ({ faces, lens, surroundings, focus }) => {
  expect(getReadouts('lens', { faces }, { lens, surroundings }).focus).toBe(focus);
});

test('a flat lens has worded readouts', () => {
  expect(getReadouts('lens', { faces: 'flat' })).toMatchObject({
    'focal-length': 'Infinite',
    focus: 'None',
  });
});

test('every ray meets the front face first', () => {
  fc.assert(
    fc.property(ANY_LENS, ({ rays }) => {
      expect(rays.filter(({ trace }) => trace.hits[0]?.surfaceId !== 'front')).toEqual([]);
    }),
  );
});

test('no ray escapes from inside the lens without crossing a surface', () => {
  fc.assert(
    fc.property(ANY_LENS, ({ rays }) => {
      const crossingCounts = rays
        .map(ray => ray.trace)
        .filter(trace => trace.kind === 'escaped')
        .map(({ hits }) => hits.filter(hit => hit.kind === 'refracted').length);

      expect(crossingCounts.filter(count => count % 2 === 1)).toEqual([]);
    }),
  );
});

// With an index of 1.5, the focal length is about equal to the radius.
test.each([
  { faces: 'convex', radiusCm: 10 },
  { faces: 'convex', radiusCm: 20 },
  { faces: 'convex', radiusCm: 40 },
  { faces: 'concave', radiusCm: 10 },
  { faces: 'concave', radiusCm: 20 },
])('the focus of $faces faces of radius $radiusCm cm is in view', values => {
  const { guides } = buildPhoneScene('lens', values, { lens: 1.5 });

  const { x } = getSceneElement(guides, 'focus-reading').end;

  expect(Math.abs(x / PHONE_VIEWPORT.width - 0.5)).toBeLessThan(0.4);
});

test('a compressed axis is stated', () => {
  const { labels } = buildPhoneScene('lens', { radiusCm: 40 });

  expect(getSceneElement(labels, 'scale').text).toMatch(/^Heights ×\d/);
});

test('the thickness is two sagittas and a rim of 0.24 cm', () => {
  expect(getReadouts('lens', { radiusCm: 5 }).thickness).toBe('2.24 cm');
});

test('Question only frames a converging and a diverging lens alike', () => {
  const [converging, diverging] = [1, 2].map(surroundings => {
    const { bodies } = buildPhoneScene('lens', { answerMode: 'question' }, { surroundings });
    return getSceneElement(bodies, 'lens').path;
  });

  expect(converging).toBe(diverging);
});

test.each([
  [16, { faces: 'convex', radiusCm: 6.25 }],
  [-20, { faces: 'concave', radiusCm: 5 }],
  [0.1, { faces: 'convex', radiusCm: 1000 }],
  [0, { faces: 'flat' }],
])('a version 1 curvature of %d per meter opens as %j', (curvature, expectedValues) => {
  expect(restoreVersion1Values('lens', { curvature })).toMatchObject(expectedValues);
});
