import type { LessonDrawing, LessonFigure } from '../../../types/lessonFigure';
import type { Medium } from '../../../types/material';
import { formatAngle } from '../../text/formatting';
import { tracePrism } from '../../optics/prism';
import { traceSpectrum } from '../../optics/prismSpectrum';
import { prismSimulation } from '../../simulations/prism/prismSimulation';

function createDrawing(material: Medium, apexDeg: number, entryDeg: number): LessonDrawing {
  const inputs = { values: { apexDeg, entryDeg }, media: { material } };
  return { kind: 'simulation', simulation: prismSimulation.createSimulation(inputs) };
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
    const material = getMedium('sf11-glass');
    const { spreadDeg } = traceSpectrum(material, apexDeg, 60);
    return {
      drawing: createDrawing(material, apexDeg, 60),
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
    const material = { ...getMedium('crown-glass'), cauchyB: 0 };
    const ray = tracePrism(material.refractiveIndex, 60, entryDeg);
    return {
      drawing: createDrawing(material, 60, entryDeg),
      caption:
        ray.kind === 'exited'
          ? `The ray leaves at ${formatAngle(ray.exitDeg, 1)}, so the deviation is ${formatAngle(ray.deviationDeg, 1)}. How small can you make it?`
          : 'The ray is totally reflected, so it does not leave through the second face.',
    };
  },
};
