import type { Point, Segment } from '../../types/geometry';
import { atan2Deg, cosDeg, sinDeg } from './angles';

export const ORIGIN: Point = { x: 0, y: 0 };

/** Returns the unit vector at `headingDeg`, clockwise on the screen from the positive x axis. */
export function createDirection(headingDeg: number): Point {
  return { x: cosDeg(headingDeg), y: sinDeg(headingDeg) };
}

/** The inverse of `createDirection`. The result is in [-180, 180]. */
export function computeHeading(vector: Point): number {
  return atan2Deg(vector.y, vector.x);
}

export function subtractPoints(end: Point, start: Point): Point {
  return { x: end.x - start.x, y: end.y - start.y };
}

export function scaleVector(vector: Point, factor: number): Point {
  return { x: vector.x * factor, y: vector.y * factor };
}

/** Returns the unit vector along `vector`, which must not be zero. */
export function normalizeVector(vector: Point): Point {
  return scaleVector(vector, 1 / Math.hypot(vector.x, vector.y));
}

/** Returns the unit vector from `start` to `end`, or the positive x axis when they coincide. */
export function computeDirection({ start, end }: Segment): Point {
  return createDirection(computeHeading(subtractPoints(end, start)));
}

/** Returns `origin + direction * distance`. */
export function movePoint(origin: Point, direction: Point, distance: number): Point {
  return { x: origin.x + direction.x * distance, y: origin.y + direction.y * distance };
}

export function getPolarPoint(center: Point, headingDeg: number, distance: number): Point {
  return movePoint(center, createDirection(headingDeg), distance);
}

export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return movePoint(start, subtractPoints(end, start), fraction);
}

export function computeDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function computeDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

/** The result is positive when `second` is clockwise on the screen from `first`. */
export function computeCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

/** Returns the clockwise angle from `first` to `second`, in [-180, 180]. */
export function computeAngleBetween(first: Point, second: Point): number {
  return atan2Deg(computeCrossProduct(first, second), computeDotProduct(first, second));
}

/** Rotates `vector` clockwise on the screen. */
export function rotateVector(vector: Point, angleDeg: number): Point {
  const cosine = cosDeg(angleDeg);
  const sine = sinDeg(angleDeg);
  return { x: vector.x * cosine - vector.y * sine, y: vector.x * sine + vector.y * cosine };
}

interface SegmentMeasures {
  midpoint: Point;
  length: number;
  headingDeg: number;
}

export function measureSegment({ start, end }: Segment): SegmentMeasures {
  return {
    midpoint: interpolatePoints(start, end, 0.5),
    length: computeDistance(start, end),
    headingDeg: computeHeading(subtractPoints(end, start)),
  };
}
