import type { DrawingOptions } from '../../../types/simulationResult';
import type { Point } from '../../../types/geometry';
import type { Scene, ScenePart } from '../../../types/scene';
import { computeSourceRadius, drawSource } from '../../scene/source';
import { getPolarPoint } from '../../math/vectors';
import { formatAngle, formatInputAngle } from '../../text/formatting';
import type { RayTrace } from '../../optics/traceRay';
import { drawDashedLine, drawIncomingAngle, drawNormal } from '../../scene/annotations';
import { computeArcRadius, locateSource } from '../../scene/canvasLayout';
import { composeScene } from '../../scene/composeScene';
import { drawBanner, drawLabelAround } from '../../scene/labels';
import { drawGlow, drawTrace } from '../../scene/rays';
import { projectLight } from '../definition/modelGeometry';
import { formatTargetAngle } from '../definition/readouts';
import { markAnswer } from '../../scene/answers';
import { drawFibreLayers } from './fibreLayers';
import { computeFibreProjection } from './fibreLayout';
import type { FibreModel } from './fibreModel';

function computeConeRadius(center: Point, hasHandle: boolean): number {
  return hasHandle ? computeSourceRadius(center) : Math.min(center.x, center.y) * 0.72;
}

function drawAcceptanceCone(
  { values, acceptanceDeg }: FibreModel,
  center: Point,
  { viewport, precision, hasHandle }: DrawingOptions,
): ScenePart[] {
  if (acceptanceDeg === null) {
    return [];
  }
  const radius = computeConeRadius(center, hasHandle);
  const startDeg = 180 - acceptanceDeg;
  const lowerEnd = getPolarPoint(center, startDeg, radius);
  const text = `accepts ${formatTargetAngle(acceptanceDeg, values.entryDeg, precision)}`;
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
  return [drawIncomingAngle(hit, sourceDirection, { ...angle, text, radius }, viewport)];
}

function drawWallAngle(
  { hits: [entryHit, wallHit] }: RayTrace,
  coreRadius: number,
  { viewport, precision }: DrawingOptions,
): ScenePart[] {
  if (entryHit === undefined || wallHit === undefined || wallHit.point.x > viewport.width) {
    return [];
  }
  const angle = { id: 'wall', tone: 'refraction', hiddenText: '?' } as const;
  const text = formatAngle(wallHit.incidenceDeg, precision);
  const radius = Math.max(coreRadius * 0.85, viewport.labelFontSize);
  return [
    drawNormal(wallHit, radius * 1.35),
    drawIncomingAngle(wallHit, entryHit.outgoingDirection, { ...angle, text, radius }, viewport),
  ];
}

function drawLeak(
  { hits, finalRay }: RayTrace,
  { viewport, hasHandle }: DrawingOptions,
): ScenePart[] {
  const isInView = (hits[1]?.point.x ?? 0) < viewport.width;
  const text = isInView ? 'Light leaks out' : 'Light leaks out further along';
  return [
    markAnswer('ray', drawGlow('jacket', finalRay.origin, viewport)),
    hasHandle ? drawBanner(text, 'incidence', viewport) : {},
  ];
}

export function buildFibreScene(model: FibreModel, options: DrawingOptions): Scene {
  const { viewport, hasHandle } = options;
  const projection = computeFibreProjection(model, viewport, hasHandle);
  const entry = projection.origin;
  const { trace, traceReflection } = projectLight(model, projection);
  const source = locateSource(entry, model.sourceDirection, options);
  const coreWidth = 2 * projection.scale;
  const parts = [
    ...drawTrace('light', source, trace, viewport, { traceReflection, aperture: coreWidth }),
    ...(model.outcome === 'leaking' ? drawLeak(trace, options) : []),
    drawGlow('entry', entry, viewport),
    drawDashedLine('axis', { x: 0, y: entry.y }, entry),
    ...drawEntryAngle(model, trace, options),
    markAnswer('ray', ...drawWallAngle(trace, projection.scale, options)),
    markAnswer('value', ...drawAcceptanceCone(model, entry, options)),
    ...drawFibreLayers(model, projection, viewport),
  ];
  return composeScene([...parts, hasHandle ? drawSource(source, model.sourceDirection) : {}]);
}
