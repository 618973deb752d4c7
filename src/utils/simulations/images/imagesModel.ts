import type { SliderRange } from '../../../types/simulation';
import type { ImageModel } from './imageScene';
import { createImageModel } from './imageScene';

export const OBJECT_DISTANCE_RANGE: SliderRange = { min: 1, max: 80, step: 0.5 };
export const FOCAL_LENGTH_RANGE: SliderRange = { min: 2, max: 50, step: 0.5 };
export const SCREEN_DISTANCE_RANGE: SliderRange = { min: 2, max: 150, step: 0.2 };

/** The largest `blurRatio` of a picture that is called sharp. */
const MAX_SHARP_BLUR_RATIO = 0.01;

export type ImagesValues = {
  lensKind: 'converging' | 'diverging';
  objectDistanceCm: number;
  /** Without its sign, which `lensKind` gives. */
  focalLengthCm: number;
  showCone: boolean;
  showRuler: boolean;
  showScreen: boolean;
  screenDistanceCm: number;
  isHalfCovered: boolean;
};

/** The inverted picture that falls on a screen. */
export interface ScreenPicture {
  distanceCm: number;
  /** The picture's height over the object's. */
  sizeRatio: number;
  /** The diameter of the patch lit by one point of the object, over the diameter of the lens. */
  blurRatio: number;
  isSharp: boolean;
}

/** Lengths are in cm. */
export interface ImagesModel extends ImageModel {
  values: ImagesValues;
  imageBrightness: number;
  screen: ScreenPicture | null;
}

function computeScreenPicture(
  { image, objectDistance }: ImageModel,
  distanceCm: number,
): ScreenPicture {
  const blurRatio = image.kind === 'finite' ? Math.abs(1 - distanceCm / image.imageDistance) : 1;
  const isSharp = blurRatio <= MAX_SHARP_BLUR_RATIO;
  return { distanceCm, sizeRatio: distanceCm / objectDistance, blurRatio, isSharp };
}

export function traceImages({ values }: { values: ImagesValues }): ImagesModel {
  const focalLength = (values.lensKind === 'converging' ? 1 : -1) * values.focalLengthCm;
  const objectDistance = values.objectDistanceCm;
  const lens = createImageModel(focalLength, objectDistance);
  return {
    ...lens,
    values,
    imageBrightness: values.isHalfCovered ? 0.5 : 1,
    screen: values.showScreen ? computeScreenPicture(lens, values.screenDistanceCm) : null,
  };
}
