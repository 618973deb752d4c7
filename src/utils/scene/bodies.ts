import type { Point, Rectangle } from '../../types/geometry';
import type { MediumTint, SceneBody, ScenePart } from '../../types/scene';
import { createChords } from '../math/chords';
import { listEdges } from '../math/polygons';
import { createCirclePath, createPolygonPath } from './paths';
import { getCorners } from '../math/rectangles';
import { AIR_INDEX } from '../optics/snell';

type BodyStyle = Pick<SceneBody, 'isFaint'>;

/** Fills `area` with a medium that has no edge of its own, such as the surroundings. */
export function createRegion(id: string, area: Rectangle, tint: MediumTint): ScenePart {
  if (tint.refractiveIndex === AIR_INDEX) {
    // Air has the canvas's own color.
    return {};
  }
  const path = createPolygonPath(getCorners(area));
  return { bodies: [{ id, path, tint, strongEdge: 'top', hasOutline: false }] };
}

/** Draws an outlined body from SVG path data. */
export function createBody(
  id: string,
  path: string,
  tint: MediumTint,
  style?: BodyStyle,
): ScenePart {
  return { bodies: [{ id, path, tint, strongEdge: 'top', hasOutline: true, ...style }] };
}

export function createPolygonBody(
  id: string,
  corners: readonly Point[],
  tint: MediumTint,
  style?: BodyStyle,
): ScenePart {
  return {
    ...createBody(id, createPolygonPath(corners), tint, style),
    outlines: listEdges(corners),
  };
}

export function createRectangularBody(
  id: string,
  area: Rectangle,
  tint: MediumTint,
  style?: BodyStyle,
): ScenePart {
  return createPolygonBody(id, getCorners(area), tint, style);
}

export function createCircularBody(
  id: string,
  center: Point,
  radius: number,
  tint: MediumTint,
): ScenePart {
  const outlines = createChords({ center, radius, startDeg: 0, sweepDeg: 360 });
  return { ...createBody(id, createCirclePath(center, radius), tint), outlines };
}
