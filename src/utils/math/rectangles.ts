import type { Point, Rectangle, Segment } from '../../types/geometry';
import { clampValue } from './rounding';

export function createSquare(center: Point, halfSide: number): Rectangle {
  return expandRectangle({ ...center, width: 0, height: 0 }, halfSide);
}

export function expandRectangle({ x, y, width, height }: Rectangle, margin: number): Rectangle {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** Returns the corners clockwise from the top left. */
export function getCorners({ x, y, width, height }: Rectangle): Point[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function overlapsRectangle(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function containsRectangle(outer: Rectangle, inner: Rectangle): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

/** Returns the point of the rectangle that is nearest to `point`. */
export function clampPoint(point: Point, { x, y, width, height }: Rectangle): Point {
  return { x: clampValue(point.x, x, x + width), y: clampValue(point.y, y, y + height) };
}

/** A separating axis test on x, y and the segment's normal. Label layout calls it very often. */
export function crossesRectangle({ start, end }: Segment, rectangle: Rectangle): boolean {
  const { x, y, width, height } = rectangle;
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  // Twice the vector from the rectangle's center to the segment's midpoint.
  const offsetX = start.x + end.x - 2 * x - width;
  const offsetY = start.y + end.y - 2 * y - height;
  return (
    Math.abs(offsetX) < width + Math.abs(deltaX) &&
    Math.abs(offsetY) < height + Math.abs(deltaY) &&
    Math.abs(deltaX * offsetY - deltaY * offsetX) <=
      width * Math.abs(deltaY) + height * Math.abs(deltaX)
  );
}

/** Returns the multiple of `ray.direction` at which `ray` leaves the rectangle with these corners. */
export function computeDistanceToEdge(
  ray: { origin: Point; direction: Point },
  topLeft: Point,
  bottomRight: Point,
): number {
  const distances = (['x', 'y'] as const).map(axis => {
    const limit = ray.direction[axis] < 0 ? topLeft[axis] : bottomRight[axis];
    return ray.direction[axis] === 0 ? Infinity : (limit - ray.origin[axis]) / ray.direction[axis];
  });
  return Math.min(...distances);
}
