import { getSelectedOption, LENGTH_UNIT } from '../../choices';
import { defineModel } from '../../defineFormula';
import { createDirectSolution } from '../../solutions';
import { createSignedVariable } from '../../variables';
import { convertToFocalLength } from './lensPowerSteps';
import { createFocalLength, FOCAL_LENGTH_NOTE, LENS_TYPE, POWER } from './lensQuantities';
import { createInfiniteSolution, describeLensType, NO_FOCUS } from './lensSolutions';

const COMBINED_POWER = createSignedVariable({ ...POWER, name: 'combined' }, 'Power');

export const pairPowerModel = defineModel<'power1' | 'power2' | 'power'>({
  equation: 'P = P_1 + P_2',
  note: `${FOCAL_LENGTH_NOTE}. The lenses are in contact`,
  getVariables: () => [
    { ...COMBINED_POWER, id: 'power1', symbol: 'P_1', name: 'first lens' },
    { ...COMBINED_POWER, id: 'power2', symbol: 'P_2', name: 'second lens' },
    COMBINED_POWER,
  ],
  getOutputs: choices => [createFocalLength(choices), LENS_TYPE],
  solvers: {
    power1: ({ power, power2 }, context) =>
      createDirectSolution(power - power2, 'P − P_2', context),
    power2: ({ power, power1 }, context) =>
      createDirectSolution(power - power1, 'P − P_1', context),
    power: ({ power1, power2 }, context) =>
      createDirectSolution(power1 + power2, 'P_1 + P_2', context),
  },
  deriveOutputs({ power }, { choices }) {
    if (power === 0) {
      return createInfiniteSolution('focalLength', NO_FOCUS);
    }
    const [focalLength, step] = convertToFocalLength(
      power,
      getSelectedOption(LENGTH_UNIT, choices),
    );
    return { results: { focalLength }, textResults: describeLensType(power), steps: [step] };
  },
});
