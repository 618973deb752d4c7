import type { Point } from '../../../types/geometry';
import type { ScenePart } from '../../../types/scene';
import type { CanvasOptions } from '../../../types/simulationResult';
import { movePoint, scaleVector } from '../../math/vectors';
import type { Ray, Surface } from '../../optics/surfaces';
import { traceRay, type RayTrace } from '../../optics/traceRay';
import { computeEdgeDistance } from '../../scene/canvasLayout';
import type { LightPathOptions } from '../../scene/lightPath';
import { projectTrace, type Projection } from '../../scene/projection';
import { createGlow, createTraceParts } from '../../scene/rays';
import { computeSourceRadius, createSourceLamp } from '../../scene/source';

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

/** Returns where light that reaches `target` along `direction` starts: at the handle or the edge. */
export function locateSource(
  target: Point,
  direction: Point,
  { viewport, hasHandle }: CanvasOptions,
): Point {
  const backward = scaleVector(direction, -1);
  const distance = hasHandle
    ? computeSourceRadius(target)
    : computeEdgeDistance({ origin: target, direction: backward }, viewport) +
      viewport.rayWidth * 3;
  return movePoint(target, backward, distance);
}

/** Draws `light`, which is in canvas coordinates, from its lamp or the edge to a glow at `target`. */
export function createAimedLight(
  { sourceDirection, trace, traceReflection }: TracedLight,
  target: Point,
  options: CanvasOptions,
  pathOptions?: LightPathOptions,
): ScenePart[] {
  const { viewport, hasHandle } = options;
  const source = locateSource(target, sourceDirection, options);
  return [
    ...createTraceParts('light', source, trace, viewport, { ...pathOptions, traceReflection }),
    createGlow('entry', target, viewport),
    hasHandle ? createSourceLamp(source, sourceDirection) : {},
  ];
}
