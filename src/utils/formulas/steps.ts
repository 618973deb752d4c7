import type { Step } from '../../types/formula';
import { formatSignificant, SIGNIFICANT_FIGURE_COUNT } from '../text/formatting';
import { formatInputValue, MAX_SIGNIFICANT_DIGIT_COUNT, splitExponent } from './valueText';

function formatPower(exponent: number): string {
  return exponent === 0 ? '' : ` × 10^{${exponent}}`;
}

function formatOperand(value: number): string {
  const { mantissa, exponent } = splitExponent(value, MAX_SIGNIFICANT_DIGIT_COUNT);
  return formatInputValue(mantissa) + formatPower(exponent);
}

/** A template tag for notation. Backslashes are literal, and numbers keep all their figures. */
export function formatTex(
  template: TemplateStringsArray,
  ...operands: (number | string)[]
): string {
  const texts = operands.map(operand =>
    typeof operand === 'number' ? formatOperand(operand) : operand,
  );
  return String.raw(template, ...texts);
}

/** Returns the notation of a highlighted result, to 4 significant figures. */
export function markResult(value: number, unit = ''): string {
  const { mantissa, exponent } = splitExponent(value, SIGNIFICANT_FIGURE_COUNT);
  const unitNotation = unit === '' || unit === '°' ? unit : formatTex` \text{${unit}}`;
  return formatTex`\result{${formatSignificant(mantissa)}${formatPower(exponent)}${unitNotation}}`;
}

/** Creates the three steps of most solutions. Each argument is notation. */
export function createSteps(formula: string, substitution: string, solution: string): Step[] {
  return [
    { label: 'Formula', notation: formula },
    { label: 'Substitute', notation: substitution },
    { label: 'Solve', notation: solution },
  ];
}

/** Returns the notation of an angle that follows an operator, in parentheses when negative. */
export function formatSignedAngle(angleDeg: number): string {
  return angleDeg < 0 ? formatTex`(${angleDeg}°)` : formatTex`${angleDeg}°`;
}
