import type { Diagnosis, KnownMistake, NumericProblem } from '../../../types/practice';
import type { AnswerResult } from '../../../types/practiceRound';
import { countDecimals, countSignificantDecimals, roundToDecimals } from '../../math/rounding';
import { parseNumber } from '../../text/parseDecimal';
import {
  BINARY_ERROR,
  countRequestedDecimals,
  describePrecision,
  isAngle,
  isWithinTolerance,
} from './precision';

/** An answer within this many tolerances is called close. */
const NEAR_MISS_FACTOR = 5;
/** The relative error that rounding an intermediate value typically adds to a mistake's value. */
const INTERMEDIATE_ROUNDING_ERROR = 0.003;

/** Returns the largest distance from `value` of a number that rounds to the digits of `text`. */
function computeRoundingError(text: string, value: number, { unknown }: NumericProblem): number {
  const requestedCount = countRequestedDecimals(value, unknown);
  // The last zero of 1030 is not one of three significant figures.
  if (requestedCount < 0 && roundToDecimals(value, requestedCount) === value) {
    return 0.5 / 10 ** requestedCount;
  }
  // A single digit, such as "2", would fit too many values to be evidence of any of them.
  const minDecimalCount = Math.min(countSignificantDecimals(value, 2), requestedCount);
  // `value` has lost any trailing zeros of `text`.
  const typedDecimalCount = /[.,](\d+)\D*$/.exec(text)?.[1]?.length ?? 0;
  return 0.5 / 10 ** Math.max(minDecimalCount, typedDecimalCount, countDecimals(value));
}

/** Lists the mistakes that can follow a correct method. */
function listFinalStepMistakes({ answer, unknown }: NumericProblem, value: number): KnownMistake[] {
  const coarseRounding = {
    value: answer,
    title: 'That is rounded too far',
    message: `The last digit that you left out matters. ${describePrecision(unknown)}`,
  };
  const exponent = Math.round(Math.log10(value / answer));
  if (isAngle(unknown) || !Number.isFinite(exponent) || exponent === 0) {
    return [coarseRounding];
  }
  const unitReminder = unknown.unit === '' ? 'has no unit' : `is asked for in ${unknown.unit}`;
  return [
    {
      value: answer * 10 ** exponent,
      title: 'Check the power of ten',
      message: `The digits are right. Check the unit of each value, and remember that the answer ${unitReminder}.`,
    },
  ];
}

/** Returns each mistake, once, whose value rounds to the typed digits. */
function findMistakes(problem: NumericProblem, text: string, value: number): Diagnosis[] {
  const candidates = [...problem.mistakes, ...listFinalStepMistakes(problem, value)];
  const filterCandidates = (maxError: number): KnownMistake[] =>
    candidates.filter(mistake => Math.abs(mistake.value - value) <= maxError * (1 + BINARY_ERROR));
  const exactMatches = filterCandidates(computeRoundingError(text, value, problem));
  const matches =
    exactMatches.length > 0
      ? exactMatches
      : filterCandidates(INTERMEDIATE_ROUNDING_ERROR * Math.abs(value));
  const messagesByTitle = new Map(matches.map(({ title, message }) => [title, message]));
  return Array.from(messagesByTitle, ([title, message]) => ({ title, message }));
}

/** Gives advice that asserts no particular mistake. */
function createGeneralAdvice({ answer, unknown }: NumericProblem, value: number): Diagnosis {
  return isWithinTolerance(value, answer, unknown, NEAR_MISS_FACTOR)
    ? {
        title: 'Close, but not close enough',
        message: `If you rounded along the way, keep all the digits until the last step. ${describePrecision(unknown)}`,
      }
    : {
        title: 'Not quite',
        message:
          'Write the formula down and rearrange it for the unknown before you use the numbers.',
      };
}

export function gradeNumber(problem: NumericProblem, text = ''): AnswerResult {
  const parsed = parseNumber(text, problem.unknown.unit);
  if (parsed.kind === 'invalid') {
    return parsed;
  }
  if (isWithinTolerance(parsed.value, problem.answer, problem.unknown)) {
    return { kind: 'correct' };
  }
  const mistakes = findMistakes(problem, text, parsed.value);
  return {
    kind: 'wrong',
    diagnoses: mistakes.length > 0 ? mistakes : [createGeneralAdvice(problem, parsed.value)],
  };
}
