import type { FigureFactories, LessonFigure } from '../../../types/lessonFigure';
import { formatLength } from '../../simulations/definition/readouts';
import { describeView } from '../../simulations/eye/describeEye';
import { traceEye } from '../../simulations/eye/eyeModel';
import { eyeSimulation } from '../../simulations/eye/eyeSimulation';
import { createImagesNotes, describeImage } from '../../simulations/images/describeImages';
import { traceImages } from '../../simulations/images/imagesModel';
import { imagesSimulation } from '../../simulations/images/imagesSimulation';
import { traceLens } from '../../simulations/lens/lensModel';
import { lensSimulation } from '../../simulations/lens/lensSimulation';
import { formatFixed } from '../../text/formatting';
import { createSimulationFigure } from './simulationFigure';

function createLensFigure(
  faces: 'convex' | 'concave',
  describeFocus: (distance: string) => string,
): LessonFigure {
  return createSimulationFigure(lensSimulation, {
    slider: { key: 'radiusCm', max: 20, step: 1 },
    inputs: { values: { faces, radiusCm: 7 } },
    createCaption: inputs =>
      describeFocus(formatLength(Math.abs(traceLens(inputs).focus?.focalLengthCm ?? 0))),
  });
}

export const LENS_FIGURES: FigureFactories = {
  convexLens: () =>
    createLensFigure(
      'convex',
      distance => `Convex: the focal length is ${distance}. Slide right to flatten the lens.`,
    ),
  concaveLens: () =>
    createLensFigure(
      'concave',
      distance =>
        `Concave: the rays seem to spread from a virtual focus ${distance} in front of the lens.`,
    ),
  imageFormation: () =>
    createSimulationFigure(imagesSimulation, {
      slider: { key: 'objectDistanceCm', label: 'Object distance', min: 4, max: 40, step: 1 },
      inputs: { values: { objectDistanceCm: 17, focalLengthCm: 10 } },
      createCaption: inputs => describeImage(traceImages(inputs)),
    }),
  screenFocus: () =>
    createSimulationFigure(imagesSimulation, {
      slider: { key: 'screenDistanceCm', label: 'Screen distance', min: 15, max: 45, step: 1 },
      inputs: {
        values: { objectDistanceCm: 15, showCone: true, showScreen: true, screenDistanceCm: 23 },
      },
      createCaption: inputs => createImagesNotes(traceImages(inputs))[0]?.message ?? '',
    }),
  accommodation: () =>
    createSimulationFigure(eyeSimulation, {
      slider: { key: 'objectDistanceCm', label: 'Object distance', max: 200, step: 5 },
      inputs: { values: { eyeKind: 'normal', objectDistanceCm: 100 } },
      createCaption(inputs) {
        const model = traceEye(inputs);
        return `The eye’s power is ${formatFixed(model.eyePowerD, 1)} D. ${describeView(model)}`;
      },
    }),
  spectacles: () =>
    createSimulationFigure(eyeSimulation, {
      slider: { key: 'lensPowerD', min: -3, max: 3 },
      inputs: { values: { eyeKind: 'shortSighted', objectDistanceCm: 600, lensPowerD: 0 } },
      createCaption: inputs => `This eye is short-sighted. ${describeView(traceEye(inputs))}`,
    }),
};
