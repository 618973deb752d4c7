// Where a lens between an object and a screen gives a sharp image.
import type { KnownValues, SolverContext } from '../../../../types/formula';
import type { DerivedOutputs, Solution } from '../../../../types/solution';
import { addWithCancellation } from '../../../math/rounding';
import { getLengthUnit } from '../../choices';
import {
  createDirectSolution,
  createInconsistentSolution,
  createNoSolution,
  prependOutputs,
} from '../../solutions';
import {
  addTerm,
  createStep,
  expandExpression,
  formatQuantity,
  formatTex,
  markIntermediateResult,
  markResult,
  substituteValues,
} from '../../steps';

export type CommonId = 'screenDistance' | 'focalLength';

const SHIFT = formatTex`D · \sqrt{1 − \frac{4 · f}{D}}`;
const NO_IMAGE = createNoSolution(
  'The screen is too near',
  'For a sharp image, the screen must be at least four focal lengths from the object.',
);

/** Returns the distance between the two lens positions with a sharp image, or null for none. */
function computeLensShift({ screenDistance, focalLength }: KnownValues<CommonId>): number | null {
  const radicand = addWithCancellation(1, (-4 * focalLength) / screenDistance);
  return radicand < 0 ? null : screenDistance * Math.sqrt(radicand);
}

export function solveLensShift(values: KnownValues<CommonId>, context: SolverContext): Solution {
  const lensShift = computeLensShift(values);
  return lensShift === null ? NO_IMAGE : createDirectSolution(lensShift, SHIFT, context);
}

export function solveObjectDistance(
  values: KnownValues<CommonId>,
  context: SolverContext,
): Solution {
  const exactShift = computeLensShift(values);
  if (exactShift === null) {
    return NO_IMAGE;
  }
  const { unit } = context.unknown;
  const shift = context.roundValue(exactShift);
  const near = (values.screenDistance - shift) / 2;
  const far = (values.screenDistance + shift) / 2;
  if (near <= 0) {
    return createInconsistentSolution();
  }
  function formatPosition(operator: string, distance: number): string {
    const expression = formatTex`\frac{D ${operator} d}{2}`;
    const substitution = substituteValues(expression, addTerm(context, 'd', shift, unit));
    return `${substitution} = ${context.markUnknown(distance)}`;
  }
  const positionSteps =
    shift === 0
      ? [createStep('Solve', formatPosition('±', near))]
      : [
          createStep('Either', formatPosition('−', near)),
          createStep('Or', formatPosition('+', far)),
        ];
  return {
    kind: 'solved',
    results: { objectDistance: near },
    alternativeResults: shift === 0 ? undefined : { objectDistance: far },
    steps: [
      createStep('Shift', 'd', SHIFT),
      createStep('Substitute', substituteValues(SHIFT, context), formatQuantity(shift, unit)),
      createStep('Formula', formatTex`u = \frac{D ± d}{2}`),
      ...positionSteps,
    ],
  };
}

export function deriveImageDistance(
  { screenDistance, objectDistance }: KnownValues<'screenDistance' | 'objectDistance'>,
  context: SolverContext,
): DerivedOutputs {
  const unit = getLengthUnit(context.choices);
  const imageDistance = screenDistance - objectDistance;
  const derivation = expandExpression('D − u', addTerm(context, 'u', objectDistance, unit));
  const step = createStep('Image', 'v', derivation, markResult(imageDistance, unit));
  return { results: { imageDistance }, steps: [step] };
}

/** Derives both distances. `expression` is the notation of `exactDistance`, the object's. */
export function deriveDistances(
  screenDistance: number,
  exactDistance: number,
  expression: string,
  context: SolverContext,
): DerivedOutputs {
  const objectDistance = context.roundValue(exactDistance);
  if (objectDistance <= 0) {
    return { results: {}, steps: [] };
  }
  const result = markIntermediateResult(objectDistance, getLengthUnit(context.choices));
  const step = createStep('Object', 'u', expandExpression(expression, context), result);
  return prependOutputs(
    { results: { objectDistance }, steps: [step] },
    deriveImageDistance({ screenDistance, objectDistance }, context),
  );
}
