import type { CalculatorInputs } from '../../../types/calculator';
import type { Medium } from '../../../types/material';
import type { ProblemTemplates, RayProblem, RaySetup } from '../../../types/practice';
import { solveFormula } from '../../formulas/solveFormula';
import { computeCriticalAngle, refractRay } from '../../optics/snell';
import { AIR } from '../../simulations/definition/defaultMedia';
import { formatAngle } from '../../text/formatting';
import { createRayDiagram } from '../drawing/rayDiagram';
import { RAY_TOLERANCE_DEG } from '../drawing/gradeRay';
import { mirrorRay } from '../drawing/rayAngles';
import { hasDoubleRoundingError } from '../numeric/precision';
import { describeWithIndex, GEM_IDS, LIQUID_IDS, MATERIAL_IDS, SOLID_IDS } from '../problemMedia';

/** A smaller bend cannot be told from a straight ray by eye. */
const MIN_BEND_DEG = 3 * RAY_TOLERANCE_DEG;
/** Nearer to the surface, the reflected ray takes a large part of the light. */
const MAX_REFRACTION_DEG = 72;

type RayOutcome = Pick<RayProblem, 'expectedRayDeg' | 'answerText' | 'explanation'>;

/** Returns null for an outcome that a sketch cannot show clearly. */
function computeOutcome({ topMedium, bottomMedium, incidenceDeg }: RaySetup): RayOutcome | null {
  const refraction = refractRay(
    topMedium.refractiveIndex,
    bottomMedium.refractiveIndex,
    incidenceDeg,
  );
  if (refraction.kind === 'totalInternalReflection') {
    return {
      expectedRayDeg: mirrorRay(incidenceDeg),
      answerText: `Reflected at ${incidenceDeg}°`,
      explanation: `The ray is beyond the critical angle, so it is totally reflected at ${incidenceDeg}° to the normal.`,
    };
  }
  const { refractionDeg } = refraction;
  const isClear =
    Math.abs(refractionDeg - incidenceDeg) >= MIN_BEND_DEG && refractionDeg <= MAX_REFRACTION_DEG;
  if (!isClear || hasDoubleRoundingError(refractionDeg, { unit: '°' })) {
    return null;
  }
  const change =
    refractionDeg < incidenceDeg ? 'slows down and bends towards' : 'speeds up and bends away from';
  return {
    expectedRayDeg: refractionDeg,
    answerText: `Refracted at ${formatAngle(refractionDeg, 1)}`,
    explanation: `The light ${change} the normal, to ${formatAngle(refractionDeg, 1)}.`,
  };
}

export function createRayProblem(
  topMedium: Medium,
  bottomMedium: Medium,
  incidenceDeg: number,
): RayProblem | null {
  const setup = { topMedium, bottomMedium, incidenceDeg };
  const values = {
    n1: topMedium.refractiveIndex,
    theta1: incidenceDeg,
    n2: bottomMedium.refractiveIndex,
  };
  const inputs: CalculatorInputs = { formulaId: 'snell', solveFor: 'theta2', values, choices: {} };
  const outcome = computeOutcome(setup);
  const solution = solveFormula(inputs);
  if (outcome === null || solution === null) {
    return null;
  }
  return {
    kind: 'ray',
    ...setup,
    ...outcome,
    question: `A ray in ${describeWithIndex(topMedium)} meets ${describeWithIndex(bottomMedium)} at ${incidenceDeg}° to the normal. Where does most of the light go?`,
    instruction: `Drag the end of the ray, to within ${RAY_TOLERANCE_DEG}°.`,
    hint: 'The angle to the normal is smaller on the side with the higher index. If Snell’s law has no solution, all the light is reflected.',
    inputs,
    steps: solution.steps,
    solutionDiagram: createRayDiagram(setup, outcome.expectedRayDeg),
  };
}

export const RAY_TEMPLATES: ProblemTemplates = {
  fromAir: ({ pickMedium, pickNumber }) =>
    createRayProblem(AIR, pickMedium(MATERIAL_IDS), pickNumber(30, 70, 5)),
  intoAir: ({ pickMedium, pickNumber }) =>
    createRayProblem(pickMedium([...LIQUID_IDS, ...SOLID_IDS]), AIR, pickNumber(20, 35, 5)),
  intoHigherIndex: ({ pickMedium, pickNumber }) =>
    createRayProblem(pickMedium(LIQUID_IDS), pickMedium(GEM_IDS), pickNumber(40, 70, 5)),
  intoLowerIndex: ({ pickMedium, pickNumber }) =>
    createRayProblem(pickMedium(SOLID_IDS), pickMedium(LIQUID_IDS), pickNumber(35, 50, 5)),
  totalReflection({ pickMedium, pickNumber }) {
    const medium = pickMedium(MATERIAL_IDS);
    const criticalAngleDeg = computeCriticalAngle(medium.refractiveIndex, AIR.refractiveIndex);
    return criticalAngleDeg === null
      ? null
      : createRayProblem(medium, AIR, Math.ceil(criticalAngleDeg) + pickNumber(4, 20));
  },
};
