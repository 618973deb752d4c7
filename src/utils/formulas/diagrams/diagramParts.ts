import type { Point, Viewport } from '../../../types/geometry';
import type { SceneDrawing } from '../../../types/lessonFigure';
import type { ScenePart } from '../../../types/scene';
import type { DiagramContext, QuantityAnnotation } from '../../../types/solution';
import { createDirection, getPolarPoint, movePoint, scaleVector } from '../../math/vectors';
import { drawAngle, drawDashedLine } from '../../scene/annotations';
import { drawRegion } from '../../scene/bodies';
import { computeArcRadius, computeEdgeDistance } from '../../scene/canvasLayout';
import { composeScene } from '../../scene/composeScene';
import { createRowAnchors } from '../../scene/labels';
import { drawRayPath } from '../../scene/rays';

const MAX_ROW_LABEL_FRACTION = 0.46;
const NORMAL_LENGTH_RATIO = 1.9;

/** `drawParts` lists first the parts whose labels matter most. */
export function createDrawing(
  description: string,
  drawParts: (viewport: Viewport) => ScenePart[],
): SceneDrawing {
  return { kind: 'scene', description, buildScene: viewport => composeScene(drawParts(viewport)) };
}

/** Marks the angle at `vertex` from the heading `fromDeg` to the heading `toDeg`. */
export function drawHeadingAngle(
  vertex: Point,
  [fromDeg, toDeg]: readonly [number, number],
  annotation: QuantityAnnotation,
  viewport: Viewport,
  radius = computeArcRadius(viewport),
): ScenePart {
  const arms = { vertex, from: createDirection(fromDeg), to: createDirection(toDeg) };
  return drawAngle(arms, { ...annotation, radius }, viewport);
}

export function drawNormalAt(
  id: string,
  point: Point,
  headingDeg: number,
  viewport: Viewport,
): ScenePart {
  const halfLength = computeArcRadius(viewport) * NORMAL_LENGTH_RATIO;
  const start = getPolarPoint(point, headingDeg, -halfLength);
  return drawDashedLine(id, start, getPolarPoint(point, headingDeg, halfLength));
}

/** Puts `annotation` at the right or left end of the first free one of `rowYs`. */
export function drawRowLabel(
  annotation: QuantityAnnotation,
  rowYs: readonly number[],
  viewport: Viewport,
): ScenePart {
  // Only a material's name can be too long, and a result has none.
  const maxWidth = annotation.hiddenText ? undefined : viewport.width * MAX_ROW_LABEL_FRACTION;
  return { labels: [{ ...annotation, maxWidth, anchors: createRowAnchors(rowYs, viewport) }] };
}

/** Returns the y of the label rows just inside a band from `top` to `bottom`. */
export function getBandRows(top: number, bottom: number, { labelFontSize }: Viewport): number[] {
  const inset = Math.sign(bottom - top) * labelFontSize * 1.6;
  return [top + inset, bottom - inset];
}

/** Fills the canvas's width from `top` to `bottom` with the medium of the index `variableId`. */
export function drawMediumBand(
  variableId: string,
  [top, bottom]: readonly [number, number],
  { getMedium }: DiagramContext,
  { width }: Viewport,
): ScenePart {
  const area = { x: 0, y: Math.min(top, bottom), width, height: Math.abs(bottom - top) };
  return drawRegion(variableId, area, getMedium(variableId));
}

/** Like `drawMediumBand`, with the index as a label that prefers the `top` edge. */
export function drawLabeledBand(
  variableId: string,
  edges: readonly [top: number, bottom: number],
  context: DiagramContext,
  viewport: Viewport,
): ScenePart {
  return {
    ...drawMediumBand(variableId, edges, context, viewport),
    ...drawRowLabel(
      context.createAnnotation(variableId),
      getBandRows(...edges, viewport),
      viewport,
    ),
  };
}

export function drawSurface(id: string, y: number, { width }: Viewport): ScenePart {
  return {
    guides: [{ id, start: { x: 0, y }, end: { x: width, y }, tone: 'neutral', isDashed: false }],
  };
}

/** Draws light that comes from the canvas's edge along `direction` and ends at `target`. */
export function drawIncidentRay(target: Point, direction: Point, viewport: Viewport): ScenePart {
  const backward = scaleVector(direction, -1);
  const length = computeEdgeDistance({ origin: target, direction: backward }, viewport);
  const source = movePoint(target, backward, length + viewport.rayWidth);
  return drawRayPath('incident', [source, target], viewport);
}
