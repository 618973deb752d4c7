import { createQuantityChoice, createQuantityOption, getSelectedOption } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createFibreDiagram } from '../../diagrams/fibreDiagram';
import { prependOutputs } from '../../solutions';
import { formatTex } from '../../steps';
import {
  AMBIENT_INDEX,
  createAngleVariable,
  createIndexVariable,
  createMagnitudeVariable,
  CRITICAL_ANGLE,
  validateAngle,
} from '../../variables';
import {
  deriveAcceptance,
  deriveCriticalAngle,
  NUMERICAL_APERTURE,
  solveAmbientIndex,
  solveAperture,
  solveCladdingIndex,
  solveCoreIndex,
  solveFromAcceptance,
} from './fibreSolvers';

type IndexId = 'coreIndex' | 'claddingIndex' | 'ambientIndex';

const INDICES = [
  createIndexVariable('coreIndex', 'n_1', 'core'),
  createIndexVariable('claddingIndex', 'n_2', 'cladding'),
  AMBIENT_INDEX,
];

const ACCEPTANCE_ANGLE = createAngleVariable('acceptanceDeg', 'θ_a', 'acceptance', angleDeg =>
  angleDeg === 0 ? 'Acceptance angle must be above 0°' : validateAngle(angleDeg),
);

const acceptanceModel = defineModel<IndexId | 'acceptanceDeg'>({
  equation: formatTex`n_0 · \sin θ_a = \sqrt{n_1^2 − n_2^2}`,
  getVariables: () => [...INDICES, ACCEPTANCE_ANGLE],
  getOutputs: () => [NUMERICAL_APERTURE, CRITICAL_ANGLE],
  solvers: {
    coreIndex: (values, context) =>
      solveFromAcceptance(values, values.claddingIndex, solveCoreIndex, context),
    claddingIndex: (values, context) =>
      solveFromAcceptance(values, values.coreIndex, solveCladdingIndex, context),
    ambientIndex: solveAmbientIndex,
    acceptanceDeg(values, context) {
      const solution = solveAperture(values, context);
      const { numericalAperture } = solution.results;
      if (numericalAperture === undefined) {
        return solution;
      }
      const acceptance = deriveAcceptance(numericalAperture, values.ambientIndex);
      return { kind: 'solved', ...prependOutputs(solution, acceptance) };
    },
  },
  deriveOutputs: deriveCriticalAngle,
});

const apertureModel = defineModel<IndexId | 'numericalAperture'>({
  equation: formatTex`\text{NA} = \sqrt{n_1^2 − n_2^2}`,
  getVariables: () => [...INDICES, createMagnitudeVariable(NUMERICAL_APERTURE, 'Aperture')],
  getOutputs: () => [ACCEPTANCE_ANGLE, CRITICAL_ANGLE],
  solvers: {
    coreIndex: ({ claddingIndex, numericalAperture }, context) =>
      solveCoreIndex(claddingIndex, numericalAperture, context),
    claddingIndex: ({ coreIndex, numericalAperture }, context) =>
      solveCladdingIndex(coreIndex, numericalAperture, context),
    numericalAperture: solveAperture,
  },
  deriveOutputs: values =>
    prependOutputs(
      deriveCriticalAngle(values),
      deriveAcceptance(values.numericalAperture, values.ambientIndex),
    ),
});

const QUANTITY = createQuantityChoice([
  { ...createQuantityOption('acceptanceDeg', 'acceptance angle'), model: acceptanceModel },
  { ...createQuantityOption('numericalAperture', 'numerical aperture'), model: apertureModel },
]);

export const fibre = defineFormula({
  id: 'fibre',
  name: 'Optical fibre',
  description: 'Acceptance angle',
  keywords: 'fiber optic numerical aperture NA core cladding critical cone endoscope pipe cable',
  choices: [QUANTITY],
  example: {
    question:
      'A fibre has a core of index 1.48 and cladding of 1.46. Within what angle does it accept light?',
    solveFor: 'acceptanceDeg',
    values: { coreIndex: 1.48, claddingIndex: 1.46 },
  },
  getModel: choices => getSelectedOption(QUANTITY, choices).model,
  createDiagram: createFibreDiagram,
});
