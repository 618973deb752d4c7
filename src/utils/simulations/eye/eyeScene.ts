import type { Point, Viewport } from '../../../types/geometry';
import type { Scene, ScenePart, SceneTone } from '../../../types/scene';
import type { DrawingOptions } from '../../../types/simulationResult';
import { createDimension } from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { composeScene } from '../../scene/composeScene';
import {
  createCaption,
  createLabelAround,
  createNameLabel,
  createRowAnchors,
} from '../../scene/labels';
import { createCirclePath } from '../../scene/paths';
import { formatInputLength } from '../definition/readouts';
import { createAxisLine, createHaloHandle } from '../images/axisParts';
import { createPictureInset, INSET_MARGIN } from '../images/pictureInset';
import { computeEyeLayout, type EyeLayout } from './eyeLayout';
import type { EyeModel } from './eyeModel';
import { createCorrectiveLensPart, createEyeball } from './eyeParts';
import { createEyeRays } from './eyeRays';

const LETTER_E_LINES = [
  [
    { x: 0.36, y: -0.5 },
    { x: -0.36, y: -0.5 },
    { x: -0.36, y: 0.5 },
    { x: 0.36, y: 0.5 },
  ],
  [
    { x: -0.36, y: 0 },
    { x: 0.26, y: 0 },
  ],
];
// These are fractions of the height of the panel's picture area.
const LETTER_HEIGHT = 0.56;
const BLUR_PER_DIOPTER = 0.17;

const MAX_PANEL_HEIGHT_EM = 11;

/** Shows a letter of an optician's chart as the eye sees it. */
function createViewPart(
  { focusErrorD }: EyeModel,
  { center }: EyeLayout,
  viewport: Viewport,
): ScenePart {
  const height = Math.min(
    MAX_PANEL_HEIGHT_EM * viewport.labelFontSize,
    center.y * 0.62,
    viewport.width * 0.27,
  );
  return createPictureInset(
    {
      caption: 'Eye sees',
      lines: LETTER_E_LINES,
      tone: 'success',
      height: LETTER_HEIGHT,
      blurDiameter: BLUR_PER_DIOPTER * Math.abs(focusErrorD),
      brightness: 1,
    },
    { y: INSET_MARGIN, height },
    viewport,
  );
}

function createNamedPoint(
  text: string,
  center: Point,
  tone: SceneTone,
  viewport: Viewport,
): ScenePart {
  const id = text.toLowerCase();
  const radius = viewport.rayWidth * 1.9;
  const target = { center, radius: 3 * radius, headingDeg: 90 };
  return {
    shapes: [{ id, path: createCirclePath(center, radius), tone, fillOpacity: 1 }],
    ...createLabelAround(createNameLabel(id, text, tone), target, viewport),
  };
}

function createDistanceMark(
  { values }: EyeModel,
  layout: EyeLayout,
  viewport: Viewport,
): ScenePart {
  const { objectX, eyeLensX, dimensionY: y } = layout;
  const text = formatInputLength(values.objectDistanceCm);
  const anchors = createRowAnchors([y + 1.4 * viewport.labelFontSize], viewport);
  return composeScene([
    createDimension(
      { start: { x: objectX, y }, end: { x: eyeLensX, y } },
      { id: 'object-distance', tone: 'success', text },
      viewport,
    ),
    { labels: [createCaption('scale', 'Not to scale', anchors)] },
  ]);
}

export function buildEyeScene(model: EyeModel, { viewport, hasHandle }: DrawingOptions): Scene {
  const layout = computeEyeLayout(model, viewport);
  const object = { x: layout.objectX, y: layout.center.y };
  const image = { x: layout.imageX, y: layout.center.y };
  // In the Lab, a lens of no power shows what the slider will change.
  const hasLens = hasHandle || model.values.lensPowerD !== 0;
  return composeScene([
    createAxisLine({ origin: layout.center }, viewport),
    createEyeRays(model, layout, viewport),
    createDistanceMark(model, layout, viewport),
    createEyeball(model, layout, viewport),
    hasLens ? createCorrectiveLensPart(model, layout, viewport) : {},
    createNamedPoint('Object', object, 'success', viewport),
    markAnswer('ray', createNamedPoint('Image', image, 'refraction', viewport)),
    createViewPart(model, layout, viewport),
    hasHandle ? createHaloHandle('object', object) : {},
  ]);
}
