import type { Viewport } from '../../../types/geometry';
import type { Scene, ScenePart } from '../../../types/scene';
import type { DrawingOptions } from '../../../types/simulationResult';
import { getImageDistance } from '../../optics/thinLens';
import { markAnswer } from '../../scene/answers';
import { createScreenPart } from '../../scene/apparatus';
import { composeScene } from '../../scene/composeScene';
import { createLabelAround, createNameLabel } from '../../scene/labels';
import { formatInputLength } from '../definition/readouts';
import { locateOnAxis } from './axisLayout';
import { createHaloHandle } from './axisParts';
import {
  createObjectAndImage,
  createThinLensPart,
  type DistanceAnnotations,
  type ImageLayout,
} from './imageScene';
import { computeImagesLayout } from './imagesLayout';
import type { ImagesModel } from './imagesModel';
import { createImagesRays } from './imagesRays';
import { formatDistance } from './lensFormatting';
import { createRuler, createRulerGuide } from './ruler';
import { createMovableScreen, createScreenPicturePart } from './screenParts';

function createAnnotations({ objectDistance, image }: ImagesModel): DistanceAnnotations {
  return {
    objectDistance: {
      id: 'object-distance',
      tone: 'success',
      text: `u = ${formatInputLength(objectDistance)}`,
    },
    imageDistance: {
      id: 'image-distance',
      tone: 'refraction',
      text: `v = ${formatDistance(getImageDistance(image))}`,
      hiddenText: 'v = ?',
    },
  };
}

/** Covers the upper half of the lens. */
function createCard(layout: ImageLayout, viewport: Viewport): ScenePart {
  const radius = viewport.rayWidth * 2;
  const start = locateOnAxis(layout, 0, layout.apertureRadius);
  const center = { ...start, y: start.y + viewport.labelFontSize / 2 };
  const content = createNameLabel('card', 'Card', 'danger');
  return composeScene([
    createScreenPart(
      'card',
      { start, end: locateOnAxis(layout, 0, radius) },
      viewport,
      content.tone,
    ),
    createLabelAround(content, { center, radius, headingDeg: 0 }, viewport),
  ]);
}

function createReadingsPart(
  model: ImagesModel,
  layout: ImageLayout,
  viewport: Viewport,
): ScenePart {
  const imageDistance = getImageDistance(model.image);
  return composeScene([
    createRuler(layout, viewport),
    createRulerGuide('object', -model.objectDistance, 'success', layout, viewport),
    markAnswer('ray', createRulerGuide('image', imageDistance, 'refraction', layout, viewport)),
  ]);
}

export function buildImagesScene(model: ImagesModel, options: DrawingOptions): Scene {
  const { values, screen } = model;
  const { viewport, hasHandle } = options;
  const layout = computeImagesLayout(model, viewport);
  const tip = locateOnAxis(layout, -model.objectDistance, layout.objectHeight);
  return composeScene([
    createImagesRays(model, layout, viewport),
    screen ? createMovableScreen(screen, layout, options) : {},
    screen ? createScreenPicturePart(screen, model.imageBrightness, layout, viewport) : {},
    // The ruler takes the row of the marked distances.
    createObjectAndImage(model, values.showRuler ? {} : createAnnotations(model), layout, viewport),
    values.showRuler ? createReadingsPart(model, layout, viewport) : {},
    values.isHalfCovered ? createCard(layout, viewport) : {},
    createThinLensPart(model.focalLength, layout, viewport),
    hasHandle ? createHaloHandle('object', tip) : {},
  ]);
}
