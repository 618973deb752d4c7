import type { KnownValues, SolverContext } from '../../../../types/formula';
import type { Solution } from '../../../../types/solution';
import { addWithCancellation } from '../../../math/rounding';
import { computeLensmakerFocus } from '../../../optics/thinLens';
import { createNoSolution, createPositiveSolution, prependOutputs } from '../../solutions';
import { addTerm, createStep, expandExpression, formatQuantity, formatTex } from '../../steps';
import { getLengthUnit } from '../../choices';
import { createFocusSolution, createReciprocalSolution, FLAT_SURFACE } from './lensSolutions';

/** Both radii, with the notation of 1/R₁ − 1/R₂. */
export interface LensFaces {
  radius1: number;
  radius2: number;
  notation: string;
}

type IndexId = 'refractiveIndex' | 'ambientIndex';

export const INDEX_FACTOR = formatTex`(\frac{n}{n_0} − 1)`;

export const MATCHED_INDEX_SOLUTION = createNoSolution(
  'No shape gives this focal length',
  'A lens with the index of its surroundings does not bend light.',
);

export function computeIndexFactor(values: KnownValues<IndexId>): number {
  return addWithCancellation(values.refractiveIndex / values.ambientIndex, -1);
}

export function solveFocalLength(
  values: KnownValues<IndexId>,
  { radius1, radius2, notation }: LensFaces,
  context: SolverContext,
): Solution {
  const relativeIndex = values.refractiveIndex / values.ambientIndex;
  const focus = computeLensmakerFocus(relativeIndex, radius1, radius2);
  return createFocusSolution(focus, { expression: `${INDEX_FACTOR} · ${notation}` }, context);
}

/** Solves for either index. `knownIndex` is the other one. */
export function solveLensIndex(
  knownIndex: number,
  { focalLength }: KnownValues<'focalLength'>,
  { radius1, radius2, notation }: LensFaces,
  context: SolverContext,
): Solution {
  const { choices, roundValue, unknown } = context;
  const unit = `${getLengthUnit(choices)}⁻¹`;
  const curvature = roundValue(addWithCancellation(1 / radius1, -1 / radius2));
  const derivation = expandExpression(notation, context);
  const step = createStep('Shape', 'K', derivation, formatQuantity(curvature, unit));
  const relativeIndex = 1 + 1 / (focalLength * curvature);
  const isLensIndex = unknown.id === 'refractiveIndex';
  const operator = isLensIndex ? '·' : '/';
  const solution = createPositiveSolution(
    isLensIndex ? knownIndex * relativeIndex : knownIndex / relativeIndex,
    formatTex`${isLensIndex ? 'n_0' : 'n'} ${operator} (1 + \frac{1}{f · K})`,
    addTerm(context, 'K', curvature, unit),
  );
  return prependOutputs({ steps: [step] }, solution);
}

/** Solves for the radius of face `side`. `otherRadius` is that of the other face. */
export function solveRadius(
  side: 1 | 2,
  otherRadius: number,
  values: KnownValues<IndexId | 'focalLength'>,
  context: SolverContext,
): Solution {
  const factor = computeIndexFactor(values);
  if (factor === 0) {
    return MATCHED_INDEX_SOLUTION;
  }
  const [sign, operator] = side === 1 ? [1, '+'] : [-1, '−'];
  const curvature = addWithCancellation(1 / otherRadius, sign / (values.focalLength * factor));
  const radius = curvature === 0 ? null : 1 / curvature;
  const expression = formatTex`\frac{1}{R_${3 - side}} ${operator} \frac{1}{f · (n/n_0 − 1)}`;
  return createReciprocalSolution(radius, { expression }, FLAT_SURFACE, context);
}
