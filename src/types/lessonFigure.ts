import type { ChartData } from './chart';
import type { Point, Viewport } from './geometry';
import type { Medium } from './material';
import type { Scene } from './scene';
import type { Simulation, SliderRange } from './simulation';

/** Returns the medium of a built-in material. */
export type MediumLookup = (materialId: string) => Medium;

export interface SceneDrawing {
  kind: 'scene';
  description: string;
  buildScene(viewport: Viewport): Scene;
}

export interface ChartDrawing {
  kind: 'chart';
  title: string;
  legend: string;
  description: string;
  /** Must keep its identity between slider values, so that the plot is drawn once. */
  createData(): ChartData;
  marker: Point;
}

export type Diagram = Simulation | SceneDrawing;

export type LessonDrawing = Diagram | ChartDrawing;

export interface FigureSlider extends SliderRange {
  label: string;
  /** Follows the number directly: "°", " cm". */
  unit: string;
  initialValue: number;
}

/** A figure in a lesson: one slider, and the drawing and caption that follow from its value. */
export interface LessonFigure {
  slider: FigureSlider;
  computeContent(value: number): { drawing: LessonDrawing; caption: string };
}

/** By the ID in a lesson's `figure` fence. A factory loads its simulation only when it is called. */
export type FigureFactories = Record<string, () => LessonFigure>;
