import type { NumberRange } from '../../types/simulation';
import { formatDecimal } from '../text/formatting';
import { parseNumber } from '../text/parseDecimal';

/** Returns the message for a `value` that is rejected, or null for one that is accepted. */
export type NumberRule = (value: number) => string | null;

export type NumberValidation =
  { kind: 'valid'; value: number } | { kind: 'invalid'; message: string };

export const INDEX_RANGE: NumberRange = { min: 1, max: 5 };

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

export const validateAngleRange = createRangeRule('Angle', { min: 0, max: 90 }, '°');

/** Parses `text` for a field of `unit`, and applies `rule` to the converted value. */
export function validateNumberText(text: string, rule: NumberRule, unit = ''): NumberValidation {
  const parsedNumber = parseNumber(text, unit);
  if (parsedNumber.kind === 'invalid') {
    return { kind: 'invalid', message: parsedNumber.message };
  }
  const { value } = parsedNumber;
  const message = rule(value);
  return message === null ? { kind: 'valid', value } : { kind: 'invalid', message };
}
