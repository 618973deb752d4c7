import fc from 'fast-check';

/** Generates numbers with `decimalCount` decimals in [`min`, `max`]. `fc.double` clusters near 0. */
export function generateDecimal(min: number, max: number, decimalCount = 3): fc.Arbitrary<number> {
  const scale = 10 ** decimalCount;
  return fc
    .integer({ min: Math.round(min * scale), max: Math.round(max * scale) })
    .map(scaledValue => scaledValue / scale);
}

export const indexArbitrary = generateDecimal(1, 5);
export const incidenceArbitrary = generateDecimal(0, 89.9, 1);
