import type { Point } from '../../../types/geometry';
import {
  computeCrossProduct,
  createDirection,
  movePoint,
  ORIGIN,
  subtractPoints,
} from '../../math/vectors';
import type { FlatSurface, Ray, Surface } from '../../optics/surfaces';
import { traceRay, type RayTrace } from '../../optics/traceRay';
import { projectTrace, type Projection } from '../../scene/projection';

export const RIGHT: Point = { x: 1, y: 0 };
export const LEFT: Point = { x: -1, y: 0 };

/** Half the length of a surface that stands for an unbounded one. */
const UNBOUNDED_HALF_LENGTH = 1e5;
/** Directions whose cross product is smaller differ only by rounding. */
const PARALLEL_TOLERANCE = 1e-13;

/** Creates an unbounded horizontal surface at `y`. */
export function createHorizontalSurface(
  id: string,
  y: number,
  aboveIndex: number,
  belowIndex: number,
): FlatSurface {
  return {
    kind: 'flat',
    id,
    start: { x: -UNBOUNDED_HALF_LENGTH, y },
    end: { x: UNBOUNDED_HALF_LENGTH, y },
    outsideIndex: aboveIndex,
    insideIndex: belowIndex,
  };
}

/** Creates a ray with the heading `headingDeg` that reaches the origin after `distance`. */
export function aimRayAtOrigin(headingDeg: number, distance: number): Ray {
  const direction = createDirection(headingDeg);
  return { origin: movePoint(ORIGIN, direction, -distance), direction };
}

/** A trace, and the means to follow the light that its hits reflect. */
export interface TracedLight {
  sourceDirection: Point;
  trace: RayTrace;
  /** Traces the same ray, following the partial reflection at `hitIndex`. */
  traceReflection(hitIndex: number): RayTrace;
}

export function traceLight(
  sourceRay: Ray,
  surfaces: readonly Surface[],
  maxHitCount?: number,
): TracedLight {
  return {
    sourceDirection: sourceRay.direction,
    trace: traceRay(sourceRay, surfaces, { maxHitCount }),
    traceReflection: hitIndex =>
      traceRay(sourceRay, surfaces, { maxHitCount, partialReflectionIndexes: [hitIndex] }),
  };
}

/** Applies `convertTrace` to the trace of `light` and to each of its reflections. */
export function mapTraces(
  light: TracedLight,
  convertTrace: (trace: RayTrace) => RayTrace,
): TracedLight {
  return {
    sourceDirection: light.sourceDirection,
    trace: convertTrace(light.trace),
    traceReflection: hitIndex => convertTrace(light.traceReflection(hitIndex)),
  };
}

export function projectLight(light: TracedLight, projection: Projection): TracedLight {
  return mapTraces(light, trace => projectTrace(trace, projection));
}

/** Returns where the lines of two rays cross, ahead or behind. Returns null for parallel rays. */
export function intersectLines(first: Ray, second: Ray): Point | null {
  const sine = computeCrossProduct(first.direction, second.direction);
  if (Math.abs(sine) < PARALLEL_TOLERANCE) {
    return null;
  }
  const offset = subtractPoints(second.origin, first.origin);
  return movePoint(
    first.origin,
    first.direction,
    computeCrossProduct(offset, second.direction) / sine,
  );
}
