import type { DrawingOptions } from '../../../types/simulationResult';
import type { Point, Viewport } from '../../../types/geometry';
import type { Scene, ScenePart } from '../../../types/scene';
import { movePoint } from '../../math/vectors';
import { getMediumLabel } from '../../materials/media';
import { formatAngle } from '../../text/formatting';
import type { Ray } from '../../optics/surfaces';
import { createAngleMark, createDashedLine } from '../../scene/annotations';
import { createCircularBody } from '../../scene/bodies';
import {
  computeArcRadius,
  computeContentArea,
  computeEdgeDistance,
} from '../../scene/canvasLayout';
import { composeScene } from '../../scene/composeScene';
import { createLabelAround, createNameLabel } from '../../scene/labels';
import { projectTrace, type Projection } from '../../scene/projection';
import { LEFT, RIGHT } from '../definition/modelGeometry';
import { createSourceLamp, HANDLE_INSET } from '../../scene/source';
import { markAnswer } from '../../scene/answers';
import { WHITE_LIGHT_COLOR } from '../../optics/spectrum';
import { getEntrySide, type RaindropModel } from './raindropModel';
import { createSunlight } from './raindropRays';

function computeProjection(viewport: Viewport): Projection {
  const { y, width, height } = computeContentArea(viewport);
  const scale = Math.min(height * 0.275, width * 0.26);
  const x = Math.min(width - scale * 1.15, width / 2 + scale * 0.85);
  return { origin: { x, y: y + height * 0.39 }, scale };
}

export function computeDraggedEntryHeight(
  point: Point,
  viewport: Viewport,
  { values }: RaindropModel,
): number {
  const { origin, scale } = computeProjection(viewport);
  return (getEntrySide(values.reflectionCount) * (point.y - origin.y)) / scale;
}

/** Marks the angle between `exitRay` and a line parallel to the sunlight. */
function createReturnAngleMark(
  exitRay: Ray,
  returnDeg: number,
  { viewport, precision }: DrawingOptions,
): ScenePart[] {
  const fullRadius = computeArcRadius(viewport);
  const vertex = movePoint(
    exitRay.origin,
    exitRay.direction,
    Math.min(fullRadius, computeEdgeDistance(exitRay, viewport) * 0.2),
  );
  // Light that leaves the far side of the drop has little space before the canvas's edge.
  const radius = Math.min(fullRadius, (viewport.width - vertex.x) * 0.8);
  const text = formatAngle(returnDeg, precision);
  return [
    createDashedLine('sunward', vertex, movePoint(vertex, LEFT, radius * 2)),
    createAngleMark(
      { vertex, from: LEFT, to: exitRay.direction },
      { id: 'return', tone: 'refraction', radius },
      viewport,
    ),
    createLabelAround(
      { id: 'return', text, hiddenText: '?', tone: 'refraction', variant: 'value' },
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
  const source = {
    x: hasHandle ? Math.max(HANDLE_INSET.x, center.x - radius * 2.8) : 0,
    y: entry.y,
  };
  const text = getMediumLabel(model.media.drop);
  return composeScene([
    createCircularBody('drop', center, radius, model.media.drop),
    markAnswer('ray', ...createReturnAngleMark(finalRay, model.referenceRay.returnDeg, options)),
    ...createSunlight(model, source, projection, viewport),
    createLabelAround(createNameLabel('drop', text), { center, radius, headingDeg: -65 }, viewport),
    hasHandle ? createSourceLamp(source, RIGHT, WHITE_LIGHT_COLOR) : {},
  ]);
}
