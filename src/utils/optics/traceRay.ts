import type { Point } from '../../types/geometry';
import { computeAngleBetween, computeDotProduct, rotateVector, scaleVector } from '../math/vectors';
import { refractRay } from './snell';
import { intersectSurface, type Intersection, type Ray, type Surface } from './surfaces';

const DEFAULT_MAX_HIT_COUNT = 12;

export interface RayHit {
  kind: 'refracted' | 'totalInternalReflection' | 'partialReflection';
  surfaceId: string;
  point: Point;
  /** The unit normal that points away from the side of the incoming ray. */
  forwardNormal: Point;
  /** Angle between the incoming ray and the normal, in [0, 90]. */
  incidenceDeg: number;
  /** Angle between the outgoing ray and the normal, in [0, 90]. */
  outgoingDeg: number;
  outgoingDirection: Point;
}

export interface RayTrace {
  /** `escaped`: `finalRay` meets no surface. `truncated`: `maxHitCount` was reached first. */
  kind: 'escaped' | 'truncated';
  hits: RayHit[];
  /** The ray that leaves the last hit, or the source ray when there is no hit. */
  finalRay: Ray;
}

interface TraceOptions {
  maxHitCount?: number;
  /** Indexes into `hits` at which the trace follows the partial reflection, as in a raindrop. */
  partialReflectionIndexes?: readonly number[];
}

function findNearestIntersection(
  ray: Ray,
  surfaces: readonly Surface[],
  originSurface: Surface | null,
): Intersection | null {
  let nearest: Intersection | null = null;
  for (const surface of surfaces) {
    const intersection = intersectSurface(ray, surface, surface === originSurface);
    if (intersection !== null && (nearest === null || intersection.distance < nearest.distance)) {
      nearest = intersection;
    }
  }
  return nearest;
}

function computeHit(
  direction: Point,
  { surface, point, outwardNormal }: Intersection,
  followsReflection: boolean,
): RayHit {
  const isLeaving = computeDotProduct(direction, outwardNormal) > 0;
  const forwardNormal = isLeaving ? outwardNormal : scaleVector(outwardNormal, -1);
  const signedIncidenceDeg = computeAngleBetween(forwardNormal, direction);
  const incidenceDeg = Math.abs(signedIncidenceDeg);
  const refraction = isLeaving
    ? refractRay(surface.insideIndex, surface.outsideIndex, incidenceDeg)
    : refractRay(surface.outsideIndex, surface.insideIndex, incidenceDeg);
  const location = { surfaceId: surface.id, point, forwardNormal, incidenceDeg };

  if (refraction.kind === 'refracted' && !followsReflection) {
    const outgoingDeg = refraction.refractionDeg;
    const signedOutgoingDeg = Math.sign(signedIncidenceDeg) * outgoingDeg;
    const outgoingDirection = rotateVector(forwardNormal, signedOutgoingDeg);
    return { ...location, kind: 'refracted', outgoingDeg, outgoingDirection };
  }
  return {
    ...location,
    kind: refraction.kind === 'refracted' ? 'partialReflection' : 'totalInternalReflection',
    outgoingDeg: incidenceDeg,
    outgoingDirection: rotateVector(forwardNormal, 180 - signedIncidenceDeg),
  };
}

/** Follows `sourceRay` through `surfaces`, refracting or reflecting it at each one that it meets. */
export function traceRay(
  sourceRay: Ray,
  surfaces: readonly Surface[],
  { maxHitCount = DEFAULT_MAX_HIT_COUNT, partialReflectionIndexes = [] }: TraceOptions = {},
): RayTrace {
  const hits: RayHit[] = [];
  let ray = sourceRay;
  let intersection = findNearestIntersection(ray, surfaces, null);
  while (intersection !== null && hits.length < maxHitCount) {
    const followsReflection = partialReflectionIndexes.includes(hits.length);
    const hit = computeHit(ray.direction, intersection, followsReflection);
    hits.push(hit);
    ray = { origin: hit.point, direction: hit.outgoingDirection };
    intersection = findNearestIntersection(ray, surfaces, intersection.surface);
  }
  return { kind: intersection === null ? 'escaped' : 'truncated', hits, finalRay: ray };
}
