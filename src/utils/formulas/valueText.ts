import { convertToScriptGlyphs } from '../text/notation/scriptGlyphs';
import { formatSignificant, SIGNIFICANT_FIGURE_COUNT } from '../text/formatting';
import { roundToSignificant } from '../math/rounding';

/** The most figures that a value keeps free of binary representation error. */
export const MAX_SIGNIFICANT_DIGIT_COUNT = 13;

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

/** Formats `value` as a user would type it: no exponent and no trailing zeros. */
export function formatInputValue(value: number): string {
  const text = formatSignificant(value, MAX_SIGNIFICANT_DIGIT_COUNT);
  return text.includes('.') ? text.replace(/\.?0+$/, '') : text;
}

export function appendUnit(text: string, unit: string): string {
  return unit === '' || unit === '°' ? text + unit : `${text} ${unit}`;
}

/** Formats a result to 4 significant figures: "48.59°", "1.281 × 10⁹ ns". */
export function formatResult(value: number, unit: string): string {
  const { mantissa, exponent } = splitExponent(value, SIGNIFICANT_FIGURE_COUNT);
  const superscript = convertToScriptGlyphs(formatInputValue(exponent), 'superscript');
  const power = exponent === 0 ? '' : ` × 10${superscript}`;
  return appendUnit(formatSignificant(mantissa) + power, unit);
}
