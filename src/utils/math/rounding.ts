import type { SliderRange } from '../../types/simulation';

/** Two terms whose sum is this small a fraction of the first cancel exactly. */
const CANCELLATION_TOLERANCE = 1e-12;

/** Drops the binary representation error of `value`: 1333.4999999999998 becomes 1333.5. */
function removeBinaryError(value: number): number {
  return Number(value.toPrecision(14));
}

/** Returns `first + second`, or exactly 0 when only rounding error is left of the sum. */
export function addWithCancellation(first: number, second: number): number {
  const sum = first + second;
  return Math.abs(sum) <= CANCELLATION_TOLERANCE * Math.abs(first) ? 0 : sum;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Rounds half away from zero, in decimal. `decimalCount` may be negative. Never returns -0. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const scaledMagnitude = Math.round(removeBinaryError(Math.abs(value) * 10 ** decimalCount));
  const magnitude =
    decimalCount < 0 ? scaledMagnitude * 10 ** -decimalCount : scaledMagnitude / 10 ** decimalCount;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Returns the number of decimals that `value` has after rounding to `maxDecimalCount`. */
export function countDecimals(value: number, maxDecimalCount = 10): number {
  const roundedValue = roundToDecimals(value, maxDecimalCount);
  let decimalCount = 0;
  while (roundToDecimals(value, decimalCount) !== roundedValue && decimalCount < maxDecimalCount) {
    decimalCount += 1;
  }
  return decimalCount;
}

/** Returns the number of decimals, possibly negative, that gives `digitCount` significant digits. */
export function countSignificantDecimals(value: number, digitCount: number): number {
  const exponent = value === 0 ? 0 : Math.floor(Math.log10(Math.abs(value)));
  return digitCount - 1 - exponent;
}

export function roundToSignificant(value: number, digitCount: number): number {
  return roundToDecimals(value, countSignificantDecimals(value, digitCount));
}

/** Returns the multiple of `step` nearest to `value`, limited to [`min`, `max`]. */
export function snapToRange(value: number, { min, max, step }: SliderRange): number {
  return clampValue(removeBinaryError(Math.round(value / step) * step), min, max);
}
