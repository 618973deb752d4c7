import { parseDecimal } from '../../../src/utils/text/parseDecimal';

test.each([
  ['1,5', 1.5],
  ['1.', 1],
  ['.5', 0.5],
  ['+1.5', 1.5],
  [' 30 ', 30],
  ['\u00A030\u200F', 30],
  ['30°', 30],
  ['30 º', 30],
  ['１．５', 1.5],
  ['١٫٥', 1.5],
  ['۱٫۵', 1.5],
  ['-5', -5],
  ['−5', -5],
  ['-0', 0],
])('parses %p as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each(['', ' ', '.', '°', '1 5', '4/3', '0x1', '1e0', 'Infinity', '2²', '1,333.5', '1.5abc'])(
  'returns null for %p',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('returns null for digits that overflow', () => {
  expect(parseDecimal('9'.repeat(400))).toBeNull();
});
