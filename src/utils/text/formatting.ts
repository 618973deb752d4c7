import {
  countDecimals,
  countSignificantDecimals,
  roundToDecimals,
  roundToSignificant,
} from '../math/rounding';

/** The number of significant digits of a result. */
export const RESULT_DIGIT_COUNT = 4;

/** The largest argument that `Number.prototype.toFixed` accepts. */
const MAX_FIXED_DECIMAL_COUNT = 100;

/** Formats `value` with exactly `decimalCount` decimals and a typographic minus sign. */
export function formatFixed(value: number, decimalCount: number): string {
  return roundToDecimals(value, decimalCount).toFixed(decimalCount).replace('-', '−');
}

/** Formats `value` with `minDecimalCount` decimals, and with more where the value has more. */
export function formatDecimal(
  value: number,
  minDecimalCount = 0,
  maxDecimalCount?: number,
): string {
  return formatFixed(value, Math.max(minDecimalCount, countDecimals(value, maxDecimalCount)));
}

/** Formats `value` without an exponent and keeps trailing zeros: 1.000, 48.59, 42970. */
export function formatSignificant(value: number, digitCount = RESULT_DIGIT_COUNT): string {
  const rounded = roundToSignificant(value, digitCount);
  const decimalCount = Math.max(0, countSignificantDecimals(rounded, digitCount));
  return formatFixed(rounded, Math.min(decimalCount, MAX_FIXED_DECIMAL_COUNT));
}

const PLAIN_EXPONENT_RANGE = { min: -4, max: 5 };

interface ScientificParts {
  mantissa: number;
  /** 0 for a value that is readable without a power of ten. */
  exponent: number;
}

export function splitExponent(value: number, significantDigitCount: number): ScientificParts {
  const roundedValue = roundToSignificant(value, significantDigitCount);
  const [mantissa = 0, exponent = 0] = roundedValue
    .toExponential(significantDigitCount - 1)
    .split('e')
    .map(Number);
  const isPlain = exponent >= PLAIN_EXPONENT_RANGE.min && exponent <= PLAIN_EXPONENT_RANGE.max;
  return isPlain ? { mantissa: roundedValue, exponent: 0 } : { mantissa, exponent };
}

export function appendUnit(text: string, unit: string): string {
  return ['', '°', '%'].includes(unit) ? text + unit : `${text} ${unit}`;
}

/** Formats a computed angle with `decimalCount` decimals. */
export function formatAngle(angleDeg: number, decimalCount: number): string {
  return `${formatFixed(angleDeg, decimalCount)}°`;
}

/** Formats an angle that the user set, with up to three decimals where it has them: 48.607°. */
export function formatInputAngle(angleDeg: number, minDecimalCount: number): string {
  return `${formatDecimal(angleDeg, minDecimalCount, 3)}°`;
}

/** Formats an angle for a screen reader: "22 degrees", "48.6 degrees". */
export function formatSpokenAngle(angleDeg: number, maxDecimalCount = 1): string {
  const text = formatDecimal(angleDeg, 0, maxDecimalCount);
  return text === '1' ? '1 degree' : `${text} degrees`;
}

/**
 * Formats an index with three decimals, and with more where the value has more. A value whose
 * decimals do not terminate, such as 4/3, has four.
 */
export function formatIndex(refractiveIndex: number): string {
  const terminates = countDecimals(refractiveIndex, 13) <= 10;
  return terminates ? formatDecimal(refractiveIndex, 3) : formatFixed(refractiveIndex, 4);
}

/** Formats a fraction in [0, 1] as a percentage with one decimal, or as exactly 0% or 100%. */
export function formatPercent(fraction: number): string {
  return `${formatFixed(fraction * 100, Number.isInteger(fraction) ? 0 : 1)}%`;
}

export const SPEED_UNIT = '×10⁸ m/s';
/** The size of `SPEED_UNIT` in m/s. */
export const SPEED_UNIT_FACTOR = 1e8;

/** Formats a speed in m/s as a multiple of `SPEED_UNIT`, without the unit. */
export function formatSpeed(speedMPerS: number): string {
  return formatSignificant(speedMPerS / SPEED_UNIT_FACTOR);
}
