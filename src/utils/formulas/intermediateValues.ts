// A number that is carried into a later step gets as many figures as that step needs, so that
// repeating the working on a pocket calculator gives the result that is shown.
import { SIGNIFICANT_FIGURE_COUNT } from '../text/formatting';
import { roundToDecimals, roundToSignificant } from '../math/rounding';
import { MAX_SIGNIFICANT_DIGIT_COUNT } from './valueText';

const NOISE_FREE_DECIMAL_COUNT = 11;

export function roundResult(value: number): number {
  return roundToSignificant(value, SIGNIFICANT_FIGURE_COUNT);
}

/** Converts the residue of a difference of equal angles, such as 7e-15, to 0. */
export function removeAngleNoise(angleDeg: number): number {
  return roundToDecimals(angleDeg, NOISE_FREE_DECIMAL_COUNT);
}

/** Returns the fewest significant figures, at least 4, that `isSufficient` accepts. */
export function findSignificantDigitCount(
  isSufficient: (significantDigitCount: number) => boolean,
): number {
  let significantDigitCount = SIGNIFICANT_FIGURE_COUNT;
  while (
    significantDigitCount < MAX_SIGNIFICANT_DIGIT_COUNT &&
    !isSufficient(significantDigitCount)
  ) {
    significantDigitCount += 1;
  }
  return significantDigitCount;
}

export function roundUntil(value: number, isSufficient: (roundedValue: number) => boolean): number {
  const significantDigitCount = findSignificantDigitCount(count =>
    isSufficient(roundToSignificant(value, count)),
  );
  return roundToSignificant(value, significantDigitCount);
}

/** Rounds `value` to the fewest figures from which `computeResult` reproduces `result`. */
export function roundIntermediateValue(
  value: number,
  result: number,
  computeResult: (roundedValue: number) => number,
): number {
  return roundUntil(value, rounded => roundResult(computeResult(rounded)) === roundResult(result));
}

/** Rounds both operands to the fewest figures, the same for each, that keep their difference. */
export function roundDifference(minuend: number, subtrahend: number): [number, number] {
  const significantDigitCount = findSignificantDigitCount(
    count =>
      roundResult(roundToSignificant(minuend, count) - roundToSignificant(subtrahend, count)) ===
      roundResult(minuend - subtrahend),
  );
  return [
    roundToSignificant(minuend, significantDigitCount),
    roundToSignificant(subtrahend, significantDigitCount),
  ];
}
