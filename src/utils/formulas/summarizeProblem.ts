import type { CalculatorInputs } from '../../types/calculator';
import type { Quantity } from '../../types/formula';
import { convertToPlainSymbol } from '../text/notation/scriptGlyphs';
import { expandUnits, speakUnit } from '../text/speech';
import { joinWithAnd } from '../text/text';
import { getSelectedOption } from './choices';
import { FORMULAS } from './formulas';
import {
  getKnownVariables,
  getMissingVariables,
  getResultQuantities,
  solveFormula,
} from './solveFormula';
import { speakResult } from './spokenText';
import { appendUnit, formatInputValue, formatResult } from './valueText';

interface ProblemSummary {
  /** The notation of the main result's symbol, or null when that result has no value. */
  symbol: string | null;
  /** "= 48.59°", or why there is no value. */
  outcome: string;
  knownValues: string;
  spokenSummary: string;
}

/** Returns the symbol where plain text can show it, otherwise the name: "θ₁", "real depth". */
function getPlainLabel({ symbol, name }: Quantity): string {
  return convertToPlainSymbol(symbol) ?? name;
}

/** Lists the formula, the known values, and the choices that are neither a unit nor a default. */
function listKnownValues(inputs: CalculatorInputs, formatUnit: (unit: string) => string): string[] {
  const { name, choices = [] } = FORMULAS[inputs.formulaId];
  const variables = getKnownVariables(inputs);
  const valueTexts = variables.flatMap(variable => {
    const value = inputs.values[variable.id];
    return value === undefined
      ? []
      : `${getPlainLabel(variable)} ${appendUnit(formatInputValue(value), formatUnit(variable.unit))}`;
  });
  const choiceTexts = choices.flatMap(choice => {
    const option = getSelectedOption(choice, inputs.choices);
    const isUnit = variables.some(({ unit }) => unit === option.id);
    return isUnit || option === choice.defaultOption ? [] : option.summary;
  });
  return [name, ...valueTexts, ...choiceTexts];
}

/** Returns the texts of a row of the history. */
export function summarizeProblem(inputs: CalculatorInputs): ProblemSummary {
  const solution = solveFormula(inputs);
  const [quantity] = getResultQuantities(inputs);
  const value = quantity && solution?.results[quantity.id];
  const knownValues = listKnownValues(inputs, unit => unit).join(' · ');
  const spokenKnownValues = expandUnits(listKnownValues(inputs, speakUnit).join(', '));
  if (quantity === undefined || value === undefined) {
    const outcome = solution?.notice?.title ?? 'No result';
    return {
      symbol: null,
      outcome,
      knownValues,
      spokenSummary: `${outcome}. ${spokenKnownValues}`,
    };
  }
  return {
    symbol: quantity.symbol,
    outcome: `= ${formatResult(value, quantity.unit)}`,
    knownValues,
    spokenSummary: `${speakResult(quantity, value)}. ${spokenKnownValues}`,
  };
}

/** Says what to do next while `inputs` lacks a value. */
export function describeMissingValues(inputs: CalculatorInputs): string {
  const missingVariables = getMissingVariables(inputs);
  return `Enter ${joinWithAnd(missingVariables.map(getPlainLabel))} to see the working.`;
}
