import type { Point, Viewport } from '../../../types/geometry';
import type { LabelContent, MediumTint, ScenePart } from '../../../types/scene';
import type { CanvasOptions } from '../../../types/simulationResult';
import { computeDotProduct, computeHeading, movePoint, subtractPoints } from '../../math/vectors';
import type { RayTrace } from '../../optics/traceRay';
import {
  drawDashedLine,
  drawDimension,
  drawIncomingAngle,
  drawNormal,
  drawRefractedAngle,
  type Annotation,
} from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { computeArcRadius, computeEdgeDistance } from '../../scene/canvasLayout';
import { drawLabelAround } from '../../scene/labels';
import type { Projection } from '../../scene/projection';
import { computeDiagonal } from '../../scene/viewport';
import { drawAimedLight, projectLight, type TracedLight } from '../definition/tracedLight';
import { drawBlockBody, drawBlockName, drawThickness } from './blockMedia';

/** The labels of the angles at both faces, of the lengths and of the block's material. */
export interface BlockLabels {
  incidence: Annotation;
  inside: Annotation;
  exit: Annotation;
  /** Absent when the exit ray is not parallel to the incident one. */
  shift?: LabelContent;
  thickness: LabelContent;
  material: LabelContent;
}

function drawAngles(
  { trace, sourceDirection }: TracedLight,
  labels: BlockLabels,
  blockHeight: number,
  viewport: Viewport,
): ScenePart[] {
  const [entryHit, exitHit] = trace.hits;
  if (entryHit === undefined || exitHit === undefined) {
    return [];
  }
  const radius = computeArcRadius(viewport);
  const incidence = { variant: 'name', ...labels.incidence, radius } as const;
  const innerRadius = Math.min(radius, blockHeight * 0.8);
  const inside = { variant: 'name', ...labels.inside, radius: innerRadius } as const;
  const bottom = { id: 'theta2-bottom', tone: inside.tone, radius: innerRadius };
  return [
    drawNormal(entryHit, radius * 1.6),
    drawIncomingAngle(entryHit, sourceDirection, incidence, viewport),
    drawRefractedAngle(entryHit, inside, viewport),
    markAnswer(
      'ray',
      drawNormal(exitHit, radius * 1.3),
      drawIncomingAngle(exitHit, entryHit.outgoingDirection, bottom, viewport),
      drawRefractedAngle(exitHit, { variant: 'name', ...labels.exit, radius }, viewport),
    ),
  ];
}

/** Measures the gap between the exit ray and the undeviated path, at right angles to both. */
function drawShift(
  { finalRay }: RayTrace,
  { shift, exit }: BlockLabels,
  entry: Point,
  viewport: Viewport,
): ScenePart {
  if (shift === undefined) {
    return {};
  }
  const { origin, direction } = finalRay;
  const start = movePoint(origin, direction, computeEdgeDistance(finalRay, viewport) * 0.3);
  const distance = computeDotProduct(subtractPoints(start, entry), direction);
  const end = movePoint(entry, direction, distance);
  const headingDeg = computeHeading(direction);
  const rightTarget = { center: end, radius: 2, headingDeg: headingDeg - 90 };
  const leftTarget = { center: start, radius: 4, headingDeg: headingDeg + 90 };
  // A label of the exit angle takes the space on the left.
  const targets = exit.text === undefined ? [leftTarget, rightTarget] : [rightTarget, leftTarget];
  return markAnswer(
    'ray',
    drawDimension({ start, end }, { id: shift.id, tone: shift.tone }, viewport),
    drawLabelAround(shift, targets, viewport),
  );
}

/** Draws the result of `traceBlockLight`, without the media around the block. */
export function drawBlock(
  modelLight: TracedLight,
  tint: MediumTint,
  labels: BlockLabels,
  projection: Projection,
  options: CanvasOptions,
): ScenePart[] {
  const { viewport } = options;
  const entry = projection.origin;
  const light = projectLight(modelLight, projection);
  const { trace, sourceDirection } = light;
  const undeviatedEnd = movePoint(entry, sourceDirection, computeDiagonal(viewport) * 0.7);
  return [
    ...drawAimedLight(light, entry, options),
    markAnswer('ray', drawDashedLine('undeviated', entry, undeviatedEnd)),
    ...drawAngles(light, labels, projection.scale, viewport),
    drawThickness(labels.thickness, projection, viewport),
    drawShift(trace, labels, entry, viewport),
    ...drawBlockBody(tint, trace, projection, viewport),
    drawBlockName(labels.material, projection, viewport),
  ];
}
