// Snell's law for each of its four unknowns, with angles measured from the normal.
import type { SnellVariableId } from '../../../../types/calculator';
import type { Solver, SolverContext } from '../../../../types/formula';
import type { Solution, SolutionNotice } from '../../../../types/solution';
import { solveIndex } from '../../../optics/snell';
import { createRefractionDetails, explainMissingAngle } from '../../refractionDetails';
import {
  createDirectSolution,
  createIndeterminateSolution,
  createNoSolution,
} from '../../solutions';
import { createStep, createSteps, formatTex, markResult } from '../../steps';

type SnellSolver<Unknown extends SnellVariableId> = Solver<Exclude<SnellVariableId, Unknown>>;

/** The subscript of the medium's index and angle. */
type Side = 1 | 2;

const CRITICAL_NOTICE: SolutionNotice = {
  tone: 'info',
  title: 'θ₁ is the critical angle',
  message:
    'The refracted ray runs along the boundary. At any larger angle, all the light is reflected.',
};

function solveAngle(
  side: Side,
  ownIndex: number,
  otherIndex: number,
  otherDeg: number,
  context: SolverContext,
): Solution {
  const otherSide = 3 - side;
  const details = createRefractionDetails(otherIndex, ownIndex, otherDeg, context);
  const { refraction, sine, substitution } = details;
  const formula = formatTex`\sin θ_${side} = \frac{n_${otherSide} · \sin θ_${otherSide}}{n_${side}}`;
  if (refraction.kind === 'refracted') {
    const angleDeg = refraction.refractionDeg;
    const inversion = formatTex`θ_${side} = \sin^{-1}(${sine}) = ${context.markUnknown(angleDeg)}`;
    return {
      kind: 'solved',
      results: { [`theta${side}`]: angleDeg },
      steps: createSteps(formula, substitution, inversion),
    };
  }

  const { criticalAngleDeg } = refraction;
  const criticalAngle = formatTex`\sin^{-1}(${ownIndex} / ${otherIndex})`;
  return explainMissingAngle(side, otherDeg, criticalAngleDeg, [
    createStep('Formula', formula),
    createStep('Substitute', substitution),
    createStep('Critical', 'θ_c', criticalAngle, markResult(criticalAngleDeg, '°')),
  ]);
}

function solveSideIndex(
  side: Side,
  ownDeg: number,
  otherIndex: number,
  otherDeg: number,
  context: SolverContext,
): Solution {
  const otherSide = 3 - side;
  const solution = solveIndex(otherIndex, otherDeg, ownDeg);
  switch (solution.kind) {
    case 'anyIndex':
      return createIndeterminateSolution(
        'Any index fits',
        'A ray along the normal passes straight through, whatever the two indices are.',
      );
    case 'zeroAngle':
      return createNoSolution(
        'Angle must be above 0° to solve for an index',
        'A ray along the normal on one side of the boundary is along the normal on the other side too.',
      );
    case 'solved':
      return createDirectSolution(
        solution.refractiveIndex,
        formatTex`\frac{n_${otherSide} · \sin θ_${otherSide}}{\sin θ_${side}}`,
        context,
      );
  }
}

export const solveRefraction: SnellSolver<'theta2'> = ({ n1, theta1, n2 }, context) => {
  const solution = solveAngle(2, n2, n1, theta1, context);
  return solution.results.theta2 === 90 ? { ...solution, notice: CRITICAL_NOTICE } : solution;
};

export const solveIncidence: SnellSolver<'theta1'> = ({ n1, n2, theta2 }, context) => {
  const solution = solveAngle(1, n1, n2, theta2, context);
  return solution.kind === 'solved' && theta2 === 90 && n1 > n2
    ? { ...solution, notice: CRITICAL_NOTICE, resultName: 'critical angle' }
    : solution;
};

export const solveFirstIndex: SnellSolver<'n1'> = ({ theta1, n2, theta2 }, context) =>
  solveSideIndex(1, theta1, n2, theta2, context);

export const solveSecondIndex: SnellSolver<'n2'> = ({ n1, theta1, theta2 }, context) =>
  solveSideIndex(2, theta2, n1, theta1, context);
