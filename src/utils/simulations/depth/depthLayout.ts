import type { Point, Viewport } from '../../../types/geometry';
import { atan2Deg } from '../../math/angles';
import { bisectRange } from '../../math/bisection';
import { movePoint, scaleVector } from '../../math/vectors';
import { clampValue } from '../../math/rounding';
import type { Ray } from '../../optics/surfaces';
import { computeContentArea, computeRangeFraction } from '../../scene/canvasLayout';
import { projectPoint, type Projection } from '../../scene/projection';
import { HANDLE_INSET } from '../../scene/source';
import { DEPTH_RANGE, traceCoinRay, VIEWING_RANGE, type DepthModel } from './depthModel';

/** The width of the depth scale and its labels, to the left of the coin. */
const DEPTH_SCALE_WIDTH_EM = 9;
/** The light leaves the liquid within this fraction of the width that the eye can use. */
const MAX_EXIT_FRACTION = 0.65;
/** The eye is drawn around the handle, which forms its iris. */
const MIN_HANDLE_EYE_RADIUS = 28;

/** A negative `scale` puts the eye below the coin. */
export interface DepthLayout extends Projection {
  eye: Point;
  eyeRadius: number;
}

/** `sightRay` leaves the surface toward the eye, in the model's coordinates. */
export function computeDepthLayout(
  sightRay: Ray,
  depthCm: number,
  viewport: Viewport,
  hasHandle: boolean,
): DepthLayout {
  const { y, width, height } = computeContentArea(viewport);
  const airHeight = height * 0.38;
  const origin = {
    x: clampValue(viewport.labelFontSize * DEPTH_SCALE_WIDTH_EM, width * 0.33, width * 0.42),
    y: y + airHeight,
  };
  const eyeRadius = hasHandle
    ? Math.max(MIN_HANDLE_EYE_RADIUS, height * 0.065)
    : Math.min(height * 0.12, 22);
  const inset = hasHandle
    ? scaleVector(HANDLE_INSET, eyeRadius / MIN_HANDLE_EYE_RADIUS)
    : { x: width * 0.12, y: height * 0.1 };
  const availableWidth = Math.max(1, width - inset.x - origin.x);
  const depthFraction = hasHandle ? 0.24 + 0.3 * computeRangeFraction(depthCm, DEPTH_RANGE) : 0.5;
  // A very oblique view is drawn smaller, so that the eye stays on the canvas.
  const scale = Math.min(
    height * depthFraction,
    (availableWidth * MAX_EXIT_FRACTION) / Math.abs(sightRay.origin.x),
  );
  const exit = projectPoint(sightRay.origin, { origin, scale });
  const remainingWidth = origin.x + availableWidth - exit.x;
  const eyeDistance = Math.min(
    airHeight - inset.y,
    remainingWidth / Math.abs(sightRay.direction.x),
  );
  return { origin, scale, eyeRadius, eye: movePoint(exit, sightRay.direction, eyeDistance) };
}

/**
 * Returns the viewing angle that puts the eye in the direction of `point`. The light leaves the
 * surface at a position that depends on that angle, so the angle is found by bisection.
 */
export function computeDraggedViewingAngle(
  point: Point,
  viewport: Viewport,
  { values, surfaces }: DepthModel,
): number {
  return bisectRange(VIEWING_RANGE, VIEWING_RANGE.step / 2, viewingDeg => {
    const { finalRay } = traceCoinRay(surfaces, viewingDeg);
    const { origin, eye } = computeDepthLayout(finalRay, values.depthCm, viewport, true);
    return (
      atan2Deg(eye.x - origin.x, origin.y - eye.y) <
      atan2Deg(point.x - origin.x, origin.y - point.y)
    );
  });
}
