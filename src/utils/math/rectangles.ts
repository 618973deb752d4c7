import type { Point, Rectangle, Segment } from '../../types/geometry';
import type { Ray } from '../optics/surfaces';
import { computeCrossProduct, subtractPoints } from './vectors';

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

/** A segment crosses a rectangle when their bounds overlap and it has corners on both sides. */
export function crossesRectangle({ start, end }: Segment, rectangle: Rectangle): boolean {
  const segmentBounds = {
    x: Math.min(start.x, end.x),
    y: Math.min(start.y, end.y),
    width: Math.abs(end.x - start.x),
    height: Math.abs(end.y - start.y),
  };
  if (!overlapsRectangle(segmentBounds, rectangle)) {
    return false;
  }
  const direction = subtractPoints(end, start);
  const sides = getCorners(rectangle).map(corner =>
    computeCrossProduct(direction, subtractPoints(corner, start)),
  );
  return Math.min(...sides) <= 0 && Math.max(...sides) >= 0;
}

/** Returns the multiple of `ray.direction` at which `ray` leaves the rectangle with these corners. */
export function computeDistanceToEdge(ray: Ray, topLeft: Point, bottomRight: Point): number {
  const distances = (['x', 'y'] as const).map(axis => {
    const limit = ray.direction[axis] < 0 ? topLeft[axis] : bottomRight[axis];
    return ray.direction[axis] === 0 ? Infinity : (limit - ray.origin[axis]) / ray.direction[axis];
  });
  return Math.min(...distances);
}
