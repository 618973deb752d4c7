import type { Viewport } from '../../../types/geometry';
import type { MediumTint, Scene, SceneBody, ScenePart } from '../../../types/scene';
import type { DrawingOptions } from '../../../types/simulationResult';
import { createDashedLine, createHorizontalLine } from '../../scene/annotations';
import { createPolygonPath } from '../../scene/paths';
import { getCorners } from '../../math/rectangles';
import { getCanvasCenter } from '../../scene/viewport';
import { createMediumName, createNotableAngleLine, createRayAngleMarks } from './boundaryLabels';
import type { BoundaryModel } from './boundaryModel';
import { createBoundaryLight } from './boundaryRays';
import { composeScene } from '../../scene/composeScene';

const NORMAL_MARGIN = 12;

/** Draws the two media, the surface between them and its normal. */
export function createBoundaryPart(
  top: MediumTint,
  bottom: MediumTint,
  viewport: Viewport,
): ScenePart {
  const { width, height } = viewport;
  const { x, y } = getCanvasCenter(viewport);
  const topPath = createPolygonPath(getCorners({ x: 0, y: 0, width, height: y }));
  const bottomPath = createPolygonPath(getCorners({ x: 0, y, width, height: y }));
  const bodies: SceneBody[] = [
    { id: 'top', path: topPath, tint: top, strongEdge: 'bottom', hasOutline: false },
    { id: 'bottom', path: bottomPath, tint: bottom, strongEdge: 'top', hasOutline: false },
  ];
  return composeScene([
    { bodies },
    createHorizontalLine('boundary', y, viewport),
    createDashedLine('normal', { x, y: NORMAL_MARGIN }, { x, y: height - NORMAL_MARGIN }),
  ]);
}

export function buildBoundaryScene(
  { media, result, marks }: BoundaryModel,
  options: DrawingOptions,
): Scene {
  const { viewport } = options;
  return composeScene([
    createBoundaryPart(media.top, media.bottom, viewport),
    createBoundaryLight(result, options),
    ...createRayAngleMarks(result, options),
    ...marks.map(mark => createNotableAngleLine(mark, result.incidenceDeg, options)),
    createMediumName('top', media.top, viewport),
    createMediumName('bottom', media.bottom, viewport),
  ]);
}
