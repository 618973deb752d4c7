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
  rule: NumberRule;
  formatValue(value: number): string;
  createChanges(value: number): InputChanges;
  /** The changes that restore the present state. An index alone would not restore a material. */
  undoChanges: InputChanges;
}

/** Returns the number that a slider sets: a value, or the index of a medium. */
export function getSliderValue(
  { key }: SliderControl,
  { values, media }: SimulationInputs,
): number {
  return media[key]?.refractiveIndex ?? Number(values[key]);
}

export function bindSlider(
  control: SliderControl,
  inputs: SimulationInputs,
  precision: number,
): SliderBinding {
  const { key, label, unit, range, decimalCount = precision } = control;
  const medium = inputs.media[key];
  if (medium !== undefined) {
    return {
      formatValue: formatIndex,
      rule: validateIndex,
      createChanges: refractiveIndex => ({ media: { [key]: createIndexMedium(refractiveIndex) } }),
      undoChanges: { media: { [key]: medium } },
    };
  }
  return {
    formatValue: value => formatDecimal(value, decimalCount, MAX_DECIMAL_COUNT) + unit,
    // "Angle of incidence" becomes "Angle", so that the message fits where the label is.
    rule: value => createRangeRule(label.replace(/ of .*/, ''), range, unit)(value),
    createChanges: value => ({ values: { [key]: value } }),
    undoChanges: { values: { [key]: getSliderValue(control, inputs) } },
  };
}

export function formatSliderValue(
  control: SliderControl,
  inputs: SimulationInputs,
  precision: number,
): string {
  return bindSlider(control, inputs, precision).formatValue(getSliderValue(control, inputs));
}

/** Returns the number that a slider's field shows for `value`: 48.607 for 48.6066. */
export function roundToShownDigits(value: number): number {
  return roundToDecimals(value, MAX_DECIMAL_COUNT);
}
