import type { Polarization } from '../../types/simulation';
import { computeReflectance } from './fresnel';
import { computeCriticalAngle, refractRay, type Refraction } from './snell';

/** Everything that follows from one ray meeting one flat boundary. */
export interface BoundaryResult {
  n1: number;
  n2: number;
  incidenceDeg: number;
  refraction: Refraction;
  reflectance: number;
  criticalAngleDeg: number | null;
}

export function solveBoundary(
  n1: number,
  n2: number,
  incidenceDeg: number,
  polarization?: Polarization,
): BoundaryResult {
  return {
    n1,
    n2,
    incidenceDeg,
    refraction: refractRay(n1, n2, incidenceDeg),
    reflectance: computeReflectance(n1, n2, incidenceDeg, polarization),
    criticalAngleDeg: computeCriticalAngle(n1, n2),
  };
}
