import type { Variable } from '../../../types/formula';
import { validateNumberText, type NumberValidation } from '../../forms/numberRules';
import { formatInputValue } from '../valueText';

/** An ASCII, Arabic or full-width comma before exactly three final digits. */
const THOUSANDS_GROUP = /[,\u060C\uFF0C]\p{Nd}{3}\P{Nd}*$/u;

function describeAmbiguousComma(decimalValue: number): string {
  // A decimal pad may have no full stop, so the decimal is also offered with a comma.
  const decimalText = formatInputValue(decimalValue).replace('.', ',');
  const unambiguousText = THOUSANDS_GROUP.test(decimalText) ? `${decimalText}0` : decimalText;
  return `The comma could mean thousands or decimals. Type ${formatInputValue(decimalValue * 1000)} or ${unambiguousText}`;
}

/** `text` may end with the field's own unit. */
export function validateFieldText(
  text: string,
  { kind, unit, validate }: Variable,
): NumberValidation {
  const validation = validateNumberText(text, validate, unit);
  if (kind !== 'magnitude' || validation.kind === 'invalid') {
    return validation;
  }
  const { value } = validation;
  const isAmbiguous = THOUSANDS_GROUP.test(text) && value >= 1 && value < 1000;
  return isAmbiguous ? { kind: 'invalid', message: describeAmbiguousComma(value) } : validation;
}
