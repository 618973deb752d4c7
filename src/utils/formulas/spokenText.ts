// The Calculator's quantities and results in words, for screen readers.
import type { Quantity, Solution } from '../../types/formula';
import { speakNotation } from '../text/notation/speakNotation';
import { expandUnits, speakUnit } from '../text/speech';
import { getResultQuantities, type ProblemSetting } from './solveFormula';
import { markResult } from './steps';

/** Returns "theta 1, incidence". */
export function speakQuantity({ symbol, name }: Quantity): string {
  return `${speakNotation(symbol)}, ${name}`;
}

/** Returns "theta 1, incidence, in degrees". */
export function speakVariable(variable: Quantity): string {
  const spokenUnit = speakUnit(variable.unit);
  return spokenUnit === ''
    ? speakQuantity(variable)
    : `${speakQuantity(variable)}, in ${spokenUnit}`;
}

/** Returns "theta 2, refraction: 48.59 degrees". */
export function speakResult(quantity: Quantity, value: number | undefined): string {
  const spokenValue =
    value === undefined ? 'no value' : speakNotation(markResult(value, quantity.unit));
  return `${speakQuantity(quantity)}: ${spokenValue}`;
}

/** Returns the results that have a value, followed by the notice. */
export function speakSolution(setting: ProblemSetting, { results, notice }: Solution): string {
  const sentences = getResultQuantities(setting)
    .filter(({ id }) => id in results)
    .map(quantity => speakResult(quantity, results[quantity.id]));
  if (notice !== undefined) {
    sentences.push(notice.title, notice.message);
  }
  return expandUnits(sentences.join('. '));
}
