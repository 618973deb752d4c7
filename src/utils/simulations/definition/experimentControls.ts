import type { ExperimentControls, SliderControl } from '../../../types/experiment';
import type { ExperimentInputs, NumberRange } from '../../../types/simulation';
import { createRangeRule, type NumberRule } from '../../forms/numberRules';
import { formatDecimal } from '../../text/formatting';
import { clampValue } from '../../math/rounding';

type Values = ExperimentInputs['values'];

const MAX_DECIMAL_COUNT = 3;

/** A length only scales a trace, so the Calculator may give one beyond its slider's range. */
export const LENGTH_LIMITS: NumberRange = { min: 0, max: Infinity };

export function formatControlValue(
  control: SliderControl,
  value: number,
  precision: number,
): string {
  return formatDecimal(value, control.decimalCount ?? precision, MAX_DECIMAL_COUNT) + control.unit;
}

export function createControlRule({ label, range, unit }: SliderControl): NumberRule {
  return createRangeRule(unit === '°' ? 'Angle' : label, range, unit);
}

/** Returns the entries of `values` that have a control, each limited to what that control accepts. */
export function pickAcceptedValues(
  values: Values,
  { sliders, choice }: ExperimentControls,
): Values {
  const acceptedValues: Values = {};
  for (const { key, range, limits = range } of sliders) {
    const value = values[key];
    if (value !== undefined && Number.isFinite(value)) {
      acceptedValues[key] = clampValue(value, limits.min, limits.max);
    }
  }
  const option = choice?.options.find(({ value }) => value === values[choice.key]);
  if (choice !== undefined && option !== undefined) {
    acceptedValues[choice.key] = option.value;
  }
  return acceptedValues;
}
