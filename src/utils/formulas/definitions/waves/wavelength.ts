import type { SolverContext } from '../../../../types/formula';
import type { Solution } from '../../../../types/solution';
import { computeFrequency, computeWavelengthInMedium } from '../../../optics/waves';
import { FREQUENCY_UNIT, getSelectedOption, VACUUM_SPEED } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createWavelengthDiagram } from '../../diagrams/laneDiagrams';
import { createDirectSolution } from '../../solutions';
import { createStep, formatTex, markResult } from '../../steps';
import { FIRST_INDEX, SECOND_INDEX } from '../../variables';
import {
  createFrequencyVariable,
  createInvisibleLightNotice,
  createWavelengthVariable,
  readVacuumSpeed,
} from './waveQuantities';

/** The medium whose index and wavelength are both given. `side` is their subscript. */
interface KnownMedium {
  side: 1 | 2;
  refractiveIndex: number;
  wavelengthNm: number;
}

function solveWavelength(
  ownIndex: number,
  { side, refractiveIndex, wavelengthNm }: KnownMedium,
  context: SolverContext,
): Solution {
  return createDirectSolution(
    computeWavelengthInMedium(refractiveIndex * wavelengthNm, ownIndex),
    formatTex`\frac{n_${side} · λ_${side}}{n_${3 - side}}`,
    formatTex`${refractiveIndex} · ${wavelengthNm} \text{nm} / ${ownIndex}`,
    context,
  );
}

function solveMediumIndex(
  ownWavelengthNm: number,
  { side, refractiveIndex, wavelengthNm }: KnownMedium,
  context: SolverContext,
): Solution {
  return createDirectSolution(
    (refractiveIndex * wavelengthNm) / ownWavelengthNm,
    formatTex`\frac{n_${side} · λ_${side}}{λ_${3 - side}}`,
    formatTex`${refractiveIndex} · ${wavelengthNm} \text{nm} / ${ownWavelengthNm} \text{nm}`,
    context,
  );
}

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
    n1: ({ wavelength1Nm, n2: refractiveIndex, wavelength2Nm: wavelengthNm }, context) =>
      solveMediumIndex(wavelength1Nm, { side: 2, refractiveIndex, wavelengthNm }, context),
    wavelength1Nm: ({ n1, n2: refractiveIndex, wavelength2Nm: wavelengthNm }, context) =>
      solveWavelength(n1, { side: 2, refractiveIndex, wavelengthNm }, context),
    n2: ({ wavelength2Nm, n1: refractiveIndex, wavelength1Nm: wavelengthNm }, context) =>
      solveMediumIndex(wavelength2Nm, { side: 1, refractiveIndex, wavelengthNm }, context),
    wavelength2Nm: ({ n2, n1: refractiveIndex, wavelength1Nm: wavelengthNm }, context) =>
      solveWavelength(n2, { side: 1, refractiveIndex, wavelengthNm }, context),
  },
  deriveOutputs({ n1, wavelength1Nm }, context) {
    const unit = getSelectedOption(FREQUENCY_UNIT, context.choices);
    const [vacuumSpeed, vacuumSpeedTerm] = readVacuumSpeed(context);
    const frequency = computeFrequency(n1 * wavelength1Nm, vacuumSpeed) / unit.siFactor;
    const step = createStep(
      'Frequency',
      formatTex`f = \frac{c}{n_1 · λ_1}`,
      formatTex`\frac{${vacuumSpeedTerm}}{${n1} · ${context.terms.wavelength1Nm}}`,
      markResult(frequency, unit.id),
    );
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
