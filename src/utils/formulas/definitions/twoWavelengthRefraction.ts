import type { Choice, Solution, Step } from '../../../types/formula';
import { AIR_INDEX } from '../../optics/snell';
import { RED_LINE, VIOLET_LINE } from '../../optics/spectrum';
import { capitalizeFirstLetter } from '../../text/text';
import { roundDifference } from '../intermediateValues';
import { getSelectedOption } from '../choices';
import { defineFormula } from '../defineFormula';
import { createTwoColorDiagram } from '../diagrams/twoColorDiagram';
import { createRefractionDetails, formatExceededAngle } from '../refractionDetails';
import { createTotalReflection } from '../solutions';
import { formatTex, markResult } from '../steps';
import { formatInputValue } from '../valueText';
import { createIndexVariable, INCIDENCE_ANGLE } from '../variables';

type ColorName = 'red' | 'violet';

const INTO_MATERIAL = {
  id: 'into',
  label: 'From air into the material',
  summary: 'Into the material',
};

const DIRECTION: Choice = {
  id: 'direction',
  title: 'Direction of the light',
  options: [
    INTO_MATERIAL,
    { id: 'outOf', label: 'Out of the material into air', summary: 'Out of the material' },
  ],
  defaultOption: INTO_MATERIAL,
};

/** Refracts one color. The result's ID is `redAngleDeg` or `violetAngleDeg`. */
function solveColor(
  color: ColorName,
  materialIndex: number,
  incidenceDeg: number,
  isEntering: boolean,
): Solution {
  const { refraction, sine, substitution } = isEntering
    ? createRefractionDetails(AIR_INDEX, materialIndex, incidenceDeg)
    : createRefractionDetails(materialIndex, AIR_INDEX, incidenceDeg);
  const steps: Step[] = [{ label: capitalizeFirstLetter(color), notation: substitution }];
  if (refraction.kind === 'totalInternalReflection') {
    const criticalAngle = formatExceededAngle(refraction.criticalAngleDeg, incidenceDeg);
    const message = `${formatInputValue(incidenceDeg)}° is past the critical angle of ${criticalAngle} for ${color}, so no ${color} light leaves.`;
    return createTotalReflection(message, steps);
  }
  const { refractionDeg } = refraction;
  const notation = formatTex`θ_${color.charAt(0)} = \sin^{-1}(${sine}) = ${markResult(refractionDeg, '°')}`;
  return {
    kind: 'solved',
    results: { [`${color}AngleDeg`]: refractionDeg },
    steps: [...steps, { label: 'Solve', notation }],
  };
}

export const twoWavelengthRefraction = defineFormula<'theta1' | 'redIndex' | 'violetIndex'>({
  id: 'twoWavelengthRefraction',
  name: 'Two colours',
  description: 'Spread of red and violet',
  equation: formatTex`Δθ = |θ_r − θ_v|`,
  choices: [DIRECTION],
  example: {
    question:
      'White light enters crown glass at 45°. How far apart are red (1.512) and violet (1.530)?',
    solveFor: null,
    values: { theta1: 45, redIndex: 1.512, violetIndex: 1.53 },
  },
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
  solve(values, { choices }) {
    const { theta1, redIndex, violetIndex } = values;
    const isEntering = getSelectedOption(DIRECTION, choices) === INTO_MATERIAL;
    const red = solveColor('red', redIndex, theta1, isEntering);
    const violet = solveColor('violet', violetIndex, theta1, isEntering);
    const results = { ...red.results, ...violet.results };
    const steps: Step[] = [
      { label: 'Formula', notation: formatTex`\sin θ_2 = \frac{n_1 · \sin θ_1}{n_2}` },
      ...red.steps,
      ...violet.steps,
    ];
    const diagram = createTwoColorDiagram(values, isEntering);
    const { redAngleDeg, violetAngleDeg } = results;
    if (redAngleDeg === undefined || violetAngleDeg === undefined) {
      const message = [red, violet].flatMap(({ notice }) => notice?.message ?? []).join(' ');
      return { ...createTotalReflection(message, steps), results, diagram };
    }

    const spreadDeg = Math.abs(redAngleDeg - violetAngleDeg);
    const [largerDeg, smallerDeg] = roundDifference(
      Math.max(redAngleDeg, violetAngleDeg),
      Math.min(redAngleDeg, violetAngleDeg),
    );
    const notation = formatTex`Δθ = ${largerDeg}° − ${smallerDeg}° = ${markResult(spreadDeg, '°')}`;
    return {
      kind: 'solved',
      results: { ...results, spreadDeg },
      steps: [...steps, { label: 'Spread', notation }],
      diagram,
    };
  },
});
