import { AIR_INDEX } from '../../../optics/snell';
import { defineFormula, defineModel } from '../../defineFormula';
import { createSymmetricPrismDiagram } from '../../diagrams/prismDiagrams';
import { createStep, formatTex, markResult } from '../../steps';
import { AMBIENT_INDEX, APEX_ANGLE, DEVIATION, REFRACTIVE_INDEX } from '../../variables';
import { findDeviationNotice } from './deviationNotice';
import {
  solveAmbientIndex,
  solveApexAngle,
  solveDeviation,
  solveRefractiveIndex,
  type DeviationVariableId,
} from './minimumDeviationSolvers';

const model = defineModel<DeviationVariableId>({
  equation: formatTex`n · \sin \frac{A}{2} = n_0 · \sin \frac{A + δ_{min}}{2}`,
  note: 'For a prism in air, n₀ is 1',
  getVariables: () => [
    APEX_ANGLE,
    AMBIENT_INDEX,
    { ...REFRACTIVE_INDEX, name: 'prism index' },
    { ...DEVIATION, symbol: 'δ_{min}' },
  ],
  getOutputs: () => [{ id: 'entryDeg', symbol: 'θ_{in}', name: 'entry angle', unit: '°' }],
  solvers: {
    apexDeg: solveApexAngle,
    ambientIndex: solveAmbientIndex,
    refractiveIndex: solveRefractiveIndex,
    deviationDeg: solveDeviation,
  },
  deriveOutputs({ apexDeg, deviationDeg }, { terms }) {
    const entryDeg = (apexDeg + deviationDeg) / 2;
    const mean = formatTex`θ_{in} = \frac{${terms.apexDeg} + ${terms.deviationDeg}}{2}`;
    return {
      results: { entryDeg },
      steps: [createStep('Entry', mean, markResult(entryDeg, '°'))],
      notice: findDeviationNotice(deviationDeg),
    };
  },
});

export const minimumDeviation = defineFormula({
  id: 'minimumDeviation',
  name: 'Minimum deviation',
  shortName: 'Deviation',
  description: 'For a prism',
  keywords: 'least spectrometer symmetric apex refracting angle equilateral refractive index',
  example: {
    question: 'What is the least deviation of a 60° glass prism of index 1.52?',
    solveFor: 'deviationDeg',
    values: { refractiveIndex: 1.52, apexDeg: 60, ambientIndex: AIR_INDEX },
  },
  getModel: () => model,
  createDiagram: createSymmetricPrismDiagram,
});
