import type { Medium } from '../../../types/material';
import type { SimulationInputs } from '../../../types/simulation';
import type { DrawingOptions } from '../../../types/simulationResult';
import { getMediumLabel } from '../../materials/media';
import { solveBoundary, type BoundaryResult } from '../../optics/boundary';
import { computeBrewsterAngle } from '../../optics/fresnel';
import type { NotableAngle, BoundaryDiagram, DiagramMedium } from './boundaryDiagram';

export type BoundaryValues = {
  incidenceDeg: number;
  showRefractionChart: boolean;
  showReflectanceChart: boolean;
};

export type BoundaryInputs = SimulationInputs<BoundaryValues, 'top' | 'bottom'>;

export interface BoundaryModel extends BoundaryInputs {
  result: BoundaryResult;
  /** The angles that are marked on the canvas and on the slider. */
  marks: NotableAngle[];
}

export function traceBoundary(inputs: BoundaryInputs): BoundaryModel {
  const { incidenceDeg, polarization, showPolarization } = inputs.values;
  const n1 = inputs.media.top.refractiveIndex;
  const n2 = inputs.media.bottom.refractiveIndex;
  const result = solveBoundary(n1, n2, incidenceDeg, polarization);
  const marks: NotableAngle[] = [];
  if (result.criticalAngleDeg !== null) {
    marks.push({ name: 'critical', angleDeg: result.criticalAngleDeg, tone: 'danger' });
  }
  if (showPolarization && n1 !== n2) {
    marks.push({ name: 'Brewster', angleDeg: computeBrewsterAngle(n1, n2), tone: 'success' });
  }
  return { ...inputs, result, marks };
}

function createDiagramMedium(medium: Medium): DiagramMedium {
  return { ...medium, label: getMediumLabel(medium) };
}

export function createBoundaryDiagram(
  { media, result, marks }: BoundaryModel,
  { precision, hasHandle }: DrawingOptions,
): BoundaryDiagram {
  return {
    result,
    top: createDiagramMedium(media.top),
    bottom: createDiagramMedium(media.bottom),
    precision,
    marks,
    hasSource: hasHandle,
    hasReflectionBanner: true,
  };
}
