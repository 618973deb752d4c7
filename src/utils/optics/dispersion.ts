import type { Dispersion } from '../../types/material';

/** The sodium D line, at which indices are tabulated. */
export const REFERENCE_WAVELENGTH_NM = 589;

/** A Cauchy coefficient B, in µm², that is typical of crown glass. */
export const DEFAULT_CAUCHY_B = 0.0042;

/** An index below this is a gas's. `DEFAULT_CAUCHY_B` would raise 1.0003 to 1.0144 at 400 nm. */
const GAS_INDEX_LIMIT = 1.01;

/** Returns the Cauchy coefficient B, in µm², of an index that is given without one. */
export function getDefaultCauchyB(refractiveIndex: number): number {
  return refractiveIndex < GAS_INDEX_LIMIT ? 0 : DEFAULT_CAUCHY_B;
}

function computeInverseSquareMicrons(wavelengthNm: number): number {
  return (1000 / wavelengthNm) ** 2;
}

/**
 * Applies Cauchy's equation, anchored at 589 nm. `wavelengthNm` is the wavelength in a vacuum.
 * The result is at least 1, and an index of exactly 1 does not disperse.
 */
export function computeIndexAtWavelength(
  { refractiveIndex, cauchyB }: Dispersion,
  wavelengthNm: number,
): number {
  if (refractiveIndex === 1) {
    return 1;
  }
  const inverseSquareDifference =
    computeInverseSquareMicrons(wavelengthNm) -
    computeInverseSquareMicrons(REFERENCE_WAVELENGTH_NM);
  return Math.max(1, refractiveIndex + cauchyB * inverseSquareDifference);
}
