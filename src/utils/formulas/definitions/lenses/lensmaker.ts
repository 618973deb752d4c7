import type { FormulaModel, KnownValues } from '../../../../types/formula';
import type { DerivedOutputs } from '../../../../types/solution';
import { createChoice, getSelectedOption, LENGTH_UNIT } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createLensmakerDiagram } from '../../diagrams/lensDiagrams';
import { SIGN_CONVENTION } from '../../signConvention';
import { createDirectSolution } from '../../solutions';
import { formatTex } from '../../steps';
import { AMBIENT_INDEX, REFRACTIVE_INDEX } from '../../variables';
import {
  computeIndexFactor,
  INDEX_FACTOR,
  MATCHED_INDEX_SOLUTION,
  solveFocalLength,
  solveLensIndex,
  solveRadius,
  type LensFaces,
} from './lensmakerSolvers';
import { createFocalLength, createRadius, LENS_TYPE } from './lensQuantities';
import { describeLensType, formatReciprocals } from './lensSolutions';

type VariableId = 'refractiveIndex' | 'ambientIndex' | 'radius1' | 'focalLength';

const INDICES = [{ ...REFRACTIVE_INDEX, name: 'lens index' }, AMBIENT_INDEX];
const TWO_CURVATURES = `(${formatReciprocals('R_1', '−', 'R_2')})`;

function deriveLensType({ focalLength }: KnownValues<'focalLength'>): DerivedOutputs {
  return { results: {}, steps: [], textResults: describeLensType(focalLength) };
}

function readTwoFaces(values: KnownValues<'radius1' | 'radius2'>): LensFaces {
  return { ...values, notation: TWO_CURVATURES };
}

const twoRadiiModel = defineModel<VariableId | 'radius2'>({
  equation: formatTex`\frac{1}{f} = ${INDEX_FACTOR} · ${TWO_CURVATURES}`,
  note: 'In both conventions, give a biconvex lens a positive R₁ and a negative R₂, even if your book does not',
  getVariables: choices => [
    ...INDICES,
    createRadius('radius1', 'R_1', 'first radius', choices),
    createRadius('radius2', 'R_2', 'second radius', choices),
    createFocalLength(choices),
  ],
  getOutputs: () => [LENS_TYPE],
  solvers: {
    refractiveIndex: (values, context) =>
      solveLensIndex(values.ambientIndex, values, readTwoFaces(values), context),
    ambientIndex: (values, context) =>
      solveLensIndex(values.refractiveIndex, values, readTwoFaces(values), context),
    radius1: (values, context) => solveRadius(1, values.radius2, values, context),
    radius2: (values, context) => solveRadius(2, values.radius1, values, context),
    focalLength: (values, context) => solveFocalLength(values, readTwoFaces(values), context),
  },
  deriveOutputs: deriveLensType,
});

/** Creates the model of a lens whose second face has `curvatureRatio` times the first's curvature. */
function createOneRadiusModel(curvatureRatio: -1 | 0): FormulaModel {
  const curvedFaceCount = 1 - curvatureRatio;
  const notation = formatTex`\frac{${curvedFaceCount}}{R}`;

  function readFaces({ radius1 }: KnownValues<'radius1'>): LensFaces {
    return { radius1, radius2: radius1 / curvatureRatio, notation };
  }

  return defineModel<VariableId>({
    equation: formatTex`\frac{1}{f} = ${INDEX_FACTOR} · ${notation}`,
    note: 'In both conventions, R is positive for a convex lens and negative for a concave one',
    getVariables: choices => [
      ...INDICES,
      createRadius('radius1', 'R', 'radius', choices),
      createFocalLength(choices),
    ],
    getOutputs: () => [LENS_TYPE],
    solvers: {
      refractiveIndex: (values, context) =>
        solveLensIndex(values.ambientIndex, values, readFaces(values), context),
      ambientIndex: (values, context) =>
        solveLensIndex(values.refractiveIndex, values, readFaces(values), context),
      radius1(values, context) {
        const factor = computeIndexFactor(values);
        return factor === 0
          ? MATCHED_INDEX_SOLUTION
          : createDirectSolution(
              curvedFaceCount * factor * values.focalLength,
              formatTex`${curvedFaceCount} · ${INDEX_FACTOR} · f`,
              context,
            );
      },
      focalLength: (values, context) => solveFocalLength(values, readFaces(values), context),
    },
    deriveOutputs: deriveLensType,
  });
}

const SHAPE = createChoice('lensShape', 'Shape of the lens', [
  { id: 'twoRadii', label: 'Any two radii', summary: 'Two radii', model: twoRadiiModel },
  {
    id: 'symmetric',
    label: 'Equal radii (equiconvex or equiconcave)',
    summary: 'Equal radii',
    model: createOneRadiusModel(-1),
  },
  {
    id: 'oneFlatFace',
    label: 'One flat face (plano-convex or plano-concave)',
    summary: 'One flat face',
    model: createOneRadiusModel(0),
  },
]);

export const lensmaker = defineFormula({
  id: 'lensmaker',
  name: 'Lensmaker',
  description: 'Focal length from the shape',
  keywords:
    'lens maker’s lensmaker’s equation formula radius radii curvature biconvex biconcave plano meniscus immersed water liquid',
  choices: [SIGN_CONVENTION, SHAPE, LENGTH_UNIT],
  example: {
    question:
      'A biconvex lens of index 1.5 has radii of 10 cm and 15 cm. What is its focal length?',
    solveFor: 'focalLength',
    values: { refractiveIndex: 1.5, radius1: 10, radius2: -15 },
  },
  getModel: choices => getSelectedOption(SHAPE, choices).model,
  createDiagram: context =>
    createLensmakerDiagram(context, getSelectedOption(SHAPE, context.choices).id === 'symmetric'),
});
