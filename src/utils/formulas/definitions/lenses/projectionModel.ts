import type { FormulaModel } from '../../../../types/formula';
import { addWithCancellation } from '../../../math/rounding';
import { getLengthUnit } from '../../choices';
import { defineModel } from '../../defineFormula';
import type { SignConvention } from '../../signConvention';
import { createDirectSolution, prependOutputs } from '../../solutions';
import { createStep, expandExpression, formatTex, markResult } from '../../steps';
import { createImageOutputs, createObjectHeight, deriveImageOutputs } from './imageOutputs';
import {
  createFocalLength,
  createImageDistance,
  createObjectDistance,
  MAGNIFICATION,
} from './lensQuantities';
import { createInfiniteSolution, OBJECT_AT_INFINITY } from './lensSolutions';
import { UNIT_MAGNIFICATION_SOLUTION } from './magnificationModel';

type VariableId = 'focalLength' | 'imageDistance' | 'magnification' | 'objectHeight';

/** The thin lens equation in f, v and m. It is the same in both conventions. */
export function createProjectionModel({ objectSign, note }: SignConvention): FormulaModel {
  return defineModel<VariableId, 'objectHeight'>({
    equation: formatTex`m = 1 − \frac{v}{f}`,
    note: `${note}. An inverted image has a negative m`,
    getVariables: choices => [
      createFocalLength(choices),
      createImageDistance(choices),
      createObjectHeight(choices),
      MAGNIFICATION,
    ],
    getOutputs: choices => [createObjectDistance(choices), ...createImageOutputs(choices)],
    solvers: {
      focalLength: ({ imageDistance, magnification }, context) =>
        magnification === 1
          ? UNIT_MAGNIFICATION_SOLUTION
          : createDirectSolution(
              imageDistance / (1 - magnification),
              formatTex`\frac{v}{1 − m}`,
              context,
            ),
      imageDistance: ({ focalLength, magnification }, context) =>
        magnification === 1
          ? UNIT_MAGNIFICATION_SOLUTION
          : createDirectSolution(focalLength * (1 - magnification), 'f · (1 − m)', context),
      magnification({ focalLength, imageDistance }, context) {
        const magnification = addWithCancellation(1, -imageDistance / focalLength);
        if (magnification === 0) {
          const textResults = { magnification: 'Zero', objectDistance: OBJECT_AT_INFINITY.text };
          return { ...createInfiniteSolution('magnification', OBJECT_AT_INFINITY), textResults };
        }
        return createDirectSolution(magnification, formatTex`1 − \frac{v}{f}`, context);
      },
    },
    deriveOutputs(values, context) {
      const objectDistance = (-objectSign * values.imageDistance) / values.magnification;
      const sign = objectSign > 0 ? '−' : '';
      const derivation = expandExpression(formatTex`${sign}\frac{v}{m}`, context);
      const result = markResult(objectDistance, getLengthUnit(context.choices));
      const step = createStep('Object', 'u', derivation, result);
      return prependOutputs(
        { results: { objectDistance }, steps: [step] },
        deriveImageOutputs({ ...values, objectDistance }, context),
      );
    },
  });
}
