// An index is inversely proportional to a speed, so each speed serves as the other medium's index.
import type { SolverContext, Variable } from '../../../../types/formula';
import type { Solution } from '../../../../types/solution';
import { solveIndex } from '../../../optics/snell';
import { defineFormula, defineModel } from '../../defineFormula';
import { createWaveSpeedsDiagram } from '../../diagrams/boundaryDiagrams';
import { createRefractionDetails, explainMissingAngle } from '../../refractionDetails';
import {
  createDirectSolution,
  createIndeterminateSolution,
  createNoSolution,
} from '../../solutions';
import { createStep, formatTex, substituteValues } from '../../steps';
import { createMagnitudeVariable, INCIDENCE_ANGLE, REFRACTION_ANGLE } from '../../variables';

function createSpeed<Side extends 1 | 2>(side: Side, name: string): Variable<`speed${Side}`> {
  const quantity = { id: `speed${side}`, symbol: `v_${side}`, name, unit: 'm/s' } as const;
  return createMagnitudeVariable(quantity, 'Speed');
}

function solveAngle(
  side: 1 | 2,
  ownSpeed: number,
  otherSpeed: number,
  otherDeg: number,
  context: SolverContext,
): Solution {
  const otherSide = 3 - side;
  const details = createRefractionDetails(ownSpeed, otherSpeed, otherDeg, context);
  const { refraction, sine, sineNotation } = details;
  const expression = formatTex`\frac{v_${side}}{v_${otherSide}} · \sin θ_${otherSide}`;
  const steps = [
    createStep('Formula', formatTex`\sin θ_${side}`, expression),
    createStep('Substitute', substituteValues(expression, context), sineNotation),
  ];
  if (refraction.kind === 'totalInternalReflection') {
    const { criticalAngleDeg } = refraction;
    return explainMissingAngle(side, otherDeg, criticalAngleDeg, steps, 'sound or light');
  }
  const { refractionDeg } = refraction;
  const inversion = formatTex`θ_${side} = \sin^{-1}(${sine})`;
  return {
    kind: 'solved',
    results: { [`theta${side}`]: refractionDeg },
    steps: [...steps, createStep('Solve', inversion, context.markUnknown(refractionDeg))],
  };
}

function solveSpeed(
  side: 1 | 2,
  ownDeg: number,
  otherSpeed: number,
  otherDeg: number,
  context: SolverContext,
): Solution {
  const otherSide = 3 - side;
  const solution = solveIndex(otherSpeed, ownDeg, otherDeg);
  switch (solution.kind) {
    case 'anyIndex':
      return createIndeterminateSolution(
        'Any speed fits',
        'A wave along the normal passes straight through, whatever the two speeds are.',
      );
    case 'zeroAngle':
      return createNoSolution(
        'Angle must be above 0° to solve for a speed',
        'A wave along the normal on one side of the boundary is along the normal on the other side too.',
      );
    case 'solved':
      return createDirectSolution(
        solution.refractiveIndex,
        formatTex`\frac{v_${otherSide} · \sin θ_${side}}{\sin θ_${otherSide}}`,
        context,
      );
  }
}

const model = defineModel<'speed1' | 'theta1' | 'speed2' | 'theta2'>({
  equation: formatTex`\frac{\sin θ_1}{\sin θ_2} = \frac{v_1}{v_2}`,
  note: 'Angles are from the normal',
  getVariables: () => [
    createSpeed(1, 'first speed'),
    INCIDENCE_ANGLE,
    createSpeed(2, 'second speed'),
    REFRACTION_ANGLE,
  ],
  solvers: {
    speed1: ({ theta1, speed2, theta2 }, context) => solveSpeed(1, theta1, speed2, theta2, context),
    theta1: ({ speed1, speed2, theta2 }, context) => solveAngle(1, speed1, speed2, theta2, context),
    speed2: ({ speed1, theta1, theta2 }, context) => solveSpeed(2, theta2, speed1, theta1, context),
    theta2: ({ speed1, theta1, speed2 }, context) => solveAngle(2, speed2, speed1, theta1, context),
  },
});

export const waveSpeeds = defineFormula({
  id: 'waveSpeeds',
  name: 'Wave speeds',
  description: 'Snell’s law, also for sound',
  keywords: 'velocity ultrasound sonar seismic earthquake ripple tank water waves angle',
  example: {
    question: 'Sound in air (340 m/s) meets water (1480 m/s) at 10°. At what angle does it go on?',
    solveFor: 'theta2',
    values: { speed1: 340, theta1: 10, speed2: 1480 },
  },
  getModel: () => model,
  createDiagram: createWaveSpeedsDiagram,
});
