import type { FormulaModel } from '../../../../types/formula';
import {
  computeMagnification,
  computeThinLensFocus,
  computeThinLensImage,
} from '../../../optics/thinLens';
import { defineModel } from '../../defineFormula';
import type { SignConvention } from '../../signConvention';
import { prependOutputs } from '../../solutions';
import { createStep, formatTex, markIntermediateResult } from '../../steps';
import { createImageOutputs, createObjectHeight, deriveImageOutputs } from './imageOutputs';
import {
  createFocalLength,
  createImageDistance,
  createObjectDistance,
  MAGNIFICATION,
} from './lensQuantities';
import {
  createFocusSolution,
  createImageSolution,
  createObjectSolution,
  formatReciprocals,
} from './lensSolutions';

type VariableId = 'focalLength' | 'objectDistance' | 'imageDistance' | 'objectHeight';

/** The thin lens equation in f, u and v. */
export function createDistanceModel({
  objectSign,
  plus,
  minus,
  note,
}: SignConvention): FormulaModel {
  /** Returns the notation of 1/u, from that of f and v. */
  function formatObjectVergence(focalLength: string, imageDistance: string): string {
    return objectSign > 0
      ? formatReciprocals(focalLength, '−', imageDistance)
      : formatReciprocals(imageDistance, '−', focalLength);
  }

  return defineModel<VariableId, 'objectHeight'>({
    equation: formatTex`\frac{1}{f} = ${formatReciprocals('v', plus, 'u')}`,
    note: `${note}. A diverging lens has a negative f`,
    getVariables: choices => [
      createFocalLength(choices),
      createObjectDistance(choices),
      createObjectHeight(choices),
      createImageDistance(choices),
    ],
    getOutputs: choices => [MAGNIFICATION, ...createImageOutputs(choices)],
    solvers: {
      focalLength({ objectDistance, imageDistance }, context) {
        const { terms } = context;
        const focus = computeThinLensFocus(objectSign * objectDistance, imageDistance);
        const formula = formatTex`\frac{1}{f} = ${formatReciprocals('v', plus, 'u')}`;
        const substitution = formatReciprocals(terms.imageDistance, plus, terms.objectDistance);
        return createFocusSolution(focus, { formula, substitution }, context);
      },
      objectDistance({ focalLength, imageDistance }, context) {
        const { terms } = context;
        const reversedImage = computeThinLensImage(focalLength, imageDistance);
        const formula = formatTex`\frac{1}{u} = ${formatObjectVergence('f', 'v')}`;
        const substitution = formatObjectVergence(terms.focalLength, terms.imageDistance);
        return createObjectSolution(reversedImage, { formula, substitution }, context);
      },
      imageDistance({ focalLength, objectDistance }, context) {
        const { terms } = context;
        const image = computeThinLensImage(focalLength, objectSign * objectDistance);
        const formula = formatTex`\frac{1}{v} = ${formatReciprocals('f', minus, 'u')}`;
        const substitution = formatReciprocals(terms.focalLength, minus, terms.objectDistance);
        return createImageSolution(image, { formula, substitution }, context);
      },
    },
    deriveOutputs(values, context) {
      const { terms, roundValue } = context;
      const magnification = roundValue(
        computeMagnification(objectSign * values.objectDistance, values.imageDistance),
      );
      const sign = objectSign > 0 ? '−' : '';
      const step = createStep(
        'Scale',
        formatTex`m = ${sign}\frac{v}{u}`,
        formatTex`${sign}\frac{${terms.imageDistance}}{${terms.objectDistance}}`,
        markIntermediateResult(magnification),
      );
      return prependOutputs(
        { results: { magnification }, steps: [step] },
        deriveImageOutputs({ ...values, magnification }, context),
      );
    },
  });
}
