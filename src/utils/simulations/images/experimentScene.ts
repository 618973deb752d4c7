import type { Viewport } from '../../../types/geometry';
import type { Scene, ScenePart } from '../../../types/scene';
import type { DrawingOptions } from '../../../types/simulationResult';
import { getImageDistance } from '../../optics/thinLens';
import { markAnswer } from '../../scene/answers';
import { drawScreen } from '../../scene/apparatus';
import { composeScene } from '../../scene/composeScene';
import { createNameLabel, drawLabelAround } from '../../scene/labels';
import { formatInputLength } from '../definition/readouts';
import { locateOnAxis } from './axisLayout';
import { drawHaloHandle } from './axisParts';
import {
  drawObjectAndImage,
  drawThinLens,
  type DistanceAnnotations,
  type ImageLayout,
} from './imageScene';
import { computeImagesLayout } from './imagesLayout';
import type { ImagesModel } from './imagesModel';
import { drawImagesRays } from './imagesRays';
import { formatDistance } from './lensFormatting';
import { drawRuler, drawRulerGuide } from './ruler';
import { drawMovableScreen, drawScreenPicture } from './screenParts';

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
function drawCard(layout: ImageLayout, viewport: Viewport): ScenePart {
  const radius = viewport.rayWidth * 2;
  const start = locateOnAxis(layout, 0, layout.apertureRadius);
  const center = { ...start, y: start.y + viewport.labelFontSize / 2 };
  const content = createNameLabel('card', 'Card', 'danger');
  return composeScene([
    drawScreen('card', { start, end: locateOnAxis(layout, 0, radius) }, viewport, content.tone),
    drawLabelAround(content, { center, radius, headingDeg: 0 }, viewport),
  ]);
}

function drawReadings(model: ImagesModel, layout: ImageLayout, viewport: Viewport): ScenePart {
  const imageDistance = getImageDistance(model.image);
  return composeScene([
    drawRuler(layout, viewport),
    drawRulerGuide('object', -model.objectDistance, 'success', layout, viewport),
    markAnswer('ray', drawRulerGuide('image', imageDistance, 'refraction', layout, viewport)),
  ]);
}

export function buildImagesScene(model: ImagesModel, options: DrawingOptions): Scene {
  const { values, screen } = model;
  const { viewport, hasHandle } = options;
  const layout = computeImagesLayout(model, viewport);
  const tip = locateOnAxis(layout, -model.objectDistance, layout.objectHeight);
  return composeScene([
    drawImagesRays(model, layout, viewport),
    screen ? drawMovableScreen(screen, layout, options) : {},
    screen ? drawScreenPicture(screen, model.imageBrightness, layout, viewport) : {},
    // The ruler takes the row of the marked distances.
    drawObjectAndImage(model, values.showRuler ? {} : createAnnotations(model), layout, viewport),
    values.showRuler ? drawReadings(model, layout, viewport) : {},
    values.isHalfCovered ? drawCard(layout, viewport) : {},
    drawThinLens(model.focalLength, layout, viewport),
    hasHandle ? drawHaloHandle('object', tip) : {},
  ]);
}
