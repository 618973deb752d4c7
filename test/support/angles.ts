export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Applies Snell's law without the app's code. Returns NaN above the critical angle. */
export function computeRefractionDeg(n1: number, n2: number, incidenceDeg: number): number {
  return Math.asin((n1 * Math.sin(incidenceDeg * RADIANS_PER_DEGREE)) / n2) / RADIANS_PER_DEGREE;
}
