import type { Point } from '../../../types/geometry';
import { movePoint } from '../../geometry/vectors';
import type { RayTrace } from '../../optics/traceRay';

/** Maps a model to the canvas. The scale is uniform, so every angle is drawn true. */
export interface Projection {
  /** The model's origin on the canvas. */
  origin: Point;
  /** Points per unit of the model. */
  scale: number;
}

export function projectPoint(point: Point, { origin, scale }: Projection): Point {
  return movePoint(origin, point, scale);
}

export function projectTrace({ kind, hits, finalRay }: RayTrace, projection: Projection): RayTrace {
  return {
    kind,
    hits: hits.map(hit => ({ ...hit, point: projectPoint(hit.point, projection) })),
    finalRay: { ...finalRay, origin: projectPoint(finalRay.origin, projection) },
  };
}
