import type { FormulaModel } from '../../../../types/formula';
import { getLengthUnit } from '../../choices';
import { defineModel } from '../../defineFormula';
import type { SignConvention } from '../../signConvention';
import { createStep, formatQuantity, formatTex, markResult } from '../../steps';
import { createNonZeroVariable } from '../../variables';
import { deriveMagnification, DISTANCE_SOLVERS, type DistanceId } from './distanceSolvers';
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
import { describeImage, formatReciprocals } from './lensSolutions';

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
      createObjectDistance(choices),
      createObjectHeight(choices),
      createImageDistance(choices),
    ],
    getOutputs: choices => [MAGNIFICATION, ...createImageOutputs(choices)],
    solvers: DISTANCE_SOLVERS,
    deriveOutputs: (values, context) =>
      deriveMagnification(values, context, magnification =>
        deriveImageOutputs({ ...values, magnification }, context),
      ),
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
