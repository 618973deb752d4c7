import { SPEED_UNIT, SPEED_UNIT_FACTOR } from '../../text/formatting';
import { computeLightSpeed, SPEED_OF_LIGHT } from '../../optics/waves';
import { roundIntermediateValue } from '../intermediateValues';
import { defineFormula } from '../defineFormula';
import { createSpeedDiagram } from '../diagrams/laneDiagrams';
import { createSpeedIndexSolution } from '../solutions';
import { createSteps, formatTex, markResult } from '../steps';
import { formatInputValue } from '../valueText';
import { createMagnitudeRule, REFRACTIVE_INDEX } from '../variables';

const EQUATION = formatTex`v = \frac{c}{n}`;

/** A typed speed from this value up is taken to be in m/s instead of `SPEED_UNIT`. */
const MIN_UNSCALED_SPEED = 1e7;

const validateMagnitude = createMagnitudeRule('Speed');

function validateSpeed(speed: number): string | null {
  const message = validateMagnitude(speed);
  return message === null && speed >= MIN_UNSCALED_SPEED
    ? `This field is in ${SPEED_UNIT}, so type ${formatInputValue(speed / SPEED_UNIT_FACTOR)}`
    : message;
}

export const lightSpeed = defineFormula<'refractiveIndex' | 'lightSpeed'>({
  id: 'lightSpeed',
  name: 'Speed of light',
  shortName: 'Speed',
  description: 'How fast it crosses a medium',
  equation: EQUATION,
  hasLongValues: true,
  note: 'c is the speed in a vacuum',
  example: {
    question: 'How fast does light travel in water, of index 1.333?',
    solveFor: 'lightSpeed',
    values: { refractiveIndex: 1.333 },
  },
  getVariables: () => [
    REFRACTIVE_INDEX,
    {
      id: 'lightSpeed',
      symbol: 'v',
      name: 'speed',
      unit: SPEED_UNIT,
      kind: 'speed',
      validate: validateSpeed,
    },
  ],
  solvers: {
    refractiveIndex(knownValues, context) {
      const speedMPerS = knownValues.lightSpeed * SPEED_UNIT_FACTOR;
      const refractiveIndex = SPEED_OF_LIGHT / speedMPerS;
      const vacuumSpeed = roundIntermediateValue(
        SPEED_OF_LIGHT,
        refractiveIndex,
        c => c / speedMPerS,
      );
      const steps = createSteps(
        formatTex`n = \frac{c}{v}`,
        formatTex`\frac{${vacuumSpeed} \text{m/s}}{${speedMPerS} \text{m/s}}`,
        formatTex`n = ${markResult(refractiveIndex)}`,
      );
      const diagram = createSpeedDiagram(refractiveIndex, context);
      return { ...createSpeedIndexSolution(refractiveIndex, steps), diagram };
    },
    lightSpeed({ refractiveIndex }, context) {
      const speedMPerS = computeLightSpeed(refractiveIndex);
      const vacuumSpeed = roundIntermediateValue(
        SPEED_OF_LIGHT,
        speedMPerS,
        c => c / refractiveIndex,
      );
      const steps = createSteps(
        EQUATION,
        formatTex`\frac{${vacuumSpeed} \text{m/s}}{${refractiveIndex}}`,
        formatTex`v = ${markResult(speedMPerS, 'm/s')}`,
      );
      return {
        kind: 'solved',
        results: { lightSpeed: speedMPerS / SPEED_UNIT_FACTOR },
        steps,
        diagram: createSpeedDiagram(refractiveIndex, context),
      };
    },
  },
});
