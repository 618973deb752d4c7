import type { Point, Viewport } from '../../types/geometry';
import type { ScenePart } from '../../types/scene';
import { atan2Deg } from '../math/angles';
import { computeHeading, movePoint } from '../math/vectors';
import { RAY_COLOR } from '../optics/spectrum';

/** The radius of the visible part of a handle. */
export const HANDLE_RADIUS = 20;
/** The least distance of a handle's center from an edge. The sides have a back-swipe area. */
export const HANDLE_INSET: Point = { x: HANDLE_RADIUS + 20, y: HANDLE_RADIUS + 6 };
/** The distance from the center of a source's handle to the aperture of its lamp. */
const APERTURE_OFFSET = 6;
/** The ray width at which a lamp's scale is 1. */
const REFERENCE_RAY_WIDTH = 2.25;

export function computeLampScale({ rayWidth }: Viewport): number {
  return Math.sqrt(rayWidth / REFERENCE_RAY_WIDTH);
}

export function createHandlePart(id: string, center: Point): ScenePart {
  return { handles: [{ id, center }] };
}

/** Draws a lamp that points along the unit vector `direction`, with the handle `source` on it. */
export function createSourceLamp(center: Point, direction: Point, color = RAY_COLOR): ScenePart {
  const position = movePoint(center, direction, APERTURE_OFFSET);
  return {
    lamps: [{ id: 'source', kind: 'ray', position, headingDeg: computeHeading(direction), color }],
    ...createHandlePart('source', center),
  };
}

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
