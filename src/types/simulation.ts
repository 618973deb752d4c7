import type { Medium } from './material';

export type Polarization = 'unpolarized' | 's' | 'p';

export interface NumberRange {
  min: number;
  max: number;
}

export interface SliderRange extends NumberRange {
  step: number;
}

export interface BoundaryOptions {
  showProtractor: boolean;
  showWavelengthControl: boolean;
  showWavefronts: boolean;
  showPolarizationControl: boolean;
  showRefractionChart: boolean;
  showReflectanceChart: boolean;
  hidePartialReflection: boolean;
  hideAnswers: boolean;
}

/** The inputs of the Lab's Boundary experiment. */
export interface BoundaryInputs {
  topMedium: Medium;
  bottomMedium: Medium;
  incidenceDeg: number;
  /** Wavelength in a vacuum. */
  wavelengthNm: number;
  polarization: Polarization;
  options: BoundaryOptions;
}

export interface PrismOptions {
  showColorTable: boolean;
  showDeviationChart: boolean;
}

export interface PrismInputs {
  medium: Medium;
  apexDeg: number;
  entryDeg: number;
  options: PrismOptions;
}

/** The Lab's experiments that are defined as surfaces for the ray tracer. */
export type TracedExperimentId = 'block' | 'halfDisc' | 'depth' | 'fibre' | 'lens' | 'raindrop';

export type ExperimentId = 'boundary' | TracedExperimentId;

/** The inputs of a traced experiment, keyed by the IDs of its controls. */
export interface ExperimentInputs {
  values: Record<string, number>;
  media: Record<string, Medium>;
}

/** A complete state of the Lab or the Prism, as a set-up, a lesson or a diagram describes one. */
export type Simulation =
  | { kind: 'boundary'; inputs: BoundaryInputs }
  | { kind: 'prism'; inputs: PrismInputs }
  | { kind: 'experiment'; experimentId: TracedExperimentId; inputs: ExperimentInputs };
