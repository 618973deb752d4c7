import type { Viewport } from '../../../types/geometry';
import type { LabelContent, Scene, ScenePart } from '../../../types/scene';
import type { CanvasOptions } from '../../../types/simulationResult';
import {
  drawDashedLine,
  drawIncomingAngle,
  drawNormal,
  type AngleAnnotation,
  type Annotation,
} from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { locateSource } from '../../scene/canvasLayout';
import { composeScene } from '../../scene/composeScene';
import type { Projection } from '../../scene/projection';
import { drawGlow, drawTrace } from '../../scene/rays';
import { drawSource } from '../../scene/source';
import { projectLight, type TracedLight } from '../definition/modelGeometry';
import { drawFibreLayers } from './fibreLayers';
import type { FibreModel } from './fibreModel';

/** The labels of the angles at the end face and at the wall, and of the two materials. */
export interface FibreLabels {
  entry: AngleAnnotation;
  wall: Annotation;
  core: LabelContent;
  cladding: LabelContent;
}

function drawAngles(
  { trace, sourceDirection }: TracedLight,
  labels: FibreLabels,
  coreRadius: number,
  viewport: Viewport,
): ScenePart[] {
  const [entryHit, wallHit] = trace.hits;
  if (entryHit === undefined) {
    return [];
  }
  const entryAngle = drawIncomingAngle(entryHit, sourceDirection, labels.entry, viewport);
  if (wallHit === undefined || wallHit.point.x > viewport.width) {
    return [entryAngle];
  }
  const wall = { ...labels.wall, radius: Math.max(coreRadius * 0.85, viewport.labelFontSize) };
  const wallAngle = drawIncomingAngle(wallHit, entryHit.outgoingDirection, wall, viewport);
  return [entryAngle, markAnswer('ray', drawNormal(wallHit, wall.radius * 1.35), wallAngle)];
}

export function drawFibre(
  model: FibreModel,
  labels: FibreLabels,
  projection: Projection,
  options: CanvasOptions,
): Scene {
  const { viewport, hasHandle } = options;
  const { origin: entry, scale: coreRadius } = projection;
  const light = projectLight(model, projection);
  const { trace, traceReflection, sourceDirection } = light;
  const source = locateSource(entry, sourceDirection, options);
  return composeScene([
    ...drawTrace('light', source, trace, viewport, { traceReflection, aperture: 2 * coreRadius }),
    drawGlow('entry', entry, viewport),
    drawDashedLine('axis', { x: 0, y: entry.y }, entry),
    ...drawAngles(light, labels, coreRadius, viewport),
    ...drawFibreLayers(model, labels, projection, viewport),
    hasHandle ? drawSource(source, sourceDirection) : {},
  ]);
}
