import type { Point, Viewport } from '../../../types/geometry';
import type { RayTrace } from '../../optics/traceRay';
import { computeSourceAngle } from '../../scene/source';
import { computeContentArea, computeRangeFraction } from '../../scene/canvasLayout';
import type { Projection } from '../../scene/projection';
import { THICKNESS_RANGE } from './blockModel';

/** The thinnest block is drawn this high, which holds its name. */
const MIN_BLOCK_HEIGHT_EM = 1.9;

function locateEntry(viewport: Viewport): Point {
  const { y, width, height } = computeContentArea(viewport);
  return { x: width * 0.42, y: y + height * 0.42 };
}

export function computeBlockProjection(thicknessCm: number, viewport: Viewport): Projection {
  const { height } = computeContentArea(viewport);
  const minHeight = viewport.labelFontSize * MIN_BLOCK_HEIGHT_EM;
  const fraction = computeRangeFraction(thicknessCm, THICKNESS_RANGE);
  return {
    origin: locateEntry(viewport),
    scale: minHeight + (height * 0.36 - minHeight) * fraction,
  };
}

/** A figure draws every thickness at one size, unless the ray would then exit out of view. */
export function computeBlockFigureProjection(
  { finalRay }: RayTrace,
  viewport: Viewport,
): Projection {
  const { y, width, height } = computeContentArea(viewport);
  const scale = Math.min(height * 0.37, (width * 0.42) / Math.abs(finalRay.origin.x));
  return { origin: { x: width * 0.41, y: y + height * 0.3 }, scale };
}

export function computeDraggedBlockIncidence(point: Point, viewport: Viewport): number | null {
  const entry = locateEntry(viewport);
  return computeSourceAngle(entry.x - point.x, entry.y - point.y);
}
