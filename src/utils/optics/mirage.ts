// Light in horizontally layered air. Every ray is within 1° of the horizontal, so a slope equals its
// angle in radians, and a uniform gradient of the index bends a ray into a parabola.
import { toRadians } from '../math/angles';
import { clampValue } from '../math/rounding';
import { computeCriticalAngle } from './snell';

/** The temperature far above the road, at which the index of dry air is tabulated. */
export const AMBIENT_TEMPERATURE_C = 15;
const AMBIENT_INDEX = 1.000277;
const KELVIN_OFFSET = 273.15;

/** The thickness of the air across which the temperature changes. */
export const LAYER_THICKNESS_M = 0.8;
/** Cold air is dense, so it collects to this height under the layer. */
const COLD_AIR_HEIGHT_M = 2.2;

/** The index falls linearly from the layer's cooler edge to its warmer edge. */
export interface AirLayer {
  coolEdgeHeightM: number;
  /** 1 when the warmer edge is the upper one, and −1 when it is the road. */
  warmDirection: number;
  /** The slope of the steepest ray that the layer turns back. It is 0 in uniform air. */
  maxSlope: number;
  /** The change of a ray's slope per meter inside the layer. */
  curvaturePerM: number;
}

/** A ray that starts on the cooler side of a layer. `slope` is positive, toward the layer. */
export interface AirRay {
  startHeightM: number;
  slope: number;
}

/** At constant pressure, n − 1 is proportional to density. */
export function computeAirIndex(temperatureC: number): number {
  const densityRatio = (AMBIENT_TEMPERATURE_C + KELVIN_OFFSET) / (temperatureC + KELVIN_OFFSET);
  return 1 + (AMBIENT_INDEX - 1) * densityRatio;
}

export function createAirLayer(roadTemperatureC: number): AirLayer {
  const indices = [roadTemperatureC, AMBIENT_TEMPERATURE_C].map(computeAirIndex);
  const criticalAngleDeg = computeCriticalAngle(Math.max(...indices), Math.min(...indices));
  const maxSlope = toRadians(90 - (criticalAngleDeg ?? 90));
  const isCold = roadTemperatureC < AMBIENT_TEMPERATURE_C;
  return {
    coolEdgeHeightM: isCold ? COLD_AIR_HEIGHT_M : LAYER_THICKNESS_M,
    warmDirection: isCold ? 1 : -1,
    maxSlope,
    curvaturePerM: maxSlope ** 2 / (2 * LAYER_THICKNESS_M),
  };
}

/** Returns the distance from `heightM` to the layer. It is negative past the cooler edge. */
export function measureClearance(layer: AirLayer, heightM: number): number {
  return layer.warmDirection * (layer.coolEdgeHeightM - heightM);
}

/** Returns the height of `ray` after `distanceM`. The ray is straight outside the layer. */
export function computeRayHeight(layer: AirLayer, ray: AirRay, distanceM: number): number {
  const { maxSlope, curvaturePerM, warmDirection } = layer;
  const { startHeightM, slope } = ray;
  const crossingLengthM =
    slope <= maxSlope
      ? (2 * slope) / curvaturePerM
      : (2 * LAYER_THICKNESS_M) / (slope + Math.sqrt(slope ** 2 - maxSlope ** 2));
  const pastEntryM = distanceM - measureClearance(layer, startHeightM) / slope;
  const insideM = clampValue(pastEntryM, 0, crossingLengthM);
  const deflectionM = curvaturePerM * insideM * (pastEntryM - insideM / 2);
  return startHeightM + warmDirection * (slope * distanceM - deflectionM);
}

/** Two points `distanceM` apart are joined by a turned ray only up to this sum of clearances. */
export function computeMaxClearance(
  { curvaturePerM, maxSlope }: AirLayer,
  distanceM: number,
): number {
  const slope = Math.min(maxSlope, (curvaturePerM * distanceM) / 4);
  return slope === 0 ? 0 : slope * (distanceM - (2 * slope) / curvaturePerM);
}

/**
 * Returns the slope of the ray that forms the inverted image: the smaller root of
 * distance = clearance / slope + 2 slope / curvature. `clearanceM` is the sum for both of its ends.
 */
export function computeImageSlope(
  { curvaturePerM }: AirLayer,
  clearanceM: number,
  distanceM: number,
): number {
  const discriminant = Math.max(0, distanceM ** 2 - (8 * clearanceM) / curvaturePerM);
  return (2 * clearanceM) / (distanceM + Math.sqrt(discriminant));
}
