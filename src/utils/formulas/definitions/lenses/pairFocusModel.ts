import type { KnownValues, SolverContext } from '../../../../types/formula';
import type { Solution } from '../../../../types/solution';
import { addWithCancellation } from '../../../math/rounding';
import { computeLensPairFocus } from '../../../optics/thinLens';
import { getLengthUnit, getSelectedOption, LENGTH_UNIT } from '../../choices';
import { defineModel } from '../../defineFormula';
import {
  createDirectSolution,
  createInconsistentSolution,
  createNoSolution,
} from '../../solutions';
import { formatTerm, formatTex } from '../../steps';
import { convertToPower } from './lensPowerSteps';
import { createFocalLength, FOCAL_LENGTH_NOTE, LENS_TYPE, POWER } from './lensQuantities';
import {
  createFocusSolution,
  createInfiniteSolution,
  describeLensType,
  formatReciprocals,
  NO_FOCUS,
} from './lensSolutions';
import { createPairVariables, type PairId } from './pairQuantities';

type CombinationId = 'focalLength' | 'separation';

/** Returns the notation of 1/f. A `separation` of null is for lenses in contact. */
function formatCombination(first: string, second: string, separation: string | null): string {
  const sum = formatReciprocals(first, '+', second);
  return separation === null ? sum : formatTex`${sum} − \frac{${separation}}{${first} · ${second}}`;
}

function solveLens(
  otherSymbol: string,
  otherFocalLength: number,
  { focalLength, separation }: KnownValues<CombinationId>,
  context: SolverContext<CombinationId>,
): Solution {
  const { terms, choices, unknown } = context;
  if (otherFocalLength === separation) {
    return createNoSolution(
      'This lens makes no difference',
      'It is at the focus of the other lens, so the pair always has the focal length of that lens.',
    );
  }
  if (otherFocalLength === focalLength) {
    return createInfiniteSolution(unknown.id, NO_FOCUS);
  }
  const other = formatTerm(otherFocalLength, getLengthUnit(choices));
  return createDirectSolution(
    (focalLength * (otherFocalLength - separation)) / (otherFocalLength - focalLength),
    formatTex`f · \frac{${otherSymbol} − d}{${otherSymbol} − f}`,
    formatTex`${terms.focalLength} · \frac{${other} − ${terms.separation}}{${other} − ${terms.focalLength}}`,
    context,
  );
}

export const pairFocusModel = defineModel<PairId | 'focalLength'>({
  equation: formatTex`\frac{1}{f} = ${formatCombination('f_1', 'f_2', 'd')}`,
  note: `${FOCAL_LENGTH_NOTE}. For lenses in contact, d is 0`,
  getVariables: choices => [
    ...createPairVariables(choices),
    { ...createFocalLength(choices), name: 'combined' },
  ],
  getOutputs: () => [POWER, LENS_TYPE],
  solvers: {
    focalLength1: (values, context) => solveLens('f_2', values.focalLength2, values, context),
    focalLength2: (values, context) => solveLens('f_1', values.focalLength1, values, context),
    separation({ focalLength1, focalLength2, focalLength }, context) {
      const { focalLength1: first, focalLength2: second } = context.terms;
      const product = (focalLength1 * focalLength2) / focalLength;
      const separation = addWithCancellation(focalLength1 + focalLength2, -product);
      return separation < 0
        ? createInconsistentSolution()
        : createDirectSolution(
            separation,
            formatTex`f_1 + f_2 − \frac{f_1 · f_2}{f}`,
            formatTex`${first} + ${second} − \frac{${first} · ${second}}{${context.terms.focalLength}}`,
            context,
          );
    },
    focalLength({ focalLength1, focalLength2, separation }, context) {
      const { terms } = context;
      const isInContact = separation === 0;
      const focus = computeLensPairFocus(focalLength1, focalLength2, separation);
      const formula = formatTex`\frac{1}{f} = ${formatCombination('f_1', 'f_2', isInContact ? null : 'd')}`;
      const substitution = formatCombination(
        terms.focalLength1,
        terms.focalLength2,
        isInContact ? null : terms.separation,
      );
      return createFocusSolution(focus, { formula, substitution }, context);
    },
  },
  deriveOutputs({ focalLength }, { choices }) {
    const [power, step] = convertToPower(focalLength, getSelectedOption(LENGTH_UNIT, choices));
    return { results: { power }, textResults: describeLensType(power), steps: [step] };
  },
});
