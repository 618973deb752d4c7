import type { Point } from '../../types/geometry';
import { movePoint } from '../math/vectors';
import type { Ray } from '../optics/surfaces';
import type { RayTrace } from '../optics/traceRay';

const STEPS_PER_POINT = 1e6;

/** Maps a model to the canvas. The scale is uniform, so every angle is drawn true. */
export interface Projection {
  /** The model's origin on the canvas. */
  origin: Point;
  /** Points per unit of the model. */
  scale: number;
}

/** The result is rounded, so that floating-point error does not re-render a stationary element. */
export function projectPoint(point: Point, { origin, scale }: Projection): Point {
  const { x, y } = movePoint(origin, point, scale);
  return {
    x: Math.round(x * STEPS_PER_POINT) / STEPS_PER_POINT,
    y: Math.round(y * STEPS_PER_POINT) / STEPS_PER_POINT,
  };
}

export function projectRay({ origin, direction }: Ray, projection: Projection): Ray {
  return { origin: projectPoint(origin, projection), direction };
}

export function projectTrace({ kind, hits, finalRay }: RayTrace, projection: Projection): RayTrace {
  return {
    kind,
    hits: hits.map(hit => ({ ...hit, point: projectPoint(hit.point, projection) })),
    finalRay: projectRay(finalRay, projection),
  };
}
