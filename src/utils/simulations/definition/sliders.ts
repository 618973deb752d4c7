import type { Medium } from '../../../types/material';
import type { InputChanges, SimulationInputs, SliderRange } from '../../../types/simulation';
import type { SliderControl } from '../../../types/simulationControls';
import { createRangeRule, validateIndex, type NumberRule } from '../../forms/numberRules';
import { createIndexMedium } from '../../materials/media';
import { roundToDecimals } from '../../math/rounding';
import { formatDecimal, formatIndex } from '../../text/formatting';

const MAX_DECIMAL_COUNT = 3;

export const INCIDENCE_RANGE: SliderRange = { min: 0, max: 89.9, step: 0.1 };

export const INCIDENCE_SLIDER: SliderControl<'incidenceDeg'> = {
  key: 'incidenceDeg',
  label: 'Angle of incidence',
  unit: '°',
  range: INCIDENCE_RANGE,
};

/** What a slider shows of the inputs, and how it changes them. */
interface SliderBinding {
  value: number;
  valueText: string;
  rule: NumberRule;
  createChanges(value: number): InputChanges;
  /** The changes that restore the present state. An index alone would not restore a material. */
  undoChanges: InputChanges;
}

/** Returns the number that a slider sets, or the medium whose index it sets. */
export function getSliderInput(
  { key }: SliderControl,
  { values, media }: SimulationInputs,
): number | Medium {
  return media[key] ?? Number(values[key]);
}

export function bindSlider(
  { key, label, unit, range, decimalCount }: SliderControl,
  input: number | Medium,
  precision: number,
): SliderBinding {
  if (typeof input !== 'number') {
    return {
      value: input.refractiveIndex,
      valueText: formatIndex(input.refractiveIndex),
      rule: validateIndex,
      createChanges: refractiveIndex => ({ media: { [key]: createIndexMedium(refractiveIndex) } }),
      undoChanges: { media: { [key]: input } },
    };
  }
  return {
    value: input,
    valueText: formatDecimal(input, decimalCount ?? precision, MAX_DECIMAL_COUNT) + unit,
    // "Angle of incidence" becomes "Angle", so that the message fits where the label is.
    rule: value => createRangeRule(label.replace(/ of .*/, ''), range, unit)(value),
    createChanges: value => ({ values: { [key]: value } }),
    undoChanges: { values: { [key]: input } },
  };
}

/** Returns the number that a slider's field shows for `value`: 48.607 for 48.6066. */
export function roundToShownDigits(value: number): number {
  return roundToDecimals(value, MAX_DECIMAL_COUNT);
}
