import type { Solution, SolverContext, Step } from '../../../types/formula';
import { DEPTH_UNIT, getSelectedOption } from '../choices';
import { defineFormula } from '../defineFormula';
import { createDepthSimulation } from '../diagrams/simulations';
import { createSteps, formatTex, markResult } from '../steps';
import { createMagnitudeVariable, REFRACTIVE_INDEX } from '../variables';

type VariableId = 'refractiveIndex' | 'realDepth' | 'apparentDepth';

const EQUATION = formatTex`n = \frac{d_{real}}{d_{app}}`;

function createSolution(
  results: Record<VariableId, number>,
  steps: Step[],
  context: SolverContext,
): Solution {
  const diagram = createDepthSimulation(results.refractiveIndex, results.realDepth, context);
  return { kind: 'solved', results, steps, diagram };
}

export const apparentDepth = defineFormula<VariableId>({
  id: 'apparentDepth',
  name: 'Apparent depth',
  shortName: 'Depth',
  description: 'Seen from straight above',
  equation: EQUATION,
  choices: [DEPTH_UNIT],
  example: {
    question: 'A coin lies under 20 cm of water. How deep does it look from above?',
    solveFor: 'apparentDepth',
    values: { refractiveIndex: 1.333, realDepth: 20 },
  },
  getVariables(choices) {
    const unit = getSelectedOption(DEPTH_UNIT, choices).id;
    return [
      REFRACTIVE_INDEX,
      createMagnitudeVariable(
        { id: 'realDepth', symbol: 'd_{real}', name: 'real depth', unit },
        'Depth',
      ),
      createMagnitudeVariable(
        { id: 'apparentDepth', symbol: 'd_{app}', name: 'apparent depth', unit },
        'Depth',
      ),
    ];
  },
  solvers: {
    refractiveIndex({ realDepth, apparentDepth }, context) {
      const unit = getSelectedOption(DEPTH_UNIT, context.choices).id;
      const refractiveIndex = realDepth / apparentDepth;
      const steps = createSteps(
        EQUATION,
        formatTex`${realDepth} \text{${unit}} / ${apparentDepth} \text{${unit}}`,
        formatTex`n = ${markResult(refractiveIndex)}`,
      );
      return createSolution({ refractiveIndex, realDepth, apparentDepth }, steps, context);
    },
    realDepth({ refractiveIndex, apparentDepth }, context) {
      const unit = getSelectedOption(DEPTH_UNIT, context.choices).id;
      const realDepth = refractiveIndex * apparentDepth;
      const steps = createSteps(
        formatTex`d_{real} = n · d_{app}`,
        formatTex`${refractiveIndex} · ${apparentDepth} \text{${unit}}`,
        formatTex`d_{real} = ${markResult(realDepth, unit)}`,
      );
      return createSolution({ refractiveIndex, realDepth, apparentDepth }, steps, context);
    },
    apparentDepth({ refractiveIndex, realDepth }, context) {
      const unit = getSelectedOption(DEPTH_UNIT, context.choices).id;
      const apparentDepth = realDepth / refractiveIndex;
      const steps = createSteps(
        formatTex`d_{app} = \frac{d_{real}}{n}`,
        formatTex`${realDepth} \text{${unit}} / ${refractiveIndex}`,
        formatTex`d_{app} = ${markResult(apparentDepth, unit)}`,
      );
      return createSolution({ refractiveIndex, realDepth, apparentDepth }, steps, context);
    },
  },
});
