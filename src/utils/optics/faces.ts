import type { Arc, Point, Segment } from '../../types/geometry';
import { sinDeg } from '../math/angles';
import { computeDistance, createDirection, interpolatePoints, movePoint } from '../math/vectors';

/** A point within this distance of a face lies on it. */
export const CONTACT_TOLERANCE = 1e-7;

/**
 * A segment or a circular arc. It is described from its midpoint, not from a center of curvature,
 * so that one equation covers both and a nearly flat arc loses no precision.
 */
export interface Face {
  midpoint: Point;
  /** The unit normal at `midpoint` that points to the outside. */
  normal: Point;
  /** The reciprocal of the radius: positive when convex, negative when concave and 0 when flat. */
  curvature: number;
  /** The straight distance from `midpoint` to either end. It is Infinity for a full circle. */
  endDistance: number;
}

/** The inside is to the right of start → end on the screen: list a polygon's edges clockwise. */
export function createFlatFace({ start, end }: Segment): Face {
  const length = computeDistance(start, end);
  return {
    midpoint: interpolatePoints(start, end, 0.5),
    normal: { x: (end.y - start.y) / length, y: (start.x - end.x) / length },
    curvature: 0,
    endDistance: length / 2,
  };
}

/** The inside is the side of the center. `sweepDeg` is in (0, 360]. */
export function createArcFace({ center, radius, startDeg, sweepDeg }: Arc): Face {
  const normal = createDirection(startDeg + sweepDeg / 2);
  return {
    midpoint: movePoint(center, normal, radius),
    normal,
    curvature: 1 / radius,
    endDistance: sweepDeg === 360 ? Infinity : 2 * radius * sinDeg(sweepDeg / 4),
  };
}

/** Returns the outward unit normal of `face` at `point`, which lies on it. */
export function computeFaceNormal({ midpoint, normal, curvature }: Face, point: Point): Point {
  const x = normal.x + curvature * (point.x - midpoint.x);
  const y = normal.y + curvature * (point.y - midpoint.y);
  // The length differs from 1 only by rounding, but each reflection would multiply that error.
  const length = Math.sqrt(x * x + y * y);
  return { x: x / length, y: y / length };
}

/** Returns the chord of `face`, which is not a full circle, with the inside to its right. */
export function computeFaceChord({ midpoint, normal, curvature, endDistance }: Face): Segment {
  const sagitta = (curvature * endDistance ** 2) / 2;
  const halfLength = Math.sqrt(endDistance ** 2 - sagitta ** 2);
  const middle = movePoint(midpoint, normal, -sagitta);
  const tangent = { x: -normal.y, y: normal.x };
  return {
    start: movePoint(middle, tangent, -halfLength),
    end: movePoint(middle, tangent, halfLength),
  };
}

/** Returns how far the middle of a lens face extends past its rim. It has the sign of `radius`. */
export function computeSagitta(radius: number | null, diameter: number): number {
  const halfDiameter = diameter / 2;
  return radius === null
    ? 0
    : halfDiameter ** 2 / (radius * (1 + Math.sqrt(1 - (halfDiameter / radius) ** 2)));
}
