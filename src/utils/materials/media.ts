import type { Material, Medium, MediumSnapshot } from '../../types/material';
import { formatIndex } from '../text/formatting';
import { isolateText } from '../text/text';
import { countDecimals, roundToDecimals } from '../math/rounding';
import {
  computeIndexAtWavelength,
  getDefaultCauchyB,
  REFERENCE_WAVELENGTH_NM,
} from '../optics/dispersion';

const DISPERSED_INDEX_DECIMAL_COUNT = 4;

export function createMaterialMedium(material: Material): Medium {
  return {
    materialId: material.id,
    name: material.name,
    refractiveIndex: material.nD,
    cauchyB: material.cauchyB,
    category: material.category,
    transmissionClass: material.category === 'Custom' ? 'visible' : material.transmissionClass,
  };
}

/** Creates the medium of an index that the user entered without a material. */
export function createIndexMedium(refractiveIndex: number): Medium {
  return {
    materialId: null,
    name: null,
    refractiveIndex,
    cauchyB: getDefaultCauchyB(refractiveIndex),
    category: null,
    transmissionClass: 'visible',
  };
}

/** Returns false when `material` has been edited since `medium` copied its index and Cauchy B. */
export function hasMaterialDispersion(medium: MediumSnapshot, material: Material): boolean {
  return medium.refractiveIndex === material.nD && medium.cauchyB === material.cauchyB;
}

export function isInfrared(medium: Medium): boolean {
  return medium.transmissionClass === 'opaque';
}

/** Rounds the dispersed index to the digits of the readout, so the index shown is the one used. */
export function computeShownIndex(medium: Medium, wavelengthNm: number): number {
  if (wavelengthNm === REFERENCE_WAVELENGTH_NM) {
    return medium.refractiveIndex;
  }
  const decimalCount = Math.max(
    DISPERSED_INDEX_DECIMAL_COUNT,
    countDecimals(medium.refractiveIndex),
  );
  return roundToDecimals(computeIndexAtWavelength(medium, wavelengthNm), decimalCount);
}

/** Returns the material's name, ready for joining into a line, or "n = 1.450" for an entered index. */
export function getMediumName(medium: MediumSnapshot): string {
  return medium.name === null
    ? `n = ${formatIndex(medium.refractiveIndex)}`
    : isolateText(medium.name);
}

/** Returns `getMediumName`, marked when the index is for infrared light. */
export function getMediumLabel(medium: Medium): string {
  return isInfrared(medium) ? `${getMediumName(medium)} (infrared)` : getMediumName(medium);
}

/** Returns "Water, n = 1.333", or only the index for an entered one. */
export function formatMediumWithIndex(medium: Medium): string {
  const index = `n\u00A0=\u00A0${formatIndex(medium.refractiveIndex)}`;
  return medium.name === null ? index : `${getMediumLabel(medium)}, ${index}`;
}

/** Names `medium` inside a sentence: "water", "BK7 optical glass", "a medium of index 1.450". */
export function describeMedium(medium: Medium): string {
  if (medium.name === null) {
    return `a medium of index ${formatIndex(medium.refractiveIndex)}`;
  }
  return getMediumLabel(medium).replace(/^[A-Z](?=[a-z])/, letter => letter.toLowerCase());
}
