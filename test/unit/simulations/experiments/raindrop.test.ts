import fc from 'fast-check';
import { WATER } from '../../../../src/utils/simulations/definition/defaultMedia';
import {
  traceRaindrop,
  type RaindropModel,
} from '../../../../src/utils/simulations/raindrop/raindropModel';
import { RADIANS_PER_DEGREE } from '../../../support/angles';
import { ANY_MEDIUM, generateValue } from '../../../support/simulationArbitraries';
import { getReadouts } from '../../../support/simulationResults';

function traceWaterDrop(entryHeight: number, reflectionCount: number): RaindropModel {
  return traceRaindrop({ values: { entryHeight, reflectionCount }, media: { drop: WATER } });
}

test.each([
  [1, '42.1°'],
  [2, '50.9°'],
])('the rainbow angle of water after %d reflections is %s', (reflectionCount, expectedText) => {
  expect(getReadouts('raindrop', { reflectionCount })['rainbow-angle']).toBe(expectedText);
});

test('a ray that reflects once returns at 4r − 2i', () => {
  fc.assert(
    fc.property(generateValue({ min: 0, max: 0.99 }), entryHeight => {
      const expectedRad = 4 * Math.asin(entryHeight / 1.333) - 2 * Math.asin(entryHeight);

      const { referenceRay } = traceWaterDrop(entryHeight, 1);

      expect(referenceRay.returnDeg).toBeCloseTo(expectedRad / RADIANS_PER_DEGREE, 8);
    }),
  );
});

test.each([
  { reflectionCount: 1, findExtremum: Math.max },
  { reflectionCount: 2, findExtremum: Math.min },
])(
  'the rainbow of order $reflectionCount is the extremum of the traced rays',
  ({ reflectionCount, findExtremum }) => {
    const models = Array.from({ length: 200 }, (_, index) =>
      traceWaterDrop(index / 200, reflectionCount),
    );

    const extremumDeg = findExtremum(...models.map(model => model.referenceRay.returnDeg));

    expect(models[0]?.rainbow?.angleDeg).toBeCloseTo(extremumDeg, 2);
  },
);

test.each([
  { entryHeight: 0.86, reflectionCount: 1, outerColor: 'red' },
  { entryHeight: 0.95, reflectionCount: 2, outerColor: 'violet' },
])(
  '$outerColor is outermost in the rainbow of order $reflectionCount',
  ({ entryHeight, reflectionCount, outerColor }) => {
    const { coloredRays } = traceWaterDrop(entryHeight, reflectionCount);

    const [outerRay] = coloredRays.sort((first, second) => second.returnDeg - first.returnDeg);

    expect(outerRay?.line.name).toBe(outerColor);
  },
);

test.each([1, 2, 2.417])('a drop of index %d makes no primary rainbow', drop => {
  expect(getReadouts('raindrop', {}, { drop })['rainbow-angle']).toBe('None');
});

test('a tangent ray meets the drop', () => {
  expect(traceWaterDrop(1, 1).referenceRay.trace.hits[0]?.incidenceDeg).toBeCloseTo(90, 6);
});

test('a ray leaves after exactly the chosen number of reflections', () => {
  fc.assert(
    fc.property(
      generateValue({ min: 0, max: 0.99 }),
      fc.constantFrom(1, 2),
      ANY_MEDIUM,
      (entryHeight, reflectionCount, drop) => {
        fc.pre(drop.refractiveIndex > 1);

        const { referenceRay } = traceRaindrop({
          values: { entryHeight, reflectionCount },
          media: { drop },
        });

        expect(referenceRay.trace.hits).toHaveLength(reflectionCount + 2);
      },
    ),
  );
});
