import type { Point, Rectangle, Segment } from '../../../types/geometry';
import type { Ray } from '../../optics/surfaces';
import { crossesRectangle } from '../rectangles';
import { movePoint, subtractPoints } from '../vectors';

/** Returns the multiple of `ray.direction` at which `ray` leaves the rectangle with these corners. */
export function computeDistanceToEdge(ray: Ray, topLeft: Point, bottomRight: Point): number {
  const distances = (['x', 'y'] as const).map(axis => {
    const limit = ray.direction[axis] < 0 ? topLeft[axis] : bottomRight[axis];
    return ray.direction[axis] === 0 ? Infinity : (limit - ray.origin[axis]) / ray.direction[axis];
  });
  return Math.min(...distances);
}

/** Returns the point at which `segment` enters `area`, or its end when it does not. */
export function findVisibleEnd(segment: Segment, area: Rectangle): Point {
  if (!crossesRectangle(segment, area)) {
    return segment.end;
  }
  // The segment enters where its reverse leaves.
  const reverse = { origin: segment.end, direction: subtractPoints(segment.start, segment.end) };
  const bottomRight = { x: area.x + area.width, y: area.y + area.height };
  return movePoint(
    segment.end,
    reverse.direction,
    computeDistanceToEdge(reverse, area, bottomRight),
  );
}
