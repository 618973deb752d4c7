// `rayDeg` is defined by `Answer`.
import type { Point } from '../../../types/geometry';
import { DOWN_DEG, normalizeAngle } from '../../math/angles';
import { computeHeading, createDirection } from '../../math/vectors';

export function isReflected(rayDeg: number): boolean {
  return Math.abs(rayDeg) > 90;
}

/** Mirrors a ray in the boundary. */
export function mirrorRay(rayDeg: number): number {
  return rayDeg < 0 ? -180 - rayDeg : 180 - rayDeg;
}

/** Returns the angle to the nearer half of the normal: negative on the incident ray's side. */
export function computeNormalAngle(rayDeg: number): number {
  return isReflected(rayDeg) ? mirrorRay(rayDeg) : rayDeg;
}

export function createRayDirection(rayDeg: number): Point {
  return createDirection(DOWN_DEG - rayDeg);
}

/** The inverse of `createRayDirection`. */
export function computeRayAngle(direction: Point): number {
  return normalizeAngle(DOWN_DEG - computeHeading(direction));
}
