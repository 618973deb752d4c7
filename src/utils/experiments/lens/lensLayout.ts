import type { Point, Segment, Viewport } from '../../../types/geometry';
import { HANDLE_RADIUS } from '../../geometry/labelLayout';
import { HANDLE_INSET } from '../drawing/canvasLayout';
import type { Projection } from '../drawing/projection';
import { CURVATURE_RANGE } from './lensModel';
import { LENS_HALF_HEIGHT_CM } from './lensShape';

const MIN_VISIBLE_WIDTH_CM = 16.5;
const TRACK_GAP = HANDLE_RADIUS * 2.2;

export function computeLensProjection({ width, height }: Viewport, hasHandle: boolean): Projection {
  const maxHalfHeight = hasHandle ? height / 2 - HANDLE_INSET.y - HANDLE_RADIUS - 4 : height * 0.36;
  return {
    origin: { x: width / 2, y: height / 2 },
    scale: Math.min(width / MIN_VISIBLE_WIDTH_CM, Math.max(1, maxHalfHeight) / LENS_HALF_HEIGHT_CM),
  };
}

/** Returns the line above the lens along which the handle moves, from concave to convex. */
export function computeHandleTrack(viewport: Viewport): Segment {
  const { origin, scale } = computeLensProjection(viewport, true);
  const y = Math.max(HANDLE_INSET.y, origin.y - LENS_HALF_HEIGHT_CM * scale - TRACK_GAP);
  const halfLength = viewport.width * 0.19;
  return { start: { x: origin.x - halfLength, y }, end: { x: origin.x + halfLength, y } };
}

export function computeDraggedCurvature(point: Point, viewport: Viewport): number {
  const { start, end } = computeHandleTrack(viewport);
  const { min, max } = CURVATURE_RANGE;
  return min + ((max - min) * (point.x - start.x)) / (end.x - start.x);
}
