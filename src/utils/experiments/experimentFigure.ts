import type { Viewport } from '../../types/geometry';
import type { Scene } from '../../types/scene';
import type { ExperimentInputs, TracedExperimentId } from '../../types/simulation';

export function buildExperimentFigure(
  _experimentId: TracedExperimentId,
  _inputs: ExperimentInputs,
  _viewport: Viewport,
): Scene {
  return { bodies: [], guides: [], arcs: [], rays: [], markers: [], labels: [], handle: null };
}

export function describeExperiment(
  _experimentId: TracedExperimentId,
  _inputs: ExperimentInputs,
): string {
  return '';
}
