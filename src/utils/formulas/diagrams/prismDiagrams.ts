import type { Viewport } from '../../../types/geometry';
import type { SceneDrawing } from '../../../types/lessonFigure';
import type { ScenePart } from '../../../types/scene';
import type { DiagramContext, DiagramFactory } from '../../../types/solution';
import { DOWN_DEG, UP_DEG } from '../../math/angles';
import {
  computeDistance,
  createDirection,
  getPolarPoint,
  interpolatePoints,
} from '../../math/vectors';
import { AIR_INDEX, refractRay } from '../../optics/snell';
import type { Surface } from '../../optics/surfaces';
import { reflectDirection, traceRay } from '../../optics/traceRay';
import { drawDashedLine } from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { drawPolygonBody } from '../../scene/bodies';
import { computeArcRadius } from '../../scene/canvasLayout';
import { drawLabelAround } from '../../scene/labels';
import { DEFAULT_RAY_STYLE, drawOutgoingRay, drawRayPath, getHitPoints } from '../../scene/rays';
import {
  createDrawing,
  drawHeadingAngle,
  drawIncidentRay,
  drawLabeledBand,
  drawNormalAt,
} from './diagramParts';
import {
  computePrismGeometry,
  locateDeviation,
  type PrismAngles,
  type PrismGeometry,
} from './prismGeometry';

const MAX_REFLECTION_COUNT = 3;
const FAINT_RAY_STYLE = { ...DEFAULT_RAY_STYLE, brightness: 0.35, hasArrow: false };
/** The distance of the deviation's arc beyond the second face, in radii of the other arcs. */
const DEVIATION_ARC_RATIO = 2.2;

/** Follows a ray that the second face reflects. The prism is in air. */
function drawReflection(
  { apexDeg, firstRefractionDeg }: PrismAngles,
  { corners, exit }: PrismGeometry,
  { getMedium }: DiagramContext,
  viewport: Viewport,
): ScenePart[] {
  const media = {
    insideIndex: getMedium('refractiveIndex').refractiveIndex,
    outsideIndex: AIR_INDEX,
  };
  const surfaces = corners.map((start, index): Surface => {
    return {
      kind: 'flat',
      id: `face${index}`,
      start,
      end: corners[index + 1] ?? corners[0],
      ...media,
    };
  });
  const innerDirection = createDirection(apexDeg / 2 - firstRefractionDeg);
  const direction = reflectDirection(innerDirection, createDirection(-apexDeg / 2));
  const trace = traceRay({ origin: exit, direction }, surfaces, {
    maxHitCount: MAX_REFLECTION_COUNT,
  });
  const points = getHitPoints(trace);
  return [
    drawRayPath('reflected', [exit, ...points.slice(0, 1)], viewport),
    drawRayPath('later', points, viewport, FAINT_RAY_STYLE),
    trace.kind === 'escaped'
      ? drawOutgoingRay('escaped', trace.finalRay, viewport, FAINT_RAY_STYLE)
      : {},
  ];
}

function drawExit(
  angles: PrismAngles & { exitDeg: number },
  geometry: PrismGeometry,
  { values, createAnnotation }: DiagramContext,
  viewport: Viewport,
): ScenePart[] {
  const { apexDeg, entryDeg, exitDeg } = angles;
  const { entry, exit } = geometry;
  const incidentHeadingDeg = apexDeg / 2 - entryDeg;
  const exitHeadingDeg = exitDeg - apexDeg / 2;
  const vertex = locateDeviation(angles, exitHeadingDeg - incidentHeadingDeg, geometry);
  const radius = computeDistance(vertex, exit) + computeArcRadius(viewport) * DEVIATION_ARC_RATIO;
  const deviation = createAnnotation('deviationDeg');
  const { arcs } = drawHeadingAngle(
    vertex,
    [incidentHeadingDeg, exitHeadingDeg],
    deviation,
    viewport,
    radius,
  );
  const target = {
    center: vertex,
    radius,
    headingDeg: (3 * incidentHeadingDeg + exitHeadingDeg) / 4,
  };
  return [
    drawOutgoingRay('exit', { origin: exit, direction: createDirection(exitHeadingDeg) }, viewport),
    drawDashedLine('straightLine', entry, getPolarPoint(vertex, incidentHeadingDeg, radius)),
    drawDashedLine('exitLine', vertex, exit),
    { arcs, ...drawLabelAround(deviation, target, viewport) },
    'exitDeg' in values
      ? drawHeadingAngle(
          exit,
          [-apexDeg / 2, exitHeadingDeg],
          createAnnotation('exitDeg'),
          viewport,
        )
      : {},
  ];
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
    { arcs: drawHeadingAngle(apex, headings, annotation, viewport).arcs },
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
  const { values, createAnnotation } = context;
  if (apexDeg - firstRefractionDeg >= 90 || Math.abs(entryDeg) > 90) {
    return undefined;
  }
  const outcome = exitDeg === undefined ? 'is totally reflected at' : 'leaves through';
  return createDrawing(`The ray enters the prism and ${outcome} its second face.`, viewport => {
    const geometry = computePrismGeometry(angles, viewport);
    const { entry, exit } = geometry;
    const backwardDeg = 180 + apexDeg / 2;
    const surroundings =
      'ambientIndex' in values
        ? drawLabeledBand('ambientIndex', [viewport.height, 0], context, viewport)
        : {};
    return [
      { bodies: surroundings.bodies },
      drawIncidentRay(entry, createDirection(apexDeg / 2 - entryDeg), viewport),
      markAnswer(
        'ray',
        drawRayPath('inner', [entry, exit], viewport),
        ...(exitDeg === undefined
          ? drawReflection(angles, geometry, context, viewport)
          : drawExit({ ...angles, exitDeg }, geometry, context, viewport)),
      ),
      drawNormalAt('entryNormal', entry, backwardDeg, viewport),
      markAnswer('ray', drawNormalAt('exitNormal', exit, -apexDeg / 2, viewport)),
      'entryDeg' in values
        ? drawHeadingAngle(
            entry,
            [backwardDeg, backwardDeg - entryDeg],
            createAnnotation('entryDeg'),
            viewport,
          )
        : {},
      ...drawPrism(apexDeg, geometry, context, viewport),
      { labels: surroundings.labels },
    ];
  });
}

export const createPrismDiagram: DiagramFactory = context => {
  const { refractiveIndex, apexDeg, entryDeg, exitDeg } = context.values;
  if (refractiveIndex === undefined || apexDeg === undefined || entryDeg === undefined) {
    return undefined;
  }
  const refraction = refractRay(AIR_INDEX, refractiveIndex, entryDeg);
  const firstRefractionDeg = refraction.kind === 'refracted' ? refraction.refractionDeg : 90;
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
