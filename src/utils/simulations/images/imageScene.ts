// The ray diagram of one thin lens or curved surface, at position 0. Distances are real-is-positive.
import type { Viewport } from '../../../types/geometry';
import type { Scene, ScenePart } from '../../../types/scene';
import { computeThinLensImage, getImageDistance, type ParaxialImage } from '../../optics/thinLens';
import type { Annotation } from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { composeScene } from '../../scene/composeScene';
import { createBanner } from '../../scene/labels';
import { fitAxisLayout, locateOnAxis, type AxisLayout } from './axisLayout';
import {
  createAxisArrow,
  createAxisDimension,
  createAxisLine,
  createAxisPoint,
  createLensPart,
  getSymmetricBulges,
} from './axisParts';
import { aimFromObject, createParaxialRayPart, type ParaxialSystem } from './paraxialRays';

/** A distance is left out of view when it is this many times the second longest. */
const MAX_DISTANCE_RATIO = 5;
// These are fractions of the lens's half height.
const MAX_OBJECT_HEIGHT = 0.45;
const MAX_IMAGE_HEIGHT = 0.75;

export interface ImageModel {
  focalLength: number;
  /** See `ParaxialElement`. */
  indexRatio?: number;
  objectDistance: number;
  image: ParaxialImage;
  /** The position of a second lens, from which the image distance is then measured. */
  separation?: number;
  /** The fraction of the lens's light that reaches the image: 1 by default. */
  imageBrightness?: number;
}

/** A ray from the tip of the object. It meets the lens `height` points above the axis. */
export interface LensRay {
  id: string;
  height: number;
}

export interface ImageLayout extends AxisLayout {
  /** In points. */
  objectHeight: number;
}

/** The labels of the marked distances. A distance without one is not marked. */
export interface DistanceAnnotations {
  objectDistance?: Annotation;
  imageDistance?: Annotation;
}

export function createImageModel(focalLength: number, objectDistance: number): ImageModel {
  return { focalLength, objectDistance, image: computeThinLensImage(focalLength, objectDistance) };
}

/** Frames the object, the image and the `landmarks`, except the one of them that is far away. */
export function fitImageLayout(
  { focalLength, objectDistance, image }: ImageModel,
  viewport: Viewport,
  landmarks = [-focalLength, focalLength],
): ImageLayout {
  const imageDistance = getImageDistance(image);
  const distances = [objectDistance, imageDistance, ...landmarks.slice(0, 1)].map(Math.abs);
  const [, middleDistance = 0] = distances.sort((first, second) => first - second);
  function isFramed(position: number): boolean {
    return Math.abs(position) <= MAX_DISTANCE_RATIO * middleDistance;
  }
  const layout = fitAxisLayout(
    [-objectDistance, imageDistance, ...landmarks].filter(isFramed),
    viewport,
  );
  const heightFraction = Math.min(
    isFramed(objectDistance) ? MAX_OBJECT_HEIGHT : Infinity,
    image.kind === 'finite' && isFramed(imageDistance)
      ? MAX_IMAGE_HEIGHT / Math.abs(image.magnification)
      : Infinity,
  );
  return { ...layout, objectHeight: heightFraction * layout.apertureRadius };
}

export function createImageSystem(model: ImageModel): ParaxialSystem {
  const { focalLength, indexRatio, objectDistance, image } = model;
  return {
    elements: [{ position: 0, focalLength, indexRatio }],
    objectPosition: -objectDistance,
    imagePosition: getImageDistance(image),
  };
}

/** Returns the rays that arrive parallel, cross the center and leave parallel, where they fit. */
export function listPrincipalRays(
  { image }: ImageModel,
  { objectHeight, apertureRadius }: ImageLayout,
): LensRay[] {
  const imageHeight = image.kind === 'finite' ? objectHeight * image.magnification : Infinity;
  return [
    { id: 'parallel', height: objectHeight },
    { id: 'central', height: 0 },
    { id: 'focal', height: imageHeight },
  ].filter(({ height }) => Math.abs(height) <= apertureRadius);
}

export function createPrincipalRays(
  model: ImageModel,
  layout: ImageLayout,
  viewport: Viewport,
): ScenePart {
  const system = createImageSystem(model);
  return composeScene(
    listPrincipalRays(model, layout).map(({ id, height }) => {
      const incidentRay = aimFromObject(model.objectDistance, layout.objectHeight, height);
      return createParaxialRayPart(id, incidentRay, system, layout, viewport);
    }),
  );
}

/** Draws the object and the image, and marks their distances. */
export function createObjectAndImage(
  { objectDistance, image, imageBrightness, separation = 0 }: Omit<ImageModel, 'focalLength'>,
  annotations: DistanceAnnotations,
  layout: ImageLayout,
  viewport: Viewport,
): ScenePart {
  function createDistanceMark(
    span: [number, number],
    annotation?: Annotation,
    isRaised = false,
  ): ScenePart {
    return annotation ? createAxisDimension(span, annotation, layout, viewport, isRaised) : {};
  }

  const height = layout.objectHeight;
  const object = { position: -objectDistance, height, isVirtual: objectDistance < 0 };
  const objectArrow = createAxisArrow({ name: 'Object', ...object }, layout, viewport);
  if (image.kind === 'atInfinity') {
    return composeScene([
      createDistanceMark([0, object.position], annotations.objectDistance),
      objectArrow,
      createBanner('Image at infinity', 'refraction', viewport),
    ]);
  }
  const position = separation + image.imageDistance;
  const imageArrow = {
    position,
    height: height * image.magnification,
    isVirtual: image.imageDistance < 0,
    opacity: imageBrightness,
  };
  // Only the lower row has space for a framed label.
  const overlaps = position * object.position > 0;
  const isObjectFramed = annotations.objectDistance?.variant === 'banner';
  return composeScene([
    markAnswer(
      'ray',
      createDistanceMark(
        [separation, position],
        annotations.imageDistance,
        overlaps && isObjectFramed,
      ),
    ),
    createDistanceMark(
      [0, object.position],
      annotations.objectDistance,
      overlaps && !isObjectFramed,
    ),
    objectArrow,
    markAnswer('ray', createAxisArrow({ name: 'Image', ...imageArrow }, layout, viewport)),
  ]);
}

/** Draws the axis, the lens, and F and 2F on both sides. */
export function createThinLensPart(
  focalLength: number,
  layout: AxisLayout,
  viewport: Viewport,
): ScenePart {
  const foci = [-1, 1, -2, 2].map(multiple => {
    const center = locateOnAxis(layout, multiple * Math.abs(focalLength));
    return createAxisPoint(
      `focus${multiple}`,
      Math.abs(multiple) === 1 ? 'F' : '2F',
      center,
      viewport,
    );
  });
  const lens = createLensPart('lens', layout.origin, getSymmetricBulges(focalLength), layout);
  return composeScene([createAxisLine(layout, viewport), lens, ...foci]);
}

export function buildImageScene(
  model: ImageModel,
  annotations: DistanceAnnotations,
  layout: ImageLayout,
  viewport: Viewport,
): Scene {
  return composeScene([
    createPrincipalRays(model, layout, viewport),
    createObjectAndImage(model, annotations, layout, viewport),
    createThinLensPart(model.focalLength, layout, viewport),
  ]);
}
