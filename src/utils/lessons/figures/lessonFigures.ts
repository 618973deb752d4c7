import type { LessonFigure } from '../../../types/lessonFigure';
import {
  CRITICAL_ANGLE_FIGURE,
  INDEX_AND_BEND_FIGURE,
  SINE_RATIO_FIGURE,
  WAVEFRONTS_FIGURE,
} from './boundaryFigures';
import { DISPERSION_CURVE_FIGURE, REFLECTANCE_FIGURE } from './chartFigures';
import {
  APPARENT_DEPTH_FIGURE,
  CONCAVE_LENS_FIGURE,
  CONVEX_LENS_FIGURE,
  FIBRE_FIGURE,
  LATERAL_SHIFT_FIGURE,
  MIRAGE_FIGURE,
  RAINDROP_FIGURE,
} from './experimentFigures';
import {
  ACCOMMODATION_FIGURE,
  IMAGE_FORMATION_FIGURE,
  SCREEN_FOCUS_FIGURE,
  SPECTACLES_FIGURE,
} from './imageFigures';
import { LIGHT_RACE_FIGURE } from './lightRaceFigure';
import { PRISM_DEVIATION_FIGURE, SPECTRUM_FIGURE } from './prismFigures';

/** Keyed by the IDs that the `figure` fences of the lessons contain. */
export const LESSON_FIGURES: Record<string, LessonFigure> = {
  lightRace: LIGHT_RACE_FIGURE,
  indexAndBend: INDEX_AND_BEND_FIGURE,
  sineRatio: SINE_RATIO_FIGURE,
  wavefronts: WAVEFRONTS_FIGURE,
  criticalAngle: CRITICAL_ANGLE_FIGURE,
  reflectance: REFLECTANCE_FIGURE,
  dispersionCurve: DISPERSION_CURVE_FIGURE,
  spectrum: SPECTRUM_FIGURE,
  prismDeviation: PRISM_DEVIATION_FIGURE,
  apparentDepth: APPARENT_DEPTH_FIGURE,
  lateralShift: LATERAL_SHIFT_FIGURE,
  fibre: FIBRE_FIGURE,
  convexLens: CONVEX_LENS_FIGURE,
  concaveLens: CONCAVE_LENS_FIGURE,
  imageFormation: IMAGE_FORMATION_FIGURE,
  screenFocus: SCREEN_FOCUS_FIGURE,
  accommodation: ACCOMMODATION_FIGURE,
  spectacles: SPECTACLES_FIGURE,
  raindrop: RAINDROP_FIGURE,
  mirage: MIRAGE_FIGURE,
};

export function getLessonFigure(figureId: string): LessonFigure {
  const figure = LESSON_FIGURES[figureId];
  if (figure === undefined) {
    throw new Error(`Unknown figureId "${figureId}"`);
  }
  return figure;
}
