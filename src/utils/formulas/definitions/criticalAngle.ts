import type { Solution, SolverContext, Step } from '../../../types/formula';
import { sinDeg } from '../../math/angles';
import { computeCriticalAngle } from '../../optics/snell';
import { roundIntermediateValue } from '../intermediateValues';
import { defineFormula } from '../defineFormula';
import { createBoundarySimulation } from '../diagrams/simulations';
import { createNoSolution } from '../solutions';
import { createSteps, formatTex, markResult } from '../steps';
import { createAngleVariable, FIRST_INDEX, SECOND_INDEX, validateAcuteAngle } from '../variables';

type VariableId = 'n1' | 'n2' | 'criticalAngleDeg';

function createSolution(
  values: Record<VariableId, number>,
  steps: Step[],
  context: SolverContext,
): Solution {
  const { n1, n2, criticalAngleDeg } = values;
  const fromSurfaceDeg = 90 - criticalAngleDeg;
  const intermediateDeg = roundIntermediateValue(
    criticalAngleDeg,
    fromSurfaceDeg,
    angleDeg => 90 - angleDeg,
  );
  const conversion = formatTex`α_c = 90° − ${intermediateDeg}° = ${markResult(fromSurfaceDeg, '°')}`;
  return {
    kind: 'solved',
    results: { ...values, fromSurfaceDeg },
    steps: [...steps, { label: 'Convert', notation: conversion }],
    diagram: createBoundarySimulation(n1, n2, criticalAngleDeg, context),
  };
}

export const criticalAngle = defineFormula<VariableId>({
  id: 'criticalAngle',
  name: 'Critical angle',
  description: 'Onset of total reflection',
  equation: formatTex`\sin θ_c = \frac{n_2}{n_1}`,
  note: 'Light goes from n₁ towards n₂',
  example: {
    question: 'Beyond what angle is light in water totally reflected at the surface?',
    solveFor: 'criticalAngleDeg',
    values: { n1: 1.333, n2: 1 },
  },
  getVariables: () => [
    FIRST_INDEX,
    SECOND_INDEX,
    createAngleVariable('criticalAngleDeg', 'θ_c', 'critical angle', validateAcuteAngle),
  ],
  getOutputs: () => [{ id: 'fromSurfaceDeg', symbol: 'α_c', name: 'from surface', unit: '°' }],
  solvers: {
    n1({ n2, criticalAngleDeg }, context) {
      const n1 = n2 / sinDeg(criticalAngleDeg);
      const steps = createSteps(
        formatTex`n_1 = \frac{n_2}{\sin θ_c}`,
        formatTex`${n2} / \sin ${criticalAngleDeg}°`,
        formatTex`n_1 = ${markResult(n1)}`,
      );
      return createSolution({ n1, n2, criticalAngleDeg }, steps, context);
    },
    n2({ n1, criticalAngleDeg }, context) {
      const n2 = n1 * sinDeg(criticalAngleDeg);
      const steps = createSteps(
        formatTex`n_2 = n_1 · \sin θ_c`,
        formatTex`${n1} · \sin ${criticalAngleDeg}°`,
        formatTex`n_2 = ${markResult(n2)}`,
      );
      return createSolution({ n1, n2, criticalAngleDeg }, steps, context);
    },
    criticalAngleDeg({ n1, n2 }, context) {
      const criticalAngleDeg = computeCriticalAngle(n1, n2);
      if (criticalAngleDeg === null) {
        return createNoSolution(
          'No critical angle',
          'Light is totally reflected only on its way into a lower index, so n₁ must be above n₂.',
        );
      }
      const steps = createSteps(
        formatTex`θ_c = \sin^{-1}(\frac{n_2}{n_1})`,
        formatTex`\sin^{-1}(${n2} / ${n1})`,
        formatTex`θ_c = ${markResult(criticalAngleDeg, '°')}`,
      );
      return createSolution({ n1, n2, criticalAngleDeg }, steps, context);
    },
  },
});
