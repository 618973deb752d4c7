import type { InputValue, InputValues, SimulationInputs } from '../../../types/simulation';
import type { SliderControl } from '../../../types/simulationControls';
import type { SimulationConfig } from '../../../types/simulationDefinition';
import type { SimulationResult } from '../../../types/simulationResult';
import type { Viewport } from '../../../types/geometry';
import type { Scene } from '../../../types/scene';
import { applyInstruments } from '../../instruments/applyInstruments';
import {
  findProtractorIndex,
  listProtractorPositions,
  PROTRACTOR_HANDLE_ID,
} from '../../instruments/protractor';
import { mapValues } from '../../math/collections';
import { snapDraggedValue } from '../../math/detents';
import { filterAnswers } from '../../scene/answers';
import { createViewport } from '../../scene/viewport';
import { HIDDEN_CHARTS_NOTE, maskReadouts } from './answers';
import { applyWavelength } from './inputs';
import { createNextSurfaceAction, createPauseAction } from './instrumentTools';

/** A scene scales with its canvas, so any size gives the number of hits that are in view. */
const NOMINAL_VIEWPORT = createViewport({ width: 360, height: 320 }, 'standard');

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

function listEnabledFactories<Factory>(
  factoriesByToolKey: Record<string, Factory> = {},
  values: InputValues,
): Factory[] {
  return Object.entries(factoriesByToolKey).flatMap(([key, factory]) =>
    values[key] ? [factory] : [],
  );
}

/** Traces `inputs` once. Every view reads this result, so all of them hide the same answers. */
export function createResult<Values extends InputValues, MediumKey extends string, Model>(
  config: SimulationConfig<Values, MediumKey, Model>,
  inputs: SimulationInputs<Values, MediumKey>,
  precision: number,
): SimulationResult {
  const { sliders = [] } = config;
  const tracedInputs = applyWavelength(inputs);
  const model = config.traceModel(tracedInputs);
  const showsAnswers = inputs.values.answerMode === 'all';
  const readouts = config.formatReadouts(model, precision);
  const notes = (config.createNotes?.(model, precision) ?? []).filter(
    note => showsAnswers || note.isGiven,
  );
  const chartFactories = listEnabledFactories(config.charts, inputs.values);
  const tableFactories = listEnabledFactories(config.tables, inputs.values);
  const hidesCharts = !showsAnswers && chartFactories.length + tableFactories.length > 0;

  function buildScene(viewport: Viewport, hasHandle: boolean): Scene {
    const scene = config.buildScene(model, { viewport, precision, hasHandle });
    return applyInstruments(scene, tracedInputs.values, viewport);
  }

  /** Only a hit that is in view is a position, and the scene decides what is in view. */
  function countProtractorPositions(): number {
    const viewport = NOMINAL_VIEWPORT;
    const scene = config.buildScene(model, { viewport, precision, hasHandle: true });
    return listProtractorPositions(filterAnswers(scene, inputs.values.answerMode), viewport).length;
  }

  return {
    inputs,
    readouts: showsAnswers ? readouts : maskReadouts(readouts),
    notes: hidesCharts ? [HIDDEN_CHARTS_NOTE, ...notes] : notes,
    charts: showsAnswers ? chartFactories.map(createChart => createChart(model, precision)) : [],
    tables: showsAnswers ? tableFactories.map(createTable => createTable(model, precision)) : [],
    tracedMedia: tracedInputs.media,
    buildScene,

    listInstrumentActions() {
      const { showWaves, areWavesPaused, showProtractor, protractorIndex } = inputs.values;
      const positionCount = showProtractor ? countProtractorPositions() : 0;
      return [
        ...(positionCount > 1 ? [createNextSurfaceAction(protractorIndex, positionCount)] : []),
        ...(showWaves ? [createPauseAction(areWavesPaused)] : []),
      ];
    },

    listActions() {
      const actions = config.createActions?.(inputs) ?? [];
      return actions.filter(action => showsAnswers || !('calculatorInputs' in action));
    },

    describeScene() {
      return showsAnswers
        ? config.describeOutcome(model)
        : `${config.describeQuestion(model)}. The answers are hidden.`;
    },

    dragHandle(handleId, point, viewport) {
      if (handleId.startsWith(PROTRACTOR_HANDLE_ID)) {
        const scene = buildScene(viewport, true);
        return { values: { protractorIndex: findProtractorIndex(scene, point, viewport) } };
      }
      const values = config.handles?.[handleId]?.(point, viewport, model);
      const isComplete = values !== undefined && !Object.values(values).includes(null);
      return isComplete ? { values: snapToSliders(values, sliders) } : null;
    },
  };
}
