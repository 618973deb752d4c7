import { AIR_INDEX } from '../../../optics/snell';
import { getLengthUnit, LENGTH_UNIT } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createSlabDiagram } from '../../diagrams/slabDiagram';
import { formatTex } from '../../steps';
import {
  createIndexVariable,
  createMagnitudeVariable,
  createNonNegativeVariable,
  INCIDENCE_ANGLE,
  REFRACTION_ANGLE,
} from '../../variables';
import { solveSlabIncidence } from './slabIncidence';
import { solveShift, solveSlabIndex, solveThickness, type SlabVariableId } from './slabSolvers';

const model = defineModel<SlabVariableId>({
  equation: formatTex`s = t · \frac{\sin |θ_1 − θ_2|}{\cos θ_2}`,
  getVariables(choices) {
    const unit = getLengthUnit(choices);
    return [
      { ...createIndexVariable('n1', 'n_1', 'surroundings'), defaultValue: AIR_INDEX },
      INCIDENCE_ANGLE,
      createIndexVariable('n2', 'n_2', 'block index'),
      createMagnitudeVariable(
        { id: 'slabThickness', symbol: 't', name: 'thickness', unit },
        'Thickness',
      ),
      createNonNegativeVariable(
        { id: 'lateralShift', symbol: 's', name: 'lateral shift', unit },
        'Shift',
      ),
    ];
  },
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
