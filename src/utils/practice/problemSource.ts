import type { CalculatorInputs } from '../../types/calculator';
import type { Medium } from '../../types/material';
import type { PracticeProblem } from '../../types/practice';
import { describeMedium } from '../materials/media';
import { formatIndex } from '../text/formatting';
import { snapToRange } from '../math/rounding';

/** The random choices from which problems are made. */
export interface ProblemSource {
  pickItem<Item>(items: readonly Item[]): Item;
  /** Returns a multiple of `step` in [`min`, `max`]. */
  pickNumber(min: number, max: number, step?: number): number;
  pickMedium(materialIds: readonly string[]): Medium;
}

/** A problem before it is solved. */
export interface ProblemStatement extends Pick<PracticeProblem, 'question' | 'hint' | 'mistakes'> {
  /** The ID of a variable or an output of the topic's formula. */
  unknownId: string;
  values: CalculatorInputs['values'];
  choices?: CalculatorInputs['choices'];
  /** The materials that `question` names. */
  media: Medium[];
}

/** Returns null when its random choices give no solvable problem. */
export type ProblemTemplate = (source: ProblemSource) => ProblemStatement | null;

export const LIQUID_IDS = ['water', 'sea-water', 'ethanol', 'glycerol', 'olive-oil'];
export const GLASS_IDS = ['crown-glass', 'flint-glass', 'dense-flint-glass', 'fused-silica'];
export const SOLID_IDS = [...GLASS_IDS, 'acrylic', 'polycarbonate', 'polystyrene'];
export const GEM_IDS = ['diamond', 'sapphire', 'cubic-zirconia', 'spinel', 'quartz'];
export const MATERIAL_IDS = [...LIQUID_IDS, ...SOLID_IDS, ...GEM_IDS, 'ice'];

/** `generateRandom` returns a number in [0, 1). */
export function createProblemSource(
  generateRandom: () => number,
  getMedium: (materialId: string) => Medium,
): ProblemSource {
  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(generateRandom() * items.length)];
    if (item === undefined) {
      throw new RangeError('pickItem requires at least one item');
    }
    return item;
  }
  return {
    pickItem,
    pickNumber: (min, max, step = 1) =>
      snapToRange(min + generateRandom() * (max - min), { min, max, step }),
    pickMedium: materialIds => getMedium(pickItem(materialIds)),
  };
}

/** Returns "water (n = 1.333)", with no line break inside the parentheses. */
export function describeWithIndex(medium: Medium): string {
  return `${describeMedium(medium)} (n\u00A0=\u00A0${formatIndex(medium.refractiveIndex)})`;
}
