import jsep from 'jsep';
import { NumberTextError } from './NumberTextError';

// jsep gives * and / the precedence 10. "·" is an implied product: 1/2√3 means 1/(2√3).
jsep.addBinaryOp('·', 11);
jsep.addBinaryOp('^', 12, true);
jsep.addUnaryOp('√');
jsep.addLiteral('π', Math.PI);

/** Rewrites printed notation in jsep's grammar. */
const REWRITES: readonly [RegExp, string][] = [
  [/ /g, ''],
  [/^\*(?=10\^)/, ''],
  // 3×10^8 / 2×10^8 is a quotient of two numbers in standard form.
  [/(10\^[+-]?\d+)\/([\d.]+\*10\^[+-]?\d+)/g, '$1/($2)'],
  [/([\d.)π])(?=[√π(])/g, '$1·'],
  // A unary operator binds tightest in jsep, which would make -10^8 positive.
  [/(^|[(*/+-])-/g, '$1-1·'],
  // jsep reads a non-ASCII character that touches a digit as an identifier.
  [/√/g, '√ '],
];

const MISSING_OPERAND = /([-+*/^√(]|(^|\D)\.)$/;
const MALFORMED_MESSAGE = 'Check the order of the signs and brackets';

function divideNumbers(dividend: number, divisor: number): number {
  if (divisor === 0) {
    throw new NumberTextError('A number cannot be divided by zero');
  }
  return dividend / divisor;
}

function raiseToPower(base: number, exponent: number): number {
  if (base < 0 && !Number.isInteger(exponent)) {
    throw new NumberTextError('A negative number has no square root');
  }
  return exponent === 0.5 ? Math.sqrt(base) : base ** exponent;
}

const UNARY_OPERATIONS: Record<string, (operand: number) => number> = {
  '+': operand => operand,
  '-': operand => -operand,
  '√': operand => raiseToPower(operand, 0.5),
};

const BINARY_OPERATIONS: Record<string, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '·': (left, right) => left * right,
  '/': divideNumbers,
  '^': raiseToPower,
};

function evaluateKnownNode(node: jsep.CoreExpression): number | undefined {
  switch (node.type) {
    case 'Literal':
      return Number(node.value);
    case 'UnaryExpression':
      return UNARY_OPERATIONS[node.operator]?.(evaluateNode(node.argument));
    case 'BinaryExpression':
      return BINARY_OPERATIONS[node.operator]?.(evaluateNode(node.left), evaluateNode(node.right));
    default:
      return undefined;
  }
}

function evaluateNode(node: jsep.Expression): number {
  const value = evaluateKnownNode(node as jsep.CoreExpression);
  if (value === undefined) {
    throw new NumberTextError(MALFORMED_MESSAGE);
  }
  return value;
}

function parseExpression(expression: string): jsep.Expression {
  if (MISSING_OPERAND.test(expression)) {
    throw new NumberTextError('A number is missing at the end', { isIncomplete: true });
  }
  if (expression.split('(').length > expression.split(')').length) {
    throw new NumberTextError('Close the bracket', { isIncomplete: true });
  }
  const source = REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    expression,
  );
  try {
    return jsep(source);
  } catch {
    throw new NumberTextError(MALFORMED_MESSAGE);
  }
}

/** Evaluates ASCII decimals, + - * / ^ √ π and parentheses. The result may be non-finite. */
export function evaluateExpression(expression: string): number {
  return evaluateNode(parseExpression(expression));
}
