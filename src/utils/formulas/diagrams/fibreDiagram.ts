import type { Point, Viewport } from '../../../types/geometry';
import type { ScenePart } from '../../../types/scene';
import type { DiagramContext, DiagramFactory } from '../../../types/solution';
import { DOWN_DEG, tanDeg } from '../../math/angles';
import { clampValue } from '../../math/rounding';
import { createDirection, getPolarPoint, movePoint } from '../../math/vectors';
import { computeRefractionAngle } from '../../optics/snell';
import { drawDashedLine } from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { drawRectangularBody } from '../../scene/bodies';
import { computeArcRadius } from '../../scene/canvasLayout';
import { composeScene } from '../../scene/composeScene';
import { EDGE_MARGIN } from '../../scene/labels';
import { drawRayPath } from '../../scene/rays';
import { drawAngleWithLeader } from './angleMarks';
import {
  createDrawing,
  drawCornerLabels,
  drawIncidentRay,
  drawMediumBand,
  drawRowLabel,
} from './diagramParts';

const CRITICAL_LABEL_OFFSET_EM = { x: 0, y: -1.1 };
const MAX_REFLECTION_COUNT = 60;
// These are fractions of the canvas's width.
const END_FACE_FRACTION = 0.3;
const FIRST_REFLECTION_FRACTION = 0.45;
// These are fractions of the canvas's height.
const CORE_RADIUS_FRACTIONS = { min: 0.13, max: 0.18 };
const CLADDING_FRACTION = 0.15;

/** Returns the points at which a ray that rises from `entry` with `slope` meets the cladding. */
function listReflections(entry: Point, slope: number, coreRadius: number, width: number): Point[] {
  const run = coreRadius / slope;
  if (entry.x + run > width) {
    return [{ x: width, y: entry.y - (width - entry.x) * slope }];
  }
  const count = Math.min(MAX_REFLECTION_COUNT, Math.ceil((width - entry.x) / (2 * run)) + 1);
  return Array.from({ length: count }, (_, index) => ({
    x: entry.x + (2 * index + 1) * run,
    y: entry.y + (index % 2 === 0 ? -coreRadius : coreRadius),
  }));
}

/** `point` is where a ray that rises at `innerDeg` first meets the cladding. */
function drawCriticalAngle(
  point: Point,
  innerDeg: number,
  { createAnnotation }: DiagramContext,
  viewport: Viewport,
): ScenePart {
  const headings = [DOWN_DEG, 180 - innerDeg] as const;
  const mark = { vertex: point, headings, annotation: createAnnotation('criticalAngleDeg') };
  const labelPoint = movePoint(point, CRITICAL_LABEL_OFFSET_EM, viewport.labelFontSize);
  return markAnswer(
    'ray',
    drawDashedLine(
      'normal',
      point,
      getPolarPoint(point, DOWN_DEG, 1.5 * computeArcRadius(viewport)),
    ),
    drawAngleWithLeader(mark, labelPoint, viewport),
  );
}

function drawFibre(
  acceptanceDeg: number,
  innerDeg: number,
  context: DiagramContext,
  viewport: Viewport,
): ScenePart[] {
  const { createAnnotation, getMedium } = context;
  const { width, height, labelFontSize } = viewport;
  const entry = { x: width * END_FACE_FRACTION, y: height * 0.44 };
  const slope = tanDeg(innerDeg);
  const { min, max } = CORE_RADIUS_FRACTIONS;
  const coreRadius = clampValue(
    slope * width * FIRST_REFLECTION_FRACTION,
    height * min,
    height * max,
  );
  const outerRadius = coreRadius + height * CLADDING_FRACTION;
  const reflections = listReflections(entry, slope, coreRadius, width);
  const [reflection = entry] = reflections;

  function drawLayer(id: string, radius: number, rowY: number): ScenePart {
    const area = { x: entry.x, y: entry.y - radius, width, height: 2 * radius };
    return composeScene([
      drawRectangularBody(id, area, getMedium(id), { isFaint: radius > coreRadius }),
      drawRowLabel(createAnnotation(id), [rowY], viewport, 'right'),
    ]);
  }

  const headings = [180, 180 - acceptanceDeg] as const;
  const acceptanceMark = {
    vertex: entry,
    headings,
    annotation: createAnnotation('acceptanceDeg'),
    radius: entry.x / 2,
  };
  const labelPoint = { x: entry.x / 2, y: entry.y + outerRadius + 1.6 * labelFontSize };
  // A fibre that accepts every ray has none that meets the cladding at the critical angle.
  const hasCriticalRay = acceptanceDeg < 90 && reflection.x < width - EDGE_MARGIN;
  return [
    drawMediumBand('ambientIndex', [0, height], context, viewport),
    drawAngleWithLeader(acceptanceMark, labelPoint, viewport),
    drawLayer('claddingIndex', outerRadius, entry.y + (coreRadius + outerRadius) / 2),
    drawLayer('coreIndex', coreRadius, entry.y + coreRadius / 2),
    drawDashedLine('axis', { x: 0, y: entry.y }, { x: entry.x * 1.5, y: entry.y }),
    drawIncidentRay(entry, createDirection(-acceptanceDeg), viewport),
    markAnswer('ray', drawRayPath('guided', [entry, ...reflections], viewport)),
    hasCriticalRay ? drawCriticalAngle(reflection, innerDeg, context, viewport) : {},
    drawCornerLabels('left', ['ambientIndex'], context, viewport),
    drawCornerLabels('right', ['numericalAperture'], context, viewport),
  ];
}

export const createFibreDiagram: DiagramFactory = context => {
  const { ambientIndex, coreIndex, acceptanceDeg } = context.values;
  if (ambientIndex === undefined || coreIndex === undefined || acceptanceDeg === undefined) {
    return undefined;
  }
  const innerDeg = computeRefractionAngle(ambientIndex, coreIndex, acceptanceDeg);
  return createDrawing('A ray at the acceptance angle is just kept inside the core.', viewport =>
    drawFibre(acceptanceDeg, innerDeg, context, viewport),
  );
};
