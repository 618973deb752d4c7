import type { Point, Rectangle, Segment } from '../../../types/geometry';
import { computeDistanceToEdge, crossesRectangle } from '../../math/rectangles';
import { movePoint, subtractPoints } from '../../math/vectors';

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
