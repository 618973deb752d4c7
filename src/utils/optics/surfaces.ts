import type { Arc, Point, Segment } from '../../types/geometry';
import { normalizeAngle } from '../math/angles';
import {
  computeCrossProduct,
  computeDistance,
  computeDotProduct,
  computeHeading,
  createDirection,
  movePoint,
  scaleVector,
  subtractPoints,
} from '../math/vectors';
import { clampValue } from '../math/rounding';

/** `direction` is a unit vector. */
export interface Ray {
  origin: Point;
  direction: Point;
}

interface SurfaceMedia {
  id: string;
  insideIndex: number;
  outsideIndex: number;
}

/** The inside is to the right of start → end on the screen: list a polygon's edges clockwise. */
export interface FlatSurface extends SurfaceMedia, Segment {
  kind: 'flat';
}

/** The inside is the side of the center. `sweepDeg` is in (0, 360]. */
interface CurvedSurface extends SurfaceMedia, Arc {
  kind: 'curved';
}

export type Surface = FlatSurface | CurvedSurface;

export interface Intersection {
  surface: Surface;
  distance: number;
  point: Point;
  /** The unit normal that points to the outside. */
  outwardNormal: Point;
}

// Both constants are fractions of a surface's length. A ray aimed at a vertex hits a surface within
// END_TOLERANCE of its end, so rounding cannot let it pass between two surfaces. The hit then moves
// END_INSET along that surface, so the ray continues as one that just missed the vertex.
const END_TOLERANCE = 1e-12;
const END_INSET = 1e-9;

/** Returns `fraction` moved off the ends of a surface, or null when it is beyond them. */
function constrainToSurface(fraction: number): number | null {
  const isOnSurface = fraction >= -END_TOLERANCE && fraction <= 1 + END_TOLERANCE;
  return isOnSurface ? clampValue(fraction, END_INSET, 1 - END_INSET) : null;
}

function intersectFlat({ origin, direction }: Ray, surface: FlatSurface): Intersection | null {
  const edge = subtractPoints(surface.end, surface.start);
  const denominator = computeCrossProduct(direction, edge);
  if (denominator === 0) {
    return null;
  }
  const toStart = subtractPoints(surface.start, origin);
  const distance = computeCrossProduct(toStart, edge) / denominator;
  const fraction = constrainToSurface(computeCrossProduct(toStart, direction) / denominator);
  if (distance <= 0 || fraction === null) {
    return null;
  }
  const length = computeDistance(surface.start, surface.end);
  const outwardNormal = scaleVector({ x: edge.y, y: -edge.x }, 1 / length);
  return { surface, distance, point: movePoint(surface.start, edge, fraction), outwardNormal };
}

/** Returns the ascending distances ahead at which `ray` crosses the full circle of `arc`. */
function findCircleDistances(ray: Ray, arc: Arc, startsOnCircle: boolean): number[] {
  const toCenter = subtractPoints(arc.center, ray.origin);
  const closestApproach = computeDotProduct(toCenter, ray.direction);
  if (startsOnCircle) {
    return closestApproach > END_INSET * arc.radius ? [2 * closestApproach] : [];
  }
  const missDistance = Math.abs(computeCrossProduct(toCenter, ray.direction));
  if (missDistance > arc.radius * (1 + END_TOLERANCE)) {
    return [];
  }
  const halfChord = Math.sqrt(Math.max(0, arc.radius ** 2 - missDistance ** 2));
  return [closestApproach - halfChord, closestApproach + halfChord].filter(value => value > 0);
}

function intersectCurved(
  ray: Ray,
  surface: CurvedSurface,
  startsOnSurface: boolean,
): Intersection | null {
  const { center, radius, startDeg, sweepDeg } = surface;
  for (const distance of findCircleDistances(ray, surface, startsOnSurface)) {
    const radial = subtractPoints(movePoint(ray.origin, ray.direction, distance), center);
    const fromMiddleDeg = normalizeAngle(computeHeading(radial) - startDeg - sweepDeg / 2);
    const fraction = 0.5 + fromMiddleDeg / sweepDeg;
    // A full circle has no ends.
    const hitFraction = sweepDeg === 360 ? fraction : constrainToSurface(fraction);
    if (hitFraction !== null) {
      const outwardNormal = createDirection(startDeg + sweepDeg * hitFraction);
      return { surface, distance, point: movePoint(center, outwardNormal, radius), outwardNormal };
    }
  }
  return null;
}

/** Returns where `ray` next meets `surface`. `startsOnSurface` excludes the ray's own origin. */
export function intersectSurface(
  ray: Ray,
  surface: Surface,
  startsOnSurface: boolean,
): Intersection | null {
  if (surface.kind === 'curved') {
    return intersectCurved(ray, surface, startsOnSurface);
  }
  return startsOnSurface ? null : intersectFlat(ray, surface);
}
