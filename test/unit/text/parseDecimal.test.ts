import fc from 'fast-check';
import { SPEED_UNIT } from '../../../src/utils/text/formatting';
import { parseDecimal, parseNumber } from '../../../src/utils/text/parseDecimal';

test.each([
  ['1,5', 1.5],
  ['1,333', 1.333],
  ['1.', 1],
  ['.5', 0.5],
  ['+1.5', 1.5],
  [' 30 ', 30],
  ['\u00A030\u200F', 30],
  ['１．５', 1.5],
  ['١٫٥', 1.5],
  ['۱٫۵', 1.5],
  ['१.५', 1.5],
  ['১.৫', 1.5],
  ['1·52', 1.52],
  ['-5', -5],
  ['−5', -5],
  ['-0', 0],
])('parses the decimal %p as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each([
  ['197,000,000', 197000000],
  ['197.000.000', 197000000],
  ['3,00,000', 300000],
  ['1 500', 1500],
  ['1\u202F500,5', 1500.5],
  ['1,500.5', 1500.5],
  ['1.500,5', 1500.5],
  ['1.000 293', 1.000293],
])('parses the grouped digits %p as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each([
  ['4/3', 4 / 3],
  ['4 ÷ 3', 4 / 3],
  ['1½', 1.5],
  ['√2', Math.SQRT2],
  ['sqrt(2)', Math.SQRT2],
  ['4√3', 4 * Math.sqrt(3)],
  ['√3/2', Math.sqrt(3) / 2],
  ['1/2√4', 0.25],
  ['√(9/4)', 1.5],
  ['3.84e8', 384000000],
  ['4E-3', 0.004],
  ['2.25 x 10^8', 225000000],
  ['2,25·10⁸', 225000000],
  ['5×10⁻¹', 0.5],
  ['5×10^−1', 0.5],
  ['×10^3', 1000],
  ['−10^2', -100],
  ['3×10^8 / 2×10^8', 1.5],
  ['90−35', 55],
])('evaluates %p at full precision', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each([
  ['30°', '°', 30],
  ['30 º', '°', 30],
  ['45 degrees', '°', 45],
  ['48,607', '°', 48.607],
  ["16°30'", '°', 16.5],
  ['−16° 30′ 36″', '°', -16.51],
  ['0.52 rad', '°', 29.7938053468],
  ['π/6 rad', '°', 30],
  ['π/6', '°', 30],
  ['12 m', 'cm', 1200],
  ['12', ' cm', 12],
  ['2 Meters', 'cm', 200],
  ['5890 Å', 'nm', 589],
  ['0.589 μm', 'nm', 589],
  ['1,500 × 10³ mm', 'm', 1.5],
  ['5 x 10^14 Hz', 'THz', 500],
  ['–4.50 D', 'D', -4.5],
  ['0.2 /m', '/m', 0.2],
  ['20 °C', '°C', 20],
  ['2.25', SPEED_UNIT, 2.25],
  ['2,012', SPEED_UNIT, 2.012],
  ['2.25 × 10⁸ m/s', SPEED_UNIT, 2.25],
  ['2.25 × 10⁸ m s⁻¹', SPEED_UNIT, 2.25],
  ['197,000,000', SPEED_UNIT, 1.97],
  ['6e7', SPEED_UNIT, 0.6],
  ['225,000 km/s', SPEED_UNIT, 2.25],
])('converts %p in a field of %p to %d', (text, unit, expectedValue) => {
  expect(parseDecimal(text, unit)).toBeCloseTo(expectedValue, 9);
});

test('a conversion adds no binary error', () => {
  expect(parseDecimal('0.07 m', 'cm')).toBe(7);
});

test('reports the symbol of the typed unit', () => {
  expect(parseNumber('12 metres', 'cm')).toMatchObject({ typedUnit: 'm' });
});

test.each([
  ['', '', 'Enter a number'],
  ['abc', '', 'Enter a number'],
  ['Infinity', 'cm', 'Enter a number'],
  ['°', '°', 'Enter a number'],
  ['1 5', '', 'Remove the space between the digits'],
  ['1..5', '', 'Use only one decimal point'],
  ['4/0', '', 'A number cannot be divided by zero'],
  ['√-1', '', 'A negative number has no square root'],
  ['4//3', '', 'Check the order of the signs and brackets'],
  ['(2)3', '', 'Check the order of the signs and brackets'],
  ['9^9^9', '', 'This number is too large'],
  ['5 kg', 'cm', '“kg” cannot be converted to cm'],
  ['5 cm', '°', '“cm” cannot be converted to degrees'],
  ['5 kg', '', 'Enter a number without “kg”'],
  ["16°75'", '°', 'Minutes and seconds of an angle must be below 60'],
  ['1,500', 'cm', 'The comma could mean thousands or decimals. Type 1500 or 1,5'],
  ['1,234 m', 'cm', 'The comma could mean thousands or decimals. Type 1234 or 1,2340'],
  ['1'.repeat(101), '', 'Use 100 characters or fewer'],
])('rejects %p in a field of %p with %p', (text, unit, message) => {
  expect(parseNumber(text, unit)).toEqual({ kind: 'invalid', message, isIncomplete: false });
});

test.each(['4/', '√', '−', '.', '2×10^', '2×10^−', '3e', 'sq', 'sqrt(2', '12 c', '197,000,0'])(
  'reports %p as incomplete',
  text => {
    expect(parseNumber(text, 'cm')).toMatchObject({ kind: 'invalid', isIncomplete: true });
  },
);

test('accepts text of exactly 100 characters', () => {
  expect(parseDecimal('1.5'.padEnd(100, '0'))).toBe(1.5);
});

test('rejects over-long text by its length, before it is normalized', () => {
  expect(parseNumber(`1${' '.repeat(40000)}x`)).toMatchObject({
    message: 'Use 100 characters or fewer',
  });
});

test('gives a finite value or a message for any text', () => {
  const character = fc.constantFrom(...'0019.,-+/×^√π()e °\'"m²');

  fc.assert(
    fc.property(fc.string({ unit: character }), fc.constantFrom('', '°', 'cm'), (text, unit) => {
      const result = parseNumber(text, unit);
      return result.kind === 'valid' ? Number.isFinite(result.value) : result.message !== '';
    }),
    { numRuns: 3000 },
  );
});
