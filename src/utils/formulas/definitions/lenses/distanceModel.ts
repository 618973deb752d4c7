import type { FormulaModel, KnownValues, Solver, SolverContext } from '../../../../types/formula';
import type { DerivedOutputs } from '../../../../types/solution';
import {
  computeMagnification,
  computeThinLensFocus,
  computeThinLensImage,
} from '../../../optics/thinLens';
import { getLengthUnit } from '../../choices';
import { defineModel } from '../../defineFormula';
import { allowInfinity } from '../../infinity';
import { getSignConvention, type SignConvention } from '../../signConvention';
import { prependOutputs } from '../../solutions';
import {
  createStep,
  expandExpression,
  formatQuantity,
  formatTex,
  markIntermediateResult,
  markResult,
} from '../../steps';
import { createNonZeroVariable } from '../../variables';
import {
  createImageHeight,
  createImageOutputs,
  createObjectHeight,
  deriveImageOutputs,
} from './imageOutputs';
import {
  createFocalLength,
  createImageDistance,
  createObjectDistance,
  IMAGE_NATURE,
  MAGNIFICATION,
} from './lensQuantities';
import {
  createFocusSolution,
  createImageSolution,
  createObjectSolution,
  describeImage,
  formatReciprocals,
} from './lensSolutions';

export type DistanceId = 'objectDistance' | 'imageDistance';

const solveFocalLength: Solver<DistanceId> = (values, context) => {
  const { objectSign, plus } = getSignConvention(context.choices);
  const focus = computeThinLensFocus(objectSign * values.objectDistance, values.imageDistance);
  return createFocusSolution(focus, { expression: formatReciprocals('v', plus, 'u') }, context);
};

const solveObjectDistance: Solver<'focalLength' | 'imageDistance'> = (values, context) => {
  const [first, second] =
    getSignConvention(context.choices).objectSign > 0 ? ['f', 'v'] : ['v', 'f'];
  const expression = formatReciprocals(first, '−', second);
  const reversedImage = computeThinLensImage(values.focalLength, values.imageDistance);
  return createObjectSolution(reversedImage, { expression }, context);
};

const solveImageDistance: Solver<'focalLength' | 'objectDistance'> = (values, context) => {
  const { objectSign, minus } = getSignConvention(context.choices);
  const image = computeThinLensImage(values.focalLength, objectSign * values.objectDistance);
  return createImageSolution(image, { expression: formatReciprocals('f', minus, 'u') }, context);
};

export const DISTANCE_SOLVERS = {
  focalLength: solveFocalLength,
  objectDistance: solveObjectDistance,
  imageDistance: solveImageDistance,
};

/** Computes the magnification, and passes it to `deriveNext`. */
function deriveMagnification(
  { objectDistance, imageDistance }: KnownValues<DistanceId>,
  context: SolverContext,
  deriveNext: (magnification: number) => DerivedOutputs,
): DerivedOutputs {
  const { objectSign } = getSignConvention(context.choices);
  const magnification = context.roundValue(
    computeMagnification(objectSign * objectDistance, imageDistance),
  );
  const sign = objectSign > 0 ? '−' : '';
  const derivation = expandExpression(formatTex`${sign}\frac{v}{u}`, context);
  const step = createStep('Scale', 'm', derivation, markIntermediateResult(magnification));
  return prependOutputs({ results: { magnification }, steps: [step] }, deriveNext(magnification));
}

export function deriveImage(
  values: KnownValues<DistanceId | 'objectHeight', 'objectHeight'>,
  context: SolverContext,
): DerivedOutputs {
  return deriveMagnification(values, context, magnification =>
    deriveImageOutputs({ ...values, magnification }, context),
  );
}

function describeEquation({ plus, note }: SignConvention): Pick<FormulaModel, 'equation' | 'note'> {
  return {
    equation: formatTex`\frac{1}{f} = ${formatReciprocals('v', plus, 'u')}`,
    note: `${note}. A diverging lens has a negative f`,
  };
}

/** The thin lens equation in f, u and v. The object's height gives the image's. */
export function createDistanceModel(convention: SignConvention): FormulaModel {
  return defineModel<DistanceId | 'focalLength' | 'objectHeight', 'objectHeight'>({
    ...describeEquation(convention),
    getVariables: choices => [
      createFocalLength(choices),
      allowInfinity(createObjectDistance(choices)),
      createObjectHeight(choices),
      allowInfinity(createImageDistance(choices)),
    ],
    getOutputs: choices => [MAGNIFICATION, ...createImageOutputs(choices)],
    solvers: DISTANCE_SOLVERS,
    deriveOutputs: deriveImage,
  });
}

/** Like `createDistanceModel`, but the image's height, of either sign, gives the object's. */
export function createImageHeightModel(convention: SignConvention): FormulaModel {
  return defineModel<DistanceId | 'focalLength' | 'imageHeight'>({
    ...describeEquation(convention),
    getVariables: choices => [
      createFocalLength(choices),
      createObjectDistance(choices),
      createNonZeroVariable(createImageHeight(choices), 'Height'),
      createImageDistance(choices),
    ],
    getOutputs: choices => [MAGNIFICATION, createObjectHeight(choices), IMAGE_NATURE],
    solvers: DISTANCE_SOLVERS,
    deriveOutputs: (values, context) =>
      deriveMagnification(values, context, magnification => {
        const unit = getLengthUnit(context.choices);
        const objectHeight = Math.abs(values.imageHeight / magnification);
        const imageSize = formatQuantity(Math.abs(values.imageHeight), unit);
        const ratio = formatTex`h = \frac{${imageSize}}{${Math.abs(magnification)}}`;
        return {
          ...describeImage({ ...values, magnification }, values.objectDistance, context),
          results: { objectHeight },
          steps: [createStep('Height', ratio, markResult(objectHeight, unit))],
        };
      }),
  });
}
