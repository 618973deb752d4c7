import type { Point, Rectangle, Segment } from '../../types/geometry';
import { sumValues } from './collections';
import { clampValue } from './rounding';
import {
  computeCrossProduct,
  computeDistance,
  computeDotProduct,
  movePoint,
  subtractPoints,
} from './vectors';

/** Edge `index` runs from vertex `index` to the next one. */
export function listEdges(vertices: readonly Point[]): Segment[] {
  return vertices.map((start, index) => ({
    start,
    end: vertices[(index + 1) % vertices.length] ?? start,
  }));
}

/** The result is positive when `vertices` are clockwise on the screen. */
export function computeSignedArea(vertices: readonly Point[]): number {
  return sumValues(listEdges(vertices).map(edge => computeCrossProduct(edge.start, edge.end))) / 2;
}

/** `points` must not be empty. */
export function computeBounds(points: readonly Point[]): Rectangle {
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export function computeSegmentDistance(point: Point, { start, end }: Segment): number {
  const edge = subtractPoints(end, start);
  const squaredLength = computeDotProduct(edge, edge);
  const along = computeDotProduct(subtractPoints(point, start), edge);
  const fraction = squaredLength === 0 ? 0 : clampValue(along / squaredLength, 0, 1);
  return computeDistance(point, movePoint(start, edge, fraction));
}

function straddlesLine({ start, end }: Segment, line: Segment): boolean {
  const direction = subtractPoints(line.end, line.start);
  const startSide = computeCrossProduct(direction, subtractPoints(start, line.start));
  return startSide * computeCrossProduct(direction, subtractPoints(end, line.start)) < 0;
}

/** Returns true when no edges cross and each vertex is `clearance` from every edge but its own. */
export function isSimplePolygon(vertices: readonly Point[], clearance: number): boolean {
  const edges = listEdges(vertices);
  return edges.every((edge, edgeIndex) =>
    edges.every((other, otherIndex) => {
      const startsOnEdge =
        otherIndex === edgeIndex || otherIndex === (edgeIndex + 1) % edges.length;
      const isClear = startsOnEdge || computeSegmentDistance(other.start, edge) >= clearance;
      return isClear && !(straddlesLine(edge, other) && straddlesLine(other, edge));
    }),
  );
}

/** Applies the even-odd rule to a line from `point` to the right. */
export function containsPoint(vertices: readonly Point[], { x, y }: Point): boolean {
  const crossedEdges = listEdges(vertices).filter(
    ({ start, end }) =>
      start.y > y !== end.y > y &&
      x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y),
  );
  return crossedEdges.length % 2 === 1;
}
