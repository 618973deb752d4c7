import type { Point, Size } from '../../../types/geometry';
import { clampValue } from '../../math/rounding';
import { computeSourceAngle, computeSourceRadius } from '../../scene/source';
import { getCanvasCenter } from '../../scene/viewport';

interface BoundaryLayout {
  /** The point of incidence. */
  center: Point;
  /** The distance of the source, and of the protractor's scale, from `center`. */
  sourceRadius: number;
  arcRadius: number;
}

export function computeBoundaryLayout(size: Size): BoundaryLayout {
  const center = getCanvasCenter(size);
  const sourceRadius = computeSourceRadius(center);
  return {
    center,
    sourceRadius,
    arcRadius: Math.round(clampValue(sourceRadius * 0.36, 28, 90)),
  };
}

export function computeDraggedIncidence(point: Point, size: Size): number | null {
  const { center } = computeBoundaryLayout(size);
  return computeSourceAngle(center.x - point.x, center.y - point.y);
}
