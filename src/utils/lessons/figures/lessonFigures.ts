import type { FigureFactories, LessonFigure } from '../../../types/lessonFigure';
import { BOUNDARY_FIGURES } from './boundaryFigures';
import { DISPERSION_CURVE_FIGURE, REFLECTANCE_FIGURE } from './chartFigures';
import { EXPERIMENT_FIGURES } from './experimentFigures';
import { LENS_FIGURES } from './lensFigures';
import { LIGHT_RACE_FIGURE } from './lightRaceFigure';

export const LESSON_FIGURES: FigureFactories = {
  lightRace: () => LIGHT_RACE_FIGURE,
  reflectance: () => REFLECTANCE_FIGURE,
  dispersionCurve: () => DISPERSION_CURVE_FIGURE,
  ...BOUNDARY_FIGURES,
  ...EXPERIMENT_FIGURES,
  ...LENS_FIGURES,
};

export function getLessonFigure(figureId: string): LessonFigure {
  const createFigure = LESSON_FIGURES[figureId];
  if (createFigure === undefined) {
    throw new Error(`Unknown figureId "${figureId}"`);
  }
  return createFigure();
}
