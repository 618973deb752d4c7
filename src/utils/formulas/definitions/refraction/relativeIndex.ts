import { createRangeRule, INDEX_RANGE } from '../../../forms/numberRules';
import { defineFormula, defineModel } from '../../defineFormula';
import { createRelativeIndexDiagram } from '../../diagrams/laneDiagrams';
import { createDirectSolution } from '../../solutions';
import { createStep, formatTex, markResult } from '../../steps';
import { FIRST_INDEX, SECOND_INDEX } from '../../variables';

const RELATIVE_INDEX_RANGE = { min: 1 / INDEX_RANGE.max, max: INDEX_RANGE.max };

const model = defineModel<'n1' | 'n2' | 'relativeIndex'>({
  equation: formatTex`n_21 = \frac{n_2}{n_1}`,
  note: 'n₂₁ is the index of medium 2 with respect to medium 1',
  getVariables: () => [
    FIRST_INDEX,
    SECOND_INDEX,
    {
      id: 'relativeIndex',
      symbol: 'n_21',
      name: 'relative index',
      unit: '',
      kind: 'magnitude',
      validate: createRangeRule('Relative index', RELATIVE_INDEX_RANGE),
    },
  ],
  getOutputs: () => [{ id: 'reverseIndex', symbol: 'n_12', name: 'the other way', unit: '' }],
  solvers: {
    n1: ({ n2, relativeIndex }, context) =>
      createDirectSolution(n2 / relativeIndex, formatTex`\frac{n_2}{n_21}`, context),
    n2: ({ n1, relativeIndex }, context) =>
      createDirectSolution(relativeIndex * n1, 'n_21 · n_1', context),
    relativeIndex: ({ n1, n2 }, context) =>
      createDirectSolution(n2 / n1, formatTex`\frac{n_2}{n_1}`, context),
  },
  deriveOutputs({ n1, n2 }) {
    const reverseIndex = n1 / n2;
    const step = createStep('Reverse', formatTex`n_12 = ${n1} / ${n2}`, markResult(reverseIndex));
    return { results: { reverseIndex }, steps: [step] };
  },
});

export const relativeIndex = defineFormula({
  id: 'relativeIndex',
  name: 'Relative index',
  shortName: 'Relative',
  description: 'One medium against another',
  keywords: 'refractive with respect to ratio absolute glass water',
  example: {
    question: 'What is the index of glass (1.5) with respect to water (1.333)?',
    solveFor: 'relativeIndex',
    values: { n1: 1.333, n2: 1.5 },
  },
  getModel: () => model,
  createDiagram: createRelativeIndexDiagram,
});
