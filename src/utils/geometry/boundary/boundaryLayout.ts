import type { Point, Size } from '../../../types/geometry';
import { clampValue } from '../../numbers/rounding';
import { atan2Deg } from '../angles';
import { HANDLE_INSET, HANDLE_RADIUS } from '../labelLayout';

export interface BoundaryLayout {
  /** The point of incidence. */
  center: Point;
  /** The distance of the source, and of the protractor's scale, from `center`. */
  sourceRadius: number;
  arcRadius: number;
}

export function computeBoundaryLayout({ width, height }: Size): BoundaryLayout {
  const center = { x: width / 2, y: height / 2 };
  const availableRadius = Math.min(center.x - HANDLE_INSET.x, center.y - HANDLE_INSET.y);
  const sourceRadius = Math.max(HANDLE_RADIUS, availableRadius);
  return {
    center,
    sourceRadius,
    arcRadius: Math.round(clampValue(sourceRadius * 0.42, 30, 90)),
  };
}

/**
 * Returns the angle of incidence, in [0, 90], for a source dragged to `point`. Returns null past
 * both the normal and the boundary, where the angle must stay at whichever limit it reached.
 */
export function computeDraggedIncidence(point: Point, size: Size): number | null {
  const { center } = computeBoundaryLayout(size);
  const leftDistance = Math.max(0, center.x - point.x);
  const upDistance = Math.max(0, center.y - point.y);
  return leftDistance === 0 && upDistance === 0 ? null : atan2Deg(leftDistance, upDistance);
}
