import type { DrawingOptions } from '../../../types/simulationResult';
import type { Viewport } from '../../../types/geometry';
import type { Scene, ScenePart } from '../../../types/scene';
import { computeDotProduct, computeHeading, movePoint, subtractPoints } from '../../math/vectors';
import { computeDiagonal } from '../../scene/viewport';
import { formatAngle, formatInputAngle } from '../../text/formatting';
import type { RayTrace } from '../../optics/traceRay';
import {
  drawDashedLine,
  drawIncomingAngle,
  drawNormal,
  drawRefractedAngle,
} from '../../scene/annotations';
import { computeArcRadius, computeEdgeDistance, locateSource } from '../../scene/canvasLayout';
import { composeScene } from '../../scene/composeScene';
import { drawLabelAround } from '../../scene/labels';
import type { Projection } from '../../scene/projection';
import { drawGlow, drawTrace } from '../../scene/rays';
import { projectLight } from '../definition/modelGeometry';
import { formatLength } from '../definition/readouts';
import { drawSource } from '../../scene/source';
import { markAnswer } from '../../scene/answers';
import { computeBlockProjection } from './blockLayout';
import { drawBlockMedia } from './blockMedia';
import type { BlockModel } from './blockModel';

function drawAngles(
  model: BlockModel,
  trace: RayTrace,
  blockHeight: number,
  { viewport, precision }: DrawingOptions,
): ScenePart[] {
  const [entryHit, exitHit] = trace.hits;
  if (entryHit === undefined) {
    return [];
  }
  const radius = computeArcRadius(viewport);
  const outside = { tone: 'incidence', variant: 'name', radius } as const;
  const inside = {
    tone: 'refraction',
    variant: 'name',
    radius: Math.min(radius, blockHeight * 0.8),
  } as const;
  const theta1 = `θ₁ ${formatInputAngle(model.values.incidenceDeg, precision)}`;
  const theta2 = `θ₂ ${formatAngle(entryHit.outgoingDeg, precision)}`;
  const entryParts = [
    drawNormal(entryHit, radius * 1.6),
    drawIncomingAngle(
      entryHit,
      model.sourceDirection,
      { ...outside, id: 'theta1', text: theta1 },
      viewport,
    ),
    drawRefractedAngle(
      entryHit,
      { ...inside, id: 'theta2', text: theta2, hiddenText: 'θ₂ = ?' },
      viewport,
    ),
  ];
  if (exitHit === undefined) {
    return entryParts;
  }
  const theta3 = `θ₃ ${formatAngle(exitHit.outgoingDeg, precision)}`;
  const exitParts = [
    drawNormal(exitHit, radius * 1.3),
    drawIncomingAngle(
      exitHit,
      entryHit.outgoingDirection,
      { ...inside, id: 'theta2-bottom' },
      viewport,
    ),
    drawRefractedAngle(
      exitHit,
      { ...outside, id: 'theta3', text: theta3, hiddenText: 'θ₃ = ?' },
      viewport,
    ),
  ];
  return [...entryParts, markAnswer('ray', ...exitParts)];
}

/** Measures the gap between the exit ray and the undeviated path, at right angles to both. */
function drawShift(
  { exit, sourceDirection }: BlockModel,
  { finalRay }: RayTrace,
  { origin }: Projection,
  viewport: Viewport,
): ScenePart[] {
  if (exit.kind !== 'parallel') {
    return [];
  }
  const start = movePoint(
    finalRay.origin,
    sourceDirection,
    computeEdgeDistance(finalRay, viewport) * 0.3,
  );
  const distance = computeDotProduct(subtractPoints(start, origin), sourceDirection);
  const end = movePoint(origin, sourceDirection, distance);
  const pathHeadingDeg = computeHeading(sourceDirection);
  const rightTarget = { center: end, radius: 2, headingDeg: pathHeadingDeg - 90 };
  const leftTarget = { center: start, radius: 4, headingDeg: pathHeadingDeg + 90 };
  const text = `shift ${formatLength(exit.shiftCm)}`;
  return [
    { guides: [{ id: 'shift', start, end, tone: 'success', isDashed: false }] },
    drawLabelAround(
      { id: 'shift', text, hiddenText: 'shift = ?', tone: 'success', variant: 'name' },
      [rightTarget, leftTarget],
      viewport,
    ),
  ];
}

export function buildBlockScene(model: BlockModel, options: DrawingOptions): Scene {
  const { viewport, hasHandle } = options;
  const projection = computeBlockProjection(model.values.thicknessCm, viewport, hasHandle);
  const entry = projection.origin;
  const { trace, traceReflection } = projectLight(model, projection);
  const source = locateSource(entry, model.sourceDirection, options);
  const undeviatedEnd = movePoint(entry, model.sourceDirection, computeDiagonal(viewport) * 0.7);
  const parts = [
    ...drawTrace('light', source, trace, viewport, { traceReflection }),
    drawGlow('entry', entry, viewport),
    markAnswer('ray', drawDashedLine('undeviated', entry, undeviatedEnd)),
    ...drawAngles(model, trace, projection.scale, options),
    markAnswer('ray', ...drawShift(model, trace, projection, viewport)),
    ...drawBlockMedia(model, trace, projection, viewport),
  ];
  return composeScene([...parts, hasHandle ? drawSource(source, model.sourceDirection) : {}]);
}
