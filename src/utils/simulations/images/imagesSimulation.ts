import { capitalizeFirstLetter } from '../../text/text';
import { defineSimulation } from '../definition/defineSimulation';
import { formatInputLength } from '../definition/readouts';
import {
  createImagesNotes,
  describeImagesOutcome,
  describeImagesQuestion,
  formatImagesReadouts,
} from './describeImages';
import { buildImagesScene } from './experimentScene';
import { computeDraggedObjectDistance, computeDraggedScreenDistance } from './imagesLayout';
import {
  FOCAL_LENGTH_RANGE,
  OBJECT_DISTANCE_RANGE,
  SCREEN_DISTANCE_RANGE,
  traceImages,
  type ImagesModel,
  type ImagesValues,
} from './imagesModel';
import { RULER_TOOL } from './ruler';

const CENTIMETERS = { unit: ' cm', decimalCount: 0 };

export const imagesSimulation = defineSimulation<ImagesValues, never, ImagesModel>({
  id: 'images',
  name: 'Images',
  tile: { group: 'Lenses', summary: 'Object and image' },
  suggestion: 'Drag the object through F. Then add a screen from More and catch the image.',
  defaultInputs: {
    values: {
      lensKind: 'converging',
      objectDistanceCm: 16,
      focalLengthCm: 10,
      showCone: false,
      showRuler: false,
      showScreen: false,
      screenDistanceCm: 22,
      isHalfCovered: false,
    },
    media: {},
  },
  choices: [
    {
      key: 'lensKind',
      label: 'Lens',
      options: [
        { value: 'converging', label: 'Converging' },
        { value: 'diverging', label: 'Diverging' },
      ],
    },
  ],
  sliders: [
    { key: 'objectDistanceCm', label: 'Object', range: OBJECT_DISTANCE_RANGE, ...CENTIMETERS },
    { key: 'focalLengthCm', label: 'Focal length', range: FOCAL_LENGTH_RANGE, ...CENTIMETERS },
    {
      key: 'screenDistanceCm',
      toolKey: 'showScreen',
      label: 'Screen',
      range: SCREEN_DISTANCE_RANGE,
      ...CENTIMETERS,
    },
  ],
  tools: [
    {
      key: 'showCone',
      icon: 'ray-start-arrow',
      label: 'Rays',
      description: 'The whole cone of light from the object’s tip',
      isInToolbar: true,
    },
    RULER_TOOL,
    {
      key: 'showScreen',
      icon: 'projector-screen-outline',
      label: 'Screen',
      description: 'Move it until the picture is sharp',
    },
    {
      key: 'isHalfCovered',
      icon: 'circle-half-full',
      label: 'Cover half the lens',
      description: 'Does half the image go?',
    },
  ],
  traceModel: traceImages,
  formatReadouts: formatImagesReadouts,
  createNotes: createImagesNotes,
  describeQuestion: describeImagesQuestion,
  describeOutcome: describeImagesOutcome,
  buildScene: buildImagesScene,
  handles: {
    object: (...drag) => ({ objectDistanceCm: computeDraggedObjectDistance(...drag) }),
    screen: (...drag) => ({ screenDistanceCm: computeDraggedScreenDistance(...drag) }),
  },

  createActions(inputs) {
    const { focalLength, objectDistance } = traceImages(inputs);
    const values = { focalLength, objectDistance };
    return [
      {
        label: 'Calculator',
        icon: 'calculator-variant-outline',
        calculatorInputs: { formulaId: 'thinLens', solveFor: 'imageDistance', values, choices: {} },
      },
    ];
  },

  summarizeInputs: ({ values }) => [
    'Lab',
    'Images',
    capitalizeFirstLetter(values.lensKind),
    `f ${formatInputLength(values.focalLengthCm)}`,
    `u ${formatInputLength(values.objectDistanceCm)}`,
  ],
});
