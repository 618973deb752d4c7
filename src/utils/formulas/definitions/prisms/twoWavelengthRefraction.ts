import type { Choices } from '../../../../types/calculator';
import type { SolverContext } from '../../../../types/formula';
import type { Solution, SolutionNotice } from '../../../../types/solution';
import { AIR_INDEX } from '../../../optics/snell';
import { RED_LINE, VIOLET_LINE } from '../../../optics/spectrum';
import { capitalizeFirstLetter } from '../../../text/text';
import { createChoice, getSelectedOption } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createTwoColorDiagram } from '../../diagrams/twoColorDiagram';
import { removeAngleNoise } from '../../intermediateValues';
import { createRefractionDetails, formatExceededAngle } from '../../refractionDetails';
import { createTotalReflection } from '../../solutions';
import { createStep, formatTex, markIntermediateResult, markResult } from '../../steps';
import { formatInputValue } from '../../valueText';
import { createIndexVariable, INCIDENCE_ANGLE } from '../../variables';

const DIRECTION = createChoice('direction', 'Direction of the light', [
  { id: 'into', label: 'From air into the material', summary: 'Into the material' },
  { id: 'outOf', label: 'Out of the material into air', summary: 'Out of the material' },
]);

const SWAPPED_INDICES_NOTICE: SolutionNotice = {
  tone: 'warning',
  title: 'Red has the higher index',
  message:
    'In transparent materials violet has the higher index. Check whether the two are swapped.',
};

function isEntering(choices: Choices): boolean {
  return getSelectedOption(DIRECTION, choices).id === 'into';
}

/** Refracts one color. The result's ID is `redAngleDeg` or `violetAngleDeg`. */
function solveColor(
  color: 'red' | 'violet',
  materialIndex: number,
  incidenceDeg: number,
  context: SolverContext,
): Solution {
  const { refraction, sine, substitution } = isEntering(context.choices)
    ? createRefractionDetails(AIR_INDEX, materialIndex, incidenceDeg, context)
    : createRefractionDetails(materialIndex, AIR_INDEX, incidenceDeg, context);
  const steps = [createStep(capitalizeFirstLetter(color), substitution)];
  if (refraction.kind === 'totalInternalReflection') {
    const criticalAngle = formatExceededAngle(refraction.criticalAngleDeg, incidenceDeg);
    const message = `${formatInputValue(incidenceDeg)}° is past the critical angle of ${criticalAngle} for ${color}, so no ${color} light leaves.`;
    return createTotalReflection(message, steps);
  }
  const refractionDeg = context.roundValue(refraction.refractionDeg);
  const inversion = formatTex`θ_${color.charAt(0)} = \sin^{-1}(${sine})`;
  steps.push(createStep('Solve', inversion, markIntermediateResult(refractionDeg, '°')));
  return { kind: 'solved', results: { [`${color}AngleDeg`]: refractionDeg }, steps };
}

const model = defineModel<'theta1' | 'redIndex' | 'violetIndex'>({
  equation: 'Δθ = |θ_r − θ_v|',
  getVariables: () => [
    { ...createIndexVariable('redIndex', 'n_r', 'red index'), wavelengthNm: RED_LINE.wavelengthNm },
    {
      ...createIndexVariable('violetIndex', 'n_v', 'violet index'),
      wavelengthNm: VIOLET_LINE.wavelengthNm,
    },
    INCIDENCE_ANGLE,
  ],
  getOutputs: () => [
    { id: 'spreadDeg', symbol: 'Δθ', name: 'spread', unit: '°' },
    { id: 'redAngleDeg', symbol: 'θ_r', name: 'red angle', unit: '°' },
    { id: 'violetAngleDeg', symbol: 'θ_v', name: 'violet angle', unit: '°' },
  ],
  solve({ theta1, redIndex, violetIndex }, context) {
    const red = solveColor('red', redIndex, theta1, context);
    const violet = solveColor('violet', violetIndex, theta1, context);
    const results = { ...red.results, ...violet.results };
    const steps = [
      createStep('Formula', formatTex`\sin θ_2 = \frac{n_1 · \sin θ_1}{n_2}`),
      ...red.steps,
      ...violet.steps,
    ];
    const { redAngleDeg, violetAngleDeg } = results;
    if (redAngleDeg === undefined || violetAngleDeg === undefined) {
      const message = [red, violet].flatMap(({ notice }) => notice?.message ?? []).join(' ');
      return { ...createTotalReflection(message, steps), results };
    }

    const spreadDeg = Math.abs(removeAngleNoise(redAngleDeg - violetAngleDeg));
    const difference = formatTex`Δθ = |${redAngleDeg}° − ${violetAngleDeg}°|`;
    return {
      kind: 'solved',
      results: { ...results, spreadDeg },
      steps: [...steps, createStep('Spread', difference, markResult(spreadDeg, '°'))],
      notice: redIndex > violetIndex ? SWAPPED_INDICES_NOTICE : undefined,
    };
  },
});

export const twoWavelengthRefraction = defineFormula({
  id: 'twoWavelengthRefraction',
  name: 'Two colours',
  description: 'Spread of red and violet',
  keywords: 'dispersion colors blue white light spectrum rainbow angular separation',
  choices: [DIRECTION],
  example: {
    question:
      'White light enters crown glass at 45°. What is the angle between red (1.512) and violet (1.530)?',
    solveFor: null,
    values: { theta1: 45, redIndex: 1.512, violetIndex: 1.53 },
  },
  getModel: () => model,
  createDiagram: context => createTwoColorDiagram(context, isEntering(context.choices)),
});
