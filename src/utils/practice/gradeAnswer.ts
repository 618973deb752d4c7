import type { Quantity } from '../../types/formula';
import type { Diagnosis, PracticeProblem } from '../../types/practice';
import { appendUnit } from '../formulas/valueText';
import { formatAngle, formatSignificant } from '../text/formatting';

const ANGLE_TOLERANCE_DEG = 0.1;
const RELATIVE_TOLERANCE = 0.005;
/** Accepts an answer that is exactly one tolerance away in decimal. */
const BINARY_ERROR = 1e-9;
/** An answer within this many tolerances is called close. */
const NEAR_MISS_FACTOR = 5;

// An answer that is rounded to these digits is always within the tolerance.
const ANGLE_DECIMAL_COUNT = 1;
const FIGURE_COUNT = 3;

type GradedProblem = Pick<PracticeProblem, 'unknown' | 'answer' | 'mistakes'>;

function isAngle({ unit }: Quantity): boolean {
  return unit === '°';
}

export function describePrecision(unknown: Quantity): string {
  return isAngle(unknown)
    ? `Give your answer to ${ANGLE_DECIMAL_COUNT} decimal place.`
    : `Give your answer to ${FIGURE_COUNT} significant figures.`;
}

/** Formats the answer to the precision that the problem asks for. */
export function formatAnswer({ unknown, answer }: GradedProblem): string {
  return isAngle(unknown)
    ? formatAngle(answer, ANGLE_DECIMAL_COUNT)
    : appendUnit(formatSignificant(answer, FIGURE_COUNT), unknown.unit);
}

function isNear(value: number, target: number, unknown: Quantity, toleranceCount = 1): boolean {
  const tolerance = isAngle(unknown) ? ANGLE_TOLERANCE_DEG : RELATIVE_TOLERANCE * Math.abs(target);
  return Math.abs(value - target) <= tolerance * toleranceCount + BINARY_ERROR;
}

export function isCorrectAnswer({ answer, unknown }: GradedProblem, value: number): boolean {
  return isNear(value, answer, unknown);
}

/** The margin of two tolerances also refuses a mistake's value after it is rounded. */
export function hasAcceptableMistake({ answer, unknown, mistakes }: GradedProblem): boolean {
  return mistakes.some(mistake => isNear(Math.abs(mistake.value), answer, unknown, 2));
}

/** Signs are ignored: radians mode often gives a negative value, and the keypad has no minus. */
function findNearestMistake(
  { mistakes, unknown }: GradedProblem,
  value: number,
): Diagnosis | undefined {
  const magnitude = Math.abs(value);
  const computeError = (mistakeValue: number): number =>
    Math.abs(Math.abs(mistakeValue) - magnitude);
  return mistakes
    .filter(mistake => isNear(magnitude, Math.abs(mistake.value), unknown))
    .sort((first, second) => computeError(first.value) - computeError(second.value))[0];
}

function hasWrongPowerOfTen({ answer, unknown }: GradedProblem, value: number): boolean {
  if (isAngle(unknown) || value <= 0) {
    return false;
  }
  const exponent = Math.round(Math.log10(value / answer));
  return isNear(value / 10 ** exponent, answer, unknown);
}

/** Explains a `value` that `isCorrectAnswer` refuses. */
export function diagnoseAnswer(problem: GradedProblem, value: number): Diagnosis {
  const { answer, unknown } = problem;
  const mistake = findNearestMistake(problem, value);
  if (mistake !== undefined) {
    return mistake;
  }
  if (hasWrongPowerOfTen(problem, value)) {
    const unitReminder = unknown.unit === '' ? 'has no unit' : `is asked for in ${unknown.unit}`;
    return {
      title: 'Check the power of ten',
      message: `Your method looks right. Remember that the answer ${unitReminder}.`,
    };
  }
  if (isNear(value, answer, unknown, NEAR_MISS_FACTOR)) {
    return {
      title: 'Close, but not close enough',
      message: `Keep all the digits until the last step. ${describePrecision(unknown)}`,
    };
  }
  return {
    title: 'Not quite',
    message: 'Write the formula down and rearrange it for the unknown before you use the numbers.',
  };
}
