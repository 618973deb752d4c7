import type { FormulaModel, KnownValues, Solver, SolverContext } from '../../../../types/formula';
import type { Solution } from '../../../../types/solution';
import { addWithCancellation } from '../../../math/rounding';
import { computeMagnification, computeSurfaceImage } from '../../../optics/thinLens';
import { LENGTH_UNIT } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createSurfaceDiagram } from '../../diagrams/surfaceDiagram';
import { allowInfinity } from '../../infinity';
import { getSignConvention, SIGN_CONVENTION, type SignConvention } from '../../signConvention';
import { createNoSolution, createPositiveSolution } from '../../solutions';
import { createStep, expandExpression, formatTex, markResult } from '../../steps';
import { FIRST_INDEX, SECOND_INDEX } from '../../variables';
import {
  createImageDistance,
  createObjectDistance,
  createRadius,
  IMAGE_NATURE,
  MAGNIFICATION,
} from './lensQuantities';
import {
  createImageSolution,
  createObjectSolution,
  createReciprocalSolution,
  describeImage,
  FLAT_SURFACE,
  formatReciprocals,
} from './lensSolutions';

type SurfaceVariableId = 'n1' | 'n2' | 'radius' | 'objectDistance' | 'imageDistance';
type SurfaceSolver<Unknown> = Solver<Exclude<SurfaceVariableId, Unknown>>;

const SURFACE_POWER = formatTex`\frac{n_2 − n_1}{R}`;

function formatVergences({ plus }: SignConvention): string {
  return formatTex`\frac{n_2}{v} ${plus} \frac{n_1}{u}`;
}

const solveSurfaceImage: SurfaceSolver<'imageDistance'> = (values, context) => {
  const { n1, n2, radius, objectDistance } = values;
  const { objectSign, minus } = getSignConvention(context.choices);
  const image = computeSurfaceImage(n1, n2, radius, objectSign * objectDistance);
  const expression = formatTex`${SURFACE_POWER} ${minus} \frac{n_1}{u}`;
  return createImageSolution(image, { expression, numerator: [n2, 'n_2'] }, context);
};

const solveSurfaceObject: SurfaceSolver<'objectDistance'> = (values, context) => {
  const { n1, n2, radius, imageDistance } = values;
  const { objectSign } = getSignConvention(context.choices);
  const reversedImage = computeSurfaceImage(n2, n1, -radius, imageDistance);
  const operands = [SURFACE_POWER, formatTex`\frac{n_2}{v}`];
  const expression = (objectSign > 0 ? operands : operands.reverse()).join(' − ');
  return createObjectSolution(reversedImage, { expression, numerator: [n1, 'n_1'] }, context);
};

const solveSurfaceRadius: SurfaceSolver<'radius'> = (values, context) => {
  const { n1, n2, objectDistance, imageDistance } = values;
  if (n1 === n2) {
    return createNoSolution(
      'The radius makes no difference',
      'A surface between equal indices does not bend light.',
    );
  }
  const convention = getSignConvention(context.choices);
  const objectVergence = (convention.objectSign * n1) / objectDistance;
  const power = addWithCancellation(n2 / imageDistance, objectVergence);
  return createReciprocalSolution(
    power === 0 ? null : (n2 - n1) / power,
    { expression: formatVergences(convention), numerator: [n2 - n1, 'n_2 − n_1'] },
    FLAT_SURFACE,
    context,
  );
};

/** Uses n₁·(1/R + 1/u) = n₂·(1/R − 1/v) for either index. `knownIndex` is the other one. */
function solveSurfaceIndex(
  knownIndex: number,
  values: KnownValues<'radius' | 'objectDistance' | 'imageDistance'>,
  context: SolverContext,
): Solution {
  const { objectSign, plus } = getSignConvention(context.choices);
  const objectFactor = addWithCancellation(1 / values.radius, objectSign / values.objectDistance);
  const imageFactor = addWithCancellation(1 / values.radius, -1 / values.imageDistance);
  const objectNotation = formatReciprocals('R', plus, 'u');
  const imageNotation = formatReciprocals('R', '−', 'v');
  const [ratio, expression] =
    context.unknown.id === 'n2'
      ? [objectFactor / imageFactor, `n_1 · (${objectNotation}) / (${imageNotation})`]
      : [imageFactor / objectFactor, `n_2 · (${imageNotation}) / (${objectNotation})`];
  return createPositiveSolution(knownIndex * ratio, expression, context);
}

function createModel(convention: SignConvention): FormulaModel {
  const { objectSign, note } = convention;
  return defineModel<SurfaceVariableId>({
    equation: `${formatVergences(convention)} = ${SURFACE_POWER}`,
    note: `${note}. R is positive when the surface bulges towards the object`,
    getVariables: choices => [
      { ...FIRST_INDEX, name: 'at the object' },
      { ...SECOND_INDEX, name: 'beyond' },
      createRadius('radius', 'R', 'radius', choices),
      allowInfinity(createObjectDistance(choices)),
      allowInfinity(createImageDistance(choices)),
    ],
    getOutputs: () => [MAGNIFICATION, IMAGE_NATURE],
    solvers: {
      n1: (values, context) => solveSurfaceIndex(values.n2, values, context),
      n2: (values, context) => solveSurfaceIndex(values.n1, values, context),
      radius: solveSurfaceRadius,
      objectDistance: solveSurfaceObject,
      imageDistance: solveSurfaceImage,
    },
    deriveOutputs({ n1, n2, objectDistance, imageDistance }, context) {
      const magnification = computeMagnification(
        (objectSign * objectDistance) / n1,
        imageDistance / n2,
      );
      const sign = objectSign > 0 ? '−' : '';
      const derivation = expandExpression(formatTex`${sign}\frac{n_1 · v}{n_2 · u}`, context);
      const step = createStep('Scale', 'm', derivation, markResult(magnification));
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
  createDiagram: context =>
    context.values.objectDistance === Infinity ? undefined : createSurfaceDiagram(context),
});
