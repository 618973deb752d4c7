import type { Point } from '../../types/geometry';
import { movePoint } from '../math/vectors';
import { findCrossing, type Crossing } from './crossings';
import { computeFaceNormal, CONTACT_TOLERANCE } from './faces';
import {
  getNeighbors,
  type OpticalBody,
  type OpticalElement,
  type OpticalSystem,
} from './opticalSystem';
import type { Ray } from './surfaces';
import { aimBesideVertex, meetAtAngle, VERTEX_CLEARANCE } from './vertices';

/** Keeps a tangent crossing, whose cosine is 0, from coinciding with every other crossing. */
const MIN_COSINE = 1e-4;

/** Among elements that share a face, the one with the highest value acts on the ray. */
const PRECEDENCE: Record<OpticalElement['kind'], number> = {
  body: 0,
  surface: 0,
  thinLens: 1,
  mirror: 2,
  screen: 2,
};

export interface Intersection {
  element: OpticalElement;
  /** Whether the ray comes from the inside of `element`. */
  isLeaving: boolean;
  point: Point;
  /** The unit normal that points away from the side of the incoming ray. */
  forwardNormal: Point;
  /** The uppermost bodies before and beyond `point`. Null is the ambient medium. */
  incidentBody: OpticalBody | null;
  transmittedBody: OpticalBody | null;
  incidentIndex: number;
  transmittedIndex: number;
}

function createIntersection(
  { origin, direction }: Ray,
  { element, face, distance, isLeaving }: Crossing,
  incidentBody: OpticalBody | null,
  transmittedBody: OpticalBody | null,
  ambientIndex: number,
): Intersection {
  const point = { x: origin.x + direction.x * distance, y: origin.y + direction.y * distance };
  const normal = face.curvature === 0 ? face.normal : computeFaceNormal(face, point);
  const intersection = {
    element,
    isLeaving,
    point,
    forwardNormal: isLeaving ? normal : { x: -normal.x, y: -normal.y },
    incidentBody,
    transmittedBody,
    incidentIndex: incidentBody === null ? ambientIndex : incidentBody.refractiveIndex,
    transmittedIndex: transmittedBody === null ? ambientIndex : transmittedBody.refractiveIndex,
  };
  if (element.kind === 'surface') {
    intersection.incidentIndex = isLeaving ? element.insideIndex : element.outsideIndex;
    intersection.transmittedIndex = isLeaving ? element.outsideIndex : element.insideIndex;
  }
  return intersection;
}

/**
 * Returns where `ray` next meets a face that no upper body covers, or null when it escapes. Faces
 * that coincide are one intersection. The media follow from the crossings alone: a body contains
 * the ray's origin when the ray's first crossing of it is outward.
 *
 * @param enclosingBody A body that is known to contain the origin. It only narrows the search.
 * @param excludedElement An element that the ray is known to miss. It only narrows the search.
 * @param maxVertexDistance Only a vertex nearer than this redirects the ray.
 */
export function findIntersection(
  ray: Ray,
  system: OpticalSystem,
  enclosingBody: OpticalBody | null,
  excludedElement: OpticalElement | null,
  maxVertexDistance = Infinity,
): Intersection | null {
  const elements = enclosingBody === null ? system.elements : getNeighbors(system, enclosingBody);
  const { x: originX, y: originY } = ray.origin;
  const { x: directionX, y: directionY } = ray.direction;
  const originAcross = originX * directionY - originY * directionX;
  let nearest: Crossing | null = null;
  let nearestDistance = Infinity;
  let incidentBody: OpticalBody | null = null;
  let transmittedBody: OpticalBody | null = null;

  // From the uppermost element down, so that the first body found on each side is its medium.
  for (let elementIndex = elements.length - 1; elementIndex >= 0; elementIndex -= 1) {
    const element = elements[elementIndex] as OpticalElement;
    const { center, boundingRadius } = element;
    const across = center.x * directionY - center.y * directionX - originAcross;
    if (across > boundingRadius || -across > boundingRadius || element === excludedElement) {
      continue;
    }
    const along = (center.x - originX) * directionX + (center.y - originY) * directionY;
    const overshoot = along < 0 ? -along : along - nearestDistance;
    if (
      overshoot > 0 &&
      overshoot * overshoot + across * across > boundingRadius * boundingRadius
    ) {
      continue;
    }
    const crossing = findCrossing(ray, element, element === enclosingBody);
    if (crossing === null) {
      continue;
    }
    // The distance beyond the nearest crossing, along the normal.
    const gap = (crossing.distance - nearestDistance) * (crossing.cosine + MIN_COSINE);
    const isBeyond = gap > CONTACT_TOLERANCE;
    const coincident: Crossing | null = isBeyond || gap < -CONTACT_TOLERANCE ? null : nearest;
    const isAtVertex =
      crossing.endClearance < VERTEX_CLEARANCE ||
      (coincident !== null && meetAtAngle(ray, crossing, coincident));
    if (isAtVertex && crossing.distance < maxVertexDistance) {
      const aimedRay = aimBesideVertex(ray, crossing);
      return findIntersection(aimedRay, system, null, null, crossing.distance / 2);
    }
    if (gap < -CONTACT_TOLERANCE) {
      nearest = crossing;
      nearestDistance = crossing.distance;
      transmittedBody = incidentBody;
    } else if (coincident && PRECEDENCE[element.kind] > PRECEDENCE[coincident.element.kind]) {
      nearest = crossing;
    }
    if (element.kind === 'body' && crossing.isLeaving) {
      incidentBody ??= element;
    }
    if (element.kind === 'body' && crossing.isLeaving === isBeyond) {
      transmittedBody ??= element;
    }
  }

  if (nearest === null) {
    return null;
  }
  if (incidentBody === transmittedBody && nearest.element.kind === 'body') {
    // An upper body covers this face.
    const origin = movePoint(ray.origin, ray.direction, nearestDistance);
    return findIntersection({ origin, direction: ray.direction }, system, incidentBody, null);
  }
  return createIntersection(ray, nearest, incidentBody, transmittedBody, system.ambientIndex);
}

/** Continues a trace with `ray`, which leaves `previous` back into its medium or onward. */
export function findNextIntersection(
  ray: Ray,
  system: OpticalSystem,
  previous: Intersection,
  isReflected: boolean,
): Intersection | null {
  const enclosingBody = isReflected ? previous.incidentBody : previous.transmittedBody;
  const hasLeftConvexElement = previous.isLeaving !== isReflected && previous.element.isConvex;
  return findIntersection(
    ray,
    system,
    enclosingBody,
    hasLeftConvexElement ? previous.element : null,
  );
}
