import type { Point, Viewport } from '../../types/geometry';
import type { ScenePart, SceneRay } from '../../types/scene';
import { crossesRectangle } from '../math/rectangles';
import { computeDistance, movePoint } from '../math/vectors';
import { computeDiagonal, getCanvasArea } from './viewport';
import { RAY_COLOR, WHITE_LIGHT_COLOR } from '../optics/spectrum';
import type { Ray } from '../optics/surfaces';
import type { RayTrace } from '../optics/traceRay';
import { computeEdgeDistance } from './canvasLayout';
import { markAnswer } from './answers';
import { createLightPath, type LightPathOptions } from './lightPath';

/** A ray that is visible for fewer ray widths has no arrowhead. */
const MIN_ARROW_LENGTH_RATIO = 26;
const GLOW_RADIUS_RATIO = 8;

interface RayStyle extends Pick<SceneRay, 'color' | 'brightness' | 'isThin' | 'arrowDistance'> {
  hasArrow: boolean;
}

export const DEFAULT_RAY_STYLE: RayStyle = { color: RAY_COLOR, brightness: 1, hasArrow: true };
export const WHITE_RAY_STYLE: RayStyle = { ...DEFAULT_RAY_STYLE, color: WHITE_LIGHT_COLOR };
export const NO_ARROW_STYLE: RayStyle = { ...DEFAULT_RAY_STYLE, hasArrow: false };

export function fitsArrow(visibleLength: number, { rayWidth }: Viewport): boolean {
  return visibleLength >= rayWidth * MIN_ARROW_LENGTH_RATIO;
}

/** Draws light through `points`, with an arrowhead on the first segment. */
export function createRayPath(
  id: string,
  points: readonly Point[],
  viewport: Viewport,
  { hasArrow, ...style }: RayStyle = DEFAULT_RAY_STYLE,
): ScenePart {
  const canvasArea = getCanvasArea(viewport);
  const rays = points.flatMap((start, index): SceneRay[] => {
    const end = points[index + 1];
    if (end === undefined || !crossesRectangle({ start, end }, canvasArea)) {
      return [];
    }
    const length = computeDistance(start, end);
    const showsArrow = hasArrow && index === 0 && fitsArrow(length, viewport);
    const arrowDistance = showsArrow ? (style.arrowDistance ?? length * 0.44) : undefined;
    return [{ ...style, id: `${id}-${index}`, start, end, arrowDistance }];
  });
  return { rays };
}

/** Draws `ray` from its origin until it has left the canvas. */
export function createOutgoingRay(
  id: string,
  ray: Ray,
  viewport: Viewport,
  { hasArrow, ...style }: RayStyle = DEFAULT_RAY_STYLE,
): ScenePart {
  const visibleLength = computeEdgeDistance(ray, viewport);
  if (visibleLength === 0) {
    return {};
  }
  const end = movePoint(ray.origin, ray.direction, computeDiagonal(viewport));
  const arrowDistance =
    hasArrow && fitsArrow(visibleLength, viewport) ? visibleLength * 0.75 : undefined;
  return { rays: [{ ...style, id, start: ray.origin, end, arrowDistance }] };
}

/**
 * Draws all of `trace`, which is in canvas coordinates and starts at `source`, with its
 * `lightPath`. Everything after the main hit is an answer.
 */
export function createTraceParts(
  id: string,
  source: Point,
  trace: RayTrace,
  viewport: Viewport,
  options: LightPathOptions = {},
): ScenePart[] {
  const hitPoints = getHitPoints(trace);
  const { mainHitIndex = 0 } = options;
  return [
    createRayPath(id, [source, ...hitPoints.slice(mainHitIndex, mainHitIndex + 1)], viewport),
    markAnswer(
      'ray',
      createRayPath(`${id}-inner`, hitPoints.slice(mainHitIndex), viewport, NO_ARROW_STYLE),
      trace.kind === 'escaped' ? createOutgoingRay(`${id}-exit`, trace.finalRay, viewport) : {},
    ),
    createLightPath(source, trace, viewport, options),
  ];
}

export function getHitPoints({ hits }: RayTrace): Point[] {
  return hits.map(hit => hit.point);
}

/** Draws the backward extension of a ray, from `start` to where the light seems to come from. */
export function createVirtualRay(id: string, start: Point, end: Point): ScenePart {
  return { guides: [{ id, start, end, tone: 'refraction', isDashed: true, isVirtualRay: true }] };
}

export function createGlow(
  id: string,
  center: Point,
  viewport: Viewport,
  color = RAY_COLOR,
): ScenePart {
  return {
    markers: [{ id, shape: 'glow', center, radius: viewport.rayWidth * GLOW_RADIUS_RATIO, color }],
  };
}
