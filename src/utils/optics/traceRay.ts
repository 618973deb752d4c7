import type { Point } from '../../types/geometry';
import { atan2Deg, toRadians } from '../math/angles';
import {
  computeAngleBetween,
  computeDotProduct,
  movePoint,
  normalizeVector,
  subtractPoints,
} from '../math/vectors';
import { findIntersection, findNextIntersection, type Intersection } from './intersections';
import { listThinLensesAt, type OpticalElement, type OpticalSystem } from './opticalSystem';
import { refractRay, type Refraction } from './snell';
import { createSurfaceSystem, type Ray, type Surface } from './surfaces';

const DEFAULT_MAX_HIT_COUNT = 12;

export interface RayHit {
  kind:
    | 'refracted'
    | 'totalInternalReflection'
    | 'partialReflection'
    | 'mirrorReflection'
    | 'thinLensDeflection'
    | 'absorbed';
  /** The ID of the surface or element. */
  surfaceId: string;
  point: Point;
  /** The unit normal that points away from the side of the incoming ray. */
  forwardNormal: Point;
  /** The refractive indices on the side of the incoming ray and on the far side. */
  incidentIndex: number;
  transmittedIndex: number;
  /** Angle between the incoming ray and the normal, in [0, 90]. */
  incidenceDeg: number;
  /** Angle between the outgoing ray and the normal, in [0, 90]. */
  outgoingDeg: number;
  /** An absorbed ray keeps its direction. */
  outgoingDirection: Point;
}

export interface RayTrace {
  /**
   * `escaped`: `finalRay` meets no surface. `absorbed`: the last hit is on a screen.
   * `truncated`: `maxHitCount` was reached first.
   */
  kind: 'escaped' | 'absorbed' | 'truncated';
  hits: RayHit[];
  /** The ray that leaves the last hit, or the source ray when there is no hit. */
  finalRay: Ray;
}

interface TraceOptions {
  maxHitCount?: number;
  /** Indexes into `hits` at which the trace follows the partial reflection, as in a raindrop. */
  partialReflectionIndexes?: readonly number[];
}

/** Applies the law of reflection. `normal` is a unit vector to either side. */
export function reflectDirection(direction: Point, normal: Point): Point {
  return movePoint(direction, normal, -2 * computeDotProduct(direction, normal));
}

/**
 * An ideal lens lowers a ray's slope by height / focal length, so the ray never turns back. Lenses
 * in contact each do so.
 */
function deflectAtThinLenses(hit: RayHit, system: OpticalSystem): RayHit {
  const { point, forwardNormal } = hit;
  const cosine = computeDotProduct(hit.outgoingDirection, forwardNormal);
  const deflected = listThinLensesAt(system, point, forwardNormal).reduce(
    (direction, lens) =>
      movePoint(direction, subtractPoints(point, lens.center), -cosine / lens.focalLength),
    hit.outgoingDirection,
  );
  const outgoingDirection = normalizeVector(deflected);
  const outgoingDeg = Math.abs(computeAngleBetween(forwardNormal, outgoingDirection));
  return { ...hit, kind: 'thinLensDeflection', outgoingDeg, outgoingDirection };
}

function classifyHit(
  elementKind: OpticalElement['kind'],
  refraction: Refraction,
  followsReflection: boolean,
): RayHit['kind'] {
  if (elementKind === 'screen') {
    return 'absorbed';
  }
  if (elementKind === 'mirror') {
    return 'mirrorReflection';
  }
  return refraction.kind === 'refracted' && followsReflection
    ? 'partialReflection'
    : refraction.kind;
}

function computeHit(
  direction: Point,
  { element, point, forwardNormal, incidentIndex, transmittedIndex }: Intersection,
  followsReflection: boolean,
): RayHit {
  const { x: normalX, y: normalY } = forwardNormal;
  const signedSine = normalX * direction.y - normalY * direction.x;
  const cosine = normalX * direction.x + normalY * direction.y;
  const side = signedSine < 0 ? -1 : 1;
  const incidenceDeg = cosine > 0 ? atan2Deg(side * signedSine, cosine) : 90;
  const refraction = refractRay(incidentIndex, transmittedIndex, incidenceDeg);
  const kind = classifyHit(element.kind, refraction, followsReflection);
  const hit: RayHit = {
    kind,
    surfaceId: element.id,
    point,
    forwardNormal,
    incidentIndex,
    transmittedIndex,
    incidenceDeg,
    outgoingDeg: incidenceDeg,
    outgoingDirection: direction,
  };
  if (kind === 'refracted' && refraction.kind === 'refracted') {
    hit.outgoingDeg = refraction.refractionDeg;
    const outgoingRad = toRadians(side * refraction.refractionDeg);
    const along = Math.cos(outgoingRad);
    const across = Math.sin(outgoingRad);
    hit.outgoingDirection = {
      x: normalX * along - normalY * across,
      y: normalY * along + normalX * across,
    };
  } else if (kind !== 'absorbed') {
    hit.outgoingDirection = reflectDirection(direction, forwardNormal);
  }
  return hit;
}

/** Follows `sourceRay` through `optics`, refracting or reflecting it at each face that it meets. */
export function traceRay(
  sourceRay: Ray,
  optics: OpticalSystem | readonly Surface[],
  { maxHitCount = DEFAULT_MAX_HIT_COUNT, partialReflectionIndexes }: TraceOptions = {},
): RayTrace {
  const system = 'elements' in optics ? optics : createSurfaceSystem(optics);
  const hits: RayHit[] = [];
  let ray = sourceRay;
  let intersection = findIntersection(ray, system, null, null);
  while (intersection !== null && hits.length < maxHitCount) {
    const followsReflection = partialReflectionIndexes?.includes(hits.length) ?? false;
    const faceHit = computeHit(ray.direction, intersection, followsReflection);
    const passesThinLens = intersection.element.kind === 'thinLens' && faceHit.kind === 'refracted';
    const hit = passesThinLens ? deflectAtThinLenses(faceHit, system) : faceHit;
    hits.push(hit);
    ray = { origin: hit.point, direction: hit.outgoingDirection };
    if (hit.kind === 'absorbed') {
      return { kind: 'absorbed', hits, finalRay: ray };
    }
    const isReflected = hit.kind !== 'refracted' && hit.kind !== 'thinLensDeflection';
    intersection = findNextIntersection(ray, system, intersection, isReflected);
  }
  return { kind: intersection === null ? 'escaped' : 'truncated', hits, finalRay: ray };
}

/** Ends `trace`, with the outcome `kind`, at the first hit that `isLastHit` accepts. */
export function endTrace(
  trace: RayTrace,
  kind: RayTrace['kind'],
  isLastHit: (hit: RayHit, hitIndex: number) => boolean,
): RayTrace {
  const hits = trace.hits.slice(0, trace.hits.findIndex(isLastHit) + 1);
  const hit = hits.at(-1);
  return hit
    ? { kind, hits, finalRay: { origin: hit.point, direction: hit.outgoingDirection } }
    : trace;
}
