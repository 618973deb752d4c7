// A figure is a simulation drawn without handles.
import type { Viewport } from '../../../types/geometry';
import type { Diagram, SceneDrawing } from '../../../types/lessonFigure';
import type { Scene } from '../../../types/scene';
import type { Simulation } from '../../../types/simulation';
import { traceSimulation } from './simulations';

export function buildFigureScene(simulation: Simulation, viewport: Viewport): Scene {
  return traceSimulation(simulation).buildScene(viewport, false);
}

export function convertToDrawing(diagram: Diagram): SceneDrawing {
  if (!('inputs' in diagram)) {
    return diagram;
  }
  const result = traceSimulation(diagram);
  return {
    kind: 'scene',
    description: result.describeScene(),
    buildScene: viewport => result.buildScene(viewport, false),
  };
}
