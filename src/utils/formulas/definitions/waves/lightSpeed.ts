import { computeLightSpeed } from '../../../optics/waves';
import { SPEED_UNIT, SPEED_UNIT_FACTOR } from '../../../text/formatting';
import { VACUUM_SPEED } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createSpeedDiagram } from '../../diagrams/laneDiagrams';
import { createDirectSolution } from '../../solutions';
import { addTerm, formatTex, markResult } from '../../steps';
import { createMagnitudeVariable, REFRACTIVE_INDEX } from '../../variables';
import { createSpeedIndexSolution, readVacuumSpeed } from './waveQuantities';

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
      return createSpeedIndexSolution(
        readVacuumSpeed(context) / speedMPerS,
        formatTex`\frac{c}{v}`,
        addTerm(context, 'v', speedMPerS, 'm/s'),
      );
    },
    lightSpeed({ refractiveIndex }, context) {
      const speedMPerS = computeLightSpeed(refractiveIndex, readVacuumSpeed(context));
      const siContext = { ...context, markUnknown: () => markResult(speedMPerS, 'm/s') };
      const speed = speedMPerS / SPEED_UNIT_FACTOR;
      return createDirectSolution(speed, formatTex`\frac{c}{n}`, siContext);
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
