import type { Choices } from '../../../../types/calculator';
import type { Variable } from '../../../../types/formula';
import { AIR_INDEX } from '../../../optics/snell';
import {
  createQuantityChoice,
  createQuantityOption,
  getLengthUnit,
  getSelectedOption,
  LENGTH_UNIT,
} from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createApparentDepthDiagram } from '../../diagrams/depthDiagrams';
import { createDirectSolution, createPositiveSolution } from '../../solutions';
import { createStep, formatTex, markResult, substituteValues } from '../../steps';
import { createIndexVariable, REFRACTIVE_INDEX } from '../../variables';
import { createApparentDepth, createDepth, createShift, deriveShift } from './depthQuantities';

type SharedId = 'refractiveIndex' | 'observerIndex' | 'realDepth';

const NOTE = 'A positive shift is towards the observer';

function createSharedVariables(choices: Choices): Variable<SharedId>[] {
  return [
    { ...REFRACTIVE_INDEX, name: 'at the object' },
    { ...createIndexVariable('observerIndex', 'n_0', 'at the eye'), defaultValue: AIR_INDEX },
    createDepth('realDepth', 'd_{real}', 'real depth', choices),
  ];
}

const depthModel = defineModel<SharedId | 'apparentDepth'>({
  equation: formatTex`\frac{d_{real}}{d_{app}} = \frac{n}{n_0}`,
  note: NOTE,
  getVariables: choices => [...createSharedVariables(choices), createApparentDepth(choices)],
  getOutputs: choices => [createShift(choices)],
  solvers: {
    refractiveIndex: ({ observerIndex, realDepth, apparentDepth }, context) =>
      createDirectSolution(
        (observerIndex * realDepth) / apparentDepth,
        formatTex`\frac{n_0 · d_{real}}{d_{app}}`,
        context,
      ),
    observerIndex: ({ refractiveIndex, realDepth, apparentDepth }, context) =>
      createDirectSolution(
        (refractiveIndex * apparentDepth) / realDepth,
        formatTex`\frac{n · d_{app}}{d_{real}}`,
        context,
      ),
    realDepth: ({ refractiveIndex, observerIndex, apparentDepth }, context) =>
      createDirectSolution(
        apparentDepth * (refractiveIndex / observerIndex),
        formatTex`\frac{n · d_{app}}{n_0}`,
        context,
      ),
    apparentDepth: ({ refractiveIndex, observerIndex, realDepth }, context) =>
      createDirectSolution(
        realDepth * (observerIndex / refractiveIndex),
        formatTex`\frac{n_0 · d_{real}}{n}`,
        context,
      ),
  },
  deriveOutputs: ({ realDepth, apparentDepth }, context) =>
    deriveShift([realDepth], apparentDepth, context),
});

const shiftModel = defineModel<SharedId | 'shift'>({
  equation: formatTex`s = d_{real} · (1 − \frac{n_0}{n})`,
  note: NOTE,
  getVariables: choices => [...createSharedVariables(choices), createShift(choices)],
  getOutputs: choices => [createApparentDepth(choices)],
  solvers: {
    refractiveIndex({ observerIndex, realDepth, shift }, context) {
      return createPositiveSolution(
        (observerIndex * realDepth) / (realDepth - shift),
        formatTex`\frac{n_0 · d_{real}}{d_{real} − s}`,
        context,
      );
    },
    realDepth: ({ refractiveIndex, observerIndex, shift }, context) =>
      createPositiveSolution(
        shift / (1 - observerIndex / refractiveIndex),
        formatTex`\frac{s}{1 − n_0/n}`,
        context,
      ),
    shift: ({ refractiveIndex, observerIndex, realDepth }, context) =>
      createDirectSolution(
        realDepth * (1 - observerIndex / refractiveIndex),
        formatTex`d_{real} · (1 − \frac{n_0}{n})`,
        context,
      ),
  },
  deriveOutputs({ realDepth, shift }, context) {
    const apparentDepth = realDepth - shift;
    const result = markResult(apparentDepth, getLengthUnit(context.choices));
    const step = createStep('Depth', substituteValues('d_{app} = d_{real} − s', context), result);
    return { results: { apparentDepth }, steps: [step] };
  },
});

const QUANTITY = createQuantityChoice([
  { ...createQuantityOption('apparentDepth', 'apparent depth'), model: depthModel },
  { ...createQuantityOption('shift', 'shift'), model: shiftModel },
]);

export const apparentDepth = defineFormula({
  id: 'apparentDepth',
  name: 'Apparent depth',
  shortName: 'Depth',
  description: 'Seen along the normal',
  keywords: 'fish bird coin pool pond tank shallow real height shift raised microscope diver',
  choices: [QUANTITY, LENGTH_UNIT],
  example: {
    question: 'A coin lies under 20 cm of water. How deep does it look from above?',
    solveFor: 'apparentDepth',
    values: { refractiveIndex: 1.333, realDepth: 20 },
  },
  getModel: choices => getSelectedOption(QUANTITY, choices).model,
  createDiagram: createApparentDepthDiagram,
});
