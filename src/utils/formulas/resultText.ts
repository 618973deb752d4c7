import type { Quantity } from '../../types/formula';
import type { Solution } from '../../types/solution';
import { formatResult } from './valueText';

/** Returns "48.59°", "30.00° or 77.10°" or "At infinity", or undefined when there is no value. */
export function formatQuantityResult(
  { id, unit }: Quantity,
  solution: Solution | null,
  formatValue: (value: number, unit: string) => string = formatResult,
): string | undefined {
  const values = [solution?.results[id], solution?.alternativeResults?.[id]];
  const texts = values.flatMap(value => (value === undefined ? [] : formatValue(value, unit)));
  return texts.length > 0 ? texts.join(' or ') : solution?.textResults?.[id];
}
