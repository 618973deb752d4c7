// What happens to the ray at a prism's second face.
import type { Viewport } from '../../../types/geometry';
import type { ScenePart } from '../../../types/scene';
import type { DiagramContext } from '../../../types/solution';
import { computeDistance, createDirection, getPolarPoint } from '../../math/vectors';
import { createPrismSurfaces } from '../../optics/prism';
import { reflectDirection, traceRay } from '../../optics/traceRay';
import { drawDashedLine } from '../../scene/annotations';
import { computeArcRadius } from '../../scene/canvasLayout';
import { DEFAULT_RAY_STYLE, drawOutgoingRay, drawRayPath, getHitPoints } from '../../scene/rays';
import { drawAngleWithLeader, type AngleMark } from './angleMarks';
import { locateDeviation, type PrismAngles, type PrismGeometry } from './prismGeometry';

const TRACE_OPTIONS = { maxHitCount: 3 };
const FAINT_RAY_STYLE = { ...DEFAULT_RAY_STYLE, brightness: 0.35, hasArrow: false };
// These are multiples of an arc's usual radius.
const DEVIATION_ARC_GAP = 2;
const LABEL_OFFSET = { x: 4, y: 2.8 };

/** Follows a ray that the second face reflects. The prism is in air. */
export function drawReflection(
  { apexDeg, firstRefractionDeg }: PrismAngles,
  { corners, exit }: PrismGeometry,
  { getMedium }: DiagramContext,
  viewport: Viewport,
): ScenePart[] {
  const surfaces = createPrismSurfaces(corners, getMedium('refractiveIndex').refractiveIndex);
  const innerDirection = createDirection(apexDeg / 2 - firstRefractionDeg);
  const direction = reflectDirection(innerDirection, createDirection(-apexDeg / 2));
  const trace = traceRay({ origin: exit, direction }, surfaces, TRACE_OPTIONS);
  const points = getHitPoints(trace);
  return [
    drawRayPath('reflected', [exit, ...points.slice(0, 1)], viewport),
    drawRayPath('later', points, viewport, FAINT_RAY_STYLE),
    trace.kind === 'escaped'
      ? drawOutgoingRay('escaped', trace.finalRay, viewport, FAINT_RAY_STYLE)
      : {},
  ];
}

/** Draws the emerging ray, and marks the deviation and any exit angle that the formula has. */
export function drawExit(
  angles: PrismAngles & { exitDeg: number },
  geometry: PrismGeometry,
  { values, createAnnotation }: DiagramContext,
  viewport: Viewport,
): ScenePart[] {
  const { apexDeg, entryDeg, exitDeg } = angles;
  const { entry, exit } = geometry;
  const arcRadius = computeArcRadius(viewport);
  const incidentDeg = apexDeg / 2 - entryDeg;
  const emergingDeg = exitDeg - apexDeg / 2;
  const vertex = locateDeviation(angles, emergingDeg - incidentDeg, geometry);
  const radius = computeDistance(vertex, exit) + DEVIATION_ARC_GAP * arcRadius;

  function drawMark(id: string, mark: Omit<AngleMark, 'annotation'>, side: -1 | 1): ScenePart {
    const labelPoint = {
      x: exit.x + LABEL_OFFSET.x * arcRadius,
      y: exit.y + side * LABEL_OFFSET.y * arcRadius,
    };
    return id in values
      ? drawAngleWithLeader({ ...mark, annotation: createAnnotation(id) }, labelPoint, viewport)
      : {};
  }

  return [
    drawOutgoingRay('exit', { origin: exit, direction: createDirection(emergingDeg) }, viewport),
    drawDashedLine('straightLine', entry, getPolarPoint(vertex, incidentDeg, radius)),
    drawDashedLine('exitLine', vertex, exit),
    drawMark('deviationDeg', { vertex, headings: [incidentDeg, emergingDeg], radius }, -1),
    drawMark('exitDeg', { vertex: exit, headings: [-apexDeg / 2, emergingDeg] }, 1),
  ];
}
