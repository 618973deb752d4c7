import type { Dispersion } from '../../types/material';

/** The sodium D line, at which indices are tabulated. */
export const REFERENCE_WAVELENGTH_NM = 589;

/** Cauchy coefficient B, in µm², of an index that has no material. It is typical of crown glass. */
export const DEFAULT_CAUCHY_B = 0.0042;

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
