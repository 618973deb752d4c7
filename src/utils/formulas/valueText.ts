import { roundToSignificant } from '../math/rounding';
import { formatSignificant, SIGNIFICANT_FIGURE_COUNT } from '../text/formatting';
import { convertToScriptGlyphs } from '../text/notation/scriptGlyphs';

/** The most significant digits that a value keeps free of binary representation error. */
export const MAX_SIGNIFICANT_DIGIT_COUNT = 13;

/** A value with more significant digits comes from an expression such as 4/3. */
const MAX_TYPED_DIGIT_COUNT = 10;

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

export function isTerminatingDecimal(value: number): boolean {
  return (
    Number(value.toPrecision(MAX_TYPED_DIGIT_COUNT)) ===
    Number(value.toPrecision(MAX_SIGNIFICANT_DIGIT_COUNT))
  );
}

/** Formats `value` with no exponent and no trailing zeros. */
export function formatPlainValue(value: number): string {
  const text = formatSignificant(value, MAX_SIGNIFICANT_DIGIT_COUNT);
  return text.includes('.') ? text.replace(/\.?0+$/, '') : text;
}

function formatPower(exponent: number): string {
  const superscript = convertToScriptGlyphs(formatPlainValue(exponent), 'superscript');
  return exponent === 0 ? '' : ` × 10${superscript}`;
}

/** Formats `value` as a user would type it: "1.5", "4.446 × 10⁻¹⁰". */
export function formatInputValue(value: number): string {
  const { mantissa, exponent } = splitExponent(value, MAX_SIGNIFICANT_DIGIT_COUNT);
  return formatPlainValue(mantissa) + formatPower(exponent);
}

export function appendUnit(text: string, unit: string): string {
  return unit === '' || unit === '°' ? text + unit : `${text} ${unit}`;
}

/** Formats a result to 4 significant digits: "48.59°", "1.281 × 10⁹ ns". */
export function formatResult(value: number, unit: string): string {
  const { mantissa, exponent } = splitExponent(value, SIGNIFICANT_FIGURE_COUNT);
  return appendUnit(formatSignificant(mantissa) + formatPower(exponent), unit);
}

/** Formats a known value with its typed digits, or like a result when it was an expression. */
export function formatKnownValue(value: number, unit: string): string {
  return isTerminatingDecimal(value)
    ? appendUnit(formatInputValue(value), unit)
    : formatResult(value, unit);
}
