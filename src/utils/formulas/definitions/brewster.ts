import type { Solution, SolverContext, Step } from '../../../types/formula';
import { tanDeg } from '../../math/angles';
import { computeBrewsterAngle } from '../../optics/fresnel';
import { roundResult } from '../intermediateValues';
import { defineFormula } from '../defineFormula';
import { createBoundarySimulation } from '../diagrams/simulations';
import { createNoSolution } from '../solutions';
import { createSteps, formatTex, markResult } from '../steps';
import { createAngleVariable, FIRST_INDEX, SECOND_INDEX, validateAcuteAngle } from '../variables';

type VariableId = 'n1' | 'n2' | 'brewsterAngleDeg';

function createSolution(
  results: Record<VariableId, number>,
  steps: Step[],
  context: SolverContext,
): Solution {
  const diagram = createBoundarySimulation(
    results.n1,
    results.n2,
    roundResult(results.brewsterAngleDeg),
    context,
  );
  return { kind: 'solved', results, steps, diagram };
}

export const brewster = defineFormula<VariableId>({
  id: 'brewster',
  name: 'Brewster’s angle',
  shortName: 'Brewster',
  description: 'A fully polarised reflection',
  equation: formatTex`\tan θ_B = \frac{n_2}{n_1}`,
  note: 'Light goes from n₁ towards n₂',
  example: {
    question: 'At what angle is sunlight fully polarised when it reflects off a lake?',
    solveFor: 'brewsterAngleDeg',
    values: { n1: 1, n2: 1.333 },
  },
  getVariables: () => [
    FIRST_INDEX,
    SECOND_INDEX,
    createAngleVariable('brewsterAngleDeg', 'θ_B', 'Brewster’s angle', validateAcuteAngle),
  ],
  solvers: {
    n1({ n2, brewsterAngleDeg }, context) {
      const n1 = n2 / tanDeg(brewsterAngleDeg);
      const steps = createSteps(
        formatTex`n_1 = \frac{n_2}{\tan θ_B}`,
        formatTex`${n2} / \tan ${brewsterAngleDeg}°`,
        formatTex`n_1 = ${markResult(n1)}`,
      );
      return createSolution({ n1, n2, brewsterAngleDeg }, steps, context);
    },
    n2({ n1, brewsterAngleDeg }, context) {
      const n2 = n1 * tanDeg(brewsterAngleDeg);
      const steps = createSteps(
        formatTex`n_2 = n_1 · \tan θ_B`,
        formatTex`${n1} · \tan ${brewsterAngleDeg}°`,
        formatTex`n_2 = ${markResult(n2)}`,
      );
      return createSolution({ n1, n2, brewsterAngleDeg }, steps, context);
    },
    brewsterAngleDeg({ n1, n2 }, context) {
      if (n1 === n2) {
        return createNoSolution(
          'No Brewster’s angle',
          'Nothing is reflected between equal indices, so there is no reflection to polarise.',
        );
      }
      const brewsterAngleDeg = computeBrewsterAngle(n1, n2);
      const steps = createSteps(
        formatTex`θ_B = \tan^{-1}(\frac{n_2}{n_1})`,
        formatTex`\tan^{-1}(${n2} / ${n1})`,
        formatTex`θ_B = ${markResult(brewsterAngleDeg, '°')}`,
      );
      return createSolution({ n1, n2, brewsterAngleDeg }, steps, context);
    },
  },
});
