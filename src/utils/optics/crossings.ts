// The tracer's loops are indexed and its vector arithmetic is written out, because Hermes has no
// JIT to remove an iterator or to inline a call.
import { CONTACT_TOLERANCE, type Face } from './faces';
import type { OpticalElement } from './opticalSystem';
import type { Ray } from './surfaces';

/** Extends a face at both ends, so that rounding cannot let a ray pass between two faces. */
const MIN_END_CLEARANCE = -1e-9;
/** A discriminant within this distance of 0 is a tangent ray. */
const TANGENT_TOLERANCE = 1e-12;

/** The first point ahead of a ray at which it meets a face of `element`. */
export interface Crossing {
  element: OpticalElement;
  face: Face;
  distance: number;
  /** The cosine of the angle of incidence. */
  cosine: number;
  /** Whether the ray comes from the inside. For a body, its origin is then in that body. */
  isLeaving: boolean;
  /** The approximate distance from the point to the nearer end of `face`. */
  endClearance: number;
}

function crossFlatFace(ray: Ray, element: OpticalElement, face: Face): Crossing | null {
  const { origin, direction } = ray;
  const { x: normalX, y: normalY } = face.normal;
  const x = face.midpoint.x - origin.x;
  const y = face.midpoint.y - origin.y;
  const signedCosine = normalX * direction.x + normalY * direction.y;
  const depth = normalX * x + normalY * y;
  const isLeaving = signedCosine > 0;
  if ((isLeaving ? depth : -depth) <= CONTACT_TOLERANCE) {
    return null;
  }
  const offset = (x * direction.y - y * direction.x) / signedCosine;
  const endClearance = offset > 0 ? face.endDistance - offset : face.endDistance + offset;
  if (endClearance < MIN_END_CLEARANCE) {
    return null;
  }
  const cosine = isLeaving ? signedCosine : -signedCosine;
  return { element, face, distance: depth / signedCosine, cosine, isLeaving, endClearance };
}

/**
 * With p measured from its midpoint, a face satisfies curvature·|p|² + 2·p·normal = 0. Along the
 * ray that is curvature·t² + 2·linearTerm·t + constantTerm = 0.
 */
function crossCurvedFace(ray: Ray, element: OpticalElement, face: Face): Crossing | null {
  const { origin, direction } = ray;
  const { midpoint, normal, curvature } = face;
  const x = origin.x - midpoint.x;
  const y = origin.y - midpoint.y;
  const along = x * direction.x + y * direction.y;
  const linearTerm = curvature * along + normal.x * direction.x + normal.y * direction.y;
  const height = (curvature * (x * x + y * y)) / 2 + normal.x * x + normal.y * y;
  const constantTerm = Math.abs(height) <= CONTACT_TOLERANCE ? 0 : 2 * height;
  const discriminant = linearTerm * linearTerm - curvature * constantTerm;
  if (discriminant < -TANGENT_TOLERANCE) {
    return null;
  }
  const cosine = discriminant > TANGENT_TOLERANCE ? Math.sqrt(discriminant) : 0;
  // This form of the roots has no cancellation, and gives the nearer one first.
  const pivot = linearTerm > 0 ? -linearTerm - cosine : cosine - linearTerm;
  for (let rootIndex = 0; rootIndex < 2; rootIndex += 1) {
    const distance = rootIndex === 0 ? constantTerm / pivot : pivot / curvature;
    if (distance > CONTACT_TOLERANCE) {
      const offset = Math.hypot(x + direction.x * distance, y + direction.y * distance);
      const endClearance = face.endDistance - offset;
      if (endClearance >= MIN_END_CLEARANCE) {
        const isLeaving = rootIndex === 0 ? linearTerm > 0 : linearTerm <= 0;
        // A ray that only touches a body neither enters nor leaves it, as at a vertex.
        const touchesBody = cosine === 0 && element.kind === 'body';
        return {
          element,
          face,
          distance,
          cosine,
          isLeaving,
          endClearance: touchesBody ? 0 : endClearance,
        };
      }
    }
  }
  return null;
}

/** `startsInside` is true when `element` is known to contain the ray's origin. */
export function findCrossing(
  ray: Ray,
  element: OpticalElement,
  startsInside: boolean,
): Crossing | null {
  const { faces, isConvex } = element;
  let nearest: Crossing | null = null;
  for (let faceIndex = 0; faceIndex < faces.length; faceIndex += 1) {
    const face = faces[faceIndex] as Face;
    const crossing =
      face.curvature === 0
        ? crossFlatFace(ray, element, face)
        : crossCurvedFace(ray, element, face);
    if (crossing === null) {
      continue;
    }
    // A line enters a convex element once and leaves it once.
    if (isConvex && crossing.isLeaving === startsInside) {
      return crossing;
    }
    nearest = nearest === null || crossing.distance < nearest.distance ? crossing : nearest;
  }
  return nearest;
}
