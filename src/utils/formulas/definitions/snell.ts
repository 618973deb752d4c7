import type { AngleReference, SnellVariableId } from '../../../types/calculator';
import type { Choice, ChoiceOption, Choices, Solution, Solver, Step } from '../../../types/formula';
import { removeAngleNoise, roundIntermediateValue } from '../intermediateValues';
import { getSelectedOption } from '../choices';
import { defineFormula } from '../defineFormula';
import { formatTex, markResult } from '../steps';
import {
  createAngleVariable,
  FIRST_INDEX,
  INCIDENCE_ANGLE,
  SECOND_INDEX,
  validateAngle,
} from '../variables';
import { solveFirstIndex, solveIncidence, solveRefraction, solveSecondIndex } from './snellSolvers';

type ReferenceOption = ChoiceOption & { id: AngleReference };

const FROM_NORMAL: ReferenceOption = {
  id: 'normal',
  label: 'From the normal',
  summary: 'Angles from the normal',
};

const ANGLE_REFERENCE: Choice<ReferenceOption> = {
  id: 'angleReference',
  title: 'Measure angles',
  options: [
    FROM_NORMAL,
    { id: 'surface', label: 'From the surface', summary: 'Angles from the surface' },
  ],
  defaultOption: FROM_NORMAL,
};

const SIDES = [1, 2];

export function getAngleReference(choices: Choices): AngleReference {
  return getSelectedOption(ANGLE_REFERENCE, choices).id;
}

function validateSurfaceIncidence(angleDeg: number): string | null {
  return angleDeg === 0 ? 'Angle from the surface must be above 0°' : validateAngle(angleDeg);
}

function computeComplement(angleDeg: number): number {
  return removeAngleNoise(90 - angleDeg);
}

/** Adapts the texts of `solution`, which assume angles from the normal, to surface angles. */
function clarifyAngleReference(solution: Solution): Solution {
  if (solution.kind === 'solved') {
    // `resultName` names the angle from the normal, not its complement.
    return { ...solution, resultName: undefined };
  }
  const { notice } = solution;
  const quotesAngle = notice.title.includes('°') || notice.message.includes('°');
  const message = `${notice.message} These angles are from the normal.`;
  return quotesAngle ? { ...solution, notice: { ...notice, message } } : solution;
}

/** Wraps `solve` so that it also takes and gives angles from the surface, converted as steps. */
function allowSurfaceAngles<KnownId extends string>(solve: Solver<KnownId>): Solver<KnownId> {
  return (knownValues, context) => {
    if (getAngleReference(context.choices) === 'normal') {
      return solve(knownValues, context);
    }
    const givenValues: Record<string, number> = knownValues;
    const normalAngles: Record<string, number> = {};
    const results: Record<string, number> = {};
    const steps: Step[] = [];

    for (const side of SIDES) {
      const surfaceDeg = givenValues[`theta${side}`];
      if (surfaceDeg !== undefined) {
        const normalDeg = computeComplement(surfaceDeg);
        normalAngles[`theta${side}`] = normalDeg;
        results[`theta${side}FromNormal`] = normalDeg;
        steps.push({
          label: 'Convert',
          notation: formatTex`θ_${side} = 90° − ${surfaceDeg}° = ${normalDeg}°`,
        });
      }
    }

    const solution = solve({ ...knownValues, ...normalAngles }, context);
    steps.push(...solution.steps);

    for (const side of SIDES) {
      const normalDeg = solution.results[`theta${side}`];
      if (normalDeg !== undefined) {
        const surfaceDeg = computeComplement(normalDeg);
        const intermediateDeg = roundIntermediateValue(normalDeg, surfaceDeg, computeComplement);
        results[`theta${side}`] = surfaceDeg;
        results[`theta${side}FromNormal`] = normalDeg;
        steps.push({
          label: 'Convert',
          notation: formatTex`α_${side} = 90° − ${intermediateDeg}° = ${markResult(surfaceDeg, '°')}`,
        });
      }
    }
    return {
      ...clarifyAngleReference(solution),
      results: { ...solution.results, ...results },
      steps,
    };
  };
}

export const snell = defineFormula<SnellVariableId>({
  id: 'snell',
  name: 'Snell’s law',
  description: 'An angle or an index',
  equation: formatTex`n_1 · \sin θ_1 = n_2 · \sin θ_2`,
  choices: [ANGLE_REFERENCE],
  example: {
    question: 'Light leaves glass of index 1.5 at 30°. At what angle does it enter the air?',
    solveFor: 'theta2',
    values: { n1: 1.5, theta1: 30, n2: 1 },
  },
  getVariables: choices =>
    getAngleReference(choices) === 'normal'
      ? [
          FIRST_INDEX,
          INCIDENCE_ANGLE,
          SECOND_INDEX,
          createAngleVariable('theta2', 'θ_2', 'refraction', validateAngle),
        ]
      : [
          FIRST_INDEX,
          createAngleVariable('theta1', 'α_1', 'from surface', validateSurfaceIncidence),
          SECOND_INDEX,
          createAngleVariable('theta2', 'α_2', 'from surface', validateAngle),
        ],
  getOutputs: choices =>
    getAngleReference(choices) === 'normal'
      ? []
      : SIDES.map(side => ({
          id: `theta${side}FromNormal`,
          symbol: `θ_${side}`,
          name: 'from normal',
          unit: '°',
        })),
  solvers: {
    n1: allowSurfaceAngles(solveFirstIndex),
    theta1: allowSurfaceAngles(solveIncidence),
    n2: allowSurfaceAngles(solveSecondIndex),
    theta2: allowSurfaceAngles(solveRefraction),
  },
});
