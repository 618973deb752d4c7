import type { SolutionNotice, Step } from '../../../types/formula';
import { asinDeg } from '../../math/angles';
import { roundIntermediateValue } from '../intermediateValues';
import { defineFormula } from '../defineFormula';
import { createFibreSimulation } from '../diagrams/simulations';
import { createNoSolution } from '../solutions';
import { createSteps, formatTex, markResult } from '../steps';
import { createIndexVariable } from '../variables';

const FULL_ACCEPTANCE_NOTICE: SolutionNotice = {
  tone: 'info',
  title: 'Every ray is guided',
  message:
    'The numerical aperture is at least 1, so the fibre accepts light from air at any angle.',
};

function computeAcceptanceAngle(numericalAperture: number): number {
  return asinDeg(Math.min(1, numericalAperture));
}

function createAcceptanceStep(numericalAperture: number, acceptanceDeg: number): Step {
  const sine = roundIntermediateValue(
    Math.min(1, numericalAperture),
    acceptanceDeg,
    computeAcceptanceAngle,
  );
  return {
    label: 'Angle',
    notation: formatTex`θ_a = \sin^{-1}(${sine}) = ${markResult(acceptanceDeg, '°')}`,
  };
}

export const fibre = defineFormula<'coreIndex' | 'claddingIndex'>({
  id: 'fibre',
  name: 'Optical fibre',
  description: 'Acceptance angle',
  equation: formatTex`\sin θ_a = \sqrt{n_1^2 − n_2^2}`,
  note: 'Light enters from air',
  example: {
    question:
      'A fibre has a core of index 1.48 and cladding of 1.46. Within what angle does it accept light?',
    solveFor: null,
    values: { coreIndex: 1.48, claddingIndex: 1.46 },
  },
  getVariables: () => [
    createIndexVariable('coreIndex', 'n_1', 'core'),
    createIndexVariable('claddingIndex', 'n_2', 'cladding'),
  ],
  getOutputs: () => [
    { id: 'acceptanceDeg', symbol: 'θ_a', name: 'acceptance', unit: '°' },
    { id: 'numericalAperture', symbol: formatTex`\text{NA}`, name: 'aperture', unit: '' },
  ],
  solve({ coreIndex, claddingIndex }, context) {
    if (coreIndex <= claddingIndex) {
      return createNoSolution(
        'The fibre does not guide light',
        'Total internal reflection needs a core with a higher index than its cladding.',
      );
    }
    const numericalAperture = Math.sqrt(coreIndex ** 2 - claddingIndex ** 2);
    const acceptanceDeg = computeAcceptanceAngle(numericalAperture);
    const steps = createSteps(
      formatTex`\text{NA} = \sqrt{n_1^2 − n_2^2}`,
      formatTex`\sqrt{${coreIndex}^2 − ${claddingIndex}^2}`,
      formatTex`\text{NA} = ${markResult(numericalAperture)}`,
    );
    return {
      kind: 'solved',
      results: { acceptanceDeg, numericalAperture },
      steps: [...steps, createAcceptanceStep(numericalAperture, acceptanceDeg)],
      notice: numericalAperture >= 1 ? FULL_ACCEPTANCE_NOTICE : undefined,
      diagram: createFibreSimulation(coreIndex, claddingIndex, acceptanceDeg, context),
    };
  },
});
