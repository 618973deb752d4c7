import type { Choices } from '../../../../types/calculator';
import { getSelectedOption, METER_LENGTH_UNIT, type UnitOption } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createFocusDiagram } from '../../diagrams/lensDiagrams';
import { SIGN_CONVENTION } from '../../signConvention';
import { createStep, formatTex } from '../../steps';
import { convertToFocalLength, convertToPower } from './lensPowerSteps';
import { createFocalLength, FOCAL_LENGTH_NOTE, LENS_TYPE, POWER } from './lensQuantities';
import { describeLensType } from './lensSolutions';

const EQUATION = formatTex`P = \frac{1}{f}`;

function getUnit(choices: Choices): UnitOption {
  return getSelectedOption(METER_LENGTH_UNIT, choices);
}

const model = defineModel<'focalLength' | 'power'>({
  equation: EQUATION,
  note: FOCAL_LENGTH_NOTE,
  getVariables: choices => [{ ...createFocalLength(choices), unit: getUnit(choices).id }, POWER],
  getOutputs: () => [LENS_TYPE],
  solvers: {
    focalLength({ power }, { choices }) {
      const [focalLength, step] = convertToFocalLength(power, getUnit(choices));
      const steps = [createStep('Formula', formatTex`f = \frac{1}{P}`), step];
      return {
        kind: 'solved',
        results: { focalLength },
        textResults: describeLensType(power),
        steps,
      };
    },
    power({ focalLength }, { choices }) {
      const [power, step] = convertToPower(focalLength, getUnit(choices));
      const steps = [createStep('Formula', EQUATION), step];
      return { kind: 'solved', results: { power }, textResults: describeLensType(power), steps };
    },
  },
});

export const lensPower = defineFormula({
  id: 'lensPower',
  name: 'Lens power',
  description: 'Dioptres and focal length',
  keywords: 'diopters spectacles glasses prescription optician contact myopia eye strength',
  choices: [SIGN_CONVENTION, METER_LENGTH_UNIT],
  example: {
    question: 'Reading glasses have a focal length of 0.4 m. What is their power?',
    solveFor: 'power',
    values: { focalLength: 0.4 },
  },
  getModel: () => model,
  createDiagram: createFocusDiagram,
});
