import type { InputChanges, InputValues, SimulationInputs } from '../../../types/simulation';
import type { SimulationControls } from '../../../types/simulationControls';
import type {
  SimulationConfig,
  SimulationDefinition,
  SummaryFormat,
} from '../../../types/simulationDefinition';
import { joinWithAnd } from '../../text/text';
import { createResult } from './createResult';
import { changeInputs, isControlActive, listSelectedOptions, pickAcceptedValues } from './inputs';
import {
  DEFAULT_INSTRUMENT_VALUES,
  POLARIZATION_CHOICE,
  WAVELENGTH_SLIDER,
} from './instrumentTools';
import { createExperimentCodec } from './setupCodec';
import { formatSliderValue } from './sliders';

/** Completes `config` with its defaults and with the controls of the shared instruments. */
export function defineSimulation<Values extends InputValues, MediumKey extends string, Model>(
  config: SimulationConfig<Values, MediumKey, Model>,
): SimulationDefinition<Values, MediumKey> {
  const { id, name, sliders = [], choices = [], tools = [], mediumControls = [] } = config;
  const controls: SimulationControls = {
    sliders: [...sliders, WAVELENGTH_SLIDER],
    choices: [...choices, POLARIZATION_CHOICE],
    tools,
    mediumControls,
  };
  const defaultInputs: SimulationInputs<Values, MediumKey> = {
    ...config.defaultInputs,
    values: { ...DEFAULT_INSTRUMENT_VALUES, ...config.defaultInputs.values },
  };

  function completeInputs(changes: InputChanges): SimulationInputs<Values, MediumKey> {
    const values = pickAcceptedValues({ ...defaultInputs.values, ...changes.values }, controls);
    return changeInputs(defaultInputs, { ...changes, values });
  }

  function summarizeInputs(inputs: SimulationInputs, format: SummaryFormat): string[] {
    const mediumNames = new Set(Object.values(inputs.media).map(format.formatMedium));
    const optionLabels = listSelectedOptions(choices, inputs.values);
    const valueTexts = sliders
      .filter(slider => slider.unit !== '' && slider.toolKey === undefined)
      .filter(slider => isControlActive(slider, inputs.values))
      .map(slider => formatSliderValue(slider, inputs, format.precision));
    return ['Lab', name, joinWithAnd([...mediumNames]), ...optionLabels, ...valueTexts].filter(
      part => part !== '',
    );
  }

  return {
    screenName: 'Lab',
    testIDPrefix: 'experiment',
    setupCodec: createExperimentCodec(id),
    summarizeInputs,
    ...config,
    ...controls,
    hasNotes: config.createNotes !== undefined,
    createSimulation: (changes = {}) => ({ id, inputs: completeInputs(changes) }),
    traceInputs: (inputs, precision) => createResult(config, completeInputs(inputs), precision),
  };
}
