import { LENGTH_UNIT } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createHeightsDiagram } from '../../diagrams/heightsDiagram';
import { createDirectSolution, createNoSolution } from '../../solutions';
import { formatTex } from '../../steps';
import { createNonZeroVariable } from '../../variables';
import { createImageHeight, createObjectHeight } from './imageOutputs';
import { MAGNIFICATION } from './lensQuantities';

const HEIGHT_RATIO = formatTex`\frac{h′}{h}`;
const OPPOSITE_SIGNS_SOLUTION = createNoSolution(
  'The signs do not agree',
  'An upright image has a positive height and magnification. For an inverted one, both are negative.',
);

const model = defineModel<'objectHeight' | 'imageHeight' | 'magnification'>({
  equation: `m = ${HEIGHT_RATIO}`,
  getVariables: choices => [
    { ...createObjectHeight(choices), isOptional: false },
    createNonZeroVariable(createImageHeight(choices), 'Height'),
    MAGNIFICATION,
  ],
  solvers: {
    objectHeight(values, context) {
      const objectHeight = values.imageHeight / values.magnification;
      return objectHeight < 0
        ? OPPOSITE_SIGNS_SOLUTION
        : createDirectSolution(objectHeight, formatTex`\frac{h′}{m}`, context);
    },
    imageHeight: (values, context) =>
      createDirectSolution(values.magnification * values.objectHeight, 'm · h', context),
    magnification: (values, context) =>
      createDirectSolution(values.imageHeight / values.objectHeight, HEIGHT_RATIO, context),
  },
});

export const magnification = defineFormula({
  id: 'magnification',
  name: 'Magnification',
  description: 'From the two heights',
  keywords: 'image object height size tall times larger smaller enlarged diminished',
  choices: [LENGTH_UNIT],
  example: {
    question: 'A stamp 2 cm tall has an image 5 cm tall. What is the magnification?',
    solveFor: 'magnification',
    values: { objectHeight: 2, imageHeight: 5 },
  },
  getModel: () => model,
  createDiagram: createHeightsDiagram,
});
