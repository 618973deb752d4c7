import { computeIndexAtWavelength } from '../../../src/utils/optics/dispersion';
import { getWavelengthColor } from '../../../src/utils/optics/spectrum';

const BK7 = { refractiveIndex: 1.517, cauchyB: 0.004193 };

// Catalogue indices of Schott N-BK7 at the F and C lines.
test.each([
  [486.1, 1.52238],
  [656.3, 1.51432],
])('BK7 at %d nm has an index of %d', (wavelengthNm, expectedIndex) => {
  expect(computeIndexAtWavelength(BK7, wavelengthNm)).toBeCloseTo(expectedIndex, 3);
});

test('the index at 589 nm is the tabulated one', () => {
  expect(computeIndexAtWavelength(BK7, 589)).toBe(1.517);
});

test.each([400, 700])('an index of 1 stays 1 at %d nm', wavelengthNm => {
  expect(computeIndexAtWavelength({ refractiveIndex: 1, cauchyB: 0.0042 }, wavelengthNm)).toBe(1);
});

test('an index near 1 does not fall below 1', () => {
  expect(computeIndexAtWavelength({ refractiveIndex: 1.001, cauchyB: 0.0042 }, 700)).toBe(1);
});

test('a Cauchy coefficient of 0 gives no dispersion', () => {
  expect(computeIndexAtWavelength({ refractiveIndex: 1.5, cauchyB: 0 }, 400)).toBe(1.5);
});

test.each([
  [700, '#FF3B3B'],
  [655, '#FF632D'],
  [530, '#3DEB6E'],
  [400, '#A852FF'],
])('%d nm has the color %s', (wavelengthNm, expectedColor) => {
  expect(getWavelengthColor(wavelengthNm)).toBe(expectedColor);
});
