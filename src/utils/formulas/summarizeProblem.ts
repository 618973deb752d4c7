import type { CalculatorInputs } from '../../types/calculator';
import { getMediumLabel } from '../materials/media';
import { expandUnits, speakUnit } from '../text/speech';
import { isolateText, joinWithAnd } from '../text/text';
import { getSelectedOption, QUANTITY_CHOICE_ID } from './choices';
import { getFormula } from './formulas';
import {
  getKnownVariables,
  getMissingVariables,
  getPlainLabel,
  getResultQuantities,
} from './quantities';
import { solveFormula } from './solveFormula';
import { speakResult } from './spokenText';
import { formatKnownValue, formatQuantityResult } from './valueText';

const SPACE_BEFORE_UNIT = /(\d) (?=\p{L})/gu;

interface ProblemSummary {
  /** The notation of the main result's symbol, or null when that result has no value. */
  symbol: string | null;
  /** "= 48.59°", or why there is no value. */
  outcome: string;
  /** The title of the solution's warning. */
  warning?: string;
  knownValues: string;
  spokenSummary: string;
}

function listKnownValues(inputs: CalculatorInputs, formatUnit: (unit: string) => string): string[] {
  return getKnownVariables(inputs).flatMap(variable => {
    const value = inputs.values[variable.id];
    if (value === undefined) {
      return [];
    }
    const text = `${getPlainLabel(variable)} ${formatKnownValue(value, formatUnit(variable.unit))}`;
    const medium = inputs.media?.[variable.id];
    return medium === undefined ? text : `${text} (${isolateText(getMediumLabel(medium))})`;
  });
}

/** Leaves out the choices that the known values already show, and most defaults. */
function listChoices(inputs: CalculatorInputs): string[] {
  const units = getKnownVariables(inputs).map(({ unit }) => unit);
  return (getFormula(inputs.formulaId).choices ?? []).flatMap(choice => {
    const option = getSelectedOption(choice, inputs.choices);
    const isEvident = choice.id === QUANTITY_CHOICE_ID || units.includes(option.id);
    const isListed = choice.isAlwaysShown || (!isEvident && option !== choice.defaultOption);
    return isListed ? option.summary : [];
  });
}

/** Returns the texts of a row of the history. */
export function summarizeProblem(inputs: CalculatorInputs): ProblemSummary {
  function listTexts(formatUnit: (unit: string) => string): string[] {
    const { name } = getFormula(inputs.formulaId);
    return [name, ...listKnownValues(inputs, formatUnit), ...listChoices(inputs)];
  }

  const solution = solveFormula(inputs);
  const [quantity] = getResultQuantities(inputs);
  const result = quantity && formatQuantityResult(quantity, solution);
  const knownValues = listTexts(unit => unit)
    .join(' · ')
    .replace(SPACE_BEFORE_UNIT, '$1\u00A0');
  const spokenValues = expandUnits(listTexts(speakUnit).join(', '));
  if (quantity === undefined || solution === null || result === undefined) {
    const outcome = solution?.notice?.title ?? 'No result';
    return { symbol: null, outcome, knownValues, spokenSummary: `${outcome}. ${spokenValues}` };
  }
  const warning = solution.notice?.tone === 'warning' ? solution.notice.title : undefined;
  return {
    symbol: quantity.symbol,
    outcome: quantity.id in solution.results ? `= ${result}` : `is ${result.toLowerCase()}`,
    warning,
    knownValues,
    spokenSummary: [speakResult(quantity, solution), warning ?? [], spokenValues].flat().join('. '),
  };
}

/** Says what to do next while `inputs` lacks a value. */
export function describeMissingValues(inputs: CalculatorInputs): string {
  const missingVariables = getMissingVariables(inputs);
  return `Enter ${joinWithAnd(missingVariables.map(getPlainLabel))} to see the working.`;
}
