import type { Point } from '../../../types/geometry';
import {
  computeCrossProduct,
  createDirection,
  movePoint,
  ORIGIN,
  subtractPoints,
} from '../../math/vectors';
import { createFlatFace } from '../../optics/faces';
import type { Surface, Ray } from '../../optics/surfaces';

export const RIGHT: Point = { x: 1, y: 0 };
export const LEFT: Point = { x: -1, y: 0 };

/** Half the length of a surface that stands for an unbounded one. */
const UNBOUNDED_HALF_LENGTH = 1e5;
/** Directions whose cross product is smaller differ only by rounding. */
const PARALLEL_TOLERANCE = 1e-13;

/** Creates an unbounded horizontal surface at `y`. */
export function createHorizontalSurface(
  id: string,
  y: number,
  aboveIndex: number,
  belowIndex: number,
): Surface {
  const start = { x: -UNBOUNDED_HALF_LENGTH, y };
  const face = createFlatFace({ start, end: { x: UNBOUNDED_HALF_LENGTH, y } });
  return { id, face, outsideIndex: aboveIndex, insideIndex: belowIndex };
}

/** Creates a ray with the heading `headingDeg` that reaches the origin after `distance`. */
export function aimRayAtOrigin(headingDeg: number, distance: number): Ray {
  const direction = createDirection(headingDeg);
  return { origin: movePoint(ORIGIN, direction, -distance), direction };
}

/** Returns where the lines of two rays cross, ahead or behind. Returns null for parallel rays. */
export function intersectLines(first: Ray, second: Ray): Point | null {
  const sine = computeCrossProduct(first.direction, second.direction);
  if (Math.abs(sine) < PARALLEL_TOLERANCE) {
    return null;
  }
  const offset = subtractPoints(second.origin, first.origin);
  return movePoint(
    first.origin,
    first.direction,
    computeCrossProduct(offset, second.direction) / sine,
  );
}
