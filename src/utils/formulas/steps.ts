import type { SolverContext, Step } from '../../types/formula';
import { formatSignificant, RESULT_DIGIT_COUNT, splitExponent } from '../text/formatting';
import { INFINITY_SIGN } from './infinity';
import { roundResult } from './intermediateValues';
import { formatPlainValue, MAX_SIGNIFICANT_DIGIT_COUNT } from './valueText';

/** A command, `\text` with its argument, or a letter with its prime or subscript. */
const SYMBOL = /\\text\{[^}]*\}|\\[a-z]+|[A-Za-zα-ω]′?(?:_(?:\{[^}]*\}|\w+))?/g;

function formatPower(exponent: number): string {
  return exponent === 0 ? '' : ` × 10^{${exponent}}`;
}

function formatOperand(value: number): string {
  const { mantissa, exponent } = splitExponent(value, MAX_SIGNIFICANT_DIGIT_COUNT);
  return formatPlainValue(mantissa) + formatPower(exponent);
}

/** A template tag for notation. Backslashes are literal, and numbers keep all their digits. */
export function formatTex(
  template: TemplateStringsArray,
  ...operands: (number | string)[]
): string {
  const texts = operands.map(operand =>
    typeof operand === 'number' ? formatOperand(operand) : operand,
  );
  return String.raw(template, ...texts);
}

function formatUnit(unit: string): string {
  return unit === '' || unit === '°' ? unit : formatTex` \text{${unit}}`;
}

/** Returns the notation of `value`, with all its digits, and of `unit`. */
export function formatQuantity(value: number, unit: string): string {
  return value === Infinity ? INFINITY_SIGN : formatOperand(value) + formatUnit(unit);
}

/** Returns the notation of a value that follows an operator, in parentheses when negative. */
export function formatTerm(value: number, unit: string): string {
  return value < 0 ? `(${formatQuantity(value, unit)})` : formatQuantity(value, unit);
}

/** Replaces each symbol of `notation` whose value is known: `n_2 / n_1` becomes `1.5 / 1.333`. */
export function substituteValues(notation: string, { terms }: SolverContext): string {
  return notation.replace(SYMBOL, (symbol: string, index: number) => {
    const term = terms[symbol] ?? symbol;
    // An exponent also applies to the unit or the power of ten that follows a space.
    return notation[index + symbol.length] === '^' && term.includes(' ') ? `(${term})` : term;
  });
}

/** Returns `context` with the value of an intermediate result, for `substituteValues`. */
export function addTerm(
  context: SolverContext,
  symbol: string,
  value: number,
  unit = '',
): SolverContext {
  return { ...context, terms: { ...context.terms, [symbol]: formatTerm(value, unit) } };
}

/** Returns `expression` in symbols and then in numbers. */
export function expandExpression(expression: string, context: SolverContext): string {
  return `${expression} = ${substituteValues(expression, context)}`;
}

/** Returns the notation of a highlighted result, to 4 significant digits. */
export function markResult(value: number, unit = ''): string {
  const { mantissa, exponent } = splitExponent(value, RESULT_DIGIT_COUNT);
  return formatTex`\result{${formatSignificant(mantissa)}${formatPower(exponent)}${formatUnit(unit)}}`;
}

/** Like `markResult`, preceded by any further digits of `roundedValue` that a later step uses. */
export function markIntermediateResult(roundedValue: number, unit = ''): string {
  return roundResult(roundedValue) === roundedValue
    ? markResult(roundedValue, unit)
    : `${formatQuantity(roundedValue, unit)} ≈ ${markResult(roundedValue, unit)}`;
}

/** Creates a step that equates `notations`. */
export function createStep(label: string, ...notations: string[]): Step {
  return { label, notation: notations.join(' = ') };
}

/** Creates the three steps of most solutions. Each argument is notation. */
export function createSteps(formula: string, substitution: string, solution: string): Step[] {
  return [
    createStep('Formula', formula),
    createStep('Substitute', substitution),
    createStep('Solve', solution),
  ];
}
