import type { Point, Viewport } from '../../../types/geometry';
import type { ImagePlacement, ImageProblem, RayProblem } from '../../../types/practice';
import type { Answer } from '../../../types/practiceRound';
import type { Scene, ScenePart } from '../../../types/scene';
import { subtractPoints } from '../../math/vectors';
import { RAY_COLOR } from '../../optics/spectrum';
import { composeScene } from '../../scene/composeScene';
import { createHandlePart, HANDLE_RADIUS } from '../../scene/source';
import { getCanvasCenter } from '../../scene/viewport';
import { createLensSetupParts, describeImage } from './imageDiagram';
import { computePlacement, createAxisLayout, locateTip } from './imageLayout';
import { computeRayAngle } from './rayAngles';
import { computeRayEnd, createRaySetupParts, describeRay } from './rayDiagram';

export type DrawingProblem = RayProblem | ImageProblem;

/** Until it is moved, the ray goes straight on. */
export function getDrawnRay({ incidenceDeg }: RayProblem, { rayDeg }: Answer): number {
  return rayDeg ?? incidenceDeg;
}

/** Until it is moved, the image is an upright copy of the object beyond the lens. */
export function getDrawnImage(
  { focalLengthCm, objectHeightCm }: ImageProblem,
  { image }: Answer,
): ImagePlacement {
  return image ?? { distanceCm: 1.5 * Math.abs(focalLengthCm), heightCm: objectHeightCm };
}

function createAnswerHandle(center: Point): ScenePart {
  const marker = { center, color: RAY_COLOR };
  return {
    markers: [
      { ...marker, id: 'halo', shape: 'halo', radius: HANDLE_RADIUS },
      { ...marker, id: 'ring', shape: 'ring', radius: HANDLE_RADIUS * 0.7 },
    ],
    ...createHandlePart('handle', center),
  };
}

export function buildDrawingScene(
  problem: DrawingProblem,
  answer: Answer,
  viewport: Viewport,
): Scene {
  if (problem.kind === 'ray') {
    const rayDeg = getDrawnRay(problem, answer);
    const handle = createAnswerHandle(computeRayEnd(rayDeg, viewport));
    return composeScene([...createRaySetupParts(problem, rayDeg, viewport), handle]);
  }
  const image = getDrawnImage(problem, answer);
  const handle = createAnswerHandle(locateTip(image, createAxisLayout(problem, viewport)));
  return composeScene([...createLensSetupParts(problem, image, viewport), handle]);
}

/** Returns the answer whose handle is nearest to `point`. */
export function computeDraggedAnswer(
  problem: DrawingProblem,
  point: Point,
  viewport: Viewport,
): Answer {
  return problem.kind === 'ray'
    ? { rayDeg: Math.round(computeRayAngle(subtractPoints(point, getCanvasCenter(viewport)))) }
    : { image: computePlacement(point, problem, viewport) };
}

export function describeDrawing(problem: DrawingProblem, answer: Answer): string {
  return problem.kind === 'ray'
    ? describeRay(problem, getDrawnRay(problem, answer))
    : describeImage(getDrawnImage(problem, answer));
}
