import type { FormValues, ProblemSetting } from '../../../types/calculator';
import type { QuantityValues } from '../../../types/solution';
import { countSignificantDecimals, roundToSignificant } from '../../math/rounding';
import { appendUnit } from '../../text/formatting';
import { acceptsInfinity, INFINITY_SIGN } from '../infinity';
import { findShortestCandidate, isSameResult } from '../intermediateValues';
import { getKnownVariables, getSolvableVariables, getVariables } from '../quantities';
import { solveFormula } from '../solveFormula';
import { formatInputValue } from '../valueText';
import { createEmptyForm, filterFields, removeHiddenFields } from './formValues';
import { hasFieldText, readInputs, solveForm } from './readForm';
import { readUnitChoices } from './typedUnits';

/** Counts the solvable variables whose value in `values` follows from the other values. */
function countReproducedValues(setting: ProblemSetting, values: QuantityValues): number {
  return getSolvableVariables(setting).filter(({ id }) => {
    const solution = solveFormula({ ...setting, solveFor: id, values });
    const results = [solution?.results[id], solution?.alternativeResults?.[id]];
    return results.some(result => isSameResult(result, values[id]));
  }).length;
}

/** Rounds `result` to the fewest digits with which every other unknown keeps its value. */
function roundForField(
  variableId: string,
  result: number,
  setting: ProblemSetting,
  values: QuantityValues,
): number {
  const expectedCount = countReproducedValues(setting, values);
  function isSufficient(value: number): boolean {
    return (
      isSameResult(value, result) &&
      countReproducedValues(setting, { ...values, [variableId]: value }) >= expectedCount
    );
  }
  // The nearest rounding can lie beyond a critical angle, so the other direction is also tried.
  function findRounding(significantDigitCount: number): number | undefined {
    const nearestValue = roundToSignificant(result, significantDigitCount);
    const step = 10 ** -countSignificantDecimals(result, significantDigitCount);
    return [nearestValue, nearestValue + Math.sign(result - nearestValue) * step].find(
      isSufficient,
    );
  }
  return findShortestCandidate(findRounding, value => value !== undefined) ?? result;
}

/**
 * Fills the fields that `changedForm` shows and `form` did not. Each gets the text that it had
 * before it was hidden, or else its result, or else its default.
 */
function fillRevealedFields(form: FormValues, changedForm: FormValues): FormValues {
  const { results = {}, textResults = {} } = solveForm(form) ?? {};
  const values = { ...results, ...readInputs(form).values };
  const texts = { ...createEmptyForm(changedForm).texts, ...changedForm.texts };
  const setting = { ...changedForm, choices: { ...changedForm.choices, ...readUnitChoices(form) } };
  const fieldUnits = getKnownVariables(changedForm).map(({ unit }) => unit);
  const emptyVariables = getKnownVariables(setting).filter(({ id }) => !changedForm.texts[id]);
  for (const variable of emptyVariables) {
    const { id, unit } = variable;
    const result = results[id];
    if (result !== undefined) {
      const text = formatInputValue(roundForField(id, result, setting, values));
      texts[id] = fieldUnits.includes(unit) ? text : appendUnit(text, unit);
    } else if (acceptsInfinity(variable) && id in textResults) {
      texts[id] = INFINITY_SIGN;
    }
  }
  return { ...changedForm, texts };
}

export function changeUnknown(form: FormValues, solveFor: string): FormValues {
  return fillRevealedFields(form, { ...form, solveFor });
}

function joinVariableIds(setting: ProblemSetting): string {
  return getVariables(setting)
    .map(({ id }) => id)
    .join();
}

/** The typed numbers stay as they are, so another unit or convention changes their meaning. */
export function changeChoice(form: FormValues, choiceId: string, optionId: string): FormValues {
  const changedForm = { ...form, choices: { ...form.choices, [choiceId]: optionId } };
  if (joinVariableIds(changedForm) === joinVariableIds(form)) {
    return removeHiddenFields(changedForm);
  }
  const solvableIds = getSolvableVariables(changedForm).map(({ id }) => id);
  const emptyIds = solvableIds.filter(id => !hasFieldText(form, id));
  const solveFor =
    solvableIds.find(id => id === form.solveFor) ?? emptyIds.at(-1) ?? solvableIds.at(-1) ?? null;
  const knownFields = filterFields(changedForm, id => id !== form.solveFor);
  return fillRevealedFields(form, { ...knownFields, solveFor });
}
