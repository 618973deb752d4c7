import type { Quantity } from '../../types/formula';
import type { Solution } from '../../types/solution';
import {
  appendUnit,
  formatSignificant,
  RESULT_DIGIT_COUNT,
  splitExponent,
} from '../text/formatting';
import { convertToScriptGlyphs } from '../text/notation/scriptGlyphs';
import { INFINITY_SIGN } from './infinity';

/** The most significant digits that a value keeps free of binary representation error. */
export const MAX_SIGNIFICANT_DIGIT_COUNT = 13;

/** A value with more significant digits comes from an expression such as 4/3. */
const MAX_TYPED_DIGIT_COUNT = 10;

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

/** Formats a result to 4 significant digits: "48.59°", "1.281 × 10⁹ ns". */
export function formatResult(value: number, unit: string): string {
  const { mantissa, exponent } = splitExponent(value, RESULT_DIGIT_COUNT);
  return appendUnit(formatSignificant(mantissa) + formatPower(exponent), unit);
}

/** Formats a known value with its typed digits, or like a result when it was an expression. */
export function formatKnownValue(value: number, unit: string): string {
  if (value === Infinity) {
    return INFINITY_SIGN;
  }
  return isTerminatingDecimal(value)
    ? appendUnit(formatInputValue(value), unit)
    : formatResult(value, unit);
}

/** Returns "48.59°", "30.00° or 77.10°" or "At infinity", or undefined when there is no value. */
export function formatQuantityResult(
  { id, unit }: Quantity,
  solution: Solution | null,
  formatValue: (value: number, unit: string) => string = formatResult,
): string | undefined {
  const values = [solution?.results[id], solution?.alternativeResults?.[id]];
  const texts = values.flatMap(value => (value === undefined ? [] : formatValue(value, unit)));
  return texts.length > 0 ? texts.join(' or ') : solution?.textResults?.[id];
}
