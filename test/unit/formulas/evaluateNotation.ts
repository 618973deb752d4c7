// A pocket calculator for the numeric steps of a solution. It shares no code with the solvers.

const DEGREE = Math.PI / 180;

const FUNCTIONS: Record<string, (argument: number) => number> = {
  '\\sin': angleDeg => Math.sin(angleDeg * DEGREE),
  '\\cos': angleDeg => Math.cos(angleDeg * DEGREE),
  '\\tan': angleDeg => Math.tan(angleDeg * DEGREE),
  '\\sin^{-1}': sine => Math.asin(sine) / DEGREE,
  '\\tan^{-1}': tangent => Math.atan(tangent) / DEGREE,
  '\\sqrt': Math.sqrt,
  '\\result': value => value,
  '−': value => -value,
};

const SI_FACTORS: Record<string, number> = {
  m: 1,
  cm: 1e-2,
  nm: 1e-9,
  s: 1,
  ns: 1e-9,
  'm/s': 1,
  THz: 1e12,
};

const QUANTITY = /([\d.]+)(?: × 10\^\{(-?\d+)\})?(\^2)?°?(?: \\text\{([^}]+)\})?/;
const TOKEN = new RegExp(`${QUANTITY.source}|\\\\[a-z]+(?:\\^\\{-1\\})?|\\S`, 'g');

function evaluateFactor(tokens: string[]): number {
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
  const [, mantissa, exponent = '0', square, unit = 'm'] = QUANTITY.exec(token) ?? [];
  return Number(`${mantissa}e${exponent}`) ** (square ? 2 : 1) * (SI_FACTORS[unit] ?? NaN);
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
  return /\d/.test(expression) && !/\p{L}/u.test(expression.replace(/\\text\{.*?\}|\\[a-z]+/g, ''));
}

/** Returns the value in SI units, with angles in degrees. */
export function evaluateNotation(expression: string): number {
  return evaluateSum(expression.match(TOKEN) ?? []);
}
