// A figure is a simulation drawn without a handle or instruments.
import type { Diagram } from '../../../types/formula';
import type { Viewport } from '../../../types/geometry';
import type { SceneDrawing } from '../../../types/lessonFigure';
import type { Scene } from '../../../types/scene';
import type { Simulation } from '../../../types/simulation';
import { buildInstrumentedScene, createBoundaryDiagram } from '../boundary/boundaryModel';
import { describeBoundaryInputs } from '../boundary/describeBoundary';
import { buildExperimentFigure, describeExperiment } from './experimentFigure';
import { buildPrismFigure, describePrism } from '../prism/prismFigure';

export function buildFigureScene(simulation: Simulation, viewport: Viewport): Scene {
  switch (simulation.kind) {
    case 'boundary':
      return buildInstrumentedScene(
        createBoundaryDiagram(simulation.inputs),
        simulation.inputs,
        viewport,
      );
    case 'prism':
      return buildPrismFigure(simulation.inputs, viewport);
    case 'experiment':
      return buildExperimentFigure(simulation.experimentId, simulation.inputs, viewport);
  }
}

function describeFigure(simulation: Simulation): string {
  switch (simulation.kind) {
    case 'boundary':
      return describeBoundaryInputs(simulation.inputs);
    case 'prism':
      return describePrism(simulation.inputs);
    case 'experiment':
      return describeExperiment(simulation.experimentId, simulation.inputs);
  }
}

export function convertToDrawing(diagram: Diagram): SceneDrawing {
  if (diagram.kind === 'scene') {
    return diagram;
  }
  return {
    kind: 'scene',
    description: describeFigure(diagram),
    buildScene: viewport => buildFigureScene(diagram, viewport),
  };
}
