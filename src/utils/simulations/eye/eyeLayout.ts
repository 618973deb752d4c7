// The drawing is not to scale: the object's distance is logarithmic, and the image's distance from
// the retina, which is about 0.4 mm per diopter, is magnified.
import type { Point, Viewport } from '../../../types/geometry';
import { computeRangeFraction } from '../../scene/canvasLayout';
import { fitAxisLayout } from '../images/axisLayout';
import { VIEWING_DISTANCE_RANGE, type EyeModel } from './eyeModel';

// These are fractions of the canvas's width.
const MAX_EYE_RADIUS = 0.185;
const FARTHEST_OBJECT_X = 0.085;

// These are multiples of the eyeball's radius, to the right of its center.
export const CORNEA_OFFSET = -1.14;
const EYE_LENS_OFFSET = -0.66;
const SPECTACLES_OFFSET = -1.55;
const NEAREST_OBJECT_OFFSET = -2.1;
const CANVAS_EDGE_OFFSET = 1.62;
/** Below the center. */
const MAX_DIMENSION_OFFSET = 1.4;

/** The limit of the image's distance from the retina, as a multiple of the eyeball's radius. */
const MAX_IMAGE_SHIFT = { front: 1.05, behind: 0.56 };
/** The focus error at which the image has moved by half of that limit. */
const HALF_SHIFT_ERROR_D = 2;

const LOG_DISTANCE_RANGE = {
  min: Math.log(VIEWING_DISTANCE_RANGE.min),
  max: Math.log(VIEWING_DISTANCE_RANGE.max),
};

export interface EyeLayout {
  /** The center of the eyeball. */
  center: Point;
  radius: number;
  eyeLensX: number;
  correctiveLensX: number;
  imageX: number;
  objectX: number;
  nearestObjectX: number;
  farthestObjectX: number;
  /** The y of the row in which the object's distance is marked. */
  dimensionY: number;
}

export function computeEyeLayout({ values, focusErrorD }: EyeModel, viewport: Viewport): EyeLayout {
  const { apertureRadius, dimensionY, origin } = fitAxisLayout([1], viewport);
  const radius = Math.min(viewport.width * MAX_EYE_RADIUS, apertureRadius * 0.72);
  const center = {
    x: viewport.width - radius * CANVAS_EDGE_OFFSET,
    y: origin.y + apertureRadius * 0.18,
  };
  const nearestObjectX = center.x + radius * NEAREST_OBJECT_OFFSET;
  const farthestObjectX = viewport.width * FARTHEST_OBJECT_X;
  const distanceFraction = computeRangeFraction(
    Math.log(values.objectDistanceCm),
    LOG_DISTANCE_RANGE,
  );
  const shiftFraction = focusErrorD / (Math.abs(focusErrorD) + HALF_SHIFT_ERROR_D);
  const imageShift = shiftFraction * MAX_IMAGE_SHIFT[focusErrorD > 0 ? 'front' : 'behind'];
  return {
    center,
    radius,
    eyeLensX: center.x + radius * EYE_LENS_OFFSET,
    correctiveLensX: center.x + radius * (values.isContactLens ? CORNEA_OFFSET : SPECTACLES_OFFSET),
    imageX: center.x + radius * (1 - imageShift),
    objectX: nearestObjectX + (farthestObjectX - nearestObjectX) * distanceFraction,
    nearestObjectX,
    farthestObjectX,
    dimensionY: Math.min(dimensionY, center.y + radius * MAX_DIMENSION_OFFSET),
  };
}

export function computeDraggedViewingDistance(
  { x }: Point,
  viewport: Viewport,
  model: EyeModel,
): number {
  const { nearestObjectX, farthestObjectX } = computeEyeLayout(model, viewport);
  const fraction = computeRangeFraction(x, { min: nearestObjectX, max: farthestObjectX });
  const { min, max } = LOG_DISTANCE_RANGE;
  return Math.exp(min + (max - min) * fraction);
}
