import type { DrawingOptions } from '../../../types/simulationResult';
import type { Viewport } from '../../../types/geometry';
import type { ScenePart } from '../../../types/scene';
import { clampValue } from '../../math/rounding';
import { createScreenPart } from '../../scene/apparatus';
import { composeScene } from '../../scene/composeScene';
import { createLabelAround, createNameLabel } from '../../scene/labels';
import { locateOnAxis, type AxisLayout } from './axisLayout';
import { createHaloHandle } from './axisParts';
import type { ScreenPicture } from './imagesModel';
import { createPictureInset } from './pictureInset';

const INVERTED_ARROW_LINES = [
  [
    { x: 0, y: -0.5 },
    { x: 0, y: 0.5 },
  ],
  [
    { x: -0.3, y: 0.16 },
    { x: 0, y: 0.5 },
    { x: 0.3, y: 0.16 },
  ],
];

// These are fractions of the height of the panel's picture area.
const OBJECT_HEIGHT = 0.36;
const LENS_DIAMETER = 1.2;
const MIN_PICTURE_HEIGHT = 0.22;
const MAX_PICTURE_HEIGHT = 0.72;

/** The height of the panel, as a fraction of the lens's half height. */
const PANEL_HEIGHT_RATIO = 0.78;

/** Draws the screen from the side, with the handle `screen`. */
export function createMovableScreen(
  { distanceCm }: ScreenPicture,
  layout: AxisLayout,
  { viewport, hasHandle }: DrawingOptions,
): ScenePart {
  const { apertureRadius } = layout;
  const start = locateOnAxis(layout, distanceCm, apertureRadius);
  const end = locateOnAxis(layout, distanceCm, -apertureRadius);
  const labelCenter = { ...start, y: start.y + viewport.labelFontSize / 2 };
  const targets = [0, 180].map(headingDeg => ({
    center: labelCenter,
    radius: viewport.rayWidth * 2,
    headingDeg,
    isLevel: true,
  }));
  const content = createNameLabel('screen', 'Screen');
  const handleCenter = locateOnAxis(layout, distanceCm, apertureRadius * 0.55);
  return composeScene([
    createScreenPart('screen', { start, end }, { ...viewport, rayWidth: viewport.rayWidth / 2 }),
    createLabelAround(content, targets, viewport),
    hasHandle ? createHaloHandle('screen', handleCenter) : {},
  ]);
}

/** Draws the screen face on, in the corner under the object, where no ray passes. */
export function createScreenPicturePart(
  { sizeRatio, blurRatio }: ScreenPicture,
  brightness: number,
  { origin, apertureRadius }: AxisLayout,
  viewport: Viewport,
): ScenePart {
  const height = apertureRadius * PANEL_HEIGHT_RATIO;
  return createPictureInset(
    {
      caption: 'On screen',
      lines: INVERTED_ARROW_LINES,
      tone: 'refraction',
      height: clampValue(OBJECT_HEIGHT * sizeRatio, MIN_PICTURE_HEIGHT, MAX_PICTURE_HEIGHT),
      blurDiameter: LENS_DIAMETER * blurRatio,
      brightness,
    },
    { y: origin.y + apertureRadius - height, height },
    viewport,
  );
}
