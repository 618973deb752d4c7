import { validateNumberText } from '../../../src/utils/forms/numberRules';

test.each([
  ['2.4 m', 'cm', 'Enter a number in cm'],
  ['1.97e8', '×10⁸ m/s', 'Enter a number in ×10⁸ m/s'],
  ['1.97 × 10^8', '×10⁸ m/s', 'Enter a number in ×10⁸ m/s'],
  ['', 'cm', 'Enter a number'],
  ['1e0', '', 'Enter a number'],
  ['1e0', '°', 'Enter a number'],
])('"%s" in a field with the unit "%s" gives "%s"', (text, unit, message) => {
  expect(validateNumberText(text, () => null, unit)).toEqual({ kind: 'invalid', message });
});
