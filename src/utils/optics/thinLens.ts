// Paraxial imaging. The distance of a real object or image is positive, and so is the focal length
// of a converging lens. A radius is positive when its center of curvature is on the outgoing side,
// and infinite for a flat surface. All lengths of one call share a unit.
import { addWithCancellation } from '../math/rounding';

/** A magnification this close to 1 is displayed as 1.000. */
const SAME_SIZE_TOLERANCE = 5e-5;

export interface FiniteImage {
  kind: 'finite';
  imageDistance: number;
  /** Image height over object height: negative for an inverted image. */
  magnification: number;
}

export type ParaxialImage = FiniteImage | { kind: 'atInfinity' };

/** An `afocal` system leaves parallel rays parallel. */
export type Focus = { kind: 'finite'; focalLength: number } | { kind: 'afocal' };

interface ImageNature {
  type: 'real' | 'virtual';
  orientation: 'upright' | 'inverted';
  size: 'magnified' | 'diminished' | 'same size';
}

function createFocus(inverseFocalLength: number): Focus {
  return inverseFocalLength === 0
    ? { kind: 'afocal' }
    : { kind: 'finite', focalLength: 1 / inverseFocalLength };
}

export function computeMagnification(objectDistance: number, imageDistance: number): number {
  return -imageDistance / objectDistance;
}

/** Solves n1/u + n2/v = `power` for v. */
function solveImage(power: number, objectDistance: number, n1: number, n2: number): ParaxialImage {
  const vergence = addWithCancellation(power, -n1 / objectDistance);
  if (vergence === 0) {
    return { kind: 'atInfinity' };
  }
  const imageDistance = n2 / vergence;
  const magnification = computeMagnification(objectDistance / n1, imageDistance / n2);
  return { kind: 'finite', imageDistance, magnification };
}

/** Solves 1/u + 1/v = 1/f for v. The equation is symmetric, so passing v as u solves for u. */
export function computeThinLensImage(focalLength: number, objectDistance: number): ParaxialImage {
  return solveImage(1 / focalLength, objectDistance, 1, 1);
}

/** Returns `Infinity` for an image at infinity. */
export function getImageDistance(image: ParaxialImage): number {
  return image.kind === 'finite' ? image.imageDistance : Infinity;
}

/** Solves 1/u + 1/v = 1/f for f. */
export function computeThinLensFocus(objectDistance: number, imageDistance: number): Focus {
  return createFocus(addWithCancellation(1 / objectDistance, 1 / imageDistance));
}

export function classifyImage({
  imageDistance,
  magnification,
}: Omit<FiniteImage, 'kind'>): ImageNature {
  const growth = Math.abs(magnification) - 1;
  const changedSize = growth > 0 ? 'magnified' : 'diminished';
  return {
    type: imageDistance > 0 ? 'real' : 'virtual',
    orientation: magnification > 0 ? 'upright' : 'inverted',
    size: Math.abs(growth) < SAME_SIZE_TOLERANCE ? 'same size' : changedSize,
  };
}

/** Returns the power in diopters of a lens in air. */
export function computeLensPower(focalLengthM: number): number {
  return 1 / focalLengthM;
}

/** Returns the effective focal length of two thin lenses that are `separation` apart. */
export function computeLensPairFocus(
  focalLength1: number,
  focalLength2: number,
  separation = 0,
): Focus {
  const secondTerm = addWithCancellation(1, -separation / focalLength1) / focalLength2;
  return createFocus(addWithCancellation(1 / focalLength1, secondTerm));
}

/** Applies the lensmaker's equation. `relativeIndex` is the lens's index over its surroundings'. */
export function computeLensmakerFocus(
  relativeIndex: number,
  radius1: number,
  radius2: number,
): Focus {
  return createFocus(
    addWithCancellation(relativeIndex, -1) * addWithCancellation(1 / radius1, -1 / radius2),
  );
}

/** Solves n1/u + n2/v = (n2 − n1)/R for v, with the object in the medium of index `n1`. */
export function computeSurfaceImage(
  n1: number,
  n2: number,
  radius: number,
  objectDistance: number,
): ParaxialImage {
  return solveImage((n2 - n1) / radius, objectDistance, n1, n2);
}
