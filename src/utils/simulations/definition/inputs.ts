import type { Medium } from '../../../types/material';
import type {
  InputChanges,
  InputValues,
  Simulation,
  SimulationInputs,
} from '../../../types/simulation';
import type {
  ChoiceControl,
  SimulationControls,
  ValueControl,
} from '../../../types/simulationControls';
import { computeShownIndex, isInfrared } from '../../materials/media';
import { mapValues } from '../../math/collections';
import { clampValue } from '../../math/rounding';
import { REFERENCE_WAVELENGTH_NM } from '../../optics/dispersion';
import { ANSWER_MODE_CHOICE } from './answers';
import { PROTRACTOR_POSITION, WAVES_PAUSE } from './instrumentTools';

/** Returns `record` with the entries of `changes` whose keys it has. */
function changeRecord<Value, Entries extends Record<string, Value>>(
  record: Entries,
  changes: Partial<Record<string, Value>> = {},
): Entries {
  return { ...record, ...mapValues<Value, Value>(record, (value, key) => changes[key] ?? value) };
}

export function changeInputs<Inputs extends SimulationInputs>(
  inputs: Inputs,
  changes: InputChanges,
): Inputs {
  return {
    ...inputs,
    ...changes,
    values: changeRecord(inputs.values, changes.values),
    media: changeRecord(inputs.media, changes.media),
  };
}

export function changeSimulation({ id, inputs }: Simulation, changes: InputChanges): Simulation {
  return { id, inputs: changeInputs(inputs, changes) };
}

export function isControlActive(
  { toolKey, choice }: ValueControl,
  values: Partial<InputValues>,
): boolean {
  return (
    (toolKey === undefined || values[toolKey] === true) &&
    (choice === undefined || choice.values.some(value => value === values[choice.key]))
  );
}

/** Returns the entries of `values` that have an active control, limited to what it accepts. */
export function pickAcceptedValues(
  values: Partial<InputValues>,
  { tools, sliders, choices }: SimulationControls,
): InputValues {
  const acceptedValues: InputValues = {};
  for (const tool of [...tools, WAVES_PAUSE]) {
    const value = values[tool.key];
    if (isControlActive(tool, acceptedValues) && typeof value === 'boolean') {
      acceptedValues[tool.key] = value;
    }
  }
  for (const choice of [...choices, ANSWER_MODE_CHOICE]) {
    const option = choice.options.find(({ value }) => value === values[choice.key]);
    if (isControlActive(choice, acceptedValues) && option !== undefined) {
      acceptedValues[choice.key] = option.value;
    }
  }
  for (const slider of [...sliders, PROTRACTOR_POSITION]) {
    const value = values[slider.key];
    const { min, max } = slider.limits ?? slider.range;
    if (isControlActive(slider, acceptedValues) && typeof value === 'number' && !isNaN(value)) {
      acceptedValues[slider.key] = clampValue(value, min, max);
    }
  }
  return acceptedValues;
}

/** Returns the label of the selected option of each of `choices` that is active. */
export function listSelectedOptions(
  choices: readonly ChoiceControl[],
  values: InputValues,
): string[] {
  return choices
    .filter(choice => isControlActive(choice, values))
    .flatMap(({ key, options }) => options.find(({ value }) => value === values[key])?.label ?? []);
}

/** A visible wavelength does not apply when an index is for infrared light. */
export function hasInfraredMedium(media: Record<string, Medium>): boolean {
  return Object.values(media).some(isInfrared);
}

/** Gives each medium its index at the selected wavelength. */
export function applyWavelength<Inputs extends SimulationInputs>(inputs: Inputs): Inputs {
  const { wavelengthNm } = inputs.values;
  if (wavelengthNm === REFERENCE_WAVELENGTH_NM) {
    return inputs;
  }
  if (hasInfraredMedium(inputs.media)) {
    return changeInputs(inputs, { values: { wavelengthNm: REFERENCE_WAVELENGTH_NM } });
  }
  const media = mapValues(inputs.media, medium => ({
    ...medium,
    refractiveIndex: computeShownIndex(medium, wavelengthNm),
  }));
  return changeInputs(inputs, { media });
}
