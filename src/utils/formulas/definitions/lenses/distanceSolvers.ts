// The thin lens equation in f, u and v.
import type { KnownValues, Solver, SolverContext } from '../../../../types/formula';
import type { DerivedOutputs } from '../../../../types/solution';
import {
  computeMagnification,
  computeThinLensFocus,
  computeThinLensImage,
} from '../../../optics/thinLens';
import { getSignConvention } from '../../signConvention';
import { prependOutputs } from '../../solutions';
import { createStep, formatTex, markIntermediateResult } from '../../steps';
import {
  createFocusSolution,
  createImageSolution,
  createObjectSolution,
  formatReciprocals,
} from './lensSolutions';

export type DistanceId = 'objectDistance' | 'imageDistance';

export const solveFocalLength: Solver<DistanceId> = (values, context) => {
  const { terms, choices } = context;
  const { objectSign, plus } = getSignConvention(choices);
  const focus = computeThinLensFocus(objectSign * values.objectDistance, values.imageDistance);
  const formula = formatTex`\frac{1}{f} = ${formatReciprocals('v', plus, 'u')}`;
  const substitution = formatReciprocals(terms.imageDistance, plus, terms.objectDistance);
  return createFocusSolution(focus, { formula, substitution }, context);
};

export const solveObjectDistance: Solver<'focalLength' | 'imageDistance'> = (values, context) => {
  const { terms, choices } = context;
  /** Returns the notation of 1/u, from that of f and v. */
  function formatObjectVergence(focalLength: string, imageDistance: string): string {
    return getSignConvention(choices).objectSign > 0
      ? formatReciprocals(focalLength, '−', imageDistance)
      : formatReciprocals(imageDistance, '−', focalLength);
  }
  const reversedImage = computeThinLensImage(values.focalLength, values.imageDistance);
  const formula = formatTex`\frac{1}{u} = ${formatObjectVergence('f', 'v')}`;
  const substitution = formatObjectVergence(terms.focalLength, terms.imageDistance);
  return createObjectSolution(reversedImage, { formula, substitution }, context);
};

export const solveImageDistance: Solver<'focalLength' | 'objectDistance'> = (values, context) => {
  const { terms, choices } = context;
  const { objectSign, minus } = getSignConvention(choices);
  const image = computeThinLensImage(values.focalLength, objectSign * values.objectDistance);
  const formula = formatTex`\frac{1}{v} = ${formatReciprocals('f', minus, 'u')}`;
  const substitution = formatReciprocals(terms.focalLength, minus, terms.objectDistance);
  return createImageSolution(image, { formula, substitution }, context);
};

export const DISTANCE_SOLVERS = {
  focalLength: solveFocalLength,
  objectDistance: solveObjectDistance,
  imageDistance: solveImageDistance,
};

/** Computes the magnification, and passes it to `deriveImage`. */
export function deriveMagnification(
  { objectDistance, imageDistance }: KnownValues<DistanceId>,
  { terms, choices, roundValue }: SolverContext<DistanceId>,
  deriveImage: (magnification: number) => DerivedOutputs,
): DerivedOutputs {
  const { objectSign } = getSignConvention(choices);
  const magnification = roundValue(
    computeMagnification(objectSign * objectDistance, imageDistance),
  );
  const sign = objectSign > 0 ? '−' : '';
  const step = createStep(
    'Scale',
    formatTex`m = ${sign}\frac{v}{u}`,
    formatTex`${sign}\frac{${terms.imageDistance}}{${terms.objectDistance}}`,
    markIntermediateResult(magnification),
  );
  return prependOutputs({ results: { magnification }, steps: [step] }, deriveImage(magnification));
}
