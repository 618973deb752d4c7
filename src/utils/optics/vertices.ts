// A vertex is the end of a face, or a point where two faces cross. It has no normal.
import { computeCrossProduct, movePoint, normalizeVector, subtractPoints } from '../math/vectors';
import type { Crossing } from './crossings';
import { computeFaceNormal } from './faces';
import type { Ray } from './surfaces';

/** A ray that meets a face within this distance of a vertex is aimed just beside it. */
export const VERTEX_CLEARANCE = 1e-5;
/** Faces whose normals have a smaller cross product are parallel. */
const PARALLEL_TOLERANCE = 1e-6;

/** Returns whether the faces of two crossings at one point cross each other there. */
export function meetAtAngle(
  { origin, direction }: Ray,
  first: Crossing,
  second: Crossing,
): boolean {
  const point = movePoint(origin, direction, first.distance);
  const sine = computeCrossProduct(
    computeFaceNormal(first.face, point),
    computeFaceNormal(second.face, point),
  );
  return Math.abs(sine) > PARALLEL_TOLERANCE;
}

/** Returns the ray from the same origin that meets the face of `crossing` clear of its end. */
export function aimBesideVertex({ origin, direction }: Ray, { face, distance }: Crossing): Ray {
  const vertex = movePoint(origin, direction, distance);
  const side = computeCrossProduct(direction, subtractPoints(face.midpoint, vertex)) < 0 ? -1 : 1;
  const target = movePoint(
    vertex,
    { x: -direction.y, y: direction.x },
    2 * side * VERTEX_CLEARANCE,
  );
  return { origin, direction: normalizeVector(subtractPoints(target, origin)) };
}
