/** The speed of light in a vacuum, in m/s. */
export const SPEED_OF_LIGHT = 299_792_458;

/** Returns the speed of light in a medium, in m/s. */
export function computeLightSpeed(refractiveIndex: number): number {
  return SPEED_OF_LIGHT / refractiveIndex;
}

export function computeWavelengthInMedium(
  vacuumWavelengthNm: number,
  refractiveIndex: number,
): number {
  return vacuumWavelengthNm / refractiveIndex;
}

/** Returns the frequency in Hz, which is the same in every medium. */
export function computeFrequency(vacuumWavelengthNm: number): number {
  return SPEED_OF_LIGHT / (vacuumWavelengthNm * 1e-9);
}
