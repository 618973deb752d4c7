import type { Viewport } from '../../../types/geometry';
import type { SceneDrawing } from '../../../types/lessonFigure';
import type { ScenePart } from '../../../types/scene';
import type { DiagramContext, DiagramFactory } from '../../../types/solution';
import { DOWN_DEG, UP_DEG } from '../../math/angles';
import { createDirection, interpolatePoints } from '../../math/vectors';
import { AIR_INDEX, computeRefractionAngle } from '../../optics/snell';
import { markAnswer } from '../../scene/answers';
import { drawPolygonBody } from '../../scene/bodies';
import { computeArcRadius } from '../../scene/canvasLayout';
import { drawLabelAround } from '../../scene/labels';
import { drawRayPath } from '../../scene/rays';
import { drawAngleMark, drawAngleWithLeader, drawNormalAt } from './angleMarks';
import { createDrawing, drawCornerLabels, drawIncidentRay, drawMediumBand } from './diagramParts';
import { computePrismGeometry, type PrismAngles, type PrismGeometry } from './prismGeometry';
import { drawExit, drawReflection } from './prismRays';

/** In radii of the entry angle's arc. */
const ENTRY_LABEL_DISTANCE = 3.9;

function drawEntryAngle(
  { apexDeg, entryDeg }: PrismAngles,
  { entry }: PrismGeometry,
  { createAnnotation }: DiagramContext,
  viewport: Viewport,
): ScenePart {
  const normalDeg = 180 + apexDeg / 2;
  const headings = [normalDeg, normalDeg - entryDeg] as const;
  const mark = { vertex: entry, headings, annotation: createAnnotation('entryDeg') };
  const labelPoint = { ...entry, x: entry.x - ENTRY_LABEL_DISTANCE * computeArcRadius(viewport) };
  return drawAngleWithLeader(mark, labelPoint, viewport);
}

function drawPrism(
  apexDeg: number,
  { corners }: PrismGeometry,
  { createAnnotation, getMedium }: DiagramContext,
  viewport: Viewport,
): ScenePart[] {
  const [apex, right, left] = corners;
  const annotation = createAnnotation('apexDeg');
  const headings = [DOWN_DEG - apexDeg / 2, DOWN_DEG + apexDeg / 2] as const;
  const base = { center: interpolatePoints(left, right, 0.5), radius: 0, headingDeg: UP_DEG };
  return [
    drawPolygonBody('prism', corners, getMedium('refractiveIndex')),
    { arcs: drawAngleMark({ vertex: apex, headings, annotation }, viewport).arcs },
    drawLabelAround(annotation, { center: apex, radius: 0, headingDeg: -150 }, viewport),
    drawLabelAround(
      { ...createAnnotation('refractiveIndex'), maxWidth: viewport.width / 2 },
      base,
      viewport,
    ),
  ];
}

/** Returns undefined for a ray that does not reach the second face. */
function createPrismDrawing(
  angles: PrismAngles,
  context: DiagramContext,
): SceneDrawing | undefined {
  const { apexDeg, entryDeg, firstRefractionDeg, exitDeg } = angles;
  if (apexDeg - firstRefractionDeg >= 90 || Math.abs(entryDeg) > 90) {
    return undefined;
  }
  const outcome = exitDeg === undefined ? 'is totally reflected at' : 'leaves through';
  return createDrawing(`The ray enters the prism and ${outcome} its second face.`, viewport => {
    const geometry = computePrismGeometry(angles, viewport);
    const { entry, exit } = geometry;
    return [
      drawMediumBand('ambientIndex', [0, viewport.height], context, viewport),
      drawIncidentRay(entry, createDirection(apexDeg / 2 - entryDeg), viewport),
      markAnswer(
        'ray',
        drawRayPath('inner', [entry, exit], viewport),
        ...(exitDeg === undefined
          ? drawReflection(angles, geometry, context, viewport)
          : drawExit({ ...angles, exitDeg }, geometry, context, viewport)),
      ),
      drawNormalAt('entryNormal', entry, apexDeg / 2, viewport),
      markAnswer('ray', drawNormalAt('exitNormal', exit, -apexDeg / 2, viewport)),
      'entryDeg' in context.values ? drawEntryAngle(angles, geometry, context, viewport) : {},
      ...drawPrism(apexDeg, geometry, context, viewport),
      drawCornerLabels('left', ['ambientIndex'], context, viewport),
    ];
  });
}

export const createPrismDiagram: DiagramFactory = context => {
  const { refractiveIndex, apexDeg, entryDeg, exitDeg } = context.values;
  if (refractiveIndex === undefined || apexDeg === undefined || entryDeg === undefined) {
    return undefined;
  }
  const firstRefractionDeg = computeRefractionAngle(AIR_INDEX, refractiveIndex, entryDeg);
  return createPrismDrawing({ apexDeg, entryDeg, firstRefractionDeg, exitDeg }, context);
};

/** Draws the ray that crosses the prism symmetrically. */
export const createSymmetricPrismDiagram: DiagramFactory = context => {
  const { apexDeg, deviationDeg } = context.values;
  if (apexDeg === undefined || deviationDeg === undefined) {
    return undefined;
  }
  const entryDeg = (apexDeg + deviationDeg) / 2;
  return createPrismDrawing(
    { apexDeg, entryDeg, firstRefractionDeg: apexDeg / 2, exitDeg: entryDeg },
    context,
  );
};
