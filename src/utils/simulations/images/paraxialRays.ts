import type { Point, Viewport } from '../../../types/geometry';
import type { ScenePart } from '../../../types/scene';
import { clampValue } from '../../math/rounding';
import { normalizeVector } from '../../math/vectors';
import { createDashedLine } from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { composeScene } from '../../scene/composeScene';
import {
  createOutgoingRay,
  createRayPath,
  createVirtualRay,
  DEFAULT_RAY_STYLE,
} from '../../scene/rays';
import { locateOnAxis, type AxisLayout } from './axisLayout';

/** A thin lens or a curved surface, which bends a ray in the plane at `position`. */
export interface ParaxialElement {
  position: number;
  /** On the outgoing side. */
  focalLength: number;
  /** The index before the element over the index after it: 1 by default. */
  indexRatio?: number;
}

/** A ray at `position`. `height` is in points, and `slope` in points per unit of length. */
interface ParaxialRay {
  position: number;
  height: number;
  slope: number;
}

/** The first element is at position 0. An object or an image at infinity has the position ±∞. */
export interface ParaxialSystem {
  elements: readonly ParaxialElement[];
  objectPosition: number;
  imagePosition: number;
}

export function computeHeight(
  { position, height, slope }: ParaxialRay,
  targetPosition: number,
): number {
  return height + slope * (targetPosition - position);
}

/** Returns the ray that leaves each of `elements`. */
export function traceParaxialRay(
  incidentRay: ParaxialRay,
  elements: readonly ParaxialElement[],
): ParaxialRay[] {
  let ray = incidentRay;
  return elements.map(({ position, focalLength, indexRatio = 1 }) => {
    const height = computeHeight(ray, position);
    ray = { position, height, slope: ray.slope * indexRatio - height / focalLength };
    return ray;
  });
}

/**
 * Draws `incidentRay`, which is given at position 0, from the object through `elements`. A virtual
 * object or image gets a dashed extension. All that follows the first element is an answer.
 */
export function createParaxialRayPart(
  id: string,
  incidentRay: ParaxialRay,
  { elements, objectPosition, imagePosition }: ParaxialSystem,
  layout: AxisLayout,
  viewport: Viewport,
  style = DEFAULT_RAY_STYLE,
): ScenePart {
  function locateInView(ray: ParaxialRay, position: number): Point {
    const leftEdge = -layout.origin.x / layout.scale;
    const visiblePosition = clampValue(
      position,
      leftEdge,
      leftEdge + viewport.width / layout.scale,
    );
    return locateOnAxis(layout, visiblePosition, computeHeight(ray, visiblePosition));
  }

  const rays = traceParaxialRay(incidentRay, elements);
  const exitRay = rays.at(-1) ?? incidentRay;
  const entry = locateInView(incidentRay, 0);
  const exit = locateInView(exitRay, exitRay.position);
  const source = locateInView(incidentRay, objectPosition < 0 ? objectPosition : -Infinity);
  const direction = normalizeVector({ x: layout.scale, y: -exitRay.slope });
  const innerPoints = rays.map(ray => locateInView(ray, ray.position));
  const plainStyle = { ...style, hasArrow: false };
  return composeScene([
    createRayPath(id, [source, entry], viewport, style),
    objectPosition > 0
      ? createDashedLine(`${id}-object`, entry, locateInView(incidentRay, objectPosition))
      : {},
    markAnswer(
      'ray',
      createRayPath(`${id}-inner`, innerPoints, viewport, plainStyle),
      createOutgoingRay(`${id}-exit`, { origin: exit, direction }, viewport, plainStyle),
      imagePosition < exitRay.position
        ? createVirtualRay(`${id}-virtual`, exit, locateInView(exitRay, imagePosition))
        : {},
    ),
  ]);
}

/** Returns the ray from the tip of an object that meets the first element at `height`. */
export function aimFromObject(
  objectDistance: number,
  objectHeight: number,
  height: number,
): ParaxialRay {
  return { position: 0, height, slope: (height - objectHeight) / objectDistance };
}
