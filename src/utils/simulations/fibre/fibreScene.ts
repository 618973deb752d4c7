import type { DrawingOptions } from '../../../types/simulationResult';
import type { Point } from '../../../types/geometry';
import type { Scene, ScenePart } from '../../../types/scene';
import { computeSourceRadius, drawSource, HANDLE_RADIUS } from '../../scene/source';
import { getPolarPoint, movePoint } from '../../math/vectors';
import { formatAngle, formatInputAngle } from '../../text/formatting';
import type { RayTrace } from '../../optics/traceRay';
import { drawDashedLine, drawIncomingAngle, drawNormal } from '../../scene/annotations';
import { computeArcRadius, locateSource } from '../../scene/canvasLayout';
import { composeScene } from '../../scene/composeScene';
import { drawBanner, drawLabelAround } from '../../scene/labels';
import { projectTrace } from '../../scene/projection';
import { drawGlow, drawTrace } from '../../scene/rays';
import { RIGHT } from '../definition/modelGeometry';
import { markAnswer } from '../../scene/answers';
import { drawFibreLayers } from './fibreLayers';
import { computeFibreProjection } from './fibreLayout';
import type { FibreModel } from './fibreModel';

function computeConeRadius(center: Point, hasHandle: boolean): number {
  return hasHandle ? computeSourceRadius(center) : Math.min(center.x, center.y) * 0.72;
}

function drawAcceptanceCone(
  { acceptanceDeg }: FibreModel,
  center: Point,
  { viewport, precision, hasHandle }: DrawingOptions,
): ScenePart[] {
  if (acceptanceDeg === null) {
    return [];
  }
  const radius = computeConeRadius(center, hasHandle);
  const startDeg = 180 - acceptanceDeg;
  const lowerEnd = getPolarPoint(center, startDeg, radius);
  const text = `accepts ${formatAngle(acceptanceDeg, precision)}`;
  return [
    {
      arcs: [
        { id: 'cone', tone: 'success', center, radius, startDeg, sweepDeg: 2 * acceptanceDeg },
      ],
    },
    drawDashedLine('cone-lower', center, lowerEnd, 'success'),
    drawDashedLine('cone-upper', center, getPolarPoint(center, -startDeg, radius), 'success'),
    drawLabelAround(
      { id: 'cone', text, tone: 'success', variant: 'name' },
      { center: lowerEnd, radius: 0, headingDeg: 95 },
      viewport,
    ),
  ];
}

/** The cone leaves no room beside the arc, so the label is where the ray crosses the cone's rim. */
function drawEntryAngle(
  { values, sourceDirection }: FibreModel,
  { hits: [hit] }: RayTrace,
  { viewport, precision, hasHandle }: DrawingOptions,
): ScenePart[] {
  if (hit === undefined) {
    return [];
  }
  const angle = { id: 'entry', tone: 'incidence' } as const;
  const radius = Math.round(computeArcRadius(viewport) * 0.75);
  // A figure's angle is often a computed one, whose extra digits are noise.
  const text = hasHandle
    ? formatInputAngle(values.entryDeg, precision)
    : formatAngle(values.entryDeg, precision);
  const target = {
    center: movePoint(hit.point, sourceDirection, -computeConeRadius(hit.point, hasHandle)),
    radius: hasHandle ? HANDLE_RADIUS : 0,
    headingDeg: values.entryDeg < 55 ? -90 : 180,
  };
  return [
    drawIncomingAngle(hit, sourceDirection, { ...angle, radius }, viewport),
    drawLabelAround({ ...angle, text, variant: 'value' }, target, viewport),
  ];
}

function drawWallAngle(
  { hits: [entryHit, wallHit] }: RayTrace,
  coreRadius: number,
  { viewport, precision }: DrawingOptions,
): ScenePart[] {
  if (entryHit === undefined || wallHit === undefined || wallHit.point.x > viewport.width) {
    return [];
  }
  const angle = { id: 'wall', tone: 'refraction' } as const;
  const text = formatAngle(wallHit.incidenceDeg, precision);
  const targets = [
    { center: wallHit.point, radius: coreRadius * 0.85, headingDeg: -75, side: RIGHT },
    { center: wallHit.point, radius: coreRadius * 0.25, headingDeg: 50 },
  ];
  return [
    drawNormal(wallHit, coreRadius * 1.15),
    drawIncomingAngle(
      wallHit,
      entryHit.outgoingDirection,
      { ...angle, radius: coreRadius * 0.85 },
      viewport,
    ),
    drawLabelAround({ ...angle, text, hiddenText: '?', variant: 'value' }, targets, viewport),
  ];
}

function drawLight(
  { outcome }: FibreModel,
  source: Point,
  trace: RayTrace,
  { viewport, hasHandle }: DrawingOptions,
): ScenePart[] {
  if (outcome !== 'leaking') {
    return drawTrace('light', source, trace, viewport);
  }
  return [
    // The jacket absorbs the light, so the trace ends at its last hit.
    ...drawTrace('light', source, { ...trace, kind: 'truncated' }, viewport),
    markAnswer('ray', drawGlow('jacket', trace.finalRay.origin, viewport)),
    hasHandle ? drawBanner('Light leaks out', 'incidence', viewport) : {},
  ];
}

export function buildFibreScene(model: FibreModel, options: DrawingOptions): Scene {
  const { viewport, hasHandle } = options;
  const projection = computeFibreProjection(viewport, hasHandle);
  const entry = projection.origin;
  const trace = projectTrace(model.trace, projection);
  const source = locateSource(entry, model.sourceDirection, options);
  const parts = [
    ...drawLight(model, source, trace, options),
    drawGlow('entry', entry, viewport),
    drawDashedLine('axis', { x: 0, y: entry.y }, entry),
    ...drawEntryAngle(model, trace, options),
    markAnswer('ray', ...drawWallAngle(trace, projection.scale, options)),
    markAnswer('value', ...drawAcceptanceCone(model, entry, options)),
    ...drawFibreLayers(model, projection, viewport),
  ];
  return composeScene([...parts, hasHandle ? drawSource(source, model.sourceDirection) : {}]);
}
