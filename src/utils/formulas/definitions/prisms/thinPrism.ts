import type { SolutionNotice } from '../../../../types/solution';
import { defineFormula, defineModel } from '../../defineFormula';
import { createSymmetricPrismDiagram } from '../../diagrams/prismDiagrams';
import { createDirectSolution, createPositiveSolution } from '../../solutions';
import { formatTex } from '../../steps';
import { AMBIENT_INDEX, APEX_ANGLE, DEVIATION, REFRACTIVE_INDEX } from '../../variables';
import { findDeviationNotice } from './minimumDeviation';

/** Up to this apex angle, the approximation is within 1% for an index of up to 1.6. */
const MAX_THIN_APEX_DEG = 13;

const WIDE_PRISM_NOTICE: SolutionNotice = {
  tone: 'warning',
  title: 'This prism is not thin',
  message:
    'The formula is an approximation for small angles. Minimum deviation and Prism are exact.',
};

const model = defineModel<'refractiveIndex' | 'ambientIndex' | 'apexDeg' | 'deviationDeg'>({
  equation: formatTex`δ = (\frac{n}{n_0} − 1) · A`,
  note: 'For a ray near the normal. In air, n₀ is 1',
  getVariables: () => [
    APEX_ANGLE,
    AMBIENT_INDEX,
    { ...REFRACTIVE_INDEX, name: 'prism index' },
    DEVIATION,
  ],
  solvers: {
    apexDeg: ({ refractiveIndex, ambientIndex, deviationDeg }, context) =>
      createPositiveSolution(
        deviationDeg / (refractiveIndex / ambientIndex - 1),
        formatTex`\frac{δ}{n/n_0 − 1}`,
        context,
      ),
    ambientIndex: ({ refractiveIndex, apexDeg, deviationDeg }, context) =>
      createPositiveSolution(
        (refractiveIndex * apexDeg) / (apexDeg + deviationDeg),
        formatTex`n · \frac{A}{A + δ}`,
        context,
      ),
    refractiveIndex: ({ ambientIndex, apexDeg, deviationDeg }, context) =>
      createPositiveSolution(
        ambientIndex * (1 + deviationDeg / apexDeg),
        formatTex`n_0 · (1 + \frac{δ}{A})`,
        context,
      ),
    deviationDeg: ({ refractiveIndex, ambientIndex, apexDeg }, context) =>
      createDirectSolution(
        (refractiveIndex / ambientIndex - 1) * apexDeg,
        formatTex`(\frac{n}{n_0} − 1) · A`,
        context,
      ),
  },
  deriveOutputs: ({ apexDeg, deviationDeg }) => ({
    results: {},
    steps: [],
    notice: apexDeg > MAX_THIN_APEX_DEG ? WIDE_PRISM_NOTICE : findDeviationNotice(deviationDeg),
  }),
});

export const thinPrism = defineFormula({
  id: 'thinPrism',
  name: 'Thin prism',
  description: 'Deviation at small angles',
  keywords: 'wedge narrow small-angled approximation biprism',
  example: {
    question: 'How far does a 6° prism of index 1.5 turn a ray?',
    solveFor: 'deviationDeg',
    values: { refractiveIndex: 1.5, apexDeg: 6 },
  },
  getModel: () => model,
  createDiagram: createSymmetricPrismDiagram,
});
