// The Calculator's quantities and results in words, for screen readers.
import type { ProblemSetting } from '../../types/calculator';
import type { Quantity } from '../../types/formula';
import type { Solution } from '../../types/solution';
import { speakNotation } from '../text/notation/speakNotation';
import { expandUnits, speakUnit } from '../text/speech';
import { getResultQuantities } from './quantities';
import { markResult } from './steps';
import { formatQuantityResult } from './valueText';

/** Returns "theta 1, incidence". */
export function speakQuantity({ symbol, name }: Quantity): string {
  return symbol === '' ? name : `${speakNotation(symbol)}, ${name}`;
}

/** Returns "theta 1, incidence, in degrees". */
export function speakVariable(variable: Quantity): string {
  const spokenUnit = speakUnit(variable.unit);
  return spokenUnit === ''
    ? speakQuantity(variable)
    : `${speakQuantity(variable)}, in ${spokenUnit}`;
}

function speakValue(value: number, unit: string): string {
  return speakNotation(markResult(value, unit));
}

/** Returns "theta 2, refraction: 48.59 degrees". */
export function speakResult(quantity: Quantity, solution: Solution | null): string {
  const spokenValue = formatQuantityResult(quantity, solution, speakValue) ?? 'no value';
  return `${speakQuantity(quantity)}: ${spokenValue}`;
}

/** Returns the results that have a value, followed by the notice. */
export function speakSolution(setting: ProblemSetting, solution: Solution): string {
  const { results, textResults = {}, notice } = solution;
  const sentences = getResultQuantities(setting)
    .filter(({ id }) => id in results || id in textResults)
    .map(quantity => speakResult(quantity, solution));
  if (notice !== undefined) {
    sentences.push(notice.title, notice.message);
  }
  return expandUnits(sentences.join('. '));
}
