import {
  createQuantityChoice,
  createQuantityOption,
  getSelectedOption,
  LENGTH_UNIT,
} from '../../choices';
import { defineFormula } from '../../defineFormula';
import { createFocusDiagram, createThinLensDiagram } from '../../diagrams/lensDiagrams';
import { getSignConvention, SIGN_CONVENTION } from '../../signConvention';
import { createDistanceModel, createImageHeightModel } from './distanceModel';
import { createMagnificationModel } from './magnificationModel';
import { createPowerModel } from './powerModel';
import { createProjectionModel } from './projectionModel';

const QUANTITY = createQuantityChoice([
  { ...createQuantityOption('imageDistance', 'image distance'), createModel: createDistanceModel },
  {
    id: 'magnification',
    label: 'Magnification and object distance',
    summary: 'Using m and u',
    createModel: createMagnificationModel,
  },
  {
    id: 'projection',
    label: 'Magnification and image distance',
    summary: 'Using m and v',
    createModel: createProjectionModel,
  },
  {
    ...createQuantityOption('imageHeight', 'image height'),
    label: 'Object height, from the image’s',
    createModel: createImageHeightModel,
  },
  { ...createQuantityOption('power', 'power'), createModel: createPowerModel },
]);

export const thinLens = defineFormula({
  id: 'thinLens',
  name: 'Thin lens',
  description: 'Image and magnification',
  keywords:
    'convex concave converging diverging focal length object distance height real virtual camera projector magnifying glass screen near far point hypermetropia myopia distant infinity',
  choices: [SIGN_CONVENTION, QUANTITY, LENGTH_UNIT],
  example: {
    question: 'A candle 3 cm tall is 16 cm from a lens of focal length 10 cm. Where is its image?',
    solveFor: 'imageDistance',
    values: { focalLength: 10, objectDistance: 16, objectHeight: 3 },
  },
  getModel: choices => getSelectedOption(QUANTITY, choices).createModel(getSignConvention(choices)),
  createDiagram: context =>
    context.values.objectDistance === Infinity
      ? createFocusDiagram(context)
      : createThinLensDiagram(context),
});
