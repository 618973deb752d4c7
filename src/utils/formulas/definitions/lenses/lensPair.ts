import type { ChoiceOption, FormulaModel } from '../../../../types/formula';
import {
  createQuantityChoice,
  createQuantityOption,
  getSelectedOption,
  LENGTH_UNIT,
} from '../../choices';
import { defineFormula } from '../../defineFormula';
import { createLensPairDiagram } from '../../diagrams/lensPairDiagram';
import { getSignConvention, SIGN_CONVENTION, type SignConvention } from '../../signConvention';
import { pairFocusModel } from './pairFocusModel';
import { createPairImageModel } from './pairImageModel';
import { pairPowerModel } from './pairPowerModel';

interface PairOption extends ChoiceOption {
  createModel(convention: SignConvention): FormulaModel;
}

const QUANTITY = createQuantityChoice<PairOption>([
  { ...createQuantityOption('focalLength', 'focal lengths'), createModel: () => pairFocusModel },
  { ...createQuantityOption('power', 'powers'), createModel: () => pairPowerModel },
  {
    ...createQuantityOption('imageDistance', 'object and image'),
    createModel: createPairImageModel,
  },
]);

export const lensPair = defineFormula({
  id: 'lensPair',
  name: 'Two lenses',
  description: 'In contact or apart',
  keywords:
    'combination combined equivalent effective focal length power dioptres diopters doublet compound microscope telescope',
  choices: [SIGN_CONVENTION, QUANTITY, LENGTH_UNIT],
  example: {
    question:
      'Lenses of focal lengths 20 cm and −30 cm touch. What is their combined focal length?',
    solveFor: 'focalLength',
    values: { focalLength1: 20, focalLength2: -30 },
  },
  getModel: choices => getSelectedOption(QUANTITY, choices).createModel(getSignConvention(choices)),
  createDiagram: createLensPairDiagram,
});
