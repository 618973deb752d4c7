import fc from 'fast-check';
import { getBuiltInMedium } from '../../../../src/store/builtInMedia';
import { computeDistance } from '../../../../src/utils/math/vectors';
import {
  computeAirIndex,
  computeRayHeight,
  createAirLayer,
} from '../../../../src/utils/optics/mirage';
import {
  computeApparentHeight,
  traceMirage,
} from '../../../../src/utils/simulations/mirage/mirageModel';
import { mirageSimulation } from '../../../../src/utils/simulations/mirage/mirageSimulation';
import { getSceneElement } from '../../../support/sceneElements';
import { generateValue } from '../../../support/simulationArbitraries';
import { buildPhoneScene, getReadouts } from '../../../support/simulationResults';

/** Integrates the ray equation h″ = dn/dh in steps of 1 cm, from 2 m above a road at 45 °C. */
function integrateRayHeight(downwardSlope: number, distanceM: number): number {
  const indexGradientPerM = (0.000277 * (1 - 288.15 / 318.15)) / 0.8;
  const stepM = 0.01;
  let heightM = 2;
  let slope = -downwardSlope;
  for (let stepIndex = 0; stepIndex < distanceM / stepM; stepIndex += 1) {
    slope += heightM < 0.8 ? indexGradientPerM * stepM : 0;
    heightM += slope * stepM;
  }
  return heightM;
}

function traceRoad(roadTemperatureC: number) {
  return traceMirage(mirageSimulation.createSimulation({ values: { roadTemperatureC } }).inputs);
}

test('air at 15 °C has the index of the built-in dry air', () => {
  expect(computeAirIndex(15)).toBeCloseTo(getBuiltInMedium('dry-air').refractiveIndex, 9);
});

// 1.000277 · cos 0.3° is the index of air at 30.0 °C.
test('a road at 30 °C turns rays up to 0.30°', () => {
  expect(getReadouts('mirage', { roadTemperatureC: 30 })['max-angle']).toBe('0.30°');
});

test('a road at 30 °C looks wet from 1.2 m ÷ tan 0.3°', () => {
  const { labels } = buildPhoneScene('mirage', { roadTemperatureC: 30, eyeHeightM: 1.2 });

  expect(getSceneElement(labels, 'wet-road').text).toBe('Looks wet from 229 m');
});

test.each([100, 350, 800])(
  'a ray’s height after %d m is that of the integrated ray equation',
  distanceM => {
    const heightM = computeRayHeight(
      createAirLayer(45),
      { startHeightM: 2, slope: 0.005 },
      distanceM,
    );

    expect(heightM).toBeCloseTo(integrateRayHeight(0.005, distanceM), 2);
  },
);

test.each([
  { roadTemperatureC: 45, eyeHeightM: 1.5, expectedKind: 'Inferior' },
  { roadTemperatureC: 20, eyeHeightM: 1.5, expectedKind: 'None' },
  { roadTemperatureC: 20, eyeHeightM: 0.9, expectedKind: 'Inferior' },
  { roadTemperatureC: 15, eyeHeightM: 0.9, expectedKind: 'None' },
  { roadTemperatureC: -10, eyeHeightM: 1.5, expectedKind: 'Superior' },
])(
  'a road at $roadTemperatureC °C from $eyeHeightM m reads "$expectedKind"',
  ({ expectedKind, ...values }) => {
    expect(getReadouts('mirage', values)['image-kind']).toBe(expectedKind);
  },
);

test('a hot road puts the image of the treetop under the road', () => {
  expect(computeApparentHeight(traceRoad(45), 2)).toBeLessThan(0);
});

test('a cold road puts the image of the treetop above the tree', () => {
  expect(computeApparentHeight(traceRoad(-10), 2)).toBeGreaterThan(2);
});

test.each([45, -10])('the image over a road at %d °C is inverted', roadTemperatureC => {
  const model = traceRoad(roadTemperatureC);

  expect(computeApparentHeight(model, 2)).toBeLessThan(computeApparentHeight(model, 1));
});

test('the turned ray ends in the eye', () => {
  const anyValues = fc.record({
    roadTemperatureC: generateValue({ min: -15, max: 60 }),
    eyeHeightM: generateValue({ min: 0.9, max: 2.1 }),
  });

  fc.assert(
    fc.property(anyValues, values => {
      const { rays, markers } = buildPhoneScene('mirage', values);
      const lastRay = rays.filter(ray => ray.id.startsWith('turned')).at(-1);
      fc.pre(lastRay !== undefined);

      expect(computeDistance(lastRay.end, getSceneElement(markers, 'eye').center)).toBeCloseTo(
        0,
        2,
      );
    }),
  );
});

test('Question only frames a hot and a cold road alike', () => {
  const [hot, cold] = [50, -10].map(
    roadTemperatureC =>
      buildPhoneScene('mirage', { roadTemperatureC, answerMode: 'question' }).bodies,
  );

  expect(hot).toEqual(cold);
});
