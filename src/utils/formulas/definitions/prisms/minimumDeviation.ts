import type { Solver } from '../../../../types/formula';
import type { SolutionNotice } from '../../../../types/solution';
import { atan2Deg, cosDeg, sinDeg } from '../../../math/angles';
import { solveIndexFromMinimumDeviation } from '../../../optics/prism';
import { AIR_INDEX } from '../../../optics/snell';
import { defineFormula, defineModel } from '../../defineFormula';
import { createSymmetricPrismDiagram } from '../../diagrams/prismDiagrams';
import { removeAngleNoise } from '../../intermediateValues';
import { createRefractionDetails, formatExceededAngle } from '../../refractionDetails';
import {
  createDirectSolution,
  createInconsistentSolution,
  createIndeterminateSolution,
  createNoSolution,
  createTotalReflection,
} from '../../solutions';
import { createStep, formatTex, markResult, substituteValues } from '../../steps';
import { AMBIENT_INDEX, APEX_ANGLE, DEVIATION, REFRACTIVE_INDEX } from '../../variables';

type DeviationVariableId = 'refractiveIndex' | 'deviationDeg' | 'apexDeg' | 'ambientIndex';
type DeviationSolver<Unknown> = Solver<Exclude<DeviationVariableId, Unknown>>;

const SINE_RATIO = formatTex`\frac{\sin((A + δ_{min})/2)}{\sin(A/2)}`;
const APEX_TANGENT = formatTex`\frac{\sin(δ_{min}/2)}{n/n_0 − \cos(δ_{min}/2)}`;
const EXCESSIVE_DEVIATION_SOLUTION = createNoSolution(
  'No prism bends light this far',
  'The ray enters at half the sum of the apex angle and the deviation, so that sum must be above 0° and at most 180°.',
);

const solveRefractiveIndex: DeviationSolver<'refractiveIndex'> = (values, context) => {
  const relativeIndex = solveIndexFromMinimumDeviation(values.deviationDeg, values.apexDeg);
  return relativeIndex === null
    ? EXCESSIVE_DEVIATION_SOLUTION
    : createDirectSolution(values.ambientIndex * relativeIndex, `n_0 · ${SINE_RATIO}`, context);
};

const solveAmbientIndex: DeviationSolver<'ambientIndex'> = (values, context) => {
  const relativeIndex = solveIndexFromMinimumDeviation(values.deviationDeg, values.apexDeg);
  return relativeIndex === null
    ? EXCESSIVE_DEVIATION_SOLUTION
    : createDirectSolution(values.refractiveIndex / relativeIndex, `n / ${SINE_RATIO}`, context);
};

const solveApexAngle: DeviationSolver<'apexDeg'> = (values, context) => {
  const { refractiveIndex, ambientIndex, deviationDeg } = values;
  if (deviationDeg === 0 && refractiveIndex === ambientIndex) {
    return createIndeterminateSolution(
      'Any apex angle fits',
      'A prism with the index of its surroundings does not bend light.',
    );
  }
  const sign = Math.sign(deviationDeg);
  const denominator = refractiveIndex / ambientIndex - cosDeg(deviationDeg / 2);
  const apexDeg = 2 * atan2Deg(sign * sinDeg(deviationDeg / 2), sign * denominator);
  const entryDeg = removeAngleNoise((apexDeg + deviationDeg) / 2);
  if (sign * denominator <= 0 || entryDeg > 90) {
    return createInconsistentSolution();
  }
  return createDirectSolution(apexDeg, formatTex`2 · \tan^{-1}${APEX_TANGENT}`, context);
};

const solveDeviation: DeviationSolver<'deviationDeg'> = (values, context) => {
  const { refractiveIndex, ambientIndex, apexDeg } = values;
  const details = createRefractionDetails(refractiveIndex, ambientIndex, apexDeg / 2, context);
  const { refraction, sine, sineNotation } = details;
  const substitution = formatTex`${refractiveIndex} · \sin(${apexDeg}°/2) / ${ambientIndex}`;
  const steps = [
    createStep('Formula', 'δ_{min} = 2θ_{in} − A'),
    createStep('Face 1', formatTex`\sin θ_{in} = \frac{n · \sin(A/2)}{n_0}`),
    createStep('Substitute', substitution, sineNotation),
  ];
  if (refraction.kind === 'totalInternalReflection') {
    const maxApex = formatExceededAngle(2 * refraction.criticalAngleDeg, apexDeg);
    const message = `No ray leaves the second face unless the apex angle is below ${maxApex}.`;
    return createTotalReflection(message, steps);
  }
  const deviationDeg = removeAngleNoise(2 * refraction.refractionDeg - apexDeg);
  const expression = formatTex`δ_{min} = 2 · \sin^{-1}(${sine}) − ${apexDeg}°`;
  steps.push(createStep('Solve', expression, context.markUnknown(deviationDeg)));
  return { kind: 'solved', results: { deviationDeg }, steps };
};

const LOW_INDEX_NOTICE: SolutionNotice = {
  tone: 'info',
  title: 'Bent towards the apex',
  message: 'The prism has a lower index than its surroundings, so the deviation is negative.',
};

export function findDeviationNotice(deviationDeg: number): SolutionNotice | undefined {
  return deviationDeg < 0 ? LOW_INDEX_NOTICE : undefined;
}

const model = defineModel<DeviationVariableId>({
  equation: formatTex`n · \sin \frac{A}{2} = n_0 · \sin \frac{A + δ_{min}}{2}`,
  note: 'For a prism in air, n₀ is 1',
  getVariables: () => [
    APEX_ANGLE,
    AMBIENT_INDEX,
    { ...REFRACTIVE_INDEX, name: 'prism index' },
    { ...DEVIATION, symbol: 'δ_{min}' },
  ],
  getOutputs: () => [{ id: 'entryDeg', symbol: 'θ_{in}', name: 'entry angle', unit: '°' }],
  solvers: {
    apexDeg: solveApexAngle,
    ambientIndex: solveAmbientIndex,
    refractiveIndex: solveRefractiveIndex,
    deviationDeg: solveDeviation,
  },
  deriveOutputs({ apexDeg, deviationDeg }, context) {
    const entryDeg = (apexDeg + deviationDeg) / 2;
    const mean = substituteValues(formatTex`θ_{in} = \frac{A + δ_{min}}{2}`, context);
    return {
      results: { entryDeg },
      steps: [createStep('Entry', mean, markResult(entryDeg, '°'))],
      notice: findDeviationNotice(deviationDeg),
    };
  },
});

export const minimumDeviation = defineFormula({
  id: 'minimumDeviation',
  name: 'Minimum deviation',
  shortName: 'Deviation',
  description: 'For a prism',
  keywords: 'least spectrometer symmetric apex refracting angle equilateral refractive index',
  example: {
    question: 'What is the least deviation of a 60° glass prism of index 1.52?',
    solveFor: 'deviationDeg',
    values: { refractiveIndex: 1.52, apexDeg: 60, ambientIndex: AIR_INDEX },
  },
  getModel: () => model,
  createDiagram: createSymmetricPrismDiagram,
});
