import type { SolverContext } from '../../../../types/formula';
import {
  computeFrequency,
  computeLightSpeed,
  computeVacuumWavelength,
  computeWavelengthInMedium,
} from '../../../optics/waves';
import { FREQUENCY_UNIT, getSelectedOption, VACUUM_SPEED } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createFrequencyDiagram } from '../../diagrams/laneDiagrams';
import { createDirectSolution } from '../../solutions';
import { createStep, formatTex, markResult } from '../../steps';
import { REFRACTIVE_INDEX } from '../../variables';
import { createSpeedIndexSolution } from './speedIndex';
import {
  createFrequencyVariable,
  createInvisibleLightNotice,
  createWavelengthVariable,
  readVacuumSpeed,
} from './waveQuantities';

function getHertzPerUnit({ choices }: SolverContext): number {
  return getSelectedOption(FREQUENCY_UNIT, choices).siFactor;
}

const model = defineModel<'frequency' | 'refractiveIndex' | 'wavelengthNm'>({
  equation: formatTex`λ = \frac{c}{n · f}`,
  note: 'λ is the wavelength in the medium. For air or a vacuum, n is 1',
  getVariables: choices => [
    createFrequencyVariable(choices),
    { ...REFRACTIVE_INDEX, defaultValue: 1 },
    createWavelengthVariable('wavelengthNm', 'λ'),
  ],
  getOutputs: () => [{ id: 'speedMPerS', symbol: 'v', name: 'speed', unit: 'm/s' }],
  solvers: {
    frequency({ refractiveIndex, wavelengthNm }, context) {
      const [vacuumSpeed, vacuumSpeedTerm] = readVacuumSpeed(context);
      return createDirectSolution(
        computeFrequency(refractiveIndex * wavelengthNm, vacuumSpeed) / getHertzPerUnit(context),
        formatTex`\frac{c}{n · λ}`,
        formatTex`\frac{${vacuumSpeedTerm}}{${refractiveIndex} · ${context.terms.wavelengthNm}}`,
        context,
      );
    },
    refractiveIndex({ frequency, wavelengthNm }, context) {
      const { terms } = context;
      const [vacuumSpeed, vacuumSpeedTerm] = readVacuumSpeed(context);
      return createSpeedIndexSolution(
        computeVacuumWavelength(frequency * getHertzPerUnit(context), vacuumSpeed) / wavelengthNm,
        formatTex`\frac{c}{f · λ}`,
        formatTex`\frac{${vacuumSpeedTerm}}{${terms.frequency} · ${terms.wavelengthNm}}`,
        context,
      );
    },
    wavelengthNm({ frequency, refractiveIndex }, context) {
      const [vacuumSpeed, vacuumSpeedTerm] = readVacuumSpeed(context);
      const vacuumNm = computeVacuumWavelength(frequency * getHertzPerUnit(context), vacuumSpeed);
      return createDirectSolution(
        computeWavelengthInMedium(vacuumNm, refractiveIndex),
        formatTex`\frac{c}{n · f}`,
        formatTex`\frac{${vacuumSpeedTerm}}{${refractiveIndex} · ${context.terms.frequency}}`,
        context,
      );
    },
  },
  deriveOutputs({ refractiveIndex, wavelengthNm }, context) {
    const [vacuumSpeed, vacuumSpeedTerm] = readVacuumSpeed(context);
    const speedMPerS = computeLightSpeed(refractiveIndex, vacuumSpeed);
    const expression = formatTex`v = \frac{${vacuumSpeedTerm}}{${refractiveIndex}}`;
    return {
      results: { speedMPerS },
      steps: [createStep('Speed', expression, markResult(speedMPerS, 'm/s'))],
      notice: createInvisibleLightNotice(refractiveIndex * wavelengthNm),
    };
  },
});

export const frequency = defineFormula({
  id: 'frequency',
  name: 'Frequency',
  description: 'To and from wavelength',
  keywords: 'hertz Hz THz wave equation colour color lambda',
  choices: [FREQUENCY_UNIT, VACUUM_SPEED],
  hasLongValues: true,
  example: {
    question: 'Light of frequency 5 × 10¹⁴ Hz enters glass of index 1.5. What is its wavelength?',
    solveFor: 'wavelengthNm',
    values: { frequency: 5e14, refractiveIndex: 1.5 },
  },
  getModel: () => model,
  createDiagram: createFrequencyDiagram,
});
