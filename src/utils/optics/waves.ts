/** The speed of light in a vacuum, in m/s. */
export const SPEED_OF_LIGHT = 299_792_458;

export const NM_PER_M = 1e9;

export const VISIBLE_RANGE_NM = { min: 380, max: 780 };

export function isVisibleWavelength(vacuumWavelengthNm: number): boolean {
  const roundedNm = Math.round(vacuumWavelengthNm);
  return roundedNm >= VISIBLE_RANGE_NM.min && roundedNm <= VISIBLE_RANGE_NM.max;
}

/** Returns the speed of light in a medium, in m/s. */
export function computeLightSpeed(refractiveIndex: number, vacuumSpeed = SPEED_OF_LIGHT): number {
  return vacuumSpeed / refractiveIndex;
}

export function computeWavelengthInMedium(
  vacuumWavelengthNm: number,
  refractiveIndex: number,
): number {
  return vacuumWavelengthNm / refractiveIndex;
}

/** Returns the frequency in Hz, which is the same in every medium. */
export function computeFrequency(vacuumWavelengthNm: number, vacuumSpeed = SPEED_OF_LIGHT): number {
  return (vacuumSpeed * NM_PER_M) / vacuumWavelengthNm;
}

/** Returns the wavelength in a vacuum, in nm. */
export function computeVacuumWavelength(frequencyHz: number, vacuumSpeed = SPEED_OF_LIGHT): number {
  return (vacuumSpeed * NM_PER_M) / frequencyHz;
}
