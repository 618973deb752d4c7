import type { DrawingOptions } from '../../../types/simulationResult';
import type { Point, Viewport } from '../../../types/geometry';
import type { Scene, ScenePart } from '../../../types/scene';
import { atan2Deg, UP_DEG } from '../../math/angles';
import { createChords } from '../../math/chords';
import { createArcPath } from '../../scene/paths';
import { computeSourceRadius, drawSource, HANDLE_RADIUS } from '../../scene/source';
import { getPolarPoint } from '../../math/vectors';
import { getMediumLabel } from '../../materials/media';
import { formatAngle } from '../../text/formatting';
import {
  drawDashedLine,
  drawIncomingAngle,
  drawNormal,
  drawRefractedAngle,
} from '../../scene/annotations';
import { drawBody } from '../../scene/bodies';
import { computeArcRadius, locateSource } from '../../scene/canvasLayout';
import { composeScene } from '../../scene/composeScene';
import { drawBanner, drawLabelAround } from '../../scene/labels';
import { projectPoint, type Projection } from '../../scene/projection';
import { drawGlow, drawTrace } from '../../scene/rays';
import { LEFT, RIGHT } from '../definition/modelGeometry';
import { markAnswer } from '../../scene/answers';
import { getCriticalSourceDeg, type HalfDiscModel } from './halfDiscModel';

function computeProjection({ width, height }: Viewport, hasHandle: boolean): Projection {
  if (!hasHandle) {
    return {
      origin: { x: width / 2, y: height * 0.43 },
      scale: Math.min(width * 0.36, height * 0.45),
    };
  }
  const origin = { x: width / 2, y: height / 2 };
  return { origin, scale: Math.max(1, computeSourceRadius(origin) - HANDLE_RADIUS) * 0.94 };
}

export function computeDraggedSource(point: Point, viewport: Viewport): number {
  const { origin } = computeProjection(viewport, true);
  return (atan2Deg(origin.x - point.x, origin.y - point.y) + 360) % 360;
}

function drawDisc(
  { media }: HalfDiscModel,
  projection: Projection,
  viewport: Viewport,
): ScenePart[] {
  const arc = { center: projection.origin, radius: projection.scale, startDeg: 0, sweepDeg: 180 };
  const flatFace = { start: projectPoint(LEFT, projection), end: projectPoint(RIGHT, projection) };
  const text = getMediumLabel(media.disc);
  return [
    drawBody('disc', `${createArcPath(arc)}Z`, media.disc),
    { outlines: [flatFace, ...createChords(arc)] },
    drawLabelAround(
      { id: 'disc', text, tone: 'neutral', variant: 'name', maxWidth: viewport.width * 0.42 },
      { ...arc, headingDeg: 40 },
      viewport,
    ),
  ];
}

/** The light crosses the curved face along a radius, so it turns only at `center`. */
function drawLight(
  { trace, centerHit }: HalfDiscModel,
  source: Point,
  center: Point,
  viewport: Viewport,
): ScenePart[] {
  const hits = centerHit === null ? [] : [{ ...centerHit, point: center }];
  const finalRay = { ...trace.finalRay, origin: centerHit === null ? source : center };
  return [
    ...drawTrace('light', source, { ...trace, hits, finalRay }, viewport),
    drawGlow('center', center, viewport),
  ];
}

function drawAngles(
  { centerHit, sourceDirection }: HalfDiscModel,
  center: Point,
  { viewport, precision, hasHandle }: DrawingOptions,
): ScenePart[] {
  if (centerHit === null) {
    return [];
  }
  const hit = { ...centerHit, point: center };
  const radius = computeArcRadius(viewport);
  const theta1 = `θ₁ ${formatAngle(hit.incidenceDeg, precision)}`;
  const theta2 = `θ₂ ${formatAngle(hit.outgoingDeg, precision)}`;
  const hasBanner = hasHandle && hit.kind === 'totalInternalReflection';
  return [
    hasBanner ? drawBanner('Total internal reflection', 'danger', viewport) : {},
    drawNormal(hit, radius * 1.5),
    drawIncomingAngle(
      hit,
      sourceDirection,
      { id: 'theta1', tone: 'incidence', text: theta1, radius },
      viewport,
    ),
    drawRefractedAngle(
      hit,
      { id: 'theta2', tone: 'refraction', text: theta2, hiddenText: 'θ₂ = ?', radius },
      viewport,
    ),
  ];
}

function drawCriticalAngle(
  model: HalfDiscModel,
  { origin, scale }: Projection,
  { viewport, precision }: DrawingOptions,
): ScenePart[] {
  const sourceDeg = getCriticalSourceDeg(model);
  if (!model.isLeaving || sourceDeg === null || model.criticalAngleDeg === null) {
    return [];
  }
  const target = { center: origin, radius: scale * 1.1, headingDeg: UP_DEG - sourceDeg };
  const text = `critical ${formatAngle(model.criticalAngleDeg, precision)}`;
  return [
    drawDashedLine(
      'critical',
      origin,
      getPolarPoint(origin, target.headingDeg, target.radius),
      'danger',
    ),
    drawLabelAround({ id: 'critical', text, tone: 'danger', variant: 'name' }, target, viewport),
  ];
}

export function buildHalfDiscScene(model: HalfDiscModel, options: DrawingOptions): Scene {
  const { viewport, hasHandle } = options;
  const projection = computeProjection(viewport, hasHandle);
  const source = locateSource(projection.origin, model.sourceDirection, options);
  const parts = [
    ...drawLight(model, source, projection.origin, viewport),
    ...drawAngles(model, projection.origin, options),
    markAnswer('value', ...drawCriticalAngle(model, projection, options)),
    ...drawDisc(model, projection, viewport),
  ];
  return composeScene([...parts, hasHandle ? drawSource(source, model.sourceDirection) : {}]);
}
