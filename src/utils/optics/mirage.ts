import { tanDeg } from '../math/angles';
import { refractRay } from './snell';

/** The temperature above the heated layer, at which the index of dry air is tabulated. */
export const AMBIENT_TEMPERATURE_C = 15;
export const EYE_HEIGHT_M = 1.2;
export const MAX_DISTANCE_M = 600;
/** The angle of the line of sight below the horizontal. */
export const DEPRESSION_DEG = 0.3;

const HEATED_LAYER_HEIGHT_M = 0.8;
const STEP_M = 20;
const KELVIN_OFFSET = 273.15;

export interface SightLinePoint {
  distanceM: number;
  heightM: number;
}

export interface SightLine {
  /** Where the light comes from. */
  source: 'sky' | 'road';
  /** From the eye backward along the ray. */
  points: SightLinePoint[];
}

/** The temperature falls linearly through the heated layer. n − 1 is proportional to density. */
function computeAirIndex(
  ambientIndex: number,
  surfaceTemperatureC: number,
  heightM: number,
): number {
  const heatedFraction = Math.max(0, 1 - heightM / HEATED_LAYER_HEIGHT_M);
  const ambientK = AMBIENT_TEMPERATURE_C + KELVIN_OFFSET;
  const temperatureK = ambientK + (surfaceTemperatureC - AMBIENT_TEMPERATURE_C) * heatedFraction;
  return 1 + ((ambientIndex - 1) * ambientK) / temperatureK;
}

/**
 * Follows a ray backward from an eye above a hot road. In horizontally layered air, Snell's law
 * relates any two heights directly, and the path is symmetric about its lowest point.
 */
export function traceSightLine(ambientIndex: number, surfaceTemperatureC: number): SightLine {
  const points: SightLinePoint[] = [{ distanceM: 0, heightM: EYE_HEIGHT_M }];
  const descentsM: number[] = [];
  let heightM = EYE_HEIGHT_M;
  let hasTurned = false;

  for (let distanceM = STEP_M; distanceM <= MAX_DISTANCE_M; distanceM += STEP_M) {
    const localIndex = computeAirIndex(ambientIndex, surfaceTemperatureC, heightM);
    const refraction = refractRay(ambientIndex, localIndex, 90 - DEPRESSION_DEG);
    if (hasTurned) {
      heightM += descentsM.pop() ?? STEP_M * tanDeg(DEPRESSION_DEG);
    } else if (refraction.kind === 'refracted') {
      const slope = tanDeg(90 - refraction.refractionDeg);
      if (STEP_M * slope >= heightM) {
        points.push({ distanceM: distanceM - STEP_M + heightM / slope, heightM: 0 });
        return { source: 'road', points };
      }
      descentsM.push(STEP_M * slope);
      heightM -= STEP_M * slope;
    } else {
      // No lower layer admits the ray, so it is horizontal for this step.
      hasTurned = true;
    }
    points.push({ distanceM, heightM });
  }
  return { source: 'sky', points };
}
