import type { Point, Viewport } from './geometry';
import type { Material } from './material';
import type { Scene, SceneTone } from './scene';
import type { ExperimentInputs, NumberRange, SliderRange } from './simulation';

export interface SliderControl<Key = string> {
  key: Key;
  label: string;
  /** Follows the number, with its leading space if it has one. */
  unit: string;
  range: SliderRange;
  /** Absent for an angle, which has the user's precision. */
  decimalCount?: number;
  /** The values that a set-up or a diagram may give. The default is `range`. */
  limits?: NumberRange;
}

interface ChoiceControl<Key = string> {
  key: Key;
  label: string;
  options: readonly { value: number; label: string }[];
}

export interface MediumControl<Key = string> {
  key: Key;
  label: string;
  sheetTitle: string;
  /** The picker appears only while loaded inputs have changed this medium's index. */
  isHiddenAtDefault?: boolean;
  /** Returns why `material` cannot be picked, or null when it can. */
  getUnavailableReason?(material: Material): string | null;
}

export interface ExperimentControls<ValueKey = string, MediumKey = string> {
  /** The handle on the canvas and the slider of presentation mode set the first one. */
  sliders: readonly [SliderControl<ValueKey>, ...SliderControl<ValueKey>[]];
  choice?: ChoiceControl<ValueKey>;
  mediumControls: readonly MediumControl<MediumKey>[];
}

export interface ExperimentText {
  name: string;
  /** A few words under the name in the picker. */
  summary: string;
  /** One line on what to try. */
  suggestion: string;
}

export interface Readout {
  id: string;
  label: string;
  value: string;
  tone: SceneTone;
  /** `#RRGGBB`. */
  dotColor?: string;
}

export interface DrawingOptions {
  viewport: Viewport;
  /** The number of decimals of the angle labels. */
  precision: number;
  /** False for a figure, whose light starts at the edge of the canvas. */
  hasHandle: boolean;
}

/** A notable value of an experiment's first slider. */
export interface ControlMark {
  value: number;
  color: 'danger' | 'success';
}

/** The views of one trace of an experiment. */
export interface ExperimentResult {
  inputs: ExperimentInputs;
  marks: readonly ControlMark[];
  formatReadouts(precision: number): Readout[];
  /** Returns a sentence for screen readers. */
  describeOutcome(): string;
  buildScene(options: DrawingOptions): Scene;
  /** Returns the first slider's value for a handle at `point`, or null to keep the value. */
  computeDraggedValue(point: Point, viewport: Viewport): number | null;
}

export interface Experiment extends ExperimentText, ExperimentControls {
  defaultInputs: ExperimentInputs;
  /** Gives each missing key its default, and limits each value to what its control accepts. */
  completeInputs(inputs: ExperimentInputs): ExperimentInputs;
  traceInputs(inputs: ExperimentInputs): ExperimentResult;
}
