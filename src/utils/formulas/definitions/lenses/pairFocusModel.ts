import type { KnownValues, SolverContext } from '../../../../types/formula';
import type { Solution } from '../../../../types/solution';
import { addWithCancellation } from '../../../math/rounding';
import { computeLensPairFocus } from '../../../optics/thinLens';
import { getSelectedOption, LENGTH_UNIT } from '../../choices';
import { defineModel } from '../../defineFormula';
import {
  createDirectSolution,
  createInconsistentSolution,
  createNoSolution,
} from '../../solutions';
import { formatTex } from '../../steps';
import { convertToPower } from './lensPowerSteps';
import {
  createFocalLength,
  createPairVariables,
  FOCAL_LENGTH_NOTE,
  LENS_TYPE,
  POWER,
  type PairId,
} from './lensQuantities';
import {
  createFocusSolution,
  createInfiniteSolution,
  describeLensType,
  formatReciprocals,
  NO_FOCUS,
} from './lensSolutions';

const CONTACT_POWER = formatReciprocals('f_1', '+', 'f_2');
const SEPARATED_POWER = formatTex`${CONTACT_POWER} − \frac{d}{f_1 · f_2}`;

function solveLens(
  otherSymbol: string,
  otherFocalLength: number,
  { focalLength, separation }: KnownValues<'focalLength' | 'separation'>,
  context: SolverContext,
): Solution {
  if (otherFocalLength === separation) {
    return createNoSolution(
      'This lens makes no difference',
      'It is at the focus of the other lens, so the pair always has the focal length of that lens.',
    );
  }
  if (otherFocalLength === focalLength) {
    return createInfiniteSolution(context.unknown.id, NO_FOCUS);
  }
  return createDirectSolution(
    (focalLength * (otherFocalLength - separation)) / (otherFocalLength - focalLength),
    formatTex`f · \frac{${otherSymbol} − d}{${otherSymbol} − f}`,
    context,
  );
}

export const pairFocusModel = defineModel<PairId | 'focalLength'>({
  equation: formatTex`\frac{1}{f} = ${SEPARATED_POWER}`,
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
      const product = (focalLength1 * focalLength2) / focalLength;
      const separation = addWithCancellation(focalLength1 + focalLength2, -product);
      return separation < 0
        ? createInconsistentSolution()
        : createDirectSolution(separation, formatTex`f_1 + f_2 − \frac{f_1 · f_2}{f}`, context);
    },
    focalLength({ focalLength1, focalLength2, separation }, context) {
      const focus = computeLensPairFocus(focalLength1, focalLength2, separation);
      const expression = separation === 0 ? CONTACT_POWER : SEPARATED_POWER;
      return createFocusSolution(focus, { expression }, context);
    },
  },
  deriveOutputs({ focalLength }, { choices }) {
    const [power, step] = convertToPower(focalLength, getSelectedOption(LENGTH_UNIT, choices));
    return { results: { power }, textResults: describeLensType(power), steps: [step] };
  },
});
