// The model of OpenStax College Physics, "Physics of the Eye" and "Vision Correction": the cornea
// and the lens act as one thin lens in air, whose power the eye can raise. Distances are from it.
import { addWithCancellation, clampValue } from '../../math/rounding';
import { computeThinLensImage, getImageDistance } from '../../optics/thinLens';

export const RETINA_DISTANCE_CM = 2;
export const SPECTACLE_DISTANCE_CM = 1.5;
export const NORMAL_NEAR_POINT_CM = 25;

/** A smaller `focusErrorD` is the rounding of a typed power, and counts as none. */
const FOCUS_TOLERANCE_D = 0.01;

export interface Eye {
  relaxedPowerD: number;
  /** The power at full accommodation. */
  maxPowerD: number;
}

/** A thin lens `distanceCm` in front of the eye. */
interface CorrectiveLens {
  powerD: number;
  distanceCm: number;
}

export interface EyeFocus {
  /** The power, within the eye's range, that brings the image nearest to the retina. */
  eyePowerD: number;
  /** Positive for an image in front of the retina, negative behind it, and 0 on it. */
  focusErrorD: number;
}

/** The object distances that the eye can focus. `farPointCm` may be infinite. */
export interface SharpRange {
  nearPointCm: number;
  farPointCm: number;
}

/** Returns the power at which an eye focuses an object at `objectDistanceCm` on its retina. */
export function computeRequiredPower(objectDistanceCm: number): number {
  return 100 / objectDistanceCm + 100 / RETINA_DISTANCE_CM;
}

export function focusEye(eye: Eye, lens: CorrectiveLens, objectDistanceCm: number): EyeFocus {
  // The eye looks at the image that `lens` forms.
  const image = computeThinLensImage(100 / lens.powerD, objectDistanceCm - lens.distanceCm);
  const requiredPowerD = computeRequiredPower(lens.distanceCm - getImageDistance(image));
  const eyePowerD = clampValue(requiredPowerD, eye.relaxedPowerD, eye.maxPowerD);
  const errorD = eyePowerD - requiredPowerD;
  return { eyePowerD, focusErrorD: Math.abs(errorD) < FOCUS_TOLERANCE_D ? 0 : errorD };
}

/** Returns the object distance that is sharp at `eyePowerD`: negative when no real object is. */
function computeSharpDistance(eyePowerD: number, lens: CorrectiveLens): number {
  const unaidedDistanceCm = 100 / addWithCancellation(eyePowerD, -100 / RETINA_DISTANCE_CM);
  const object = computeThinLensImage(100 / lens.powerD, lens.distanceCm - unaidedDistanceCm);
  return lens.distanceCm + getImageDistance(object);
}

/** Returns null when `eye` and `lens` together are too weak to focus at any distance. */
export function computeSharpRange(eye: Eye, lens: CorrectiveLens): SharpRange | null {
  const nearPointCm = computeSharpDistance(eye.maxPowerD, lens);
  const farPointCm = computeSharpDistance(eye.relaxedPowerD, lens);
  return nearPointCm < 0
    ? null
    : { nearPointCm, farPointCm: farPointCm < 0 ? Infinity : farPointCm };
}
