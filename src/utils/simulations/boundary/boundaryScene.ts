import type { Viewport } from '../../../types/geometry';
import type { Scene, SceneBody, SceneGuide } from '../../../types/scene';
import { createPolygonPath } from '../../scene/paths';
import { getCorners } from '../../math/rectangles';
import type { BoundaryDiagram } from './boundaryDiagram';
import { drawAngleMark, drawIncidenceAngle, drawMediumName, drawOutcome } from './boundaryLabels';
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

function createAxes({ width, height }: Viewport): SceneGuide[] {
  return [
    {
      id: 'boundary',
      start: { x: 0, y: height / 2 },
      end: { x: width, y: height / 2 },
      tone: 'neutral',
      isDashed: false,
    },
    {
      id: 'normal',
      start: { x: width / 2, y: NORMAL_MARGIN },
      end: { x: width / 2, y: height - NORMAL_MARGIN },
      tone: 'neutral',
      isDashed: true,
    },
  ];
}

export function buildBoundaryScene(diagram: BoundaryDiagram, viewport: Viewport): Scene {
  const { marks = [], precision } = diagram;
  return composeScene([
    { bodies: createBodies(diagram, viewport), guides: createAxes(viewport) },
    drawBoundaryLight(diagram, viewport),
    drawIncidenceAngle(diagram, viewport),
    drawOutcome(diagram, viewport),
    ...marks.map(mark => drawAngleMark(mark, precision, viewport)),
    drawMediumName(diagram, 'top', viewport),
    drawMediumName(diagram, 'bottom', viewport),
  ]);
}
