import type { LessonDrawing, LessonFigure } from '../../../types/lessonFigure';
import type { PrismInputs } from '../../../types/simulation';
import { formatAngle } from '../../text/formatting';
import { tracePrism } from '../../optics/prism';
import { traceSpectrum } from '../../optics/prismSpectrum';
import { createPrismInputs } from '../../simulations/prism/prismInputs';

function createDrawing(inputs: PrismInputs): LessonDrawing {
  return { kind: 'simulation', simulation: { kind: 'prism', inputs } };
}

export const SPECTRUM_FIGURE: LessonFigure = {
  slider: {
    label: 'Angle at the top of the prism',
    unit: '°',
    min: 20,
    max: 60,
    step: 1,
    initialValue: 60,
  },
  computeContent(apexDeg, getMedium) {
    const inputs = createPrismInputs(getMedium('sf11-glass'), apexDeg, 60);
    const { spreadDeg } = traceSpectrum(inputs.medium, apexDeg, inputs.entryDeg);
    return {
      drawing: createDrawing(inputs),
      caption:
        spreadDeg === null
          ? 'Violet is totally reflected inside the prism.'
          : `Red and violet leave ${formatAngle(spreadDeg, 1)} apart. This is extra dense flint, a glass with very strong dispersion.`,
    };
  },
};

export const PRISM_DEVIATION_FIGURE: LessonFigure = {
  slider: { label: 'Entry angle', unit: '°', min: 25, max: 80, step: 0.5, initialValue: 35 },
  computeContent(entryDeg, getMedium) {
    // A medium without dispersion is drawn with one yellow ray.
    const inputs = createPrismInputs({ ...getMedium('crown-glass'), cauchyB: 0 }, 60, entryDeg);
    const ray = tracePrism(inputs.medium.refractiveIndex, inputs.apexDeg, entryDeg);
    return {
      drawing: createDrawing(inputs),
      caption:
        ray.kind === 'exited'
          ? `The ray leaves at ${formatAngle(ray.exitDeg, 1)}, so the deviation is ${formatAngle(ray.deviationDeg, 1)}. How small can you make it?`
          : 'The ray is totally reflected, so it does not leave through the second face.',
    };
  },
};
