import { NumberTextError } from './NumberTextError';

const NUMERALS = /[\d.,]+(?: [\d.,]+)*/g;
const POWER_OF_TEN = /^( ?\* ?10 ?\^|e)/i;

/** "1,500": a decimal comma and a thousands separator are both plausible. */
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
/** "225,000": as a decimal it would have three redundant zeros. */
const ROUND_THOUSANDS = /^\d{2,3},000$/;
/** "1.5", "1,5", and the SI grouping of "1 500" and "1.000 293". */
const DECIMAL = /^(\d*|[1-9]\d{0,2}( \d{3})+)([.,](\d*|(\d{3} )+\d{1,3}))?$/;
/** "197,000,000", "1,500.5", and the Indian grouping of "3,00,000". */
const COMMA_GROUPS = /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;
/** "197.000.000" and "1.500,5". */
const POINT_GROUPS = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const INCOMPLETE_GROUPS = /^[1-9]\d{0,2}([.,])(\d{3}\1)+\d{0,2}$/;

function resolveAmbiguousComma(numeral: string): string {
  const integerText = numeral.replace(',', '');
  if (ROUND_THOUSANDS.test(numeral)) {
    return integerText;
  }
  // A decimal pad may have no full stop, so the decimal is offered with a comma.
  const decimalText = numeral.endsWith('0') ? numeral.replace(/,?0+$/, '') : `${numeral}0`;
  throw new NumberTextError(
    `The comma could mean thousands or decimals. Type ${integerText} or ${decimalText}`,
  );
}

function normalizeNumeral(numeral: string, canBeThousands: boolean): string {
  if (canBeThousands && AMBIGUOUS_COMMA.test(numeral)) {
    return resolveAmbiguousComma(numeral);
  }
  if (DECIMAL.test(numeral)) {
    return numeral.replace(/ /g, '').replace(',', '.');
  }
  if (COMMA_GROUPS.test(numeral)) {
    return numeral.replace(/,/g, '');
  }
  if (POINT_GROUPS.test(numeral)) {
    return numeral.replace(/\./g, '').replace(',', '.');
  }
  throw new NumberTextError(
    numeral.includes(' ') ? 'Remove the space between the digits' : 'Use only one decimal point',
    { isIncomplete: INCOMPLETE_GROUPS.test(numeral) },
  );
}

/**
 * Rewrites each numeral of `expression` with a decimal point and no group separators.
 * `canBeThousands` is false for a quantity that never reaches 1000, where "1,333" is a decimal.
 */
export function normalizeSeparators(expression: string, canBeThousands: boolean): string {
  return expression.replace(NUMERALS, (numeral: string, startIndex: number) => {
    const isMantissa = POWER_OF_TEN.test(expression.slice(startIndex + numeral.length));
    return normalizeNumeral(numeral, canBeThousands && !isMantissa);
  });
}
