import type { AngleReference, Choices, SnellVariableId } from '../../../../types/calculator';
import { createChoice, getSelectedOption, type ModelOption } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createSnellDiagram } from '../../diagrams/boundaryDiagrams';
import { formatTex } from '../../steps';
import {
  createAngleVariable,
  FIRST_INDEX,
  INCIDENCE_ANGLE,
  REFRACTION_ANGLE,
  SECOND_INDEX,
  validateAngle,
} from '../../variables';
import { solveFirstIndex, solveIncidence, solveRefraction, solveSecondIndex } from './snellSolvers';
import { convertSurfaceAngles, SIDES } from './surfaceAngles';

const EQUATION = formatTex`n_1 · \sin θ_1 = n_2 · \sin θ_2`;

function validateSurfaceIncidence(angleDeg: number): string | null {
  return angleDeg === 0 ? 'Angle from the surface must be above 0°' : validateAngle(angleDeg);
}

const normalModel = defineModel<SnellVariableId>({
  equation: EQUATION,
  getVariables: () => [FIRST_INDEX, INCIDENCE_ANGLE, SECOND_INDEX, REFRACTION_ANGLE],
  solvers: {
    n1: solveFirstIndex,
    theta1: solveIncidence,
    n2: solveSecondIndex,
    theta2: solveRefraction,
  },
});

const surfaceModel = defineModel<SnellVariableId>({
  equation: EQUATION,
  getVariables: () => [
    FIRST_INDEX,
    createAngleVariable('theta1', 'α_1', 'from surface', validateSurfaceIncidence),
    SECOND_INDEX,
    createAngleVariable('theta2', 'α_2', 'from surface', validateAngle),
  ],
  getOutputs: () =>
    SIDES.map(side => ({
      id: `theta${side}FromNormal`,
      symbol: `θ_${side}`,
      name: 'from normal',
      unit: '°',
    })),
  solvers: {
    n1: convertSurfaceAngles(solveFirstIndex),
    theta1: convertSurfaceAngles(solveIncidence),
    n2: convertSurfaceAngles(solveSecondIndex),
    theta2: convertSurfaceAngles(solveRefraction),
  },
});

const ANGLE_REFERENCE = createChoice<ModelOption & { id: AngleReference }>(
  'angleReference',
  'Measure angles',
  [
    {
      id: 'normal',
      label: 'From the normal',
      summary: 'Angles from the normal',
      model: normalModel,
    },
    {
      id: 'surface',
      label: 'From the surface',
      summary: 'Angles from the surface',
      model: surfaceModel,
    },
  ],
);

export function getAngleReference(choices: Choices): AngleReference {
  return getSelectedOption(ANGLE_REFERENCE, choices).id;
}

export const snell = defineFormula({
  id: 'snell',
  name: 'Snell’s law',
  description: 'An angle or an index',
  keywords: 'incidence refracted refractive bend normal sine boundary glass water air',
  choices: [ANGLE_REFERENCE],
  example: {
    question: 'Light leaves glass of index 1.5 at 30°. At what angle does it enter the air?',
    solveFor: 'theta2',
    values: { n1: 1.5, theta1: 30, n2: 1 },
  },
  getModel: choices => getSelectedOption(ANGLE_REFERENCE, choices).model,
  createDiagram: createSnellDiagram,
});
