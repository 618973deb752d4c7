import type { Arc, Point } from '../../types/geometry';
import { getPolarPoint } from '../math/vectors';

// These functions return SVG path data.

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
