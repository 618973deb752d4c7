// A number that a later step uses gets as many significant digits as that step needs, so that
// repeating the steps on a pocket calculator gives the result that is shown.
import { roundToDecimals, roundToSignificant } from '../math/rounding';
import { RESULT_DIGIT_COUNT } from '../text/formatting';
import { MAX_SIGNIFICANT_DIGIT_COUNT } from './valueText';

const NOISE_FREE_DECIMAL_COUNT = 11;

export function roundResult(value: number): number {
  return roundToSignificant(value, RESULT_DIGIT_COUNT);
}

/** Returns whether both values exist and are displayed as the same result. */
export function isSameResult(first: number | undefined, second: number | undefined): boolean {
  return first !== undefined && second !== undefined && roundResult(first) === roundResult(second);
}

/** Converts the residue of a difference of equal angles, such as 7e-15, to 0. */
export function removeAngleNoise(angleDeg: number): number {
  return roundToDecimals(angleDeg, NOISE_FREE_DECIMAL_COUNT);
}

/**
 * Returns the candidate with the fewest significant digits, at least 4, that `isSufficient`
 * accepts, or undefined when it accepts none.
 */
export function findShortestCandidate<Candidate>(
  createCandidate: (significantDigitCount: number) => Candidate,
  isSufficient: (candidate: Candidate) => boolean,
): Candidate | undefined {
  for (let count = RESULT_DIGIT_COUNT; count <= MAX_SIGNIFICANT_DIGIT_COUNT; count += 1) {
    const candidate = createCandidate(count);
    if (isSufficient(candidate)) {
      return candidate;
    }
  }
  return undefined;
}

export function roundUntil(value: number, isSufficient: (roundedValue: number) => boolean): number {
  return findShortestCandidate(count => roundToSignificant(value, count), isSufficient) ?? value;
}
