import { computeLightSpeed } from '../../../optics/waves';
import { FREQUENCY_UNIT, VACUUM_SPEED } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createFrequencyDiagram } from '../../diagrams/laneDiagrams';
import { createDirectSolution } from '../../solutions';
import { createStep, formatTex, markResult, substituteValues } from '../../steps';
import { REFRACTIVE_INDEX } from '../../variables';
import {
  convertToFrequency,
  convertToWavelength,
  createFrequencyVariable,
  createInvisibleLightNotice,
  createSpeedIndexSolution,
  createWavelengthVariable,
  readVacuumSpeed,
} from './waveQuantities';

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
      const frequency = convertToFrequency(refractiveIndex * wavelengthNm, context);
      return createDirectSolution(frequency, formatTex`\frac{c}{n · λ}`, context);
    },
    refractiveIndex({ frequency, wavelengthNm }, context) {
      const refractiveIndex = convertToWavelength(frequency, context) / wavelengthNm;
      return createSpeedIndexSolution(refractiveIndex, formatTex`\frac{c}{f · λ}`, context);
    },
    wavelengthNm({ frequency, refractiveIndex }, context) {
      const wavelengthNm = convertToWavelength(frequency, context) / refractiveIndex;
      return createDirectSolution(wavelengthNm, formatTex`\frac{c}{n · f}`, context);
    },
  },
  deriveOutputs({ refractiveIndex, wavelengthNm }, context) {
    const speedMPerS = computeLightSpeed(refractiveIndex, readVacuumSpeed(context));
    const expression = substituteValues(formatTex`v = \frac{c}{n}`, context);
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
