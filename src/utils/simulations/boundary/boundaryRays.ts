import type { Point } from '../../../types/geometry';
import type { Scene } from '../../../types/scene';
import type { CanvasOptions } from '../../../types/simulationResult';
import { DOWN_DEG, UP_DEG } from '../../math/angles';
import { createDirection, movePoint } from '../../math/vectors';
import type { BoundaryResult } from '../../optics/boundary';
import { RAY_COLOR } from '../../optics/spectrum';
import type { RayTrace } from '../../optics/traceRay';
import { composeScene } from '../../scene/composeScene';
import { createLightPath } from '../../scene/lightPath';
import { createSourceLamp } from '../../scene/source';
import { computeDiagonal } from '../../scene/viewport';
import { computeBoundaryLayout } from './boundaryLayout';

const MIN_REFRACTION_BRIGHTNESS = 0.5;
const GLOW_RADIUS_RATIO = 11;

/** Returns `result` as the trace of a ray that meets a horizontal boundary at `point`. */
export function convertToTrace(result: BoundaryResult, point: Point): RayTrace {
  const { n1, n2, incidenceDeg, refraction } = result;
  const isRefracted = refraction.kind === 'refracted';
  const outgoingDeg = isRefracted ? refraction.refractionDeg : incidenceDeg;
  const direction = createDirection(isRefracted ? DOWN_DEG - outgoingDeg : UP_DEG + outgoingDeg);
  const hit = {
    kind: refraction.kind,
    surfaceId: 'boundary',
    point,
    forwardNormal: { x: 0, y: 1 },
    incidentIndex: n1,
    transmittedIndex: n2,
    incidenceDeg,
    outgoingDeg,
    outgoingDirection: direction,
  };
  return { kind: 'escaped', hits: [hit], finalRay: { origin: point, direction } };
}

/** Draws the incident ray, and the refracted or the totally reflected one. */
export function createBoundaryLight(
  result: BoundaryResult,
  { viewport, hasHandle }: CanvasOptions,
  color = RAY_COLOR,
): Scene {
  const { center, sourceRadius, arcRadius } = computeBoundaryLayout(viewport);
  const edgeDistance = computeDiagonal(viewport) / 2;
  const incidentLength = hasHandle ? sourceRadius : edgeDistance;
  const arrowRadius = Math.max(arcRadius + 12, sourceRadius * 0.6);
  const direction = createDirection(DOWN_DEG - result.incidenceDeg);
  const source = movePoint(center, direction, -incidentLength);
  const trace = convertToTrace(result, center);
  const isRefracted = result.refraction.kind === 'refracted';

  const incidentRay = {
    id: 'incident',
    start: source,
    end: center,
    color,
    brightness: 1,
    arrowDistance: incidentLength - arrowRadius,
  };
  const outgoingRay = {
    id: isRefracted ? 'refracted' : 'reflected',
    answer: 'ray',
    // A copy, so that the renderer does not join the two rays into one path.
    start: { ...center },
    end: movePoint(center, trace.finalRay.direction, edgeDistance),
    color,
    brightness: isRefracted ? Math.max(MIN_REFRACTION_BRIGHTNESS, 1 - result.reflectance) : 1,
    arrowDistance: arrowRadius,
  } as const;
  const radius = viewport.rayWidth * GLOW_RADIUS_RATIO;
  return composeScene([
    { rays: [incidentRay, outgoingRay] },
    { markers: [{ id: 'incidence', shape: 'glow', center, radius, color }] },
    hasHandle ? createSourceLamp(source, direction) : {},
    createLightPath(source, trace, viewport),
  ]);
}
