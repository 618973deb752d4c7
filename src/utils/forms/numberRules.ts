import type { NumberRange } from '../../types/simulation';
import { formatDecimal } from '../text/formatting';
import { parseDecimal } from '../text/parseDecimal';
import { removeSuffix } from '../text/text';

/** Returns the message for a `value` that is refused, or null for one that is accepted. */
export type NumberRule = (value: number) => string | null;

export type NumberValidation =
  { kind: 'valid'; value: number } | { kind: 'invalid'; message: string };

export const INDEX_RANGE: NumberRange = { min: 1, max: 5 };

/** A number that is followed by a unit or a power of ten: "2.4 m", "1.97e8". */
const SUFFIXED_NUMBER = /\d\s*[a-zµ×]/i;

export function validateIndex(refractiveIndex: number): string | null {
  if (refractiveIndex < INDEX_RANGE.min) {
    return 'Index must be at least 1: n\u00A0≥\u00A01 for real media';
  }
  return refractiveIndex > INDEX_RANGE.max ? 'Index must be from 1 to 5' : null;
}

/** Creates a rule for an inclusive range, with a message such as "Angle must be from 0° to 90°". */
export function createRangeRule(subject: string, { min, max }: NumberRange, unit = ''): NumberRule {
  const message = `${subject} must be from ${formatDecimal(min)}${unit} to ${formatDecimal(max)}${unit}`;
  return value => (value < min || value > max ? message : null);
}

function describeUnparsedText(text: string, unit: string): string {
  const hasOtherUnit = unit !== '' && unit !== '°' && SUFFIXED_NUMBER.test(text);
  return hasOtherUnit ? `Enter a number in ${unit}` : 'Enter a number';
}

/** `text` may end with `unit`. */
export function validateNumberText(text: string, rule: NumberRule, unit = ''): NumberValidation {
  const value = parseDecimal(removeSuffix(text.trim(), unit));
  if (value === null) {
    return { kind: 'invalid', message: describeUnparsedText(text, unit) };
  }
  const message = rule(value);
  return message === null ? { kind: 'valid', value } : { kind: 'invalid', message };
}
