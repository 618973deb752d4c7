import type { SceneRay } from '../../types/scene';
import { computeDirection, movePoint } from '../math/vectors';
import { createArrowheadPath, formatPoint } from './paths';

/** The glow of a fainter ray would be invisible. */
const MIN_GLOW_BRIGHTNESS = 0.35;
/** A glow is so faint that the eye does not resolve a finer step. */
const GLOW_BRIGHTNESS_STEP = 0.25;

/** One or more consecutive rays, as SVG path data. It has the ID of the first. */
export interface RayStroke extends Omit<SceneRay, 'start' | 'end' | 'arrowDistance'> {
  path: string;
  /** Empty when no ray has an arrowhead. */
  arrowPath: string;
}

export type RayGlow = Pick<RayStroke, 'color' | 'brightness' | 'path'>;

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

export function hasGlow({ isThin, brightness }: RayStroke): boolean {
  return !isThin && brightness >= MIN_GLOW_BRIGHTNESS;
}

/** Returns one path for all the glowing strokes that have the same color and a similar brightness. */
export function joinGlows(strokes: readonly RayStroke[]): RayGlow[] {
  const glows: RayGlow[] = [];
  for (const stroke of strokes.filter(hasGlow)) {
    const { color, path } = stroke;
    const brightness = Math.round(stroke.brightness / GLOW_BRIGHTNESS_STEP) * GLOW_BRIGHTNESS_STEP;
    const glow = glows.find(other => other.color === color && other.brightness === brightness);
    if (glow === undefined) {
      glows.push({ color, brightness, path });
    } else {
      glow.path += path;
    }
  }
  return glows;
}
