// Mistakes that several topics share. Each function takes the answer to which the mistake leads.
import type { KnownMistake } from '../../../types/practice';

export function defineMistake(title: string, message: string): (value: number) => KnownMistake {
  return value => ({ value, title, message });
}

export const createSwappedIndicesMistake = defineMistake(
  'The indices are swapped',
  'n₁ belongs to the medium that the light starts in, and n₂ to the medium beyond the boundary. Check which one went on top of your fraction.',
);

export const createSurfaceAngleMistake = defineMistake(
  'An angle was taken from the surface',
  'The formula uses angles from the normal, the line at right angles to the surface. The two kinds of angle add up to a right angle.',
);

const createRadiansMistake = defineMistake(
  'Your calculator is in radians mode',
  'These angles are in degrees. Switch from RAD to DEG and work it through again.',
);

/** Radians mode often gives a negative value, which a student may type without its sign. */
export function listRadiansMistakes(value: number): KnownMistake[] {
  return [value, Math.abs(value)].map(createRadiansMistake);
}

export const createInverseSineMistake = defineMistake(
  'The inverse sine is missing',
  'That is the sine of an angle, not yet the angle. Apply sin⁻¹ to it, with your calculator set to degrees.',
);

export const createInvertedIndexMistake = defineMistake(
  'The fraction is upside down',
  'Light is never faster in a material than in a vacuum, so an index cannot be below 1.',
);
