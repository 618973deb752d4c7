import type { Bench } from './bench';
import type { Medium } from './material';
import type { AnswerMode } from './scene';

export type Polarization = 'unpolarized' | 's' | 'p';

export interface NumberRange {
  min: number;
  max: number;
}

export interface SliderRange extends NumberRange {
  step: number;
}

/** The state of a slider, a choice or a tool. */
export type InputValue = number | string | boolean;

export type InputValues = Record<string, InputValue>;

/** Every simulation has these values. Those of a tool that it lacks keep their defaults. */
export type InstrumentValues = {
  answerMode: AnswerMode;
  showProtractor: boolean;
  /** The protractor's position, counted along the light's path. */
  protractorIndex: number;
  showWaves: boolean;
  areWavesPaused: boolean;
  showPartialReflection: boolean;
  showWavelength: boolean;
  /** In a vacuum. */
  wavelengthNm: number;
  showPolarization: boolean;
  polarization: Polarization;
};

export interface SimulationInputs<Values = InputValues, MediumKey extends string = string> {
  values: Values & InstrumentValues;
  media: Record<MediumKey, Medium>;
  /** Freely placed objects, which only the Bench has. */
  bench?: Bench;
}

export interface InputChanges<Values = InputValues, MediumKey extends string = string> {
  values?: Partial<Values & InstrumentValues>;
  media?: Partial<Record<MediumKey, Medium>>;
  bench?: Bench;
}

/** The complete state of one simulation, as plain data. */
export interface Simulation {
  /** The ID of a definition in the registry. */
  id: string;
  inputs: SimulationInputs;
}
