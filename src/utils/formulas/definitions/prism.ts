import type { Solution, Step } from '../../../types/formula';
import { asinDeg } from '../../math/angles';
import { tracePrism, type ExitedPrismRay, type PrismRay } from '../../optics/prism';
import { AIR_INDEX, computeCriticalAngle, computeRefractionSine } from '../../optics/snell';
import { removeAngleNoise, roundIntermediateValue, roundUntil } from '../intermediateValues';
import { defineFormula } from '../defineFormula';
import { createPrismDiagram } from '../diagrams/prismDiagram';
import { createRefractionDetails, formatExceededAngle } from '../refractionDetails';
import { createNoSolution, createTotalReflection } from '../solutions';
import { formatSignedAngle, formatTex, markResult } from '../steps';
import { formatInputValue } from '../valueText';
import { APEX_ANGLE, createAngleVariable, REFRACTIVE_INDEX, validateIncidence } from '../variables';

type VariableId = 'refractiveIndex' | 'apexDeg' | 'entryDeg';
type PrismValues = Record<VariableId, number>;

const EQUATION = formatTex`δ = θ_{in} + θ_{out} − A`;

/** Creates the steps from the first face to the incidence on the second. */
function createEntrySteps(
  { refractiveIndex, apexDeg, entryDeg }: PrismValues,
  refractionDeg: number,
): Step[] {
  const incidenceDeg = removeAngleNoise(apexDeg - refractionDeg);
  return [
    { label: 'Formula', notation: EQUATION },
    {
      label: 'Face 1',
      notation: formatTex`r_1 = \sin^{-1}(\frac{\sin ${entryDeg}°}{${refractiveIndex}}) = ${refractionDeg}°`,
    },
    {
      label: 'Inside',
      notation: formatTex`r_2 = ${apexDeg}° − ${refractionDeg}° = ${incidenceDeg}°`,
    },
  ];
}

function solveExit(values: PrismValues, ray: ExitedPrismRay): Solution {
  const { refractiveIndex, apexDeg, entryDeg } = values;
  const exitDeg = removeAngleNoise(ray.exitDeg);
  const deviationDeg = removeAngleNoise(ray.deviationDeg);
  const refractionDeg = roundIntermediateValue(
    removeAngleNoise(ray.firstRefractionDeg),
    exitDeg,
    angleDeg => asinDeg(computeRefractionSine(refractiveIndex, AIR_INDEX, apexDeg - angleDeg)),
  );
  const incidence = formatSignedAngle(removeAngleNoise(apexDeg - refractionDeg));
  const exit = formatSignedAngle(
    roundIntermediateValue(exitDeg, deviationDeg, angleDeg =>
      removeAngleNoise(entryDeg + angleDeg - apexDeg),
    ),
  );
  const steps: Step[] = [
    ...createEntrySteps(values, refractionDeg),
    {
      label: 'Face 2',
      notation: formatTex`θ_{out} = \sin^{-1}(${refractiveIndex} · \sin ${incidence}) = ${markResult(exitDeg, '°')}`,
    },
    {
      label: 'Deviation',
      notation: formatTex`δ = ${entryDeg}° + ${exit} − ${apexDeg}° = ${markResult(deviationDeg, '°')}`,
    },
  ];
  return { kind: 'solved', results: { exitDeg, deviationDeg }, steps };
}

function explainReflection(values: PrismValues, ray: PrismRay): Solution {
  const { refractiveIndex, apexDeg } = values;
  const criticalAngleDeg = computeCriticalAngle(refractiveIndex, AIR_INDEX) ?? 90;
  const refractionDeg = roundUntil(
    removeAngleNoise(ray.firstRefractionDeg),
    angleDeg => apexDeg - angleDeg > criticalAngleDeg,
  );
  const incidenceDeg = removeAngleNoise(apexDeg - refractionDeg);
  const { substitution } = createRefractionDetails(refractiveIndex, AIR_INDEX, incidenceDeg);
  const criticalAngle = formatExceededAngle(criticalAngleDeg, incidenceDeg);
  return createTotalReflection(
    `The ray meets the second face at ${formatInputValue(incidenceDeg)}°, past the critical angle of ${criticalAngle}, so it does not exit through the second face.`,
    [...createEntrySteps(values, refractionDeg), { label: 'Face 2', notation: substitution }],
  );
}

function solveTrace(values: PrismValues): Solution {
  const ray = tracePrism(values.refractiveIndex, values.apexDeg, values.entryDeg);
  switch (ray.kind) {
    case 'exited':
      return solveExit(values, ray);
    case 'totalInternalReflection':
      return explainReflection(values, ray);
    case 'missesSecondFace':
      return createNoSolution(
        'The ray misses the second face',
        'Inside a prism this wide, the ray heads for the base. Try a smaller apex angle or a larger entry angle.',
      );
  }
}

export const prism = defineFormula<VariableId>({
  id: 'prism',
  name: 'Prism',
  description: 'Exit angle and deviation',
  equation: EQUATION,
  note: 'The prism is in air',
  example: {
    question: 'A ray enters a 60° prism of index 1.52 at 50°. How far is it turned?',
    solveFor: null,
    values: { refractiveIndex: 1.52, apexDeg: 60, entryDeg: 50 },
  },
  getVariables: () => [
    REFRACTIVE_INDEX,
    APEX_ANGLE,
    createAngleVariable('entryDeg', 'θ_{in}', 'entry angle', validateIncidence),
  ],
  getOutputs: () => [
    { id: 'exitDeg', symbol: 'θ_{out}', name: 'exit angle', unit: '°' },
    { id: 'deviationDeg', symbol: 'δ', name: 'deviation', unit: '°' },
  ],
  solve: (values, context) => ({
    ...solveTrace(values),
    diagram: createPrismDiagram({ ...values, ambientIndex: AIR_INDEX }, context),
  }),
});
