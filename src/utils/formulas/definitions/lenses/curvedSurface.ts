import type { FormulaModel } from '../../../../types/formula';
import { computeMagnification } from '../../../optics/thinLens';
import { LENGTH_UNIT } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createSurfaceDiagram } from '../../diagrams/surfaceDiagram';
import { getSignConvention, SIGN_CONVENTION, type SignConvention } from '../../signConvention';
import { createStep, formatTex, markResult } from '../../steps';
import { FIRST_INDEX, SECOND_INDEX } from '../../variables';
import {
  createImageDistance,
  createObjectDistance,
  createRadius,
  IMAGE_NATURE,
  MAGNIFICATION,
} from './lensQuantities';
import { describeImage } from './lensSolutions';
import {
  solveImageDistance,
  solveObjectDistance,
  solveSurfaceIndex,
  solveSurfaceRadius,
  type SurfaceVariableId,
} from './surfaceSolvers';

function createModel({ objectSign, plus, note }: SignConvention): FormulaModel {
  return defineModel<SurfaceVariableId>({
    equation: formatTex`\frac{n_2}{v} ${plus} \frac{n_1}{u} = \frac{n_2 − n_1}{R}`,
    note: `${note}. R is positive when the surface bulges towards the object`,
    getVariables: choices => [
      { ...FIRST_INDEX, name: 'at the object' },
      { ...SECOND_INDEX, name: 'beyond' },
      createRadius('radius', 'R', 'radius', choices),
      createObjectDistance(choices),
      createImageDistance(choices),
    ],
    getOutputs: () => [MAGNIFICATION, IMAGE_NATURE],
    solvers: {
      n1: (values, context) => solveSurfaceIndex(values.n2, values, context),
      n2: (values, context) => solveSurfaceIndex(values.n1, values, context),
      radius: solveSurfaceRadius,
      objectDistance: solveObjectDistance,
      imageDistance: solveImageDistance,
    },
    deriveOutputs({ n1, n2, objectDistance, imageDistance }, context) {
      const { terms } = context;
      const magnification = computeMagnification(
        (objectSign * objectDistance) / n1,
        imageDistance / n2,
      );
      const sign = objectSign > 0 ? '−' : '';
      const step = createStep(
        'Scale',
        formatTex`m = ${sign}\frac{n_1 · v}{n_2 · u}`,
        formatTex`${sign}\frac{${n1} · ${terms.imageDistance}}{${n2} · ${terms.objectDistance}}`,
        markResult(magnification),
      );
      const description = describeImage({ imageDistance, magnification }, objectDistance, context);
      return { ...description, results: { magnification }, steps: [step] };
    },
  });
}

export const curvedSurface = defineFormula({
  id: 'curvedSurface',
  name: 'Curved surface',
  shortName: 'Surface',
  description: 'One spherical boundary',
  keywords:
    'single refracting sphere convex concave glass rod ball bubble fish bowl paperweight cornea image',
  choices: [SIGN_CONVENTION, LENGTH_UNIT],
  example: {
    question:
      'A glass rod of index 1.5 ends in a dome of radius 2 cm. Where is the image of a pin 8 cm away?',
    solveFor: 'imageDistance',
    values: { n1: 1, n2: 1.5, radius: 2, objectDistance: 8 },
  },
  getModel: choices => createModel(getSignConvention(choices)),
  createDiagram: createSurfaceDiagram,
});
