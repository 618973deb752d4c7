import { sinDeg } from '../../../math/angles';
import { computeCriticalAngle } from '../../../optics/snell';
import { defineFormula, defineModel } from '../../defineFormula';
import { createCriticalAngleDiagram } from '../../diagrams/boundaryDiagrams';
import { createDirectSolution, createNoSolution } from '../../solutions';
import { createStep, formatTex, markResult } from '../../steps';
import { CRITICAL_ANGLE, FIRST_INDEX, SECOND_INDEX } from '../../variables';

const model = defineModel<'n1' | 'n2' | 'criticalAngleDeg'>({
  equation: formatTex`\sin θ_c = \frac{n_2}{n_1}`,
  note: 'Light goes from n₁ towards n₂',
  getVariables: () => [FIRST_INDEX, SECOND_INDEX, CRITICAL_ANGLE],
  getOutputs: () => [{ id: 'fromSurfaceDeg', symbol: 'α_c', name: 'from surface', unit: '°' }],
  solvers: {
    n1: ({ n2, criticalAngleDeg }, context) =>
      createDirectSolution(n2 / sinDeg(criticalAngleDeg), formatTex`\frac{n_2}{\sin θ_c}`, context),
    n2: ({ n1, criticalAngleDeg }, context) =>
      createDirectSolution(n1 * sinDeg(criticalAngleDeg), formatTex`n_1 · \sin θ_c`, context),
    criticalAngleDeg({ n1, n2 }, context) {
      const criticalAngleDeg = computeCriticalAngle(n1, n2);
      if (criticalAngleDeg === null) {
        return createNoSolution(
          'No critical angle',
          'Light is totally reflected only on its way into a lower index, so n₁ must be above n₂.',
        );
      }
      return createDirectSolution(criticalAngleDeg, formatTex`\sin^{-1}(\frac{n_2}{n_1})`, context);
    },
  },
  deriveOutputs({ criticalAngleDeg }) {
    const fromSurfaceDeg = 90 - criticalAngleDeg;
    const conversion = formatTex`α_c = 90° − ${criticalAngleDeg}°`;
    return {
      results: { fromSurfaceDeg },
      steps: [createStep('Convert', conversion, markResult(fromSurfaceDeg, '°'))],
    };
  },
});

export const criticalAngle = defineFormula({
  id: 'criticalAngle',
  name: 'Critical angle',
  description: 'Onset of total reflection',
  keywords: 'internal TIR diamond sparkle denser rarer grazing diver',
  example: {
    question: 'Beyond what angle is light in water totally reflected at the surface?',
    solveFor: 'criticalAngleDeg',
    values: { n1: 1.333, n2: 1 },
  },
  getModel: () => model,
  createDiagram: createCriticalAngleDiagram,
});
