import type { KnownValues, Solver, SolverContext } from '../../../../types/formula';
import type { Solution } from '../../../../types/solution';
import { addWithCancellation } from '../../../math/rounding';
import { computeSurfaceImage } from '../../../optics/thinLens';
import { getSignConvention } from '../../signConvention';
import { createNoSolution, createPositiveSolution } from '../../solutions';
import { formatTex } from '../../steps';
import {
  createImageSolution,
  createObjectSolution,
  createReciprocalSolution,
  FLAT_SURFACE,
  formatReciprocals,
} from './lensSolutions';

export type SurfaceVariableId = 'n1' | 'n2' | 'radius' | 'objectDistance' | 'imageDistance';
type KnownId<Unknown> = Exclude<SurfaceVariableId, Unknown>;
type LengthId = KnownId<'n1' | 'n2'>;

/** The notation of some variables: their symbols, or their values. */
type Terms<Id extends SurfaceVariableId> = Readonly<Record<Id, string>>;

const SYMBOLS = { n1: 'n_1', n2: 'n_2', radius: 'R', objectDistance: 'u', imageDistance: 'v' };

function formatPower({ n1, n2, radius }: Terms<'n1' | 'n2' | 'radius'>): string {
  return formatTex`\frac{${n2} − ${n1}}{${radius}}`;
}

export const solveImageDistance: Solver<KnownId<'imageDistance'>> = (values, context) => {
  const { n1, n2, radius, objectDistance } = values;
  const { objectSign, minus } = getSignConvention(context.choices);
  function formatRightSide(terms: Terms<KnownId<'imageDistance'>>): string {
    return formatTex`${formatPower(terms)} ${minus} \frac{${terms.n1}}{${terms.objectDistance}}`;
  }
  const image = computeSurfaceImage(n1, n2, radius, objectSign * objectDistance);
  const formula = formatTex`\frac{n_2}{v} = ${formatRightSide(SYMBOLS)}`;
  const substitution = formatRightSide(context.terms);
  return createImageSolution(image, { formula, substitution, numerator: n2 }, context);
};

export const solveObjectDistance: Solver<KnownId<'objectDistance'>> = (values, context) => {
  const { n1, n2, radius, imageDistance } = values;
  const { objectSign } = getSignConvention(context.choices);
  function formatRightSide(terms: Terms<KnownId<'objectDistance'>>): string {
    const operands = [formatPower(terms), formatTex`\frac{${terms.n2}}{${terms.imageDistance}}`];
    return (objectSign > 0 ? operands : operands.reverse()).join(' − ');
  }
  const reversedImage = computeSurfaceImage(n2, n1, -radius, imageDistance);
  const formula = formatTex`\frac{n_1}{u} = ${formatRightSide(SYMBOLS)}`;
  const substitution = formatRightSide(context.terms);
  return createObjectSolution(reversedImage, { formula, substitution, numerator: n1 }, context);
};

export const solveSurfaceRadius: Solver<KnownId<'radius'>> = (values, context) => {
  const { n1, n2, objectDistance, imageDistance } = values;
  const { objectSign, plus } = getSignConvention(context.choices);
  if (n1 === n2) {
    return createNoSolution(
      'The radius makes no difference',
      'A surface between equal indices does not bend light.',
    );
  }
  function formatRightSide(terms: Terms<KnownId<'radius'>>): string {
    return formatTex`\frac{${terms.n2}}{${terms.imageDistance}} ${plus} \frac{${terms.n1}}{${terms.objectDistance}}`;
  }
  const power = addWithCancellation(n2 / imageDistance, (objectSign * n1) / objectDistance);
  const equation = {
    formula: `${formatPower(SYMBOLS)} = ${formatRightSide(SYMBOLS)}`,
    substitution: formatRightSide(context.terms),
    numerator: n2 - n1,
  };
  const radius = power === 0 ? null : (n2 - n1) / power;
  return createReciprocalSolution(radius, equation, FLAT_SURFACE, context);
};

/** Uses n₁·(1/R + 1/u) = n₂·(1/R − 1/v) for either index. `knownIndex` is the other one. */
export function solveSurfaceIndex(
  knownIndex: number,
  { radius, objectDistance, imageDistance }: KnownValues<LengthId>,
  context: SolverContext<LengthId>,
): Solution {
  const { objectSign, plus } = getSignConvention(context.choices);
  const isSecond = context.unknown.id === 'n2';
  function formatRatio(terms: Terms<LengthId>): string {
    const operands = [
      `(${formatReciprocals(terms.radius, plus, terms.objectDistance)})`,
      `(${formatReciprocals(terms.radius, '−', terms.imageDistance)})`,
    ];
    return (isSecond ? operands : operands.reverse()).join(' / ');
  }
  const objectFactor = addWithCancellation(1 / radius, objectSign / objectDistance);
  const imageFactor = addWithCancellation(1 / radius, -1 / imageDistance);
  return createPositiveSolution(
    knownIndex * (isSecond ? objectFactor / imageFactor : imageFactor / objectFactor),
    `${isSecond ? 'n_1' : 'n_2'} · ${formatRatio(SYMBOLS)}`,
    formatTex`${knownIndex} · ${formatRatio(context.terms)}`,
    context,
  );
}
