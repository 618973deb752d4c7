import fc from 'fast-check';

/** Generates evenly distributed multiples of `step`. `fc.double` clusters near zero. */
export function generateStepped(min: number, max: number, step: number): fc.Arbitrary<number> {
  const stepCount = Math.round((max - min) / step);
  return fc.integer({ min: 0, max: stepCount }).map(index => Math.min(max, min + index * step));
}

export const indexArbitrary = generateStepped(1, 5, 0.001);
export const incidenceArbitrary = generateStepped(0, 89.9, 0.1);
