// The lens is fixed and the scale ignores the image, so nothing jumps as the object passes F, and
// the framing reveals no answer.
import type { Point, Viewport } from '../../../types/geometry';
import { clampValue } from '../../math/rounding';
import { fitAxisLayout } from './axisLayout';
import type { ImageLayout } from './imageScene';
import type { ImagesModel } from './imagesModel';

// These are fractions of the canvas's width.
const LENS_X = 0.465;
const MAX_FOCUS_OFFSET = 0.146;
const MAX_OBJECT_OFFSET = 0.385;
const MAX_SCREEN_OFFSET = 0.455;
const MAX_APERTURE_RADIUS = 0.33;

// These are fractions of the lens's half height.
const MIN_OBJECT_HEIGHT = 0.24;
const MAX_OBJECT_HEIGHT = 0.36;
const MAX_IMAGE_HEIGHT = 0.96;

/** The scale is a smooth minimum of three limits. A higher order changes between them faster. */
const NORM_ORDER = 4;

function computeNormTerms({
  focalLength,
  objectDistance,
  screen,
}: ImagesModel): Record<'focus' | 'object' | 'screen', number> {
  return {
    focus: (focalLength / MAX_FOCUS_OFFSET) ** NORM_ORDER,
    object: (objectDistance / MAX_OBJECT_OFFSET) ** NORM_ORDER,
    screen: ((screen?.distanceCm ?? 0) / MAX_SCREEN_OFFSET) ** NORM_ORDER,
  };
}

export function computeImagesLayout(model: ImagesModel, viewport: Viewport): ImageLayout {
  const { focus, object, screen } = computeNormTerms(model);
  const widthCm = (focus + object + screen) ** (1 / NORM_ORDER);
  const fullLayout = fitAxisLayout([widthCm], viewport);
  const apertureRadius = Math.min(fullLayout.apertureRadius, viewport.width * MAX_APERTURE_RADIUS);
  const magnification = model.image.kind === 'finite' ? model.image.magnification : Infinity;
  const heightFraction = MAX_IMAGE_HEIGHT / Math.abs(magnification);
  return {
    origin: { x: viewport.width * LENS_X, y: fullLayout.origin.y },
    scale: viewport.width / widthCm,
    apertureRadius,
    dimensionY: fullLayout.dimensionY - fullLayout.apertureRadius + apertureRadius,
    objectHeight: apertureRadius * clampValue(heightFraction, MIN_OBJECT_HEIGHT, MAX_OBJECT_HEIGHT),
  };
}

/** Returns the distance that is drawn `offset` from the lens. Both offsets are fractions of the width. */
function solveDistance(offset: number, maxOffset: number, otherTermSum: number): number {
  const fraction = clampValue(offset / maxOffset, 0, 1 - 1e-9);
  return maxOffset * fraction * (otherTermSum / (1 - fraction ** NORM_ORDER)) ** (1 / NORM_ORDER);
}

export function computeDraggedObjectDistance(
  { x }: Point,
  { width }: Viewport,
  model: ImagesModel,
): number {
  const { focus, screen } = computeNormTerms(model);
  return solveDistance(LENS_X - x / width, MAX_OBJECT_OFFSET, focus + screen);
}

export function computeDraggedScreenDistance(
  { x }: Point,
  { width }: Viewport,
  model: ImagesModel,
): number {
  const { focus, object } = computeNormTerms(model);
  return solveDistance(x / width - LENS_X, MAX_SCREEN_OFFSET, focus + object);
}
