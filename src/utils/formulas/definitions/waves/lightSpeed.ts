import { computeLightSpeed } from '../../../optics/waves';
import { SPEED_UNIT, SPEED_UNIT_FACTOR } from '../../../text/formatting';
import { VACUUM_SPEED } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createSpeedDiagram } from '../../diagrams/laneDiagrams';
import { createDirectSolution } from '../../solutions';
import { formatTex, markResult } from '../../steps';
import { createMagnitudeVariable, REFRACTIVE_INDEX } from '../../variables';
import { createSpeedIndexSolution } from './speedIndex';
import { readVacuumSpeed } from './waveQuantities';

const model = defineModel<'refractiveIndex' | 'lightSpeed'>({
  equation: formatTex`v = \frac{c}{n}`,
  getVariables: () => [
    REFRACTIVE_INDEX,
    createMagnitudeVariable(
      { id: 'lightSpeed', symbol: 'v', name: 'speed', unit: SPEED_UNIT },
      'Speed',
    ),
  ],
  solvers: {
    refractiveIndex(knownValues, context) {
      const speedMPerS = knownValues.lightSpeed * SPEED_UNIT_FACTOR;
      const [vacuumSpeed, vacuumSpeedTerm] = readVacuumSpeed(context);
      return createSpeedIndexSolution(
        vacuumSpeed / speedMPerS,
        formatTex`\frac{c}{v}`,
        formatTex`\frac{${vacuumSpeedTerm}}{${speedMPerS} \text{m/s}}`,
        context,
      );
    },
    lightSpeed({ refractiveIndex }, context) {
      const [vacuumSpeed, vacuumSpeedTerm] = readVacuumSpeed(context);
      const speedMPerS = computeLightSpeed(refractiveIndex, vacuumSpeed);
      return createDirectSolution(
        speedMPerS / SPEED_UNIT_FACTOR,
        formatTex`\frac{c}{n}`,
        formatTex`\frac{${vacuumSpeedTerm}}{${refractiveIndex}}`,
        { ...context, markUnknown: () => markResult(speedMPerS, 'm/s') },
      );
    },
  },
});

export const lightSpeed = defineFormula({
  id: 'lightSpeed',
  name: 'Speed of light',
  shortName: 'Speed',
  description: 'How fast it crosses a medium',
  keywords: 'velocity absolute refractive index vacuum optical density slow',
  choices: [VACUUM_SPEED],
  hasLongValues: true,
  example: {
    question: 'How fast does light travel in water, of index 1.333?',
    solveFor: 'lightSpeed',
    values: { refractiveIndex: 1.333 },
  },
  getModel: () => model,
  createDiagram: createSpeedDiagram,
});
