import type { Diagram, Solution, SolverContext, Step, Variable } from '../../../types/formula';
import { computeFrequency, computeWavelengthInMedium, SPEED_OF_LIGHT } from '../../optics/waves';
import { roundIntermediateValue } from '../intermediateValues';
import { defineFormula } from '../defineFormula';
import { createWavelengthDiagram } from '../diagrams/laneDiagrams';
import { createSteps, formatTex, markResult } from '../steps';
import { formatInputValue } from '../valueText';
import { createMagnitudeRule, FIRST_INDEX, SECOND_INDEX } from '../variables';

/** The medium whose index and wavelength are both given. `side` is their subscript. */
interface KnownMedium {
  side: 1 | 2;
  refractiveIndex: number;
  wavelengthNm: number;
}

const HZ_PER_THZ = 1e12;
const NM_PER_M = 1e9;

/** A typed wavelength below this value is taken to be in meters instead of nm. */
const MIN_WAVELENGTH_NM = 1e-4;

const validateMagnitude = createMagnitudeRule('Wavelength');

function validateWavelength(wavelengthNm: number): string | null {
  const message = validateMagnitude(wavelengthNm);
  return message === null && wavelengthNm < MIN_WAVELENGTH_NM
    ? `This field is in nm, so type ${formatInputValue(wavelengthNm * NM_PER_M)}`
    : message;
}

function createWavelengthVariable<Id extends string>(id: Id, symbol: string): Variable<Id> {
  return {
    id,
    symbol,
    name: 'wavelength',
    unit: 'nm',
    kind: 'magnitude',
    validate: validateWavelength,
  };
}

function createSolution(
  results: Record<string, number>,
  steps: Step[],
  known: KnownMedium,
): Solution {
  const { side, refractiveIndex, wavelengthNm } = known;
  const frequencyTHz = computeFrequency(refractiveIndex * wavelengthNm) / HZ_PER_THZ;
  const vacuumSpeed = roundIntermediateValue(
    SPEED_OF_LIGHT,
    frequencyTHz,
    c => (frequencyTHz * c) / SPEED_OF_LIGHT,
  );
  const substitution = formatTex`\frac{${vacuumSpeed} \text{m/s}}{${refractiveIndex} · ${wavelengthNm} \text{nm}}`;
  const notation = formatTex`f = \frac{c}{n_${side} · λ_${side}} = ${substitution} = ${markResult(frequencyTHz, 'THz')}`;
  return {
    kind: 'solved',
    results: { ...results, frequencyTHz },
    steps: [...steps, { label: 'Frequency', notation }],
  };
}

/** `ownIndex` is that of the medium which is not `known`. */
function createDiagram(
  ownIndex: number,
  known: KnownMedium,
  context: SolverContext,
): Diagram | undefined {
  const { side, refractiveIndex, wavelengthNm } = known;
  const indices = side === 1 ? [refractiveIndex, ownIndex] : [ownIndex, refractiveIndex];
  return createWavelengthDiagram(indices, refractiveIndex * wavelengthNm, context);
}

function solveWavelength(ownIndex: number, known: KnownMedium, context: SolverContext): Solution {
  const side = 3 - known.side;
  const wavelengthNm = computeWavelengthInMedium(
    known.refractiveIndex * known.wavelengthNm,
    ownIndex,
  );
  const steps = createSteps(
    formatTex`λ_${side} = \frac{n_${known.side} · λ_${known.side}}{n_${side}}`,
    formatTex`${known.refractiveIndex} · ${known.wavelengthNm} \text{nm} / ${ownIndex}`,
    formatTex`λ_${side} = ${markResult(wavelengthNm, 'nm')}`,
  );
  return {
    ...createSolution({ [`wavelength${side}Nm`]: wavelengthNm }, steps, known),
    diagram: createDiagram(ownIndex, known, context),
  };
}

function solveMediumIndex(
  ownWavelengthNm: number,
  known: KnownMedium,
  context: SolverContext,
): Solution {
  const side = 3 - known.side;
  const refractiveIndex = (known.refractiveIndex * known.wavelengthNm) / ownWavelengthNm;
  const steps = createSteps(
    formatTex`n_${side} = \frac{n_${known.side} · λ_${known.side}}{λ_${side}}`,
    formatTex`${known.refractiveIndex} · ${known.wavelengthNm} \text{nm} / ${ownWavelengthNm} \text{nm}`,
    formatTex`n_${side} = ${markResult(refractiveIndex)}`,
  );
  return {
    ...createSolution({ [`n${side}`]: refractiveIndex }, steps, known),
    diagram: createDiagram(refractiveIndex, known, context),
  };
}

export const wavelength = defineFormula<'n1' | 'wavelength1Nm' | 'n2' | 'wavelength2Nm'>({
  id: 'wavelength',
  name: 'Wavelength',
  description: 'Also the frequency',
  equation: formatTex`n_1 · λ_1 = n_2 · λ_2`,
  note: 'For air or a vacuum, n is 1',
  example: {
    question: 'Sodium light has a wavelength of 589 nm in air. What is it in water?',
    solveFor: 'wavelength2Nm',
    values: { n1: 1, wavelength1Nm: 589, n2: 1.333 },
  },
  getVariables: () => [
    FIRST_INDEX,
    createWavelengthVariable('wavelength1Nm', 'λ_1'),
    SECOND_INDEX,
    createWavelengthVariable('wavelength2Nm', 'λ_2'),
  ],
  getOutputs: () => [{ id: 'frequencyTHz', symbol: 'f', name: 'frequency', unit: 'THz' }],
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
});
