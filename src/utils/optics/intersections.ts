import type { Point } from '../../types/geometry';
import {
  computeCrossProduct,
  computeDistance,
  movePoint,
  scaleVector,
  subtractPoints,
} from '../math/vectors';
import { CONTACT_TOLERANCE, findCrossings, type Crossing } from './crossings';
import { computeFaceNormal } from './faces';
import type { OpticalBody, OpticalElement, OpticalSystem } from './opticalSystem';
import type { Ray } from './surfaces';

/** A ray that meets a face within this distance of a vertex is moved along that face. */
const VERTEX_CLEARANCE = 1e-5;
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
  point: Point;
  /** The unit normal that points away from the side of the incoming ray. */
  forwardNormal: Point;
  /** The uppermost bodies before and beyond `point`. Null is the ambient medium. */
  incidentBody: OpticalBody | null;
  transmittedBody: OpticalBody | null;
  incidentIndex: number;
  transmittedIndex: number;
}

function selectNearer(first: Crossing, second: Crossing): Crossing {
  return second.distance < first.distance ? second : first;
}

function isAtVertex({ endClearance }: Crossing): boolean {
  return endClearance < VERTEX_CLEARANCE;
}

/** Returns the ray from the same origin that meets the face of `crossing` clear of its end. */
function aimBesideVertex({ origin, direction }: Ray, { face, distance }: Crossing): Ray {
  const vertex = movePoint(origin, direction, distance);
  const normal = computeFaceNormal(face, vertex);
  const side = Math.sign(computeCrossProduct(normal, subtractPoints(face.midpoint, vertex)));
  const target = movePoint(vertex, { x: -normal.y, y: normal.x }, 2 * side * VERTEX_CLEARANCE);
  const toTarget = subtractPoints(target, origin);
  return { origin, direction: scaleVector(toTarget, 1 / computeDistance(origin, target)) };
}

/** Returns the distance between two crossings along the normal of the farther one. */
function computeGap(nearer: Crossing, farther: Crossing): number {
  return (farther.distance - nearer.distance) * (farther.cosine + MIN_COSINE);
}

/** Merges the crossings that coincide with the nearest one, so that a shared face is met once. */
function mergeCrossings(
  ray: Ray,
  crossings: readonly Crossing[],
  ambientIndex: number,
): Intersection {
  const nearest = crossings.reduce(selectNearer);
  let acting = nearest;
  let incidentBody: OpticalBody | null = null;
  let transmittedBody: OpticalBody | null = null;
  for (let index = 0; index < crossings.length; index += 1) {
    const crossing = crossings[index] as Crossing;
    const { element, isLeaving } = crossing;
    const isCoincident = crossing === nearest || computeGap(nearest, crossing) <= CONTACT_TOLERANCE;
    if (element.kind === 'body') {
      incidentBody = isLeaving ? element : incidentBody;
      transmittedBody = isLeaving === isCoincident ? transmittedBody : element;
    }
    if (
      isCoincident &&
      crossing !== acting &&
      PRECEDENCE[element.kind] > PRECEDENCE[acting.element.kind]
    ) {
      acting = crossing;
    }
  }
  const { element, face, isLeaving } = acting;
  const point = movePoint(ray.origin, ray.direction, nearest.distance);
  const outwardNormal = face.curvature === 0 ? face.normal : computeFaceNormal(face, point);
  const intersection = {
    element,
    point,
    forwardNormal: isLeaving ? outwardNormal : scaleVector(outwardNormal, -1),
    incidentBody,
    transmittedBody,
    incidentIndex: incidentBody?.refractiveIndex ?? ambientIndex,
    transmittedIndex: transmittedBody?.refractiveIndex ?? ambientIndex,
  };
  if (element.kind === 'surface') {
    intersection.incidentIndex = isLeaving ? element.insideIndex : element.outsideIndex;
    intersection.transmittedIndex = isLeaving ? element.outsideIndex : element.insideIndex;
  }
  return intersection;
}

/** Returns where `ray` next meets a face that no later body covers, or null when it escapes. */
export function findIntersection(ray: Ray, system: OpticalSystem): Intersection | null {
  let aimedRay = ray;
  let crossings = findCrossings(ray, system.elements);
  if (crossings.some(isAtVertex)) {
    aimedRay = aimBesideVertex(ray, crossings.filter(isAtVertex).reduce(selectNearer));
    crossings = findCrossings(aimedRay, system.elements);
  }
  if (crossings.length === 0) {
    return null;
  }
  const intersection = mergeCrossings(aimedRay, crossings, system.ambientIndex);
  const { element, point, incidentBody, transmittedBody } = intersection;
  const isCovered = element.kind === 'body' && incidentBody === transmittedBody;
  return isCovered
    ? findIntersection({ origin: point, direction: ray.direction }, system)
    : intersection;
}
