import type { Medium } from '../../types/material';
import { describeMedium } from '../materials/media';
import { formatIndex } from '../text/formatting';

export const WATER_IDS = ['water', 'sea-water'];
export const LIQUID_IDS = [...WATER_IDS, 'ethanol', 'glycerol', 'olive-oil'];
export const GLASS_IDS = ['crown-glass', 'flint-glass', 'dense-flint-glass', 'fused-silica'];
export const SOLID_IDS = [...GLASS_IDS, 'acrylic', 'polycarbonate', 'polystyrene'];
export const GEM_IDS = ['diamond', 'sapphire', 'cubic-zirconia', 'spinel', 'quartz'];
export const MATERIAL_IDS = [...LIQUID_IDS, ...SOLID_IDS, ...GEM_IDS, 'ice'];

/** Returns "water (n = 1.333)", with no line break inside the parentheses. */
export function describeWithIndex(medium: Medium): string {
  return `${describeMedium(medium)} (n\u00A0=\u00A0${formatIndex(medium.refractiveIndex)})`;
}
