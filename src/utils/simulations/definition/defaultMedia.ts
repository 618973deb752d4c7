// Copies of built-in materials, whose data this layer cannot import. A test keeps them equal.
import type { MaterialCategory, Medium } from '../../../types/material';

function createMedium(
  materialId: string,
  name: string,
  category: MaterialCategory,
  refractiveIndex: number,
  cauchyB: number,
): Medium {
  return { materialId, name, category, refractiveIndex, cauchyB, transmissionClass: 'visible' };
}

export const VACUUM = createMedium('vacuum', 'Vacuum', 'Gas', 1, 0);
export const AIR = createMedium('air', 'Air', 'Gas', 1, 0);
export const WATER = createMedium('water', 'Water', 'Liquid', 1.333, 0.003059);
export const ACRYLIC = createMedium('acrylic', 'Acrylic', 'Polymer', 1.491, 0.004495);
export const CROWN_GLASS = createMedium('crown-glass', 'Crown glass', 'Glass', 1.522, 0.004611);
export const FLINT_GLASS = createMedium('flint-glass', 'Flint glass', 'Glass', 1.62, 0.009273);
export const FUSED_SILICA = createMedium('fused-silica', 'Fused silica', 'Glass', 1.458, 0.003495);
export const SF11_GLASS = createMedium(
  'sf11-glass',
  'Extra dense flint glass (SF11)',
  'Glass',
  1.785,
  0.0171,
);
export const BOROSILICATE_GLASS = createMedium(
  'borosilicate-glass',
  'Borosilicate glass',
  'Glass',
  1.471,
  0.003699,
);
export const DIAMOND = createMedium('diamond', 'Diamond', 'Crystal', 2.417, 0.0137);
export const GLYCEROL = createMedium('glycerol', 'Glycerol', 'Liquid', 1.472, 0.004119);
export const OLIVE_OIL = createMedium('olive-oil', 'Olive oil', 'Liquid', 1.468, 0.0042);
export const HONEY = createMedium('honey', 'Honey', 'Liquid', 1.497, 0.0042);
