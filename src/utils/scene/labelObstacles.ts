import type { Rectangle, Segment, Viewport } from '../../types/geometry';
import type { Scene, SceneLamp, SceneMarker, SceneRay } from '../../types/scene';
import type { ProtractorScale, WaveTrain } from '../../types/instruments';
import { createChords } from '../math/chords';
import {
  clampPoint,
  containsRectangle,
  createSquare,
  crossesRectangle,
  expandRectangle,
  getCorners,
  overlapsRectangle,
} from '../math/rectangles';
import { computeDirection, computeDistance, getPolarPoint, movePoint } from '../math/vectors';
import { cosDeg, sinDeg } from '../math/angles';
import { computeLampScale } from './source';

const ARROW_RADIUS_RATIO = 2;
/** The margin between a label's frame and its glyphs. */
const TEXT_INSET = 3;
const LAMP_RADIUS = 14;
/** The height of a marker as a fraction of its width, where it is not 1. */
const MARKER_ASPECT_RATIOS: Partial<Record<SceneMarker['shape'], number>> = {
  coin: 0.4,
  coinImage: 0.4,
  eye: 0.6,
};

/** What lies under a frame, by ascending severity. A label may hide a line with its background. */
export const OBSTRUCTION = { none: 0, line: 1, protractor: 2, wrongSide: 3, ray: 4, blocked: 5 };

export interface Obstacles {
  areas: Rectangle[];
  rays: Segment[];
  protractors: ProtractorScale[];
  lines: Segment[];
}

function getMarkerArea({ shape, center, radius }: SceneMarker): Rectangle {
  const halfHeight = radius * (MARKER_ASPECT_RATIOS[shape] ?? 1);
  const y = center.y - halfHeight;
  return { x: center.x - radius, y, width: 2 * radius, height: 2 * halfHeight };
}

function getArrowArea(ray: SceneRay, { rayWidth }: Viewport): Rectangle {
  const center = movePoint(ray.start, computeDirection(ray), ray.arrowDistance ?? 0);
  return createSquare(center, rayWidth * ARROW_RADIUS_RATIO);
}

function getLampArea(
  { kind, position, headingDeg, beamWidth = 0 }: SceneLamp,
  viewport: Viewport,
): Rectangle {
  const radius = LAMP_RADIUS * computeLampScale(viewport);
  const center = getPolarPoint(position, headingDeg, kind === 'ray' ? -radius : 0);
  const width = Math.abs(sinDeg(headingDeg)) * beamWidth;
  const height = Math.abs(cosDeg(headingDeg)) * beamWidth;
  const aperture = { x: center.x - width / 2, y: center.y - height / 2, width, height };
  return expandRectangle(aperture, radius);
}

function listWaveEdges({ start, headingDeg, length, beamWidth }: WaveTrain): Segment[] {
  return [-90, 90].map(turnDeg => {
    const edgeStart = getPolarPoint(start, headingDeg + turnDeg, beamWidth / 2);
    return { start: edgeStart, end: getPolarPoint(edgeStart, headingDeg, length) };
  });
}

function overlapsScale(frame: Rectangle, scale: ProtractorScale): boolean {
  const { center, innerRadius, outerRadius } = scale;
  return (
    computeDistance(center, clampPoint(center, frame)) < outerRadius &&
    getCorners(frame).some(corner => computeDistance(center, corner) > innerRadius)
  );
}

export function listObstacles(scene: Scene, viewport: Viewport): Obstacles {
  const arrowRays = scene.rays.filter(ray => ray.arrowDistance !== undefined);
  return {
    areas: [
      ...scene.insets.map(inset => inset.frame),
      ...scene.lamps.map(lamp => getLampArea(lamp, viewport)),
      ...scene.markers.filter(marker => marker.shape !== 'glow').map(getMarkerArea),
      ...arrowRays.map(ray => getArrowArea(ray, viewport)),
    ],
    rays: [...scene.rays, ...scene.bands.flatMap(band => band.edges)],
    protractors: scene.protractors,
    lines: [
      ...scene.guides,
      ...scene.outlines,
      ...scene.arcs.flatMap(arc => createChords(arc)),
      ...scene.waves.flatMap(listWaveEdges),
    ],
  };
}

/** Returns the worst `OBSTRUCTION` of `frame`. Leaving the canvas counts as `blocked`. */
export function measureObstruction(
  frame: Rectangle,
  { areas, rays, protractors, lines }: Obstacles,
  { width, height, rayWidth }: Viewport,
): number {
  const clearedArea = expandRectangle(frame, rayWidth);
  if (
    !containsRectangle({ x: 0, y: 0, width, height }, clearedArea) ||
    areas.some(area => overlapsRectangle(area, frame))
  ) {
    return OBSTRUCTION.blocked;
  }
  if (rays.some(ray => crossesRectangle(ray, clearedArea))) {
    return OBSTRUCTION.ray;
  }
  if (protractors.some(scale => overlapsScale(expandRectangle(frame, -TEXT_INSET), scale))) {
    return OBSTRUCTION.protractor;
  }
  return lines.some(line => crossesRectangle(line, frame)) ? OBSTRUCTION.line : OBSTRUCTION.none;
}
