import type {
  ControlMark,
  DrawingOptions,
  Experiment,
  ExperimentControls,
  ExperimentResult,
  ExperimentText,
  Readout,
} from '../../../types/experiment';
import type { Point, Viewport } from '../../../types/geometry';
import type { Scene } from '../../../types/scene';
import type { ExperimentInputs } from '../../../types/simulation';
import { snapToRange } from '../../math/rounding';
import { pickAcceptedValues } from './experimentControls';

type ControlsOf<Inputs extends ExperimentInputs> = ExperimentControls<
  keyof Inputs['values'] & string,
  keyof Inputs['media'] & string
>;

/** `Model` holds the traced rays, from which every other function reads its values. */
interface ExperimentDefinition<Inputs extends ExperimentInputs, Model>
  extends ExperimentText, ControlsOf<Inputs> {
  defaultInputs: Inputs;
  traceModel(inputs: Inputs): Model;
  getMarks?(model: Model): ControlMark[];
  formatReadouts(model: Model, precision: number): Readout[];
  describeOutcome(model: Model): string;
  buildScene(model: Model, options: DrawingOptions): Scene;
  computeDraggedValue(point: Point, viewport: Viewport, model: Model): number | null;
}

/** Hides the input and model types of `definition`, so that one screen serves every experiment. */
export function defineExperiment<Inputs extends ExperimentInputs, Model>(
  definition: ExperimentDefinition<Inputs, Model>,
): Experiment {
  const { name, summary, suggestion, sliders, choice, mediumControls, defaultInputs } = definition;

  function completeInputs({ values, media }: ExperimentInputs): Inputs {
    return {
      ...defaultInputs,
      values: { ...defaultInputs.values, ...pickAcceptedValues(values, definition) },
      media: { ...defaultInputs.media, ...media },
    };
  }

  function traceInputs(partialInputs: ExperimentInputs): ExperimentResult {
    const inputs = completeInputs(partialInputs);
    const model = definition.traceModel(inputs);
    return {
      inputs,
      marks: definition.getMarks?.(model) ?? [],
      formatReadouts: precision => definition.formatReadouts(model, precision),
      describeOutcome: () => definition.describeOutcome(model),
      buildScene: options => definition.buildScene(model, options),
      computeDraggedValue(point, viewport) {
        const value = definition.computeDraggedValue(point, viewport, model);
        return value === null ? null : snapToRange(value, sliders[0].range);
      },
    };
  }

  return {
    name,
    summary,
    suggestion,
    sliders,
    choice,
    mediumControls,
    defaultInputs,
    completeInputs,
    traceInputs,
  };
}
