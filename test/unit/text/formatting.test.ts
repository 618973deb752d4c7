import {
  formatAngle,
  formatIndex,
  formatInputAngle,
  formatPercent,
  formatSignificant,
} from '../../../src/utils/text/formatting';
import { snapToRange } from '../../../src/utils/math/rounding';

test.each([
  [1.3335, '1.334'],
  [0.9999999999999999, '1.000'],
  [9.9996, '10.00'],
  [42972, '42970'],
  [0.00012345, '0.0001235'],
  [-22.834, '−22.83'],
])('formatSignificant(%d) is %p', (value, expectedText) => {
  expect(formatSignificant(value)).toBe(expectedText);
});

test.each([
  [22.03, 1, '22.0°'],
  [22.03, 2, '22.03°'],
  [1.005, 2, '1.01°'],
  [-1e-14, 1, '0.0°'],
])('formatAngle(%d, %d) is %p', (angleDeg, decimalCount, expectedText) => {
  expect(formatAngle(angleDeg, decimalCount)).toBe(expectedText);
});

test.each([
  [45, '45.0°'],
  [48.61, '48.61°'],
  [48.6066264, '48.607°'],
])('formatInputAngle(%d, 1) is %p', (angleDeg, expectedText) => {
  expect(formatInputAngle(angleDeg, 1)).toBe(expectedText);
});

test.each([
  [1, '1.000'],
  [1.333, '1.333'],
  [1.000277, '1.000277'],
  [4 / 3, '1.3333'],
  [Math.SQRT2, '1.4142'],
])('formatIndex(%d) is %p', (refractiveIndex, expectedText) => {
  expect(formatIndex(refractiveIndex)).toBe(expectedText);
});

test.each([
  [0.04, '4.0%'],
  [1, '100%'],
])('formatPercent(%d) is %p', (fraction, expectedText) => {
  expect(formatPercent(fraction)).toBe(expectedText);
});

test.each([
  [89.9000015, { min: 0, max: 89.9, step: 0.1 }, 89.9],
  [1.51999998, { min: 1, max: 2.5, step: 0.01 }, 1.52],
  [0.30000001, { min: 0, max: 89.9, step: 0.1 }, 0.3],
  [120, { min: 20, max: 80, step: 1 }, 80],
])('snapToRange(%d, %j) is %d', (value, range, expectedValue) => {
  expect(snapToRange(value, range)).toBe(expectedValue);
});
