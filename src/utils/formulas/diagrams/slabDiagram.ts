import type { Point, Segment, Viewport } from '../../../types/geometry';
import type { ScenePart } from '../../../types/scene';
import type { DiagramContext, DiagramFactory } from '../../../types/solution';
import { DOWN_DEG, tanDeg, UP_DEG } from '../../math/angles';
import { computeDotProduct, createDirection, movePoint, subtractPoints } from '../../math/vectors';
import { drawDashedLine, drawDimension } from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { drawRectangularBody } from '../../scene/bodies';
import { drawLabelAround, EDGE_MARGIN } from '../../scene/labels';
import { drawOutgoingRay, drawRayPath } from '../../scene/rays';
import { computeDiagonal } from '../../scene/viewport';
import { drawAngleMark, drawNormalAt } from './angleMarks';
import { createSnellDiagram } from './boundaryDiagrams';
import {
  createDrawing,
  drawIncidentRay,
  drawMediumBand,
  drawRowLabel,
  getBandRows,
} from './diagramParts';

// These are fractions of the canvas's height, or of its width for the run inside the block.
const TOP_FRACTION = 0.28;
const MAX_THICKNESS_FRACTION = 0.38;
const MAX_RUN_FRACTION = 0.5;
const SHIFT_DISTANCE_FRACTION = 0.16;

/** Marks the gap between the lines along `direction` through the ends of the inner ray. */
function drawShift(
  { start: entry, end: exit }: Segment,
  direction: Point,
  { createAnnotation }: DiagramContext,
  viewport: Viewport,
): ScenePart[] {
  const end = movePoint(exit, direction, viewport.height * SHIFT_DISTANCE_FRACTION);
  const start = movePoint(
    entry,
    direction,
    computeDotProduct(subtractPoints(end, entry), direction),
  );
  const annotation = createAnnotation('lateralShift');
  const center = end.x < start.x ? end : start;
  return [
    drawDimension({ start, end }, { ...annotation, text: undefined }, viewport),
    drawLabelAround(
      annotation,
      { center, radius: viewport.labelFontSize, headingDeg: 170 },
      viewport,
    ),
  ];
}

function drawSlab(
  theta1: number,
  theta2: number,
  context: DiagramContext,
  viewport: Viewport,
): ScenePart[] {
  const { createAnnotation, getMedium } = context;
  const { width, height } = viewport;
  const thickness = Math.min(
    height * MAX_THICKNESS_FRACTION,
    (width * MAX_RUN_FRACTION) / Math.abs(tanDeg(theta2)),
  );
  const run = thickness * tanDeg(theta2);
  const entry = { x: width * 0.45 - run / 2, y: height * TOP_FRACTION };
  const exit = { x: entry.x + run, y: entry.y + thickness };
  const direction = createDirection(DOWN_DEG - theta1);
  const headings = [UP_DEG, UP_DEG - theta1] as const;
  // The block overhangs the canvas, which hides the outline of its ends.
  const block = { x: -2, y: entry.y, width: width + 4, height: thickness };
  const side = { start: { x: EDGE_MARGIN, y: exit.y }, end: { x: EDGE_MARGIN, y: entry.y } };
  return [
    drawMediumBand('n1', [0, height], context, viewport),
    drawRectangularBody('n2', block, getMedium('n2')),
    drawNormalAt('normal', entry, DOWN_DEG, viewport),
    drawIncidentRay(entry, direction, viewport),
    drawDashedLine('straightLine', entry, movePoint(entry, direction, computeDiagonal(viewport))),
    markAnswer(
      'ray',
      drawRayPath('inner', [entry, exit], viewport),
      drawOutgoingRay('exit', { origin: exit, direction }, viewport),
      ...drawShift({ start: entry, end: exit }, direction, context, viewport),
    ),
    drawAngleMark({ vertex: entry, headings, annotation: createAnnotation('theta1') }, viewport),
    drawDimension(side, createAnnotation('slabThickness'), viewport),
    drawRowLabel(createAnnotation('n2'), getBandRows(entry.y, exit.y, viewport), viewport),
    drawRowLabel(createAnnotation('n1'), getBandRows(0, entry.y, viewport), viewport),
  ];
}

export const createSlabDiagram: DiagramFactory = context => {
  const { theta1, theta2 } = context.values;
  if (theta1 === undefined || theta2 === undefined) {
    return createSnellDiagram(context);
  }
  return createDrawing('The ray leaves the block parallel to its first direction.', viewport =>
    drawSlab(theta1, theta2, context, viewport),
  );
};
