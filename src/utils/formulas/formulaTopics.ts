import type { FormulaId } from '../../types/calculator';
import type { FormulaDefinition } from '../../types/formula';
import { getFormula } from './formulas';

export interface FormulaTopic {
  title: string;
  formulas: readonly FormulaDefinition[];
}

function createTopic(title: string, formulaIds: FormulaId[]): FormulaTopic {
  return { title, formulas: formulaIds.map(getFormula) };
}

/** The sections of the formula picker. */
export const FORMULA_TOPICS: readonly FormulaTopic[] = [
  createTopic('Refraction', ['snell', 'relativeIndex', 'waveSpeeds', 'slab']),
  createTopic('Reflection', ['criticalAngle', 'escapeCircle', 'fibre', 'brewster']),
  createTopic('Speed and waves', ['lightSpeed', 'wavelength', 'frequency', 'travelTime']),
  createTopic('Depth', ['apparentDepth', 'layeredDepth']),
  createTopic('Prisms', ['prism', 'minimumDeviation', 'thinPrism', 'twoWavelengthRefraction']),
  createTopic('Lenses', [
    'thinLens',
    'magnification',
    'lensAndScreen',
    'lensPower',
    'lensPair',
    'lensmaker',
    'curvedSurface',
  ]),
];
