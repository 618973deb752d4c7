import type { Rectangle, Size } from '../../types/geometry';
import type { NumberRange } from '../../types/simulation';
import { computeDistanceToEdge } from '../math/rectangles';
import { ORIGIN } from '../math/vectors';
import { clampValue } from '../math/rounding';
import type { Ray } from '../optics/surfaces';

const MAX_CONTENT_ASPECT_RATIO = 1.2;

/** Returns the area for the apparatus: the whole canvas, or the middle of a tall one. */
export function computeContentArea({ width, height }: Size): Rectangle {
  const contentHeight = Math.min(height, width * MAX_CONTENT_ASPECT_RATIO);
  return { x: 0, y: (height - contentHeight) / 2, width, height: contentHeight };
}

export function computeArcRadius(size: Size): number {
  return Math.round(clampValue(computeContentArea(size).height * 0.115, 22, 64));
}

/** Returns the position of `value` in `range`, limited to [0, 1]. */
export function computeRangeFraction(value: number, { min, max }: NumberRange): number {
  return clampValue((value - min) / (max - min), 0, 1);
}

/** Returns the distance after which `ray` has left the canvas for good. */
export function computeEdgeDistance(ray: Ray, { width, height }: Size): number {
  return Math.max(0, computeDistanceToEdge(ray, ORIGIN, { x: width, y: height }));
}
