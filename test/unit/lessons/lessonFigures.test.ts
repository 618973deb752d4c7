import type { FigureSlider, LessonDrawing } from '../../../src/types/lessonFigure';
import { convertToDrawing } from '../../../src/utils/simulations/registry/figures';
import { createViewport } from '../../../src/utils/scene/viewport';
import { getLessonFigure, LESSON_FIGURES } from '../../../src/utils/lessons/figures/lessonFigures';
import { snapToRange } from '../../../src/utils/math/rounding';
import { serializeNonFinite } from '../../support/serializeNonFinite';

const SMALL_VIEWPORT = createViewport({ width: 288, height: 240 }, 'standard');
const INVALID_VALUE = /NaN|Infinity/;

function listSliderValues(slider: FigureSlider): number[] {
  const length = Math.round((slider.max - slider.min) / slider.step) + 1;
  return Array.from({ length }, (_, index) =>
    snapToRange(slider.min + index * slider.step, slider),
  );
}

function computeGeometry(drawing: LessonDrawing): object {
  return 'marker' in drawing
    ? drawing.marker
    : convertToDrawing(drawing).buildScene(SMALL_VIEWPORT);
}

describe.each(Object.keys(LESSON_FIGURES))('%s', figureId => {
  const { slider, computeContent } = getLessonFigure(figureId);

  test('starts on a step of its slider', () => {
    expect(listSliderValues(slider)).toContain(slider.initialValue);
  });

  test('has finite geometry and caption values at every step', () => {
    for (const value of listSliderValues(slider)) {
      const { drawing, caption } = computeContent(value);
      const geometryText = serializeNonFinite(computeGeometry(drawing));

      expect(caption + geometryText).not.toMatch(INVALID_VALUE);
    }
  });
});

test.each([
  ['lightRace', 1, '30.0 cm of empty space'],
  ['indexAndBend', 1, 'turns by 0.0°'],
  ['sineRatio', 5, 'stays at 1.333'],
  ['sineRatio', 85, 'stays at 1.333'],
  ['wavefronts', 1.5, '393 nm apart below'],
  ['criticalAngle', 48.5, 'of the light escapes'],
  ['criticalAngle', 49, 'No light escapes'],
  ['reflectance', 53, '0.0% of the p\u2011polarised'],
  ['dispersionCurve', 589, 'index is 1.620'],
  ['prismDeviation', 49.5, 'deviation is 39.1°'],
  ['prismDeviation', 25, 'totally reflected'],
  ['apparentDepth', 0, 'only 30.01 cm'],
  ['lateralShift', 45, '3.36 cm to the side'],
  ['fibre', 33, 'stays in the core'],
  ['fibre', 34, 'leaks'],
  ['concaveLens', 10, 'virtual focus'],
  ['convexLens', 10, 'focal length is 9.77 cm'],
  ['imageFormation', 25, 'real, inverted and diminished, 16.7 cm beyond'],
  ['imageFormation', 15, 'real, inverted and magnified, 30.0 cm beyond'],
  ['imageFormation', 10, 'at infinity'],
  ['imageFormation', 5, 'virtual, upright and magnified, 10.0 cm in front'],
  ['screenFocus', 29, 'blurred'],
  ['screenFocus', 30, 'sharp'],
  ['accommodation', 25, '54.0 D. The image is on the retina'],
  ['accommodation', 20, '54.0 D. The image is behind the retina'],
  ['spectacles', 0, 'in front of the retina'],
  ['spectacles', -2, 'on the retina'],
  ['raindrop', 86, '42.1°'],
  ['mirage', 40, 'sky on the ground'],
])('the caption of %s at %d contains "%s"', (figureId, value, expectedText) => {
  const { caption } = getLessonFigure(figureId).computeContent(value);

  expect(caption).toContain(expectedText);
});
