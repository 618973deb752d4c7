import type { BuiltInMaterial, Material } from '../../types/material';
import { convertToScriptGlyphs } from '../text/notation/scriptGlyphs';
import { formatDecimal } from '../text/formatting';
import { REFERENCE_WAVELENGTH_NM } from '../optics/dispersion';
import { hasInfraredIndex, isBuiltIn } from './materialGroups';

/** Enough for the four significant figures of helium's B. */
const MAX_CAUCHY_B_DECIMAL_COUNT = 11;

interface MaterialProperty {
  label: string;
  value: string;
}

interface TransmissionNotice {
  title: string;
  message: string;
}

/** Converts "(C2H4)n" to "(C₂H₄)ₙ". */
function formatChemicalFormula(formula: string): string {
  return formula
    .replace(/\d/g, digit => convertToScriptGlyphs(digit, 'subscript') ?? digit)
    .replace(/\)n$/, ')ₙ');
}

function formatInfraredWavelength({ indexWavelengthNm }: BuiltInMaterial): string {
  return `${formatDecimal(indexWavelengthNm / 1000)} µm`;
}

function formatWavelengthNote(material: Material): string {
  return isBuiltIn(material) && hasInfraredIndex(material)
    ? `${formatInfraredWavelength(material)}, infrared`
    : `${REFERENCE_WAVELENGTH_NM} nm, yellow sodium light`;
}

/** Lists the properties that are known for `material`. */
export function listMaterialProperties(material: Material): MaterialProperty[] {
  const builtIn = isBuiltIn(material) ? material : null;
  const isInfrared = hasInfraredIndex(material);
  const cauchyB = `${formatDecimal(material.cauchyB, 0, MAX_CAUCHY_B_DECIMAL_COUNT)} µm²`;
  const valuesByLabel = {
    Wavelength: formatWavelengthNote(material),
    'Abbe number': builtIn?.abbeNumber ? formatDecimal(builtIn.abbeNumber) : null,
    'Dispersion (B)': isInfrared ? null : cauchyB,
    Formula: builtIn?.chemicalFormula ? formatChemicalFormula(builtIn.chemicalFormula) : null,
    'Related names': builtIn?.aliases.join('; '),
    Conditions: builtIn?.conditions,
    // The notes of an opaque material are in its transmission notice.
    Notes: isInfrared ? null : builtIn?.notes,
    Source: builtIn?.citation,
  };
  return Object.entries(valuesByLabel).flatMap(([label, value]) => (value ? { label, value } : []));
}

/** Returns null for a material that passes all visible light. */
export function getTransmissionNotice(material: Material): TransmissionNotice | null {
  if (!isBuiltIn(material)) {
    return null;
  }
  switch (material.transmissionClass) {
    case 'visible':
      return null;
    case 'absorbsBlue':
      return {
        title: 'Absorbs violet and blue light',
        message: 'A real piece passes only the redder part of the spectrum.',
      };
    case 'opaque':
      return {
        title: `Index for infrared light of ${formatInfraredWavelength(material)}`,
        message: material.notes ?? 'Opaque to visible light.',
      };
  }
}
