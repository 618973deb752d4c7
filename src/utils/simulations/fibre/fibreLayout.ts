import type { Point, Viewport } from '../../../types/geometry';
import { clampValue } from '../../math/rounding';
import { computeContentArea } from '../../scene/canvasLayout';
import type { Projection } from '../../scene/projection';
import { computeSourceAngle } from '../../scene/source';
import { MIN_TRACED_LENGTH, type FibreModel } from './fibreModel';

/** The first hit on the wall is within this fraction of the visible length, down to `MIN_ZOOM`. */
const MAX_WALL_FRACTION = 0.4;
const MIN_ZOOM = 0.25;

function locateEntry({ width, height }: Viewport, hasHandle: boolean): Point {
  return { x: width * (hasHandle ? 0.38 : 0.31), y: height / 2 };
}

/**
 * Zooms out for a shallow ray, to show what happens at the wall. The zoom does not depend on the
 * cladding, so it does not reveal whether the ray leaks.
 */
export function computeFibreProjection(
  { trace }: FibreModel,
  viewport: Viewport,
  hasHandle: boolean,
): Projection {
  const { width, height } = computeContentArea(viewport);
  const origin = locateEntry(viewport, hasHandle);
  const maxScale = Math.max(Math.min(height * 0.125, width * 0.075), width / MIN_TRACED_LENGTH);
  const wallX = trace.hits[1]?.point.x ?? Infinity;
  const scale = ((width - origin.x) * MAX_WALL_FRACTION) / wallX;
  return { origin, scale: clampValue(scale, maxScale * MIN_ZOOM, maxScale) };
}

export function computeDraggedFibreEntry(point: Point, viewport: Viewport): number | null {
  const entry = locateEntry(viewport, true);
  return computeSourceAngle(entry.y - point.y, entry.x - point.x);
}
