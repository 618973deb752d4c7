import type { Point, Size } from '../../../types/geometry';
import { clampValue } from '../../numbers/rounding';
import { atan2Deg } from '../angles';
import { HANDLE_RADIUS } from '../labelLayout';

/** The headings of the normal's two halves. */
export const UP_DEG = -90;
export const DOWN_DEG = 90;

/** Keeps the handle out of the system's back-swipe area at the edge of the screen. */
const HANDLE_SIDE_MARGIN = 20;
const HANDLE_TOP_MARGIN = 6;

export interface BoundaryLayout {
  /** The point of incidence. */
  center: Point;
  /** The distance of the source, and of the protractor's scale, from `center`. */
  sourceRadius: number;
  arcRadius: number;
}

export function computeBoundaryLayout({ width, height }: Size): BoundaryLayout {
  const center = { x: width / 2, y: height / 2 };
  const availableRadius = Math.min(center.x - HANDLE_SIDE_MARGIN, center.y - HANDLE_TOP_MARGIN);
  const sourceRadius = Math.max(HANDLE_RADIUS, availableRadius - HANDLE_RADIUS);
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
