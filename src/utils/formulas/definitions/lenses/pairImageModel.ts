import type { FormulaModel, KnownValues, SolverContext, Step } from '../../../../types/formula';
import type { Solution } from '../../../../types/solution';
import { addWithCancellation } from '../../../math/rounding';
import { computeThinLensImage } from '../../../optics/thinLens';
import { defineModel } from '../../defineFormula';
import { getSignConvention, type SignConvention } from '../../signConvention';
import { prependOutputs } from '../../solutions';
import {
  createStep,
  formatQuantity,
  formatTerm,
  formatTex,
  markIntermediateResult,
  markResult,
  substituteValues,
} from '../../steps';
import {
  createImageDistance,
  createObjectDistance,
  createPairVariables,
  IMAGE_NATURE,
  MAGNIFICATION,
  type PairId,
} from './lensQuantities';
import { createImageSolution, describeImage, formatReciprocals } from './lensSolutions';

type KnownId = PairId | 'objectDistance';

/** The first lens's image, as the second lens's object. Both distances can be infinite. */
interface IntermediateImage {
  imageDistance: number;
  /** In the selected convention. */
  objectDistance: number;
  steps: Step[];
}

function solveFirstLens(values: KnownValues<KnownId>, context: SolverContext): IntermediateImage {
  const { unit } = context.unknown;
  const { objectSign, minus } = getSignConvention(context.choices);
  const image = computeThinLensImage(values.focalLength1, objectSign * values.objectDistance);
  const expression = `v_1 = 1 / (${substituteValues(formatReciprocals('f_1', minus, 'u'), context)})`;
  if (image.kind === 'atInfinity') {
    const steps = [createStep('Lens 1', expression, '∞')];
    return { imageDistance: Infinity, objectDistance: Infinity, steps };
  }
  const imageDistance = context.roundValue(image.imageDistance);
  const objectDistance = objectSign * addWithCancellation(values.separation, -imageDistance);
  const operands = [values.separation, imageDistance].map(length => formatTerm(length, unit));
  const difference = (objectSign > 0 ? operands : operands.reverse()).join(' − ');
  const steps = [
    createStep('Lens 1', expression, formatQuantity(imageDistance, unit)),
    createStep('Lens 2', 'u_2', difference, formatQuantity(objectDistance, unit)),
  ];
  return { imageDistance, objectDistance, steps };
}

function solveSecondLens(
  focalLength: number,
  objectDistance: number,
  context: SolverContext,
): Solution {
  const { roundValue, unknown } = context;
  const { objectSign, minus } = getSignConvention(context.choices);
  if (objectDistance === 0) {
    const steps = [createStep('Solve', 'v = u_2', markResult(0, unknown.unit))];
    return { kind: 'solved', results: { imageDistance: 0 }, steps };
  }
  const objectTerm = objectDistance === Infinity ? '∞' : formatTerm(objectDistance, unknown.unit);
  const terms = { ...context.terms, u_2: objectTerm };
  const markUnknown = (value: number): string =>
    markIntermediateResult(roundValue(value), unknown.unit);
  const image = computeThinLensImage(focalLength, objectSign * objectDistance);
  const expression = formatReciprocals('f_2', minus, 'u_2');
  return createImageSolution(image, { expression }, { ...context, terms, markUnknown });
}

/** Returns the magnification of the pair, and its notation in numbers. */
function computePairMagnification(
  { objectDistance, focalLength1, focalLength2 }: KnownValues<KnownId>,
  intermediate: IntermediateImage,
  imageDistance: number,
  { objectSign }: SignConvention,
): [magnification: number, notation: string] {
  if (intermediate.imageDistance === Infinity) {
    return [-focalLength2 / focalLength1, formatTex`−\frac{${focalLength2}}{${focalLength1}}`];
  }
  const firstRatio = intermediate.imageDistance / objectDistance;
  const firstFraction = formatTex`\frac{${intermediate.imageDistance}}{${objectDistance}}`;
  if (intermediate.objectDistance === 0) {
    return [-objectSign * firstRatio, objectSign > 0 ? `−${firstFraction}` : firstFraction];
  }
  return [
    (firstRatio * imageDistance) / intermediate.objectDistance,
    formatTex`\frac{v_1}{u} · \frac{v}{u_2} = ${firstFraction} · \frac{${imageDistance}}{${intermediate.objectDistance}}`,
  ];
}

/** Follows an object through both lenses. */
export function createPairImageModel(convention: SignConvention): FormulaModel {
  return defineModel<KnownId>({
    equation: formatTex`\frac{1}{f} = ${formatReciprocals('v', convention.plus, 'u')}`,
    note: `${convention.note}. u is from the first lens, and v from the second`,
    getVariables: choices => [...createPairVariables(choices), createObjectDistance(choices)],
    getOutputs: choices => [createImageDistance(choices), MAGNIFICATION, IMAGE_NATURE],
    solve(values, context) {
      const intermediate = solveFirstLens(values, context);
      const solution = prependOutputs(
        { steps: intermediate.steps },
        solveSecondLens(values.focalLength2, intermediate.objectDistance, context),
      );
      if (solution.results.imageDistance === undefined) {
        return solution;
      }
      const imageDistance = context.roundValue(solution.results.imageDistance);
      const [magnification, notation] = computePairMagnification(
        values,
        intermediate,
        imageDistance,
        convention,
      );
      return {
        kind: 'solved',
        ...describeImage({ imageDistance, magnification }, values.objectDistance, context),
        results: { imageDistance, magnification },
        steps: [...solution.steps, createStep('Scale', 'm', notation, markResult(magnification))],
      };
    },
  });
}
