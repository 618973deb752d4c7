import { SPEED_UNIT } from './formatting';
import { evaluateExpression } from './numberText/evaluateExpression';
import { normalizeCharacters } from './numberText/normalizeCharacters';
import { normalizeSeparators } from './numberText/normalizeSeparators';
import { NumberTextError } from './numberText/NumberTextError';
import { convertUnit, findUnit, isUnitPrefix } from './units';

interface ValidNumber {
  kind: 'valid';
  /** In the field's unit. */
  value: number;
  /** The symbol of the unit that the text ends with. */
  typedUnit: string | null;
  /** Whether the text is `value` itself, without evaluation or conversion. */
  isPlain: boolean;
}

type ParsedNumber = ValidNumber | { kind: 'invalid'; message: string; isIncomplete: boolean };

export const MAX_NUMBER_TEXT_LENGTH = 100;

/** No value in one of these units reaches 1000. */
const SMALL_VALUE_UNITS = ['', '°', 'rad', SPEED_UNIT];
/** In a field of `SPEED_UNIT`, a bare number of at least this size is in m/s. */
const MIN_FULL_SPEED = 1e6;

/** The start of the text, up to its unit. A slash before a letter starts a unit: "/m". */
const EXPRESSION = /^(?:[\d.]e[+-]?\d|[\d .,+\-*^()√π]|\/(?! ?[a-z]))*/i;
const INCOMPLETE_EXPONENT = /^e[+-]?$/i;
const PLAIN_DECIMAL = /^[+-]?\d*[.,]?\d*$/;
const SEXAGESIMAL_ANGLE = /^([+-]?)(\d+) ?° ?([\d.,]+)(?: ?'(?: ?([\d.,]+) ?"?)?)?$/;

/** Rewrites degrees, minutes and seconds as a sum in degrees. */
function expandSexagesimalAngle(text: string): string {
  return text.replace(SEXAGESIMAL_ANGLE, (_, sign, degrees, minutes, seconds = '0') => {
    if (parseInt(minutes, 10) >= 60 || parseInt(seconds, 10) >= 60) {
      throw new NumberTextError('Minutes and seconds of an angle must be below 60');
    }
    return `${sign}(${degrees}+${minutes}/60+${seconds}/3600)°`;
  });
}

function createUnitError(typedUnit: string, fieldUnit: string): NumberTextError {
  if (INCOMPLETE_EXPONENT.test(typedUnit)) {
    return new NumberTextError('The power of ten is missing after “e”', { isIncomplete: true });
  }
  if (fieldUnit === '') {
    return new NumberTextError(`Enter a number without “${typedUnit}”`);
  }
  return new NumberTextError(`“${typedUnit}” cannot be converted to ${describeUnit(fieldUnit)}`, {
    isIncomplete: isUnitPrefix(typedUnit, fieldUnit),
  });
}

function describeUnit(unit: string): string {
  return unit.replace(/^°$/, 'degrees').replace(SPEED_UNIT, 'm/s');
}

/** Throws a `NumberTextError` for invalid `text`. */
function evaluateText(text: string, fieldUnit: string): ValidNumber {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) {
    throw new NumberTextError(`Use ${MAX_NUMBER_TEXT_LENGTH} characters or fewer`);
  }
  const normalizedText = expandSexagesimalAngle(normalizeCharacters(text));
  const expression = EXPRESSION.exec(normalizedText)?.[0].trim() ?? '';
  // Books print an angle such as π/6 without its unit.
  const isInRadians = fieldUnit === '°' && expression.includes('π');
  const typedUnit = normalizedText.slice(expression.length).trim() || (isInRadians ? 'rad' : '');
  if (expression === '') {
    throw new NumberTextError('Enter a number', { isIncomplete: /^s(qr?)?$/i.test(typedUnit) });
  }

  const unitSymbol = findUnit(typedUnit)?.symbol ?? fieldUnit;
  const canBeThousands = !SMALL_VALUE_UNITS.includes(unitSymbol);
  const typedValue = evaluateExpression(normalizeSeparators(expression, canBeThousands));
  const impliedUnit = fieldUnit === SPEED_UNIT && typedValue >= MIN_FULL_SPEED ? 'm/s' : fieldUnit;
  const value = convertUnit(typedValue, typedUnit || impliedUnit, fieldUnit);
  if (value === null) {
    throw createUnitError(typedUnit, fieldUnit);
  }
  if (!Number.isFinite(value)) {
    throw new NumberTextError('This number is too large');
  }
  return {
    kind: 'valid',
    // Adding 0 converts -0 to 0.
    value: value + 0,
    typedUnit: typedUnit === '' ? null : unitSymbol,
    isPlain: PLAIN_DECIMAL.test(expression) && Number(expression.replace(',', '.')) === value,
  };
}

/**
 * Parses a number as a book prints it: a decimal or an expression, then an optional unit, which is
 * converted to `fieldUnit`. A bare number has `fieldUnit`.
 */
export function parseNumber(text: string, fieldUnit = ''): ParsedNumber {
  try {
    return evaluateText(text, fieldUnit.trim());
  } catch (error) {
    if (error instanceof NumberTextError) {
      return { kind: 'invalid', message: error.message, isIncomplete: error.isIncomplete };
    }
    throw error;
  }
}

/** Returns the value of `parseNumber`, or null for invalid `text`. */
export function parseDecimal(text: string, fieldUnit = ''): number | null {
  const parsedNumber = parseNumber(text, fieldUnit);
  return parsedNumber.kind === 'valid' ? parsedNumber.value : null;
}
