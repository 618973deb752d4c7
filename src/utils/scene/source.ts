import type { Point } from '../../types/geometry';
import { atan2Deg } from '../math/angles';
import { HANDLE_INSET, HANDLE_RADIUS } from './labelLayout';

/** Returns the largest distance from `center` at which a handle fits above it and to its left. */
export function computeSourceRadius(center: Point): number {
  return Math.max(HANDLE_RADIUS, Math.min(center.x - HANDLE_INSET.x, center.y - HANDLE_INSET.y));
}

/**
 * Returns the angle from the normal, in [0, 90], of a source dragged these distances along the
 * surface and along the normal. Returns null past both lines, where the angle must stay at
 * whichever limit it reached.
 */
export function computeSourceAngle(surfaceDistance: number, normalDistance: number): number | null {
  if (surfaceDistance <= 0 && normalDistance <= 0) {
    return null;
  }
  return atan2Deg(Math.max(0, surfaceDistance), Math.max(0, normalDistance));
}
