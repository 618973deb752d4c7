import type { Point, Segment, Viewport } from '../../../types/geometry';
import type { Projection } from '../../scene/projection';
import { HANDLE_INSET, HANDLE_RADIUS } from '../../scene/source';
import { CURVATURE_RANGE, type LensFocus } from './lensModel';
import { LENS_HALF_HEIGHT_CM } from './lensShape';

// The least length of the axis that is visible.
const LAB_WIDTH_CM = 16.5;
const FIGURE_WIDTH_CM = 13;

const TRACK_GAP = HANDLE_RADIUS * 2.2;

/** The Lab keeps the lens in the middle, because a drag takes the focus to either side. */
export function computeLabProjection({ width, height }: Viewport): Projection {
  const maxHalfHeight = Math.max(1, height / 2 - HANDLE_INSET.y - HANDLE_RADIUS - 4);
  return {
    origin: { x: width / 2, y: height / 2 },
    scale: Math.min(width / LAB_WIDTH_CM, maxHalfHeight / LENS_HALF_HEIGHT_CM),
  };
}

/** A figure gives most of its width to the side of the focus. */
export function computeFigureProjection(
  { width, height }: Viewport,
  focus: LensFocus | null,
): Projection {
  return {
    origin: { x: width * (focus?.kind === 'virtual' ? 0.64 : 0.33), y: height * 0.45 },
    scale: Math.min(width / FIGURE_WIDTH_CM, (height * 0.32) / LENS_HALF_HEIGHT_CM),
  };
}

/** Returns the line above the lens along which the handle moves, from concave to convex. */
export function computeHandleTrack(viewport: Viewport): Segment {
  const { origin, scale } = computeLabProjection(viewport);
  const y = Math.max(HANDLE_INSET.y, origin.y - LENS_HALF_HEIGHT_CM * scale - TRACK_GAP);
  const halfLength = viewport.width * 0.18;
  return { start: { x: origin.x - halfLength, y }, end: { x: origin.x + halfLength, y } };
}

export function computeDraggedCurvature(point: Point, viewport: Viewport): number {
  const { start, end } = computeHandleTrack(viewport);
  const { min, max } = CURVATURE_RANGE;
  return min + ((max - min) * (point.x - start.x)) / (end.x - start.x);
}
