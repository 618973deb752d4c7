import fc from 'fast-check';
import { traceHalfDisc } from '../../../src/utils/simulations/halfDisc/halfDiscModel';
import { ANY_MEDIUM, generateValue } from './arbitraries';
import { getReadouts, traceExperiment } from './support';

const DISC = { disc: 1.49 };

test('the critical angle of index 1.49 is 42.2°', () => {
  expect(getReadouts('halfDisc', {}, DISC)['critical-angle']).toBe('42.2°');
});

test.each([
  { sourceDeg: 40, incidence: '40.0°', refraction: '25.6°' },
  { sourceDeg: 320, incidence: '40.0°', refraction: '25.6°' },
  { sourceDeg: 150, incidence: '30.0°', refraction: '48.2°' },
  { sourceDeg: 137.9, incidence: '42.1°', refraction: '87.4°' },
  { sourceDeg: 137.8, incidence: '42.2°', refraction: 'None' },
  { sourceDeg: 222.2, incidence: '42.2°', refraction: 'None' },
  { sourceDeg: 90, incidence: '90.0°', refraction: 'None' },
])('a source at $sourceDeg° gives refraction $refraction', ({ sourceDeg, ...expectedReadouts }) => {
  expect(getReadouts('halfDisc', { sourceDeg }, DISC)).toMatchObject(expectedReadouts);
});

test('the slider marks the critical angle on the side of the source', () => {
  const { readouts } = traceExperiment('halfDisc', { sourceDeg: 200 }, DISC);

  expect(readouts.find(({ target }) => target)?.target?.value).toBeCloseTo(222.16, 2);
});

test('a ray from any direction, corners included, enters once and leaves once', () => {
  fc.assert(
    fc.property(generateValue({ min: 0, max: 360 }), ANY_MEDIUM, (sourceDeg, disc) => {
      const { trace } = traceHalfDisc({ values: { sourceDeg }, media: { disc } });

      expect(trace.kind).toBe('escaped');
      expect(trace.hits.filter(hit => hit.kind === 'refracted')).toHaveLength(2);
    }),
  );
});

test('only a ray along the flat face misses its center', () => {
  fc.assert(
    fc.property(generateValue({ min: 0, max: 360 }), ANY_MEDIUM, (sourceDeg, disc) => {
      const { centerHit } = traceHalfDisc({ values: { sourceDeg }, media: { disc } });

      expect(centerHit === null).toBe(sourceDeg % 180 === 90);
    }),
  );
});
