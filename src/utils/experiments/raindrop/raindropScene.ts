import type { DrawingOptions } from '../../../types/experiment';
import type { Point, Viewport } from '../../../types/geometry';
import type { Scene } from '../../../types/scene';
import { HANDLE_RADIUS } from '../../geometry/labelLayout';
import { movePoint } from '../../geometry/vectors';
import { CANVAS_BUTTON_MARGIN, CANVAS_BUTTON_SIZE } from '../../geometry/viewport';
import { getMediumLabel } from '../../media';
import { formatAngle } from '../../numbers/formatting';
import type { Ray } from '../../optics/surfaces';
import { drawAngle, drawDashedLine } from '../drawing/annotations';
import { drawCircularBody } from '../drawing/bodies';
import { computeArcRadius, computeContentArea, computeEdgeDistance } from '../drawing/canvasLayout';
import { composeScene, type ScenePart } from '../drawing/composeScene';
import { drawLabelAround } from '../drawing/labels';
import { projectTrace, type Projection } from '../drawing/projection';
import {
  DEFAULT_RAY_STYLE,
  drawGlow,
  drawOutgoingRay,
  drawRayPath,
  getHitPoints,
  WHITE_LIGHT_COLOR,
} from '../drawing/rays';
import { LEFT } from '../modelGeometry';
import { getEntrySide, type ColoredDropRay, type RaindropModel } from './raindropModel';
import { drawSpectrumInset } from './spectrumInset';

const WHITE_RAY_STYLE = { ...DEFAULT_RAY_STYLE, color: WHITE_LIGHT_COLOR };
/** Inside the drop the spectrum is about two ray widths wide, so these colors cover the others. */
const INSIDE_COLOR_NAMES = ['red', 'green', 'violet'];
/** Keeps the handle to the right of the canvas's button. */
const MIN_HANDLE_X = CANVAS_BUTTON_MARGIN + CANVAS_BUTTON_SIZE + HANDLE_RADIUS;

function computeProjection(viewport: Viewport): Projection {
  const { y, width, height } = computeContentArea(viewport);
  const scale = Math.min(height * 0.29, width * 0.27);
  return { origin: { x: width / 2 + scale * 0.5, y: y + height * 0.42 }, scale };
}

export function computeDraggedEntryHeight(
  point: Point,
  viewport: Viewport,
  { values }: RaindropModel,
): number {
  const { origin, scale } = computeProjection(viewport);
  return (getEntrySide(values.reflectionCount) * (point.y - origin.y)) / scale;
}

function drawColoredRay(
  { line, trace: modelTrace }: ColoredDropRay,
  projection: Projection,
  viewport: Viewport,
): ScenePart[] {
  const trace = projectTrace(modelTrace, projection);
  const style = { color: line.color, brightness: 1, isThin: true, hasArrow: false };
  return [
    INSIDE_COLOR_NAMES.includes(line.name)
      ? drawRayPath(line.name, getHitPoints(trace), viewport, style)
      : {},
    drawOutgoingRay(`${line.name}-exit`, trace.finalRay, viewport, style),
  ];
}

/** Draws the light from where it enters the drop. Without dispersion it stays one white ray. */
function drawRefractedLight(
  model: RaindropModel,
  projection: Projection,
  viewport: Viewport,
): ScenePart[] {
  const { referenceRay, coloredRays } = model;
  if (coloredRays.some(ray => Math.abs(ray.returnDeg - referenceRay.returnDeg) > 1e-9)) {
    return [
      ...coloredRays.flatMap(ray => drawColoredRay(ray, projection, viewport)),
      ...drawSpectrumInset(model, viewport),
    ];
  }
  const trace = projectTrace(referenceRay.trace, projection);
  return [
    drawRayPath('white', getHitPoints(trace), viewport, WHITE_RAY_STYLE),
    drawOutgoingRay('white-exit', trace.finalRay, viewport, WHITE_RAY_STYLE),
  ];
}

/** Marks the angle between `exitRay` and a line parallel to the sunlight. */
function drawReturnAngle(
  exitRay: Ray,
  returnDeg: number,
  { viewport, precision }: DrawingOptions,
): ScenePart[] {
  const radius = computeArcRadius(viewport);
  const vertex = movePoint(
    exitRay.origin,
    exitRay.direction,
    Math.min(radius, computeEdgeDistance(exitRay, viewport) * 0.2),
  );
  const text = formatAngle(returnDeg, precision);
  return [
    drawDashedLine('sunward', vertex, movePoint(vertex, LEFT, radius * 2)),
    drawAngle(
      { vertex, from: LEFT, to: exitRay.direction },
      { id: 'return', tone: 'refraction', radius },
      viewport,
    ),
    drawLabelAround(
      { id: 'return', text, tone: 'refraction', variant: 'value' },
      {
        center: vertex,
        radius,
        headingDeg: 180 - Math.sign(exitRay.direction.y) * returnDeg * 0.45,
      },
      viewport,
    ),
  ];
}

export function buildRaindropScene(model: RaindropModel, options: DrawingOptions): Scene {
  const { viewport, hasHandle } = options;
  const projection = computeProjection(viewport);
  const { origin: center, scale: radius } = projection;
  const { hits, finalRay } = projectTrace(model.referenceRay.trace, projection);
  const entry = hits[0]?.point ?? finalRay.origin;
  const source = { x: hasHandle ? Math.max(MIN_HANDLE_X, center.x - radius * 2.4) : 0, y: entry.y };
  const text = getMediumLabel(model.media.drop);
  const parts = [
    drawCircularBody('drop', center, radius, model.media.drop),
    drawRayPath('sunlight', [source, entry], viewport, WHITE_RAY_STYLE),
    drawGlow('entry', entry, viewport, WHITE_LIGHT_COLOR),
    ...drawReturnAngle(finalRay, model.referenceRay.returnDeg, options),
    ...drawRefractedLight(model, projection, viewport),
    drawLabelAround(
      { id: 'drop', text, tone: 'neutral', variant: 'name' },
      { center, radius, headingDeg: -55 },
      viewport,
    ),
  ];
  return composeScene(parts, hasHandle ? source : null, viewport);
}
