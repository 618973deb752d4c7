import type { KnownValues, SolverContext } from '../../../../types/formula';
import type { Solution } from '../../../../types/solution';
import { addWithCancellation } from '../../../math/rounding';
import { computeLensmakerFocus } from '../../../optics/thinLens';
import { createNoSolution, createPositiveSolution, prependOutputs } from '../../solutions';
import { createStep, formatQuantity, formatTerm, formatTex } from '../../steps';
import { getLengthUnit } from '../../choices';
import { createFocusSolution, createReciprocalSolution, FLAT_SURFACE } from './lensSolutions';

/** Both radii, with the notation of 1/R₁ − 1/R₂ in symbols and in numbers. */
export interface LensFaces {
  radius1: number;
  radius2: number;
  formula: string;
  substitution: string;
}

type IndexId = 'refractiveIndex' | 'ambientIndex';

export const INDEX_FACTOR = formatTex`(\frac{n}{n_0} − 1)`;

export const MATCHED_INDEX_SOLUTION = createNoSolution(
  'No shape gives this focal length',
  'A lens with the index of its surroundings does not bend light.',
);

/** Returns n/n₀ − 1 and its notation in numbers. */
export function computeIndexFactor({
  refractiveIndex,
  ambientIndex,
}: KnownValues<IndexId>): [factor: number, notation: string] {
  return [
    addWithCancellation(refractiveIndex / ambientIndex, -1),
    formatTex`(${refractiveIndex}/${ambientIndex} − 1)`,
  ];
}

export function solveFocalLength(
  values: KnownValues<IndexId>,
  { radius1, radius2, formula, substitution }: LensFaces,
  context: SolverContext,
): Solution {
  const [, factorNotation] = computeIndexFactor(values);
  return createFocusSolution(
    computeLensmakerFocus(values.refractiveIndex / values.ambientIndex, radius1, radius2),
    {
      formula: formatTex`\frac{1}{f} = ${INDEX_FACTOR} · ${formula}`,
      substitution: `${factorNotation} · ${substitution}`,
    },
    context,
  );
}

/** Solves for either index. `knownIndex` is the other one. */
export function solveLensIndex(
  knownIndex: number,
  { focalLength }: KnownValues<'focalLength'>,
  { radius1, radius2, formula, substitution }: LensFaces,
  context: SolverContext<'focalLength'>,
): Solution {
  const { terms, choices, roundValue, unknown } = context;
  const unit = `${getLengthUnit(choices)}⁻¹`;
  const curvature = roundValue(addWithCancellation(1 / radius1, -1 / radius2));
  const step = createStep('Shape', 'K', formula, substitution, formatQuantity(curvature, unit));
  const relativeIndex = 1 + 1 / (focalLength * curvature);
  const isLensIndex = unknown.id === 'refractiveIndex';
  const operator = isLensIndex ? '·' : '/';
  const solution = createPositiveSolution(
    isLensIndex ? knownIndex * relativeIndex : knownIndex / relativeIndex,
    formatTex`${isLensIndex ? 'n_0' : 'n'} ${operator} (1 + \frac{1}{f · K})`,
    formatTex`${knownIndex} ${operator} (1 + \frac{1}{${terms.focalLength} · ${formatTerm(curvature, unit)}})`,
    context,
  );
  return prependOutputs({ steps: [step] }, solution);
}

/** Solves for the radius of face `side`. `otherRadius` is that of the other face. */
export function solveRadius(
  side: 1 | 2,
  otherRadius: number,
  values: KnownValues<IndexId | 'focalLength'>,
  context: SolverContext<'focalLength'>,
): Solution {
  const [factor, factorNotation] = computeIndexFactor(values);
  if (factor === 0) {
    return MATCHED_INDEX_SOLUTION;
  }
  const [sign, operator] = side === 1 ? [1, '+'] : [-1, '−'];
  const curvature = addWithCancellation(1 / otherRadius, sign / (values.focalLength * factor));
  const other = formatTerm(otherRadius, context.unknown.unit);
  const equation = {
    formula: formatTex`\frac{1}{R_${side}} = \frac{1}{R_${3 - side}} ${operator} \frac{1}{f · (n/n_0 − 1)}`,
    substitution: formatTex`\frac{1}{${other}} ${operator} \frac{1}{${context.terms.focalLength} · ${factorNotation}}`,
  };
  return createReciprocalSolution(
    curvature === 0 ? null : 1 / curvature,
    equation,
    FLAT_SURFACE,
    context,
  );
}
