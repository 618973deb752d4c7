import type { Point, Viewport } from '../../../types/geometry';
import { atan2Deg } from '../../geometry/angles';
import { clampValue } from '../../numbers/rounding';
import { computeContentArea } from '../drawing/canvasLayout';
import type { Projection } from '../drawing/projection';
import { THICKNESS_RANGE } from './blockModel';

function locateEntry(viewport: Viewport, hasHandle: boolean): Point {
  const { y, width, height } = computeContentArea(viewport);
  return { x: width * 0.41, y: y + height * (hasHandle ? 0.37 : 0.3) };
}

/** A figure draws every thickness at one size. */
export function computeBlockProjection(
  thicknessCm: number,
  viewport: Viewport,
  hasHandle: boolean,
): Projection {
  const { min, max } = THICKNESS_RANGE;
  const heightFraction = hasHandle ? (0.4 * clampValue(thicknessCm, min, max)) / max : 0.37;
  return {
    origin: locateEntry(viewport, hasHandle),
    scale: computeContentArea(viewport).height * heightFraction,
  };
}

/** Returns null past both the normal and the top face, where the angle stays at its limit. */
export function computeDraggedBlockIncidence(point: Point, viewport: Viewport): number | null {
  const entry = locateEntry(viewport, true);
  return point.x >= entry.x && point.y >= entry.y
    ? null
    : atan2Deg(entry.x - point.x, entry.y - point.y);
}
