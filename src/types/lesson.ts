import type { CalculatorInputs } from './calculator';
import type { SceneDrawing } from './lessonFigure';
import type { InputValues } from './simulation';

/** A `Simulation` that names its media by the IDs of built-in materials. Absent inputs have defaults. */
export interface SimulationPreset {
  kind: 'simulation';
  simulationId: string;
  values?: InputValues;
  materialIds?: Record<string, string>;
}

export type IllustrationId =
  | 'lightRace'
  | 'lightPulses'
  | 'rayFan'
  | 'wavefronts'
  | 'totalReflection'
  | 'splitRay'
  | 'minimumDeviation';

/** The subject of a decorative picture. */
export type Artwork =
  SimulationPreset | SceneDrawing | { kind: 'illustration'; illustrationId: IllustrationId };

type TryItTarget =
  | { screen: 'Lab' | 'Prism'; preset: SimulationPreset }
  | { screen: 'Calculator'; preset: CalculatorInputs };

/** `prompt` tells the reader what opens. `task` says what to do there, and is shown there too. */
type TryIt = TryItTarget & { prompt: string; task: string };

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
  /** The worked example, where "Try it" opens another screen. */
  calculatorExample?: CalculatorInputs;
  practiceTopicIds: string[];
}
