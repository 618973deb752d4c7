import {
  createQuantityChoice,
  createQuantityOption,
  getSelectedOption,
  LENGTH_UNIT,
} from '../../choices';
import { defineFormula } from '../../defineFormula';
import { createThinLensDiagram } from '../../diagrams/lensDiagrams';
import { getSignConvention, SIGN_CONVENTION } from '../../signConvention';
import { createDistanceModel } from './distanceModel';
import { createMagnificationModel } from './magnificationModel';

const QUANTITY = createQuantityChoice([
  { ...createQuantityOption('imageDistance', 'image distance'), createModel: createDistanceModel },
  {
    ...createQuantityOption('magnification', 'magnification'),
    createModel: createMagnificationModel,
  },
]);

export const thinLens = defineFormula({
  id: 'thinLens',
  name: 'Thin lens',
  description: 'Image and magnification',
  keywords:
    'convex concave converging diverging focal length object distance height real virtual camera projector magnifying glass screen',
  choices: [SIGN_CONVENTION, QUANTITY, LENGTH_UNIT],
  example: {
    question: 'A candle 3 cm tall is 16 cm from a lens of focal length 10 cm. Where is its image?',
    solveFor: 'imageDistance',
    values: { focalLength: 10, objectDistance: 16, objectHeight: 3 },
  },
  getModel: choices => getSelectedOption(QUANTITY, choices).createModel(getSignConvention(choices)),
  createDiagram: createThinLensDiagram,
});
