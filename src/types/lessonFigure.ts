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
  createData(getMedium: MediumLookup): ChartData;
  marker: Point;
}

export type LessonDrawing =
  { kind: 'simulation' | 'wavefronts'; simulation: Simulation } | SceneDrawing | ChartDrawing;

export interface FigureSlider extends SliderRange {
  label: string;
  /** Follows the number directly: "°", " cm". */
  unit: string;
  initialValue: number;
}

/** A figure in a lesson: one slider, and the drawing and caption that follow from its value. */
export interface LessonFigure {
  slider: FigureSlider;
  computeContent(
    value: number,
    getMedium: MediumLookup,
  ): { drawing: LessonDrawing; caption: string };
}
