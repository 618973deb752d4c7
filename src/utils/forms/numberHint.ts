import { roundToSignificant } from '../math/rounding';
import { formatDecimal, SIGNIFICANT_FIGURE_COUNT } from '../text/formatting';
import { convertToScriptGlyphs } from '../text/notation/scriptGlyphs';
import { parseNumber } from '../text/parseDecimal';

/** A value with at most this many significant digits is shown exactly: 1500.5, not 1501. */
const MAX_EXACT_DIGIT_COUNT = 9;
/** The powers of ten that are written without an exponent. */
const POSITIONAL_EXPONENTS = { min: -4, max: 5 };

function formatHintValue(value: number): string {
  const exactValue = roundToSignificant(value, MAX_EXACT_DIGIT_COUNT);
  const isExact = exactValue === roundToSignificant(value, MAX_EXACT_DIGIT_COUNT + 4);
  const roundedValue = isExact ? exactValue : roundToSignificant(value, SIGNIFICANT_FIGURE_COUNT);
  const [mantissa = 0, exponent = 0] = roundedValue.toExponential().split('e').map(Number);
  return exponent >= POSITIONAL_EXPONENTS.min && exponent <= POSITIONAL_EXPONENTS.max
    ? formatDecimal(roundedValue)
    : `${formatDecimal(mantissa)}×10${convertToScriptGlyphs(formatDecimal(exponent), 'superscript')}`;
}

/** Returns the value that `text` is read as, such as "= 1.333". Null for plain or invalid text. */
export function createNumberHint(text: string, unit = ''): string | null {
  const parsedNumber = parseNumber(text, unit);
  if (parsedNumber.kind === 'invalid' || parsedNumber.isPlain) {
    return null;
  }
  const symbol = unit.trim();
  const separator = ['', '°', '%'].includes(symbol) ? '' : ' ';
  return `= ${formatHintValue(parsedNumber.value)}${separator}${symbol}`;
}

/** Whether `text` is invalid only because the user has not finished it, as in "4/". */
export function isIncompleteNumber(text: string, unit = ''): boolean {
  const parsedNumber = parseNumber(text, unit);
  return parsedNumber.kind === 'invalid' && parsedNumber.isIncomplete;
}
