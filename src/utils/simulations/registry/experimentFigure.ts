import type { Viewport } from '../../../types/geometry';
import type { Scene } from '../../../types/scene';
import type { ExperimentInputs, TracedExperimentId } from '../../../types/simulation';
import { EXPERIMENTS } from './experiments';

const FIGURE_PRECISION = 1;

export function buildExperimentFigure(
  experimentId: TracedExperimentId,
  inputs: ExperimentInputs,
  viewport: Viewport,
): Scene {
  const result = EXPERIMENTS[experimentId].traceInputs(inputs);
  return result.buildScene({ viewport, precision: FIGURE_PRECISION, hasHandle: false });
}

export function describeExperiment(
  experimentId: TracedExperimentId,
  inputs: ExperimentInputs,
): string {
  return EXPERIMENTS[experimentId].traceInputs(inputs).describeOutcome();
}
