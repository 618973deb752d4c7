import type { SceneRay } from '../../types/scene';
import { computeDirection, movePoint } from '../math/vectors';
import { createArrowheadPath, formatPoint } from './paths';

/** One or more consecutive rays, as SVG path data. It has the ID of the first. */
export interface RayStroke extends Omit<SceneRay, 'start' | 'end' | 'arrowDistance'> {
  path: string;
  /** Empty when no ray has an arrowhead. */
  arrowPath: string;
}

function continuesRay(ray: SceneRay, previous: SceneRay | undefined): boolean {
  return (
    ray.start === previous?.end &&
    ray.color === previous.color &&
    ray.brightness === previous.brightness &&
    ray.isThin === previous.isThin
  );
}

function createRayArrowPath(ray: SceneRay, arrowLength: number): string {
  if (ray.arrowDistance === undefined) {
    return '';
  }
  const direction = computeDirection(ray);
  const tip = movePoint(ray.start, direction, ray.arrowDistance + arrowLength / 2);
  return createArrowheadPath(tip, direction, arrowLength);
}

/** Joins each run of connected rays of one style, so that a traced ray is one SVG element. */
export function joinRays(rays: readonly SceneRay[], arrowLength: number): RayStroke[] {
  const strokes: RayStroke[] = [];
  rays.forEach((ray, index) => {
    let stroke = strokes[strokes.length - 1];
    if (stroke === undefined || !continuesRay(ray, rays[index - 1])) {
      stroke = { ...ray, path: `M${formatPoint(ray.start)}`, arrowPath: '' };
      strokes.push(stroke);
    }
    stroke.path += `L${formatPoint(ray.end)}`;
    stroke.arrowPath += createRayArrowPath(ray, arrowLength);
  });
  return strokes;
}
