import type { Point, Viewport } from '../../../types/geometry';
import { computeSourceAngle } from '../../scene/source';
import { computeContentArea, computeRangeFraction } from '../../scene/canvasLayout';
import type { Projection } from '../../scene/projection';
import { THICKNESS_RANGE } from './blockModel';

/** The thinnest block is drawn this high, which holds its name. */
const MIN_BLOCK_HEIGHT_EM = 1.9;

function locateEntry(viewport: Viewport, hasHandle: boolean): Point {
  const { y, width, height } = computeContentArea(viewport);
  return { x: width * (hasHandle ? 0.38 : 0.41), y: y + height * (hasHandle ? 0.37 : 0.3) };
}

/** A figure draws every thickness at one size. */
export function computeBlockProjection(
  thicknessCm: number,
  viewport: Viewport,
  hasHandle: boolean,
): Projection {
  const origin = locateEntry(viewport, hasHandle);
  const { height } = computeContentArea(viewport);
  if (!hasHandle) {
    return { origin, scale: height * 0.37 };
  }
  const minHeight = viewport.labelFontSize * MIN_BLOCK_HEIGHT_EM;
  const fraction = computeRangeFraction(thicknessCm, THICKNESS_RANGE);
  return { origin, scale: minHeight + (height * 0.4 - minHeight) * fraction };
}

export function computeDraggedBlockIncidence(point: Point, viewport: Viewport): number | null {
  const entry = locateEntry(viewport, true);
  return computeSourceAngle(entry.x - point.x, entry.y - point.y);
}
