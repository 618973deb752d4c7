import { tanDeg } from '../../../math/angles';
import { computeBrewsterAngle } from '../../../optics/fresnel';
import { defineFormula, defineModel } from '../../defineFormula';
import { createBrewsterDiagram } from '../../diagrams/boundaryDiagrams';
import { createDirectSolution, createNoSolution } from '../../solutions';
import { formatTex } from '../../steps';
import {
  createAngleVariable,
  FIRST_INDEX,
  SECOND_INDEX,
  validateAcuteAngle,
} from '../../variables';

const model = defineModel<'n1' | 'n2' | 'brewsterAngleDeg'>({
  equation: formatTex`\tan θ_B = \frac{n_2}{n_1}`,
  note: 'Light goes from n₁ towards n₂',
  getVariables: () => [
    FIRST_INDEX,
    SECOND_INDEX,
    createAngleVariable('brewsterAngleDeg', 'θ_B', 'Brewster’s angle', validateAcuteAngle),
  ],
  solvers: {
    n1: ({ n2, brewsterAngleDeg }, context) =>
      createDirectSolution(n2 / tanDeg(brewsterAngleDeg), formatTex`\frac{n_2}{\tan θ_B}`, context),
    n2: ({ n1, brewsterAngleDeg }, context) =>
      createDirectSolution(n1 * tanDeg(brewsterAngleDeg), formatTex`n_1 · \tan θ_B`, context),
    brewsterAngleDeg({ n1, n2 }, context) {
      if (n1 === n2) {
        return createNoSolution(
          'No Brewster’s angle',
          'Nothing is reflected between equal indices, so there is no reflection to polarise.',
        );
      }
      return createDirectSolution(
        computeBrewsterAngle(n1, n2),
        formatTex`\tan^{-1}(\frac{n_2}{n_1})`,
        context,
      );
    },
  },
});

export const brewster = defineFormula({
  id: 'brewster',
  name: 'Brewster’s angle',
  shortName: 'Brewster',
  description: 'A fully polarised reflection',
  keywords: 'polarising polarizing polarized polarisation polarization glare sunglasses lake',
  example: {
    question: 'At what angle is sunlight fully polarised when it reflects off a lake?',
    solveFor: 'brewsterAngleDeg',
    values: { n1: 1, n2: 1.333 },
  },
  getModel: () => model,
  createDiagram: createBrewsterDiagram,
});
