import type { SolutionNotice, Step } from '../../../types/formula';
import { asinDeg } from '../../math/angles';
import { createRangeRule } from '../../forms/numberRules';
import { computeMinimumDeviation, solveIndexFromMinimumDeviation } from '../../optics/prism';
import { AIR_INDEX, computeRefractionSine } from '../../optics/snell';
import { removeAngleNoise, roundIntermediateValue, roundResult } from '../intermediateValues';
import { defineFormula } from '../defineFormula';
import { createPrismDiagram } from '../diagrams/prismDiagram';
import { createRefractionDetails, formatExceededAngle } from '../refractionDetails';
import { createNoSolution, createTotalReflection } from '../solutions';
import { createSteps, formatTex, markResult } from '../steps';
import { APEX_ANGLE, createAngleVariable, createIndexVariable } from '../variables';

type VariableId = 'refractiveIndex' | 'deviationDeg' | 'apexDeg' | 'ambientIndex';

const ENTRY_FORMULA = formatTex`\sin θ_1 = \frac{n · \sin(A/2)}{n_0}`;

const LOW_INDEX_NOTICE: SolutionNotice = {
  tone: 'info',
  title: 'Bent towards the apex',
  message: 'The prism has a lower index than its surroundings, so the deviation is negative.',
};

export const minimumDeviation = defineFormula<VariableId>({
  id: 'minimumDeviation',
  name: 'Minimum deviation',
  shortName: 'Deviation',
  description: 'For a prism',
  equation: formatTex`n · \sin \frac{A}{2} = n_0 · \sin \frac{A + δ_{min}}{2}`,
  note: 'For a prism in air, n₀ is 1',
  example: {
    question: 'What is the least deviation of a 60° glass prism of index 1.52?',
    solveFor: 'deviationDeg',
    values: { refractiveIndex: 1.52, apexDeg: 60, ambientIndex: AIR_INDEX },
  },
  getVariables: () => [
    APEX_ANGLE,
    { ...createIndexVariable('ambientIndex', 'n_0', 'surroundings'), defaultValue: AIR_INDEX },
    createIndexVariable('refractiveIndex', 'n', 'prism index'),
    createAngleVariable(
      'deviationDeg',
      'δ_{min}',
      'deviation',
      createRangeRule('Deviation', { min: 0, max: 180 }, '°'),
    ),
  ],
  solvers: {
    refractiveIndex({ deviationDeg, apexDeg, ambientIndex }, context) {
      const refractiveIndex = solveIndexFromMinimumDeviation(deviationDeg, apexDeg, ambientIndex);
      if (refractiveIndex === null) {
        return createNoSolution(
          'No prism bends light this far',
          'The apex angle and the deviation add up to more than 180°, so the ray would have to enter at more than 90°.',
        );
      }
      const entryDeg = (apexDeg + deviationDeg) / 2;
      const steps: Step[] = [
        {
          label: 'Entry',
          notation: formatTex`θ_1 = \frac{${apexDeg}° + ${deviationDeg}°}{2} = ${entryDeg}°`,
        },
        ...createSteps(
          formatTex`n = \frac{n_0 · \sin θ_1}{\sin(A/2)}`,
          formatTex`${ambientIndex} · \sin ${entryDeg}° / \sin ${apexDeg / 2}°`,
          formatTex`n = ${markResult(refractiveIndex)}`,
        ),
      ];
      const diagram = createPrismDiagram(
        { refractiveIndex, ambientIndex, apexDeg, entryDeg: roundResult(entryDeg) },
        context,
      );
      return { kind: 'solved', results: { refractiveIndex }, steps, diagram };
    },
    deviationDeg({ refractiveIndex, apexDeg, ambientIndex }, context) {
      const minimum = computeMinimumDeviation(refractiveIndex, apexDeg, ambientIndex);
      if (minimum.kind === 'totalInternalReflection') {
        const { substitution } = createRefractionDetails(
          refractiveIndex,
          ambientIndex,
          apexDeg / 2,
        );
        const maxApex = formatExceededAngle(minimum.maxApexDeg, apexDeg);
        return createTotalReflection(
          `No ray leaves the second face unless the apex angle is below ${maxApex}.`,
          [
            { label: 'Formula', notation: ENTRY_FORMULA },
            { label: 'Substitute', notation: substitution },
          ],
        );
      }
      const { entryDeg } = minimum;
      const deviationDeg = removeAngleNoise(minimum.deviationDeg);
      const sine = roundIntermediateValue(
        computeRefractionSine(refractiveIndex, ambientIndex, apexDeg / 2),
        deviationDeg,
        roundedSine => removeAngleNoise(2 * asinDeg(roundedSine) - apexDeg),
      );
      return {
        kind: 'solved',
        results: { deviationDeg },
        steps: [
          { label: 'Formula', notation: formatTex`δ_{min} = 2θ_1 − A` },
          { label: 'Entry', notation: ENTRY_FORMULA },
          {
            label: 'Substitute',
            notation: formatTex`${refractiveIndex} · \sin ${apexDeg / 2}° / ${ambientIndex} = ${sine}`,
          },
          {
            label: 'Solve',
            notation: formatTex`δ_{min} = 2 · \sin^{-1}(${sine}) − ${apexDeg}° = ${markResult(deviationDeg, '°')}`,
          },
        ],
        notice: deviationDeg < 0 ? LOW_INDEX_NOTICE : undefined,
        diagram: createPrismDiagram(
          { refractiveIndex, ambientIndex, apexDeg, entryDeg: roundResult(entryDeg) },
          context,
        ),
      };
    },
  },
});
