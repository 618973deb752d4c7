import type { BuiltInMaterial, Material, MaterialCategory } from '../../types/material';

export const MATERIAL_CATEGORIES: readonly MaterialCategory[] = [
  'Liquid',
  'Gas',
  'Glass',
  'Crystal',
  'Semiconductor',
  'Polymer',
  'Custom',
];

/** The media that most exercises use. */
export const COMMON_MATERIAL_IDS: readonly string[] = [
  'air',
  'water',
  'crown-glass',
  'acrylic',
  'diamond',
];

export function isBuiltIn(material: Material): material is BuiltInMaterial {
  return material.category !== 'Custom';
}

/** An opaque material is listed with its index for infrared light. */
export function hasInfraredIndex(material: Material): boolean {
  return isBuiltIn(material) && material.transmissionClass === 'opaque';
}

/** Returns why `material` cannot disperse white light, or null when it can. */
export function getSpectrumUnavailableReason(material: Material): string | null {
  return hasInfraredIndex(material) ? 'Opaque to visible light, so it makes no spectrum' : null;
}
