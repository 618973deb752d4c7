import { traceSightLine } from '../../../src/utils/optics/mirage';

const DRY_AIR_INDEX = 1.000277;

test('in uniform air the ray is straight and meets the road at 1.2 m / tan 0.3°', () => {
  expect(traceSightLine(DRY_AIR_INDEX, 15).points.at(-1)?.distanceM).toBeCloseTo(229.18, 1);
});

// The ray turns where n = 1.000277 · cos 0.3°, which is the index of air at 30.0 °C.
test.each([
  [29, 'road'],
  [31, 'sky'],
])('with surface air at %d °C the light comes from the %s', (temperatureC, expectedSource) => {
  expect(traceSightLine(DRY_AIR_INDEX, temperatureC).source).toBe(expectedSource);
});

test('the lowest point of the ray is at the height where the air is at 30 °C', () => {
  const heightsM = traceSightLine(DRY_AIR_INDEX, 45).points.map(point => point.heightM);

  expect(Math.min(...heightsM)).toBeCloseTo(0.4, 1);
});
