import { countSignificantDecimals, roundToSignificant } from '../../math/rounding';
import { findSignificantDigitCount, roundResult } from '../intermediateValues';
import { formatInputValue } from '../valueText';
import { readInputs, resetField, setFieldText, solveForm, type FormValues } from './formValues';

function isSameResult(first: number | undefined, second: number | undefined): boolean {
  return first !== undefined && second !== undefined && roundResult(first) === roundResult(second);
}

/** Returns `form` with `value`, rounded to `significantDigitCount` figures, in the field `variableId`. */
function enterRoundedValue(
  form: FormValues,
  variableId: string,
  value: number,
  significantDigitCount: number,
): FormValues {
  const nearestValue = roundToSignificant(value, significantDigitCount);
  const nearestForm = setFieldText(form, variableId, formatInputValue(nearestValue));
  if (solveForm(nearestForm)?.kind !== 'totalInternalReflection') {
    return nearestForm;
  }
  // Rounding went past a critical angle, so the value is rounded in the other direction.
  const step =
    Math.sign(value - nearestValue) * 10 ** -countSignificantDecimals(value, significantDigitCount);
  return setFieldText(form, variableId, formatInputValue(nearestValue + step));
}

/**
 * Changes "Solve for". The previous result becomes an input, with as many figures as the new
 * unknown needs to come out as the number that was in its field.
 */
export function changeUnknown(form: FormValues, solveFor: string): FormValues {
  const changedForm = { ...form, solveFor };
  const previousId = form.solveFor ?? solveFor;
  const previousSolution = solveForm(form);
  if (previousId === solveFor || previousSolution === null) {
    return changedForm;
  }
  const previousResult = previousSolution.results[previousId];
  if (previousResult === undefined) {
    // The field may still hold a result that was carried from other inputs.
    return resetField(changedForm, previousId);
  }

  const expectedValue = readInputs(form).values[solveFor];
  function keepsNumbers(candidate: FormValues): boolean {
    return isSameResult(solveForm(candidate)?.results[solveFor], expectedValue);
  }

  // What the user typed or picked earlier is restored while it is still right.
  const earlierValue = readInputs(changedForm).values[previousId];
  if (isSameResult(earlierValue, previousResult) && keepsNumbers(changedForm)) {
    return changedForm;
  }
  const significantDigitCount = findSignificantDigitCount(count => {
    const candidate = enterRoundedValue(changedForm, previousId, previousResult, count);
    return keepsNumbers(candidate);
  });
  const carriedForm = enterRoundedValue(
    changedForm,
    previousId,
    previousResult,
    significantDigitCount,
  );
  // No number of figures helps a result that its field rejects, such as an index below 1.
  return keepsNumbers(carriedForm)
    ? carriedForm
    : setFieldText(changedForm, previousId, formatInputValue(roundResult(previousResult)));
}
