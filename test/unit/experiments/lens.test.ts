import fc from 'fast-check';
import { CURVATURE_RANGE, traceLens } from '../../../src/utils/simulations/lens/lensModel';
import { ANY_MEDIUM, generateValue } from './arbitraries';
import { getReadouts } from './support';

const ANY_LENS = fc
  .record({
    values: fc.record({ curvature: generateValue(CURVATURE_RANGE) }),
    media: fc.record({ lens: ANY_MEDIUM, surroundings: ANY_MEDIUM }),
  })
  .map(traceLens);

test('rays near the axis meet at the thick-lens focus', () => {
  fc.assert(
    fc.property(ANY_LENS, ({ values, media, shape, focus }) => {
      const n = media.lens.refractiveIndex / media.surroundings.refractiveIndex;
      const radiusCm = 100 / values.curvature;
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
  { name: 'convex glass in air', curvature: 10, lens: 1.5, surroundings: 1, focus: 'Real' },
  { name: 'concave glass in air', curvature: -10, lens: 1.5, surroundings: 1, focus: 'Virtual' },
  { name: 'convex air in water', curvature: 10, lens: 1, surroundings: 1.333, focus: 'Virtual' },
  { name: 'concave air in water', curvature: -10, lens: 1, surroundings: 1.333, focus: 'Real' },
  { name: 'equal media', curvature: 10, lens: 1.5, surroundings: 1.5, focus: 'None' },
])('the focus of $name reads "$focus"', ({ curvature, lens, surroundings, focus }) => {
  expect(getReadouts('lens', { curvature }, { lens, surroundings }).focus).toBe(focus);
});

test('a flat lens has worded readouts', () => {
  expect(getReadouts('lens', { curvature: 0 })).toMatchObject({
    'focal-length': 'Infinite',
    focus: 'None',
    radius: 'Flat',
  });
});

test('every ray meets the front face first', () => {
  fc.assert(
    fc.property(ANY_LENS, ({ traces }) => {
      expect(traces.filter(({ hits }) => hits[0]?.surfaceId !== 'front')).toEqual([]);
    }),
  );
});

test('no ray escapes from inside the lens without crossing a surface', () => {
  fc.assert(
    fc.property(ANY_LENS, ({ traces }) => {
      const crossingCounts = traces
        .filter(trace => trace.kind === 'escaped')
        .map(({ hits }) => hits.filter(hit => hit.kind === 'refracted').length);

      expect(crossingCounts.filter(count => count % 2 === 1)).toEqual([]);
    }),
  );
});
