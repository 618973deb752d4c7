import type { Viewport } from '../../../types/geometry';
import type { Scene, SceneBody, ScenePart } from '../../../types/scene';
import { drawDashedLine, drawHorizontalLine } from '../../scene/annotations';
import { createPolygonPath } from '../../scene/paths';
import { getCorners } from '../../math/rectangles';
import { getCanvasCenter } from '../../scene/viewport';
import type { BoundaryDiagram } from './boundaryDiagram';
import {
  drawNotableAngle,
  drawIncidenceAngle,
  drawMediumName,
  drawOutcome,
} from './boundaryLabels';
import { drawBoundaryLight } from './boundaryRays';
import { composeScene } from '../../scene/composeScene';

const NORMAL_MARGIN = 12;

function createBodies({ top, bottom }: BoundaryDiagram, viewport: Viewport): SceneBody[] {
  const topHalf = { x: 0, y: 0, width: viewport.width, height: viewport.height / 2 };
  const topPath = createPolygonPath(getCorners(topHalf));
  const bottomPath = createPolygonPath(getCorners({ ...topHalf, y: topHalf.height }));
  return [
    { id: 'top', path: topPath, tint: top, strongEdge: 'bottom', hasOutline: false },
    { id: 'bottom', path: bottomPath, tint: bottom, strongEdge: 'top', hasOutline: false },
  ];
}

function drawAxes(viewport: Viewport): ScenePart[] {
  const { x, y } = getCanvasCenter(viewport);
  return [
    drawHorizontalLine('boundary', y, viewport),
    drawDashedLine('normal', { x, y: NORMAL_MARGIN }, { x, y: viewport.height - NORMAL_MARGIN }),
  ];
}

export function buildBoundaryScene(diagram: BoundaryDiagram, viewport: Viewport): Scene {
  const { marks = [] } = diagram;
  return composeScene([
    { bodies: createBodies(diagram, viewport) },
    ...drawAxes(viewport),
    drawBoundaryLight(diagram, viewport),
    drawIncidenceAngle(diagram, viewport),
    drawOutcome(diagram, viewport),
    ...marks.map(mark => drawNotableAngle(mark, diagram, viewport)),
    drawMediumName(diagram, 'top', viewport),
    drawMediumName(diagram, 'bottom', viewport),
  ]);
}
