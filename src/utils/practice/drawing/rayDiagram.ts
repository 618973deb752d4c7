import type { Point, Viewport } from '../../../types/geometry';
import type { SceneDrawing } from '../../../types/lessonFigure';
import type { RaySetup } from '../../../types/practice';
import type { ScenePart, SceneTone } from '../../../types/scene';
import { createDrawing, getBandRows } from '../../formulas/diagrams/diagramParts';
import { describeMedium, getMediumName } from '../../materials/media';
import { DOWN_DEG, UP_DEG } from '../../math/angles';
import { movePoint } from '../../math/vectors';
import { createRegionName } from '../../scene/labels';
import { createGlow, createRayPath } from '../../scene/rays';
import { createSourceLamp } from '../../scene/source';
import { createBoundaryArc } from '../../simulations/boundary/boundaryLabels';
import { computeBoundaryLayout } from '../../simulations/boundary/boundaryLayout';
import { createBoundaryPart } from '../../simulations/boundary/boundaryScene';
import { formatDecimal, formatSpokenAngle } from '../../text/formatting';
import { computeNormalAngle, createRayDirection, isReflected } from './rayAngles';

export function computeRayEnd(rayDeg: number, viewport: Viewport): Point {
  const { center, sourceRadius } = computeBoundaryLayout(viewport);
  return movePoint(center, createRayDirection(rayDeg), sourceRadius);
}

function createNormalAngleMark(rayDeg: number, tone: SceneTone, viewport: Viewport): ScenePart {
  const angleDeg = computeNormalAngle(rayDeg);
  const annotation = { id: tone, tone, text: `${formatDecimal(Math.abs(angleDeg), 0, 1)}°` };
  return isReflected(rayDeg)
    ? createBoundaryArc(UP_DEG, UP_DEG + angleDeg, annotation, viewport)
    : createBoundaryArc(DOWN_DEG, DOWN_DEG - angleDeg, annotation, viewport);
}

/** Draws a set-up with an outgoing ray at `rayDeg`, whether or not light would go there. */
export function createRaySetupParts(
  { topMedium, bottomMedium, incidenceDeg }: RaySetup,
  rayDeg: number,
  viewport: Viewport,
): ScenePart[] {
  const { center } = computeBoundaryLayout(viewport);
  const sourceDeg = incidenceDeg - 180;
  const source = computeRayEnd(sourceDeg, viewport);
  const names = [topMedium, bottomMedium].map((medium, index) => {
    const rowYs = getBandRows(index * viewport.height, center.y, viewport);
    return createRegionName(`medium${index}`, getMediumName(medium), rowYs, viewport);
  });
  return [
    createNormalAngleMark(rayDeg, 'refraction', viewport),
    createNormalAngleMark(sourceDeg, 'incidence', viewport),
    createBoundaryPart(topMedium, bottomMedium, viewport),
    ...names,
    createRayPath('incident', [source, center], viewport),
    createRayPath('outgoing', [center, computeRayEnd(rayDeg, viewport)], viewport),
    createGlow('incidence', center, viewport),
    { ...createSourceLamp(source, createRayDirection(incidenceDeg)), handles: [] },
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
    createRaySetupParts(setup, rayDeg, viewport),
  );
}
