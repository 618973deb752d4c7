import type { Point, Viewport } from '../../../types/geometry';
import type { LabelContent, MediumTint, ScenePart } from '../../../types/scene';
import type { CanvasOptions } from '../../../types/simulationResult';
import { computeDotProduct, computeHeading, movePoint, subtractPoints } from '../../math/vectors';
import type { RayTrace } from '../../optics/traceRay';
import {
  createDashedLine,
  createDimension,
  createIncidenceMark,
  createNormalLine,
  createRefractionMark,
  type Annotation,
} from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { computeArcRadius, computeEdgeDistance } from '../../scene/canvasLayout';
import { createLabelAround } from '../../scene/labels';
import type { Projection } from '../../scene/projection';
import { computeDiagonal } from '../../scene/viewport';
import { createAimedLight, projectLight, type TracedLight } from '../definition/tracedLight';
import { createBlockBody, createBlockName, createThicknessMark } from './blockMedia';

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

function createAngleMarks(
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
    createNormalLine(entryHit, radius * 1.6),
    createIncidenceMark(entryHit, sourceDirection, incidence, viewport),
    createRefractionMark(entryHit, inside, viewport),
    markAnswer(
      'ray',
      createNormalLine(exitHit, radius * 1.3),
      createIncidenceMark(exitHit, entryHit.outgoingDirection, bottom, viewport),
      createRefractionMark(exitHit, { variant: 'name', ...labels.exit, radius }, viewport),
    ),
  ];
}

/** Measures the gap between the exit ray and the undeviated path, at right angles to both. */
function createShiftMark(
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
    createDimension({ start, end }, { id: shift.id, tone: shift.tone }, viewport),
    createLabelAround(shift, targets, viewport),
  );
}

/** Draws the result of `traceBlockLight`, without the media around the block. */
export function createBlockParts(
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
    ...createAimedLight(light, entry, options),
    markAnswer('ray', createDashedLine('undeviated', entry, undeviatedEnd)),
    ...createAngleMarks(light, labels, projection.scale, viewport),
    createThicknessMark(labels.thickness, projection, viewport),
    createShiftMark(trace, labels, entry, viewport),
    ...createBlockBody(tint, trace, projection, viewport),
    createBlockName(labels.material, projection, viewport),
  ];
}
