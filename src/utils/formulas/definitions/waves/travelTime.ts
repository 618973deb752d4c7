import type { Choice, SolverContext, Step } from '../../../../types/formula';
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
import { createStep, formatQuantity, formatTex } from '../../steps';
import { createMagnitudeVariable, REFRACTIVE_INDEX } from '../../variables';
import { createSpeedIndexSolution } from './speedIndex';
import { readVacuumSpeed } from './waveQuantities';

interface Dimension {
  choice: Choice<UnitOption>;
  siUnit: string;
}

const LENGTH: Dimension = { choice: METER_LENGTH_UNIT, siUnit: 'm' };
const TIME: Dimension = { choice: TIME_UNIT, siUnit: 's' };

/** Returns `value` in `siUnit`, and the conversion as a step unless it is in that unit already. */
function convertToSi(
  value: number,
  { choice, siUnit }: Dimension,
  { choices }: SolverContext,
): [siValue: number, steps: Step[]] {
  const unit = getSelectedOption(choice, choices);
  const siValue = value * unit.siFactor;
  const step = createStep(
    'Convert',
    formatQuantity(value, unit.id),
    formatQuantity(siValue, siUnit),
  );
  return [siValue, unit.id === siUnit ? [] : [step]];
}

/** Returns the unknown in its selected unit, and a context whose last step converts to it. */
function convertFromSi(
  siValue: number,
  { choice, siUnit }: Dimension,
  context: SolverContext,
): [value: number, context: SolverContext] {
  const unit = getSelectedOption(choice, context.choices);
  function markUnknown(value: number): string {
    return `${formatQuantity(roundResult(siValue), siUnit)} = ${context.markUnknown(value)}`;
  }
  return [siValue / unit.siFactor, unit.id === siUnit ? context : { ...context, markUnknown }];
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
      const [lengthM, lengthSteps] = convertToSi(pathLength, LENGTH, context);
      const [timeS, timeSteps] = convertToSi(travelTime, TIME, context);
      const [vacuumSpeed, vacuumSpeedTerm] = readVacuumSpeed(context);
      const solution = createSpeedIndexSolution(
        (vacuumSpeed * timeS) / lengthM,
        formatTex`\frac{c · t}{L}`,
        formatTex`${vacuumSpeedTerm} · \frac{${timeS} \text{s}}{${lengthM} \text{m}}`,
        context,
      );
      return prependOutputs({ steps: [...lengthSteps, ...timeSteps] }, solution);
    },
    pathLength({ refractiveIndex, travelTime }, context) {
      const [timeS, steps] = convertToSi(travelTime, TIME, context);
      const [vacuumSpeed, vacuumSpeedTerm] = readVacuumSpeed(context);
      const lengthM = computeLightSpeed(refractiveIndex, vacuumSpeed) * timeS;
      const [pathLength, convertingContext] = convertFromSi(lengthM, LENGTH, context);
      const solution = createDirectSolution(
        pathLength,
        formatTex`\frac{c · t}{n}`,
        formatTex`${vacuumSpeedTerm} · \frac{${timeS} \text{s}}{${refractiveIndex}}`,
        convertingContext,
      );
      return prependOutputs({ steps }, solution);
    },
    travelTime({ refractiveIndex, pathLength }, context) {
      const [lengthM, steps] = convertToSi(pathLength, LENGTH, context);
      const [vacuumSpeed, vacuumSpeedTerm] = readVacuumSpeed(context);
      const timeS = lengthM / computeLightSpeed(refractiveIndex, vacuumSpeed);
      const [travelTime, convertingContext] = convertFromSi(timeS, TIME, context);
      const solution = createDirectSolution(
        travelTime,
        formatTex`\frac{n · L}{c}`,
        formatTex`\frac{${refractiveIndex} · ${lengthM} \text{m}}{${vacuumSpeedTerm}}`,
        convertingContext,
      );
      return prependOutputs({ steps }, solution);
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
