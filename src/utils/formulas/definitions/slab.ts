import type { Step } from '../../../types/formula';
import { cosDeg, sinDeg } from '../../math/angles';
import { AIR_INDEX } from '../../optics/snell';
import { roundIntermediateValue } from '../intermediateValues';
import { DEPTH_UNIT, getSelectedOption } from '../choices';
import { defineFormula } from '../defineFormula';
import { createSlabSimulation } from '../diagrams/simulations';
import { createNoSolution } from '../solutions';
import { formatTex, markResult } from '../steps';
import { createIndexVariable, createMagnitudeVariable, INCIDENCE_ANGLE } from '../variables';
import { solveRefraction } from './snellSolvers';

const EQUATION = formatTex`s = t · \frac{\sin |θ_1 − θ_2|}{\cos θ_2}`;

/** Returns the perpendicular distance between the incident ray's line and the emerging ray. */
function computeLateralShift(
  thickness: number,
  incidenceDeg: number,
  refractionDeg: number,
): number {
  return (thickness * sinDeg(Math.abs(incidenceDeg - refractionDeg))) / cosDeg(refractionDeg);
}

export const slab = defineFormula<'n1' | 'n2' | 'theta1' | 'slabThickness'>({
  id: 'slab',
  name: 'Block',
  description: 'Sideways shift in a slab',
  equation: EQUATION,
  choices: [DEPTH_UNIT],
  example: {
    question: 'A ray meets a glass block 6 cm thick at 45°. How far is it shifted sideways?',
    solveFor: null,
    values: { n1: 1, n2: 1.5, theta1: 45, slabThickness: 6 },
  },
  getVariables(choices) {
    const unit = getSelectedOption(DEPTH_UNIT, choices).id;
    return [
      { ...createIndexVariable('n1', 'n_1', 'surroundings'), defaultValue: AIR_INDEX },
      INCIDENCE_ANGLE,
      createIndexVariable('n2', 'n_2', 'block index'),
      createMagnitudeVariable(
        { id: 'slabThickness', symbol: 't', name: 'thickness', unit },
        'Thickness',
      ),
    ];
  },
  getOutputs: choices => [
    {
      id: 'lateralShift',
      symbol: 's',
      name: 'lateral shift',
      unit: getSelectedOption(DEPTH_UNIT, choices).id,
    },
    { id: 'theta2', symbol: 'θ_2', name: 'refraction', unit: '°' },
  ],
  solve(values, context) {
    const { theta1, slabThickness } = values;
    const entry = solveRefraction(values, context);
    const { theta2 } = entry.results;
    if (theta2 === undefined) {
      return entry;
    }
    if (theta2 === 90) {
      return createNoSolution(
        'The ray does not cross the block',
        'At the critical angle it runs along the first face and never reaches the second.',
        entry.steps,
      );
    }

    const unit = getSelectedOption(DEPTH_UNIT, context.choices).id;
    const lateralShift = computeLateralShift(slabThickness, theta1, theta2);
    const intermediateDeg = roundIntermediateValue(theta2, lateralShift, angleDeg =>
      computeLateralShift(slabThickness, theta1, angleDeg),
    );
    const ratio = formatTex`\frac{\sin |${theta1}° − ${intermediateDeg}°|}{\cos ${intermediateDeg}°}`;
    const steps: Step[] = [
      ...entry.steps,
      { label: 'Shift', notation: EQUATION },
      { label: 'Substitute', notation: formatTex`${slabThickness} \text{${unit}} · ${ratio}` },
      { label: 'Solve', notation: formatTex`s = ${markResult(lateralShift, unit)}` },
    ];
    return {
      kind: 'solved',
      results: { lateralShift, theta2 },
      steps,
      diagram: createSlabSimulation(values, context),
    };
  },
});
