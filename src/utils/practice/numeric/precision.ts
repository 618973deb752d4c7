import type { Quantity } from '../../../types/formula';
import { roundResult } from '../../formulas/intermediateValues';
import { countSignificantDecimals } from '../../math/rounding';
import { appendUnit, formatAngle, formatSignificant } from '../../text/formatting';

const ANGLE_TOLERANCE_DEG = 0.1;
const RELATIVE_TOLERANCE = 0.005;
/** Accepts a value that is exactly one tolerance away in decimal. */
export const BINARY_ERROR = 1e-9;

// An answer that is rounded to these digits is always within the tolerance.
const ANGLE_DECIMAL_COUNT = 1;
const SIGNIFICANT_DIGIT_COUNT = 3;

type Unknown = Pick<Quantity, 'unit'>;

export function isAngle({ unit }: Unknown): boolean {
  return unit === '°';
}

export function describePrecision(unknown: Unknown): string {
  return isAngle(unknown)
    ? `Give your answer to ${ANGLE_DECIMAL_COUNT} decimal place.`
    : `Give your answer to ${SIGNIFICANT_DIGIT_COUNT} significant figures.`;
}

/** Returns the number of decimals, possibly negative, of `value` at the requested precision. */
export function countRequestedDecimals(value: number, unknown: Unknown): number {
  return isAngle(unknown)
    ? ANGLE_DECIMAL_COUNT
    : countSignificantDecimals(value, SIGNIFICANT_DIGIT_COUNT);
}

/** Formats `value` to the requested precision. */
export function formatAnswer(value: number, unknown: Unknown): string {
  return isAngle(unknown)
    ? formatAngle(value, ANGLE_DECIMAL_COUNT)
    : appendUnit(formatSignificant(value, SIGNIFICANT_DIGIT_COUNT), unknown.unit);
}

/** The steps show 14.946 as 14.95, which a reader rounds to 15.0 while the answer is 14.9. */
export function hasDoubleRoundingError(value: number, unknown: Unknown): boolean {
  return formatAnswer(roundResult(value), unknown) !== formatAnswer(value, unknown);
}

export function isWithinTolerance(
  value: number,
  target: number,
  unknown: Unknown,
  toleranceCount = 1,
): boolean {
  const tolerance = isAngle(unknown) ? ANGLE_TOLERANCE_DEG : RELATIVE_TOLERANCE * Math.abs(target);
  return Math.abs(value - target) <= tolerance * toleranceCount + BINARY_ERROR;
}
