import { AIR_INDEX } from '../../../optics/snell';
import { LENGTH_UNIT } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createSlabDiagram } from '../../diagrams/slabDiagram';
import {
  createIndexVariable,
  createLength,
  createMagnitudeVariable,
  createNonNegativeVariable,
  INCIDENCE_ANGLE,
  REFRACTION_ANGLE,
} from '../../variables';
import { solveSlabIncidence } from './slabIncidence';
import {
  SHIFT_EXPRESSION,
  solveShift,
  solveSlabIndex,
  solveThickness,
  type SlabVariableId,
} from './slabSolvers';

const model = defineModel<SlabVariableId>({
  equation: `s = ${SHIFT_EXPRESSION}`,
  getVariables: choices => [
    { ...createIndexVariable('n1', 'n_1', 'surroundings'), defaultValue: AIR_INDEX },
    INCIDENCE_ANGLE,
    createIndexVariable('n2', 'n_2', 'block index'),
    createMagnitudeVariable(createLength('slabThickness', 't', 'thickness', choices), 'Thickness'),
    createNonNegativeVariable(
      createLength('lateralShift', 's', 'sideways shift', choices),
      'Shift',
    ),
  ],
  getOutputs: () => [REFRACTION_ANGLE],
  solvers: {
    theta1: solveSlabIncidence,
    n2: solveSlabIndex,
    slabThickness: solveThickness,
    lateralShift: solveShift,
  },
});

export const slab = defineFormula({
  id: 'slab',
  name: 'Block',
  description: 'Sideways shift in a slab',
  keywords: 'lateral displacement thickness rectangular glass plate window parallel emergent',
  choices: [LENGTH_UNIT],
  example: {
    question: 'A ray meets a 6 cm thick block of index 1.5 at 45°. How far is it shifted sideways?',
    solveFor: 'lateralShift',
    values: { n1: 1, n2: 1.5, theta1: 45, slabThickness: 6 },
  },
  getModel: () => model,
  createDiagram: createSlabDiagram,
});
