import { FREQUENCY_UNIT, VACUUM_SPEED } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createWavelengthDiagram } from '../../diagrams/laneDiagrams';
import { createDirectSolution } from '../../solutions';
import { createStep, expandExpression, formatTex, markResult } from '../../steps';
import { FIRST_INDEX, SECOND_INDEX } from '../../variables';
import {
  convertToFrequency,
  createFrequencyVariable,
  createInvisibleLightNotice,
  createWavelengthVariable,
} from './waveQuantities';

const model = defineModel<'n1' | 'wavelength1Nm' | 'n2' | 'wavelength2Nm'>({
  equation: 'n_1 · λ_1 = n_2 · λ_2',
  note: 'For air or a vacuum, n is 1',
  getVariables: () => [
    FIRST_INDEX,
    createWavelengthVariable('wavelength1Nm', 'λ_1'),
    SECOND_INDEX,
    createWavelengthVariable('wavelength2Nm', 'λ_2'),
  ],
  getOutputs: choices => [createFrequencyVariable(choices)],
  solvers: {
    n1: ({ wavelength1Nm: firstNm, n2, wavelength2Nm: secondNm }, context) =>
      createDirectSolution((n2 * secondNm) / firstNm, formatTex`\frac{n_2 · λ_2}{λ_1}`, context),
    wavelength1Nm: ({ n1, n2, wavelength2Nm }, context) =>
      createDirectSolution((n2 * wavelength2Nm) / n1, formatTex`\frac{n_2 · λ_2}{n_1}`, context),
    n2: ({ n1, wavelength1Nm: firstNm, wavelength2Nm: secondNm }, context) =>
      createDirectSolution((n1 * firstNm) / secondNm, formatTex`\frac{n_1 · λ_1}{λ_2}`, context),
    wavelength2Nm: ({ n1, wavelength1Nm, n2 }, context) =>
      createDirectSolution((n1 * wavelength1Nm) / n2, formatTex`\frac{n_1 · λ_1}{n_2}`, context),
  },
  deriveOutputs({ n1, wavelength1Nm }, context) {
    const frequency = convertToFrequency(n1 * wavelength1Nm, context);
    const derivation = expandExpression(formatTex`\frac{c}{n_1 · λ_1}`, context);
    const { unit } = createFrequencyVariable(context.choices);
    const step = createStep('Frequency', 'f', derivation, markResult(frequency, unit));
    const notice = createInvisibleLightNotice(n1 * wavelength1Nm);
    return { results: { frequency }, steps: [step], notice };
  },
});

export const wavelength = defineFormula({
  id: 'wavelength',
  name: 'Wavelength',
  description: 'From one medium to another',
  keywords: 'lambda nanometres nm colour color frequency sodium laser',
  choices: [FREQUENCY_UNIT, VACUUM_SPEED],
  example: {
    question: 'Sodium light has a wavelength of 589 nm in air. What is it in water?',
    solveFor: 'wavelength2Nm',
    values: { n1: 1, wavelength1Nm: 589, n2: 1.333 },
  },
  getModel: () => model,
  createDiagram: createWavelengthDiagram,
});
