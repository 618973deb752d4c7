import { createNumberHint } from '../../../src/utils/forms/numberHint';

test.each([
  ['4/3', '', '= 1.333'],
  ['√2', '', '= 1.414'],
  ["16°30'", '°', '= 16.5°'],
  ['12 m', 'cm', '= 1200 cm'],
  ['1,500.5', 'cm', '= 1500.5 cm'],
  ['3.84e8', 'm', '= 3.84×10⁸ m'],
  ['−589 nm', 'm', '= −5.89×10⁻⁷ m'],
])('%p in a field of %p has the hint %p', (text, unit, expectedHint) => {
  expect(createNumberHint(text, unit)).toBe(expectedHint);
});

test.each(['1,5', '30°', '45 degrees', '4/', ''])('the angle %p has no hint', text => {
  expect(createNumberHint(text, '°')).toBeNull();
});

test('a hint does not repeat the text', () => {
  expect(createNumberHint('5 × 10¹⁴', 'Hz')).toBeNull();
});
