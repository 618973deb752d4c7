import type { Choice, SolverContext, Step } from '../../../../types/formula';
import type { Solution } from '../../../../types/solution';
import { computeLightSpeed } from '../../../optics/waves';
import {
  getSelectedOption,
  METER_LENGTH_UNIT,
  TIME_UNIT,
  VACUUM_SPEED,
  type UnitOption,
} from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createTravelTimeDiagram } from '../../diagrams/laneDiagrams';
import { roundResult } from '../../intermediateValues';
import { createDirectSolution, prependOutputs } from '../../solutions';
import { addTerm, createStep, formatQuantity, formatTex } from '../../steps';
import { createMagnitudeVariable, REFRACTIVE_INDEX } from '../../variables';
import { createSpeedIndexSolution, readVacuumSpeed } from './waveQuantities';

interface Dimension {
  choice: Choice<UnitOption>;
  symbol: string;
  siUnit: string;
}

const LENGTH: Dimension = { choice: METER_LENGTH_UNIT, symbol: 'L', siUnit: 'm' };
const TIME: Dimension = { choice: TIME_UNIT, symbol: 't', siUnit: 's' };

/** Returns `value` in `siUnit`, a context that substitutes it so, and any step of conversion. */
function convertToSi(
  value: number,
  { choice, symbol, siUnit }: Dimension,
  context: SolverContext,
): { siValue: number; context: SolverContext; steps: Step[] } {
  const { id: unit, siFactor } = getSelectedOption(choice, context.choices);
  const siValue = value * siFactor;
  const step = createStep('Convert', formatQuantity(value, unit), formatQuantity(siValue, siUnit));
  const steps = unit === siUnit ? [] : [step];
  return { siValue, context: addTerm(context, symbol, siValue, siUnit), steps };
}

/** Like `createDirectSolution`, but the last step converts `siValue` to the selected unit. */
function createConvertedSolution(
  siValue: number,
  expression: string,
  { choice, siUnit }: Dimension,
  context: SolverContext,
): Solution {
  const { id: unit, siFactor } = getSelectedOption(choice, context.choices);
  const prefix = unit === siUnit ? '' : `${formatQuantity(roundResult(siValue), siUnit)} = `;
  const markUnknown = (value: number): string => prefix + context.markUnknown(value);
  return createDirectSolution(siValue / siFactor, expression, { ...context, markUnknown });
}

const model = defineModel<'refractiveIndex' | 'pathLength' | 'travelTime'>({
  equation: formatTex`t = \frac{n · L}{c}`,
  getVariables(choices) {
    const lengthUnit = getSelectedOption(LENGTH.choice, choices).id;
    const timeUnit = getSelectedOption(TIME.choice, choices).id;
    return [
      REFRACTIVE_INDEX,
      createMagnitudeVariable(
        { id: 'pathLength', symbol: 'L', name: 'path length', unit: lengthUnit },
        'Length',
      ),
      createMagnitudeVariable(
        { id: 'travelTime', symbol: 't', name: 'travel time', unit: timeUnit },
        'Time',
      ),
    ];
  },
  solvers: {
    refractiveIndex({ pathLength, travelTime }, context) {
      const length = convertToSi(pathLength, LENGTH, context);
      const time = convertToSi(travelTime, TIME, length.context);
      const index = (readVacuumSpeed(context) * time.siValue) / length.siValue;
      const solution = createSpeedIndexSolution(index, formatTex`c · \frac{t}{L}`, time.context);
      return prependOutputs({ steps: [...length.steps, ...time.steps] }, solution);
    },
    pathLength({ refractiveIndex, travelTime }, context) {
      const time = convertToSi(travelTime, TIME, context);
      const lengthM = computeLightSpeed(refractiveIndex, readVacuumSpeed(context)) * time.siValue;
      const expression = formatTex`c · \frac{t}{n}`;
      const solution = createConvertedSolution(lengthM, expression, LENGTH, time.context);
      return prependOutputs({ steps: time.steps }, solution);
    },
    travelTime({ refractiveIndex, pathLength }, context) {
      const length = convertToSi(pathLength, LENGTH, context);
      const timeS = length.siValue / computeLightSpeed(refractiveIndex, readVacuumSpeed(context));
      const expression = formatTex`\frac{n · L}{c}`;
      const solution = createConvertedSolution(timeS, expression, TIME, length.context);
      return prependOutputs({ steps: length.steps }, solution);
    },
  },
});

export const travelTime = defineFormula({
  id: 'travelTime',
  name: 'Travel time',
  description: 'Time to cross a medium',
  keywords: 'distance delay pulse signal how long nanoseconds path length moon',
  choices: [LENGTH.choice, TIME.choice, VACUUM_SPEED],
  hasLongValues: true,
  example: {
    question: 'How long does light take to cross 50 m of water, of index 1.333?',
    solveFor: 'travelTime',
    values: { refractiveIndex: 1.333, pathLength: 50 },
  },
  getModel: () => model,
  createDiagram: createTravelTimeDiagram,
});
