import { roundToSignificant } from '../math/rounding';
import { appendUnit, formatDecimal, RESULT_DIGIT_COUNT, splitExponent } from '../text/formatting';
import { convertToScriptGlyphs } from '../text/notation/scriptGlyphs';
import { parseNumber } from '../text/parseDecimal';

/** A value with at most this many significant digits is shown exactly: 1500.5, not 1501. */
const MAX_EXACT_DIGIT_COUNT = 9;

function formatHintValue(value: number): string {
  const exactValue = roundToSignificant(value, MAX_EXACT_DIGIT_COUNT);
  const isExact = exactValue === roundToSignificant(value, MAX_EXACT_DIGIT_COUNT + 4);
  const digitCount = isExact ? MAX_EXACT_DIGIT_COUNT : RESULT_DIGIT_COUNT;
  const { mantissa, exponent } = splitExponent(value, digitCount);
  return exponent === 0
    ? formatDecimal(mantissa)
    : `${formatDecimal(mantissa)}×10${convertToScriptGlyphs(formatDecimal(exponent), 'superscript')}`;
}

/** Returns the value that `text` is read as, such as "= 1.333". Null for plain or invalid text. */
export function createNumberHint(text: string, unit = ''): string | null {
  const parsedNumber = parseNumber(text, unit);
  if (parsedNumber.kind === 'invalid' || parsedNumber.isPlain) {
    return null;
  }
  const valueText = formatHintValue(parsedNumber.value);
  return valueText === text.replace(/\s/g, '') ? null : `= ${appendUnit(valueText, unit.trim())}`;
}

/** Whether `text` is invalid only because the user has not finished it, as in "4/". */
export function isIncompleteNumber(text: string, unit = ''): boolean {
  const parsedNumber = parseNumber(text, unit);
  return parsedNumber.kind === 'invalid' && parsedNumber.isIncomplete;
}

/** Whether a field shows a unit as part of `text`: one that was typed, or the degree sign. */
export function isUnitShown(text: string, unit: string): boolean {
  const parsedNumber = parseNumber(text, unit);
  return parsedNumber.kind === 'valid' && (unit === '°' || parsedNumber.typedUnit !== null);
}
