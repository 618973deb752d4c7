// A converging lens between an object and a screen that are `screenDistance` apart. The image is
// real, so every value is positive and no sign convention applies.
import type { Choices } from '../../../../types/calculator';
import type { Quantity, Variable } from '../../../../types/formula';
import {
  createQuantityChoice,
  createQuantityOption,
  getSelectedOption,
  LENGTH_UNIT,
} from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createThinLensDiagram } from '../../diagrams/lensDiagrams';
import { createPositiveSolution } from '../../solutions';
import { formatTex } from '../../steps';
import { createLength, createMagnitudeVariable, createNonNegativeVariable } from '../../variables';
import {
  createFocalLength,
  createImageDistance,
  createObjectDistance,
  MAGNIFICATION,
} from './lensQuantities';
import {
  deriveDistances,
  deriveImageDistance,
  solveLensShift,
  solveObjectDistance,
  type CommonId,
} from './lensPositions';

function createCommonVariables(choices: Choices): Variable<CommonId>[] {
  const screenDistance = createLength('screenDistance', 'D', 'object to screen', choices);
  return [
    createMagnitudeVariable(screenDistance, 'Distance'),
    createMagnitudeVariable(createFocalLength(choices), 'Focal length'),
  ];
}

function createDistances(choices: Choices): Quantity[] {
  return [createObjectDistance(choices), createImageDistance(choices)];
}

const positionModel = defineModel<CommonId | 'objectDistance'>({
  equation: formatTex`f = \frac{u · (D − u)}{D}`,
  getVariables: choices => [
    ...createCommonVariables(choices),
    createMagnitudeVariable(createObjectDistance(choices), 'Distance'),
  ],
  getOutputs: choices => [createImageDistance(choices)],
  solvers: {
    screenDistance: ({ focalLength, objectDistance }, context) =>
      createPositiveSolution(
        objectDistance ** 2 / (objectDistance - focalLength),
        formatTex`\frac{u^2}{u − f}`,
        context,
      ),
    focalLength: ({ screenDistance, objectDistance }, context) =>
      createPositiveSolution(
        (objectDistance * (screenDistance - objectDistance)) / screenDistance,
        formatTex`\frac{u · (D − u)}{D}`,
        context,
      ),
    objectDistance: solveObjectDistance,
  },
  deriveOutputs: deriveImageDistance,
});

const shiftModel = defineModel<CommonId | 'lensShift'>({
  equation: formatTex`f = \frac{D^2 − d^2}{4 · D}`,
  note: 'The lens moves by d from one sharp image to the other. For the longest possible f, d is 0',
  getVariables: choices => [
    ...createCommonVariables(choices),
    createNonNegativeVariable(createLength('lensShift', 'd', 'lens shift', choices), 'Shift'),
  ],
  getOutputs: createDistances,
  solvers: {
    screenDistance: ({ focalLength, lensShift }, context) =>
      createPositiveSolution(
        2 * focalLength + Math.hypot(2 * focalLength, lensShift),
        formatTex`2 · f + \sqrt{4 · f^2 + d^2}`,
        context,
      ),
    focalLength: ({ screenDistance, lensShift }, context) =>
      createPositiveSolution(
        (screenDistance ** 2 - lensShift ** 2) / (4 * screenDistance),
        formatTex`\frac{D^2 − d^2}{4 · D}`,
        context,
      ),
    lensShift: solveLensShift,
  },
  deriveOutputs: ({ screenDistance, lensShift }, context) =>
    deriveDistances(
      screenDistance,
      (screenDistance - lensShift) / 2,
      formatTex`\frac{D − d}{2}`,
      context,
    ),
});

const magnificationModel = defineModel<CommonId | 'magnification'>({
  equation: formatTex`f = \frac{D · m}{(1 + m)^2}`,
  note: 'm is how many times larger the image is, without a sign',
  getVariables: choices => [
    ...createCommonVariables(choices),
    createMagnitudeVariable(MAGNIFICATION, 'Magnification'),
  ],
  getOutputs: createDistances,
  solvers: {
    screenDistance: ({ focalLength, magnification }, context) =>
      createPositiveSolution(
        (focalLength * (1 + magnification) ** 2) / magnification,
        formatTex`\frac{f · (1 + m)^2}{m}`,
        context,
      ),
    focalLength: ({ screenDistance, magnification }, context) =>
      createPositiveSolution(
        (screenDistance * magnification) / (1 + magnification) ** 2,
        formatTex`\frac{D · m}{(1 + m)^2}`,
        context,
      ),
  },
  deriveOutputs: ({ screenDistance, magnification }, context) =>
    deriveDistances(
      screenDistance,
      screenDistance / (1 + magnification),
      formatTex`\frac{D}{1 + m}`,
      context,
    ),
});

const QUANTITY = createQuantityChoice([
  { ...createQuantityOption('objectDistance', 'object distance'), model: positionModel },
  {
    ...createQuantityOption('lensShift', 'lens shift'),
    label: 'Lens shift between two sharp images',
    model: shiftModel,
  },
  { ...createQuantityOption('magnification', 'magnification'), model: magnificationModel },
]);

export const lensAndScreen = defineFormula({
  id: 'lensAndScreen',
  name: 'Lens and screen',
  shortName: 'Screen',
  description: 'From object to screen',
  keywords: 'convex converging displacement method two positions wall projector sharp focal length',
  choices: [QUANTITY, LENGTH_UNIT],
  example: {
    question:
      'A lamp is 90 cm from a screen. A lens 30 cm from the lamp gives a sharp image. What is its focal length?',
    solveFor: 'focalLength',
    values: { screenDistance: 90, objectDistance: 30 },
  },
  getModel: choices => getSelectedOption(QUANTITY, choices).model,
  createDiagram: createThinLensDiagram,
});
