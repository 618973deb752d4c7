// These functions return SVG path data.
import type { Arc, Point } from '../../types/geometry';
import { getPolarPoint, movePoint } from '../math/vectors';

export function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function createPolylinePath(points: readonly Point[]): string {
  return points.map((point, index) => `${index === 0 ? 'M' : 'L'}${formatPoint(point)}`).join('');
}

export function createPolygonPath(points: readonly Point[]): string {
  return `${createPolylinePath(points)}Z`;
}

/** `sweepDeg` must be in [-180, 180]. */
export function createArcPath({ center, radius, startDeg, sweepDeg }: Arc): string {
  const start = formatPoint(getPolarPoint(center, startDeg, radius));
  const end = formatPoint(getPolarPoint(center, startDeg + sweepDeg, radius));
  return `M${start}A${radius} ${radius} 0 0 ${sweepDeg > 0 ? 1 : 0} ${end}`;
}

export function createCirclePath(center: Point, radius: number): string {
  const left = formatPoint({ x: center.x - radius, y: center.y });
  const right = formatPoint({ x: center.x + radius, y: center.y });
  const halfTurn = `A${radius} ${radius} 0 0 1 `;
  return `M${left}${halfTurn}${right}${halfTurn}${left}Z`;
}

/** Returns a notched arrowhead that points along the unit vector `direction`. */
export function createArrowheadPath(tip: Point, direction: Point, length: number): string {
  const base = movePoint(tip, direction, -length);
  const across = { x: -direction.y, y: direction.x };
  return createPolygonPath([
    tip,
    movePoint(base, across, length * 0.42),
    movePoint(base, direction, length * 0.25),
    movePoint(base, across, -length * 0.42),
  ]);
}
