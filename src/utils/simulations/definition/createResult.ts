import type { InputValue, InputValues, SimulationInputs } from '../../../types/simulation';
import type { SliderControl } from '../../../types/simulationControls';
import type { SimulationConfig } from '../../../types/simulationDefinition';
import type { SimulationResult } from '../../../types/simulationResult';
import { applyInstruments } from '../../instruments/applyInstruments';
import { findProtractorIndex, PROTRACTOR_HANDLE_ID } from '../../instruments/protractor';
import { snapDraggedValue } from '../../math/detents';
import { maskReadouts } from './answers';
import { applyWavelength, mapValues } from './inputs';
import { createPauseAction } from './instrumentTools';
import { createIndexReadout } from './readouts';

function snapToSliders(
  values: Partial<Record<string, InputValue | null>>,
  sliders: readonly SliderControl[],
): Partial<InputValues> {
  return mapValues(values, (value, key) => {
    const slider = sliders.find(control => control.key === key);
    return slider && typeof value === 'number'
      ? snapDraggedValue(value, slider)
      : (value ?? undefined);
  });
}

/** Traces `inputs` once. Every view reads this result, so all of them hide the same answers. */
export function createResult<Values extends InputValues, MediumKey extends string, Model>(
  config: SimulationConfig<Values, MediumKey, Model>,
  inputs: SimulationInputs<Values, MediumKey>,
  precision: number,
): SimulationResult {
  const { sliders = [], mediumControls = [] } = config;
  const tracedInputs = applyWavelength(inputs);
  const model = config.traceModel(tracedInputs);
  const showsAnswers = inputs.values.answerMode === 'all';
  const ownReadouts = config.formatReadouts(model, precision);
  const indexReadouts = mediumControls
    .filter(({ key }) => !ownReadouts.some(readout => readout.mediumKey === key))
    .filter(({ key }) => !sliders.some(slider => slider.key === key))
    .map(control => createIndexReadout(control, tracedInputs.media[control.key]));
  const readouts = [...indexReadouts, ...ownReadouts];
  const notes = config.createNotes?.(model, precision) ?? [];

  return {
    inputs,
    readouts: showsAnswers ? readouts : maskReadouts(readouts),
    notes: notes.filter(note => showsAnswers || note.isGiven),
    charts: showsAnswers ? (config.createCharts?.(model, precision) ?? []) : [],
    tables: showsAnswers ? (config.createTables?.(model, precision) ?? []) : [],
    tracedMedia: tracedInputs.media,

    listActions() {
      const actions = config.createActions?.(inputs) ?? [];
      if (inputs.values.showWaves) {
        actions.unshift(createPauseAction(inputs.values.areWavesPaused));
      }
      return actions.filter(action => showsAnswers || !('calculatorInputs' in action));
    },

    describeScene() {
      return showsAnswers
        ? config.describeOutcome(model)
        : `${config.describeQuestion(model)}. The answers are hidden.`;
    },

    buildScene(viewport, hasHandle) {
      const scene = config.buildScene(model, { viewport, precision, hasHandle });
      return applyInstruments(scene, tracedInputs.values, viewport);
    },

    dragHandle(handleId, point, viewport) {
      if (handleId.startsWith(PROTRACTOR_HANDLE_ID)) {
        const scene = config.buildScene(model, { viewport, precision, hasHandle: true });
        return { values: { protractorIndex: findProtractorIndex(scene, point, viewport) } };
      }
      const values = config.handles?.[handleId]?.(point, viewport, model);
      const isComplete = values !== undefined && !Object.values(values).includes(null);
      return isComplete ? { values: snapToSliders(values, sliders) } : null;
    },
  };
}
