import type { DrawingOptions } from '../../../types/experiment';
import type { Viewport } from '../../../types/geometry';
import type { Scene } from '../../../types/scene';
import {
  computeDotProduct,
  measureSegment,
  movePoint,
  subtractPoints,
} from '../../geometry/vectors';
import { computeDiagonal } from '../../geometry/viewport';
import { getMediumLabel } from '../../media';
import { formatAngle, formatInputAngle } from '../../numbers/formatting';
import type { RayTrace } from '../../optics/traceRay';
import {
  drawDashedLine,
  drawDimension,
  drawIncomingAngle,
  drawNormal,
  drawRefractedAngle,
} from '../drawing/annotations';
import { drawRectangularBody, drawRegion } from '../drawing/bodies';
import { computeArcRadius, computeEdgeDistance, locateSource } from '../drawing/canvasLayout';
import { composeScene, type ScenePart } from '../drawing/composeScene';
import { drawBanner, drawLabelAround, drawRegionName } from '../drawing/labels';
import { projectTrace, type Projection } from '../drawing/projection';
import { drawGlow, drawTrace } from '../drawing/rays';
import { formatInputLength, formatLength } from '../readouts';
import { computeBlockProjection } from './blockLayout';
import type { BlockModel } from './blockModel';

function drawMedia(
  { media, values }: BlockModel,
  trace: RayTrace,
  { origin, scale }: Projection,
  viewport: Viewport,
): ScenePart[] {
  const { width, height, labelFontSize } = viewport;
  const inset = width * 0.05;
  const [topY, middleY, bottomY] = [origin.y, origin.y + scale / 2, origin.y + scale];
  const rowOffset = labelFontSize * 1.15;
  // The traced block has no ends, so the drawn one continues off the canvas when the ray does.
  const isRayContained = trace.hits.every(hit => hit.point.x < width - inset);
  const blockArea = {
    x: inset,
    y: topY,
    width: isRayContained ? width - 2 * inset : width,
    height: scale,
  };
  const thicknessX = inset + labelFontSize * 0.8;
  const thicknessLine = { start: { x: thicknessX, y: bottomY }, end: { x: thicknessX, y: topY } };
  const thickness = formatInputLength(values.thicknessCm);
  return [
    drawRegion('above', { x: 0, y: 0, width, height: bottomY }, media.above),
    drawRegion('below', { x: 0, y: bottomY, width, height: height - bottomY }, media.below),
    drawRectangularBody('block', blockArea, media.block),
    drawDimension(thicknessLine, { id: 'thickness', tone: 'neutral', text: thickness }, viewport),
    drawRegionName(
      'block',
      getMediumLabel(media.block),
      [Math.min(middleY, topY + rowOffset), middleY],
      viewport,
      inset,
    ),
    drawRegionName('above', getMediumLabel(media.above), [topY - rowOffset], viewport, inset),
    drawRegionName(
      'below',
      getMediumLabel(media.below),
      [bottomY + rowOffset, height - rowOffset],
      viewport,
      inset,
    ),
  ];
}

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
  const outside = { tone: 'incidence', radius } as const;
  const inside = { tone: 'refraction', radius: Math.min(radius, blockHeight * 0.8) } as const;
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
    drawRefractedAngle(entryHit, { ...inside, id: 'theta2', text: theta2 }, viewport),
  ];
  if (exitHit === undefined) {
    return entryParts;
  }
  const theta3 = `θ₃ ${formatAngle(exitHit.outgoingDeg, precision)}`;
  return [
    ...entryParts,
    drawNormal(exitHit, radius * 1.3),
    drawIncomingAngle(
      exitHit,
      entryHit.outgoingDirection,
      { ...inside, id: 'theta2-bottom' },
      viewport,
    ),
    drawRefractedAngle(exitHit, { ...outside, id: 'theta3', text: theta3 }, viewport),
  ];
}

/** Measures the gap between the exit ray and the undeviated path, at right angles to both. */
function drawShift(
  { exit, sourceDirection }: BlockModel,
  { finalRay }: RayTrace,
  { origin }: Projection,
  viewport: Viewport,
): ScenePart[] {
  if (exit?.kind !== 'parallel') {
    return [];
  }
  const start = movePoint(
    finalRay.origin,
    sourceDirection,
    computeEdgeDistance(finalRay, viewport) * 0.5,
  );
  const distance = computeDotProduct(subtractPoints(start, origin), sourceDirection);
  const end = movePoint(origin, sourceDirection, distance);
  const pathHeadingDeg = measureSegment({ start: origin, end }).headingDeg;
  const target = {
    center: end.x > start.x ? end : start,
    radius: 2,
    headingDeg: pathHeadingDeg - 65,
  };
  const text = `shift ${formatLength(exit.shiftCm)}`;
  return [
    drawDimension({ start, end }, { id: 'shift', tone: 'success' }, viewport),
    drawLabelAround({ id: 'shift', text, tone: 'success', variant: 'name' }, target, viewport),
  ];
}

export function buildBlockScene(model: BlockModel, options: DrawingOptions): Scene {
  const { viewport, hasHandle } = options;
  const projection = computeBlockProjection(model.values.thicknessCm, viewport, hasHandle);
  const entry = projection.origin;
  const trace = projectTrace(model.trace, projection);
  const source = locateSource(entry, model.sourceDirection, options);
  const undeviatedEnd = movePoint(entry, model.sourceDirection, computeDiagonal(viewport) * 0.7);
  const isReflected = trace.hits.some(hit => hit.kind === 'totalInternalReflection');
  const parts = [
    ...drawTrace('light', source, trace, viewport),
    drawGlow('entry', entry, viewport),
    isReflected
      ? drawBanner('Total internal reflection', 'danger', viewport)
      : drawDashedLine('undeviated', entry, undeviatedEnd),
    ...drawAngles(model, trace, projection.scale, options),
    ...drawShift(model, trace, projection, viewport),
    ...drawMedia(model, trace, projection, viewport),
  ];
  return composeScene(parts, hasHandle ? source : null, viewport);
}
