import type { Viewport } from '../../../types/geometry';
import type { Scene, SceneArc, SceneBody, SceneGuide } from '../../../types/scene';
import { DOWN_DEG, UP_DEG } from '../../math/angles';
import { layOutLabels } from '../../scene/labelLayout';
import { createPolygonPath } from '../../scene/paths';
import { getCorners } from '../../math/rectangles';
import { getPolarPoint } from '../../math/vectors';
import type { BoundaryDiagram } from './boundaryDiagram';
import { requestBoundaryLabels } from './boundaryLabels';
import { computeBoundaryLayout } from './boundaryLayout';
import { createBoundaryRays, getRayColor } from './boundaryRays';
import { layOutProtractorLabels } from '../../instruments/protractor';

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

function createMarkGuides({ marks = [] }: BoundaryDiagram, viewport: Viewport): SceneGuide[] {
  const { center, sourceRadius } = computeBoundaryLayout(viewport);
  return marks.map(({ name, angleDeg, tone }) => {
    const end = getPolarPoint(center, UP_DEG - angleDeg, sourceRadius * 1.15);
    return { id: name, start: center, end, tone, isDashed: true };
  });
}

function createArcs({ result, hidesOutcome }: BoundaryDiagram, viewport: Viewport): SceneArc[] {
  const { center, arcRadius } = computeBoundaryLayout(viewport);
  const circle = { center, radius: arcRadius };
  const arcs: SceneArc[] = [
    {
      ...circle,
      id: 'theta1',
      tone: 'incidence',
      startDeg: UP_DEG,
      sweepDeg: -result.incidenceDeg,
    },
  ];
  if (result.refraction.kind === 'refracted' && !hidesOutcome) {
    const sweepDeg = -result.refraction.refractionDeg;
    arcs.push({ ...circle, id: 'theta2', tone: 'refraction', startDeg: DOWN_DEG, sweepDeg });
  }
  return arcs;
}

export function buildBoundaryScene(diagram: BoundaryDiagram, viewport: Viewport): Scene {
  const { center, sourceRadius } = computeBoundaryLayout(viewport);
  const rays = createBoundaryRays(diagram, viewport);
  const source = getPolarPoint(center, UP_DEG - diagram.result.incidenceDeg, sourceRadius);
  const handle = diagram.hasSource ? source : null;

  const obstacles = { segments: rays, handle };
  const requests = requestBoundaryLabels(diagram, viewport);
  const labels = diagram.hasProtractor
    ? layOutProtractorLabels(requests, obstacles, viewport)
    : layOutLabels(requests, obstacles, viewport);

  const glow = { center, radius: viewport.rayWidth * 11, color: getRayColor(diagram) };
  return {
    bodies: createBodies(diagram, viewport),
    guides: [...createAxes(viewport), ...createMarkGuides(diagram, viewport)],
    arcs: createArcs(diagram, viewport),
    rays,
    markers: [{ id: 'incidence', shape: 'glow', ...glow }],
    labels,
    handle,
  };
}
