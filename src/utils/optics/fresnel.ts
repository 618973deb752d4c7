import type { Polarization } from '../../types/simulation';
import { atan2Deg, cosDeg } from '../math/angles';
import { refractRay } from './snell';
import type { RayHit } from './traceRay';

/** Returns the reflected fraction of the incident power, in [0, 1], by the Fresnel equations. */
export function computeReflectance(
  n1: number,
  n2: number,
  incidenceDeg: number,
  polarization: Polarization = 'unpolarized',
): number {
  const refraction = refractRay(n1, n2, incidenceDeg);
  if (refraction.kind === 'totalInternalReflection') {
    return 1;
  }
  const cos1 = cosDeg(incidenceDeg);
  const cos2 = cosDeg(refraction.refractionDeg);
  const s = ((n1 * cos1 - n2 * cos2) / (n1 * cos1 + n2 * cos2)) ** 2;
  const p = ((n2 * cos1 - n1 * cos2) / (n2 * cos1 + n1 * cos2)) ** 2;
  const reflectanceByPolarization = { s, p, unpolarized: (s + p) / 2 };
  return reflectanceByPolarization[polarization];
}

/** Returns the fraction of unpolarized light that the surface of `hit` reflects. */
export function computeSurfaceReflectance(hit: RayHit): number {
  return computeReflectance(hit.incidentIndex, hit.transmittedIndex, hit.incidenceDeg);
}

/** Returns the angle of incidence at which no p-polarized light is reflected. */
export function computeBrewsterAngle(n1: number, n2: number): number {
  return atan2Deg(n2, n1);
}
