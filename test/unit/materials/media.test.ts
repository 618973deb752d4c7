import { createIndexMedium, getMediumName } from '../../../src/utils/materials/media';
import { computeIndexAtWavelength } from '../../../src/utils/optics/dispersion';

test('air typed as 1.0003 has that index for violet light', () => {
  expect(computeIndexAtWavelength(createIndexMedium(1.0003), 400)).toBe(1.0003);
});

test('a typed index of 1.01 has the dispersion of glass', () => {
  expect(createIndexMedium(1.01).cauchyB).toBe(0.0042);
});

test.each([
  ['an Arabic name is isolated', 'زجاج', '\u2068زجاج\u2069'],
  ['a name that ends in Hebrew is isolated', 'Oil שמן', '\u2068Oil שמן\u2069'],
  ['a left-to-right name is unchanged', 'Résine 2', 'Résine 2'],
])('%s', (_title, name, expectedText) => {
  expect(getMediumName({ ...createIndexMedium(1.5), name })).toBe(expectedText);
});
