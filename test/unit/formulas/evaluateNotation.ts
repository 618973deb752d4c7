// Evaluates the numeric steps of a solution. It shares no code with the solvers.

import { RADIANS_PER_DEGREE } from '../../support/angles';

const FUNCTIONS: Record<string, (argument: number) => number> = {
  '\\sin': angleDeg => Math.sin(angleDeg * RADIANS_PER_DEGREE),
  '\\cos': angleDeg => Math.cos(angleDeg * RADIANS_PER_DEGREE),
  '\\tan': angleDeg => Math.tan(angleDeg * RADIANS_PER_DEGREE),
  '\\sin^{-1}': sine => Math.asin(sine) / RADIANS_PER_DEGREE,
  '\\tan^{-1}': tangent => Math.atan(tangent) / RADIANS_PER_DEGREE,
  '\\sqrt': Math.sqrt,
  '\\result': value => value,
  '−': value => -value,
};

const SI_FACTORS: Record<string, number> = {
  km: 1e3,
  m: 1,
  cm: 1e-2,
  mm: 1e-3,
  nm: 1e-9,
  s: 1,
  ms: 1e-3,
  µs: 1e-6,
  ns: 1e-9,
  'm/s': 1,
  Hz: 1,
  THz: 1e12,
  D: 1,
};
const UNIT_POWERS: Record<string, number> = { '': 1, '²': 2, '⁻¹': -1 };
const CONSTANTS: Record<string, number> = { π: Math.PI, '∞': Infinity };

const QUANTITY = /([\d.]+)(?: × 10\^\{(-?\d+)\})?°?(?: \\text\{([^}²⁻]+)(²|⁻¹)?\})?/;
const TOKEN = new RegExp(`\\^2|${QUANTITY.source}|\\\\[a-z]+(?:\\^\\{-1\\})?|\\S`, 'g');

function evaluateOperand(tokens: string[]): number {
  const token = tokens.shift() ?? '';
  const applyFunction = FUNCTIONS[token];
  if (applyFunction !== undefined) {
    return applyFunction(evaluateFactor(tokens));
  }
  if (token === '\\frac') {
    return evaluateFactor(tokens) / evaluateFactor(tokens);
  }
  if (['(', '{', '|'].includes(token)) {
    const value = evaluateSum(tokens);
    tokens.shift();
    return token === '|' ? Math.abs(value) : value;
  }
  const [, mantissa, exponent = '0', unit = 'm', power = ''] = QUANTITY.exec(token) ?? [];
  const unitFactor = (SI_FACTORS[unit] ?? NaN) ** (UNIT_POWERS[power] ?? NaN);
  return CONSTANTS[token] ?? Number(`${mantissa}e${exponent}`) * unitFactor;
}

function evaluateFactor(tokens: string[]): number {
  const value = evaluateOperand(tokens);
  if (tokens[0] !== '^2') {
    return value;
  }
  tokens.shift();
  return value ** 2;
}

function evaluateProduct(tokens: string[]): number {
  let value = evaluateFactor(tokens);
  while (tokens[0] === '·' || tokens[0] === '/') {
    value =
      tokens.shift() === '·' ? value * evaluateFactor(tokens) : value / evaluateFactor(tokens);
  }
  return value;
}

function evaluateSum(tokens: string[]): number {
  let value = evaluateProduct(tokens);
  while (tokens[0] === '+' || tokens[0] === '−') {
    value += (tokens.shift() === '+' ? 1 : -1) * evaluateProduct(tokens);
  }
  return value;
}

export function isNumeric(expression: string): boolean {
  return (
    /\d/.test(expression) && !/\p{L}/u.test(expression.replace(/\\text\{.*?\}|\\[a-z]+|π/g, ''))
  );
}

/** Returns the value in SI units, with angles in degrees. */
export function evaluateNotation(expression: string): number {
  return evaluateSum(expression.match(TOKEN) ?? []);
}
