// Snell's law for each of its four unknowns, with angles measured from the normal.
import type { SnellVariableId } from '../../../types/calculator';
import type { SolutionNotice, Solution, Solver, Step } from '../../../types/formula';
import { solveIndex } from '../../optics/snell';
import { createRefractionDetails, formatExceededAngle } from '../refractionDetails';
import { createBoundarySimulation } from '../diagrams/simulations';
import { createNoSolution, createTotalReflection } from '../solutions';
import { createSteps, formatTex, markResult } from '../steps';
import { formatInputValue } from '../valueText';

type SnellSolver<Unknown extends SnellVariableId> = Solver<Exclude<SnellVariableId, Unknown>>;

/** The subscript of the medium's index and angle. */
type Side = 1 | 2;

const CRITICAL_NOTICE: SolutionNotice = {
  tone: 'info',
  title: 'θ₁ is the critical angle',
  message:
    'The refracted ray runs along the boundary. At any larger angle, all the light is reflected.',
};

const ANY_INDEX_NOTICE: SolutionNotice = {
  tone: 'info',
  title: 'Any index fits',
  message: 'A ray along the normal passes straight through, whatever the two indices are.',
};

function solveAngle(side: Side, ownIndex: number, otherIndex: number, otherDeg: number): Solution {
  const otherSide = 3 - side;
  const { refraction, sine, substitution } = createRefractionDetails(
    otherIndex,
    ownIndex,
    otherDeg,
  );
  const formula = formatTex`\sin θ_${side} = \frac{n_${otherSide} · \sin θ_${otherSide}}{n_${side}}`;
  if (refraction.kind === 'refracted') {
    const angleDeg = refraction.refractionDeg;
    const inversion = formatTex`θ_${side} = \sin^{-1}(${sine}) = ${markResult(angleDeg, '°')}`;
    return {
      kind: 'solved',
      results: { [`theta${side}`]: angleDeg },
      steps: createSteps(formula, substitution, inversion),
    };
  }

  const { criticalAngleDeg } = refraction;
  const steps: Step[] = [
    { label: 'Formula', notation: formula },
    { label: 'Substitute', notation: substitution },
    {
      label: 'Critical',
      notation: formatTex`θ_c = \sin^{-1}(${ownIndex} / ${otherIndex}) = ${markResult(criticalAngleDeg, '°')}`,
    },
  ];
  const criticalAngle = formatExceededAngle(criticalAngleDeg, otherDeg);
  const message =
    side === 2
      ? `${formatInputValue(otherDeg)}° is past the critical angle of ${criticalAngle}, so no light crosses the boundary.`
      : `No incident ray gives this angle: θ₂ is at most ${criticalAngle}. Light sent back along this ray would be totally reflected.`;
  return createTotalReflection(message, steps);
}

function solveSideIndex(
  side: Side,
  ownDeg: number,
  otherIndex: number,
  otherDeg: number,
): Solution {
  const otherSide = 3 - side;
  const solution = solveIndex(otherIndex, otherDeg, ownDeg);
  switch (solution.kind) {
    case 'anyIndex':
      return { kind: 'noSolution', results: {}, steps: [], notice: ANY_INDEX_NOTICE };
    case 'zeroAngle':
      return createNoSolution(
        'Angle must be above 0° to solve for an index',
        'A ray along the normal on one side of the boundary is along the normal on the other side too.',
      );
    case 'solved':
      return {
        kind: 'solved',
        results: { [`n${side}`]: solution.refractiveIndex },
        steps: createSteps(
          formatTex`n_${side} = \frac{n_${otherSide} · \sin θ_${otherSide}}{\sin θ_${side}}`,
          formatTex`${otherIndex} · \sin ${otherDeg}° / \sin ${ownDeg}°`,
          formatTex`n_${side} = ${markResult(solution.refractiveIndex)}`,
        ),
      };
  }
}

export const solveRefraction: SnellSolver<'theta2'> = ({ n1, theta1, n2 }, context) => {
  const solution = solveAngle(2, n2, n1, theta1);
  const diagram = createBoundarySimulation(n1, n2, theta1, context);
  return solution.results.theta2 === 90
    ? { ...solution, diagram, notice: CRITICAL_NOTICE }
    : { ...solution, diagram };
};

export const solveIncidence: SnellSolver<'theta1'> = ({ n1, n2, theta2 }, context) => {
  const solution = solveAngle(1, n1, n2, theta2);
  const diagram = createBoundarySimulation(n1, n2, solution.results.theta1, context);
  return solution.kind === 'solved' && theta2 === 90 && n1 > n2
    ? { ...solution, diagram, notice: CRITICAL_NOTICE, resultName: 'critical angle' }
    : { ...solution, diagram };
};

export const solveFirstIndex: SnellSolver<'n1'> = ({ theta1, n2, theta2 }, context) => {
  const solution = solveSideIndex(1, theta1, n2, theta2);
  return {
    ...solution,
    diagram: createBoundarySimulation(solution.results.n1, n2, theta1, context),
  };
};

export const solveSecondIndex: SnellSolver<'n2'> = ({ n1, theta1, theta2 }, context) => {
  const solution = solveSideIndex(2, theta2, n1, theta1);
  return {
    ...solution,
    diagram: createBoundarySimulation(n1, solution.results.n2, theta1, context),
  };
};
