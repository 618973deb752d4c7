import type { Point, Rectangle, Segment, Viewport } from '../../types/geometry';
import type { Scene, SceneMarker, SceneRay } from '../../types/scene';
import { createChords } from '../math/chords';
import { layOutLabels, type LabelRequest } from './labelLayout';
import { createSquare } from '../math/rectangles';
import { getPolarPoint, measureSegment } from '../math/vectors';

const ARROW_RADIUS_RATIO = 2.5;
/** The height of each marker that labels avoid, as a fraction of its width. */
const MARKER_ASPECT_RATIOS = { dot: 1, ring: 1, coin: 0.4, coinImage: 0.4, eye: 0.6 };

/** Some elements of a scene, whose labels have no position yet. */
export interface ScenePart extends Partial<Omit<Scene, 'labels' | 'handle'>> {
  labels?: LabelRequest[];
  /** The edges of bodies, which labels avoid. */
  outlines?: Segment[];
}

function getMarkerAreas({ shape, center, radius }: SceneMarker): Rectangle[] {
  if (shape === 'glow') {
    return [];
  }
  const halfHeight = radius * MARKER_ASPECT_RATIOS[shape];
  return [
    { x: center.x - radius, y: center.y - halfHeight, width: 2 * radius, height: 2 * halfHeight },
  ];
}

function getArrowAreas(ray: SceneRay, { rayWidth }: Viewport): Rectangle[] {
  if (ray.arrowDistance === undefined) {
    return [];
  }
  const center = getPolarPoint(ray.start, measureSegment(ray).headingDeg, ray.arrowDistance);
  return [createSquare(center, rayWidth * ARROW_RADIUS_RATIO)];
}

/** Joins `parts` and lays out their labels, of which the earlier have priority. */
export function composeScene(
  parts: readonly ScenePart[],
  handle: Point | null,
  viewport: Viewport,
): Scene {
  const bodies = parts.flatMap(part => part.bodies ?? []);
  const guides = parts.flatMap(part => part.guides ?? []);
  const arcs = parts.flatMap(part => part.arcs ?? []);
  const rays = parts.flatMap(part => part.rays ?? []);
  const markers = parts.flatMap(part => part.markers ?? []);
  const outlines = parts.flatMap(part => part.outlines ?? []);
  const obstacles = {
    segments: [...rays, ...guides, ...outlines, ...arcs.flatMap(arc => createChords(arc))],
    rectangles: [
      ...markers.flatMap(getMarkerAreas),
      ...rays.flatMap(ray => getArrowAreas(ray, viewport)),
    ],
    handle,
  };
  const requests = parts.flatMap(part => part.labels ?? []);
  const labels = layOutLabels(requests, obstacles, viewport);
  return { bodies, guides, arcs, rays, markers, labels, handle };
}
