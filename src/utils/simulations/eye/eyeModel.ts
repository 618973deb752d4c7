import type { SliderRange } from '../../../types/simulation';
import {
  computeRequiredPower,
  computeSharpRange,
  focusEye,
  NORMAL_NEAR_POINT_CM,
  SPECTACLE_DISTANCE_CM,
  type Eye,
  type EyeFocus,
  type SharpRange,
} from './eyeOptics';

/** The greatest distance is that of an optician's chart. */
export const VIEWING_DISTANCE_RANGE: SliderRange = { min: 10, max: 600, step: 1 };

const NORMAL_ACCOMMODATION_D =
  computeRequiredPower(NORMAL_NEAR_POINT_CM) - computeRequiredPower(Infinity);

export const EYE_NAMES = {
  normal: 'Normal',
  shortSighted: 'Short-sighted',
  longSighted: 'Long-sighted',
};

export type EyeValues = {
  eyeKind: keyof typeof EYE_NAMES;
  objectDistanceCm: number;
  lensPowerD: number;
  isContactLens: boolean;
  isEyeAdjustable: boolean;
  // Each of these defines one kind of eye, without a corrective lens.
  normalNearPointCm: number;
  shortSightedFarPointCm: number;
  longSightedNearPointCm: number;
};

export interface EyeModel extends EyeFocus {
  values: EyeValues;
  eye: Eye;
  /** The power that the eye has added to its relaxed power. */
  accommodationD: number;
  sharpRange: SharpRange | null;
}

function createEye(values: EyeValues): Eye {
  switch (values.eyeKind) {
    case 'normal':
      return {
        relaxedPowerD: computeRequiredPower(Infinity),
        maxPowerD: computeRequiredPower(values.normalNearPointCm),
      };
    case 'shortSighted': {
      const relaxedPowerD = computeRequiredPower(values.shortSightedFarPointCm);
      return { relaxedPowerD, maxPowerD: relaxedPowerD + NORMAL_ACCOMMODATION_D };
    }
    case 'longSighted': {
      const maxPowerD = computeRequiredPower(values.longSightedNearPointCm);
      return { relaxedPowerD: maxPowerD - NORMAL_ACCOMMODATION_D, maxPowerD };
    }
  }
}

export function traceEye({ values }: { values: EyeValues }): EyeModel {
  const eye = createEye(values);
  const lens = {
    powerD: values.lensPowerD,
    distanceCm: values.isContactLens ? 0 : SPECTACLE_DISTANCE_CM,
  };
  const focus = focusEye(eye, lens, values.objectDistanceCm);
  return {
    ...focus,
    values,
    eye,
    accommodationD: focus.eyePowerD - eye.relaxedPowerD,
    sharpRange: computeSharpRange(eye, lens),
  };
}
