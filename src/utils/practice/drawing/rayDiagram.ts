import type { Point, Viewport } from '../../../types/geometry';
import type { SceneDrawing } from '../../../types/lessonFigure';
import type { RaySetup } from '../../../types/practice';
import type { ScenePart } from '../../../types/scene';
import { drawUnlabeledBoundary } from '../../formulas/diagrams/boundaryDiagrams';
import { createDrawing, getBandRows } from '../../formulas/diagrams/diagramParts';
import { describeMedium, getMediumName } from '../../materials/media';
import { movePoint, scaleVector } from '../../math/vectors';
import { solveBoundary } from '../../optics/boundary';
import { drawAngle } from '../../scene/annotations';
import { drawRegionName } from '../../scene/labels';
import { drawGlow, drawRayPath } from '../../scene/rays';
import { computeSourceRadius, drawSource } from '../../scene/source';
import { getCanvasCenter } from '../../scene/viewport';
import { formatDecimal, formatSpokenAngle } from '../../text/formatting';
import { computeNormalAngle, createRayDirection, isReflected } from './rayAngles';

const ARC_RADIUS_FRACTION = 0.36;

export function computeRayEnd(rayDeg: number, viewport: Viewport): Point {
  const center = getCanvasCenter(viewport);
  return movePoint(center, createRayDirection(rayDeg), computeSourceRadius(center));
}

function drawMedia(
  { topMedium, bottomMedium, incidenceDeg }: RaySetup,
  viewport: Viewport,
): ScenePart[] {
  const result = solveBoundary(
    topMedium.refractiveIndex,
    bottomMedium.refractiveIndex,
    incidenceDeg,
  );
  const { bodies, guides } = drawUnlabeledBoundary(
    { result, tints: [topMedium, bottomMedium] },
    viewport,
  );
  const names = [topMedium, bottomMedium].map((medium, index) => {
    const rowYs = getBandRows(index * viewport.height, viewport.height / 2, viewport);
    return drawRegionName(`medium${index}`, getMediumName(medium), rowYs, viewport);
  });
  return [{ bodies, guides }, ...names];
}

function drawNormalAngle(
  rayDeg: number,
  tone: 'incidence' | 'refraction',
  viewport: Viewport,
): ScenePart {
  const vertex = getCanvasCenter(viewport);
  const from = createRayDirection(isReflected(rayDeg) ? 180 : 0);
  const text = `${formatDecimal(Math.abs(computeNormalAngle(rayDeg)), 0, 1)}°`;
  const radius = computeSourceRadius(vertex) * ARC_RADIUS_FRACTION;
  return drawAngle(
    { vertex, from, to: createRayDirection(rayDeg) },
    { id: tone, tone, text, radius },
    viewport,
  );
}

/** Draws `setup` with an outgoing ray at `rayDeg`, whether or not light would go there. */
export function drawRaySetup(setup: RaySetup, rayDeg: number, viewport: Viewport): ScenePart[] {
  const center = getCanvasCenter(viewport);
  const sourceDeg = setup.incidenceDeg - 180;
  const source = computeRayEnd(sourceDeg, viewport);
  return [
    drawNormalAngle(rayDeg, 'refraction', viewport),
    drawNormalAngle(sourceDeg, 'incidence', viewport),
    ...drawMedia(setup, viewport),
    drawRayPath('incident', [source, center], viewport),
    drawRayPath('outgoing', [center, computeRayEnd(rayDeg, viewport)], viewport),
    drawGlow('incidence', center, viewport),
    { ...drawSource(source, scaleVector(createRayDirection(sourceDeg), -1)), handles: [] },
  ];
}

export function describeRay(
  { topMedium, bottomMedium, incidenceDeg }: RaySetup,
  rayDeg: number,
): string {
  const medium = describeMedium(isReflected(rayDeg) ? topMedium : bottomMedium);
  const angle = formatSpokenAngle(Math.abs(computeNormalAngle(rayDeg)));
  return `A ray arrives through ${describeMedium(topMedium)} at ${formatSpokenAngle(incidenceDeg)}. It is drawn leaving through ${medium} at ${angle} to the normal.`;
}

export function createRayDiagram(setup: RaySetup, rayDeg: number): SceneDrawing {
  return createDrawing(describeRay(setup, rayDeg), viewport =>
    drawRaySetup(setup, rayDeg, viewport),
  );
}
