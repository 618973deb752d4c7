import type { SimulationInputs } from '../../../types/simulation';
import { solveBoundary, type BoundaryResult } from '../../optics/boundary';
import { computeBrewsterAngle } from '../../optics/fresnel';

export type BoundaryValues = {
  incidenceDeg: number;
  showRefractionChart: boolean;
  showReflectanceChart: boolean;
};

export type BoundaryInputs = SimulationInputs<BoundaryValues, 'top' | 'bottom'>;

/** An angle of incidence that is marked on the canvas and on the slider. */
export interface NotableAngle {
  angleDeg: number;
  name: 'critical' | 'Brewster';
  tone: 'danger' | 'success';
}

export interface BoundaryModel extends BoundaryInputs {
  result: BoundaryResult;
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
