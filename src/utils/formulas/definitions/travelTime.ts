import type { Step } from '../../../types/formula';
import { computeLightSpeed, SPEED_OF_LIGHT } from '../../optics/waves';
import { roundIntermediateValue, roundResult } from '../intermediateValues';
import { getSelectedOption, PATH_LENGTH_UNIT, TIME_UNIT, type UnitOption } from '../choices';
import { defineFormula } from '../defineFormula';
import { createTravelTimeDiagram } from '../diagrams/laneDiagrams';
import { createSpeedIndexSolution } from '../solutions';
import { createSteps, formatTex, markResult } from '../steps';
import { createMagnitudeVariable, REFRACTIVE_INDEX } from '../variables';

type SiUnit = 'm' | 's';

const EQUATION = formatTex`t = \frac{n · L}{c}`;

/** Returns `value` in `siUnit`, and the conversion as a step unless it is in that unit already. */
function convertToSi(
  value: number,
  unit: UnitOption,
  siUnit: SiUnit,
): [siValue: number, steps: Step[]] {
  const siValue = value * unit.siFactor;
  const notation = formatTex`${value} \text{${unit.id}} = ${siValue} \text{${siUnit}}`;
  return [siValue, unit.id === siUnit ? [] : [{ label: 'Convert', notation }]];
}

function markConvertedResult(siValue: number, siUnit: SiUnit, unit: UnitOption): string {
  const result = markResult(siValue / unit.siFactor, unit.id);
  return unit.id === siUnit
    ? result
    : formatTex`${roundResult(siValue)} \text{${siUnit}} = ${result}`;
}

export const travelTime = defineFormula<'refractiveIndex' | 'pathLength' | 'travelTime'>({
  id: 'travelTime',
  name: 'Travel time',
  description: 'Time to cross a medium',
  equation: EQUATION,
  choices: [PATH_LENGTH_UNIT, TIME_UNIT],
  hasLongValues: true,
  example: {
    question: 'How long does light take to cross 50 m of water, of index 1.333?',
    solveFor: 'travelTime',
    values: { refractiveIndex: 1.333, pathLength: 50 },
  },
  getVariables(choices) {
    const lengthUnit = getSelectedOption(PATH_LENGTH_UNIT, choices).id;
    const timeUnit = getSelectedOption(TIME_UNIT, choices).id;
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
      const { choices } = context;
      const [lengthM, lengthSteps] = convertToSi(
        pathLength,
        getSelectedOption(PATH_LENGTH_UNIT, choices),
        'm',
      );
      const [timeS, timeSteps] = convertToSi(
        travelTime,
        getSelectedOption(TIME_UNIT, choices),
        's',
      );
      const refractiveIndex = (SPEED_OF_LIGHT * timeS) / lengthM;
      const vacuumSpeed = roundIntermediateValue(
        SPEED_OF_LIGHT,
        refractiveIndex,
        c => (c * timeS) / lengthM,
      );
      const steps = createSteps(
        formatTex`n = \frac{c · t}{L}`,
        formatTex`${vacuumSpeed} \text{m/s} · \frac{${timeS} \text{s}}{${lengthM} \text{m}}`,
        formatTex`n = ${markResult(refractiveIndex)}`,
      );
      return {
        ...createSpeedIndexSolution(refractiveIndex, [...lengthSteps, ...timeSteps, ...steps]),
        diagram: createTravelTimeDiagram(refractiveIndex, travelTime, context),
      };
    },
    pathLength({ refractiveIndex, travelTime }, context) {
      const { choices } = context;
      const unit = getSelectedOption(PATH_LENGTH_UNIT, choices);
      const [timeS, timeSteps] = convertToSi(
        travelTime,
        getSelectedOption(TIME_UNIT, choices),
        's',
      );
      const lengthM = computeLightSpeed(refractiveIndex) * timeS;
      const vacuumSpeed = roundIntermediateValue(
        SPEED_OF_LIGHT,
        lengthM,
        c => (c * timeS) / refractiveIndex,
      );
      const steps = createSteps(
        formatTex`L = \frac{c · t}{n}`,
        formatTex`${vacuumSpeed} \text{m/s} · \frac{${timeS} \text{s}}{${refractiveIndex}}`,
        formatTex`L = ${markConvertedResult(lengthM, 'm', unit)}`,
      );
      return {
        kind: 'solved',
        results: { pathLength: lengthM / unit.siFactor },
        steps: [...timeSteps, ...steps],
        diagram: createTravelTimeDiagram(refractiveIndex, travelTime, context),
      };
    },
    travelTime({ refractiveIndex, pathLength }, context) {
      const { choices } = context;
      const unit = getSelectedOption(TIME_UNIT, choices);
      const [lengthM, lengthSteps] = convertToSi(
        pathLength,
        getSelectedOption(PATH_LENGTH_UNIT, choices),
        'm',
      );
      const timeS = lengthM / computeLightSpeed(refractiveIndex);
      const vacuumSpeed = roundIntermediateValue(
        SPEED_OF_LIGHT,
        timeS,
        c => (refractiveIndex * lengthM) / c,
      );
      const steps = createSteps(
        EQUATION,
        formatTex`\frac{${refractiveIndex} · ${lengthM} \text{m}}{${vacuumSpeed} \text{m/s}}`,
        formatTex`t = ${markConvertedResult(timeS, 's', unit)}`,
      );
      return {
        kind: 'solved',
        results: { travelTime: timeS / unit.siFactor },
        steps: [...lengthSteps, ...steps],
        diagram: createTravelTimeDiagram(refractiveIndex, timeS / unit.siFactor, context),
      };
    },
  },
});
