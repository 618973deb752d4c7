import type { Point, Viewport } from '../../../types/geometry';
import { computeSourceAngle } from '../../scene/source';
import { computeContentArea } from '../../scene/canvasLayout';
import type { Projection } from '../../scene/projection';
import { MIN_TRACED_LENGTH } from './fibreModel';

export function computeFibreProjection(viewport: Viewport, hasHandle: boolean): Projection {
  const { width, height } = computeContentArea(viewport);
  const coreRadius = Math.min(height * 0.125, width * 0.075);
  return {
    origin: { x: width * (hasHandle ? 0.37 : 0.28), y: viewport.height / 2 },
    scale: Math.max(coreRadius, width / MIN_TRACED_LENGTH),
  };
}

export function computeDraggedFibreEntry(point: Point, viewport: Viewport): number | null {
  const { origin } = computeFibreProjection(viewport, true);
  return computeSourceAngle(origin.y - point.y, origin.x - point.x);
}
