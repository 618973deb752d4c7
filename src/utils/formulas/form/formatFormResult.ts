import type { FormValues } from '../../../types/calculator';
import type { Quantity } from '../../../types/formula';
import type { Solution } from '../../../types/solution';
import { convertUnit } from '../../text/units';
import { formatQuantityResult, formatResult } from '../valueText';
import { getResultUnits } from './typedUnits';

/** Returns the text of a result, and the same in a second unit. `form` is the one that was solved. */
export function formatFormResult(
  form: FormValues,
  quantity: Quantity,
  solution: Solution | null,
): { text?: string; conversion?: string } {
  function formatInUnit(targetUnit: string): string | undefined {
    return formatQuantityResult(quantity, solution, (value, unit) =>
      formatResult(convertUnit(value, unit, targetUnit) ?? value, targetUnit),
    );
  }

  const result = solution?.results[quantity.id];
  const [mainUnit, secondUnit] =
    result === undefined ? [quantity.unit] : getResultUnits(form, result, quantity.unit);
  return { text: formatInUnit(mainUnit), conversion: secondUnit && formatInUnit(secondUnit) };
}
