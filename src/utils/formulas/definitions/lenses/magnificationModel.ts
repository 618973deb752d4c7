import type { FormulaModel } from '../../../../types/formula';
import { computeThinLensImage } from '../../../optics/thinLens';
import { getLengthUnit } from '../../choices';
import { defineModel } from '../../defineFormula';
import type { SignConvention } from '../../signConvention';
import { createDirectSolution, createNoSolution, prependOutputs } from '../../solutions';
import { createStep, expandExpression, formatTex, markResult } from '../../steps';
import { createImageOutputs, createObjectHeight, deriveImageOutputs } from './imageOutputs';
import {
  createFocalLength,
  createImageDistance,
  createObjectDistance,
  MAGNIFICATION,
} from './lensQuantities';
import { createInfiniteSolution, IMAGE_AT_INFINITY } from './lensSolutions';

type VariableId = 'focalLength' | 'objectDistance' | 'magnification' | 'objectHeight';

export const UNIT_MAGNIFICATION_SOLUTION = createNoSolution(
  'No lens gives this image',
  'An image of the same size is inverted, so its magnification is −1.',
);

/** The thin lens equation in f, u and m. */
export function createMagnificationModel({
  objectSign,
  minus,
  note,
}: SignConvention): FormulaModel {
  const growth = objectSign > 0 ? 'm − 1' : '1 − m';
  return defineModel<VariableId, 'objectHeight'>({
    equation: formatTex`m = \frac{f}{f ${minus} u}`,
    note: `${note}. An inverted image has a negative m`,
    getVariables: choices => [
      createFocalLength(choices),
      createObjectDistance(choices),
      createObjectHeight(choices),
      MAGNIFICATION,
    ],
    getOutputs: choices => [createImageDistance(choices), ...createImageOutputs(choices)],
    solvers: {
      focalLength: ({ objectDistance, magnification }, context) =>
        magnification === 1
          ? UNIT_MAGNIFICATION_SOLUTION
          : createDirectSolution(
              (objectSign * objectDistance * magnification) / (magnification - 1),
              formatTex`u · \frac{m}{${growth}}`,
              context,
            ),
      objectDistance: ({ focalLength, magnification }, context) =>
        magnification === 1
          ? UNIT_MAGNIFICATION_SOLUTION
          : createDirectSolution(
              (objectSign * focalLength * (magnification - 1)) / magnification,
              formatTex`f · \frac{${growth}}{m}`,
              context,
            ),
      magnification({ focalLength, objectDistance }, context) {
        const image = computeThinLensImage(focalLength, objectSign * objectDistance);
        if (image.kind === 'atInfinity') {
          const textResults = { magnification: 'Infinite', imageDistance: IMAGE_AT_INFINITY.text };
          return { ...createInfiniteSolution('magnification', IMAGE_AT_INFINITY), textResults };
        }
        return createDirectSolution(
          image.magnification,
          formatTex`\frac{f}{f ${minus} u}`,
          context,
        );
      },
    },
    deriveOutputs(values, context) {
      const imageDistance = -objectSign * values.magnification * values.objectDistance;
      const derivation = expandExpression(objectSign > 0 ? '−m · u' : 'm · u', context);
      const result = markResult(imageDistance, getLengthUnit(context.choices));
      const step = createStep('Image', 'v', derivation, result);
      return prependOutputs(
        { results: { imageDistance }, steps: [step] },
        deriveImageOutputs({ ...values, imageDistance }, context),
      );
    },
  });
}
