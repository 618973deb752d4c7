import type { Point, Segment, Viewport } from '../../types/geometry';
import type { SceneMarker, ScenePart, SceneTone } from '../../types/scene';
import { createDirection, getPolarPoint, measureSegment, movePoint } from '../math/vectors';
import { RAY_COLOR } from '../optics/spectrum';
import { createArrowheadPath, createCirclePath, createPolylinePath } from './paths';

// These lengths are multiples of the viewport's `rayWidth`.
const ARROW_WIDTH = 1.6;
const ARROWHEAD_LENGTH = 5.6;
const MIRROR_WIDTH = 1.3;
const HATCH_SPACING = 3.2;
const SCREEN_WIDTH = 3.2;
const DOT_RADIUS = 1.5;

/** Bounds the path of a mirror that extends far outside a zoomed canvas. */
const MAX_HATCH_COUNT = 120;

/** Draws an object or an image from its foot at `start` to its tip at `end`. */
export function createArrow(
  id: string,
  segment: Segment,
  tone: SceneTone,
  { rayWidth }: Viewport,
  isDashed = false,
): ScenePart {
  const { length, headingDeg } = measureSegment(segment);
  const direction = createDirection(headingDeg);
  const headLength = Math.min(length, rayWidth * ARROWHEAD_LENGTH);
  const shaftEnd = movePoint(segment.end, direction, -headLength * 0.7);
  const shaftPath = createPolylinePath([segment.start, shaftEnd]);
  const headPath = createArrowheadPath(segment.end, direction, headLength);
  return {
    shapes: [
      { id, path: shaftPath, tone, strokeWidth: rayWidth * ARROW_WIDTH, isDashed },
      { id: `${id}-head`, path: headPath, tone, fillOpacity: 1 },
    ],
    outlines: [segment],
  };
}

/** Draws a mirror, with hatching to the right of start → end on the screen. */
export function createMirrorPart(
  id: string,
  segment: Segment,
  { rayWidth }: Viewport,
  tone: SceneTone = 'neutral',
): ScenePart {
  const { length, headingDeg } = measureSegment(segment);
  const hatchLength = rayWidth * HATCH_SPACING;
  const hatchCount = Math.min(MAX_HATCH_COUNT, Math.ceil(length / hatchLength));
  const hatches = Array.from({ length: hatchCount }, (_, index) => {
    const start = getPolarPoint(segment.start, headingDeg, (length * (index + 1)) / hatchCount);
    return createPolylinePath([start, getPolarPoint(start, headingDeg + 135, hatchLength)]);
  });
  const path = createPolylinePath([segment.start, segment.end]);
  return {
    shapes: [
      { id: `${id}-hatching`, path: path + hatches.join(''), tone, strokeOpacity: 0.5 },
      { id, path, tone, strokeWidth: rayWidth * MIRROR_WIDTH },
    ],
    outlines: [segment],
  };
}

export function createScreenPart(
  id: string,
  segment: Segment,
  { rayWidth }: Viewport,
  tone: SceneTone = 'neutral',
): ScenePart {
  const path = createPolylinePath([segment.start, segment.end]);
  return {
    shapes: [{ id, path, tone, strokeWidth: rayWidth * SCREEN_WIDTH }],
    outlines: [segment],
  };
}

/** Marks a point of a construction, such as a focus. */
export function createDot(id: string, center: Point, { rayWidth }: Viewport): ScenePart {
  const path = createCirclePath(center, rayWidth * DOT_RADIUS);
  return { shapes: [{ id, path, tone: 'neutral', fillOpacity: 1 }] };
}

/** Draws the only eye, coin or image of a coin in a scene. */
export function createMarker(
  shape: SceneMarker['shape'],
  center: Point,
  radius: number,
): ScenePart {
  return { markers: [{ id: shape, shape, center, radius, color: RAY_COLOR }] };
}
