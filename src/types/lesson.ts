import type { CalculatorInputs } from './calculator';
import type { BoundaryOptions, Polarization, PrismOptions, TracedExperimentId } from './simulation';

/** An absent field has the value that it has after a fresh install. */
export interface BoundaryPreset {
  kind: 'boundary';
  topMaterialId: string;
  bottomMaterialId: string;
  incidenceDeg: number;
  wavelengthNm?: number;
  polarization?: Polarization;
  options?: Partial<BoundaryOptions>;
}

interface PrismPreset {
  kind: 'prism';
  materialId: string;
  apexDeg: number;
  entryDeg: number;
  options?: Partial<PrismOptions>;
}

interface ExperimentPreset {
  kind: 'experiment';
  experimentId: TracedExperimentId;
  values: Record<string, number>;
  materialIds: Record<string, string>;
}

/** A `Simulation` that names its media by the IDs of built-in materials. */
export type SimulationPreset = BoundaryPreset | PrismPreset | ExperimentPreset;

export type IllustrationId =
  | 'lightRace'
  | 'lightPulses'
  | 'rayFan'
  | 'wavefronts'
  | 'totalReflection'
  | 'splitRay'
  | 'minimumDeviation';

/** The subject of a decorative picture. */
export type Artwork = SimulationPreset | { kind: 'illustration'; illustrationId: IllustrationId };

type TryItTarget =
  | { screen: 'Lab'; preset: BoundaryPreset | ExperimentPreset }
  | { screen: 'Prism'; preset: PrismPreset }
  | { screen: 'Calculator'; preset: CalculatorInputs };

/** `prompt` tells the reader what opens and what to do there. */
export type TryIt = TryItTarget & { prompt: string };

export interface Lesson {
  id: string;
  /** Starts at 1. */
  order: number;
  title: string;
  subtitle: string;
  thumbnail: Artwork;
  /** Markdown. A `formula` fence holds one notation per line, and a `figure` fence a figure's ID. */
  body: string;
  tryIt: TryIt;
}
