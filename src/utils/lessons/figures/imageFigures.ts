import type { LessonFigure } from '../../../types/lessonFigure';
import { describeView } from '../../simulations/eye/describeEye';
import { traceEye } from '../../simulations/eye/eyeModel';
import { eyeSimulation } from '../../simulations/eye/eyeSimulation';
import { createImagesNotes, describeImage } from '../../simulations/images/describeImages';
import { traceImages } from '../../simulations/images/imagesModel';
import { imagesSimulation } from '../../simulations/images/imagesSimulation';
import { formatFixed } from '../../text/formatting';

export const IMAGE_FORMATION_FIGURE: LessonFigure = {
  slider: { label: 'Object distance', unit: ' cm', min: 4, max: 40, step: 1, initialValue: 17 },
  computeContent(objectDistanceCm) {
    const simulation = imagesSimulation.createSimulation({
      values: { objectDistanceCm, focalLengthCm: 10 },
    });
    return {
      drawing: { kind: 'simulation', simulation },
      caption: describeImage(traceImages(simulation.inputs)),
    };
  },
};

export const SCREEN_FOCUS_FIGURE: LessonFigure = {
  slider: { label: 'Screen distance', unit: ' cm', min: 15, max: 45, step: 1, initialValue: 23 },
  computeContent(screenDistanceCm) {
    const simulation = imagesSimulation.createSimulation({
      values: {
        objectDistanceCm: 15,
        focalLengthCm: 10,
        showCone: true,
        showScreen: true,
        screenDistanceCm,
      },
    });
    const messages = createImagesNotes(traceImages(simulation.inputs)).map(note => note.message);
    return { drawing: { kind: 'simulation', simulation }, caption: messages.join(' ') };
  },
};

export const ACCOMMODATION_FIGURE: LessonFigure = {
  slider: { label: 'Object distance', unit: ' cm', min: 10, max: 200, step: 5, initialValue: 100 },
  computeContent(objectDistanceCm) {
    const simulation = eyeSimulation.createSimulation({
      values: { eyeKind: 'normal', objectDistanceCm },
    });
    const model = traceEye(simulation.inputs);
    return {
      drawing: { kind: 'simulation', simulation },
      caption: `The eye’s power is ${formatFixed(model.eyePowerD, 1)} D. ${describeView(model)}`,
    };
  },
};

export const SPECTACLES_FIGURE: LessonFigure = {
  slider: { label: 'Lens power', unit: ' D', min: -3, max: 3, step: 0.25, initialValue: 0 },
  computeContent(lensPowerD) {
    const simulation = eyeSimulation.createSimulation({
      values: { eyeKind: 'shortSighted', objectDistanceCm: 600, lensPowerD },
    });
    return {
      drawing: { kind: 'simulation', simulation },
      caption: `This eye is short-sighted. ${describeView(traceEye(simulation.inputs))}`,
    };
  },
};
